// A logger writes fixes in the order in which it got them, so document order shows where its clock
// was wrong. A jump is an edge whose time runs backwards or far ahead while the position goes on.
// A step is a jump that only a change of the clock explains.
import { maxBy, median } from 'es-toolkit';

import { findPartitionIndex } from '../../../findPartitionIndex.js';
import { computeDistanceM } from '../../../geo/sphere.js';
import { MINUTE_MS } from '../../../units.js';

const MIN_FORWARD_JUMP_MS = 2 * MINUTE_MS;
// Time zones, summer time, a wrong date and a GPS week rollover all step by a multiple of this.
const ZONE_STEP_MS = 30 * MINUTE_MS;
const MIN_TOLERANCE_MS = 2000;
const MAX_TOLERANCE_MS = 30000;
const MAX_BUS_SPEED_MPS = 35;
const MAX_BRAKING_MPS2 = 4;
const POSITION_ERROR_M = 10;
const MAX_JUMP_ERROR_M = 50;
const SPEED_EDGE_COUNT = 3;
// Three equal edges in a straight line give 1.5; a jump without progress gives at most 1.
const MIN_PROGRESS_RATIO = 1.2;
// With more backward edges than this, the file is reversed or unordered.
const MAX_BACKWARD_SHARE = 0.25;

const getIntervalMs = (fixes, index) => fixes[index].fixTimestamp - fixes[index - 1].fixTimestamp;

/** Returns `fixes` without each one that is not dated between two neighbours which are in order. */
function removeMisdatedFixes(fixes) {
  return fixes.filter(({ fixTimestamp }, index) => {
    const previousTime = fixes[index - 1]?.fixTimestamp;
    const nextTime = fixes[index + 1]?.fixTimestamp;
    return !(previousTime < nextTime && (fixTimestamp < previousTime || fixTimestamp > nextTime));
  });
}

/** Returns the lowest speed on the edges that end at `index`, `index + increment` and so on. */
function findLowestSpeedMps(fixes, index, increment) {
  let speedMps = MAX_BUS_SPEED_MPS;
  for (let count = 0; count < SPEED_EDGE_COUNT; count++, index += increment) {
    if (!fixes[index - 1] || !fixes[index] || getIntervalMs(fixes, index) <= 0) return 0;
    const distanceM = computeDistanceM(fixes[index - 1], fixes[index]);
    speedMps = Math.min(speedMps, (1000 * distanceM) / getIntervalMs(fixes, index));
  }
  return speedMps;
}

/** Returns whether the jump's edge leads on, and is too short for a halt and a new start. */
function isPassedAtSpeed(fixes, { index, distanceM }) {
  const speedMps = Math.min(
    ...[-1, 1].map((side) => findLowestSpeedMps(fixes, index + side, side))
  );
  if (distanceM >= speedMps ** 2 / MAX_BRAKING_MPS2) return false;
  const [before, from, to, after] = fixes.slice(index - 2, index + 2);
  const adjacentLengthM = computeDistanceM(before, from) + computeDistanceM(to, after);
  return computeDistanceM(before, after) > MIN_PROGRESS_RATIO * adjacentLengthM;
}

/** Returns whether the jump's fix is where the vehicle was at its time: late, or a repeat. */
function isLateFix(fixes, { index, distanceM }, startIndex) {
  const { fixTimestamp } = fixes[index];
  if (fixTimestamp < fixes[startIndex].fixTimestamp) return false;
  const isEarlier = (otherIndex) => fixes[otherIndex].fixTimestamp <= fixTimestamp;
  const earlierFix = fixes[findPartitionIndex(startIndex + 1, index, isEarlier) - 1];
  return computeDistanceM(earlierFix, fixes[index]) <= distanceM + POSITION_ERROR_M;
}

function findJumps(fixes, intervalMs) {
  const maxDistanceM = (MAX_BUS_SPEED_MPS * intervalMs) / 1000 + MAX_JUMP_ERROR_M;
  const jumps = [];
  for (let index = 1; index < fixes.length; index++) {
    const errorMs = getIntervalMs(fixes, index) - intervalMs;
    if (errorMs >= -intervalMs && errorMs < Math.max(MIN_FORWARD_JUMP_MS, intervalMs)) continue;
    const distanceM = computeDistanceM(fixes[index - 1], fixes[index]);
    if (distanceM <= maxDistanceM) jumps.push({ index, errorMs, distanceM });
  }
  return jumps;
}

/** Returns { index, errorMs } for each fix at which the clock stepped. */
function findSteps(fixes, intervalMs) {
  const toleranceMs = Math.min(MIN_TOLERANCE_MS + intervalMs, MAX_TOLERANCE_MS);
  const steps = [];
  findJumps(fixes, intervalMs).forEach((jump, jumpIndex, jumps) => {
    const { index, errorMs } = jump;
    const zoneErrorMs = Math.round(errorMs / ZONE_STEP_MS) * ZONE_STEP_MS;
    const isZoneStep = zoneErrorMs !== 0 && Math.abs(errorMs - zoneErrorMs) <= toleranceMs;
    const isReversed = [jumps[jumpIndex - 1], jumps[jumpIndex + 1]].some(
      (other) => other?.errorMs * errorMs < 0 && Math.abs(other.errorMs + errorMs) <= toleranceMs
    );
    // Segments may be listed in any order, so a backward jump between two of them proves nothing.
    const isImpossible =
      (errorMs < 0 && fixes[index].segmentIndex === fixes[index - 1].segmentIndex) ||
      isPassedAtSpeed(fixes, jump);
    const isLate = errorMs < 0 && isLateFix(fixes, jump, steps.at(-1)?.index ?? 0);
    if (isZoneStep) steps.push({ index, errorMs: zoneErrorMs });
    else if (isReversed || (isImpossible && !isLate)) steps.push(jump);
  });
  return steps;
}

/** Removes the `steps` from `fixes`, in place. The clock that dated the most fixes is kept. */
function removeSteps(fixes, steps) {
  const stretches = [{ startIndex: 0, endIndex: fixes.length, errorMs: 0 }];
  for (const { index, errorMs } of steps) {
    const previous = Object.assign(stretches.at(-1), { endIndex: index });
    stretches.push({
      startIndex: index,
      endIndex: fixes.length,
      errorMs: previous.errorMs + errorMs,
    });
  }
  const fixCounts = new Map();
  for (const { startIndex, endIndex, errorMs } of stretches) {
    fixCounts.set(errorMs, (fixCounts.get(errorMs) ?? 0) + endIndex - startIndex);
  }
  const [referenceErrorMs] = maxBy([...fixCounts], ([, fixCount]) => fixCount);
  for (const { startIndex, endIndex, errorMs } of stretches) {
    for (const fix of fixes.slice(startIndex, endIndex)) {
      fix.shiftMs = referenceErrorMs - errorMs;
      fix.fixTimestamp += fix.shiftMs;
    }
  }
}

/**
 * Returns the timed `documentFixes`, each with a segmentIndex, on one clock and in time order.
 * Where there were clock steps, it changes their fixTimestamp, and sets `shiftMs` to the change.
 */
export function repairTimes(documentFixes) {
  const intervalsMs = documentFixes
    .slice(1)
    .map((_, index) => getIntervalMs(documentFixes, index + 1));
  const backwardCount = intervalsMs.filter((intervalMs) => intervalMs < 0).length;
  const isOrdered = backwardCount <= MAX_BACKWARD_SHARE * intervalsMs.length;
  const fixes = isOrdered ? removeMisdatedFixes(documentFixes) : [...documentFixes];
  if (isOrdered) {
    const steps = findSteps(fixes, median(intervalsMs.filter((intervalMs) => intervalMs > 0)) || 0);
    if (steps.length > 0) removeSteps(fixes, steps);
  }
  return fixes.sort((first, second) => first.fixTimestamp - second.fixTimestamp);
}
