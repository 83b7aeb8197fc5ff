import { deriveId } from '../hashText.js';

/**
 * Returns an unused id for a stop added at `time` to the finished `route`. Devices that add the
 * same stop derive the same id, so that it merges into one stop.
 */
export function deriveStopId({ rawTrackId, stops }, time) {
  const usedIds = new Set(stops.map(({ id }) => id));
  let stopId = deriveId(rawTrackId, time);
  while (usedIds.has(stopId)) stopId = deriveId(stopId);
  return stopId;
}
