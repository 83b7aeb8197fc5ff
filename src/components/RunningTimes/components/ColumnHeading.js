import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatLocalTime } from '../../../../core/text/formatTime.js';
import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '../../../styles/theme.js';
import SecondaryText from '../../common/SecondaryText.js';
import Touchable from '../../common/Touchable.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** A column's `title`, or the start of its `run`, which a press highlights in table and chart. */
const ColumnHeading = ({ title, run, highlight }) => {
  const { formatShortTime } = useFormatters();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE };
  if (!run) {
    return (
      <SecondaryText variant="bodySmall" style={styles.title} {...textProps} numberOfLines={2}>
        {title}
      </SecondaryText>
    );
  }
  const { startedAt, utcOffsetMinutes } = run.route;
  const time = formatShortTime(startedAt, utcOffsetMinutes);
  const date = formatLocalTime(startedAt, utcOffsetMinutes, 'EEE d MMM');
  return (
    <Touchable
      role="checkbox"
      aria-label={`Highlight the run of ${time}, ${date}`}
      aria-checked={run === highlight.run}
      onPress={() => highlight.toggleRun(run)}>
      <View style={styles.heading}>
        <View style={styles.timeRow}>
          <View style={[styles.dot, { backgroundColor: highlight.getColor(run) }]} />
          <Text variant="labelMedium" {...textProps}>
            {time}
          </Text>
        </View>
        <SecondaryText variant="labelSmall" style={styles.date} {...textProps}>
          {date}
        </SecondaryText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  title: { paddingRight: spacing.sm, textAlign: 'right' },
  heading: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  date: { fontWeight: '400' },
});

export default ColumnHeading;
