import { useAtomValue } from 'jotai';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import EmptyList from './EmptyList.js';
import ListHeader from './ListHeader.js';
import RouteRow from './RouteRow.js';
import { describeSyncError } from '../../../../core/sync/syncText.js';
import { getLocalDate } from '../../../../core/text/formatTime.js';
import { settingsAtom } from '../../../state/atoms.js';
import { sizes, spacing } from '../../../styles/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useServices } from '../../hooks/useServices.js';
import { formatDayHeading } from '../formatDayHeading.js';

const DAY_CHECK_INTERVAL_MS = 60000;
const MIN_ROW_HEIGHT = 126;

const RouteRows = ({ ref, matches, selectedIds, onToggle, onDelete, onClearFilter }) => {
  const { device, snackbar, sync } = useServices();
  const { cloudSync } = useAtomValue(settingsAtom);
  const refresh = useAsyncAction(() => snackbar.runWithRetry(sync.syncNow, describeSyncError));
  const now = useCurrentTime(DAY_CHECK_INTERVAL_MS);
  const currentDate = getLocalDate(now, device.getTimeZone().utcOffsetMinutes);
  // The bars and the first heading take about two rows' height.
  const visibleRowCount = Math.ceil(useWindowDimensions().height / MIN_ROW_HEIGHT) - 2;
  return (
    <FlatList
      testID="route-list"
      ref={ref}
      data={matches}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { item: route, stopName }, index }) => (
        <RouteRow
          route={route}
          stopName={stopName}
          heading={formatDayHeading(route, matches[index - 1]?.item, currentDate)}
          isSelected={selectedIds?.has(route.id)}
          onToggle={onToggle}
          onDelete={onDelete}
        />
      )}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={<EmptyList onClearFilter={onClearFilter} />}
      initialNumToRender={visibleRowCount}
      windowSize={5}
      refreshing={refresh.isRunning}
      onRefresh={cloudSync ? refresh.runAction : null}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.button + spacing.xxl,
  },
});

export default RouteRows;
