// A pass is one approach of a track to a stop. It holds the `stop` and the nearest point:
// { point, distanceM, time, headingDeg, accuracyM, offsetM }, where offsetM is along the track.
import { clamp, remove } from 'es-toolkit';

import { createPointGrid } from '../../geo/createPointGrid.js';
import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeDistanceM,
  interpolatePoint,
  projectOntoEdge,
} from '../../geo/sphere.js';
import { isOutage } from '../../track/waypoints.js';

// A pass starts this far from its stop, and is complete once the bus is this far beyond it.
export const SEARCH_RADIUS_M = 100;
// The list of near stops is renewed after this distance, and no step along the track is longer.
const MAX_STEP_M = 100;
const INDEX_RADIUS_M = SEARCH_RADIUS_M + 2 * MAX_STEP_M;
const MAX_ANGLE_DEG = 100;
export const HEADING_BASELINE_M = 30;
// Drift can reverse a heading over that baseline, but not the course from this far before a stop.
const APPROACH_DISTANCE_M = 100;
const MAX_SEGMENT_POINT_COUNT = 200;

export const hasSimilarHeading = (stop, headingDeg, maxAngleDeg = MAX_ANGLE_DEG) =>
  stop.headingDeg === null ||
  headingDeg === null ||
  computeAngleDifferenceDeg(stop.headingDeg, headingDeg) <= maxAngleDeg;

/** Returns the bearing between two points, or null if GPS error could decide it. */
const findCourseDeg = (from, to) =>
  computeDistanceM(from, to) >= HEADING_BASELINE_M ? computeBearingDeg(from, to) : null;

/**
 * Calls `onPass` with each complete pass of one of `stops`, in time order. The pass then also has
 * `approach` and `exit`, the bus's { lat, lon, recordedAt, headingDeg, offsetM } well before and
 * after it, and `isAtBoundary` if a gap or an end of the track cut it short.
 * Calls `onGap` at a pause or an outage, after the passes before it.
 */
export function createPassFinder(stops, { onPass, onGap }) {
  const grid = createPointGrid(INDEX_RADIUS_M, stops);
  const passes = [];
  let nearStops = [];
  let searchCenter = null;
  // The latest points since the last gap, back to one that is a heading baseline away.
  let recentPoints = [];
  // The latest waypoints since the last pause.
  let segmentPoints = [];
  let offsetM = 0;
  let headingDeg = null;

  function closePass(pass, isAtEnd) {
    const { point, time } = pass;
    const exit = segmentPoints.at(-1);
    const isApproach = (other) =>
      other.recordedAt < time && computeDistanceM(other, point) >= APPROACH_DISTANCE_M;
    onPass({
      ...pass,
      headingDeg: pass.headingDeg ?? findCourseDeg(point, exit),
      approach: segmentPoints.findLast(isApproach) ?? segmentPoints[0],
      exit,
      isAtBoundary: pass.isAtStart || (isAtEnd && offsetM - pass.offsetM < 1),
    });
  }

  function closePasses(isAtEnd) {
    const isComplete = (pass) => isAtEnd || offsetM - pass.offsetM > SEARCH_RADIUS_M;
    if (!passes.some(isComplete)) return;
    remove(passes, isComplete)
      .sort((first, second) => first.time - second.time || first.stop.index - second.stop.index)
      .forEach((pass) => closePass(pass, isAtEnd));
  }

  /** Returns the heading over the baseline that ends at `point`, or null near a gap. */
  function updateHeadingDeg(point) {
    const isBaseline = (other) => computeDistanceM(other, point) >= HEADING_BASELINE_M;
    const startIndex = recentPoints.findLastIndex(isBaseline);
    recentPoints = [...recentPoints.slice(Math.max(0, startIndex)).slice(-50), point];
    return startIndex < 0 ? null : computeBearingDeg(recentPoints[0], point);
  }

  function addStep(from, to, lengthM, accuracyM) {
    if (!searchCenter || computeDistanceM(searchCenter, to) > MAX_STEP_M) {
      searchCenter = to;
      nearStops = grid.listNear(to).filter((stop) => computeDistanceM(stop, to) <= INDEX_RADIUS_M);
    }
    headingDeg = updateHeadingDeg(to);
    for (const stop of nearStops) {
      if (!stop.isTerminus && !hasSimilarHeading(stop, headingDeg)) continue;
      const { fraction, distanceM } = projectOntoEdge(stop, from, to);
      const passIndex = passes.findIndex((pass) => pass.stop === stop);
      if (distanceM >= (passes[passIndex]?.distanceM ?? SEARCH_RADIUS_M)) continue;
      passes[passIndex < 0 ? passes.length : passIndex] = {
        stop,
        distanceM,
        headingDeg,
        accuracyM,
        isAtStart: headingDeg === null && fraction === 0,
        point: interpolatePoint(from, to, fraction),
        offsetM: offsetM + fraction * lengthM,
        time: Math.round(from.recordedAt + fraction * (to.recordedAt - from.recordedAt)),
      };
    }
    offsetM += lengthM;
  }

  function addEdge(from, to) {
    const lengthM = computeDistanceM(from, to);
    const stepCount = clamp(Math.ceil(lengthM / MAX_STEP_M), 1, 100);
    const getStepEnd = (step) => ({
      ...interpolatePoint(from, to, step / stepCount),
      recordedAt: from.recordedAt + ((to.recordedAt - from.recordedAt) * step) / stepCount,
    });
    for (let step = 1, start = from; step <= stepCount; step++) {
      const end = step === stepCount ? to : getStepEnd(step);
      addStep(start, end, lengthM / stepCount, to.accuracyM ?? 0);
      start = end;
    }
  }

  function addWaypoint(waypoint) {
    const from = segmentPoints.at(-1);
    if (from?.segmentIndex === waypoint.segmentIndex && !isOutage(from, waypoint)) {
      addEdge(from, waypoint);
    } else {
      closePasses(true);
      offsetM += from ? computeDistanceM(from, waypoint) : 0;
      recentPoints = [waypoint];
      headingDeg = null;
      onGap();
    }
    if (from?.segmentIndex !== waypoint.segmentIndex) segmentPoints = [];
    const point = { ...waypoint, headingDeg, offsetM };
    if (segmentPoints.push(point) > MAX_SEGMENT_POINT_COUNT) segmentPoints.shift();
    closePasses(false);
  }

  return {
    addWaypoint,
    closeAllPasses: () => closePasses(true),
    getOffsetM: () => offsetM,
    hasOpenPass: (index) => passes.some(({ stop }) => stop.index === index),

    /** Returns the heading of a bus that has come to `point` since the last waypoint, or null. */
    getHeadingDeg: (point) =>
      recentPoints.length > 1 && offsetM > HEADING_BASELINE_M
        ? computeBearingDeg(recentPoints[0], point)
        : null,
  };
}
