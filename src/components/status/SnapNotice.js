import { useAtomValue } from 'jotai';

import { getSnapStatus } from '../../services/roads/getSnapStatus.js';
import { isOnlineAtom } from '../../state/atoms.js';
import Notice from '../common/Notice.js';
import { useJob } from '../hooks/useJob.js';
import { useServices } from '../hooks/useServices.js';

const FAILURE_CAUSES = {
  TIMEOUT: 'It took too long.',
  TOO_MANY_ROAD_TILES: 'The route covers too large an area.',
  BACKEND_NOT_CONFIGURED: 'No server is set up.',
};

/** Says why a route's path is not snapped yet, and offers Retry where that applies. */
const SnapNotice = ({ route }) => {
  const { jobs } = useServices();
  const job = useJob('SNAP', route.id);
  const isOnline = useAtomValue(isOnlineAtom);
  if (!job) return null;

  const status = getSnapStatus(route, job);
  const errorCode = job.lastError?.code;
  const action = { label: 'Retry', onPress: () => jobs.retryJob('SNAP', route.id) };
  if (status === 'FAILED') {
    const cause = FAILURE_CAUSES[errorCode] ?? 'The server is not available.';
    const message = `${cause} The recorded path is shown.`;
    return (
      <Notice tone="warning" title="Could not snap to roads" message={message} action={action} />
    );
  }
  if (status === 'NONE') {
    return <Notice tone="neutral" icon="road-variant" title="No road data here" action={action} />;
  }
  const isReachable = isOnline && errorCode !== 'NETWORK_UNAVAILABLE';
  const title = isReachable ? 'Snapping to roads…' : 'Will snap to roads when online';
  return <Notice tone="neutral" icon="road-variant" title={title} />;
};

export default SnapNotice;
