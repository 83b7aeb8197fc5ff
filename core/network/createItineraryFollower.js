import { createVisitTracker } from './createVisitTracker.js';
import { MAX_MISTIMED_DISTANCE_M } from './knownStopEdits.js';
import { MAX_TAP_DISTANCE_M } from './queries.js';
import { computeDistanceM } from '../geo/sphere.js';

// A waypoint this recent or this near to the bus can still join a dwell, or prove to be a jump.
const MIN_SETTLED_AGE_MS = 3000;
const MIN_SETTLED_DISTANCE_M = 20;

/** Feeds a growing track, which `getTrack(sinceTime)` reads, to the visit tracker of `itinerary`. */
export function createItineraryFollower({ stops, outline }, getTrack) {
  const tracker = createVisitTracker(stops, outline);
  let trackedTime = -Infinity;
  let lastVisitIndex = null;

  function trackWaypoints(countWaypoints) {
    const { waypoints, dwells } = getTrack(trackedTime);
    const waypointCount = countWaypoints(waypoints);
    if (!(waypoints[waypointCount - 1]?.recordedAt > trackedTime)) return [];
    trackedTime = waypoints[waypointCount - 1].recordedAt;
    return tracker.readTrack({ waypoints: waypoints.slice(0, waypointCount), dwells });
  }

  function countSettledWaypoints(waypoints) {
    const end = waypoints.at(-1);
    const isSettled = (waypoint) =>
      end.recordedAt - waypoint.recordedAt >= MIN_SETTLED_AGE_MS &&
      computeDistanceM(waypoint, end) >= MIN_SETTLED_DISTANCE_M;
    return waypoints.findLastIndex(isSettled) + 1;
  }

  function recordVisits(visits) {
    lastVisitIndex = visits.at(-1)?.index ?? lastVisitIndex;
    return visits;
  }

  return {
    /** Returns the visits that have been completed since the last call. */
    takeVisits: () => recordVisits(trackWaypoints(countSettledWaypoints)),

    /** Like takeVisits, for a track whose last segment has ended. */
    takeFinalVisits: () =>
      recordVisits([...trackWaypoints(({ length }) => length), ...tracker.finishTrack()]),

    /**
     * Returns { next, currentIndex } for a bus at `point`. `next` is { index, distanceM }, or null
     * after the last stop. currentIndex is that of a stop whose visit is under way, or null.
     */
    locateBus(point) {
      const next = tracker.getNextStop(point);
      if (next?.distanceM <= MAX_TAP_DISTANCE_M) return { next, currentIndex: next.index };
      const index = (next?.index ?? stops.length) - 1;
      const isLeaving =
        index >= 0 &&
        index !== lastVisitIndex &&
        computeDistanceM(point, stops[index]) <= MAX_MISTIMED_DISTANCE_M;
      return { next, currentIndex: isLeaving ? index : null };
    },
  };
}
