import { maxBy, minBy } from 'es-toolkit';

import { getLineLimitM } from '../lines/alignVisits.js';

// How far before and after its stop a bus halts.
const MAX_HALT_DISTANCE_M = 60;
const MAX_TERMINUS_DISTANCE_M = 100;
const QUEUE_SPEED_MPS = 2;

function continuesQueue(earlier, later) {
  const durationS = (later.dwell.arrivalTime - earlier.dwell.departureTime) / 1000;
  return later.offsetM - earlier.offsetM <= QUEUE_SPEED_MPS * durationS;
}

/**
 * Returns { arrivalTime, departureTime, dwell } of the halts that the bus made at a stop, or null.
 * `pass` holds the stop and its offsetM along the track, as does each of `halts` its dwell.
 */
export function selectStopQueue(stops, { stop, offsetM }, halts) {
  const { index, isTerminus, isOnPattern } = stop;
  const spacingsM = [stops[index - 1], stops[index + 1]].map((neighbor) =>
    neighbor && isOnPattern ? Math.abs(neighbor.offsetM - stop.offsetM) : Infinity
  );
  const [maxBeforeM, maxAfterM] = spacingsM.map((spacingM) =>
    Math.min(isTerminus ? MAX_TERMINUS_DISTANCE_M : MAX_HALT_DISTANCE_M, spacingM / 2)
  );
  const candidates = halts.filter(
    (halt) => halt.offsetM >= offsetM - maxBeforeM && halt.offsetM <= offsetM + maxAfterM
  );
  if (candidates.length === 0) return null;

  // Further halts belong to the stop if they are within its length, or reached by creeping.
  const stopLengthM = getLineLimitM(Math.min(...spacingsM));
  const measureDistanceM = (halt) => Math.abs(halt.offsetM - offsetM);
  const isAtStop = (halt) => isTerminus || measureDistanceM(halt) <= stopLengthM / 2;
  let startIndex = candidates.indexOf(minBy(candidates, measureDistanceM));
  let endIndex = startIndex;
  for (; startIndex > 0; startIndex--) {
    const halt = candidates[startIndex - 1];
    if (!isAtStop(halt) && !continuesQueue(halt, candidates[startIndex])) break;
  }
  for (; endIndex < candidates.length - 1; endIndex++) {
    const halt = candidates[endIndex + 1];
    if (!isAtStop(halt) && !continuesQueue(candidates[endIndex], halt)) break;
  }
  const dwells = candidates.slice(startIndex, endIndex + 1).map(({ dwell }) => dwell);
  return {
    arrivalTime: dwells[0].arrivalTime,
    departureTime: dwells.at(-1).departureTime,
    dwell: maxBy(dwells, ({ arrivalTime, departureTime }) => departureTime - arrivalTime),
  };
}
