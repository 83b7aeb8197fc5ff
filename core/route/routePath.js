import { findIndexAtTime, locateTime } from '../track/waypoints.js';

/** Returns [waypoint] interpolated at `time`, or [] unless `time` is strictly inside an edge. */
function interpolateBoundary(waypoints, time) {
  const index = findIndexAtTime(waypoints, time);
  const next = waypoints[index];
  const isInsideEdge =
    next?.recordedAt > time && waypoints[index - 1]?.segmentIndex === next.segmentIndex;
  if (!isInsideEdge) return [];
  const { lat, lon } = locateTime(waypoints, time);
  return [{ ...next, lat, lon, recordedAt: time }];
}

/**
 * Returns the waypoints inside the route's trim range.
 * `tracks` is { rawTrack, snappedTrack }; snappedTrack is used unless it is null or `isRaw` is set.
 */
export function getRoutePath(route, { rawTrack, snappedTrack }, { isRaw = false } = {}) {
  const { waypoints } = isRaw ? rawTrack : (snappedTrack ?? rawTrack);
  if (route.trimStartTime === null && route.trimEndTime === null) return waypoints;
  const startTime = route.trimStartTime ?? -Infinity;
  const endTime = route.trimEndTime ?? Infinity;
  return [
    ...interpolateBoundary(waypoints, startTime),
    ...waypoints.filter(({ recordedAt }) => recordedAt >= startTime && recordedAt <= endTime),
    ...interpolateBoundary(waypoints, endTime),
  ];
}
