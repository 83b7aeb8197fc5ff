import { computeDistanceM } from '../../../geo/sphere.js';
import { memoizeWeakly } from '../../../memoizeWeakly.js';
import { comparePaths } from '../../../network/comparePaths.js';

// The way back may use other roads. Below this share, the termini tell the direction.
const MIN_SIGNIFICANT_SHARE = 0.3;

export const getLengthM = (outline) => outline.at(-1).offsetM;

const reverseOutline = memoizeWeakly((outline) =>
  outline
    .map((point, index) => ({
      ...point,
      offsetM: getLengthM(outline) - point.offsetM,
      followsGap: outline[index + 1]?.followsGap ?? false,
    }))
    .reverse()
);

const computeEndGapM = (outline, reference) =>
  computeDistanceM(outline[0], reference[0]) + computeDistanceM(outline.at(-1), reference.at(-1));

/** Returns the shared part of the two lengths, or 0 if it cannot reach `minShare`. */
function computeShare(outline, reference, minShare) {
  const totalM = getLengthM(outline) + getLengthM(reference);
  // What lies between the starts, and between the ends, is on one path only.
  const minUnsharedM = Math.max(
    Math.abs(getLengthM(outline) - getLengthM(reference)),
    computeEndGapM(outline, reference)
  );
  if (minUnsharedM >= (1 - minShare) * totalM) return 0;
  return (2 * comparePaths(outline, reference).sharedM) / totalM;
}

/** Returns { share, isReversed } if two outlines share `minShare` of their length, else null. */
export function matchPaths(outline, reference, minShare) {
  const reversedOutline = reverseOutline(outline);
  const forwardShare = computeShare(outline, reference, minShare);
  const reverseShare = computeShare(reversedOutline, reference, minShare);
  const share = Math.max(forwardShare, reverseShare);
  if (share < minShare) return null;
  const isReversed =
    share >= MIN_SIGNIFICANT_SHARE
      ? reverseShare > forwardShare
      : computeEndGapM(reversedOutline, reference) < computeEndGapM(outline, reference);
  return { share, isReversed };
}
