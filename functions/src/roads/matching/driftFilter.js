// A Kalman filter over the offset along one route and the drift of the position error:
// fix = point at offsetM + (driftX, driftY) + noise.
// State: { offsetM, driftX, driftY, cost } and the covariance of offset (o) and drift (x, y).
import { computeEastM, computeNorthM } from './observations.js';

const UNKNOWN_OFFSET_VARIANCE = 1e6;

function createState(cost, offsetM, driftX, driftY, oo, ox, oy, xx, xy, yy) {
  return { cost, offsetM, driftX, driftY, oo, ox, oy, xx, xy, yy };
}

/** Returns the state before the first observation of a route. */
export function createPriorState(cost, offsetM, { driftVariance }) {
  return createState(
    cost,
    offsetM,
    0,
    0,
    UNKNOWN_OFFSET_VARIANCE,
    0,
    0,
    driftVariance,
    0,
    driftVariance
  );
}

/** Returns `state` after a U-turn, which changes the sign of the error in its offset. */
export function reverseState({ cost, offsetM, driftX, driftY, oo, ox, oy, xx, xy, yy }, travelM) {
  // The bus may have turned anywhere in the `travelM` to the next observation.
  const variance = oo + travelM ** 2;
  return createState(cost, offsetM, driftX, driftY, variance, -ox, -oy, xx, xy, yy);
}

/** Returns `state` after `travelM`, under an error model, with `addedCost`. */
export function predictState(
  state,
  travelM,
  { travelVariance, driftDecay, driftVariance },
  addedCost
) {
  const squaredDecay = driftDecay * driftDecay;
  const addedVariance = (1 - squaredDecay) * driftVariance;
  return createState(
    state.cost + addedCost,
    state.offsetM + travelM,
    state.driftX * driftDecay,
    state.driftY * driftDecay,
    state.oo + travelVariance,
    state.ox * driftDecay,
    state.oy * driftDecay,
    state.xx * squaredDecay + addedVariance,
    state.xy * squaredDecay,
    state.yy * squaredDecay + addedVariance
  );
}

/**
 * Returns `prediction` corrected by an observation of the bus on the edge of `step`, or null if
 * the resulting cost is not below `maxCost`, or if `isEntered` is set and the bus has not moved
 * past the entry of the edge.
 */
export function correctState(prediction, step, isEntered, observation, noiseVariance, maxCost) {
  if (prediction.cost >= maxCost) return null;
  const { offsetM, driftX, driftY, oo, ox, oy, xx, xy, yy } = prediction;
  const { from, unitX, unitY, lengthM } = step.edge;
  const alongM = offsetM - step.startM;
  const residualE = computeEastM(from, observation) - unitX * alongM - driftX;
  const residualN = computeNorthM(from, observation) - unitY * alongM - driftY;

  // Covariances of the state with the east (e) and north (n) residuals, and of the residuals.
  const oe = oo * unitX + ox;
  const on = oo * unitY + oy;
  const xe = ox * unitX + xx;
  const xn = ox * unitY + xy;
  const ye = oy * unitX + xy;
  const yn = oy * unitY + yy;
  const ee = unitX * oe + xe + noiseVariance;
  const en = unitX * on + xn;
  const nn = unitY * on + yn + noiseVariance;
  const inverseDeterminant = 1 / (ee * nn - en * en);
  const weightE = (nn * residualE - en * residualN) * inverseDeterminant;
  const weightN = (ee * residualN - en * residualE) * inverseDeterminant;
  const residualCost = prediction.cost + (residualE * weightE + residualN * weightN) / 2;
  const freeOffsetM = offsetM + oe * weightE + on * weightN;
  if (residualCost >= maxCost || (isEntered && freeOffsetM <= step.entryM)) return null;

  const gainOE = (oe * nn - on * en) * inverseDeterminant;
  const gainON = (on * ee - oe * en) * inverseDeterminant;
  const newOO = oo - gainOE * oe - gainON * on;
  // Constraining the offset to the edge adds cost, and moves the correlated drift with it.
  const newOffsetM = Math.max(step.entryM, Math.min(step.startM + lengthM, freeOffsetM));
  const clampWeight = (newOffsetM - freeOffsetM) / newOO;
  const cost = residualCost + (clampWeight * (newOffsetM - freeOffsetM)) / 2;
  if (!(cost < maxCost)) return null;

  const newOX = ox - gainOE * xe - gainON * xn;
  const newOY = oy - gainOE * ye - gainON * yn;
  const gainXE = (xe * nn - xn * en) * inverseDeterminant;
  const gainXN = (xn * ee - xe * en) * inverseDeterminant;
  return createState(
    cost,
    newOffsetM,
    driftX + xe * weightE + xn * weightN + newOX * clampWeight,
    driftY + ye * weightE + yn * weightN + newOY * clampWeight,
    newOO,
    newOX,
    newOY,
    xx - gainXE * xe - gainXN * xn,
    xy - gainXE * ye - gainXN * yn,
    yy - (ye * ye * nn - 2 * ye * yn * en + yn * yn * ee) * inverseDeterminant
  );
}

/** One Rauch-Tung-Striebel step: revises `state` by the smoothed value `next` of its prediction. */
export function smoothState(state, prediction, next, driftDecay) {
  const { oo, ox, oy, xx, xy, yy } = prediction;
  // Solves covariance * weights = next - prediction, eliminating the offset first.
  const deltaO = next.offsetM - prediction.offsetM;
  const deltaX = next.driftX - prediction.driftX - (ox * deltaO) / oo;
  const deltaY = next.driftY - prediction.driftY - (oy * deltaO) / oo;
  const reducedXX = xx - (ox * ox) / oo;
  const reducedXY = xy - (ox * oy) / oo;
  const reducedYY = yy - (oy * oy) / oo;
  const determinant = reducedXX * reducedYY - reducedXY * reducedXY;
  const weightX = (reducedYY * deltaX - reducedXY * deltaY) / determinant;
  const weightY = (reducedXX * deltaY - reducedXY * deltaX) / determinant;
  const weightO = (deltaO - ox * weightX - oy * weightY) / oo;
  const decayedX = driftDecay * weightX;
  const decayedY = driftDecay * weightY;
  return {
    offsetM: state.offsetM + state.oo * weightO + state.ox * decayedX + state.oy * decayedY,
    driftX: state.driftX + state.ox * weightO + state.xx * decayedX + state.xy * decayedY,
    driftY: state.driftY + state.oy * weightO + state.xy * decayedX + state.yy * decayedY,
  };
}
