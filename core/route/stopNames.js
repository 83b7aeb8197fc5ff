import { computeDistanceM } from '../geo/sphere.js';
import { MAX_STOP_NAME_LENGTH } from '../limits.js';
import { truncateText } from '../text/plainText.js';

// Covers the repair of any tap. Beyond it, the old name would mislead more than a number.
const MAX_NAME_DISTANCE_M = 500;

/** Returns whether the stop's automatic names were looked up at its present position. */
export function hasCurrentNames({ lat, lon, geocodedName, geocodedPosition }) {
  const isMoved =
    geocodedPosition && (geocodedPosition.lat !== lat || geocodedPosition.lon !== lon);
  return geocodedName !== null && !isMoved;
}

/** Returns the fields that move `stop` to a point. Its names stay until new ones are looked up. */
export function getMoveFields(stop, { lat, lon }) {
  const geocodedPosition = hasCurrentNames(stop)
    ? { lat: stop.lat, lon: stop.lon }
    : stop.geocodedPosition;
  return { lat, lon, geocodedPosition };
}

function getAutomaticName(stop) {
  if (stop?.manualName !== null) return null;
  // Only while recording: the name of the shared stop at which this one was made.
  if (stop.knownName) return stop.knownName;
  const isElsewhere =
    stop.geocodedPosition && computeDistanceM(stop, stop.geocodedPosition) > MAX_NAME_DISTANCE_M;
  return isElsewhere ? null : stop.geocodedName;
}

/**
 * Returns `stops` with seq, name and nameSource computed; an unchanged stop keeps its identity.
 * Consecutive stops with an equal geocodedName are numbered.
 */
export function nameStops(stops) {
  let runLength = 0;
  return stops.map((stop, index) => {
    const seq = index + 1;
    const automaticName = getAutomaticName(stop);
    runLength = automaticName === getAutomaticName(stops[index - 1]) ? runLength + 1 : 1;

    let name = stop.manualName ?? `Stop ${seq}`;
    let nameSource = stop.manualName === null ? 'FALLBACK' : 'MANUAL';
    if (automaticName !== null) {
      const isRepeated = runLength > 1 || automaticName === getAutomaticName(stops[index + 1]);
      const suffix = isRepeated ? ` (${runLength})` : '';
      name = truncateText(automaticName, MAX_STOP_NAME_LENGTH - suffix.length) + suffix;
      nameSource = 'GEOCODED';
    }
    const isUnchanged = stop.seq === seq && stop.name === name && stop.nameSource === nameSource;
    return isUnchanged ? stop : { ...stop, seq, name, nameSource };
  });
}
