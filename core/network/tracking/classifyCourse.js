import { hasSimilarHeading, HEADING_BASELINE_M } from './createPassFinder.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { findOutlinePasses } from '../outlinePasses.js';

const MAX_LINE_DISTANCE_M = 50;
const CORNER_MARGIN_M = 2;
export const MAX_LINE_ANGLE_DEG = 70;

/**
 * Returns how the bus moved at `end`, the approach or the exit of `pass`:
 * - ALONG the part of `outline` that leads to or from the stop,
 * - AGAINST the direction of `outline`,
 * - OFF it, or on another part of it,
 * - UNKNOWN, if `end` is too near to tell.
 */
export function classifyCourse(outline, { stop, point, offsetM }, end) {
  if (outline.length < 2 || computeDistanceM(point, end) < HEADING_BASELINE_M) return 'UNKNOWN';
  const travelM = end.offsetM - offsetM;
  const hasBearing = (bearingDeg) => hasSimilarHeading(end, bearingDeg, MAX_LINE_ANGLE_DEG);
  const isAlong = (linePass) =>
    hasBearing(linePass.bearingDeg) &&
    Math.abs(linePass.offsetM - stop.offsetM - travelM) < Math.abs(travelM);
  const linePasses = findOutlinePasses(outline, end, MAX_LINE_DISTANCE_M);
  if (linePasses.some(isAlong)) return 'ALONG';
  // Beyond a corner of the line, both of its edges are equally near, and the bus is on neither.
  const maxDistanceM = Math.min(...linePasses.map(({ distanceM }) => distanceM)) + CORNER_MARGIN_M;
  const nearestPasses = linePasses.filter(({ distanceM }) => distanceM <= maxDistanceM);
  const isAgainst = ({ bearingDeg }) => hasBearing(bearingDeg + 180);
  return nearestPasses.length > 0 && nearestPasses.every(isAgainst) ? 'AGAINST' : 'OFF';
}
