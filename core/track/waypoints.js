// Measurements over a waypoint list, which is ordered by `recordedAt`.
// Waypoint: { lat, lon, recordedAt, segmentIndex, accuracyM, speedMps, altitudeM }.
import { completeSteps } from '../completeSteps.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { computeDistanceM, interpolatePoint } from '../geo/sphere.js';
import { memoizeWeakly } from '../memoizeWeakly.js';

const OUTAGE_MIN_DURATION_MS = 30000;
const OUTAGE_MIN_DISTANCE_M = 200;
const WAYPOINTS_PER_STEP = 10000;

const offsetCache = new WeakMap();

/** A generator of getOffsetsM. */
export function* getOffsetsInSteps(waypoints) {
  if (offsetCache.has(waypoints)) return offsetCache.get(waypoints);
  const offsetsM = new Float64Array(waypoints.length);
  for (let index = 1; index < waypoints.length; index++) {
    const from = waypoints[index - 1];
    const to = waypoints[index];
    const lengthM = from.segmentIndex === to.segmentIndex ? computeDistanceM(from, to) : 0;
    offsetsM[index] = offsetsM[index - 1] + lengthM;
    if (index % WAYPOINTS_PER_STEP === 0) yield;
  }
  offsetCache.set(waypoints, offsetsM);
  return offsetsM;
}

/**
 * Returns each waypoint's offset. The edge across a pause has no length.
 * The result is memoized by identity, so `waypoints` must not be mutated afterwards.
 */
export const getOffsetsM = (waypoints) =>
  offsetCache.get(waypoints) ?? completeSteps(getOffsetsInSteps(waypoints));

/** Returns the index of the first waypoint recorded at or after `time`, or `waypoints.length`. */
export function findIndexAtTime(waypoints, time) {
  return findPartitionIndex(0, waypoints.length, (index) => waypoints[index].recordedAt < time);
}

/**
 * Returns { lat, lon, offsetM, index } at `time`; `index` is the waypoint that starts the edge.
 * A time outside every segment gives the waypoint nearest in time.
 */
export function locateTime(waypoints, time) {
  const offsetsM = getOffsetsM(waypoints);
  const toIndex = Math.min(findIndexAtTime(waypoints, time), waypoints.length - 1);
  const index = Math.max(0, toIndex - 1);
  const from = waypoints[index];
  const to = waypoints[toIndex];
  const ratio = (time - from.recordedAt) / (to.recordedAt - from.recordedAt || 1);
  const clampedRatio = Math.max(0, Math.min(1, ratio));
  const fraction = from.segmentIndex === to.segmentIndex ? clampedRatio : Math.round(clampedRatio);
  const { lat, lon } = interpolatePoint(from, to, fraction);
  return {
    lat,
    lon,
    offsetM: offsetsM[index] + (offsetsM[toIndex] - offsetsM[index]) * fraction,
    index,
  };
}

/** Returns one waypoint list per segment. */
export function splitSegments(waypoints) {
  const segments = [];
  let segmentIndex = NaN;
  for (const waypoint of waypoints) {
    if (waypoint.segmentIndex !== segmentIndex) segments.push([]);
    segmentIndex = waypoint.segmentIndex;
    segments[segments.length - 1].push(waypoint);
  }
  return segments;
}

/** Returns whether two consecutive raw waypoints span a GPS outage. */
export function isOutage(from, to) {
  return (
    to.recordedAt - from.recordedAt > OUTAGE_MIN_DURATION_MS &&
    from.segmentIndex === to.segmentIndex &&
    computeDistanceM(from, to) > OUTAGE_MIN_DISTANCE_M
  );
}

/** Returns the GPS outages in `rawWaypoints` as { startTime, endTime } intervals. */
export function findOutages(rawWaypoints) {
  const outages = [];
  for (let index = 1; index < rawWaypoints.length; index++) {
    const from = rawWaypoints[index - 1];
    const to = rawWaypoints[index];
    if (isOutage(from, to)) outages.push({ startTime: from.recordedAt, endTime: to.recordedAt });
  }
  return outages;
}

/** findOutages, memoized for immutable tracks. */
export const getOutages = memoizeWeakly(findOutages);
