import { median } from 'es-toolkit';

import * as parameters from './parameters.js';
import { computeDistanceM } from '../../../../core/geo/sphere.js';

const CALIBRATION_DISTANCE_M = 150;
const MAX_INTEGRATION_INTERVAL_S = 12;
const MIN_CALIBRATION_COUNT = 5;
const MAX_SPEED_SCALE_ERROR = 0.3;

export const computeIntervalS = (from, to) => (to.recordedAt - from.recordedAt) / 1000;

/** Returns the trapezoidal integral of the speed: NaN for an unknown speed or a long interval. */
function integrateSpeedM(from, to, intervalS) {
  if (intervalS === 0 || intervalS > MAX_INTEGRATION_INTERVAL_S) return NaN;
  return (((from.speedMps ?? NaN) + (to.speedMps ?? NaN)) / 2) * intervalS;
}

/**
 * Returns the factor that makes the speeds of `waypoints` agree with their positions, or NaN if
 * the speeds are unusable. Real receivers are off by a few percent.
 */
function estimateSpeedScale(waypoints, integralsM) {
  const ratios = [];
  let start = waypoints[0];
  let integralM = 0;
  for (let index = 1; index < waypoints.length; index++) {
    const to = waypoints[index];
    integralM += integralsM[index];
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

/** Returns the variance of the distance driven, given only the straight line `chordM`. */
function computeChordVariance(chordM, intervalS, driftSigmaM, noiseSigmaM) {
  const bendFraction =
    parameters.BEND_SIGMA_FRACTION * Math.min(1, intervalS / parameters.BEND_TIME_S);
  const driftFraction = 1 - Math.exp(-intervalS / parameters.DRIFT_TIME_S);
  const errorVariance = 2 * (noiseSigmaM ** 2 + driftFraction * driftSigmaM ** 2);
  return (bendFraction * chordM) ** 2 + Math.min(chordM ** 2, errorVariance);
}

/**
 * Returns the sums that describe an estimated distance, before any is driven. `jumpM` is the part of
 * the straight lines that the pace before and after cannot explain.
 */
export const createTravel = () => ({ variance: 0, maxTravelM: 0, jumpM: 0, isFromSpeeds: true });

/**
 * Returns addTravel(travel, index, driftSigmaM), which returns the distance driven to
 * waypoints[index] from the one before, and adds to the sums of `travel`. Speeds measure the
 * distance best, because they do not drift with the positions.
 */
export function createOdometer(waypoints, noiseSigmaM) {
  const intervalsS = new Float64Array(waypoints.length);
  const integralsM = new Float64Array(waypoints.length);
  const chordsM = new Float64Array(waypoints.length);
  const chordSpeedsMps = new Float64Array(waypoints.length + 1);
  for (let index = 1; index < waypoints.length; index++) {
    const from = waypoints[index - 1];
    const to = waypoints[index];
    const intervalS = computeIntervalS(from, to);
    intervalsS[index] = intervalS;
    integralsM[index] = integrateSpeedM(from, to, intervalS);
    chordsM[index] = computeDistanceM(from, to);
    chordSpeedsMps[index] = chordsM[index] / (intervalS || 1);
  }
  const speedScale = estimateSpeedScale(waypoints, integralsM);

  return function addTravel(travel, index, driftSigmaM) {
    const intervalS = intervalsS[index];
    const chordM = chordsM[index];
    const adjacentSpeedMps = Math.max(chordSpeedsMps[index - 1], chordSpeedsMps[index + 1]);
    const jumpM = Math.max(0, chordM - adjacentSpeedMps * intervalS);
    const integralM = speedScale * integralsM[index];
    const isFromSpeeds = integralM >= 0 && chordM > 0;
    travel.variance += isFromSpeeds
      ? parameters.ODOMETER_DENSITY * intervalS +
        (parameters.ACCELERATION_DENSITY * intervalS ** 3) / 12
      : computeChordVariance(chordM, intervalS, driftSigmaM, noiseSigmaM) + jumpM ** 2;
    travel.maxTravelM += Math.min(
      chordM * parameters.MAX_DETOUR_FACTOR + parameters.MAX_DETOUR_M,
      chordM + parameters.MAX_DETOUR_SPEED_MPS * intervalS
    );
    travel.jumpM += jumpM;
    travel.isFromSpeeds &&= isFromSpeeds;
    return isFromSpeeds ? integralM : chordM;
  };
}
