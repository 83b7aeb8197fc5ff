import { CandidateSet } from './candidates.js';
import * as parameters from './parameters.js';

const createOffRoadCandidate = (cost, previous) => ({
  cost,
  previous,
  step: null,
  prediction: null,
  state: null,
});

/**
 * Viterbi decoding with a beam. Returns the most likely candidate of each observation. One extra
 * state, whose `step` is null, stands for a bus that is on no mapped road.
 */
export function decodeObservations(observations, transitionSearch) {
  let candidates = [];
  let offRoad = createOffRoadCandidate(0, null);
  for (const observation of observations) {
    const exitCost = (candidates[0]?.cost ?? Infinity) + parameters.OFF_ROAD_SWITCH_COST;
    const nextOffRoad = createOffRoadCandidate(
      Math.min(offRoad.cost, exitCost) +
        parameters.OFF_ROAD_COST +
        parameters.OFF_ROAD_COST_PER_M * observation.travelM,
      exitCost < offRoad.cost ? candidates[0] : offRoad
    );
    const candidateSet = new CandidateSet(observation, nextOffRoad.cost);
    for (const source of candidates) {
      if (source.cost < candidateSet.maxCost) transitionSearch.addTransitions(source, candidateSet);
    }

    const entryCost = offRoad.previous ? parameters.OFF_ROAD_SWITCH_COST : 0;
    candidateSet.addNearbyCandidates(transitionSearch.network, offRoad, offRoad.cost + entryCost);
    candidates = candidateSet.listCandidates();
    offRoad = nextOffRoad;
  }

  const sequence = [];
  let candidate = candidates[0]?.cost < offRoad.cost ? candidates[0] : offRoad;
  for (; candidate.previous; candidate = candidate.previous) sequence.push(candidate);
  return sequence.reverse();
}
