// The evidence that one route gives, read from its record alone.
import { median, memoize } from 'es-toolkit';

import { computeDistanceM } from '../../geo/sphere.js';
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

function createVisits(route) {
  const stops = listCountedStops(route);
  const nameKeys = listNameKeys(stops);
  const spacingM = median(stops.slice(1).map(({ distFromPrevM }) => distFromPrevM)) || 0;
  return stops.map((stop, index) => {
    // The dwell counts whether or not the user has moved the stop to it.
    const usesDwell =
      stop.positionSource === 'FIX' &&
      stop.dwellPosition !== null &&
      computeDistanceM(stop, stop.dwellPosition) <= MAX_DWELL_DISTANCE_M;
    const { lat, lon } = usesDwell ? stop.dwellPosition : stop;
    return {
      key: getVisitKey(route.id, stop.id),
      routeId: route.id,
      stop,
      lat,
      lon,
      positionSource: usesDwell ? 'DWELL' : stop.positionSource,
      headingDeg: stop.headingDeg,
      nameKey: nameKeys[index],
      spacingM,
      isExcluded: false,
    };
  });
}

/** Orders visits by time, in the same way on every device. */
export const compareVisits = (first, second) =>
  first.stop.passingTime - second.stop.passingTime || (first.key < second.key ? -1 : 1);

export const compareRuns = ({ route: first }, { route: second }) =>
  first.startedAt - second.startedAt || (first.id < second.id ? -1 : 1);

/** Returns { route, lineKey, direction, outline, visits, range }; `range` spans the stops. */
export const summarizeRun = memoize(
  (route) => {
    const visits = createVisits(route);
    const range =
      visits.length >= 2
        ? [visits[0].stop.offsetM, visits.at(-1).stop.offsetM]
        : [0, route.distanceM];
    const [lineKey, direction] = [getLineKey(route), getDirection(route)];
    return { route, lineKey, direction, outline: getRouteOutline(route), visits, range };
  },
  { cache: new WeakMap() }
);
