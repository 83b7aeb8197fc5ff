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
const STANDARD_ERROR_FACTOR = 2.5;

/**
 * Fits a constant velocity to the fixes around `index` by least squares.
 * Returns { speedMps, minSpeedMps }; minSpeedMps discounts what scatter alone could explain.
 */
function fitSpeed(fixes, index, beforeCount, afterCount) {
  const origin = fixes[index];
  const lonScale = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const endIndex = Math.min(fixes.length - 1, index + afterCount);
  const sums = { count: 0, t: 0, x: 0, y: 0, tt: 0, tx: 0, ty: 0, squares: 0 };
  for (let fixIndex = Math.max(0, index - beforeCount); fixIndex <= endIndex; fixIndex++) {
    const fix = fixes[fixIndex];
    const intervalMs = fix.recordedAt - origin.recordedAt;
    if (Math.abs(intervalMs) > MAX_NEIGHBOR_INTERVAL_MS) continue;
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
  const variance = count > 2 ? Math.max(0, residual) / (2 * (count - 2) * timeSpread) : 0;
  return { speedMps, minSpeedMps: speedMps - STANDARD_ERROR_FACTOR * Math.sqrt(variance) };
}

/** Returns the mean speed between two fixes that are too far apart for fitSpeed, else Infinity. */
function computeGapSpeedMps(from, to) {
  const intervalMs = from && to ? to.recordedAt - from.recordedAt : 0;
  if (intervalMs <= MAX_NEIGHBOR_INTERVAL_MS) return Infinity;
  return (1000 * computeDistanceM(from, to)) / intervalMs;
}

/** Returns the speed at `index` from positions: 0 if stationary, null for a lone fix. */
function deriveSpeedMps(fixes, index, isZeroReported) {
  const fix = fixes[index];
  const gapSpeedMps = Math.min(
    computeGapSpeedMps(fixes[index - 1], fix),
    computeGapSpeedMps(fix, fixes[index + 1])
  );
  if (gapSpeedMps < STATIONARY_SPEED_MPS) return 0;

  const driftSpeedMps = Math.max(STATIONARY_SPEED_MPS, DRIFT_RATE_PER_S * fix.accuracyM);
  const isZeroPlausible =
    isZeroReported &&
    (fitSpeed(fixes, index, NEIGHBOR_COUNT, 0).minSpeedMps < 2 * driftSpeedMps ||
      fitSpeed(fixes, index, 0, NEIGHBOR_COUNT).minSpeedMps < 2 * driftSpeedMps);
  if (isZeroPlausible) return 0;

  const { speedMps, minSpeedMps } = fitSpeed(fixes, index, NEIGHBOR_COUNT, NEIGHBOR_COUNT);
  if (minSpeedMps < driftSpeedMps) return 0;
  return speedMps ?? (gapSpeedMps === Infinity ? null : gapSpeedMps);
}

/**
 * Returns the bearing ahead of the fix at `index`, or null if the vehicle hardly moves. It is
 * measured to the farthest neighbour, unless the next fix deviates by more than jitter explains.
 */
function deriveHeadingDeg(fixes, index) {
  const fix = fixes[index];
  const farFix = fixes[Math.min(fixes.length - 1, index + NEIGHBOR_COUNT)];
  if (computeDistanceM(fix, farFix) < fix.accuracyM) return null;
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
 * Android reports an unknown speed or heading as 0, so 0 is checked against the positions.
 */
export function estimateMotion(fixes, index, previousSample) {
  const fix = fixes[index];
  const isSpeedMeasured = fix.speedMps > 0;
  const hasSpeedSource =
    previousSample?.hasSpeedSource ||
    fixes.slice(index, index + NEIGHBOR_COUNT + 1).some(({ speedMps }) => speedMps > 0);
  const speedMps = isSpeedMeasured
    ? fix.speedMps
    : (deriveSpeedMps(fixes, index, hasSpeedSource && fix.speedMps === 0) ?? fix.speedMps);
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
