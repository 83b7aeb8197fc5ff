// Finds the most probable dwell for each tap of a ride. A cost is a negative log-likelihood.
// An option is one explanation of a tap, { kind, dwell, offsetM, cost }, where kind is INSIDE its
// dwell, EARLY, LATE, or PASSED for a stop at which the vehicle did not halt.
import { median, minBy, sumBy } from 'es-toolkit';

import { computeDistanceM } from '../geo/sphere.js';
import { locateTime } from '../track/waypoints.js';

const BASE_COSTS = { INSIDE: 0, EARLY: 1, LATE: 2.5, PASSED: 4.2 };
const EARLY_SCALE_S = 6;
const LATE_SCALE_S = 18;
const DISTANCE_SCALE_M = 12;
const SHARED_DWELL_COST = 8;
// A vehicle that has pulled away gains at least this speed, unless the tap marks a rolling stop.
const MIN_ACCELERATION_MPS2 = 0.5;
const MIN_CRUISE_SPEED_MPS = 8;
const SPEED_INTERVAL_MS = 4000;
const MIN_BOARDING_MS = 8000;
const SHORTFALL_WEIGHT = 2;
const SPACING_WEIGHT = 1.75;
const MAX_SPACING_COST = 3;
// What a ride's own taps show is weighed against this many taps of an average surveyor.
const PRIOR_TAP_COUNT = 10;
const PRIOR_SHARE = 0.1;
const PRIOR_LEGS_M = [300, 500];

/** Returns 0 if `value` reaches `minValue`, and more the further it falls short. */
const computeShortfallCost = (value, minValue) =>
  SHORTFALL_WEIGHT * Math.max(0, Math.log((minValue + 1) / (value + 1)));

function computeLateCost(waypoints, time, dwell) {
  const gapS = (time - dwell.departureTime) / 1000;
  const [from, to] = [-0.5, 0.5].map((sign) =>
    locateTime(waypoints, time + sign * SPEED_INTERVAL_MS)
  );
  const speedMps = (1000 * (to.offsetM - from.offsetM)) / SPEED_INTERVAL_MS;
  return (
    gapS / LATE_SCALE_S +
    computeShortfallCost(speedMps, Math.min(MIN_ACCELERATION_MPS2 * gapS, MIN_CRUISE_SPEED_MPS)) +
    computeShortfallCost(dwell.departureTime - dwell.arrivalTime, MIN_BOARDING_MS)
  );
}

function classifyTap(time, dwell) {
  if (!dwell) return 'PASSED';
  if (time < dwell.arrivalTime) return 'EARLY';
  return time > dwell.departureTime ? 'LATE' : 'INSIDE';
}

function createOption(waypoints, { time, point }, dwell) {
  const kind = classifyTap(time, dwell);
  let cost = BASE_COSTS[kind];
  if (kind === 'EARLY') cost += (dwell.arrivalTime - time) / 1000 / EARLY_SCALE_S;
  if (kind === 'LATE') cost += computeLateCost(waypoints, time, dwell);
  // In a queue, a tap long before or after the dwell is still at the same stop.
  if (dwell) {
    cost = Math.min(cost, BASE_COSTS.EARLY + computeDistanceM(point, dwell) / DISTANCE_SCALE_M);
  }
  return { kind, dwell, cost, offsetM: locateTime(waypoints, dwell?.arrivalTime ?? time).offsetM };
}

/** Returns the cost function of two consecutive options. It favours the ride's usual stop spacing. */
function createLegCostFunction(taps) {
  const legsM = taps.slice(1).map(({ offsetM }, index) => Math.abs(offsetM - taps[index].offsetM));
  const spacingM = median([...legsM, ...PRIOR_LEGS_M]);
  const weight = (SPACING_WEIGHT * taps.length) / (taps.length + PRIOR_TAP_COUNT);
  return (from, to) => {
    if (from.dwell && from.dwell.arrivalTime >= to.dwell?.arrivalTime) return SHARED_DWELL_COST;
    const ratio = (Math.max(0, to.offsetM - from.offsetM) + 1) / (spacingM + 1);
    return Math.min(MAX_SPACING_COST, weight * Math.log(ratio) ** 2);
  };
}

/** Returns one option of each list, with the least total cost (the Viterbi algorithm). */
function selectOptions(optionLists, computeLegCost, priorCosts = {}) {
  let paths = [{ option: null, cost: 0 }];
  for (const options of optionLists) {
    paths = options.map((option) => {
      const optionCost = option.cost + (priorCosts[option.kind] ?? 0);
      const extendPath = (previous) => {
        const legCost = previous.option ? computeLegCost(previous.option, option) : 0;
        return { option, previous, cost: previous.cost + legCost + optionCost };
      };
      return minBy(paths.map(extendPath), ({ cost }) => cost);
    });
  }
  const selection = [];
  for (let path = minBy(paths, ({ cost }) => cost); path.option; path = path.previous) {
    selection.push(path.option);
  }
  return selection.reverse();
}

/** Returns the cost of `kind` for a surveyor whose taps `selection` explains. */
function computePriorCost(selection, kind) {
  const count = sumBy(selection, (option) => Number(option.kind === kind));
  const share = (count + PRIOR_SHARE * PRIOR_TAP_COUNT) / (selection.length + PRIOR_TAP_COUNT);
  return -Math.log(share / PRIOR_SHARE);
}

/** Returns a tap for matchTaps. Each of `candidates` is a dwell, or null for none. */
export function createTap({ time, point, candidates }, waypoints) {
  return {
    offsetM: locateTime(waypoints, time).offsetM,
    options: candidates.map((dwell) => createOption(waypoints, { time, point }, dwell)),
  };
}

/** Returns one candidate of each of `taps`, which are in time order. */
export function matchTaps(taps) {
  const optionLists = taps.map(({ options }) => options);
  if (optionLists.every((options) => options.length === 1)) {
    return optionLists.map(([{ dwell }]) => dwell);
  }
  const computeLegCost = createLegCostFunction(taps);
  const selection = selectOptions(optionLists, computeLegCost);
  const priorCosts = {
    LATE: computePriorCost(selection, 'LATE'),
    PASSED: computePriorCost(selection, 'PASSED'),
  };
  return selectOptions(optionLists, computeLegCost, priorCosts).map(({ dwell }) => dwell);
}
