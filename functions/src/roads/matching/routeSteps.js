// A route is a linked list of steps: { edge, parent, startM, entryM, entryCost, costPerM }.
// `startM` is the route offset of edge.from. The route joins the edge at `entryM`, which differs
// from startM only after a U-turn inside the edge, and has cost `entryCost` there.
import * as parameters from './parameters.js';

function createStep(edge, parent, startM, entryM, entryCost) {
  const wrongWayCostPerM = edge.isWrongWay ? parameters.WRONG_WAY_COST_PER_M : 0;
  const costPerM = parameters.CLASS_COSTS_PER_M[edge.road.roadClass] + wrongWayCostPerM;
  return { edge, parent, startM, entryM, entryCost, costPerM };
}

const getEntryCost = (edge) =>
  parameters.CLASS_ENTRY_COSTS[edge.road.roadClass] +
  (edge.isWrongWay ? parameters.WRONG_WAY_ENTRY_COST : 0);

const computeChangeCost = (edge, nextEdge) =>
  Math.max(0, getEntryCost(nextEdge) - getEntryCost(edge));

export const computeRouteCost = (step, offsetM) =>
  step.entryCost + step.costPerM * (offsetM - step.entryM);

export const startRoute = (edge) => createStep(edge, null, 0, 0, getEntryCost(edge));

function computeTurnCost(edge, nextEdge, branchCount) {
  if (branchCount === 1) return parameters.DEAD_END_U_TURN_COST;
  if (nextEdge.to === edge.from) return parameters.U_TURN_COST;
  if (branchCount === 2) return 0;
  return parameters.TURN_COST * (1 - edge.unitX * nextEdge.unitX - edge.unitY * nextEdge.unitY);
}

/** Returns `step` followed by `nextEdge`, which is one of the `branchCount` edges at its end. */
export function extendRoute(step, nextEdge, branchCount) {
  const endM = step.startM + step.edge.lengthM;
  const cost =
    computeRouteCost(step, endM) +
    computeTurnCost(step.edge, nextEdge, branchCount) +
    computeChangeCost(step.edge, nextEdge);
  return createStep(nextEdge, step, endM, endM, cost);
}

/** Returns `step` followed by a U-turn at `offsetM` onto `reverseEdge`. */
export function reverseRoute(step, reverseEdge, offsetM) {
  const remainingM = step.startM + step.edge.lengthM - offsetM;
  const cost =
    computeRouteCost(step, offsetM) +
    parameters.U_TURN_COST +
    computeChangeCost(step.edge, reverseEdge);
  return createStep(reverseEdge, step, offsetM - remainingM, offsetM, cost);
}
