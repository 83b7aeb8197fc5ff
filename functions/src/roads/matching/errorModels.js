// The position error of an observation, in normal and in degraded reception. An error model is
// { isDegraded, cost, travelVariance, driftDecay, driftVariance, radiusM }. `cost` is charged for
// each observation, and a fix further than `radiusM` beside a road is not on it.
import * as parameters from './parameters.js';

// Limits the influence of one observation on the variance scale to that of three sigmas.
const MAX_VARIANCE_RATIO = 9;

/** `varianceScale` is the observed drift variance over the one that the accuracies imply. */
export function createNormalModel(observation, varianceScale) {
  const { MIN_VARIANCE_SCALE, MAX_VARIANCE_SCALE } = parameters;
  const scale = Math.max(MIN_VARIANCE_SCALE, Math.min(varianceScale, MAX_VARIANCE_SCALE));
  return {
    isDegraded: false,
    cost: 0,
    travelVariance: observation.travelVariance,
    driftDecay: observation.driftDecay,
    driftVariance: observation.driftVariance * scale,
    radiusM: parameters.ROAD_RADIUS_M + parameters.ROAD_RADIUS_SIGMAS * observation.sigmaM,
  };
}

export function createDegradedModel(observation) {
  const { degradedSigmaM, intervalS, isTravelFromSpeeds, travelM } = observation;
  const driftVariance = Math.max(degradedSigmaM ** 2, observation.driftVariance);
  const driftDecay = Math.exp(-intervalS / parameters.DEGRADED_DRIFT_TIME_S);
  const chordErrorVariance = isTravelFromSpeeds ? 0 : 2 * (1 - driftDecay) * driftVariance;
  return {
    isDegraded: true,
    cost: parameters.DEGRADED_COST + parameters.DEGRADED_COST_PER_M * travelM,
    travelVariance: observation.travelVariance + chordErrorVariance,
    driftDecay,
    driftVariance,
    radiusM: parameters.DEGRADED_RADIUS_SIGMAS * degradedSigmaM,
  };
}

/** Returns the cost of continuing the candidate `source` under `model`. */
export function computeModelCost(source, model) {
  const isStart = model.isDegraded && !source.model?.isDegraded;
  return isStart ? model.cost + parameters.DEGRADED_START_COST : model.cost;
}

/** Returns `varianceScale` after an observation whose drift across its road is `crossTrackM`. */
export function updateVarianceScale(varianceScale, observation, crossTrackM) {
  const ratio = Math.min(MAX_VARIANCE_RATIO, crossTrackM ** 2 / observation.driftVariance);
  return varianceScale + (ratio - varianceScale) / parameters.VARIANCE_WINDOW_LENGTH;
}
