import { clamp } from 'es-toolkit';

import { getDriftRadiusM } from './detectDwell.js';
import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapAngleDeg,
} from '../geo/sphere.js';

/** estimateMotion reads this many fixes on each side of its index. */
export const NEIGHBOR_COUNT = 3;
const MAX_NEIGHBOR_INTERVAL_MS = 4500;
const STATIONARY_SPEED_MPS = 0.6;
// The apparent speed of position drift, per metre of accuracyM.
const DRIFT_RATE_PER_S = 0.1;
const MAX_DRIFT_SPEED_MPS = 1.9;
const STANDARD_ERROR_FACTOR = 2.5;
const SCATTER_PER_ACCURACY = 0.25;
// The mean speed over the neighbours just before a halt, or just after it.
const HALT_EDGE_SPEED_MPS = 1;
const MIN_TREND_FRACTION = 1 / 3;
const MIN_STRAIGHTNESS = 0.9;

/**
 * Fits a constant velocity to the fixes around `index` by least squares.
 * Returns { speedMps, minSpeedMps }; minSpeedMps discounts what scatter alone could explain.
 */
function fitSpeed(fixes, index, beforeCount, afterCount, maxIntervalMs = MAX_NEIGHBOR_INTERVAL_MS) {
  const origin = fixes[index];
  const lonScale = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const endIndex = Math.min(fixes.length - 1, index + afterCount);
  const sums = { count: 0, t: 0, x: 0, y: 0, tt: 0, tx: 0, ty: 0, squares: 0 };
  for (let fixIndex = Math.max(0, index - beforeCount); fixIndex <= endIndex; fixIndex++) {
    const fix = fixes[fixIndex];
    const intervalMs = fix.recordedAt - origin.recordedAt;
    if (Math.abs(intervalMs) > maxIntervalMs) continue;
    const t = intervalMs / 1000;
    const x = wrapAngleDeg(fix.lon - origin.lon) * lonScale;
    const y = (fix.lat - origin.lat) * METERS_PER_DEGREE;
    sums.count++;
    sums.t += t;
    sums.x += x;
    sums.y += y;
    sums.tt += t * t;
    sums.tx += t * x;
    sums.ty += t * y;
    sums.squares += x * x + y * y;
  }
  const { count, t, x, y, tt, tx, ty, squares } = sums;
  if (count < 2) return { speedMps: null, minSpeedMps: Infinity };
  const timeSpread = tt - (t * t) / count;
  const speedMps = Math.hypot(tx - (t * x) / count, ty - (t * y) / count) / timeSpread;
  const residual = squares - (x * x + y * y) / count - speedMps * speedMps * timeSpread;
  // Two fixes leave no residual, so their scatter is taken from the accuracy.
  const variance =
    count > 2
      ? Math.max(0, residual) / (2 * (count - 2))
      : (SCATTER_PER_ACCURACY * origin.accuracyM) ** 2;
  const standardErrorMps = Math.sqrt(variance / timeSpread);
  return { speedMps, minSpeedMps: speedMps - STANDARD_ERROR_FACTOR * standardErrorMps };
}

const getDriftSpeedMps = ({ accuracyM }) =>
  clamp(DRIFT_RATE_PER_S * accuracyM, STATIONARY_SPEED_MPS, MAX_DRIFT_SPEED_MPS);

/** Returns the mean speed between two fixes that are too far apart for fitSpeed, else Infinity. */
function computeGapSpeedMps(from, to) {
  const intervalMs = from && to ? to.recordedAt - from.recordedAt : 0;
  if (intervalMs <= MAX_NEIGHBOR_INTERVAL_MS) return Infinity;
  return (1000 * computeDistanceM(from, to)) / intervalMs;
}

/** Returns whether the sparse fix at `index` is within drift of a neighbour, with no steady trend. */
function isSparseDrift(fixes, index, gapSpeedMps, isHaltReported) {
  const fix = fixes[index];
  const isNear = (neighbor) => neighbor && computeDistanceM(fix, neighbor) <= getDriftRadiusM(fix);
  if (!isNear(fixes[index - 1]) && !isNear(fixes[index + 1])) return false;
  const trend = fitSpeed(fixes, index, NEIGHBOR_COUNT, NEIGHBOR_COUNT, Infinity);
  return (
    isHaltReported ||
    trend.minSpeedMps < getDriftSpeedMps(fix) ||
    gapSpeedMps < MIN_TREND_FRACTION * trend.speedMps
  );
}

/** Returns the minSpeedMps of the fixes before `index`, and of those after it. */
const fitSideSpeedsMps = (fixes, index) =>
  [
    fitSpeed(fixes, index, NEIGHBOR_COUNT, 0).minSpeedMps,
    fitSpeed(fixes, index, 0, NEIGHBOR_COUNT).minSpeedMps,
  ].filter(Number.isFinite);

/** Returns the speed at `index` from positions: 0 if stationary, null for a lone fix. */
function deriveSpeedMps(fixes, index, isHaltReported) {
  const gapSpeedMps = Math.min(
    computeGapSpeedMps(fixes[index - 1], fixes[index]),
    computeGapSpeedMps(fixes[index], fixes[index + 1])
  );
  if (gapSpeedMps < STATIONARY_SPEED_MPS) return 0;

  const driftSpeedMps = getDriftSpeedMps(fixes[index]);
  if (isHaltReported && Math.min(...fitSideSpeedsMps(fixes, index)) < 2 * driftSpeedMps) return 0;

  const { speedMps, minSpeedMps } = fitSpeed(fixes, index, NEIGHBOR_COUNT, NEIGHBOR_COUNT);
  if (speedMps === null) {
    if (gapSpeedMps === Infinity) return null;
    return isSparseDrift(fixes, index, gapSpeedMps, isHaltReported) ? 0 : gapSpeedMps;
  }
  const isStationary =
    minSpeedMps < driftSpeedMps &&
    Math.max(...fitSideSpeedsMps(fixes, index)) < driftSpeedMps + HALT_EDGE_SPEED_MPS;
  return isStationary ? 0 : speedMps;
}

/**
 * Returns the bearing ahead of the fix at `index`, or null if jitter could explain the move.
 * It is measured to the farthest neighbour, unless the next fix deviates by more than jitter explains.
 */
function deriveHeadingDeg(fixes, index) {
  const fix = fixes[index];
  let farFix = fix;
  let pathLengthM = 0;
  for (const neighbor of fixes.slice(index + 1, index + NEIGHBOR_COUNT + 1)) {
    pathLengthM += computeDistanceM(farFix, neighbor);
    farFix = neighbor;
  }
  const distanceM = computeDistanceM(fix, farFix);
  const isStraight = distanceM >= MIN_STRAIGHTNESS * pathLengthM;
  if (distanceM < fix.accuracyM * (isStraight ? 1 : NEIGHBOR_COUNT)) return null;
  const nextFix = fixes[index + 1];
  const farBearingDeg = computeBearingDeg(fix, farFix);
  const nextBearingDeg = computeBearingDeg(fix, nextFix);
  const jitterRad = (2 * fix.accuracyM) / computeDistanceM(fix, nextFix);
  const deviationRad =
    computeAngleDifferenceDeg(farBearingDeg, nextBearingDeg) * RADIANS_PER_DEGREE;
  return deviationRad > jitterRad ? nextBearingDeg : farBearingDeg;
}

/**
 * Returns the sample at `index`: the fix with speedMps and headingDeg filled in from positions
 * where the receiver gave none, and the flags isStationary and isSpeedMeasured.
 * Android reports an unknown speed or heading as 0, so a halt is checked against the positions.
 */
export function estimateMotion(fixes, index, previousSample) {
  const fix = fixes[index];
  const hasSpeedSource =
    previousSample?.hasSpeedSource ||
    fixes.slice(index, index + NEIGHBOR_COUNT + 1).some(({ speedMps }) => speedMps > 0);
  const derivedSpeedMps =
    fix.speedMps >= STATIONARY_SPEED_MPS
      ? null
      : deriveSpeedMps(fixes, index, hasSpeedSource && fix.speedMps !== null);
  const isSpeedMeasured = fix.speedMps > 0 && !derivedSpeedMps;
  const speedMps = isSpeedMeasured ? fix.speedMps : (derivedSpeedMps ?? fix.speedMps);
  const isStationary = speedMps !== null && speedMps < STATIONARY_SPEED_MPS;
  const headingDeg = isStationary ? null : fix.headingDeg || deriveHeadingDeg(fixes, index);
  return {
    lat: fix.lat,
    lon: fix.lon,
    recordedAt: fix.recordedAt,
    accuracyM: fix.accuracyM,
    altitudeM: fix.altitudeM,
    speedMps,
    headingDeg: headingDeg ?? previousSample?.headingDeg ?? null,
    isStationary,
    isSpeedMeasured,
    hasSpeedSource,
  };
}
