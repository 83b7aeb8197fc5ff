import { computeDistanceM } from '../../../../core/geo/sphere.js';
import { findAlignableStops } from '../../../../core/route/dwellEdits.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import ListRow from '../../common/ListRow.js';
import TextButton from '../../common/TextButton.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const TITLE = 'Move to where the bus stopped';

const AlignStopsRow = ({ stops, rawTrack, onPress }) => {
  const { formatDistance } = useFormatters();
  const distancesM = findAlignableStops(stops, rawTrack).map(({ stop, dwell }) =>
    computeDistanceM(stop, dwell)
  );
  if (distancesM.length === 0) {
    return <ListRow title={TITLE} description="No stops left to move." />;
  }
  return (
    <ListRow
      title={TITLE}
      description={`Repairs early and late taps. Moves ${formatCount(distancesM.length, 'stop')} by up to ${formatDistance(Math.max(...distancesM))}.`}
      actions={<TextButton label="Move" accessibilityLabel="Move all stops" onPress={onPress} />}
    />
  );
};

export default AlignStopsRow;
