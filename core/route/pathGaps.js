// A path gap is a stretch of the ride that the path and its distance omit without the user having
// paused. An outage between two fixes of one segment is not one: the path bridges it.
import { sumBy } from 'es-toolkit';

import { computeDistanceM } from '../geo/sphere.js';
import { findIndexAtTime } from '../track/waypoints.js';

// A shorter gap counts only if the vehicle can have covered MIN_GAP_DISTANCE_M in it.
const MIN_GAP_MS = 30000;
const MIN_GAP_DISTANCE_M = 100;

/** Returns the { startTime, endTime } intervals between the route's segments. */
export const listPauses = ({ segments }) =>
  segments
    .slice(1)
    .map(({ startedAt }, index) => ({ startTime: segments[index].endedAt, endTime: startedAt }));

/** Returns how long `route` was paused between the two times. */
export function computePausedS(route, startTime, endTime) {
  const pausedMs = sumBy(listPauses(route), (pause) =>
    Math.max(0, Math.min(pause.endTime, endTime) - Math.max(pause.startTime, startTime))
  );
  return Math.round(pausedMs / 1000);
}

/** Returns the intervals in which the user meant to record: segments, joined across interruptions. */
function listRecordingSpans({ segments }, now) {
  const spans = [];
  segments.forEach(({ startedAt, endedAt }, index) => {
    if (segments[index - 1]?.isInterrupted) spans.at(-1).resumeTimes.push(startedAt);
    else spans.push({ startTime: startedAt, resumeTimes: [] });
    spans.at(-1).endTime = endedAt ?? now;
  });
  if (segments.at(-1)?.isInterrupted) spans.at(-1).endTime = now;
  return spans;
}

/** Returns the interval without waypoints around `time` within `span`, or null if it is negligible. */
function findGapAt(waypoints, span, time) {
  const index = findIndexAtTime(waypoints, time);
  const before = waypoints[index - 1]?.recordedAt >= span.startTime ? waypoints[index - 1] : null;
  const after = waypoints[index]?.recordedAt <= span.endTime ? waypoints[index] : null;
  const startTime = before?.recordedAt ?? span.startTime;
  const endTime = after?.recordedAt ?? span.endTime;
  const isSignificant =
    before && after
      ? computeDistanceM(before, after) > MIN_GAP_DISTANCE_M
      : endTime - startTime > MIN_GAP_MS ||
        ((before ?? after)?.speedMps * (endTime - startTime)) / 1000 > MIN_GAP_DISTANCE_M;
  return isSignificant ? { startTime, endTime } : null;
}

function classifyGap({ segments }, waypoints, { startTime, endTime }) {
  const isInterruption = ({ isInterrupted, endedAt }) =>
    isInterrupted && startTime <= endedAt && endedAt <= endTime;
  if (segments.some(isInterruption)) return 'INTERRUPTION';
  if (!(waypoints[0]?.recordedAt < endTime)) return 'START';
  return waypoints.at(-1).recordedAt <= startTime ? 'END' : 'PAUSE';
}

/**
 * Returns { kind, startTime, endTime, stopCount } for each path gap of `route`, in time order. kind
 * is START, END, PAUSE (no GPS beside one) or INTERRUPTION (the process died). stopCount counts
 * the stops whose position is unknown because of it. `now` ends an unfinished route.
 */
export function findPathGaps(route, rawWaypoints, now = route.finishedAt) {
  const gaps = [];
  for (const span of listRecordingSpans(route, now)) {
    for (const time of [span.startTime, ...span.resumeTimes, span.endTime]) {
      const gap = findGapAt(rawWaypoints, span, time);
      if (gap && gap.startTime !== gaps.at(-1)?.startTime) gaps.push(gap);
    }
  }
  return gaps.map((gap) => ({
    ...gap,
    kind: classifyGap(route, rawWaypoints, gap),
    stopCount: route.stops.filter((stop) => isStopInGap(stop, gap)).length,
  }));
}

/** Returns whether `stop` was tapped inside `gap`, and has not been given a position since. */
export const isStopInGap = ({ positionSource, passingTime }, { startTime, endTime }) =>
  positionSource === 'ESTIMATED' && startTime <= passingTime && passingTime <= endTime;
