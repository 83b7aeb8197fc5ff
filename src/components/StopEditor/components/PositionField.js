import TextField from '../../common/TextField.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const SOURCE_LABELS = {
  FIX: 'GPS',
  ESTIMATED: 'estimated',
  DWELL: 'where the bus stopped',
  MANUAL: 'set by hand',
  NETWORK: 'from other runs',
};

const PositionField = ({ stop, changes, ...inputProps }) => {
  const { formatDistance } = useFormatters();
  const source = 'lat' in changes ? (changes.positionSource ?? 'MANUAL') : stop.positionSource;
  const hasAccuracy = source === 'FIX' && stop.accuracyM !== null;
  return (
    <TextField
      detail={SOURCE_LABELS[source] + (hasAccuracy ? ` ±${formatDistance(stop.accuracyM)}` : '')}
      placeholder={stop.lat === null ? 'Waiting for GPS' : 'Type it, or tap the map'}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      {...inputProps}
    />
  );
};

export default PositionField;
