import { findPartitionIndex } from '../findPartitionIndex.js';

const MAX_EARLY_TAP_MS = 11000;
const MAX_LATE_TAP_MS = 15500;

/** Returns the index of the first dwell that has not ended at `time`, or `dwells.length`. */
function findDwellIndex(dwells, time) {
  return findPartitionIndex(0, dwells.length, (index) => dwells[index].departureTime < time);
}

/** Returns the dwell that gave `stop` its times, else the one around its passingTime, or null. */
export function findStopDwell({ arrivalTime, departureTime, passingTime }, dwells) {
  const time = arrivalTime === null ? passingTime : (arrivalTime + departureTime) / 2;
  const dwell = dwells[findDwellIndex(dwells, time)];
  return dwell?.arrivalTime <= time ? dwell : null;
}

/** Returns { stopIndex, dwell, cost } for each dwell around a stop. cost is 0 inside, at most 1. */
function listMatches(stops, dwells) {
  const matches = [];
  stops.forEach(({ passingTime }, stopIndex) => {
    const dwellIndex = findDwellIndex(dwells, passingTime);
    for (const dwell of dwells.slice(Math.max(0, dwellIndex - 1), dwellIndex + 1)) {
      const earlyCost = (dwell.arrivalTime - passingTime) / MAX_EARLY_TAP_MS;
      const lateCost = (passingTime - dwell.departureTime) / MAX_LATE_TAP_MS;
      const cost = Math.max(0, earlyCost, lateCost);
      if (cost <= 1) matches.push({ stopIndex, dwell, cost });
    }
  });
  return matches;
}

/**
 * Returns `stops`, which are in time order, with arrivalTime and departureTime set from the dwells
 * of `track`. A tap inside a dwell takes it. An early or late tap takes the nearest free dwell.
 */
export function assignDwells(stops, { dwells }) {
  const matches = listMatches(stops, dwells).sort((first, second) => first.cost - second.cost);
  const dwellsByStopIndex = new Map();
  const assignedDwells = new Set();
  for (const { stopIndex, dwell, cost } of matches) {
    if (dwellsByStopIndex.has(stopIndex) || (cost > 0 && assignedDwells.has(dwell))) continue;
    dwellsByStopIndex.set(stopIndex, dwell);
    assignedDwells.add(dwell);
  }
  return stops.map((stop, stopIndex) => {
    const { arrivalTime = null, departureTime = null } = dwellsByStopIndex.get(stopIndex) ?? {};
    const isUnchanged = stop.arrivalTime === arrivalTime && stop.departureTime === departureTime;
    return isUnchanged ? stop : { ...stop, arrivalTime, departureTime };
  });
}
