import { correctState, createPriorState } from './driftFilter.js';
import * as parameters from './parameters.js';
import { computeRouteCost, startRoute } from './routeSteps.js';

/**
 * The hidden states of one observation: for each edge, the cheapest way to be on it.
 * Candidate: { cost, previous, step, prediction, state }, where `step` is its route and `previous`
 * is a candidate of the previous observation.
 */
export class CandidateSet {
  constructor(observation, offRoadCost) {
    this.observation = observation;
    this.candidatesByEdge = new Map();
    /** Candidates at or above this cost are outside the beam. */
    this.maxCost = offRoadCost + parameters.OFF_ROAD_SWITCH_COST;
  }

  /** Adds a candidate on the last edge of a route, unless it is outside the beam or dominated. */
  addCandidate(previous, step, prediction) {
    const { observation } = this;
    const maxCost = Math.min(this.maxCost, this.candidatesByEdge.get(step.edge)?.cost ?? Infinity);
    const maxStateCost = maxCost - step.entryCost;
    let state = correctState(
      prediction,
      step,
      observation,
      observation.noiseVariance,
      maxStateCost
    );
    if (state && state.driftX ** 2 + state.driftY ** 2 > observation.radiusM ** 2) state = null;

    const maxOutlierCost = (state?.cost ?? maxStateCost) - parameters.OUTLIER_COST;
    if (prediction.cost < maxOutlierCost) {
      const variance = parameters.OUTLIER_SIGMA_M ** 2;
      const outlierState = correctState(prediction, step, observation, variance, maxOutlierCost);
      if (outlierState) {
        state = outlierState;
        state.cost += parameters.OUTLIER_COST;
      }
    }
    if (!state) return;

    const cost = state.cost + computeRouteCost(step, state.offsetM);
    if (cost >= maxCost) return;
    this.candidatesByEdge.set(step.edge, { cost, previous, step, prediction, state });
    this.maxCost = Math.min(this.maxCost, cost + parameters.BEAM_WIDTH);
  }

  /** Adds a new route, starting at `cost`, on each edge near the observation. */
  addNearbyCandidates(network, previous, cost) {
    if (cost >= this.maxCost) return;
    const { observation } = this;
    for (const { edge, fraction } of network.findEdges(observation, observation.radiusM)) {
      const prior = createPriorState(cost, fraction * edge.lengthM, observation);
      this.addCandidate(previous, startRoute(edge), prior);
    }
  }

  /** Returns the candidates inside the beam, cheapest first. */
  listCandidates() {
    const candidates = [];
    for (const candidate of this.candidatesByEdge.values()) {
      if (candidate.cost < this.maxCost) candidates.push(candidate);
    }
    return candidates
      .sort((first, second) => first.cost - second.cost)
      .slice(0, parameters.MAX_HYPOTHESIS_COUNT);
  }
}
