import { createVisitTracker } from './createVisitTracker.js';
import { createBusLocator } from './tracking/createBusLocator.js';
import { computeDistanceM } from '../geo/sphere.js';

// A waypoint this recent or this near to the bus can still join a dwell, or prove to be a jump.
const MIN_SETTLED_AGE_MS = 3000;
const MIN_SETTLED_DISTANCE_M = 20;

/** Feeds a growing track, which `getTrack(sinceTime)` reads, to the visit tracker of `itinerary`. */
export function createItineraryFollower(itinerary, getTrack) {
  const tracker = createVisitTracker(itinerary);
  let trackedTime = -Infinity;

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

  return {
    /** Returns the visits that have been completed since the last call. */
    takeVisits: () => trackWaypoints(countSettledWaypoints),

    /** Like takeVisits, for a track whose last segment has ended. */
    takeFinalVisits: () => [...trackWaypoints(({ length }) => length), ...tracker.finishTrack()],

    locateBus: createBusLocator(itinerary, tracker),
  };
}
