// The changes that recording makes to a route record, as pure functions.
import { clamp, omit } from 'es-toolkit';

import { createEstimatedPosition } from './createTapLocator.js';
import { MAX_PASSENGER_COUNT } from '../limits.js';
import { assignDwells } from '../route/assignDwells.js';
import { hasRecordedPosition } from '../route/routeRecord.js';
import { locateTime } from '../track/waypoints.js';

export const assignStop = (route, stopId, fields) => ({
  ...route,
  stops: route.stops.map((stop) => (stop.id === stopId ? { ...stop, ...fields } : stop)),
});

/** Adds `delta` to `field`, boardingCount or alightingCount, of the last stop. */
export function stepPassengerCount(route, field, delta) {
  const stop = route.stops.at(-1);
  if (!stop) return route;
  const count = clamp((stop[field] ?? 0) + delta, 0, MAX_PASSENGER_COUNT);
  return assignStop(route, stop.id, { [field]: count });
}

/** Sets a stop's `position` fields, unless the user has moved that stop. */
export function reviseStopPosition(route, stopId, position) {
  const isTarget = (stop) => stop.id === stopId && hasRecordedPosition(stop);
  if (!route.stops.some(isTarget)) return route;
  return assignStop(route, stopId, { ...position, geocodedName: null, mappedStopName: null });
}

/** Adds `shiftMs` to each passing time from `startTime` on, keeping the stops in order. */
export function shiftStopTimes(route, startTime, shiftMs) {
  const startIndex = route.stops.findIndex(({ passingTime }) => passingTime >= startTime);
  if (startIndex < 0) return route;
  const minTime = route.stops[startIndex - 1]?.passingTime ?? -Infinity;
  const stops = route.stops.map((stop, index) =>
    index < startIndex
      ? stop
      : { ...stop, passingTime: Math.max(minTime, stop.passingTime + shiftMs) }
  );
  return { ...route, stops };
}

export function pauseRoute(route, time) {
  const segments = route.segments.map((segment) => ({
    ...segment,
    endedAt: segment.endedAt ?? time,
  }));
  return { ...route, state: 'PAUSED', segments };
}

/** Pauses a `route` whose recording was ended at `time` by a kill, and not by the user. */
export function interruptRoute(route, time) {
  const lastSegment = { ...route.segments.at(-1), isInterrupted: true };
  return pauseRoute({ ...route, segments: [...route.segments.slice(0, -1), lastSegment] }, time);
}

export function resumeRoute(route, time) {
  const segments = [...route.segments, { startedAt: time, endedAt: null }];
  return { ...route, state: 'RECORDING', segments };
}

/** Finishes `route` at `time`. A stop that is still without a position gets the nearest known. */
export function finishRoute(route, time, rawTrackId, rawTrack) {
  const stops = route.stops.map((stop) => ({
    ...omit(stop, ['knownIndex', 'knownName']),
    ...(stop.lat === null &&
      createEstimatedPosition(locateTime(rawTrack.waypoints, stop.passingTime))),
  }));
  // The times of a noted stop may span a queue of several dwells.
  const keepNotedTimes = (stop, index) => (stop.positionSource === 'NETWORK' ? stops[index] : stop);
  return {
    ...omit(pauseRoute(route, time), ['earlyStops']),
    state: 'FINISHED',
    finishedAt: time,
    rawTrackId,
    stops: assignDwells(stops, rawTrack).map(keepNotedTimes),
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
