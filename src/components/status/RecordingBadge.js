import StatusBadge from '../common/StatusBadge.js';

/** The state of an unfinished `route`. */
const RecordingBadge = ({ route }) =>
  route.state === 'RECORDING' ? (
    <StatusBadge icon="record" label="Recording" tone="error" />
  ) : (
    <StatusBadge icon="pause" label="Paused" tone="warning" />
  );

export default RecordingBadge;
