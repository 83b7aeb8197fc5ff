import { classifyFix, INITIAL_RUNS } from './classifyFix.js';
import { findIndexAtTime } from '../track/waypoints.js';

// At least half this many fixes are retained for inserting a late fix.
const REORDER_WINDOW_SIZE = 600;
export const MAX_ACCURACY_M = 50;
export const DEFAULT_ACCURACY_M = 10;
const MIN_CONSENSUS_COUNT = 3;
const MAX_CONSENSUS_COUNT = 120;
// A fallback to a cell tower repeats its position too, so such a run must last longer to count.
const MIN_STATIC_CONSENSUS_COUNT = 30;
// The repeats of one position are retained up to this count, as they may prove to be a freeze.
const MAX_FREEZE_COUNT = 3600;

/** Returns whether `rejectedRun` shows that the repeated position before it was a freeze. */
function confirmsFreeze({ suspectedFault, fixCount, startTime, positionTime }) {
  return (
    suspectedFault === 'FREEZE' &&
    (positionTime > startTime || fixCount >= MIN_STATIC_CONSENSUS_COUNT)
  );
}

export const applyDefaultAccuracy = (fix) =>
  fix.accuracyM == null ? { ...fix, accuracyM: DEFAULT_ACCURACY_M } : fix;

/** Returns whether `fix` has a time, a position other than 0,0 and a sufficient accuracy. */
export function isUsableFix({ fixTimestamp, lat, lon, accuracyM }) {
  return (
    Number.isFinite(fixTimestamp) &&
    Number.isFinite(lat) &&
    Number.isFinite(lon) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0) &&
    accuracyM > 0 &&
    accuracyM <= MAX_ACCURACY_M
  );
}

/** Orders the fixes of one segment, and drops repeated and physically impossible ones. */
export function createFixFilter() {
  /**
   * { recordedAt, fix, isTrusted, isExcursion, runs, displacedFixes } in time order. `runs` is the
   * state after the fix; displacedFixes were removed in favour of the run that starts at the entry.
   */
  const entries = [];
  let lastEvictedEntry = { recordedAt: -Infinity, runs: INITIAL_RUNS };

  /** Returns the index at which `fix` was inserted, or Infinity if it is repeated or too late. */
  function insertFix(fix) {
    const { recordedAt } = fix;
    const isNewest = recordedAt > entries[entries.length - 1]?.recordedAt;
    const index = isNewest ? entries.length : findIndexAtTime(entries, recordedAt);
    if (recordedAt <= lastEvictedEntry.recordedAt || entries[index]?.recordedAt === recordedAt) {
      return Infinity;
    }
    entries.splice(index, 0, {
      recordedAt,
      fix,
      isTrusted: false,
      isExcursion: false,
      runs: null,
      displacedFixes: null,
    });
    return index;
  }

  /** Marks the excursion that the entry at `index` ends, if any. Returns the first affected index. */
  function markExcursion(index) {
    const { excursionTime } = entries[index].runs.acceptedRun;
    if (excursionTime === null || excursionTime <= lastEvictedEntry.recordedAt) return Infinity;
    const startIndex = findIndexAtTime(entries, excursionTime);
    for (const entry of entries.slice(startIndex, index)) entry.isExcursion = true;
    return startIndex;
  }

  /**
   * When the rejected run outnumbers the accepted one, the accepted run was the error: it is removed
   * and what it displaced is restored. A long one stays, and the jump is taken as real. Of a run
   * that ended in a freeze, only the repeats are removed.
   * Returns the first affected index.
   */
  function resolveConflict({ acceptedRun, rejectedRun }) {
    if (rejectedRun.fixCount < MIN_CONSENSUS_COUNT) return Infinity;
    const rejectedIndex = findIndexAtTime(entries, rejectedRun.startTime);
    const rejectedEntry = entries[rejectedIndex];
    const hasFewerFixes = rejectedRun.fixCount > acceptedRun.fixCount;
    const isFreeze = confirmsFreeze(rejectedRun);
    const errorTime = isFreeze ? acceptedRun.positionTime + 1 : acceptedRun.startTime;
    if ((isFreeze || hasFewerFixes) && errorTime > lastEvictedEntry.recordedAt) {
      const acceptedIndex = findIndexAtTime(entries, errorTime);
      const removedEntries = entries.splice(acceptedIndex, rejectedIndex - acceptedIndex);
      rejectedEntry.displacedFixes = removedEntries.map((entry) => entry.fix);
      return Math.min(acceptedIndex, ...(removedEntries[0].displacedFixes ?? []).map(insertFix));
    }
    if (rejectedRun.fixCount < MAX_CONSENSUS_COUNT) return Infinity;
    rejectedEntry.isTrusted = true;
    return rejectedIndex;
  }

  /** Classifies the entry at `index`. Returns the index to classify next. */
  function classifyEntry(index) {
    const entry = entries[index];
    const { runs } = index > 0 ? entries[index - 1] : lastEvictedEntry;
    entry.runs = entry.isExcursion ? runs : classifyFix(runs, entry.fix, entry.isTrusted);
    if (entry.isExcursion) return index + 1;
    const affectedIndex = entry.runs.rejectedRun
      ? resolveConflict(entry.runs)
      : markExcursion(index);
    return Math.min(index + 1, affectedIndex);
  }

  /** Classifies the entries from `startIndex` on. Returns the lowest index that it visited. */
  function classifyEntries(startIndex) {
    let lowestIndex = startIndex;
    // A late fix can change an excursion, so it is detected again.
    while (entries[lowestIndex - 1]?.isExcursion) lowestIndex--;
    for (const entry of entries.slice(lowestIndex)) entry.isExcursion = false;
    for (let index = lowestIndex; index < entries.length;) {
      index = classifyEntry(index);
      lowestIndex = Math.min(lowestIndex, index);
    }
    return lowestIndex;
  }

  function evictEntries() {
    const { positionTime } = entries.at(-1).runs.acceptedRun;
    const repeatCount = entries.length - findIndexAtTime(entries, positionTime);
    const retainedCount =
      REORDER_WINDOW_SIZE / 2 + (repeatCount > MAX_FREEZE_COUNT ? 0 : repeatCount);
    if (entries.length - retainedCount < REORDER_WINDOW_SIZE / 2) return;
    lastEvictedEntry = entries.splice(0, entries.length - retainedCount).pop();
  }

  /**
   * Adds `fixes` and drops every fix, earlier ones included, dated outside [minTime, maxTime].
   * Returns null if nothing changed. Otherwise returns { unchangedTime, acceptedFixes }, where
   * acceptedFixes replace all that was accepted after unchangedTime.
   */
  function filterFixes(fixes, minTime, maxTime) {
    let startIndex = Infinity;
    while (entries.at(-1)?.recordedAt > maxTime) {
      entries.pop();
      startIndex = entries.length;
    }
    if (entries[0]?.recordedAt < minTime) {
      entries.splice(0, findIndexAtTime(entries, minTime));
      startIndex = 0;
    }
    for (const fix of fixes) {
      if (fix.recordedAt >= minTime) startIndex = Math.min(startIndex, insertFix(fix));
    }
    if (startIndex === Infinity) return null;

    const changedIndex = classifyEntries(startIndex);
    const unchangedTime = (entries[changedIndex - 1] ?? lastEvictedEntry).recordedAt;
    const acceptedFixes = entries
      .slice(changedIndex)
      .filter((entry) => entry.runs.isAccepted && !entry.isExcursion)
      .map((entry) => entry.fix);
    if (entries.length > REORDER_WINDOW_SIZE) evictEntries();
    return { unchangedTime, acceptedFixes };
  }

  return {
    filterFixes,
    /** Returns the time up to which the accepted fixes can no longer change. */
    getSettledTime: () => lastEvictedEntry.recordedAt,
  };
}
