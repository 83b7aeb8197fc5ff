import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import FigureCell from './FigureCell.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useStartFormatter } from '../../hooks/useStartFormatter.js';
import { NO_VALUE, UNKNOWN_VALUE } from '../createColumns.js';

const ACCESSIBLE_LABELS = { [NO_VALUE]: 'none', [UNKNOWN_VALUE]: 'not known' };

/** The figures of `columns` in the rows `rowIndexes`. Scrolling it sideways sets `scrollX`. */
const FigurePane = ({ stops, grid, columns, rowIndexes, highlight, scrollX, onScroll }) => {
  const styles = useStyles();
  const formatStart = useStartFormatter();
  const { rowHeight } = grid;
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
    scheduleOnRN(onScroll, contentOffset.x);
  });
  const resetScroll = useEffectEvent(() => {
    scrollX.set(0);
    onScroll(0);
  });
  useEffect(() => () => resetScroll(), []);

  const titles = columns.map(({ title, run }) => title ?? formatStart(run.route));
  function renderRow(rowIndex) {
    const cellLabels = columns.map(({ cells }, index) => {
      const { text, hasPassed } = cells[rowIndex];
      return `${titles[index]}: ${ACCESSIBLE_LABELS[text] ?? text}${hasPassed ? ', did not stop' : ''}`;
    });
    return (
      <View
        key={rowIndex}
        accessible
        role="group"
        aria-label={[stops[rowIndex].name, ...cellLabels].join('; ')}
        style={[
          styles.row,
          { top: rowIndex * rowHeight, left: columns[0]?.left, height: rowHeight },
        ]}>
        {columns.map(({ kind, cells, left, width }) => (
          <FigureCell key={left} kind={kind} width={width} {...cells[rowIndex]} />
        ))}
      </View>
    );
  }

  const highlightedColumn = columns.find(({ run }) => run === highlight.run);
  return (
    <View style={{ width: grid.figuresWidth }}>
      <Animated.ScrollView
        horizontal
        testID="running-figures"
        tabIndex={0}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        contentContainerStyle={{ width: grid.contentWidth }}>
        {highlightedColumn && (
          <View
            style={[styles.band, { left: highlightedColumn.left, width: highlightedColumn.width }]}
          />
        )}
        {rowIndexes.map(renderRow)}
      </Animated.ScrollView>
      {grid.contentWidth > grid.figuresWidth && <View style={styles.edges} />}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  band: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.surfaceVariant },
  edges: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: -1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surfaceVariant,
    pointerEvents: 'none',
  },
}));

export default FigurePane;
