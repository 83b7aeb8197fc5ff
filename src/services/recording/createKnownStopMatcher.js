import { getKnownName } from '../../../core/network/createItinerary.js';
import { createItineraryFollower } from '../../../core/network/createItineraryFollower.js';
import {
  endsAtKnownStop,
  findKnownIndex,
  linkTap,
  noteEarlyStop,
  noteVisit,
} from '../../../core/network/knownStopEdits.js';
import { findStopAt } from '../../../core/network/queries.js';
import { listKnownStops } from '../../../core/network/tracking/listKnownStops.js';
import { assignStop } from '../../../core/recording/recordingEdits.js';
import { hasRecordedPosition } from '../../../core/route/routeRecord.js';
import { findHeadingDeg } from '../../../core/track/findHeadingDeg.js';
import { MINUTE_MS } from '../../../core/units.js';
import { networkAtom } from '../../state/networkAtoms.js';

const HEADING_LOOKBACK_MS = 10 * MINUTE_MS;

/**
 * Applies what other runs know to a recording `session`. Any tap takes the name of the shared stop
 * at its position. With an `itinerary`, its stops are also noted as the bus leaves them.
 */
export function createKnownStopMatcher({ store, createId }, { liveTrack, itinerary }) {
  const follower = itinerary && createItineraryFollower(itinerary, liveTrack.getTrack);
  const knownStops = itinerary ? listKnownStops(itinerary) : [];
  const ride = { knownStops, getWaypoints: (sinceTime) => liveTrack.getTrack(sinceTime).waypoints };

  function locateBus() {
    const fix = liveTrack.getSegment()?.getLastFix();
    return follower && fix ? follower.locateBus(fix) : null;
  }

  /** Returns the index of the known stop that the bus is at, if `route` has no stop for it yet. */
  function findUnnotedIndex(route, location) {
    const index = location?.currentIndex ?? null;
    return index === null || endsAtKnownStop(route, knownStops, index) ? null : index;
  }

  function findNextStop(route, { index, distanceM }) {
    const isTapped = route.stops.at(-1)?.knownIndex === index;
    const stop = itinerary.stops[isTapped ? index + 1 : index];
    if (!stop) return null;
    return { name: stop.name, distanceM: distanceM + stop.offsetM - knownStops[index].offsetM };
  }

  return {
    /** Returns the fields of liveRecordingAtom that depend on the itinerary. */
    getProgress(route) {
      const location = locateBus();
      return {
        nextStop: location?.next ? findNextStop(route, location.next) : null,
        isAtUnnotedStop: findUnnotedIndex(route, location) !== null,
        isGoingOpposite: location?.isGoingOpposite ?? false,
      };
    },

    /** Returns `route` with the tap `stopId` named after, or merged into, a known stop. */
    matchTap(route, stopId) {
      const tap = route.stops.findLast(({ id }) => id === stopId);
      const isLocated = tap && hasRecordedPosition(tap) && tap.lat !== null;
      if (!isLocated || tap.knownIndex !== undefined) return route;
      const { lat, lon, passingTime } = tap;
      const waypoints = ride.getWaypoints(passingTime - HEADING_LOOKBACK_MS);
      const point = { lat, lon, headingDeg: findHeadingDeg(waypoints, passingTime) };
      const expectedIndex = locateBus()?.next?.index ?? knownStops.length;
      const linkedRoute = linkTap(
        route,
        ride,
        tap,
        findKnownIndex(knownStops, point, expectedIndex)
      );
      if (linkedRoute !== route) return linkedRoute;

      const network = store.get(networkAtom);
      const sharedStop = network && findStopAt(network, point);
      const knownName = sharedStop && getKnownName(sharedStop);
      return knownName === (tap.knownName ?? null)
        ? route
        : assignStop(route, stopId, { knownName });
    },

    /** Returns the visits that are complete; with `isSegmentEnd`, also those under way. */
    takeVisits(isSegmentEnd) {
      if (!follower) return [];
      return isSegmentEnd ? follower.takeFinalVisits() : follower.takeVisits();
    },

    noteVisit: (route, visit) => noteVisit(route, ride, visit, createId()),

    /** Returns `route` with the known stop that the bus is at noted ahead of its departure. */
    noteCurrentStop(route, time) {
      const index = findUnnotedIndex(route, locateBus());
      return index === null ? route : noteEarlyStop(route, ride, index, time, createId());
    },
  };
}
