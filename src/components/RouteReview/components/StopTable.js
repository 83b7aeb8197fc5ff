import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import RouteBadges from './RouteBadges.js';
import StopRow from './StopRow.js';
import SuggestionRow from './SuggestionRow.js';
import TableHeadings from './TableHeadings.js';
import TableTotals from './TableTotals.js';
import { spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import VirtualList from '../../common/VirtualList.js';
import { useIsShortLayout } from '../../hooks/useIsShortLayout.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { usePanelWidth } from '../../hooks/usePanelWidth.js';
import { useRouteColor } from '../../hooks/useRouteColor.js';
import { useServices } from '../../hooks/useServices.js';
import { computeColumns } from '../computeColumns.js';

/**
 * The virtualised rows of `stopRows` (useStopRows) and the totals. `children` scroll above them.
 * With `isCompact`, the table has no headings and ends with the route's badges.
 */
const StopTable = ({
  route,
  isCompact,
  stopRows: { rows, suggestions, selection, setSelection },
  onOpenStop,
  children,
}) => {
  const listRef = useRef(null);
  const color = useRouteColor(route);
  const { uses24HourClock } = useServices().device;
  const { fontScale } = useWindowDimensions();
  const isShort = useIsShortLayout();
  const [tableWidth, handleTableLayout] = useLayoutSize('width', usePanelWidth());
  const columns = useMemo(
    () => computeColumns({ tableWidth, fontScale, uses24HourClock }),
    [tableWidth, fontScale, uses24HourClock]
  );

  const scrollToRow = useEffectEvent((rowKey) => {
    const index = rows.findIndex(({ key }) => key === rowKey);
    if (index >= 0) listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (selection?.shouldScroll) scrollToRow(selection.key);
  }, [selection]);

  function renderItem({ item: { key, stop, pausedS, isInPathGap, suggestion }, index }) {
    const rowProps = {
      rowKey: key,
      color,
      columns,
      utcOffsetMinutes: route.utcOffsetMinutes,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
      isSelected: key === selection?.key,
      onSelect: setSelection,
    };
    return stop ? (
      <StopRow
        {...rowProps}
        stop={stop}
        pausedS={pausedS}
        isInPathGap={isInPathGap}
        onOpen={onOpenStop}
      />
    ) : (
      <SuggestionRow {...rowProps} routeId={route.id} suggestion={suggestion} />
    );
  }

  const emptyHint =
    suggestions.length > 0
      ? 'Add the suggested ones, or tap the path.'
      : 'Tap the path to add one.';
  const totals = <TableTotals route={route} />;
  return (
    <View style={styles.table} onLayout={handleTableLayout}>
      <VirtualList
        ref={listRef}
        testID="stop-table"
        data={rows}
        renderItem={renderItem}
        getItemType={({ stop }) => (stop ? 'STOP' : 'SUGGESTION')}
        ListHeaderComponent={
          <View>
            {children}
            {rows.length > 0 && !isCompact && <TableHeadings columns={columns} />}
          </View>
        }
        ListEmptyComponent={
          <Notice
            tone="info"
            icon="bus-stop"
            message={onOpenStop ? `No stops yet. ${emptyHint}` : 'No stops.'}
            style={styles.emptyNotice}
          />
        }
        ListFooterComponent={
          <>
            {isShort && totals}
            {isCompact && <RouteBadges route={route} style={styles.badges} />}
          </>
        }
      />
      {!isShort && totals}
    </View>
  );
};

const styles = StyleSheet.create({
  table: { flex: 1 },
  badges: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  emptyNotice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

export default StopTable;
