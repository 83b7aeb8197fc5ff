import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import StopRow from './StopRow.js';
import SuggestionRow from './SuggestionRow.js';
import TableHeadings from './TableHeadings.js';
import TableTotals from './TableTotals.js';
import { sizes, spacing } from '../../../styles/theme.js';
import Notice from '../../common/Notice.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useRouteColor } from '../../hooks/useRouteColor.js';
import { useServices } from '../../hooks/useServices.js';
import { computeColumns, layOutRows } from '../tableLayout.js';

const MIN_HEIGHT_FOR_PINNED_TOTALS = 640;

/** The virtualised rows of `stopRows` (useStopRows) and the totals. `children` scroll above them. */
const StopTable = ({
  route,
  stopRows: { rows, suggestions, selection, setSelection },
  onOpenStop,
  children,
}) => {
  const listRef = useRef(null);
  const [headerHeight, handleHeaderLayout] = useLayoutSize('height', 0);
  const color = useRouteColor(route.name);
  const { uses24HourClock } = useServices().device;
  const { width, height, fontScale } = useWindowDimensions();
  const estimatedWidth = useIsWideLayout() ? sizes.sidePanel : width;
  const [tableWidth, handleTableLayout] = useLayoutSize('width', estimatedWidth);
  const columns = useMemo(
    () => computeColumns({ tableWidth, fontScale, uses24HourClock }),
    [tableWidth, fontScale, uses24HourClock]
  );
  const items = useMemo(() => layOutRows(rows, columns), [rows, columns]);

  const scrollToRow = useEffectEvent((rowKey) => {
    const index = items.findIndex(({ key }) => key === rowKey);
    if (index >= 0) listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (selection?.shouldScroll) scrollToRow(selection.key);
  }, [selection]);

  function renderItem({ item: { key, stop, suggestion, length, nameLineCount }, index }) {
    const rowProps = {
      rowKey: key,
      height: length,
      color,
      columns,
      utcOffsetMinutes: route.utcOffsetMinutes,
      isFirst: index === 0,
      isLast: index === items.length - 1,
      isSelected: key === selection?.key,
      onSelect: setSelection,
    };
    return stop ? (
      <StopRow {...rowProps} stop={stop} nameLineCount={nameLineCount} onOpen={onOpenStop} />
    ) : (
      <SuggestionRow {...rowProps} routeId={route.id} suggestion={suggestion} />
    );
  }

  const isShort = height / fontScale < MIN_HEIGHT_FOR_PINNED_TOTALS;
  const totals = <TableTotals route={route} />;
  return (
    <>
      <FlatList
        ref={listRef}
        testID="stop-table"
        data={items}
        renderItem={renderItem}
        getItemLayout={(_, index) => ({
          index,
          length: items[index].length,
          offset: headerHeight + items[index].offset,
        })}
        windowSize={7}
        onLayout={handleTableLayout}
        ListHeaderComponent={
          <View onLayout={handleHeaderLayout}>
            {children}
            {items.length > 0 && <TableHeadings columns={columns} />}
          </View>
        }
        ListEmptyComponent={
          <Notice
            tone="info"
            icon="bus-stop"
            message={
              suggestions.length > 0
                ? 'No stops yet. Add the suggested ones, or tap the path.'
                : 'No stops yet. Tap the path to add one.'
            }
            style={styles.emptyNotice}
          />
        }
        ListFooterComponent={isShort ? totals : null}
      />
      {!isShort && totals}
    </>
  );
};

const styles = StyleSheet.create({
  emptyNotice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

export default StopTable;
