import { findPasses } from './findPasses.js';
import { locateStop, MAX_PATH_DISTANCE_M } from './locateStop.js';

// Coordinates look swapped if swapping them brings the stop this many times nearer to the path.
const SWAP_DISTANCE_RATIO = 20;
const ORDER_TOLERANCE_M = 20;

const measurePathDistanceM = (waypoints, point) => findPasses(waypoints, point)[0].distanceM;

/**
 * Returns why `point` is too far from `waypoints` to be a stop without confirming, or null:
 * - { code: 'FAR_FROM_PATH', distanceM }
 * - { code: 'SWAPPED', distanceM, swappedPoint }
 */
export function checkPathDistance(point, waypoints) {
  const distanceM = waypoints.length > 0 ? measurePathDistanceM(waypoints, point) : 0;
  if (distanceM <= MAX_PATH_DISTANCE_M) return null;
  const swappedPoint = { lat: point.lon, lon: point.lat };
  const isSwapped =
    Math.abs(swappedPoint.lat) <= 90 &&
    measurePathDistanceM(waypoints, swappedPoint) < distanceM / SWAP_DISTANCE_RATIO;
  return isSwapped
    ? { code: 'SWAPPED', distanceM, swappedPoint }
    : { code: 'FAR_FROM_PATH', distanceM };
}

/**
 * Returns why the position of `movedStop`, an edited member of `stops`, needs confirming, or null: a
 * result of checkPathDistance, or { code: 'BEFORE_PREVIOUS' | 'AFTER_NEXT', neighbor }.
 */
export function checkStopPosition(movedStop, stops, waypoints) {
  if (waypoints.length === 0) return null;
  const distanceWarning = checkPathDistance(movedStop, waypoints);
  if (distanceWarning) return distanceWarning;

  const stopIndex = stops.findIndex(({ id }) => id === movedStop.id);
  const [previous, next] = [stops[stopIndex - 1], stops[stopIndex + 1]];
  const getOffsetM = (stop) => locateStop(waypoints, stop).offsetM;
  const isReversed = (from, to) => getOffsetM(from) - getOffsetM(to) > ORDER_TOLERANCE_M;
  if (previous && isReversed(previous, movedStop)) {
    return { code: 'BEFORE_PREVIOUS', neighbor: previous };
  }
  return next && isReversed(movedStop, next) ? { code: 'AFTER_NEXT', neighbor: next } : null;
}
