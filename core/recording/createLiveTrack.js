import { createDisplayPath } from './createDisplayPath.js';
import { createLiveSegment } from './createLiveSegment.js';
import { joinTracks } from './segmentTracks.js';
import { MAX_WAYPOINT_COUNT } from '../limits.js';
import { getOffsetsM, locateTime } from '../track/waypoints.js';

// How long after Resume a delivery can still hold fixes from before Pause.
const LATE_DELIVERY_TIMEOUT_MS = 60000;

/** The track of an unfinished route: `storedTrack`, then the segments that are opened on it. */
export function createLiveTrack(resolution, storedTrack) {
  const displayPath = createDisplayPath();
  let closedTrack = storedTrack;
  let segment = null;
  /** The segment before the open one: { segment, endTime, lastTime, precedingTrack }. */
  let paused = null;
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

  function addPausedFixes(fixes, receivedAt) {
    const unchangedCount = paused.segment.addFixes(fixes, receivedAt, paused.endTime);
    const lastTime = paused.segment.getLastFix()?.recordedAt;
    const isUnchanged = unchangedCount === paused.segment.getWaypointCount();
    if (isUnchanged && lastTime === paused.lastTime) return [];
    paused.lastTime = lastTime;
    closedTrack = joinTracks([paused.precedingTrack, paused.segment.getTrack()]);
    displayPath.replaceTail(0, [...closedTrack.waypoints, ...segment.getTrack().waypoints]);
    return [{ segment: paused.segment, unchangedCount }];
  }

  return {
    getTrack,
    getWaypointCount,
    isFull,
    getSegment: () => segment,

    /** Opens a segment after the one that was paused at `endTime`, if any. */
    openSegment(segmentIndex, startedAt, endTime) {
      const lastTime = segment?.getLastFix()?.recordedAt;
      paused = segment && { segment, endTime, lastTime, precedingTrack: closedTrack };
      closedTrack = getTrack();
      const maxWaypointCount = MAX_WAYPOINT_COUNT - closedTrack.waypoints.length;
      segment = createLiveSegment({ segmentIndex, startedAt, resolution, maxWaypointCount });
    },

    /**
     * Adds each of `fixes` to the segment in which it was taken. Returns { segment, unchangedCount }
     * for the segments whose waypoints may have changed.
     */
    addFixes(fixes, receivedAt, endTime) {
      if (receivedAt - segment.startedAt > LATE_DELIVERY_TIMEOUT_MS) paused = null;
      const changes = paused ? addPausedFixes(fixes, receivedAt) : [];
      const unchangedCount = segment.addFixes(fixes, receivedAt, endTime);
      const { waypoints } = segment.getTrack(unchangedCount);
      displayPath.replaceTail(closedTrack.waypoints.length + unchangedCount, waypoints);
      return [...changes, { segment, unchangedCount }];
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
