import { describeUnsentWork } from '../../../../core/accounts/describeUnsentWork.js';
import Notice from '../../common/Notice.js';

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
