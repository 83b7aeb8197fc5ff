import { getSnapStatus } from '../../../core/route/getSnapStatus.js';
import StatusBadge from '../common/StatusBadge.js';
import { useJob } from '../hooks/useJob.js';

/** Marks a route whose snap failed. In a build without a server, that would be every route. */
const SnapBadge = ({ route }) => {
  const job = useJob('SNAP', route.id);
  const isShown =
    getSnapStatus(route, job) === 'FAILED' && job.lastError.code !== 'BACKEND_NOT_CONFIGURED';
  return isShown && <StatusBadge icon="road-variant" label="Snapping failed" tone="warning" />;
};

export default SnapBadge;
