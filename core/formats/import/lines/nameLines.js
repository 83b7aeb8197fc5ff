// Surveyors add the direction, the time of day and their initials to a ride's name. What the rides
// of one line have in common is the line's name.
import { compact, countBy, maxBy, uniq } from 'es-toolkit';

import { MAX_ROUTE_NAME_LENGTH } from '../../../limits.js';
import { getNameKey } from '../../../network/lineKey.js';
import { truncateText } from '../../../text/plainText.js';
import { getRouteNumber } from '../../../text/routeLabels.js';

const MIN_COMMON_SHARE = 0.7;
const INITIALS_PATTERN = /^[A-Z]{2,3}$/;
// What this many lines have in common, such as a logger's default name, names none of them.
const MIN_GENERIC_LINE_COUNT = 3;

const splitWords = (name) => name.split(/[\s_-]+/).filter(Boolean);

/** Returns the keys of all words in `rideNames`, and of the common ones, a sole number included. */
function findWordKeys(rideNames) {
  const rideCounts = new Map();
  for (const key of rideNames.flatMap((name) => uniq(splitWords(name).map(getNameKey)))) {
    rideCounts.set(key, (rideCounts.get(key) ?? 0) + 1);
  }
  const keys = [...rideCounts.keys()];
  const numbers = uniq(compact(rideNames.map(getRouteNumber)));
  const isCommon = (key) =>
    rideCounts.get(key) >= MIN_COMMON_SHARE * compact(rideNames).length ||
    (numbers.length === 1 && key === numbers[0]);
  return { keys, commonKeys: new Set(keys.filter(isCommon)) };
}

/** Returns a predicate for the words that tell rides apart, and not lines. */
function createQualifierTest(lines) {
  const countsByKey = new Map();
  for (const { keys, commonKeys, rideNames } of lines) {
    for (const key of keys) {
      const counts = countsByKey.get(key) ?? { lineCount: 0, varyingCount: 0, constantCount: 0 };
      counts.lineCount++;
      if (rideNames.length > 1) counts[commonKeys.has(key) ? 'constantCount' : 'varyingCount']++;
      countsByKey.set(key, counts);
    }
  }
  return (word, index, words) => {
    const { lineCount, varyingCount, constantCount } = countsByKey.get(getNameKey(word));
    const isInitials =
      INITIALS_PATTERN.test(word) &&
      lineCount >= MIN_GENERIC_LINE_COUNT &&
      !/^#?\d/.test(words[index + 1]);
    return index > 0 && !/\d/.test(word) && (isInitials || varyingCount > constantCount + 1);
  };
}

function findCommonName({ rideNames, commonKeys }, isQualifier) {
  const candidates = rideNames.map((name) => {
    const words = splitWords(name);
    const keptWords = words.filter(
      (word, index) => commonKeys.has(getNameKey(word)) && !isQualifier(word, index, words)
    );
    return { keptWords, text: keptWords.length === words.length ? name : keptWords.join(' ') };
  });
  return maxBy(candidates, ({ keptWords }) => keptWords.length).text;
}

/**
 * Returns a name for each { rideNames, terminusNames } of `newLines`. A line without a name of its own
 * is named after its termini. Only a numbered name, which is then a branch, may be in `usedNameKeys`.
 */
export function nameLines(newLines, usedNameKeys) {
  const lines = newLines.map((line) => ({ ...line, ...findWordKeys(line.rideNames) }));
  const isQualifier = createQualifierTest(lines);
  const commonNames = lines.map((line) => findCommonName(line, isQualifier));
  const lineCounts = countBy(commonNames, getNameKey);
  const usedKeys = new Set(usedNameKeys);

  return lines.map(({ terminusNames }, index) => {
    const commonName = commonNames[index];
    if (getRouteNumber(commonName)) return commonName;
    const key = getNameKey(commonName);
    const isDistinctive =
      commonName && !usedKeys.has(key) && lineCounts[key] < MIN_GENERIC_LINE_COUNT;
    const terminiName = uniq(terminusNames).join(' – ');
    const baseName = isDistinctive ? commonName : terminiName || commonName || 'Unnamed line';
    let name = truncateText(baseName, MAX_ROUTE_NAME_LENGTH);
    for (let count = 2; usedKeys.has(getNameKey(name)); count++) {
      const suffix = ` (${count})`;
      name = truncateText(baseName, MAX_ROUTE_NAME_LENGTH - suffix.length) + suffix;
    }
    usedKeys.add(getNameKey(name));
    return name;
  });
}
