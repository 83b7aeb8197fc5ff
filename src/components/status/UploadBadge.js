import { useAtomValue } from 'jotai';

import { getUploadStatus } from '../../../core/accounts/uploadStatus.js';
import { timetableLinkAtom } from '../../state/accountAtoms.js';
import { sharedStopHashesAtom } from '../../state/uploadAtoms.js';
import StatusBadge from '../common/StatusBadge.js';
import { useJob } from '../hooks/useJob.js';

const BADGES = {
  NOT_LINKED: { icon: 'link-variant-off', label: 'Not linked' },
  BLOCKED: { icon: 'pause-circle-outline', label: 'Upload on hold' },
  PENDING: { icon: 'clock-outline', label: 'Upload pending', tone: 'warning' },
  UPLOADED: { icon: 'check', label: 'Uploaded', tone: 'success' },
  FAILED: { icon: 'alert-circle-outline', label: 'Upload failed', tone: 'error' },
};

const UploadBadge = ({ route }) => {
  const job = useJob('UPLOAD', route.id);
  const link = useAtomValue(timetableLinkAtom);
  const sharedStopHash = useAtomValue(sharedStopHashesAtom).get(route.id);
  return <StatusBadge {...BADGES[getUploadStatus(route, { job, link, sharedStopHash })]} />;
};

export default UploadBadge;
