import { CandidateSet, createOffRoadCandidate } from './candidates.js';
import * as parameters from './parameters.js';
import { computeOffRoadTravelCost, TransitionSearch } from './transitions.js';
import { HttpError } from '../../http/HttpError.js';

const WIDENING_WINDOW_LENGTH = 3;
const REWIND_LENGTH = 7;
// Across a long outage, only the cheapest candidates are worth a search of their own.
const MAX_EVALUATIONS_PER_OBSERVATION = 5000;
// A noisy city ride takes about 1,000 a kilometre.
const MAX_EVALUATIONS_PER_TRACK = 6e6;

function traceCandidates(lastCandidate) {
  const candidates = [];
  for (let candidate = lastCandidate; candidate.previous; candidate = candidate.previous) {
    candidates.push(candidate);
  }
  return candidates.reverse();
}

/** Viterbi decoding, with a beam, of the segments of one track. */
export class Decoder {
  constructor(network, maxEvaluationCount = MAX_EVALUATIONS_PER_TRACK) {
    this.network = network;
    this.maxEvaluationCount = maxEvaluationCount;
    this.transitionSearch = new TransitionSearch(network);
    this.evaluationCount = 0;
  }

  /**
   * Returns the most likely candidate of each observation. The beam is narrow while it explains
   * the observations. When it does not, the last few are decoded once more with the wide beam,
   * which admits rare manoeuvres such as U-turns and wrong-way travel.
   */
  decodeObservations(observations) {
    // Set i belongs to observation i - 1.
    const sets = [new CandidateSet(null, createOffRoadCandidate(0, null), 0)];
    let lastWideIndex = 1;
    for (let index = 1; index <= observations.length; index++) {
      const isWide = index <= lastWideIndex;
      const beamWidth = isWide ? parameters.WIDE_BEAM_WIDTH : parameters.NARROW_BEAM_WIDTH;
      sets[index] = this.createNextSet(sets[index - 1], observations[index - 1], beamWidth);
      const expiredIndex = index - REWIND_LENGTH - WIDENING_WINDOW_LENGTH;
      if (expiredIndex > 0) sets[expiredIndex] = null;

      const windowStart = sets[Math.max(0, index - WIDENING_WINDOW_LENGTH)];
      if (sets[index].best.cost - windowStart.best.cost <= parameters.WIDENING_COST) continue;
      const keptIndex = isWide ? index : Math.max(lastWideIndex, index - REWIND_LENGTH);
      lastWideIndex = Math.max(lastWideIndex, index + 1);
      index = keptIndex;
    }
    return traceCandidates(sets.at(-1).best);
  }

  createNextSet(previousSet, observation, beamWidth) {
    const { offRoad } = previousSet;
    const sources = previousSet.listCandidates();
    const exitCost =
      sources.length > 0 ? sources[0].cost + parameters.OFF_ROAD_SWITCH_COST : Infinity;
    const travelCost = computeOffRoadTravelCost(
      previousSet.observation ?? observation,
      observation
    );
    const nextOffRoad = createOffRoadCandidate(
      Math.min(offRoad.cost, exitCost) + travelCost + parameters.OFF_ROAD_COST,
      exitCost < offRoad.cost ? sources[0] : offRoad
    );

    const set = new CandidateSet(observation, nextOffRoad, beamWidth);
    for (const source of sources) {
      if (set.evaluationCount > MAX_EVALUATIONS_PER_OBSERVATION) break;
      if (source.cost < set.maxCost) this.transitionSearch.addTransitions(source, set);
    }
    const entryCost = offRoad.previous
      ? offRoad.cost + travelCost + parameters.OFF_ROAD_SWITCH_COST
      : 0;
    set.addNearbyCandidates(this.network, offRoad, entryCost);

    this.evaluationCount += set.evaluationCount;
    if (this.evaluationCount > this.maxEvaluationCount) {
      const message = `track needs more than ${this.maxEvaluationCount} candidate evaluations`;
      throw new HttpError(413, 'TRACK_TOO_COMPLEX', message);
    }
    return set;
  }
}
