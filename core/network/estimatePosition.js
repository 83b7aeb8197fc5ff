import { maxBy, median } from 'es-toolkit';

import { projectPoint, RADIANS_PER_DEGREE, translatePoint } from '../geo/sphere.js';

// Only the visits with the highest rank at a stop are evidence of its position.
const SOURCE_RANKS = { ESTIMATED: 0, NETWORK: 1, FIX: 2, DWELL: 2, MANUAL: 3 };
const EXCLUDED_RUN_RANK = -1;
// How far from its stop a bus halts, and how far from it a tap on a moving bus lies.
const HALT_ERROR_M = 7;
const MOVING_TAP_ERROR_M = 25;
const DEFAULT_ACCURACY_M = 10;
const ERROR_PER_ACCURACY = 0.6;
// Of the Student's t distribution of the errors: a bus sometimes halts far from its stop.
const DEGREES_OF_FREEDOM = 4;
const ITERATION_COUNT = 3;

const getRank = ({ positionSource, isExcluded }) =>
  isExcluded ? EXCLUDED_RUN_RANK : SOURCE_RANKS[positionSource];

/** Returns the expected error of the position of `visit`, along each axis. */
export function getVisitErrorM({ positionSource, stop }) {
  if (positionSource === 'MANUAL' || positionSource === 'NETWORK') return HALT_ERROR_M;
  return Math.hypot(
    positionSource === 'DWELL' ? HALT_ERROR_M : MOVING_TAP_ERROR_M,
    ERROR_PER_ACCURACY * (stop.accuracyM ?? DEFAULT_ACCURACY_M)
  );
}

function computeRobustMean(points) {
  let x = median(points.map((point) => point.x));
  let y = median(points.map((point) => point.y));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    let sumX = 0;
    let sumY = 0;
    let totalWeight = 0;
    for (const point of points) {
      const squaredDistance = (point.x - x) ** 2 + (point.y - y) ** 2;
      const weight = 1 / (DEGREES_OF_FREEDOM * point.variance + squaredDistance);
      sumX += weight * point.x;
      sumY += weight * point.y;
      totalWeight += weight;
    }
    x = sumX / totalWeight;
    y = sumY / totalWeight;
  }
  return { x, y };
}

/**
 * Returns { lat, lon, spreadM, positionCount } of the stop that has `visits`. spreadM is the median
 * distance of the positionCount averaged visits; both are 0 for a position that a user gave.
 */
export function estimatePosition(visits) {
  const bestRank = getRank(maxBy(visits, getRank));
  const evidence = visits.filter((visit) => getRank(visit) === bestRank);
  if (bestRank === SOURCE_RANKS.MANUAL) {
    const { lat, lon } = maxBy(evidence, ({ stop }) => stop.updatedAt);
    return { lat, lon, spreadM: 0, positionCount: 0 };
  }
  const [origin] = evidence;
  if (evidence.length === 1) {
    return { lat: origin.lat, lon: origin.lon, spreadM: 0, positionCount: 1 };
  }
  const points = evidence.map((visit) => {
    const { x, y } = projectPoint(origin, visit);
    return { x, y, variance: getVisitErrorM(visit) ** 2 };
  });
  const { x, y } = computeRobustMean(points);
  const { lat, lon } = translatePoint(origin, x, y);
  const spreadM = median(points.map((point) => Math.hypot(point.x - x, point.y - y)));
  return { lat, lon, spreadM, positionCount: evidence.length };
}

/** Returns the mean of the known headings of `items`, or null. */
export function computeMeanHeadingDeg(items) {
  let east = 0;
  let north = 0;
  for (const { headingDeg } of items) {
    if (headingDeg === null) continue;
    east += Math.sin(headingDeg * RADIANS_PER_DEGREE);
    north += Math.cos(headingDeg * RADIANS_PER_DEGREE);
  }
  if (east === 0 && north === 0) return null;
  return Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
