import { correctState, createPriorState } from './driftFilter.js';
import * as parameters from './parameters.js';
import { computeRouteCost, getEndM, startRoute } from './routeSteps.js';

const OUTLIER_VARIANCE = parameters.OUTLIER_SIGMA_M ** 2;
const MAX_OUTLIER_RESIDUAL_COST = 6;
const MAX_IGNORED_DISTANCE_M = 70;
// Finding an edge by position takes as long as this many evaluations.
const EVALUATIONS_PER_FOUND_EDGE = 3;
const MAX_DRIFT_M = parameters.DEGRADED_RADIUS_SIGMAS * parameters.MAX_DEGRADED_SIGMA_M;

/**
 * Returns a hidden state. `previous` is a candidate of the previous observation, `model` is an error
 * model, `step` ends the route, `prediction` and `state` are the drift filter's before and after the
 * observation, and `outlierStartS` is the time since which the observations have been outliers.
 */
function createCandidate(cost, previous, model, step, prediction, state, outlierStartS) {
  return { cost, previous, model, step, prediction, state, outlierStartS };
}

/** Returns the candidate of a bus that is on no mapped road. */
export const createOffRoadCandidate = (cost, previous) =>
  createCandidate(cost, previous, null, null, null, null, null);

/** A reflection is unlikely where the fixes are accurate and do not jump. */
const computeOutlierStartCost = ({ jumpM, degradedSigmaM }) =>
  parameters.OUTLIER_START_COST *
  Math.max(1, parameters.OUTLIER_SIGMA_M / Math.max(jumpM, degradedSigmaM));

function computeOutlierCost({ outlierStartS }, observation) {
  const { timeS, travelM } = observation;
  const isRepeated =
    outlierStartS !== null && timeS - outlierStartS <= parameters.MAX_OUTLIER_DURATION_S;
  // Ignoring a stretch of fixes must cost as much as leaving the roads there, or a detour around a
  // missing road would pass as a reflection.
  const ignoredM = Math.min(travelM, MAX_IGNORED_DISTANCE_M);
  const cost = parameters.OFF_ROAD_COST + parameters.OFF_ROAD_COST_PER_M * ignoredM;
  return isRepeated ? cost : cost + computeOutlierStartCost(observation);
}

export const computeCrossTrackM = (state, edge) =>
  Math.abs(state.driftX * edge.unitY - state.driftY * edge.unitX);

const computeAlongTrackM = (state, edge) =>
  Math.abs(state.driftX * edge.unitX + state.driftY * edge.unitY);

/** Returns whether `candidate` waits at a node without a junction, behind a cheaper candidate. */
function isTrailing({ cost, step, state }, candidates) {
  if (state.offsetM < getEndM(step) || step.edge.to.edges?.length !== 2) return false;
  return candidates.some((other) => other.cost < cost && other.step.parent?.edge === step.edge);
}

/**
 * The candidates of one observation: `offRoad`, and those inside the beam that are the cheapest of
 * their edge and error model. Searches end once it has evaluated `maxEvaluationCount` candidates.
 */
export class CandidateSet {
  constructor(observation, offRoad, beamWidth, maxEvaluationCount) {
    this.observation = observation;
    this.offRoad = offRoad;
    this.beamWidth = beamWidth;
    this.candidates = [];
    this.best = offRoad;
    /** The lowest cost that is outside the beam. */
    this.maxCost = offRoad.cost + parameters.OFF_ROAD_SWITCH_COST + beamWidth;
    this.evaluationCount = 0;
    this.maxEvaluationCount = maxEvaluationCount;
  }

  /** Returns whether a candidate that costs at least `cost` could still be added. */
  canAdd(cost) {
    return cost < this.maxCost && this.evaluationCount < this.maxEvaluationCount;
  }

  /** Adds a candidate on the edge of `step` unless it is too costly; returns whether it did. */
  addCandidate(previous, model, step, prediction) {
    const { observation, candidates } = this;
    this.evaluationCount++;
    let index = 0;
    while (
      index < candidates.length &&
      (candidates[index].step.edge !== step.edge || candidates[index].model !== model)
    ) {
      index++;
    }
    const maxCost =
      index < candidates.length ? Math.min(this.maxCost, candidates[index].cost) : this.maxCost;
    const maxStateCost = maxCost - step.entryCost;
    // At the start of a newly entered edge, the end of the edge before is as good a candidate.
    const isEntered = step.parent !== null && step !== previous.step;

    let state = correctState(
      prediction,
      step,
      isEntered,
      observation,
      observation.noiseVariance,
      maxStateCost
    );
    const radiusM =
      model.radiusM * (step.edge.isWrongWay ? parameters.WRONG_WAY_RADIUS_FRACTION : 1);
    if (state && computeCrossTrackM(state, step.edge) > radiusM) state = null;
    const outlierCost = computeOutlierCost(previous, observation);
    const maxOutlierCost = Math.min(
      prediction.cost + MAX_OUTLIER_RESIDUAL_COST,
      (state ? state.cost : maxStateCost) - outlierCost
    );
    const outlierState = correctState(
      prediction,
      step,
      isEntered,
      observation,
      OUTLIER_VARIANCE,
      maxOutlierCost
    );
    if (outlierState) {
      state = outlierState;
      state.cost += outlierCost;
    }

    // Unlimited drift would explain any distance beyond the end of a road.
    if (!state || computeAlongTrackM(state, step.edge) > MAX_DRIFT_M) return false;
    const cost = state.cost + computeRouteCost(step, state.offsetM);
    if (cost >= maxCost) return false;
    const outlierStartS = outlierState && (previous.outlierStartS ?? observation.timeS);
    candidates[index] = createCandidate(
      cost,
      previous,
      model,
      step,
      prediction,
      state,
      outlierStartS
    );
    if (cost < this.best.cost) this.best = candidates[index];
    this.maxCost = Math.min(this.maxCost, cost + this.beamWidth);
    return true;
  }

  /** Starts a route at `cost` on each edge near the observation. */
  addNearbyCandidates(network, previous, model, cost) {
    if (!this.canAdd(cost)) return;
    for (const { edge, fraction } of network.findEdges(this.observation, model.radiusM)) {
      this.evaluationCount += EVALUATIONS_PER_FOUND_EDGE;
      const offsetM = fraction * edge.lengthM;
      const prior = createPriorState(cost, offsetM, model);
      this.addCandidate(previous, model, startRoute(edge, offsetM), prior);
    }
  }

  /** Returns the candidates on roads that are inside the beam, cheapest first. */
  listCandidates() {
    if (this.candidates.length <= 1) return this.candidates;
    const isWide = this.beamWidth >= parameters.WIDE_BEAM_WIDTH;
    return this.candidates
      .filter((candidate) => candidate.cost < this.maxCost)
      .filter((candidate) => isWide || !isTrailing(candidate, this.candidates))
      .sort((first, second) => first.cost - second.cost)
      .slice(0, parameters.MAX_CANDIDATE_COUNT);
  }
}
