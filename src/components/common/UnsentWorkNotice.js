import Notice from './Notice.js';
import { describeUnsentWork } from '../../../core/accounts/describeUnsentWork.js';

/** Lists what the cloud lacks in `counts`, a result of countRecordsBySyncState. */
const UnsentWorkNotice = ({ counts }) => {
  const unsentText = describeUnsentWork(counts);
  if (!unsentText) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={`Not synced: ${unsentText}`}
      message="This work stays on this device until the account signs in here again and syncs."
    />
  );
};

export default UnsentWorkNotice;
