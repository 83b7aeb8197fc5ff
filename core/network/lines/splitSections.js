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
  const endOffsetsM = [...listCutOffsetsM(entryLists, minGapM), Infinity];
  const sections = endOffsetsM.map(() => []);
  for (const entries of entryLists) {
    for (let index = 0, endIndex = 0; index < sections.length; index++) {
      const startIndex = endIndex;
      while (entries[endIndex]?.offsetM < endOffsetsM[index]) endIndex++;
      if (endIndex > startIndex) sections[index].push(entries.slice(startIndex, endIndex));
    }
  }
  return sections.filter((section) => section.length > 0);
}
