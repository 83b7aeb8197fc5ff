import * as parameters from './parameters.js';
import {
  computeDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../../../core/geo/sphere.js';

function computeSigmaM({ accuracyM }) {
  const receiverSigmaM =
    parameters.SIGMA_PER_ACCURACY * (accuracyM || parameters.DEFAULT_ACCURACY_M);
  return Math.sqrt(receiverSigmaM ** 2 + parameters.CENTERLINE_SIGMA_M ** 2);
}

/** Returns { travelM, variance }: the distance driven between two consecutive waypoints. */
function estimateTravel(from, to) {
  const durationS = (to.recordedAt - from.recordedAt) / 1000;
  const chordM = computeDistanceM(from, to);
  const chordVariance = (parameters.CHORD_SIGMA_FRACTION * chordM + computeSigmaM(to)) ** 2;
  if (from.speedMps != null && to.speedMps != null) {
    const variance =
      (parameters.SPEED_SIGMA_MPS * durationS) ** 2 +
      (parameters.ACCELERATION_DENSITY * durationS ** 3) / 12;
    const travelM = ((from.speedMps + to.speedMps) / 2) * durationS;
    if (variance < chordVariance) return { travelM, variance };
  }
  return { travelM: chordM, variance: chordVariance };
}

/** Returns { observations, odometerM } for the waypoints of one segment. */
export function createObservations(waypoints) {
  const odometerM = new Float64Array(waypoints.length);
  const observations = [];
  let previousIndex = 0;
  let travelVariance = 0;
  waypoints.forEach((waypoint, index) => {
    if (index > 0) {
      const travel = estimateTravel(waypoints[index - 1], waypoint);
      odometerM[index] = odometerM[index - 1] + travel.travelM;
      travelVariance += travel.variance;
    }
    const travelM = odometerM[index] - odometerM[previousIndex];
    const isEnd = index === 0 || index === waypoints.length - 1;
    if (!isEnd && travelM < parameters.OBSERVATION_SPACING_M) return;
    const durationS = (waypoint.recordedAt - waypoints[previousIndex].recordedAt) / 1000;
    const sigmaM = computeSigmaM(waypoint);
    observations.push({
      waypointIndex: index,
      lat: waypoint.lat,
      lon: waypoint.lon,
      lonScale: METERS_PER_DEGREE * Math.cos(waypoint.lat * RADIANS_PER_DEGREE),
      travelM,
      travelVariance,
      driftDecay: Math.exp(-durationS / parameters.DRIFT_TIME_S),
      driftVariance: sigmaM ** 2,
      noiseVariance: parameters.MIN_NOISE_SIGMA_M ** 2,
      radiusM: parameters.ROAD_RADIUS_M + parameters.ROAD_RADIUS_SIGMAS * sigmaM,
    });
    previousIndex = index;
    travelVariance = 0;
  });
  return { observations, odometerM };
}
