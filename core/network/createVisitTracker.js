// Times known stops from a track, for untapped visits and while riding again.
// A pass is one approach to a stop: its nearest point so far, { distanceM, offsetM, time }, where
// offsetM is along the track. overshootM is how far the stop lies beyond the ends of that edge.
import { clamp, minBy, remove } from 'es-toolkit';

import { MIN_REVISIT_DISTANCE_M } from './lines/summarizeRun.js';
import { findOutlinePasses, findPointAtOffset, locateOnOutline } from './outlinePasses.js';
import { selectStopQueue } from './selectStopQueue.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { createPointGrid } from '../geo/createPointGrid.js';
import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeDistanceM,
  interpolatePoint,
  projectOntoEdge,
} from '../geo/sphere.js';
import { findIndexAtTime, isOutage } from '../track/waypoints.js';

const SEARCH_RADIUS_M = 100;
// The list of near stops is renewed after this distance, and no step along the track is longer.
const MAX_STEP_M = 100;
const INDEX_RADIUS_M = SEARCH_RADIUS_M + 2 * MAX_STEP_M;
// A bus farther from the stop than this is on another road.
const MIN_PASS_RADIUS_M = 35;
const PASS_RADIUS_PER_ACCURACY = 2.5;
// A bus that leaves or joins the line at a junction comes near a stop beyond it without passing it.
const JUNCTION_PASS_RADIUS_M = 20;
const MAX_LINE_DISTANCE_M = 50;
// A track that starts or ends farther from a stop does not show that the bus was there.
const MAX_BOUNDARY_DISTANCE_M = 25;
const MAX_ANGLE_DEG = 100;
const HEADING_BASELINE_M = 30;
// Drift can reverse a heading over that baseline, but not the course from this far before a stop.
const APPROACH_DISTANCE_M = 100;
const MAX_TRAIL_POINT_COUNT = 200;
/** A pass is complete once the bus is this far beyond it. */
export const PASS_END_DISTANCE_M = 60;

const hasSimilarHeading = (stop, headingDeg) =>
  stop.headingDeg === null ||
  headingDeg === null ||
  computeAngleDifferenceDeg(stop.headingDeg, headingDeg) <= MAX_ANGLE_DEG;

/**
 * `stops` are { lat, lon, headingDeg, offsetM }, in order along `outline`. A visit is
 * { index, arrivalTime, departureTime, passingTime, dwell }; dwell is null if the bus did not halt.
 */
export function createVisitTracker(stops, outline) {
  const grid = createPointGrid(
    INDEX_RADIUS_M,
    stops.map(({ lat, lon, headingDeg }, index) => ({ lat, lon, headingDeg, index }))
  );
  const isTerminus = (index) => index === 0 || index === stops.length - 1;
  const passes = [];
  const visitOffsetsM = new Map();
  let visits = [];
  let nearStops = [];
  let searchCenter = null;
  // The latest points since the last gap, back to one that is a heading baseline away.
  let recentPoints = [];
  // The latest waypoints since the last pause.
  let trail = [];
  let recentDwells = [];
  let lastWaypoint = null;
  let lastDwellTime = -Infinity;
  let offsetM = 0;
  // The last visit: its stop's index, and the outline's offset minus the track's there.
  let progress = { index: -1, shiftM: 0 };

  /** Returns whether the line passes here at another offset too, and the bus is on that pass. */
  function isOtherPass({ index, offsetM: passOffsetM, headingDeg }) {
    const stop = stops[index];
    const measureErrorM = (point) => Math.abs(point.offsetM - passOffsetM - progress.shiftM);
    return (
      measureErrorM(stop) > MIN_REVISIT_DISTANCE_M &&
      findOutlinePasses(outline, stop, SEARCH_RADIUS_M).some(
        (pass) =>
          measureErrorM(pass) < measureErrorM(stop) - MIN_REVISIT_DISTANCE_M / 2 &&
          (isTerminus(index) || hasSimilarHeading({ headingDeg }, pass.bearingDeg))
      )
    );
  }

  /** Returns the bus's positions well before `pass` and now. */
  function getCourse({ point, time }) {
    const isApproach = (other) =>
      other.recordedAt < time && computeDistanceM(other, point) >= APPROACH_DISTANCE_M;
    return [trail.findLast(isApproach) ?? trail[0], lastWaypoint];
  }

  const isOffLine = (point) => findOutlinePasses(outline, point, MAX_LINE_DISTANCE_M).length === 0;

  function isOpposite({ index, point }, busCourse) {
    if (outline.length < 2) return false;
    const lineCourse = busCourse.map((end, endIndex) => {
      const distanceM = Math.min(computeDistanceM(end, point), APPROACH_DISTANCE_M);
      const endOffsetM = stops[index].offsetM + (endIndex === 0 ? -distanceM : distanceM);
      return findPointAtOffset(outline, endOffsetM);
    });
    const [headingDeg, lineHeadingDeg] = [busCourse, lineCourse].map((ends) =>
      computeDistanceM(...ends) >= HEADING_BASELINE_M ? computeBearingDeg(...ends) : null
    );
    return !hasSimilarHeading({ headingDeg }, lineHeadingDeg);
  }

  function closePass(pass, isAtEnd) {
    const { index, distanceM, time, point } = pass;
    const queue = selectStopQueue(stops, pass, recentDwells);
    const isAtBoundary = pass.isAtStart || (isAtEnd && offsetM - pass.offsetM < 1);
    const course = getCourse(pass);
    let radiusM = Math.max(MIN_PASS_RADIUS_M, PASS_RADIUS_PER_ACCURACY * (pass.accuracyM ?? 0));
    if (isTerminus(index) && queue) radiusM = SEARCH_RADIUS_M;
    else if (isAtBoundary && !queue) radiusM = MAX_BOUNDARY_DISTANCE_M;
    else if (!isTerminus(index) && course.some(isOffLine)) radiusM = JUNCTION_PASS_RADIUS_M;
    if (pass.headingDeg === null && computeDistanceM(point, lastWaypoint) >= HEADING_BASELINE_M) {
      pass.headingDeg = computeBearingDeg(point, lastWaypoint);
    }
    const isVisit =
      distanceM <= radiusM &&
      (isTerminus(index) ||
        (hasSimilarHeading(stops[index], pass.headingDeg) && !isOpposite(pass, course))) &&
      !(pass.offsetM - visitOffsetsM.get(index) < MIN_REVISIT_DISTANCE_M) &&
      !isOtherPass(pass);
    if (!isVisit) return;

    visitOffsetsM.set(index, pass.offsetM);
    progress = { index, shiftM: stops[index].offsetM - pass.offsetM };
    const { arrivalTime = time, departureTime = time, dwell = null } = queue ?? {};
    recentDwells = recentDwells.filter((other) => other.dwell.arrivalTime >= departureTime);
    const passingTime = index === 0 ? departureTime : arrivalTime;
    visits.push({ index, arrivalTime, departureTime, passingTime, dwell });
  }

  function closePasses(isAtEnd) {
    const isComplete = (pass) =>
      isAtEnd ||
      offsetM - pass.offsetM > (isTerminus(pass.index) ? SEARCH_RADIUS_M : PASS_END_DISTANCE_M);
    if (!passes.some(isComplete)) return;
    remove(passes, isComplete)
      .sort((first, second) => first.time - second.time || first.index - second.index)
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
    const headingDeg = updateHeadingDeg(to);
    for (const stop of nearStops) {
      const { index } = stop;
      if (!isTerminus(index) && !hasSimilarHeading(stop, headingDeg)) continue;
      const { fraction, distanceM } = projectOntoEdge(stop, from, to);
      const passIndex = passes.findIndex((pass) => pass.index === index);
      if (distanceM >= (passes[passIndex]?.distanceM ?? SEARCH_RADIUS_M)) continue;
      passes[passIndex < 0 ? passes.length : passIndex] = {
        index,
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
      addStep(start, end, lengthM / stepCount, to.accuracyM);
      start = end;
    }
  }

  function addWaypoint(waypoint) {
    const from = lastWaypoint;
    if (from?.segmentIndex === waypoint.segmentIndex && !isOutage(from, waypoint)) {
      addEdge(from, waypoint);
    } else {
      closePasses(true);
      offsetM += from ? computeDistanceM(from, waypoint) : 0;
      recentPoints = [waypoint];
      recentDwells = [];
    }
    if (from?.segmentIndex !== waypoint.segmentIndex) trail = [];
    if (trail.push(waypoint) > MAX_TRAIL_POINT_COUNT) trail.shift();
    lastWaypoint = waypoint;
    closePasses(false);
  }

  function takeVisits() {
    const completedVisits = visits;
    visits = [];
    return completedVisits;
  }

  return {
    /** Reads the part of a track that is newer than the last call's, and returns the new visits. */
    advance({ waypoints, dwells }) {
      const newDwells = dwells.filter(({ arrivalTime }) => arrivalTime > lastDwellTime).reverse();
      const startIndex = lastWaypoint ? findIndexAtTime(waypoints, lastWaypoint.recordedAt + 1) : 0;
      for (let index = startIndex; index < waypoints.length; index++) {
        addWaypoint(waypoints[index]);
        while (newDwells.at(-1)?.departureTime <= lastWaypoint.recordedAt) {
          const dwell = newDwells.pop();
          lastDwellTime = dwell.arrivalTime;
          const isRecent = (other) => offsetM - other.offsetM <= INDEX_RADIUS_M;
          recentDwells = [...recentDwells.filter(isRecent), { dwell, offsetM }];
        }
      }
      return takeVisits();
    },

    /** Returns the visits that the end of the track, or of a segment, completes. */
    finish() {
      closePasses(true);
      return takeVisits();
    },

    /** Returns { index, distanceM } of the next stop for a bus at `point`, or null after the last. */
    getNext(point) {
      const pointOffsetM = locatePoint(point);
      const isBehind = (other) => stops[other].offsetM < pointOffsetM - MAX_BOUNDARY_DISTANCE_M;
      const index = findPartitionIndex(progress.index + 1, stops.length, isBehind);
      if (index === stops.length) return null;
      const distanceM = computeDistanceM(point, stops[index]);
      return { index, distanceM: Math.max(distanceM, stops[index].offsetM - pointOffsetM) };
    },
  };

  /** Returns the offset on the outline of a bus at `point`, also before its first visit. */
  function locatePoint(point) {
    const expectedOffsetM = offsetM + progress.shiftM;
    const headingDeg = recentPoints.length > 1 ? computeBearingDeg(recentPoints[0], point) : null;
    const nearestPass = minBy(
      findOutlinePasses(outline, point).filter(({ bearingDeg }) =>
        hasSimilarHeading(
          { headingDeg: offsetM > HEADING_BASELINE_M ? headingDeg : null },
          bearingDeg
        )
      ),
      (pass) => Math.abs(pass.offsetM - expectedOffsetM)
    );
    return nearestPass ? locateOnOutline(outline, point, nearestPass.offsetM) : expectedOffsetM;
  }
}
