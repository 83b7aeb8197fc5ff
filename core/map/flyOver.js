import { clamp, mean, range } from 'es-toolkit';

import { findPartitionIndex } from '../findPartitionIndex.js';
import { advanceCamera, computeMetersPerPoint, getVisibleCenter, MIN_ZOOM } from './camera.js';
import { computeBearingDeg, interpolatePoint, wrapAngleDeg } from '../geo/sphere.js';
import { getOffsetsM } from '../track/waypoints.js';

export const FLY_OVER_PITCH_DEG = 55;
const FIRST_KILOMETER_DURATION_MS = 20000;
const DURATION_RANGE_MS = [8000, 180000];
const SCREEN_SPEED_POINTS_PER_S = 120;
const MAX_FLY_OVER_ZOOM = 17.5;
const KEYFRAME_INTERVAL_MS = 250;
const SMOOTHING_KEYFRAME_COUNT = 5;

/** Returns { lat, lon, recordedAt } at `offsetM` along `waypoints`; never a point inside a pause. */
function locateOffset(waypoints, offsetM) {
  const offsetsM = getOffsetsM(waypoints);
  const isBefore = (index) => offsetsM[index] < offsetM;
  const toIndex = findPartitionIndex(0, waypoints.length - 1, isBefore);
  const fromIndex = Math.max(0, toIndex - 1);
  const [from, to] = [waypoints[fromIndex], waypoints[toIndex]];
  const lengthM = offsetsM[toIndex] - offsetsM[fromIndex];
  const fraction = lengthM > 0 ? (offsetM - offsetsM[fromIndex]) / lengthM : 0;
  return {
    ...interpolatePoint(from, to, fraction),
    recordedAt: from.recordedAt + (to.recordedAt - from.recordedAt) * fraction,
  };
}

/** Returns `keyframeCount` evenly spaced, smoothed headings, unwrapped so they can be interpolated. */
function computeHeadingsDeg(waypoints, lengthM, keyframeCount) {
  const points = range(keyframeCount + 1).map((index) =>
    locateOffset(waypoints, (lengthM * index) / keyframeCount)
  );
  let headingDeg = 0;
  const headingsDeg = range(keyframeCount).map((index) => {
    headingDeg += wrapAngleDeg(computeBearingDeg(points[index], points[index + 1]) - headingDeg);
    return headingDeg;
  });
  return headingsDeg.map((_, index) => {
    const startIndex = Math.max(0, index - SMOOTHING_KEYFRAME_COUNT);
    return mean(headingsDeg.slice(startIndex, index + SMOOTHING_KEYFRAME_COUNT + 1));
  });
}

/** Plans a flight along non-empty `waypoints`. A longer route is flown faster and higher. */
export function planFlyOver(waypoints) {
  const lengthM = getOffsetsM(waypoints)[waypoints.length - 1];
  const durationMs = clamp(
    FIRST_KILOMETER_DURATION_MS * Math.sqrt(lengthM / 1000),
    ...DURATION_RANGE_MS
  );
  const metersPerPoint = lengthM / (durationMs / 1000) / SCREEN_SPEED_POINTS_PER_S;
  const zoom = Math.log2(computeMetersPerPoint({ ...waypoints[0], zoom: 0 }) / metersPerPoint);
  const keyframeCount = Math.ceil(durationMs / KEYFRAME_INTERVAL_MS);
  return {
    waypoints,
    lengthM,
    durationMs,
    zoom: clamp(zoom, MIN_ZOOM, MAX_FLY_OVER_ZOOM),
    headingsDeg: computeHeadingsDeg(waypoints, lengthM, keyframeCount),
  };
}

/** Returns { lat, lon, recordedAt, offsetM, headingDeg, zoom } at `progress`, from 0 to 1. */
export function computeFlyOverFrame({ waypoints, lengthM, zoom, headingsDeg }, progress) {
  const keyframePosition = progress * (headingsDeg.length - 1);
  const fromDeg = headingsDeg[Math.floor(keyframePosition)];
  const toDeg = headingsDeg[Math.ceil(keyframePosition)];
  const headingDeg = wrapAngleDeg(fromDeg + (toDeg - fromDeg) * (keyframePosition % 1));
  const offsetM = lengthM * progress;
  return {
    ...locateOffset(waypoints, offsetM),
    offsetM,
    zoom,
    headingDeg: (headingDeg + 360) % 360,
  };
}

/** Returns the pitched camera that looks along `frame`, midway between the viewport's margins. */
export function computeFlyOverCamera({ lat, lon, zoom, headingDeg }, viewport) {
  const camera = { lat, lon, zoom, headingDeg, pitchDeg: FLY_OVER_PITCH_DEG };
  return advanceCamera(camera, getVisibleCenter(viewport).y);
}
