// The evidence that one route gives, read from its record alone.
import { median } from 'es-toolkit';

import { computeDistanceM } from '../../geo/sphere.js';
import { memoizeWeakly } from '../../memoizeWeakly.js';
import { getRouteOutline } from '../../route/outline.js';
import { getTrimRange } from '../../route/routeRecord.js';
import { getStopTimes } from '../../route/stopTimes.js';
import { getDirection, getLineKey, getNameKey } from '../lineKey.js';

/** Within one run, only stops this far apart along the path are on different passes. */
export const MIN_REVISIT_DISTANCE_M = 300;
// On real rides, a tap farther than this from its dwell is more often at a stop of its own.
const MAX_DWELL_DISTANCE_M = 130;
// A loop names its terminus twice. A name that one run uses more often is a label, such as "Stop".
const MAX_NAME_USE_COUNT = 2;

export const isRun = (route) => route.state === 'FINISHED' && route.conflictOfRouteId === null;

export const getVisitKey = (routeId, routeStopId) => `${routeId}:${routeStopId}`;

/** Returns the stops of `route` whose visit lies at least partly inside its trim range. */
function listCountedStops(route) {
  if (route.trimStartTime === null && route.trimEndTime === null) return route.stops;
  const [startTime, endTime] = getTrimRange(route);
  return route.stops.filter((stop) => {
    const { passingTime, arrivalTime, departureTime } = getStopTimes(stop);
    return (
      Math.max(passingTime, departureTime) >= startTime &&
      Math.min(passingTime, arrivalTime) <= endTime
    );
  });
}

function listNameKeys(stops) {
  const nameKeys = stops.map(({ manualName }) => manualName && getNameKey(manualName));
  const useCounts = new Map();
  for (const nameKey of nameKeys) useCounts.set(nameKey, (useCounts.get(nameKey) ?? 0) + 1);
  return nameKeys.map((nameKey) => (useCounts.get(nameKey) > MAX_NAME_USE_COUNT ? null : nameKey));
}

function createVisit(routeId, stop, nameKey) {
  // The dwell counts whether or not the user has moved the stop to it.
  const usesDwell =
    stop.positionSource === 'FIX' &&
    stop.dwellPosition !== null &&
    computeDistanceM(stop, stop.dwellPosition) <= MAX_DWELL_DISTANCE_M;
  const { lat, lon } = usesDwell ? stop.dwellPosition : stop;
  return {
    key: getVisitKey(routeId, stop.id),
    routeId,
    stop,
    lat,
    lon,
    positionSource: usesDwell ? 'DWELL' : stop.positionSource,
    headingDeg: stop.headingDeg,
    nameKey,
    isExcluded: false,
  };
}

const visitsByStop = new WeakMap();

/** The visit of an unchanged stop keeps its identity when its route is edited. */
function getVisit(routeId, stop, nameKey) {
  const visit = visitsByStop.get(stop);
  if (visit?.routeId !== routeId || visit.nameKey !== nameKey) {
    visitsByStop.set(stop, createVisit(routeId, stop, nameKey));
  }
  return visitsByStop.get(stop);
}

/** Orders visits by time, in the same way on every device. */
export const compareVisits = (first, second) =>
  first.stop.passingTime - second.stop.passingTime || (first.key < second.key ? -1 : 1);

export const compareRuns = ({ route: first }, { route: second }) =>
  first.startedAt - second.startedAt || (first.id < second.id ? -1 : 1);

/** Returns { route, lineKey, direction, outline, visits, range, spacingM }; `range` spans the stops. */
export const summarizeRun = memoizeWeakly((route) => {
  const stops = listCountedStops(route);
  const nameKeys = listNameKeys(stops);
  const visits = stops.map((stop, index) => getVisit(route.id, stop, nameKeys[index]));
  const spacingM = median(stops.slice(1).map(({ distFromPrevM }) => distFromPrevM)) || 0;
  const range =
    visits.length >= 2
      ? [visits[0].stop.offsetM, visits.at(-1).stop.offsetM]
      : [0, route.distanceM];
  const [lineKey, direction] = [getLineKey(route), getDirection(route)];
  return { route, lineKey, direction, outline: getRouteOutline(route), visits, range, spacingM };
});
