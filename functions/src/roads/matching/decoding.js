import { CandidateSet, computeCrossTrackM, createOffRoadCandidate } from './candidates.js';
import {
  computeModelCost,
  createDegradedModel,
  createNormalModel,
  updateVarianceScale,
} from './errorModels.js';
import * as parameters from './parameters.js';
import { computeOffRoadTravelCost, TransitionSearch } from './transitions.js';

// The levels of search effort. On a rise, the last `rewindLength` observations are decoded again.
const SEARCH_LEVELS = [
  { beamWidth: parameters.NARROW_BEAM_WIDTH, rewindLength: 0 },
  { beamWidth: parameters.WIDE_BEAM_WIDTH, rewindLength: 7 },
  { beamWidth: parameters.RECOVERY_BEAM_WIDTH, rewindLength: 25 },
];
const [NARROW_LEVEL, WIDE_LEVEL, RECOVERY_LEVEL] = SEARCH_LEVELS.keys();
const COST_WINDOW_LENGTH = 3;
// One rewind can lead to another, but not beyond this many sets.
const RETAINED_SET_COUNT = 200;
// The turn, in right angles, that noise alone gives a straight track.
const NOISE_TURN = 0.07;

// The work limit, in candidate evaluations. A noisy city ride takes about 30 a waypoint.
const BASE_EVALUATION_COUNT = 100000;
const EVALUATIONS_PER_WAYPOINT = 1000;
const MAX_EVALUATION_COUNT = 6e6;
// Across a long outage, only the cheapest candidates are worth a search of their own.
const MAX_EVALUATIONS_FOR_NEW_SEARCH = 5000;

function isPoorMatch({ step, model, state }, observation) {
  if (!step || step.edge.isWrongWay || model.isDegraded) return true;
  const variance = Math.max(model.driftVariance, observation.driftVariance);
  return computeCrossTrackM(state, step.edge) ** 2 > parameters.RECOVERY_SIGMAS ** 2 * variance;
}

/** Returns the search level that the candidate `best` calls for, after `windowCost`. */
function selectLevel(best, observation, windowCost) {
  if (isPoorMatch(best, observation) || windowCost > parameters.RECOVERY_COST) {
    return RECOVERY_LEVEL;
  }
  return windowCost > parameters.WIDENING_COST ? WIDE_LEVEL : NARROW_LEVEL;
}

/** Returns the cheapest sequence. Ending off the roads is charged as a switch, as starting is. */
function traceCandidates(lastSet) {
  const { offRoad } = lastSet;
  const [onRoad] = lastSet.listCandidates();
  const last = onRoad?.cost < offRoad.cost + parameters.OFF_ROAD_SWITCH_COST ? onRoad : offRoad;
  const candidates = [];
  for (let candidate = last; candidate.previous; candidate = candidate.previous) {
    candidates.push(candidate);
  }
  return candidates.reverse();
}

function createNextOffRoad(offRoad, onRoad, observation, travelCost) {
  // Accurate fixes confirm a turn by themselves.
  const weight = (observation.degradedSigmaM / parameters.MAX_DEGRADED_SIGMA_M) ** 2;
  const turnCost =
    weight * parameters.UNCONFIRMED_TURN_COST * Math.max(0, observation.turn - NOISE_TURN);
  const stayCost = offRoad.cost + turnCost;
  const exitCost = onRoad ? onRoad.cost + parameters.OFF_ROAD_SWITCH_COST : Infinity;
  return createOffRoadCandidate(
    Math.min(stayCost, exitCost) + travelCost + parameters.OFF_ROAD_COST,
    exitCost < stayCost ? onRoad : offRoad
  );
}

/**
 * Viterbi decoding, with a beam, of the segments of one track of `waypointCount` waypoints. Each
 * waypoint adds to a budget of evaluations. While that is spent, the beam is narrow and searches
 * end early, which can leave a stretch off the roads.
 */
export class Decoder {
  constructor(network, waypointCount) {
    this.network = network;
    this.transitionSearch = new TransitionSearch(network);
    this.evaluationCount = 0;
    this.maxEvaluationCount = BASE_EVALUATION_COUNT;
    this.evaluationsPerWaypoint = Math.min(
      EVALUATIONS_PER_WAYPOINT,
      Math.ceil(MAX_EVALUATION_COUNT / waypointCount)
    );
  }

  /**
   * Returns the most likely candidate of each observation. The beam is narrow while it explains
   * the observations. The wide beam admits rare manoeuvres such as U-turns. The recovery beam also
   * admits degraded reception, and goes back far enough to undo the choice of a wrong branch.
   */
  decodeObservations(observations) {
    // Item i of `sets`, `varianceScales` and `levels` belongs to observation i - 1.
    const start = createOffRoadCandidate(parameters.OFF_ROAD_SWITCH_COST, null);
    const sets = [new CandidateSet(observations[0], start, 0, 0)];
    const varianceScales = new Float64Array(observations.length + 1).fill(1);
    const levels = new Uint8Array(observations.length + 2).fill(WIDE_LEVEL, 0, 2);
    let reachedIndex = 0;
    for (let index = 1; index <= observations.length; index++) {
      const observation = observations[index - 1];
      if (index > reachedIndex) {
        reachedIndex = index;
        const previousWaypointIndex = index > 1 ? observations[index - 2].waypointIndex : -1;
        this.maxEvaluationCount +=
          this.evaluationsPerWaypoint * (observation.waypointIndex - previousWaypointIndex);
        if (index >= RETAINED_SET_COUNT) sets[index - RETAINED_SET_COUNT] = null;
      }
      const varianceScale = varianceScales[index - 1];
      sets[index] = this.createNextSet(sets[index - 1], observation, varianceScale, levels[index]);
      const { best } = sets[index];
      varianceScales[index] = best.step
        ? updateVarianceScale(
            varianceScale,
            observation,
            computeCrossTrackM(best.state, best.step.edge)
          )
        : varianceScale;

      // Half of the base budget is kept for the narrow beam.
      if (this.maxEvaluationCount - this.evaluationCount < BASE_EVALUATION_COUNT / 2) {
        levels[index + 1] = NARROW_LEVEL;
        continue;
      }
      const windowCost = best.cost - sets[Math.max(0, index - COST_WINDOW_LENGTH)].best.cost;
      const level = Math.min(selectLevel(best, observation, windowCost), levels[index] + 1);
      levels[index + 1] = Math.max(levels[index + 1], level);
      const minIndex = Math.max(
        0,
        index - SEARCH_LEVELS[level].rewindLength,
        reachedIndex - RETAINED_SET_COUNT + COST_WINDOW_LENGTH
      );
      while (index > minIndex && levels[index] < level) levels[index--] = level;
    }
    return traceCandidates(sets.at(-1));
  }

  createNextSet(previousSet, observation, varianceScale, level) {
    const { offRoad } = previousSet;
    const sources = previousSet.listCandidates();
    const travelCost = computeOffRoadTravelCost(previousSet.observation, observation);
    const set = new CandidateSet(
      observation,
      createNextOffRoad(offRoad, sources[0], observation, travelCost),
      SEARCH_LEVELS[level].beamWidth,
      this.maxEvaluationCount - this.evaluationCount
    );
    const entryCost = offRoad.previous
      ? offRoad.cost + travelCost + parameters.OFF_ROAD_SWITCH_COST
      : 0;
    this.addCandidates(
      set,
      createNormalModel(observation, varianceScale),
      sources,
      offRoad,
      entryCost
    );
    if (level === RECOVERY_LEVEL) {
      // Degraded fixes are no evidence that a bus has returned to the roads.
      const degradedEntryCost = offRoad.previous ? Infinity : 0;
      this.addCandidates(
        set,
        createDegradedModel(observation),
        sources,
        offRoad,
        degradedEntryCost
      );
    }
    this.evaluationCount += set.evaluationCount;
    return set;
  }

  /** Adds to `set` the routes from `sources`, and those that start from `offRoad` at `entryCost`. */
  addCandidates(set, model, sources, offRoad, entryCost) {
    for (const source of sources) {
      if (set.evaluationCount > MAX_EVALUATIONS_FOR_NEW_SEARCH) break;
      this.transitionSearch.addTransitions(source, model, set);
    }
    set.addNearbyCandidates(
      this.network,
      offRoad,
      model,
      entryCost + computeModelCost(offRoad, model)
    );
  }
}
