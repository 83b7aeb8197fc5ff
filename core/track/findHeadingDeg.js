import { locateTime } from './waypoints.js';
import { computeBearingDeg, computeDistanceM, wrapAngleDeg } from '../geo/sphere.js';

// Over a shorter baseline, GPS error dominates the bearing.
const MIN_BASELINE_M = 25;
const MAX_SEARCH_COUNT = 50;
// A sharper turn reverses the direction, so neither the approach nor the exit describes it.
const MAX_TURN_DEG = 135;

/** Returns the first waypoint from `startIndex` on, by `step`, that is a baseline from `point`. */
function findBaselineEnd(waypoints, point, startIndex, step, segmentIndex) {
  for (let count = 0; count < MAX_SEARCH_COUNT; count++) {
    const waypoint = waypoints[startIndex + count * step];
    if (waypoint?.segmentIndex !== segmentIndex) return null;
    if (computeDistanceM(point, waypoint) >= MIN_BASELINE_M) return waypoint;
  }
  return null;
}

/** Returns the direction of travel at `time`, between the approach and the exit, or null. */
export function findHeadingDeg(waypoints, time) {
  if (waypoints.length < 2) return null;
  const point = locateTime(waypoints, time);
  const [from, to] = [waypoints[point.index], waypoints[point.index + 1]];
  const { segmentIndex } = time - from.recordedAt < to.recordedAt - time ? from : to;
  const before = findBaselineEnd(waypoints, point, point.index, -1, segmentIndex);
  const after = findBaselineEnd(waypoints, point, point.index + 1, 1, segmentIndex);
  if (!before && !after) return null;
  const approachDeg = before ? computeBearingDeg(before, point) : computeBearingDeg(point, after);
  const turnDeg = after ? wrapAngleDeg(computeBearingDeg(point, after) - approachDeg) : 0;
  if (Math.abs(turnDeg) > MAX_TURN_DEG) return null;
  return Math.round(approachDeg + turnDeg / 2 + 360) % 360;
}
