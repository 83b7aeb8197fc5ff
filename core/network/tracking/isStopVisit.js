import {
  APPROACH_DISTANCE_M,
  findCourseDeg,
  hasSimilarHeading,
  isTerminus,
  SEARCH_RADIUS_M,
} from './createPassFinder.js';
import { computeAngleDifferenceDeg, computeDistanceM } from '../../geo/sphere.js';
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
const MAX_JOIN_ANGLE_DEG = 45;

function getPassRadiusM(
  { stops, outline },
  { index, isAtBoundary, course, accuracyM },
  { hasHalted, isExpected }
) {
  if (isTerminus(stops, index) && hasHalted && isExpected) return SEARCH_RADIUS_M;
  if (isAtBoundary && !hasHalted) return MAX_BOUNDARY_DISTANCE_M;
  const isOffLine = (point) => findOutlinePasses(outline, point, MAX_LINE_DISTANCE_M).length === 0;
  if (!isTerminus(stops, index) && course.some(isOffLine)) return JUNCTION_PASS_RADIUS_M;
  return Math.max(MIN_PASS_RADIUS_M, PASS_RADIUS_PER_ACCURACY * (accuracyM ?? 0));
}

/** Returns where a bus on the line would have been at the two ends of the course of `pass`. */
const findLineCourse = ({ stops, outline }, { index, point, course }) =>
  course.map((end, endIndex) => {
    const distanceM = Math.min(computeDistanceM(end, point), APPROACH_DISTANCE_M);
    const endOffsetM = stops[index].offsetM + (endIndex === 0 ? -distanceM : distanceM);
    return findPointAtOffset(outline, endOffsetM);
  });

/** Returns whether the bus left the stop along the line, or came along it to the last stop. */
function followsLine(pattern, pass) {
  if (pattern.outline.length < 2) return true;
  const endIndex = pass.index === pattern.stops.length - 1 ? 0 : 1;
  const linePoint = findPointAtOffset(pattern.outline, pattern.stops[pass.index].offsetM);
  const busDeg = findCourseDeg(pass.point, pass.course[endIndex]);
  const lineDeg = findCourseDeg(linePoint, findLineCourse(pattern, pass)[endIndex]);
  return (
    busDeg === null ||
    lineDeg === null ||
    computeAngleDifferenceDeg(busDeg, lineDeg) <= MAX_JOIN_ANGLE_DEG
  );
}

/** Returns whether the bus was on the other side of the road. */
function isOpposite({ stops, outline }, pass) {
  const { index, headingDeg, course } = pass;
  if (isTerminus(stops, index)) return false;
  if (!hasSimilarHeading(stops[index], headingDeg)) return true;
  if (outline.length < 2) return false;
  const lineCourse = findLineCourse({ stops, outline }, pass);
  return !hasSimilarHeading({ headingDeg: findCourseDeg(...course) }, findCourseDeg(...lineCourse));
}

/** Returns whether the line passes here at another offset too, and the bus is on that pass. */
function isOtherPass({ stops, outline }, pass, expectedOffsetM) {
  const stop = stops[pass.index];
  const measureErrorM = ({ offsetM }) => Math.abs(offsetM - expectedOffsetM);
  return findOutlinePasses(outline, stop, SEARCH_RADIUS_M).some(
    (other) =>
      measureErrorM(other) < measureErrorM(stop) - MIN_REVISIT_DISTANCE_M / 2 &&
      (isTerminus(stops, pass.index) || hasSimilarHeading(pass, other.bearingDeg))
  );
}

/**
 * Returns whether a complete `pass` is a call at its stop of `pattern`, { stops, outline }.
 * `expectedOffsetM` is where on the outline the distance since the last visit puts the bus.
 */
export function isStopVisit(pattern, pass, { hasHalted, expectedOffsetM }) {
  // A bus that has not followed the line to this stop may only be crossing it.
  const isExpected =
    Math.abs(pattern.stops[pass.index].offsetM - expectedOffsetM) <= MIN_REVISIT_DISTANCE_M;
  return (
    pass.distanceM <= getPassRadiusM(pattern, pass, { hasHalted, isExpected }) &&
    !isOpposite(pattern, pass) &&
    (isExpected || (followsLine(pattern, pass) && !isOtherPass(pattern, pass, expectedOffsetM)))
  );
}
