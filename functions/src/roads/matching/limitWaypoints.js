import { computeDistanceM, interpolatePoint } from '../../../../core/geo/sphere.js';

/** Returns how far the position at `waypoint.recordedAt` moves if the waypoint is removed. */
function computeRemovalErrorM(previous, waypoint, next) {
  if (previous.segmentIndex !== next.segmentIndex) return Number.MAX_VALUE;
  const durationMs = next.recordedAt - previous.recordedAt || 1;
  const fraction = (waypoint.recordedAt - previous.recordedAt) / durationMs;
  return computeDistanceM(waypoint, interpolatePoint(previous, next, fraction));
}

/** Returns at most `maxCount` of `waypoints`, dropping the least significant. */
export function limitWaypoints(waypoints, maxCount) {
  if (waypoints.length <= maxCount) return waypoints;
  const removals = waypoints
    .slice(1, -1)
    .map((waypoint, index) => ({
      index: index + 1,
      errorM: computeRemovalErrorM(waypoints[index], waypoint, waypoints[index + 2]),
    }))
    .sort((first, second) => first.errorM - second.errorM);
  // Each error assumes that both neighbours remain.
  const removed = new Set();
  for (const { index } of removals.slice(0, waypoints.length - maxCount)) {
    if (!removed.has(index - 1) && !removed.has(index + 1)) removed.add(index);
  }
  const remaining = waypoints.filter((_, index) => !removed.has(index));
  return limitWaypoints(remaining, maxCount);
}
