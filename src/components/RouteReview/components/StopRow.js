import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDuration } from '../../../../core/text/formatTime.js';
import { spacing } from '../../../styles/theme.js';
import DetailLine from '../../common/DetailLine.js';
import SecondaryText from '../../common/SecondaryText.js';
import TimelineRow from '../../common/TimelineRow.js';
import Touchable from '../../common/Touchable.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { listStopDetails } from '../listStopDetails.js';

const StopRow = ({
  stop,
  pausedS,
  isInPathGap,
  columns,
  utcOffsetMinutes,
  onOpen,
  ...rowProps
}) => {
  const styles = useStyles();
  const { formatDistance, formatTime } = useFormatters();
  const { isStacked, timeWidth, distanceWidth, durationWidth } = columns;
  const hasLeg = stop.seq > 1;
  const time = formatTime(stop.passingTime, utcOffsetMinutes);
  const distance = hasLeg ? formatDistance(stop.distFromPrevM) : '–';
  const duration = hasLeg ? formatDuration(stop.timeFromPrevS) : '–';
  const details = listStopDetails(stop, { pausedS, isInPathGap });
  const labelParts = [`${onOpen ? 'Edit stop' : 'Stop'} ${stop.seq}`, stop.name, time];
  if (hasLeg) labelParts.push(distance, duration);

  return (
    <TimelineRow seq={stop.seq} {...rowProps}>
      <Touchable
        role="button"
        aria-label={[...labelParts, ...details.map(({ text }) => text)].join(', ')}
        accessibilityHint="The figures are the passing time, and the distance and time from the previous stop."
        onPress={() => (onOpen ? onOpen(stop.id) : rowProps.onSelect({ key: stop.id }))}
        style={[styles.button, isStacked && styles.dividedButton]}>
        <View>
          <View style={[styles.cells, isStacked && styles.stackedCells]}>
            <Text variant="bodyMedium" style={isStacked ? styles.stackedName : styles.name}>
              {stop.name}
            </Text>
            <Text
              variant="titleSmall"
              style={isStacked ? styles.stackedTime : [styles.figure, { minWidth: timeWidth }]}>
              {time}
            </Text>
            <View style={styles.cells}>
              <SecondaryText style={[styles.figure, { minWidth: distanceWidth }]}>
                {distance}
              </SecondaryText>
              <SecondaryText style={[styles.figure, { minWidth: durationWidth }]}>
                {duration}
              </SecondaryText>
            </View>
          </View>
          {details.map((detail) => (
            <DetailLine key={detail.icon} {...detail} />
          ))}
        </View>
      </Touchable>
    </TimelineRow>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flex: 1,
    justifyContent: 'center',
    paddingRight: spacing.lg,
    paddingVertical: spacing.md / 2,
  },
  dividedButton: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
  },
  cells: { flexDirection: 'row', alignItems: 'center' },
  stackedCells: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  name: { flex: 1, minWidth: 0 },
  stackedName: { width: '100%' },
  stackedTime: { flexGrow: 1 },
  figure: { paddingLeft: spacing.xs, textAlign: 'right' },
}));

// Applying the shared names copies every stop, so their values are compared.
export default memo(StopRow, isEqual);
