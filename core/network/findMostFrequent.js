import { identity } from 'es-toolkit';

/** Returns the most frequent of the non-null `values`, by `getKey`; the later wins a tie. */
export function findMostFrequent(values, getKey = identity) {
  const counts = new Map();
  let mostFrequentValue = null;
  let maxCount = 0;
  for (const value of values) {
    if (value === null) continue;
    const key = getKey(value);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    if (count >= maxCount) {
      mostFrequentValue = value;
      maxCount = count;
    }
  }
  return mostFrequentValue;
}
