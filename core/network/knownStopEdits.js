// Relates the stops of an unfinished route to `knownStops`, the listKnownStops of its itinerary.
// Until Finish, a stop that was made at one of them has its `knownIndex` and `knownName`.
// The route's `earlyStops` are the last that were noted ahead of their departure, skipped or not.
// A `ride` is { knownStops, getWaypoints(sinceTime) }.
import { minBy, pick, pickBy } from 'es-toolkit';

import { measureMismatch } from './grouping/clusters.js';
import { MIN_REVISIT_DISTANCE_M } from './lines/summarizeRun.js';
import { MAX_TAP_DISTANCE_M } from './queries.js';
import { computeDistanceM } from '../geo/sphere.js';
import { MAX_STOP_COUNT } from '../limits.js';
import { assignStop } from '../recording/recordingEdits.js';
import { createStop } from '../route/routeRecord.js';
import { insertStop, removeStop } from '../route/stopEdits.js';
import { getStopTimes, measureDwellGapMs } from '../route/stopTimes.js';
import { locateTime } from '../track/waypoints.js';
import { MINUTE_MS } from '../units.js';

// Two taps farther apart than this are two stops, even if both are near one known stop.
const MAX_REPEAT_DISTANCE_M = 25;
// A bus that does not halt at a known stop may have called at it this far away.
const MAX_SOLE_HALT_DISTANCE_M = 100;
// Within these limits, a tap on a moving bus is an early or late tap for a visit.
export const MAX_MISTIMED_DISTANCE_M = 120;
const MAX_MISTIMED_GAP_MS = 20000;
export const MIN_MOVING_SPEED_MPS = 2;
const SPEED_INTERVAL_MS = 3000;
const MAX_PASS_DURATION_MS = 10 * MINUTE_MS;
// More than the stops that the bus can reach before the first one's visit is complete.
const MAX_EARLY_STOP_COUNT = 5;
const ENTERED_FIELDS = ['manualName', 'notes', 'boardingCount', 'alightingCount'];

const isLinked = (stop) => stop.knownIndex !== undefined;
const isNoted = (stop) => stop.positionSource === 'NETWORK';
const createLink = ({ knownStops }, knownIndex) => ({
  knownIndex,
  knownName: knownStops[knownIndex].knownName,
});

/** Returns how far the bus went between two times, counting at most MAX_PASS_DURATION_MS. */
function measureTravelM({ getWaypoints }, firstTime, secondTime) {
  const endTime = Math.max(firstTime, secondTime);
  const startTime = Math.max(Math.min(firstTime, secondTime), endTime - MAX_PASS_DURATION_MS);
  const waypoints = getWaypoints(startTime);
  return locateTime(waypoints, endTime).offsetM - locateTime(waypoints, startTime).offsetM;
}

/** Returns the one of `stops` that was made for the pass of a known stop at `time`. */
function findLinkedStop(stops, ride, knownIndex, time) {
  const stop = stops.findLast((other) => other.knownIndex === knownIndex);
  return stop && measureTravelM(ride, stop.passingTime, time) < MIN_REVISIT_DISTANCE_M
    ? stop
    : null;
}

/** Returns whether `tap` is a tap for `visit`, although its position did not show that. */
function isTapOfVisit(tap, ride, visit) {
  const { passingTime } = tap;
  const gapMs = measureDwellGapMs(passingTime, visit);
  if (gapMs === 0 || gapMs > MAX_PASS_DURATION_MS) return gapMs === 0;
  const visitTime = passingTime < visit.arrivalTime ? visit.arrivalTime : visit.departureTime;
  const travelM = measureTravelM(ride, passingTime, visitTime);
  const isMistimed = gapMs <= MAX_MISTIMED_GAP_MS && travelM <= MAX_MISTIMED_DISTANCE_M;
  // The track ends before a tap without a position, so travelM is only a lower bound.
  if (tap.lat === null) return isMistimed && travelM <= MAX_TAP_DISTANCE_M;
  if (travelM <= (visit.dwell ? MAX_TAP_DISTANCE_M : MAX_SOLE_HALT_DISTANCE_M)) return true;
  // A tap during a second halt is for a further stop. Without a fix, no halt is known.
  if (!isMistimed || tap.positionSource === 'ESTIMATED') return isMistimed;
  const recentTravelM = measureTravelM(ride, passingTime - SPEED_INTERVAL_MS, passingTime);
  return (1000 * recentTravelM) / SPEED_INTERVAL_MS >= MIN_MOVING_SPEED_MPS;
}

/** Returns the index of the known stop that a bus at `point`, with its headingDeg, is at. */
export function findKnownIndex(knownStops, point, expectedIndex) {
  const candidates = knownStops.flatMap((stop, index) => {
    const headingDeg = stop.isTerminus ? null : stop.headingDeg;
    const cost = measureMismatch({ ...stop, headingDeg }, point, MAX_TAP_DISTANCE_M);
    return cost <= 1 ? [{ index, cost }] : [];
  });
  // A stop at which the line calls twice has two indexes with one cost.
  const measureCost = ({ index, cost }) => cost + Math.abs(index - expectedIndex) / MAX_STOP_COUNT;
  return minBy(candidates, measureCost)?.index ?? null;
}

/**
 * Relates `tap`, a stop of `route`, to the known stop at its position, whose index may be null. If
 * the route has that stop already, the tap confirms it and is removed.
 */
export function linkTap(route, ride, tap, knownIndex) {
  function confirmStop({ id }) {
    const entries = pickBy(pick(tap, ENTERED_FIELDS), (value) => value !== null && value !== '');
    return assignStop(removeStop(route, tap.id), id, { ...entries, captureSource: 'TAP' });
  }

  if (knownIndex === null) {
    const stop = route.stops[route.stops.indexOf(tap) - 1];
    const isLateTap = stop && isNoted(stop) && isTapOfVisit(tap, ride, getStopTimes(stop));
    return isLateTap ? confirmStop(stop) : route;
  }
  const stop = findLinkedStop(route.stops, ride, knownIndex, tap.passingTime);
  if (!stop) return assignStop(route, tap.id, createLink(ride, knownIndex));
  const isRepeat = isNoted(stop) || computeDistanceM(stop, tap) <= MAX_REPEAT_DISTANCE_M;
  return isRepeat ? confirmStop(stop) : route;
}

/** Adds a stop with `stopId` for `visit`, a result of createVisitTracker, unless it was tapped. */
function addVisit(route, ride, visit, stopId) {
  const { index, passingTime, dwell } = visit;
  const times = { passingTime, ...(dwell && pick(visit, ['arrivalTime', 'departureTime'])) };
  const linkedStop = findLinkedStop(route.stops, ride, index, passingTime);
  if (linkedStop) {
    // A passenger count notes a stop before the visit is over.
    if (!isNoted(linkedStop)) return route;
    return insertStop(removeStop(route, linkedStop.id), { ...linkedStop, ...times });
  }

  const link = createLink(ride, index);
  const tap = minBy(
    route.stops.filter((stop) => !isLinked(stop) && isTapOfVisit(stop, ride, visit)),
    (stop) => measureDwellGapMs(stop.passingTime, visit)
  );
  if (tap) return assignStop(route, tap.id, link);
  if (route.stops.length >= MAX_STOP_COUNT) return route;
  const { lat, lon } = ride.knownStops[index];
  const fields = { lat, lon, positionSource: 'NETWORK', captureSource: 'AUTOMATIC' };
  return insertStop(route, createStop({ id: stopId, ...fields, ...times, ...link }));
}

/** Like addVisit, unless the stop was noted ahead of its departure and has been skipped since. */
export function noteVisit(route, ride, visit, stopId) {
  const earlyStop = findLinkedStop(route.earlyStops ?? [], ride, visit.index, visit.passingTime);
  const isSkipped = earlyStop && !route.stops.some(({ id }) => id === earlyStop.id);
  return isSkipped ? route : addVisit(route, ride, visit, stopId);
}

/** Notes the known stop at `index`, which the bus has not left at `time`. */
export function noteEarlyStop(route, ride, index, time, stopId) {
  const visit = { index, arrivalTime: time, departureTime: time, passingTime: time };
  const earlyStop = { id: stopId, knownIndex: index, passingTime: time };
  const earlyStops = [...(route.earlyStops ?? []), earlyStop].slice(-MAX_EARLY_STOP_COUNT);
  return { ...addVisit(route, ride, visit, stopId), earlyStops };
}

/** Returns whether the last stop of `route` is, or may prove to be, the known stop at `index`. */
export function endsAtKnownStop({ stops }, knownStops, index) {
  const stop = stops.at(-1);
  if (!stop || isLinked(stop)) return stop?.knownIndex === index;
  return stop.lat === null || computeDistanceM(stop, knownStops[index]) <= MAX_MISTIMED_DISTANCE_M;
}
