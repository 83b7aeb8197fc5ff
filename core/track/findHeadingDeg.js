import { findIndexAtTime } from './waypoints.js';
import { computeBearingDeg, computeDistanceM, projectOntoEdge } from '../geo/sphere.js';

// Over a shorter baseline, GPS error dominates the bearing.
const MIN_BASELINE_M = 20;
const MAX_EXPANSION_COUNT = 10;
const MAX_PATH_DISTANCE_M = 60;

/** Returns the direction of travel at the stop's passingTime, or null if the stop is elsewhere. */
export function findHeadingDeg(waypoints, stop) {
  const index = findIndexAtTime(waypoints, stop.passingTime);
  const expansionCount = Math.min(MAX_EXPANSION_COUNT, waypoints.length);
  for (let expansion = 0; expansion < expansionCount; expansion++) {
    const from = waypoints[Math.max(0, index - 1 - expansion)];
    const to = waypoints[Math.min(waypoints.length - 1, index + expansion)];
    if (computeDistanceM(from, to) >= MIN_BASELINE_M) {
      const isOnPath =
        from.segmentIndex === to.segmentIndex &&
        projectOntoEdge(stop, from, to).distanceM <= MAX_PATH_DISTANCE_M;
      return isOnPath ? Math.round(computeBearingDeg(from, to)) : null;
    }
  }
  return null;
}
