import { getTrimRange } from './routeRecord.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { findIndexAtTime, locateTime } from '../track/waypoints.js';

const trimmedPathCache = new WeakMap();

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

function trimWaypoints(waypoints, startTime, endTime) {
  const isBeforeEnd = (index) => waypoints[index].recordedAt <= endTime;
  const endIndex = findPartitionIndex(0, waypoints.length, isBeforeEnd);
  const trimmedWaypoints = interpolateBoundary(waypoints, startTime).concat(
    waypoints.slice(findIndexAtTime(waypoints, startTime), endIndex),
    interpolateBoundary(waypoints, endTime)
  );
  return startTime < endTime && trimmedWaypoints.length >= 2 ? trimmedWaypoints : waypoints;
}

export const getUntrimmedPath = ({ rawTrack, snappedTrack }) =>
  (snappedTrack ?? rawTrack).waypoints;

/**
 * Returns the waypoints inside the route's trim range; a range that holds no edge is ignored.
 * `tracks` is { rawTrack, snappedTrack }; snappedTrack is used unless it is null or `isRaw` is set.
 * The result keeps its identity until the track or the trim range changes.
 */
export function getRoutePath(route, tracks, { isRaw = false } = {}) {
  const waypoints = isRaw ? tracks.rawTrack.waypoints : getUntrimmedPath(tracks);
  if (route.trimStartTime === null && route.trimEndTime === null) return waypoints;
  const [startTime, endTime] = getTrimRange(route);
  const entry = trimmedPathCache.get(waypoints);
  if (entry?.startTime === startTime && entry.endTime === endTime) return entry.path;
  const path = trimWaypoints(waypoints, startTime, endTime);
  trimmedPathCache.set(waypoints, { startTime, endTime, path });
  return path;
}
