import { getSnapStatus } from '../../../core/route/getSnapStatus.js';
import Notice from '../common/Notice.js';
import { useJob } from '../hooks/useJob.js';
import { useServices } from '../hooks/useServices.js';

const FAILURE_CAUSES = {
  TIMEOUT: 'It took too long.',
  TOO_MANY_ROAD_TILES: 'The route covers too large an area.',
  STORAGE_WRITE_FAILED: 'The result could not be saved on this device.',
  BACKEND_NOT_CONFIGURED: 'No server is set up.',
};

/** Says why a route's path could not be snapped, and offers Retry. */
const SnapNotice = ({ route }) => {
  const { jobs } = useServices();
  const job = useJob('SNAP', route.id);
  if (!job) return null;

  const status = getSnapStatus(route, job);
  const errorCode = job.lastError?.code;
  const action = { label: 'Retry', onPress: () => jobs.retryJob('SNAP', route.id) };
  if (status === 'FAILED') {
    const cause = FAILURE_CAUSES[errorCode] ?? 'The server is not available.';
    const nextStep = job.nextAttemptAt === null ? '' : ' Stoptrace will try again.';
    const message = `${cause} The recorded path is shown.${nextStep}`;
    return (
      <Notice tone="warning" title="Could not snap to roads" message={message} action={action} />
    );
  }
  if (status === 'NONE') {
    return <Notice tone="neutral" icon="road-variant" title="No road data here" action={action} />;
  }
  return null;
};

export default SnapNotice;
