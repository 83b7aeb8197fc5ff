import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MAX_PINNED_FONT_SCALE, spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** The headings or the totals, whose cells follow `scrollX`. `children` stand above the chart. */
const PinnedRow = ({
  grid,
  columns,
  scrollX,
  highlight,
  isHeader,
  label,
  renderCell,
  children,
}) => {
  const styles = useStyles();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View
      style={[
        styles.row,
        isHeader ? styles.header : styles.totals,
        { height: isHeader ? grid.headerHeight + 1 : grid.rowHeight },
      ]}>
      <Text
        variant={isHeader ? 'bodySmall' : 'titleSmall'}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={[styles.label, isHeader && styles.headerLabel, { width: grid.stopWidth }]}>
        {label}
      </Text>
      <View style={[styles.viewport, { width: grid.figuresWidth }]}>
        <Animated.View style={[styles.content, { width: grid.contentWidth }, scrollStyle]}>
          {columns.map((column) => (
            <View
              key={column.left}
              style={[
                styles.cell,
                column.run === highlight.run && styles.highlighted,
                { left: column.left, width: column.width },
              ]}>
              {renderCell(column)}
            </View>
          ))}
        </Animated.View>
      </View>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', borderColor: colors.outlineVariant },
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  totals: { borderTopWidth: StyleSheet.hairlineWidth },
  label: { alignSelf: 'center', paddingLeft: spacing.md },
  headerLabel: { color: colors.onSurfaceVariant },
  viewport: { overflow: 'hidden' },
  content: { height: '100%' },
  cell: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  highlighted: { backgroundColor: colors.surfaceVariant },
}));

export default PinnedRow;
