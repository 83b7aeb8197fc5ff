import { useAtomValue } from 'jotai';

import { formatCoordinates } from '../../../core/text/formatQuantity.js';
import { unsavedStopsAtom } from '../../state/recordingAtoms.js';
import { useFormatters } from '../hooks/useFormatters.js';

const COORDINATE_DIGIT_COUNT = 5;

function describePosition(stop) {
  if (stop.captureSource === 'AUTOMATIC') return 'noted for you';
  if (stop.positionSource === 'NETWORK') return 'confirmed';
  if (stop.lat === null) return 'position will be estimated';
  const coordinates = formatCoordinates(stop, COORDINATE_DIGIT_COUNT);
  return stop.positionSource === 'ESTIMATED' ? `estimated ${coordinates}` : coordinates;
}

/** Returns a function that gives the { title, description } of a stop of `route`. */
export function useStopSummary({ utcOffsetMinutes }) {
  const { formatTime } = useFormatters();
  const unsavedStops = useAtomValue(unsavedStopsAtom);
  const describeState = (stop) =>
    unsavedStops.some(({ id }) => id === stop.id) ? 'waiting to be saved' : describePosition(stop);
  return (stop) => ({
    title: `${stop.seq} · ${stop.name}`,
    description: `${formatTime(stop.passingTime, utcOffsetMinutes)} · ${describeState(stop)}`,
  });
}
