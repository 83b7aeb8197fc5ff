// The changes that recording makes to a route record, as pure functions.
import { assignDwells } from './assignDwells.js';
import { locateTime } from '../track/waypoints.js';

export function insertStop(route, stop) {
  const index = route.stops.findLastIndex(({ passingTime }) => passingTime <= stop.passingTime) + 1;
  return { ...route, stops: [...route.stops.slice(0, index), stop, ...route.stops.slice(index)] };
}

export function removeStop(route, stopId) {
  return { ...route, stops: route.stops.filter(({ id }) => id !== stopId) };
}

function applyEstimate(stop, position) {
  return {
    ...stop,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    accuracyM: null,
    positionSource: 'ESTIMATED',
    geocodedName: null,
    mappedStopName: null,
  };
}

/** Sets a stop's estimated `position` (null if unknown), unless the user has moved that stop. */
export function setEstimatedPosition(route, stopId, position) {
  const isTarget = ({ id, positionSource }) =>
    id === stopId && (positionSource === 'FIX' || positionSource === 'ESTIMATED');
  if (!route.stops.some(isTarget)) return route;
  const stops = route.stops.map((stop) => (isTarget(stop) ? applyEstimate(stop, position) : stop));
  return { ...route, stops };
}

export function pauseRoute(route, time) {
  const segments = route.segments.map((segment) => ({
    ...segment,
    endedAt: segment.endedAt ?? time,
  }));
  return { ...route, state: 'PAUSED', segments };
}

export function resumeRoute(route, time) {
  const segments = [...route.segments, { startedAt: time, endedAt: null }];
  return { ...route, state: 'RECORDING', segments };
}

/** Finishes `route` at `time`. A stop that is still without a position gets the nearest known. */
export function finishRoute(route, time, rawTrackId, rawTrack) {
  const stops = route.stops.map((stop) =>
    stop.lat === null ? applyEstimate(stop, locateTime(rawTrack.waypoints, stop.passingTime)) : stop
  );
  return {
    ...pauseRoute(route, time),
    state: 'FINISHED',
    finishedAt: time,
    rawTrackId,
    stops: assignDwells(stops, rawTrack),
  };
}

/** Returns the latest time that `route` or its `track` has recorded. */
export function getLastRecordedTime({ segments, stops }, { waypoints }) {
  const { startedAt, endedAt } = segments.at(-1);
  return Math.max(
    endedAt ?? startedAt,
    stops.at(-1)?.passingTime ?? -Infinity,
    waypoints.at(-1)?.recordedAt ?? -Infinity
  );
}
