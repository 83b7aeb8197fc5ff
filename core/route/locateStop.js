import { minBy, pick } from 'es-toolkit';

import { findPasses } from './findPasses.js';
import { getStopTimes } from './stopTimes.js';
import { memoizeWeakly } from '../memoizeWeakly.js';
import { findWaypointRanges } from '../track/findWaypointRanges.js';
import { findIndexAtTime, locateTime } from '../track/waypoints.js';

/** A stop farther than this from the path is not on it. */
export const MAX_PATH_DISTANCE_M = 100;
// Covers a dual carriageway plus GPS error: within it, time decides between passes, not distance.
const PASS_TOLERANCE_M = 50;
const SEARCH_WINDOW_MS = 60000;

const getLocationCache = memoizeWeakly(() => new Map());

const selectByTime = (passes, time) =>
  minBy(passes, ({ startTime, endTime }) => Math.max(0, startTime - time, time - endTime));

/** Returns the pass of `point` around `time`, or null unless the vehicle was near it then. */
function findTimelyPass(waypoints, point, time) {
  const startIndex = Math.max(0, findIndexAtTime(waypoints, time - SEARCH_WINDOW_MS) - 1);
  const endIndex = Math.min(
    waypoints.length - 1,
    findIndexAtTime(waypoints, time + SEARCH_WINDOW_MS)
  );
  const options = {
    toleranceM: PASS_TOLERANCE_M,
    radiusM: MAX_PATH_DISTANCE_M,
    startIndex,
    endIndex,
  };
  const pass = selectByTime(findPasses(waypoints, point, options), time);
  // A pass near the window's boundary may have its nearest point outside the window.
  const isUnambiguous =
    pass?.distanceM <= MAX_PATH_DISTANCE_M && Math.abs(pass.time - time) <= SEARCH_WINDOW_MS / 2;
  return isUnambiguous ? pass : null;
}

/** Returns the pass of `point` nearest to `time` on the whole path. */
function findAnyPass(waypoints, point, time) {
  const passes = findWaypointRanges(waypoints, point, MAX_PATH_DISTANCE_M, time).flatMap((range) =>
    findPasses(waypoints, point, { toleranceM: PASS_TOLERANCE_M, ...range })
  );
  const maxDistanceM = Math.min(...passes.map(({ distanceM }) => distanceM)) + PASS_TOLERANCE_M;
  return selectByTime(
    passes.filter(({ distanceM }) => distanceM <= maxDistanceM),
    time
  );
}

function computeLocation(waypoints, point, time) {
  if (point.lat === null || point.lon === null) {
    return { offsetM: locateTime(waypoints, time).offsetM, time, distanceM: 0, timeErrorMs: 0 };
  }
  const pass = findTimelyPass(waypoints, point, time) ?? findAnyPass(waypoints, point, time);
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
