import { clamp, minBy } from 'es-toolkit';

import { findPasses } from './findPasses.js';
import { findIndexAtTime, locateTime } from '../track/waypoints.js';

/** A stop farther than this from the path is not on it. */
export const MAX_PATH_DISTANCE_M = 100;
// Covers a dual carriageway plus GPS error: within it, time decides between passes, not distance.
const PASS_TOLERANCE_M = 50;
const SEARCH_WINDOW_MS = 60000;

/** Returns when the vehicle was at `stop`. A stop moved to its dwell keeps an early or late tap. */
export function getVisitTime({ passingTime, positionSource, arrivalTime, departureTime }) {
  if (positionSource !== 'DWELL') return passingTime;
  const time = clamp(passingTime, arrivalTime ?? passingTime, departureTime ?? passingTime);
  return Math.abs(time - passingTime) <= SEARCH_WINDOW_MS ? time : passingTime;
}

/**
 * Returns { offsetM, time, timeErrorMs } of the point nearest to `stop` on the pass that its time
 * selects. `timeErrorMs` is the difference of the two times. `waypoints` must not be empty.
 */
export function locateStop(waypoints, stop) {
  const time = getVisitTime(stop);
  if (stop.lat === null || stop.lon === null) {
    return { offsetM: locateTime(waypoints, time).offsetM, time, timeErrorMs: 0 };
  }
  const getTimeDistanceMs = (pass) => Math.max(0, pass.startTime - time, time - pass.endTime);
  const selectPass = (startIndex, endIndex) =>
    minBy(
      findPasses(waypoints, stop, { toleranceM: PASS_TOLERANCE_M, startIndex, endIndex }),
      getTimeDistanceMs
    );

  const lastIndex = waypoints.length - 1;
  const windowPass = selectPass(
    Math.max(0, findIndexAtTime(waypoints, time - SEARCH_WINDOW_MS) - 1),
    Math.min(lastIndex, findIndexAtTime(waypoints, time + SEARCH_WINDOW_MS))
  );
  // A pass near the window's boundary may have its nearest point outside the window.
  const isConclusive =
    windowPass?.distanceM <= MAX_PATH_DISTANCE_M &&
    Math.abs(windowPass.time - time) <= SEARCH_WINDOW_MS / 2;
  const pass = isConclusive ? windowPass : selectPass(0, lastIndex);
  return { offsetM: pass.offsetM, time: pass.time, timeErrorMs: Math.abs(pass.time - time) };
}
