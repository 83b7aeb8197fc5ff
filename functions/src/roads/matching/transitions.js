import { clamp } from 'es-toolkit';
import FlatQueue from 'flatqueue';

import { predictState, reverseState } from './driftFilter.js';
import { computeModelCost } from './errorModels.js';
import { computeEastM, computeNorthM } from './observations.js';
import * as parameters from './parameters.js';
import {
  computeManeuverCost,
  computeRouteCost,
  computeUnconfirmedTurnCost,
  extendRoute,
  getEndM,
  reverseRoute,
} from './routeSteps.js';

// Makes the search prefer the shorter of two routes of similar cost.
const PRIORITY_PER_M = 0.02;
// A fix is taken to be off by at most this much more than its known drift and its jump.
const MAX_NEW_ERROR_M = 20;
const MAX_REFLECTION_M = 2 * parameters.OUTLIER_SIGMA_M;

/**
 * Returns the cost of driving between two observations without a road. A jump that the distance
 * driven cannot explain is a reflection, and no evidence of a missing road.
 */
export function computeOffRoadTravelCost(from, to) {
  const variance =
    to.travelVariance +
    2 * (1 - to.driftDecay) * to.driftVariance +
    from.noiseVariance +
    to.noiseVariance;
  const jumpCost = Math.max(0, to.chordM - to.travelM) ** 2 / (2 * variance);
  return parameters.OFF_ROAD_COST_PER_M * to.travelM + Math.min(jumpCost, parameters.MAX_JUMP_COST);
}

function estimateMaxErrorM({ state, outlierStartS }, { jumpM, chordM, travelM }) {
  if (outlierStartS !== null) return MAX_REFLECTION_M;
  const driftM = Math.sqrt(state.driftX * state.driftX + state.driftY * state.driftY);
  return driftM + MAX_NEW_ERROR_M + Math.max(jumpM, chordM - travelM);
}

/** Finds the routes from the candidates of one observation to the next observation. */
export class TransitionSearch {
  constructor(network) {
    this.network = network;
    this.queue = new FlatQueue();
    this.searchId = 0;
  }

  /** Adds the continuations of the candidate `source`, under an error model, to `candidateSet`. */
  addTransitions(source, model, candidateSet) {
    const modelCost = computeModelCost(source, model);
    if (!candidateSet.canAdd(source.cost + modelCost)) return;
    const { travelM, followsLayover } = candidateSet.observation;
    const prediction = predictState(source.state, travelM, model, modelCost);
    this.searchRoutes(source, model, source.step, prediction, candidateSet);
    const addedCost = followsLayover ? modelCost - parameters.LAYOVER_U_TURN_DISCOUNT : modelCost;
    if (candidateSet.canAdd(source.cost + addedCost + parameters.U_TURN_COST)) {
      this.addUTurn(source, model, addedCost, candidateSet);
    }
  }

  /** A road may have no node for hundreds of metres, so a bus can also turn inside an edge. */
  addUTurn(source, model, addedCost, candidateSet) {
    const { observation } = candidateSet;
    const { step, state } = source;
    const { from, to, unitX, unitY } = step.edge;
    const reverseEdge = this.network.getOutgoingEdges(to).find((edge) => edge.to === from);
    if (!reverseEdge) return;
    const observedOffsetM =
      step.startM +
      unitX * (computeEastM(from, observation) - state.driftX) +
      unitY * (computeNorthM(from, observation) - state.driftY);
    const turnOffsetM = (state.offsetM + observation.travelM + observedOffsetM) / 2;
    this.searchRoutes(
      source,
      model,
      reverseRoute(step, reverseEdge, clamp(turnOffsetM, state.offsetM, getEndM(step))),
      predictState(reverseState(state, observation.travelM), observation.travelM, model, addedCost),
      candidateSet
    );
  }

  /** A* from `firstStep`. A route ends where no extension of it can be inside the beam. */
  searchRoutes(source, model, firstStep, prediction, candidateSet) {
    const { network, queue } = this;
    const { observation } = candidateSet;
    const maxOffsetM = source.state.offsetM + observation.maxTravelM + model.radiusM;
    const maxErrorM = estimateMaxErrorM(source, observation);
    const searchId = ++this.searchId;
    let maxPriority = Infinity;
    queue.clear();
    queue.push(firstStep, Infinity);
    while (
      queue.length > 0 &&
      queue.peekValue() <= maxPriority &&
      candidateSet.canAdd(source.cost)
    ) {
      const priority = queue.peekValue();
      const step = queue.pop();
      const { edge } = step;
      if (edge.searchId === searchId) continue;
      edge.searchId = searchId;
      if (candidateSet.addCandidate(source, model, step, prediction)) {
        maxPriority = Math.min(maxPriority, priority + 2 * candidateSet.beamWidth);
      }

      const endM = getEndM(step);
      const remainingM = Math.sqrt(
        computeEastM(edge.to, observation) ** 2 + computeNorthM(edge.to, observation) ** 2
      );
      const minOffsetM = endM + Math.max(0, remainingM - maxErrorM);
      const excessCost = Math.max(0, minOffsetM - prediction.offsetM) ** 2 / (2 * prediction.oo);
      const maxRouteCost = candidateSet.maxCost - prediction.cost - excessCost;
      const endCost = computeRouteCost(step, endM);
      if (minOffsetM > maxOffsetM || endCost >= maxRouteCost) continue;

      const nextEdges = network.getOutgoingEdges(edge.to);
      for (const nextEdge of nextEdges) {
        const cost =
          endCost +
          computeManeuverCost(edge, nextEdge, nextEdges.length) +
          (model.isDegraded ? computeUnconfirmedTurnCost(edge, nextEdge) : 0);
        if (cost >= maxRouteCost || nextEdge.searchId === searchId) continue;
        queue.push(extendRoute(step, nextEdge, cost), cost + (endM + remainingM) * PRIORITY_PER_M);
      }
    }
  }
}
