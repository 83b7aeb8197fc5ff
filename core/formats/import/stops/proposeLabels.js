// Proposes what a batch's recurring labels mean, from where and with what they are used.
// Meanings: STOP (marks a stop), NAME (marks and names it), NOTE (on a stop), NOT_STOP.
import { maxBy, partition, sortBy } from 'es-toolkit';

import { classifyButtons } from './classifyButtons.js';
import { getFamilyKey, getFirstWord, startsInLowerCase } from './labelKeys.js';
import {
  countRides,
  getShare,
  hasPositionCount,
  isRepeatedInRides,
  listGroups,
  listUses,
  MIN_POSITION_COUNT,
} from './labelUses.js';

const MIN_FOLLOWING_SHARE = 0.6;

function summarizeUses(uses, key = uses[0].key, getText = ({ tap }) => tap.label) {
  const [mostFrequentUse] = maxBy(listGroups(uses, getText), ({ length }) => length);
  return {
    key,
    text: getText(mostFrequentUse),
    useCount: uses.length,
    rideCount: countRides(uses),
  };
}

/**
 * Returns a candidate per first word of `typedUses`. Typed notes, such as the fare, start alike and
 * follow the stop's name.
 */
function listFamilyCandidates(typedUses, isName) {
  const followsName = (use) =>
    use.groupUses
      .slice(0, use.groupUses.indexOf(use))
      .some((other) => isName(other) && !startsInLowerCase(other.tap.label));
  return listGroups(typedUses, ({ key }) => getFamilyKey(key)).map((uses) => {
    const [{ key }] = uses;
    const hasVariants = uses.some((use) => use.key !== key);
    const getText = hasVariants ? ({ tap }) => `${getFirstWord(tap.label)}…` : undefined;
    const isNote =
      getShare(uses, followsName) >= MIN_FOLLOWING_SHARE &&
      hasPositionCount(uses, MIN_POSITION_COUNT);
    return { ...summarizeUses(uses, getFamilyKey(key), getText), meaning: isNote ? 'NOTE' : null };
  });
}

/**
 * Returns { key, text, useCount, rideCount, meaning, isOnlyAtStops } for each label of `drafts` that
 * recurs at separate positions or is one of `storedLabels`, most used first. A stored label is
 * { key, meaning, isOnlyAtStops, isChosen }; only one that the user chose overrules the batch.
 */
export function proposeLabels(drafts, storedLabels) {
  const storedByKey = new Map(storedLabels.map((label) => [label.key, label]));
  const selectLabels = (candidates) =>
    candidates
      .map((candidate) => {
        const storedLabel = storedByKey.get(candidate.key);
        const usesStored = storedLabel?.isChosen || (candidate.meaning ?? 'NAME') === 'NAME';
        return { ...candidate, ...(usesStored && storedLabel) };
      })
      .filter(({ meaning }) => meaning);

  const [repeatedLists, typedLists] = partition(
    listGroups(listUses(drafts), ({ key }) => key),
    isRepeatedInRides
  );
  // The larger the survey, the more branches of one bank or filling station it passes.
  const minButtonPositionCount = MIN_POSITION_COUNT - 1 + Math.floor(Math.sqrt(drafts.length));
  const scatteredLists = typedLists.filter((uses) =>
    hasPositionCount(uses, minButtonPositionCount)
  );
  const buttonKeys = new Set([...repeatedLists, ...scatteredLists].map(([{ key }]) => key));
  const isName = ({ key }) =>
    storedByKey.has(key) ? storedByKey.get(key).meaning === 'NAME' : !buttonKeys.has(key);

  const families = selectLabels(
    listFamilyCandidates(
      typedLists.flat().filter(({ key }) => getFirstWord(key)),
      isName
    )
  );
  const familyKeys = new Set(families.map(({ key }) => key));
  const isSeparate = ([{ key }]) =>
    !familyKeys.has(getFamilyKey(key)) || storedByKey.get(key)?.isChosen;
  const [buttonLists, nameLists] = partition(
    [...repeatedLists, ...typedLists.filter(isSeparate)],
    ([{ key }]) => buttonKeys.has(key)
  );
  const buttons = classifyButtons(
    buttonLists,
    isName,
    drafts.flatMap(({ tapGroups }) => tapGroups)
  ).map((button, index) => ({ ...summarizeUses(buttonLists[index]), ...button }));
  const names = nameLists.map((uses) => ({
    ...summarizeUses(uses),
    meaning: hasPositionCount(uses, MIN_POSITION_COUNT) ? 'NAME' : null,
  }));
  return sortBy(
    [...families, ...selectLabels([...buttons, ...names])],
    [({ meaning }) => meaning === 'NAME', ({ useCount }) => -useCount, 'key']
  );
}
