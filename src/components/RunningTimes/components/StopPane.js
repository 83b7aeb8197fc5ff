import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { DISC_SIZE } from '../../../../core/map/markers.js';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../../styles/theme.js';
import TimelineDisc from '../../common/TimelineDisc.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useRouteColor } from '../../hooks/useRouteColor.js';

const MIN_WIDTH_FOR_MEDIUM_TEXT = 480;

/** The fixed column. It `isHidden` from screen readers while each row of figures names its stop. */
const StopPane = ({ line, stops, grid, rowIndexes, isHidden }) => {
  const { stopWidth, rowHeight, nameLineCount } = grid;
  const color = useRouteColor(line);
  const hasDiscs = !useIsNarrowLayout() && rowHeight > DISC_SIZE;
  const hasMediumText = !useIsNarrowLayout(MIN_WIDTH_FOR_MEDIUM_TEXT) && rowHeight > DISC_SIZE;
  return (
    <View aria-hidden={isHidden} style={{ width: stopWidth }}>
      {rowIndexes.map((index) => (
        <View key={index} style={[styles.row, { top: index * rowHeight, height: rowHeight }]}>
          {hasDiscs && (
            <TimelineDisc
              seq={stops[index].seq}
              color={color}
              isFirst={index === 0}
              isLast={index === stops.length - 1}
            />
          )}
          <Text
            variant={hasMediumText ? 'bodyMedium' : 'bodySmall'}
            numberOfLines={nameLineCount}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            style={styles.name}>
            {stops[index].name}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
});

export default StopPane;
