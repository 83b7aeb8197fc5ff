import { median } from 'es-toolkit';

import { computeIntervalS, createOdometer, createTravel } from './odometry.js';
import * as parameters from './parameters.js';
import {
  METERS_PER_DEGREE,
  projectOntoEdge,
  RADIANS_PER_DEGREE,
  wrapAngleDeg,
} from '../../../../core/geo/sphere.js';
import { DEFAULT_ACCURACY_M } from '../../../../core/recording/createFixFilter.js';

const MIN_NOISE_SAMPLE_COUNT = 5;
const MAX_NOISE_SAMPLE_COUNT = 50;
// For Gaussian noise, the median deviation from the line between two neighbours is 0.83 sigma.
const SIGMA_PER_MEDIAN_DEVIATION = 1.2;

export const computeEastM = (from, observation) =>
  wrapAngleDeg(observation.lon - from.lon) * observation.lonScale;
export const computeNorthM = (from, observation) =>
  (observation.lat - from.lat) * METERS_PER_DEGREE;

function computeSigmaM(waypoint) {
  const accuracyM = waypoint.accuracyM > 0 ? waypoint.accuracyM : DEFAULT_ACCURACY_M;
  const sigmaM = parameters.SIGMA_PER_ACCURACY * Math.min(accuracyM, parameters.MAX_ACCURACY_M);
  return Math.sqrt(sigmaM ** 2 + parameters.CENTERLINE_SIGMA_M ** 2);
}

/** The recorder gives DEFAULT_ACCURACY_M to a fix without an accuracy, so that value bounds nothing. */
function computeDegradedSigmaM({ accuracyM }) {
  const isReported = accuracyM > 0 && accuracyM !== DEFAULT_ACCURACY_M;
  const sigmaM = isReported ? parameters.DEGRADED_SIGMA_PER_ACCURACY * accuracyM : Infinity;
  return Math.min(sigmaM, parameters.MAX_DEGRADED_SIGMA_M);
}

/** Estimates the uncorrelated position error, which depends on how much the receiver smooths. */
function estimateNoiseSigmaM(waypoints) {
  const deviationsM = [];
  const stride = Math.ceil(waypoints.length / MAX_NOISE_SAMPLE_COUNT);
  for (let index = 1; index < waypoints.length - 1; index += stride) {
    const { distanceM } = projectOntoEdge(
      waypoints[index],
      waypoints[index - 1],
      waypoints[index + 1]
    );
    deviationsM.push(distanceM);
  }
  const deviationM = deviationsM.length < MIN_NOISE_SAMPLE_COUNT ? 0 : median(deviationsM);
  return Math.max(parameters.MIN_NOISE_SIGMA_M, SIGMA_PER_MEDIAN_DEVIATION * deviationM);
}

/** Returns whether `waypoint` adds nothing to a short line from the observation `from` to `next`. */
function isOnStraight(from, waypoint, next) {
  if (computeIntervalS(from, next) > parameters.STRAIGHT_INTERVAL_S) return false;
  const lineX = computeEastM(next, from);
  const lineY = computeNorthM(next, from);
  const x = computeEastM(waypoint, from);
  const y = computeNorthM(waypoint, from);
  const lengthM = Math.sqrt(lineX * lineX + lineY * lineY);
  const alongM = (x * lineX + y * lineY) / lengthM;
  return (
    alongM > 0 &&
    alongM < lengthM &&
    lengthM <= parameters.STRAIGHT_SPACING_M &&
    Math.abs(x * lineY - y * lineX) <= parameters.STRAIGHT_TOLERANCE_M * lengthM
  );
}

/** Sets how the track reached each observation: `chordM`, `turn` in right angles, `followsLayover`. */
function addTurns(observations) {
  let previousEastM = 0;
  let previousNorthM = 0;
  observations[0].chordM = 0;
  observations[0].turn = 0;
  for (let index = 1; index < observations.length; index++) {
    const from = observations[index - 1];
    const to = observations[index];
    const eastM = computeEastM(from, to);
    const northM = computeNorthM(from, to);
    to.chordM = Math.sqrt(eastM * eastM + northM * northM);
    to.followsLayover =
      from.intervalS >= parameters.LAYOVER_S && from.chordM < parameters.OBSERVATION_SPACING_M;
    const cosine = (eastM * previousEastM + northM * previousNorthM) / (from.chordM * to.chordM);
    to.turn = cosine < 1 ? Math.sqrt(1 - cosine) : 0;
    const cornerVariance = (parameters.CORNER_SIGMA_M * to.turn) ** 2;
    if (!from.isTravelFromSpeeds) from.travelVariance += cornerVariance;
    if (!to.isTravelFromSpeeds) to.travelVariance += cornerVariance;
    previousEastM = eastM;
    previousNorthM = northM;
  }
}

/**
 * Returns { observations, odometerM } for the waypoints of one segment. `odometerM` holds the
 * estimated distance driven up to each waypoint. An observation is a waypoint that adds to the
 * previous observation, with the travel since then and the parameters of its position error.
 */
export function createObservations(waypoints) {
  const noiseSigmaM = estimateNoiseSigmaM(waypoints);
  const addTravel = createOdometer(waypoints, noiseSigmaM);
  const odometerM = new Float64Array(waypoints.length);
  const observations = [];
  let previousIndex = 0;
  let travel = createTravel();
  let driftSigmaM = computeSigmaM(waypoints[0]);
  for (let index = 0; index < waypoints.length; index++) {
    const waypoint = waypoints[index];
    const sigmaM = computeSigmaM(waypoint);
    if (index > 0) odometerM[index] = odometerM[index - 1] + addTravel(travel, index, sigmaM);
    const travelM = odometerM[index] - odometerM[previousIndex];
    const intervalS = computeIntervalS(waypoints[previousIndex], waypoint);
    const isClose =
      travelM < parameters.OBSERVATION_SPACING_M && intervalS < parameters.OBSERVATION_INTERVAL_S;
    const isInner = index > 0 && index < waypoints.length - 1;
    if (isInner && (isClose || isOnStraight(observations.at(-1), waypoint, waypoints[index + 1]))) {
      continue;
    }

    // Drift grows slowly, so a sudden loss of accuracy is noise in that fix alone.
    const driftDecay = Math.exp(-intervalS / parameters.DRIFT_TIME_S);
    const transientSigmaM = Math.max(0, sigmaM - driftSigmaM) * driftDecay;
    driftSigmaM = sigmaM - transientSigmaM;
    observations.push({
      waypointIndex: index,
      timeS: computeIntervalS(waypoints[0], waypoint),
      intervalS,
      recordedAt: waypoint.recordedAt,
      lat: waypoint.lat,
      lon: waypoint.lon,
      lonScale: METERS_PER_DEGREE * Math.cos(waypoint.lat * RADIANS_PER_DEGREE),
      // With 0 in place of NaN, V8 would convert each observation when addTurns stores a fraction.
      chordM: NaN,
      turn: NaN,
      followsLayover: false,
      travelM,
      travelVariance: travel.variance,
      maxTravelM: travel.maxTravelM,
      jumpM: travel.jumpM,
      isTravelFromSpeeds: travel.isFromSpeeds,
      sigmaM,
      degradedSigmaM: computeDegradedSigmaM(waypoint),
      driftDecay,
      driftVariance: driftSigmaM ** 2,
      // In a sparse track, the estimate measures the bends of the road instead.
      noiseVariance: Math.min(noiseSigmaM, sigmaM) ** 2 + transientSigmaM ** 2,
    });
    previousIndex = index;
    travel = createTravel();
  }
  addTurns(observations);
  return { observations, odometerM };
}
