// A use is one label in one tap group: { key, tap, group, groupUses, rideIndex }.
import { groupBy, meanBy, sumBy, uniqBy } from 'es-toolkit';

import { getLabelKey, startsInLowerCase } from './labelKeys.js';
import { computeDistanceM } from '../../../geo/sphere.js';

export const MIN_POSITION_COUNT = 3;
const MIN_LOWER_CASE_POSITION_COUNT = 2;
const SEPARATE_POSITION_DISTANCE_M = 150;

export const getShare = (items, predicate) => meanBy(items, (item) => (predicate(item) ? 1 : 0));

export const countRides = (uses) => new Set(uses.map(({ rideIndex }) => rideIndex)).size;

/** Like groupBy, for keys that come from a file and may be "__proto__". */
export const listGroups = (items, getKey) =>
  Object.values(groupBy(items, (item) => `_${getKey(item)}`));

/** Returns whether `uses` are at `minCount` or more separate positions. */
export function hasPositionCount(uses, minCount) {
  const positions = [];
  return uses.some(({ tap }) => {
    const isSeparate = (other) => computeDistanceM(other, tap) > SEPARATE_POSITION_DISTANCE_M;
    return positions.every(isSeparate) && positions.push(tap) >= minCount;
  });
}

/** Returns whether most `uses` are on rides that repeat the label along the way. */
export function isRepeatedInRides(uses) {
  const minCount = uses.every(
    ({ tap: { label } }) => startsInLowerCase(label) && !/[ :]/.test(label)
  )
    ? MIN_LOWER_CASE_POSITION_COUNT
    : MIN_POSITION_COUNT;
  const repeatedCount = sumBy(
    listGroups(uses, ({ rideIndex }) => rideIndex),
    (rideUses) => (hasPositionCount(rideUses, minCount) ? rideUses.length : 0)
  );
  return repeatedCount >= uses.length / 2;
}

/** Returns the uses of `drafts`, each linked to the `groupUses` of its tap group. */
export const listUses = (drafts) =>
  drafts.flatMap(({ tapGroups }, rideIndex) =>
    tapGroups.flatMap((group) => {
      const labelledTaps = group.taps.filter(({ label }) => label);
      const groupUses = uniqBy(
        labelledTaps.map((tap) => ({ key: getLabelKey(tap.label), tap, group, rideIndex })),
        ({ key }) => key
      );
      for (const use of groupUses) use.groupUses = groupUses;
      return groupUses;
    })
  );
