import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';

/** Switches the fields of `mode`. `onChange` receives the changed one. */
const MapChips = ({ mode: { isSatellite, isFlyingOver, isRaw }, tracks, onChange }) => (
  <ChipRow>
    <PillChip
      icon="map"
      label="Map"
      selected={!isSatellite}
      onPress={() => onChange({ isSatellite: false })}
    />
    <PillChip
      icon="earth"
      label="Satellite"
      selected={isSatellite}
      onPress={() => onChange({ isSatellite: true })}
    />
    {tracks && (
      <PillChip
        icon="play"
        label="Fly-over"
        selected={isFlyingOver}
        onPress={() => onChange({ isFlyingOver: !isFlyingOver })}
      />
    )}
    {tracks?.snappedTrack && (
      <PillChip
        icon="vector-polyline"
        label="As recorded"
        selected={isRaw}
        onPress={() => onChange({ isRaw: !isRaw })}
      />
    )}
  </ChipRow>
);

export default MapChips;
