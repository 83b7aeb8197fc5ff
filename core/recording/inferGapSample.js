import { computeDistanceM } from '../geo/sphere.js';

const MIN_GAP_MS = 5000;
const MAX_GAP_MS = 60000;
const MAX_GAP_DISTANCE_M = 200;
const ACCELERATION_MPS2 = 1;
const MIN_MOVING_SPEED_MPS = 2;
const CRUISE_SPEED_MPS = 10;

/** Returns how long a bus takes over `distanceM` that start or end at a standstill. */
function estimateTravelMs(distanceM) {
  const speedMps = Math.min(CRUISE_SPEED_MPS, Math.sqrt(2 * ACCELERATION_MPS2 * distanceM));
  return Math.round(1000 * (distanceM / (speedMps || 1) + speedMps / (2 * ACCELERATION_MPS2)));
}

/**
 * If the vehicle halted or pulled away in a short gap between the samples `from` and `to`, returns
 * a stationary sample at the estimated time of that event. Otherwise returns null.
 */
export function inferGapSample(from, to) {
  const gapMs = from ? to.recordedAt - from.recordedAt : 0;
  if (gapMs < MIN_GAP_MS || gapMs > MAX_GAP_MS || from.isStationary === to.isStationary)
    return null;
  const distanceM = computeDistanceM(from, to);
  const travelMs = estimateTravelMs(distanceM);
  const { isSpeedMeasured, speedMps } = from.isStationary ? to : from;
  if (!isSpeedMeasured || speedMps < MIN_MOVING_SPEED_MPS) return null;
  if (distanceM > MAX_GAP_DISTANCE_M || travelMs === 0 || travelMs >= gapMs) return null;
  return from.isStationary
    ? { ...from, recordedAt: to.recordedAt - travelMs }
    : { ...to, recordedAt: from.recordedAt + travelMs };
}
