// A route is trimmed at a boundary, START or END, to its first or last stop. Tracks never change.
import { computeDurationS } from './computeRouteFields.js';
import { locateStop } from './locateStop.js';
import { getUntrimmedPath } from './routePath.js';
import { getTrimRange } from './routeRecord.js';
import { hasEqualPosition } from './stopEdits.js';
import { getStopTimes } from './stopTimes.js';
import { AppError } from '../AppError.js';
import { locateTime } from '../track/waypoints.js';

const BOUNDARIES = {
  START: { field: 'trimStartTime', stopIndex: 0 },
  END: { field: 'trimEndTime', stopIndex: -1 },
};
// Within this distance along the path, the vehicle is at the stop.
const MAX_VISIT_OFFSET_ERROR_M = 15;

/** Prefers the stop's own time, because a position cannot tell the moments of a dwell apart. */
function findTrimTime(waypoints, stop) {
  const { visitTime } = getStopTimes(stop);
  const { offsetM, time } = locateStop(waypoints, stop);
  const errorM = Math.abs(locateTime(waypoints, visitTime).offsetM - offsetM);
  return errorM <= MAX_VISIT_OFFSET_ERROR_M ? visitTime : time;
}

/** Returns the length of the path inside the trim range. */
function measureTrimRangeM(route, waypoints) {
  const [startTime, endTime] = getTrimRange(route);
  return locateTime(waypoints, endTime).offsetM - locateTime(waypoints, startTime).offsetM;
}

/** Returns `route` trimmed at `boundary`, or null if it has no stop or no path would remain. */
function tryTrimRoute(route, tracks, boundary) {
  const { field, stopIndex } = BOUNDARIES[boundary];
  const waypoints = getUntrimmedPath(tracks);
  if (route.stops.length === 0 || waypoints.length === 0) return null;
  const trimmedRoute = { ...route, [field]: findTrimTime(waypoints, route.stops.at(stopIndex)) };
  return measureTrimRangeM(trimmedRoute, waypoints) >= 1 ? trimmedRoute : null;
}

const removeTrim = (route, boundary) => ({ ...route, [BOUNDARIES[boundary].field]: null });

/** Trims `route` at `boundary` if `isEnabled`, otherwise restores that end of the recording. */
export function setTrim(route, tracks, boundary, isEnabled) {
  const editedRoute = isEnabled
    ? tryTrimRoute(route, tracks, boundary)
    : removeTrim(route, boundary);
  if (!editedRoute) {
    throw new AppError('TRIM_RANGE_EMPTY', `Trimming ${boundary} of ${route.id} leaves no path`);
  }
  return editedRoute;
}

/** Returns { isEnabled, distanceM, durationS } of what the trim omits, or null if it is impossible. */
export function previewTrim(route, tracks, boundary) {
  const isEnabled = route[BOUNDARIES[boundary].field] !== null;
  const trimmedRoute = isEnabled ? route : tryTrimRoute(route, tracks, boundary);
  if (!trimmedRoute) return null;
  const measureOmission = (measure) => measure(removeTrim(route, boundary)) - measure(trimmedRoute);
  return {
    isEnabled,
    distanceM: measureOmission((variant) => measureTrimRangeM(variant, getUntrimmedPath(tracks))),
    durationS: measureOmission((variant) => computeDurationS(variant, route.finishedAt)),
  };
}

/** Moves each trimmed boundary of `route` whose stop differs from that of `previousRoute`. */
export function updateTrimRange(previousRoute, route, tracks) {
  const staleBoundaries = Object.keys(BOUNDARIES).filter((boundary) => {
    const { field, stopIndex } = BOUNDARIES[boundary];
    if (route[field] === null || route[field] !== previousRoute[field]) return false;
    const [previous, stop] = [previousRoute, route].map(({ stops }) => stops.at(stopIndex) ?? {});
    return previous.passingTime !== stop.passingTime || !hasEqualPosition(previous, stop);
  });
  return staleBoundaries.reduce(
    (editedRoute, boundary) => tryTrimRoute(editedRoute, tracks, boundary) ?? editedRoute,
    staleBoundaries.reduce(removeTrim, route)
  );
}

/**
 * Returns { boundary, stop, distanceM } for each boundary that the edit from `previousRoute` to
 * `route` moves: its new stop, or null if the trim ends, and the length that the path gains.
 */
export function previewTrimChanges(previousRoute, route, tracks) {
  const trimmedRoute = updateTrimRange(previousRoute, route, tracks);
  return Object.entries(BOUNDARIES)
    .filter(([, { field }]) => trimmedRoute[field] !== route[field])
    .map(([boundary, { field, stopIndex }]) => {
      const measureM = (time) =>
        measureTrimRangeM({ ...route, [field]: time }, getUntrimmedPath(tracks));
      const stop = trimmedRoute[field] === null ? null : route.stops.at(stopIndex);
      return { boundary, stop, distanceM: measureM(trimmedRoute[field]) - measureM(route[field]) };
    })
    .filter(({ distanceM }) => Math.abs(distanceM) >= 1);
}
