import { range } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';

import ChartAxis from './ChartAxis.js';
import ChartLegend from './ChartLegend.js';
import ChartPlot from './ChartPlot.js';
import ColumnHeading from './ColumnHeading.js';
import FigureCell from './FigureCell.js';
import FigurePane from './FigurePane.js';
import PinnedRow from './PinnedRow.js';
import StopPane from './StopPane.js';
import TableKey from './TableKey.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { computeGrid } from '../computeGrid.js';
import { createColumns } from '../createColumns.js';
import { useChart } from '../useChart.js';
import { useScrollWindow } from '../useScrollWindow.js';

/**
 * Stops down and runs across, beside the chart. The stops, the headings and the totals stay in view,
 * and only the cells near the view are rendered.
 */
const TimesGrid = ({ line, stops, times, view, panes, width, height }) => {
  const { routePalette } = useTheme().colors;
  const { formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const grid = useMemo(
    () =>
      computeGrid({
        width,
        height,
        fontScale,
        panes,
        columns: createColumns(times, view, formatTime),
      }),
    [width, height, fontScale, panes, times, view, formatTime]
  );
  const { rowHeight } = grid;
  const chart = useChart(times, grid.chartWidth);
  const scrollX = useSharedValue(0);
  const [columnWindow, setColumnOffset] = useScrollWindow(grid.figuresWidth);
  const [rowWindow, setRowOffset] = useScrollWindow(height);
  const columns = grid.columns.filter(
    (column) => column.left + column.width > columnWindow.start && column.left < columnWindow.end
  );
  const rowIndexes = range(
    Math.max(0, Math.floor(rowWindow.start / rowHeight)),
    Math.min(stops.length, Math.ceil(rowWindow.end / rowHeight))
  );

  const [chosenRouteId, setChosenRouteId] = useState(null);
  const highlight = {
    run: times.runs.find(({ route }) => route.id === chosenRouteId) ?? null,
    toggleRun: ({ route }) => setChosenRouteId(route.id === chosenRouteId ? null : route.id),
    getColor: (run) => routePalette[times.runs.indexOf(run) % routePalette.length],
  };
  const hasTable = panes !== 'CHART';
  const pinnedProps = { grid, scrollX, highlight, columns: hasTable ? columns : [] };

  return (
    <>
      <PinnedRow
        {...pinnedProps}
        isHeader
        label="Stop"
        renderCell={(column) => <ColumnHeading {...column} highlight={highlight} />}>
        {chart && <ChartAxis chart={chart} />}
      </PinnedRow>
      <ScrollView
        testID="running-times"
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setRowOffset(nativeEvent.contentOffset.y)}
        style={styles.body}
        contentContainerStyle={[styles.panes, { height: stops.length * rowHeight }]}>
        <StopPane
          line={line}
          stops={stops}
          grid={grid}
          rowIndexes={rowIndexes}
          isHidden={hasTable}
        />
        {hasTable && (
          <FigurePane
            stops={stops}
            grid={grid}
            columns={columns}
            rowIndexes={rowIndexes}
            highlight={highlight}
            scrollX={scrollX}
            onScroll={setColumnOffset}
          />
        )}
        {chart && (
          <ChartPlot
            chart={chart}
            runs={times.runs}
            rowHeight={rowHeight}
            rowIndexes={rowIndexes}
            highlight={highlight}
          />
        )}
      </ScrollView>
      {hasTable ? (
        <View testID="running-totals">
          <PinnedRow
            {...pinnedProps}
            label={view.totalLabel}
            renderCell={({ kind, total }) => <FigureCell isTotal kind={kind} text={total} />}
          />
          <TableKey grid={grid} />
        </View>
      ) : (
        <ChartLegend runs={times.runs} highlight={highlight} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ body: { flexGrow: 0 }, panes: { flexDirection: 'row' } });

export default TimesGrid;
