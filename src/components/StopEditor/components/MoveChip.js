import { computeDistanceM } from '../../../../core/geo/sphere.js';
import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const MIN_MOVE_DISTANCE_M = 2;

/** Offers to move the stop to its `dwell`. Otherwise it says how to move the stop by hand. */
const MoveChip = ({ dwell, form: { editedStop, setPosition } }) => {
  const { formatDistance } = useFormatters();
  const distanceM = dwell && editedStop.lat !== null ? computeDistanceM(editedStop, dwell) : 0;
  return (
    <ChipRow>
      {distanceM < MIN_MOVE_DISTANCE_M ? (
        <PillChip icon="gesture-tap" label="Drag the pin or tap the map" />
      ) : (
        <PillChip
          icon="map-marker-left"
          label={`Move to where the bus stopped (${formatDistance(distanceM)})`}
          onPress={() => setPosition(dwell)}
        />
      )}
    </ChipRow>
  );
};

export default MoveChip;
