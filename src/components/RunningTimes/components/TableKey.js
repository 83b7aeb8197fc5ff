import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { joinLabels } from '../../../../core/text/typography.js';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../../styles/theme.js';
import SecondaryText from '../../common/SecondaryText.js';
import { UNKNOWN_VALUE } from '../createColumns.js';

/** Explains the marks in the `grid`, and says so if some of its runs are out of view. */
const TableKey = ({ grid: { columns, contentWidth, figuresWidth } }) => {
  const runCount = columns.filter(({ run }) => run).length;
  const hasCell = (predicate) => columns.some(({ cells }) => cells.some(predicate));
  const text = joinLabels(
    hasCell(({ hasPassed }) => hasPassed) && '› did not stop',
    hasCell((cell) => cell.text === UNKNOWN_VALUE) && `${UNKNOWN_VALUE} not known`,
    contentWidth > figuresWidth + spacing.sm && runCount > 1 && `Swipe for all ${runCount} runs`
  );
  return text ? (
    <SecondaryText
      variant="bodySmall"
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      style={styles.key}>
      {text}
    </SecondaryText>
  ) : null;
};

const styles = StyleSheet.create({
  key: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

export default memo(TableKey);
