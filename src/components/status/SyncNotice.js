import ConflictNotice from './ConflictNotice.js';
import { useSyncStatus } from './useSyncStatus.js';
import { describeRejection, describeSyncError } from '../../../core/sync/syncText.js';
import Notice from '../common/Notice.js';
import { useCanEdit } from '../hooks/useCanEdit.js';
import { useServices } from '../hooks/useServices.js';

/** Explains a conflict or a rejection, and offers the next step. */
const SyncNotice = ({ route }) => {
  const { snackbar, sync } = useServices();
  const status = useSyncStatus(route);
  const canEdit = useCanEdit();
  if (!canEdit(route)) return null;
  if (status === 'CONFLICT') return <ConflictNotice routeId={route.id} />;
  if (status !== 'REJECTED') return null;
  return (
    <Notice
      icon="cloud-alert"
      title="This version is only on this device"
      message={describeRejection(route.local.rejectedField)}
      action={{
        label: 'Retry',
        accessibilityLabel: 'Retry sync',
        onPress: () => snackbar.runWithRetry(() => sync.retryRoute(route.id), describeSyncError),
      }}
    />
  );
};

export default SyncNotice;
