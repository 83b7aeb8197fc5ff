import { clamp } from 'es-toolkit';
import FlatQueue from 'flatqueue';

import { predictState, reverseState } from './driftFilter.js';
import { computeEastM, computeNorthM } from './observations.js';
import * as parameters from './parameters.js';
import {
  computeManeuverCost,
  computeRouteCost,
  extendRoute,
  getEndM,
  reverseRoute,
} from './routeSteps.js';

// Makes the search prefer the shorter of two routes of similar cost.
const PRIORITY_PER_M = 0.02;
const MAX_POSITION_ERROR_M = 2 * parameters.OUTLIER_SIGMA_M;

/**
 * Returns the cost of driving between two observations without a road. A jump that the distance
 * driven cannot explain is a reflection, and no evidence of a missing road.
 */
export function computeOffRoadTravelCost(from, to) {
  const distanceM = Math.sqrt(computeEastM(from, to) ** 2 + computeNorthM(from, to) ** 2);
  const variance =
    to.travelVariance +
    2 * (1 - to.driftDecay) * to.driftVariance +
    from.noiseVariance +
    to.noiseVariance;
  const jumpCost = Math.max(0, distanceM - to.travelM) ** 2 / (2 * variance);
  return parameters.OFF_ROAD_COST_PER_M * to.travelM + Math.min(jumpCost, parameters.MAX_JUMP_COST);
}

/** Finds the routes from the candidates of one observation to the next observation. */
export class TransitionSearch {
  constructor(network) {
    this.network = network;
    this.queue = new FlatQueue();
    this.searchId = 0;
  }

  /** Adds the continuations of the candidate `source` to `candidateSet`. */
  addTransitions(source, candidateSet) {
    const prediction = predictState(source.state, candidateSet.observation);
    this.searchRoutes(source, source.step, prediction, candidateSet);
    if (source.cost + parameters.U_TURN_COST < candidateSet.maxCost) {
      this.addUTurn(source, candidateSet);
    }
  }

  /** A road may have no node for hundreds of metres, so a bus can also turn inside an edge. */
  addUTurn(source, candidateSet) {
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
      reverseRoute(step, reverseEdge, clamp(turnOffsetM, state.offsetM, getEndM(step))),
      predictState(reverseState(state, observation.travelM), observation),
      candidateSet
    );
  }

  /** A* from `firstStep`. A route ends where no extension of it can be inside the beam. */
  searchRoutes(source, firstStep, prediction, candidateSet) {
    const { network, queue } = this;
    const { observation } = candidateSet;
    const maxOffsetM = source.state.offsetM + observation.maxTravelM + observation.radiusM;
    const searchId = ++this.searchId;
    let maxPriority = Infinity;
    queue.clear();
    queue.push(firstStep, Infinity);
    while (queue.length > 0 && queue.peekValue() <= maxPriority) {
      const priority = queue.peekValue();
      const step = queue.pop();
      const { edge } = step;
      if (edge.searchId === searchId) continue;
      edge.searchId = searchId;
      if (candidateSet.addCandidate(source, step, prediction)) {
        maxPriority = Math.min(maxPriority, priority + 2 * candidateSet.beamWidth);
      }

      const endM = getEndM(step);
      const remainingM = Math.sqrt(
        computeEastM(edge.to, observation) ** 2 + computeNorthM(edge.to, observation) ** 2
      );
      const minOffsetM = endM + Math.max(0, remainingM - MAX_POSITION_ERROR_M);
      const excessCost = Math.max(0, minOffsetM - prediction.offsetM) ** 2 / (2 * prediction.oo);
      const maxRouteCost = candidateSet.maxCost - prediction.cost - excessCost;
      const endCost = computeRouteCost(step, endM);
      if (minOffsetM > maxOffsetM || endCost >= maxRouteCost) continue;

      const nextEdges = network.getOutgoingEdges(edge.to);
      for (const nextEdge of nextEdges) {
        const cost = endCost + computeManeuverCost(edge, nextEdge, nextEdges.length);
        if (cost >= maxRouteCost || nextEdge.searchId === searchId) continue;
        queue.push(extendRoute(step, nextEdge, cost), cost + (endM + remainingM) * PRIORITY_PER_M);
      }
    }
  }
}
