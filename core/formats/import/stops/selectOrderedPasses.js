import { minBy } from 'es-toolkit';

// Costs are in metres of distance between a marker and its pass.
const BACKWARD_COST_M = 200;
const SAME_TIME_COST_M = 100;
const RIDE_CHANGE_COST_M = 20;
const SAME_TIME_MS = 5000;
// With more backward steps than this, the markers are in another order, such as by name.
const MAX_BACKWARD_SHARE = 0.2;

function computeStepCostM(from, to) {
  const costM = from.draft === to.draft ? 0 : RIDE_CHANGE_COST_M;
  if (Math.abs(to.time - from.time) <= SAME_TIME_MS) return costM + SAME_TIME_COST_M;
  return to.time < from.time ? costM + BACKWARD_COST_M : costM;
}

/**
 * Returns one { draft, time, distanceM } of each of `passLists`, which are sorted nearest first, so
 * that the times increase where they can. This is the Viterbi algorithm.
 */
export function selectOrderedPasses(passLists) {
  let states = [{ pass: null, costM: 0 }];
  for (const passes of passLists) {
    states = passes.map((pass) => {
      const getCostM = (state) =>
        state.costM + (state.pass ? computeStepCostM(state.pass, pass) : 0);
      const previous = minBy(states, getCostM);
      return { pass, previous, costM: getCostM(previous) + pass.distanceM };
    });
  }
  const selectedPasses = [];
  for (let state = minBy(states, ({ costM }) => costM); state.pass; state = state.previous) {
    selectedPasses.push(state.pass);
  }
  selectedPasses.reverse();

  const backwardCount = selectedPasses.filter(
    ({ time }, index) => time < selectedPasses[index - 1]?.time - SAME_TIME_MS
  ).length;
  return backwardCount > MAX_BACKWARD_SHARE * (passLists.length - 1)
    ? passLists.map(([nearestPass]) => nearestPass)
    : selectedPasses;
}
