import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../../styles/theme.js';
import PillChip from '../../common/PillChip.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** A long `name` is cut, so that the distance stays in view. */
const NextStopChip = ({ name, distanceM }) => (
  <PillChip
    icon="bus-stop"
    label={`Next: ${name}`}
    suffix={`· ${useFormatters().formatDistance(distanceM)}`}
    maxWidth={Math.min(useWindowDimensions().width - 2 * spacing.lg, sizes.sidePanel)}
  />
);

export default NextStopChip;
