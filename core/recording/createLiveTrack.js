import { createDisplayPath } from './createDisplayPath.js';
import { createLiveSegment } from './createLiveSegment.js';
import { joinTracks } from './segmentTracks.js';
import { MAX_WAYPOINT_COUNT } from '../limits.js';
import { getOffsetsM, locateTime } from '../track/waypoints.js';

/** The track of an unfinished route: `storedTrack`, then the segments that are opened on it. */
export function createLiveTrack(resolution, storedTrack) {
  const displayPath = createDisplayPath();
  let closedTrack = storedTrack;
  let segment = null;
  displayPath.replaceTail(0, closedTrack.waypoints);

  /** Returns { waypoints, dwells }. With `sinceTime`, what ends before that time may be omitted. */
  function getTrack(sinceTime = -Infinity) {
    if (!segment) return closedTrack;
    const startIndex = segment.findWaypointIndex(sinceTime) - 1;
    return joinTracks(
      startIndex > 0 ? [segment.getTrack(startIndex)] : [closedTrack, segment.getTrack()]
    );
  }

  const getWaypointCount = () => closedTrack.waypoints.length + (segment?.getWaypointCount() ?? 0);
  const isFull = () => getWaypointCount() >= MAX_WAYPOINT_COUNT;

  return {
    getTrack,
    getWaypointCount,
    isFull,
    getSegment: () => segment,

    openSegment(segmentIndex, startedAt) {
      closedTrack = getTrack();
      const maxWaypointCount = MAX_WAYPOINT_COUNT - closedTrack.waypoints.length;
      segment = createLiveSegment({ segmentIndex, startedAt, resolution, maxWaypointCount });
    },

    /** Adds `fixes` to the open segment. Returns how many of its waypoints are unchanged. */
    addFixes(fixes, receivedAt, endTime) {
      const unchangedCount = segment.addFixes(fixes, receivedAt, endTime);
      const { waypoints } = segment.getTrack(unchangedCount);
      displayPath.replaceTail(closedTrack.waypoints.length + unchangedCount, waypoints);
      return unchangedCount;
    },

    /** Returns the { lat, lon } at `time`, or null until a later fix is known. */
    estimatePosition(time) {
      const position = segment?.estimatePosition(time) ?? null;
      if (!position || time >= segment.startedAt) return position;
      const gapEnds = [...closedTrack.waypoints.slice(-1), ...segment.getTrack(0, 1).waypoints];
      const isInGap = closedTrack.waypoints.length === 0 || time > gapEnds[0].recordedAt;
      return locateTime(isInGap ? gapEnds : closedTrack.waypoints, time);
    },

    getProgress: () => ({
      ...displayPath.getSnapshot(),
      lastFix: segment?.getLastFix() ?? null,
      distanceM: (getOffsetsM(closedTrack.waypoints).at(-1) ?? 0) + (segment?.getDistanceM() ?? 0),
      isWaypointLimitReached: isFull(),
    }),
  };
}
