import { useAtomValue } from 'jotai';
import { ActivityIndicator } from 'react-native-paper';

import { describeSyncError } from '../../../../core/sync/syncText.js';
import { formatTimeAgo } from '../../../../core/text/formatTime.js';
import { syncActivityAtom } from '../../../state/syncAtoms.js';
import { sizes } from '../../../styles/theme.js';
import ListRow from '../../common/ListRow.js';
import { useServices } from '../../hooks/useServices.js';

const SyncNowRow = ({ now }) => {
  const { snackbar, sync } = useServices();
  const { isSyncing, lastSyncedAt, error } = useAtomValue(syncActivityAtom);
  const lastSyncText =
    lastSyncedAt === null ? 'Not synced yet' : `Last synced ${formatTimeAgo(lastSyncedAt, now)}`;
  return (
    <ListRow
      icon="sync"
      title="Sync now"
      description={error ? `${lastSyncText}. ${describeSyncError(error)}` : lastSyncText}
      right={isSyncing ? <ActivityIndicator aria-label="Syncing" size={sizes.icon} /> : null}
      onPress={() => snackbar.runWithRetry(sync.syncNow, describeSyncError)}
    />
  );
};

export default SyncNowRow;
