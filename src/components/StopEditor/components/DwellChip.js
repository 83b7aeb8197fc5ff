import { computeDistanceM } from '../../../../core/geo/sphere.js';
import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const MIN_MOVE_DISTANCE_M = 1;

/** Offers to move the stop to its `dwell`, unless it is there already. */
const DwellChip = ({ dwell, form }) => {
  const { formatDistance } = useFormatters();
  if (!dwell || form.editedStop.lat === null) return null;
  const distanceM = computeDistanceM(form.editedStop, dwell);
  if (distanceM < MIN_MOVE_DISTANCE_M) return null;
  return (
    <ChipRow>
      <PillChip
        icon="map-marker-left"
        label={`Move to where the bus stopped (${formatDistance(distanceM)})`}
        onPress={() => form.setPosition(dwell)}
      />
    </ChipRow>
  );
};

export default DwellChip;
