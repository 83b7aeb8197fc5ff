// A SHARED_STOP record recognises its stop by an anchor, { lat, lon, headingDeg, clearanceM }: the
// position of one visit, and how far from it the nearest visit of another stop was.
import { minBy } from 'es-toolkit';

import { computeAngleDifferenceDeg, computeDistanceM } from '../../geo/sphere.js';

const MAX_CLEARANCE_M = 160;
const MIN_RADIUS_M = 1;
const MAX_ANGLE_DEG = 100;

const hasSimilarHeading = (first, second) =>
  first.headingDeg === null ||
  second.headingDeg === null ||
  computeAngleDifferenceDeg(first.headingDeg, second.headingDeg) <= MAX_ANGLE_DEG;

/** Returns the anchor of `stop`, given the visits of the other stops near it. */
export function createAnchor(stop, otherVisits) {
  const visit = minBy(stop.visits, (candidate) => computeDistanceM(candidate, stop));
  const { lat, lon } = visit;
  const anchor = { lat, lon, headingDeg: stop.isTerminus ? null : visit.headingDeg };
  const clearanceM = otherVisits
    .filter((other) => hasSimilarHeading(anchor, other))
    .reduce((minM, other) => Math.min(minM, computeDistanceM(anchor, other)), MAX_CLEARANCE_M);
  return { ...anchor, clearanceM: Math.floor(clearanceM) };
}

/** Returns the distance from the anchor of `record` to `visit`, or Infinity if it is too far. */
export function measureAnchorDistanceM(record, visit) {
  if (!hasSimilarHeading(record, visit)) return Infinity;
  const distanceM = computeDistanceM(record, visit);
  return distanceM <= Math.max(MIN_RADIUS_M, record.clearanceM / 2) ? distanceM : Infinity;
}

/** Returns whether two records can stand for one stop: neither was created beside the other. */
export const haveOverlappingAnchors = (first, second) =>
  hasSimilarHeading(first, second) &&
  computeDistanceM(first, second) < Math.min(first.clearanceM, second.clearanceM);
