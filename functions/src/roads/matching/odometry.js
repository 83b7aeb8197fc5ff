import { median } from 'es-toolkit';

import * as parameters from './parameters.js';
import { computeDistanceM } from '../../../../core/geo/sphere.js';

const CALIBRATION_DISTANCE_M = 150;
const MAX_INTEGRATION_INTERVAL_S = 12;
const MIN_CALIBRATION_COUNT = 5;
const MAX_SPEED_SCALE_ERROR = 0.3;

export const computeIntervalS = (from, to) => (to.recordedAt - from.recordedAt) / 1000;

/** Returns the trapezoidal integral of the speed: NaN for an unknown speed or a long interval. */
function integrateSpeedM(from, to) {
  const intervalS = computeIntervalS(from, to);
  if (intervalS === 0 || intervalS > MAX_INTEGRATION_INTERVAL_S) return NaN;
  return (((from.speedMps ?? NaN) + (to.speedMps ?? NaN)) / 2) * intervalS;
}

/**
 * Returns the factor that makes the speeds of `waypoints` agree with their positions, or NaN if
 * the speeds are unusable. Real receivers are off by a few percent.
 */
export function estimateSpeedScale(waypoints) {
  const ratios = [];
  let start = waypoints[0];
  let integralM = 0;
  for (let index = 1; index < waypoints.length; index++) {
    const from = waypoints[index - 1];
    const to = waypoints[index];
    integralM += integrateSpeedM(from, to);
    if (integralM >= 0) {
      const distanceM = computeDistanceM(start, to);
      if (distanceM < CALIBRATION_DISTANCE_M) continue;
      ratios.push(integralM / distanceM);
    }
    start = to;
    integralM = 0;
  }
  const ratio = ratios.length < MIN_CALIBRATION_COUNT ? 1 : median(ratios);
  return Math.abs(ratio - 1) <= MAX_SPEED_SCALE_ERROR ? 1 / ratio : NaN;
}

/**
 * Returns { travelM, variance, maxTravelM } of the distance driven between consecutive waypoints.
 * Over a short interval the speeds measure it best, because they do not drift with the positions.
 */
export function estimateTravel(from, to, speedScale, positionSigmaM) {
  const intervalS = computeIntervalS(from, to);
  const chordM = computeDistanceM(from, to);
  const chordVariance =
    (parameters.CHORD_SIGMA_FRACTION * chordM + Math.min(chordM, positionSigmaM)) ** 2;
  const integralM = speedScale * integrateSpeedM(from, to);
  const integralVariance =
    intervalS *
    (parameters.ODOMETER_DENSITY + (parameters.ACCELERATION_DENSITY * intervalS ** 2) / 12);
  const isIntegralBetter = integralM >= 0 && integralVariance < chordVariance;
  return {
    travelM: isIntegralBetter ? integralM : chordM,
    variance: isIntegralBetter ? integralVariance : chordVariance,
    maxTravelM: Math.min(
      chordM * parameters.MAX_DETOUR_FACTOR + parameters.MAX_DETOUR_M,
      chordM + parameters.MAX_DETOUR_SPEED_MPS * intervalS
    ),
  };
}
