import {
  APPROACH_DISTANCE_M,
  findCourseDeg,
  hasSimilarHeading,
  isTerminus,
  SEARCH_RADIUS_M,
} from './createPassFinder.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { MIN_REVISIT_DISTANCE_M } from '../lines/summarizeRun.js';
import { findOutlinePasses, findPointAtOffset } from '../outlinePasses.js';

// A bus farther from the stop than this is on another road.
const MIN_PASS_RADIUS_M = 35;
const PASS_RADIUS_PER_ACCURACY = 2.5;
// A bus that leaves or joins the line at a junction comes near a stop beyond it without passing it.
const JUNCTION_PASS_RADIUS_M = 20;
const MAX_LINE_DISTANCE_M = 50;
// A track that starts or ends farther from a stop does not show that the bus was there.
const MAX_BOUNDARY_DISTANCE_M = 25;

function getPassRadiusM({ stops, outline }, { index, isAtBoundary, course, accuracyM }, hasHalted) {
  if (isTerminus(stops, index) && hasHalted) return SEARCH_RADIUS_M;
  if (isAtBoundary && !hasHalted) return MAX_BOUNDARY_DISTANCE_M;
  const isOffLine = (point) => findOutlinePasses(outline, point, MAX_LINE_DISTANCE_M).length === 0;
  if (!isTerminus(stops, index) && course.some(isOffLine)) return JUNCTION_PASS_RADIUS_M;
  return Math.max(MIN_PASS_RADIUS_M, PASS_RADIUS_PER_ACCURACY * (accuracyM ?? 0));
}

/** Returns whether the bus was on the other side of the road. */
function isOpposite({ stops, outline }, { index, point, headingDeg, course }) {
  if (isTerminus(stops, index)) return false;
  if (!hasSimilarHeading(stops[index], headingDeg)) return true;
  if (outline.length < 2) return false;
  const lineCourse = course.map((end, endIndex) => {
    const distanceM = Math.min(computeDistanceM(end, point), APPROACH_DISTANCE_M);
    const endOffsetM = stops[index].offsetM + (endIndex === 0 ? -distanceM : distanceM);
    return findPointAtOffset(outline, endOffsetM);
  });
  return !hasSimilarHeading({ headingDeg: findCourseDeg(...course) }, findCourseDeg(...lineCourse));
}

/** Returns whether the line passes here at another offset too, and the bus is on that pass. */
function isOtherPass({ stops, outline }, pass, expectedOffsetM) {
  const stop = stops[pass.index];
  const measureErrorM = ({ offsetM }) => Math.abs(offsetM - expectedOffsetM);
  return (
    measureErrorM(stop) > MIN_REVISIT_DISTANCE_M &&
    findOutlinePasses(outline, stop, SEARCH_RADIUS_M).some(
      (other) =>
        measureErrorM(other) < measureErrorM(stop) - MIN_REVISIT_DISTANCE_M / 2 &&
        (isTerminus(stops, pass.index) || hasSimilarHeading(pass, other.bearingDeg))
    )
  );
}

/**
 * Returns whether a complete `pass` is a call at its stop of `pattern`, { stops, outline }.
 * `expectedOffsetM` is where on the outline the distance since the last visit puts the bus.
 */
export const isStopVisit = (pattern, pass, { hasHalted, expectedOffsetM }) =>
  pass.distanceM <= getPassRadiusM(pattern, pass, hasHalted) &&
  !isOpposite(pattern, pass) &&
  !isOtherPass(pattern, pass, expectedOffsetM);
