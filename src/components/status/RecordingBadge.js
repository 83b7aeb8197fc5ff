import { MAX_PINNED_FONT_SCALE } from '../../styles/theme.js';
import StatusBadge from '../common/StatusBadge.js';

const BADGES = {
  RECORDING: { icon: 'record', label: 'Recording', tone: 'error' },
  PAUSED: { icon: 'pause', label: 'Paused', tone: 'warning' },
};

/** The state of an unfinished `route`. */
const RecordingBadge = ({ route }) => (
  <StatusBadge {...BADGES[route.state]} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} />
);

export default RecordingBadge;
