// A route is a linked list of steps: { edge, parent, startM, entryM, entryCost, costPerM }.
// `startM` is the route offset of edge.from. The route joins the edge at `entryM`, which differs
// from startM only after a U-turn inside the edge, and has cost `entryCost` there.
import * as parameters from './parameters.js';

function createStep(edge, parent, startM, entryM, entryCost) {
  const { road, isWrongWay } = edge;
  const costPerM =
    (road.isBusRoad ? 0 : parameters.CLASS_COSTS_PER_M[road.roadClass]) +
    (isWrongWay ? parameters.WRONG_WAY_COST_PER_M : 0);
  return { edge, parent, startM, entryM, entryCost, costPerM };
}

const getEntryCost = ({ road, isWrongWay }) =>
  (road.isBusRoad ? 0 : parameters.CLASS_ENTRY_COSTS[road.roadClass]) +
  (isWrongWay ? parameters.WRONG_WAY_ENTRY_COST : 0);

const computeCosine = (edge, nextEdge) => edge.unitX * nextEdge.unitX + edge.unitY * nextEdge.unitY;

/** Returns the added cost of a turn that degraded fixes cannot confirm. */
export const computeUnconfirmedTurnCost = (edge, nextEdge) =>
  parameters.UNCONFIRMED_TURN_COST * Math.min(1, 1 - computeCosine(edge, nextEdge));

function computeTurnCost(edge, nextEdge, branchCount) {
  if (branchCount === 1) return parameters.DEAD_END_U_TURN_COST;
  if (nextEdge.to === edge.from) return parameters.U_TURN_COST;
  const rightAngleCost = branchCount === 2 ? parameters.BEND_COST : parameters.TURN_COST;
  // Nearly proportional to the angle, so the number of nodes in a curve does not matter.
  return rightAngleCost * Math.sqrt(Math.abs(1 - computeCosine(edge, nextEdge)));
}

/** Returns the cost of leaving `edge` by `nextEdge`, at a point with `branchCount` edges. */
export function computeManeuverCost(edge, nextEdge, branchCount) {
  const downgradeCost = Math.max(0, getEntryCost(nextEdge) - getEntryCost(edge));
  return computeTurnCost(edge, nextEdge, branchCount) + downgradeCost;
}

export const computeRouteCost = (step, offsetM) =>
  step.entryCost + step.costPerM * (offsetM - step.entryM);

export const getEndM = (step) => step.startM + step.edge.lengthM;

/** Returns a route that starts `offsetM` along `edge`; the part before that is not charged. */
export function startRoute(edge, offsetM) {
  const step = createStep(edge, null, 0, 0, getEntryCost(edge));
  step.entryCost -= step.costPerM * offsetM;
  return step;
}

export const extendRoute = (step, nextEdge, entryCost) =>
  createStep(nextEdge, step, getEndM(step), getEndM(step), entryCost);

/** Returns `step` followed by a U-turn at `offsetM` onto `reverseEdge`. */
export function reverseRoute(step, reverseEdge, offsetM) {
  const cost = computeRouteCost(step, offsetM) + computeManeuverCost(step.edge, reverseEdge, 2);
  return createStep(reverseEdge, step, 2 * offsetM - getEndM(step), offsetM, cost);
}
