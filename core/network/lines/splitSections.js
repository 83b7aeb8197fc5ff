import { findPartitionIndex } from '../../findPartitionIndex.js';

/** Returns the offsets that follow a gap of over `minGapM` which no run crosses backwards. */
function listCutOffsetsM(entryLists, minGapM) {
  const offsetsM = [];
  const reversals = [];
  for (const entries of entryLists) {
    let previousM = -Infinity;
    for (const { offsetM } of entries) {
      offsetsM.push(offsetM);
      if (offsetM < previousM) reversals.push([offsetM, previousM]);
      previousM = offsetM;
    }
  }
  return new Float64Array(offsetsM)
    .sort()
    .filter((offsetM, index, sortedM) => index > 0 && offsetM - sortedM[index - 1] > minGapM)
    .filter((cutM) => !reversals.some(([startM, endM]) => startM < cutM && cutM <= endM));
}

/**
 * Cuts `entryLists`, one list of { offsetM } per run, wherever all runs have a gap of over `minGapM`.
 * Returns the sections in order, each as the lists of the runs that have an entry in it.
 */
export function splitSections(entryLists, minGapM) {
  const cutOffsetsM = listCutOffsetsM(entryLists, minGapM);
  const cutCount = cutOffsetsM.length;
  const sections = [];
  for (const entries of entryLists) {
    let [sectionEntries, endOffsetM] = [null, -Infinity];
    for (const entry of entries) {
      if (entry.offsetM >= endOffsetM) {
        const index = findPartitionIndex(0, cutCount, (cut) => cutOffsetsM[cut] <= entry.offsetM);
        sectionEntries = [];
        endOffsetM = index < cutCount ? cutOffsetsM[index] : Infinity;
        (sections[index] ??= []).push(sectionEntries);
      }
      sectionEntries.push(entry);
    }
  }
  return sections;
}
