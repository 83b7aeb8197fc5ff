// Edits that take a stop's position or times from the recorded track.
import { union } from 'es-toolkit';

import { createStop, hasRecordedPosition } from './routeRecord.js';
import { insertStop, updateStop } from './stopEdits.js';
import { roundCoordinate } from '../geo/roundCoordinate.js';
import { computeDistanceM } from '../geo/sphere.js';
import { assignDwells, findStopDwell } from '../recording/assignDwells.js';

// An inserted stop has an exact position, so it takes the times only of a dwell this near.
const MAX_DWELL_DISTANCE_M = 30;

/** Returns the stop changes that move a stop to `dwell`. */
export const getDwellPosition = ({ lat, lon }) => ({ lat, lon, positionSource: 'DWELL' });

/** Returns { stop, dwell } for each stop that has a dwell and that no user has positioned. */
export function findAlignableStops(stops, dwells) {
  return stops
    .filter(hasRecordedPosition)
    .map((stop) => ({ stop, dwell: findStopDwell(stop, dwells) }))
    .filter(({ dwell }) => dwell !== null);
}

/** Moves every alignable stop to its dwell. Passing times stay those of the taps. */
export function alignStops(route, dwells, now) {
  return findAlignableStops(route.stops, dwells).reduce(
    (editedRoute, { stop, dwell }) =>
      updateStop(editedRoute, stop.id, getDwellPosition(dwell), now),
    route
  );
}

/** Adds the stop that `suggestion` proposes, unless a stop already has its dwell. */
export function acceptSuggestion(route, suggestion, stopId, now) {
  const { passingTime, arrivalTime, departureTime } = suggestion;
  if (route.stops.some((stop) => stop.arrivalTime === arrivalTime)) return route;
  const times = { passingTime, arrivalTime, departureTime, updatedAt: now };
  return insertStop(route, createStop({ id: stopId, ...getDwellPosition(suggestion), ...times }));
}

export function dismissSuggestions(route, suggestions) {
  const arrivalTimes = suggestions.map(({ arrivalTime }) => arrivalTime);
  return { ...route, dismissedDwellTimes: union(route.dismissedDwellTimes, arrivalTimes) };
}

/** Adds a stop at the position and time of `pass`, a result of findPasses. */
export function insertStopOnPass(route, pass, rawTrack, stopId, now) {
  const stop = createStop({
    id: stopId,
    lat: roundCoordinate(pass.lat),
    lon: roundCoordinate(pass.lon),
    positionSource: 'MANUAL',
    passingTime: pass.time,
    updatedAt: now,
  });
  const dwells = rawTrack.dwells.filter(
    (dwell) => computeDistanceM(dwell, stop) <= MAX_DWELL_DISTANCE_M
  );
  return insertStop(route, assignDwells([stop], { ...rawTrack, dwells })[0]);
}
