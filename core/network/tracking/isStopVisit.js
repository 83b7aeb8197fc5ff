import { classifyCourse } from './classifyCourse.js';
import { hasSimilarHeading, HEADING_BASELINE_M, SEARCH_RADIUS_M } from './createPassFinder.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { MINUTE_MS } from '../../units.js';
import { MIN_REVISIT_DISTANCE_M } from '../lines/summarizeRun.js';
import { findOutlinePasses } from '../outlinePasses.js';

// A bus farther from the stop than this is on another road.
const MIN_PASS_RADIUS_M = 35;
const PASS_RADIUS_PER_ACCURACY = 2.5;
// A bus that leaves or joins the line at a junction comes near a stop beyond it without passing it.
const JUNCTION_RADIUS_M = 20;
const JUNCTION_RADIUS_PER_ACCURACY = 1.5;
const MAX_JUNCTION_ANGLE_DEG = 50;
// A track that starts or ends farther from a stop does not show that the bus was there.
const MAX_BOUNDARY_DISTANCE_M = 25;
const MIN_LAYOVER_MS = MINUTE_MS;
const MAX_WALKING_SPEED_MPS = 2.5;

/** Returns whether the ride began or ended with `queue`, at any bay of a terminus. */
function isTerminusHalt({ stop, exit }, queue) {
  if (!stop.isTerminus || !queue) return false;
  const { arrivalTime, departureTime, dwell } = queue;
  if (stop.index === 0 || departureTime - arrivalTime >= MIN_LAYOVER_MS) return true;
  const walkingDistanceM = (MAX_WALKING_SPEED_MPS * (exit.recordedAt - departureTime)) / 1000;
  return computeDistanceM(dwell, exit) <= HEADING_BASELINE_M + walkingDistanceM;
}

/** Poor accuracy widens the radius only if an earlier visit shows that the bus is on the line. */
function getPassRadiusM({ isAtBoundary, accuracyM }, queue, isInSequence) {
  if (isAtBoundary && !queue) return MAX_BOUNDARY_DISTANCE_M;
  return Math.max(MIN_PASS_RADIUS_M, isInSequence ? PASS_RADIUS_PER_ACCURACY * accuracyM : 0);
}

const isHaltAtStop = (queue, stop) =>
  queue !== null && computeDistanceM(queue.dwell, stop) <= MIN_PASS_RADIUS_M;

/**
 * Returns whether `pass` is on the stop's own road, whatever way the bus came or went. Poor accuracy
 * counts against that, unless the bus halted at the stop.
 */
function isOnStopRoad({ stop, distanceM, headingDeg, accuracyM }, queue) {
  const radiusM = isHaltAtStop(queue, stop)
    ? Math.max(JUNCTION_RADIUS_M, JUNCTION_RADIUS_PER_ACCURACY * accuracyM)
    : Math.min(JUNCTION_RADIUS_M, MIN_PASS_RADIUS_M - accuracyM);
  return distanceM <= radiusM && hasSimilarHeading(stop, headingDeg, MAX_JUNCTION_ANGLE_DEG);
}

/** Returns whether the line passes here at another offset too, and the bus is on that pass. */
function isOtherPass(outline, pass, expectedOffsetM) {
  const { stop } = pass;
  const measureErrorM = ({ offsetM }) => Math.abs(offsetM - expectedOffsetM);
  return findOutlinePasses(outline, stop, SEARCH_RADIUS_M).some(
    (other) =>
      measureErrorM(other) < measureErrorM(stop) - MIN_REVISIT_DISTANCE_M / 2 &&
      (stop.isTerminus || hasSimilarHeading(pass, other.bearingDeg))
  );
}

/**
 * Returns whether a complete `pass` is a call at its stop, for a line with `outline`.
 * - queue: the result of selectStopQueue.
 * - previousIndex: the index of the last stop that was visited on the line, or -1.
 * - expectedOffsetM: where on the outline the distance since that visit puts the bus.
 */
export function isStopVisit(outline, pass, { queue, previousIndex, expectedOffsetM }) {
  const { stop, distanceM, headingDeg } = pass;
  if (!stop.isOnPattern) return isHaltAtStop(queue, stop) && isOnStopRoad(pass, queue);
  const isExpected = Math.abs(stop.offsetM - expectedOffsetM) <= MIN_REVISIT_DISTANCE_M;
  if (isExpected && isTerminusHalt(pass, queue)) return true;
  const isInSequence = isExpected && previousIndex >= 0 && previousIndex < stop.index;
  if (distanceM > getPassRadiusM(pass, queue, isInSequence)) return false;
  if (!stop.isTerminus && !hasSimilarHeading(stop, headingDeg)) return false;

  const courses = [pass.approach, pass.exit]
    .map((end) => classifyCourse(outline, pass, end))
    .filter((course) => course !== 'UNKNOWN')
    // A bus that leaves the first stop may have come from anywhere.
    .slice(stop.index === 0 ? -1 : 0);
  const isOnLine = courses.every((course) => course === 'ALONG');
  if (!isOnLine && !isOnStopRoad(pass, queue)) return false;

  const isCrossing = !isOnLine && !courses.includes('ALONG');
  if (isInSequence) return queue !== null || !isCrossing;
  return (
    !isCrossing &&
    !courses.includes('AGAINST') &&
    (isExpected || !isOtherPass(outline, pass, expectedOffsetM))
  );
}
