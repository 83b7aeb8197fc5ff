import { useAtomValue } from 'jotai';

import SyncProgressBar from './SyncProgressBar.js';
import { describeSyncError } from '../../../core/sync/syncText.js';
import { syncActivityAtom } from '../../state/syncAtoms.js';
import Notice from '../common/Notice.js';

// Retrying does not end these failures; the user has to act.
const BLOCKING_ERROR_CODES = [
  'ACCOUNT_FULL',
  'APP_TOO_OLD',
  'SERVER_TOO_OLD',
  'STORAGE_WRITE_FAILED',
];

/** For Route List: the progress of a long sync, or why sync cannot go on. */
const SyncProgress = ({ style }) => {
  const { error } = useAtomValue(syncActivityAtom);
  if (!BLOCKING_ERROR_CODES.includes(error?.code)) return <SyncProgressBar style={style} />;
  return (
    <Notice
      tone="warning"
      icon="cloud-alert"
      title={error.code === 'ACCOUNT_FULL' ? 'Your cloud storage is full' : 'Sync has stopped'}
      message={describeSyncError(error)}
      style={style}
    />
  );
};

export default SyncProgress;
