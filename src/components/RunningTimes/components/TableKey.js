import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { joinLabels } from '../../../../core/text/typography.js';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../../styles/theme.js';
import SecondaryText from '../../common/SecondaryText.js';
import { UNKNOWN_VALUE } from '../createColumns.js';

/** Explains the marks that `columns` hold. */
const TableKey = ({ columns }) => {
  const hasCell = (predicate) => columns.some(({ cells }) => cells.some(predicate));
  const text = joinLabels(
    hasCell(({ hasPassed }) => hasPassed) && '› did not stop',
    hasCell((cell) => cell.text === UNKNOWN_VALUE) && `${UNKNOWN_VALUE} not known`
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
