import { isOutage, locateTime } from './waypoints.js';
import { computeBearingDeg, computeDistanceM, wrapAngleDeg } from '../geo/sphere.js';

// Over a shorter baseline, GPS error dominates the bearing.
const MIN_BASELINE_M = 25;
const MAX_SEARCH_COUNT = 50;
// A sharper turn reverses the direction, so neither the approach nor the exit describes it.
const MAX_TURN_DEG = 135;

/**
 * Returns the first waypoint from `startIndex` on, by `step`, that is a baseline from `point`. It
 * has `spansOutage` if the edge that leads to it does.
 */
function findBaselineEnd(waypoints, point, startIndex, step, segmentIndex) {
  for (let count = 0; count < MAX_SEARCH_COUNT; count++) {
    const index = startIndex + count * step;
    const waypoint = waypoints[index];
    if (waypoint?.segmentIndex !== segmentIndex) return null;
    if (computeDistanceM(point, waypoint) < MIN_BASELINE_M) continue;
    const fromIndex = Math.min(index, index - step);
    return { ...waypoint, spansOutage: isOutage(waypoints[fromIndex], waypoints[fromIndex + 1]) };
  }
  return null;
}

/** Returns the direction of travel at `time`, between the approach and the exit, or null. */
export function findHeadingDeg(waypoints, time) {
  if (waypoints.length < 2) return null;
  const point = locateTime(waypoints, time);
  const [from, to] = [waypoints[point.index], waypoints[point.index + 1]];
  const { segmentIndex } = time - from.recordedAt < to.recordedAt - time ? from : to;
  const ends = [
    findBaselineEnd(waypoints, point, point.index, -1, segmentIndex),
    findBaselineEnd(waypoints, point, point.index + 1, 1, segmentIndex),
  ];
  // The straight edge across an outage counts only if neither side was measured.
  const measuredEnds = ends.map((end) => (end?.spansOutage ? null : end));
  const [before, after] = measuredEnds.some(Boolean) ? measuredEnds : ends;
  if (!before && !after) return null;
  const approachDeg = before ? computeBearingDeg(before, point) : computeBearingDeg(point, after);
  const turnDeg = after ? wrapAngleDeg(computeBearingDeg(point, after) - approachDeg) : 0;
  if (Math.abs(turnDeg) > MAX_TURN_DEG) return null;
  return Math.round(approachDeg + turnDeg / 2 + 360) % 360;
}
