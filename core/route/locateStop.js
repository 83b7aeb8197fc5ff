import { memoize, minBy, pick } from 'es-toolkit';

import { findPasses } from './findPasses.js';
import { getStopTimes } from './stopTimes.js';
import { findIndexAtTime, locateTime } from '../track/waypoints.js';

/** A stop farther than this from the path is not on it. */
export const MAX_PATH_DISTANCE_M = 100;
// Covers a dual carriageway plus GPS error: within it, time decides between passes, not distance.
const PASS_TOLERANCE_M = 50;
const SEARCH_WINDOW_MS = 60000;
const WINDOW_GROWTH_FACTOR = 8;

const getLocationCache = memoize(() => new Map(), { cache: new WeakMap() });

/** Returns the pass of `point` nearest to `time`, searching a window that grows from `windowMs`. */
function selectPass(waypoints, point, time, windowMs) {
  const lastIndex = waypoints.length - 1;
  const startIndex = Math.max(0, findIndexAtTime(waypoints, time - windowMs) - 1);
  const endIndex = Math.min(lastIndex, findIndexAtTime(waypoints, time + windowMs));
  const pass = minBy(
    findPasses(waypoints, point, { toleranceM: PASS_TOLERANCE_M, startIndex, endIndex }),
    ({ startTime, endTime }) => Math.max(0, startTime - time, time - endTime)
  );
  // A pass near the window's boundary may have its nearest point outside the window.
  const isConclusive =
    pass.distanceM <= MAX_PATH_DISTANCE_M && Math.abs(pass.time - time) <= windowMs / 2;
  if (isConclusive || (startIndex === 0 && endIndex === lastIndex)) return pass;
  return selectPass(waypoints, point, time, windowMs * WINDOW_GROWTH_FACTOR);
}

function computeLocation(waypoints, point, time) {
  if (point.lat === null || point.lon === null) {
    return { offsetM: locateTime(waypoints, time).offsetM, time, distanceM: 0, timeErrorMs: 0 };
  }
  const pass = selectPass(waypoints, point, time, SEARCH_WINDOW_MS);
  return {
    ...pick(pass, ['offsetM', 'time', 'distanceM']),
    timeErrorMs: Math.abs(pass.time - time),
  };
}

/**
 * Returns { offsetM, time, distanceM, timeErrorMs } of the point nearest to `stop` on the pass that
 * its time selects. `timeErrorMs` is the difference of the two times. `waypoints` must not be empty.
 * Results are memoized, so saving a route searches only for the stops that changed.
 */
export function locateStop(waypoints, stop) {
  const time = getStopTimes(stop).visitTime;
  const locations = getLocationCache(waypoints);
  const key = `${stop.lat},${stop.lon},${time}`;
  if (!locations.has(key)) locations.set(key, computeLocation(waypoints, stop, time));
  return locations.get(key);
}
