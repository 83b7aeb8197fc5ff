import FlatQueue from 'flatqueue';

import { predictState, reverseState } from './driftFilter.js';
import * as parameters from './parameters.js';
import { computeRouteCost, extendRoute, reverseRoute } from './routeSteps.js';
import { METERS_PER_DEGREE, wrapAngleDeg } from '../../../../core/geo/sphere.js';

// Orders routes of equal cost by their length.
const PRIORITY_PER_M = 0.02;

function computeRemainingM(node, observation) {
  const eastM = wrapAngleDeg(observation.lon - node.lon) * observation.lonScale;
  const northM = (observation.lat - node.lat) * METERS_PER_DEGREE;
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** Finds the transitions from the candidates of one observation to those of the next. */
export class TransitionSearch {
  constructor(network) {
    this.network = network;
    this.queue = new FlatQueue();
    this.searchId = 0;
  }

  /** Adds to `candidateSet` the continuations of `source`, including an immediate U-turn. */
  addTransitions(source, candidateSet) {
    const { observation } = candidateSet;
    const { step, state } = source;
    this.searchRoutes(source, step, predictState(state, observation), candidateSet);
    if (source.cost + parameters.U_TURN_COST >= candidateSet.maxCost) return;
    const { from, to } = step.edge;
    const reverseEdge = this.network.getOutgoingEdges(to).find((edge) => edge.to === from);
    if (!reverseEdge) return;
    const prediction = predictState(reverseState(state, observation.travelM), observation);
    this.searchRoutes(
      source,
      reverseRoute(step, reverseEdge, state.offsetM),
      prediction,
      candidateSet
    );
  }

  /** A* from `firstStep`, which ends where no longer route can be inside the beam. */
  searchRoutes(source, firstStep, prediction, candidateSet) {
    const { network, queue } = this;
    const { observation } = candidateSet;
    const searchId = ++this.searchId;
    for (let step = firstStep; step; step = queue.pop()) {
      const { edge } = step;
      if (edge.searchId === searchId) continue;
      edge.searchId = searchId;
      candidateSet.addCandidate(source, step, prediction);

      const endM = step.startM + edge.lengthM;
      const remainingM = computeRemainingM(edge.to, observation);
      const minOffsetM = endM + Math.max(0, remainingM - 2 * parameters.OUTLIER_SIGMA_M);
      const excessM = Math.max(0, minOffsetM - prediction.offsetM);
      const maxRouteCost =
        candidateSet.maxCost - prediction.cost - excessM ** 2 / (2 * prediction.oo);
      if (computeRouteCost(step, endM) >= maxRouteCost) continue;

      const nextEdges = network.getOutgoingEdges(edge.to);
      for (const nextEdge of nextEdges) {
        const nextStep = extendRoute(step, nextEdge, nextEdges.length);
        if (nextStep.entryCost >= maxRouteCost) continue;
        queue.push(nextStep, nextStep.entryCost + (endM + remainingM) * PRIORITY_PER_M);
      }
    }
  }
}
