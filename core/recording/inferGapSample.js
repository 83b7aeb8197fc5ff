import { computeDistanceM } from '../geo/sphere.js';

const MIN_GAP_MS = 3000;
const MAX_BRIEF_GAP_MS = 10000;
const MAX_GAP_MS = 60000;
const MAX_GAP_DISTANCE_M = 200;
const ACCELERATION_MPS2 = 1;
const MIN_MOVING_SPEED_MPS = 2;
const CRUISE_SPEED_MPS = 10;

/** Returns how long a bus takes over `distanceM`, between a standstill and `endSpeedMps`. */
function estimateTravelMs(distanceM, endSpeedMps) {
  const reachableSpeedMps = Math.sqrt(2 * ACCELERATION_MPS2 * distanceM);
  const speedMps = Math.min(endSpeedMps, reachableSpeedMps);
  const peakSpeedMps = Math.min(
    Math.max(CRUISE_SPEED_MPS, speedMps),
    Math.hypot(reachableSpeedMps, speedMps) / Math.SQRT2
  );
  const lagM = (peakSpeedMps ** 2 + (peakSpeedMps - speedMps) ** 2) / (2 * ACCELERATION_MPS2);
  return Math.round((1000 * (distanceM + lagM)) / (peakSpeedMps || 1));
}

/**
 * If the vehicle halted or pulled away in a short gap between the samples `from` and `to`, returns
 * a stationary sample at the estimated time of that event. Otherwise returns null.
 */
export function inferGapSample(from, to) {
  const gapMs = from ? to.recordedAt - from.recordedAt : 0;
  if (gapMs < MIN_GAP_MS || gapMs > MAX_GAP_MS || from.isStationary === to.isStationary) {
    return null;
  }
  const distanceM = computeDistanceM(from, to);
  const { speedMps, isSpeedMeasured } = from.isStationary ? to : from;
  // Over a few seconds the distance is mostly noise, so the bus is taken to brake or accelerate only.
  const isBrief = gapMs <= MAX_BRIEF_GAP_MS && isSpeedMeasured;
  if (!isBrief && speedMps < MIN_MOVING_SPEED_MPS) return null;
  const travelMs = isBrief
    ? Math.round((1000 * speedMps) / ACCELERATION_MPS2)
    : estimateTravelMs(distanceM, speedMps);
  if (distanceM > MAX_GAP_DISTANCE_M || travelMs === 0 || travelMs >= gapMs) return null;
  return from.isStationary
    ? { ...from, recordedAt: to.recordedAt - travelMs }
    : { ...to, recordedAt: from.recordedAt + travelMs };
}
