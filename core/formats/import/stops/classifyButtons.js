// Decides what a button marks, from what is tapped with it and from whether the bus halts there.
import { countRides, getShare } from './labelUses.js';

const MIN_NAMED_SHARE = 0.15;
const MAX_LONE_SHARE = 0.25;
const MAX_GROUPED_SHARE = 0.9;
const MIN_MISSING_DWELL_COUNT = 2;
// A frequent button may also mark the stops that the bus passes, so it needs more evidence.
const MAX_OCCASIONAL_USES_PER_RIDE = 2;
const MAX_DWELL_RATIOS = { occasional: 0.85, frequent: 0.35 };

/** Returns whether the bus halts far less often at `loneUses` than at the other tap groups. */
function isTappedInPassing(loneUses, usesPerRide, { groupCount, dwellCount }) {
  const loneDwellCount = loneUses.filter(({ group }) => group.hasDwell).length;
  const otherDwellShare = (dwellCount - loneDwellCount) / (groupCount - loneUses.length || 1);
  const expectedCount = otherDwellShare * loneUses.length;
  const frequency = usesPerRide <= MAX_OCCASIONAL_USES_PER_RIDE ? 'occasional' : 'frequent';
  return (
    loneDwellCount < MAX_DWELL_RATIOS[frequency] * expectedCount &&
    expectedCount - loneDwellCount >= MIN_MISSING_DWELL_COUNT
  );
}

/**
 * Returns { meaning, isOnlyAtStops } for the uses of each button in `useLists`. `isName(use)` tells
 * a stop's name, and `tapGroups` are those of the whole batch.
 */
export function classifyButtons(useLists, isName, tapGroups) {
  const totals = {
    groupCount: tapGroups.length,
    dwellCount: tapGroups.filter(({ hasDwell }) => hasDwell).length,
  };
  // Such a button is tapped in place of a name.
  const substituteKeys = new Set(
    useLists
      .filter((uses) => getShare(uses, ({ groupUses }) => groupUses.some(isName)) < MIN_NAMED_SHARE)
      .map(([{ key }]) => key)
  );
  const isLone = ({ key, group, groupUses }) =>
    group.taps.every(({ label }) => label) &&
    !groupUses.some((use) => use.key !== key && (isName(use) || substituteKeys.has(use.key)));

  return useLists.map((uses) => {
    const loneUses = uses.filter(isLone);
    const isOnlyAtStops = loneUses.length <= MAX_LONE_SHARE * uses.length;
    if (isOnlyAtStops) {
      return { meaning: substituteKeys.has(uses[0].key) ? 'STOP' : 'NOTE', isOnlyAtStops };
    }
    const isPartOfSequence =
      getShare(loneUses, ({ groupUses }) => groupUses.length > 1) > MAX_GROUPED_SHARE;
    const isStop =
      isPartOfSequence || !isTappedInPassing(loneUses, uses.length / countRides(uses), totals);
    return { meaning: isStop ? 'STOP' : 'NOT_STOP', isOnlyAtStops };
  });
}
