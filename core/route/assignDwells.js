import { hasRecordedPosition } from './routeRecord.js';
import { getStopTimes } from './stopTimes.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { computeDistanceM } from '../geo/sphere.js';

// A position that the user gave is exact, so it matches only a dwell this near.
const MAX_DWELL_DISTANCE_M = 30;
const MAX_EARLY_TAP_MS = 11000;
const MAX_LATE_TAP_MS = 15500;

/** Returns the index of the first dwell that has not ended at `time`, or `dwells.length`. */
function findDwellIndex(dwells, time) {
  return findPartitionIndex(0, dwells.length, (index) => dwells[index].departureTime < time);
}

function findDwellAt(dwells, time) {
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
 * Returns, for each of `stops`, its dwell of `rawTrack` or null. A stop keeps the dwell that gave it
 * its times. A tap inside a dwell takes it. An early or late tap takes the nearest free dwell.
 */
export function findStopDwells(stops, { dwells }) {
  const stopDwells = stops.map((stop) => {
    const { arrivalTime, departureTime } = getStopTimes(stop);
    return findDwellAt(dwells, (arrivalTime + departureTime) / 2);
  });
  const assignedDwells = new Set(stopDwells);
  const matches = listMatches(stops, dwells).sort((first, second) => first.cost - second.cost);
  for (const { stopIndex, dwell } of matches) {
    if (stopDwells[stopIndex] || assignedDwells.has(dwell)) continue;
    const stop = stops[stopIndex];
    if (!hasRecordedPosition(stop) && computeDistanceM(stop, dwell) > MAX_DWELL_DISTANCE_M) {
      continue;
    }
    stopDwells[stopIndex] = dwell;
    assignedDwells.add(dwell);
  }
  return stopDwells;
}

/** Returns `stops`, which are in time order, with the arrivalTime and departureTime of their dwells. */
export function assignDwells(stops, rawTrack) {
  return findStopDwells(stops, rawTrack).map((dwell, stopIndex) => {
    const stop = stops[stopIndex];
    const { arrivalTime = null, departureTime = null } = dwell ?? {};
    const isUnchanged = stop.arrivalTime === arrivalTime && stop.departureTime === departureTime;
    return isUnchanged ? stop : { ...stop, arrivalTime, departureTime };
  });
}
