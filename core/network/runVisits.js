// A timed visit is { stopId, routeStopId, tapTime, arrivalTime, departureTime, passingTime,
// hasStopped, boardingCount, alightingCount }. routeStopId is null if only the track shows it.
import { groupBy, sumBy } from 'es-toolkit';

import { createVisitTracker } from './createVisitTracker.js';
import { findHeaviestChain } from './findHeaviestChain.js';
import { memoizeWeakly } from '../memoizeWeakly.js';
import { compareVisits, summarizeRun } from './lines/summarizeRun.js';
import { getRoutePath } from '../route/routePath.js';
import { getTrimRange } from '../route/routeRecord.js';
import { getStopTimes } from '../route/stopTimes.js';

const WAYPOINT_CHUNK_SIZE = 500;

function createRecordedVisit(stopId, routeStop) {
  const { arrivalTime, departureTime, passingTime, dwell } = getStopTimes(routeStop);
  const isTapped = routeStop.captureSource === 'TAP';
  return {
    stopId,
    routeStopId: routeStop.id,
    tapTime: isTapped ? passingTime : null,
    arrivalTime,
    departureTime,
    passingTime,
    hasStopped: isTapped || dwell !== null,
    boardingCount: routeStop.boardingCount,
    alightingCount: routeStop.alightingCount,
  };
}

const createUntappedVisit = (stopId, { arrivalTime, departureTime, passingTime, dwell }) => ({
  stopId,
  routeStopId: null,
  tapTime: null,
  arrivalTime,
  departureTime,
  passingTime,
  hasStopped: dwell !== null,
  boardingCount: null,
  alightingCount: null,
});

/** Returns one visit for the taps that a run made during one call at a stop. */
function combineVisits(visits) {
  const sumCounts = (field) =>
    visits.some((visit) => visit[field] !== null) ? sumBy(visits, (visit) => visit[field]) : null;
  return {
    ...visits[0],
    departureTime: visits.at(-1).departureTime,
    boardingCount: sumCounts('boardingCount'),
    alightingCount: sumCounts('alightingCount'),
  };
}

/** Returns a timed visit for each stop that `run` recorded. */
export const listRecordedVisits = ({ route, stopIdsByVisitKey }) =>
  summarizeRun(route).visits.map(({ key, stop }) =>
    createRecordedVisit(stopIdsByVisitKey.get(key), stop)
  );

const groupVisitsByRouteId = memoizeWeakly(
  (visits) =>
    new Map(Object.entries(groupBy([...visits].sort(compareVisits), ({ routeId }) => routeId)))
);

/** Returns the visits that `route` recorded at `call`, one of a pattern's stops, in time order. */
export const listOwnVisits = (route, call) => groupVisitsByRouteId(call.visits).get(route.id) ?? [];

/** Returns the dwells inside the trim range that none of `recordedVisits` has. */
function listFreeDwells(route, { dwells }, recordedVisits) {
  const [startTime, endTime] = getTrimRange(route);
  const overlapsDwell = (dwell) => (visit) =>
    visit?.arrivalTime <= dwell.departureTime && visit.departureTime >= dwell.arrivalTime;
  return dwells
    .map((dwell) => ({
      ...dwell,
      arrivalTime: Math.max(dwell.arrivalTime, startTime),
      departureTime: Math.min(dwell.departureTime, endTime),
    }))
    .filter((dwell) => dwell.arrivalTime <= dwell.departureTime)
    .filter((dwell) => !recordedVisits.some(overlapsDwell(dwell)));
}

/**
 * Returns the timed visit of `route` at each of `stops`, or null where it is unknown. `stops` are
 * the listPatternStops of `pattern`. With null `tracks`, only recorded visits are known.
 */
export function* timeVisits(route, tracks, pattern, stops) {
  const visits = pattern.stops.map((call) => {
    const ownVisits = listOwnVisits(route, call);
    if (ownVisits.length === 0) return null;
    return combineVisits(ownVisits.map(({ stop }) => createRecordedVisit(call.stopId, stop)));
  });
  if (!tracks || !visits.includes(null)) return visits;

  const tracker = createVisitTracker({ stops, outline: pattern.outline });
  const waypoints = getRoutePath(route, tracks, { isRaw: true });
  const dwells = listFreeDwells(route, tracks.rawTrack, visits);
  const trackedVisits = [];
  for (let index = 0; index < waypoints.length; index += WAYPOINT_CHUNK_SIZE) {
    const chunk = waypoints.slice(index, index + WAYPOINT_CHUNK_SIZE);
    trackedVisits.push(...tracker.readTrack({ waypoints: chunk, dwells }));
    yield;
  }

  // Only passes that agree with the order of the stops count, and one tap outweighs them all.
  const createMatch = (visit, column, weight) => ({
    visit,
    row: visit.arrivalTime,
    column,
    weight,
  });
  const matches = [...trackedVisits, ...tracker.finishTrack()]
    .filter(({ index }) => visits[index] === null)
    .map((pass) => createMatch(createUntappedVisit(stops[pass.index].id, pass), pass.index, 1));
  visits.forEach((visit, index) => visit && matches.push(createMatch(visit, index, stops.length)));
  for (const { visit, column } of findHeaviestChain(matches)) visits[column] = visit;
  return visits;
}
