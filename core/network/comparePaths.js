import { findHeaviestChain } from './findHeaviestChain.js';
import { findOutlinePasses, ROAD_TOLERANCE_M } from './outlinePasses.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { computeAngleDifferenceDeg, computeBearingDeg, interpolatePoint } from '../geo/sphere.js';

const MIN_SAMPLE_COUNT = 30;
const MAX_SAMPLE_COUNT = 400;
const SAMPLE_SPACING_M = 120;
const MAX_PARALLEL_ANGLE_DEG = 60;
// A shorter difference is another way through a junction or a bus station, or round one block.
const MAX_DEVIATION_M = 400;
const MIN_SHARED_FRACTION = 0.2;

const getLengthM = (outline) => outline.at(-1)?.offsetM ?? 0;

function sampleOutline(outline, spacingM) {
  const samples = [];
  let offsetM = spacingM / 2;
  for (let index = 1; index < outline.length; index++) {
    const from = outline[index - 1];
    const to = outline[index];
    const bearingDeg = offsetM < to.offsetM ? computeBearingDeg(from, to) : null;
    for (; offsetM < to.offsetM; offsetM += spacingM) {
      if (to.followsGap) continue;
      const fraction = (offsetM - from.offsetM) / (to.offsetM - from.offsetM);
      samples.push({ point: interpolatePoint(from, to, fraction), offsetM, bearingDeg });
    }
  }
  return samples;
}

/** Returns the matches of sample offsets (rows) and reference offsets (columns), per direction. */
function matchSamples(samples, referenceOutline) {
  const [startOffsetM, endOffsetM] = [referenceOutline[0]?.offsetM, getLengthM(referenceOutline)];
  const forwardMatches = [];
  const reverseMatches = [];
  for (const { point, offsetM: row, bearingDeg } of samples) {
    for (const pass of findOutlinePasses(referenceOutline, point)) {
      // A sample beyond an end of the reference has no counterpart on it.
      if (pass.offsetM <= startOffsetM || pass.offsetM >= endOffsetM) continue;
      const angleDeg = computeAngleDifferenceDeg(bearingDeg, pass.bearingDeg);
      const weight = 2 - pass.distanceM / ROAD_TOLERANCE_M;
      if (angleDeg <= MAX_PARALLEL_ANGLE_DEG) {
        forwardMatches.push({ row, column: pass.offsetM, weight });
      } else if (angleDeg >= 180 - MAX_PARALLEL_ANGLE_DEG) {
        reverseMatches.push({ row, column: -pass.offsetM, weight });
      }
    }
  }
  return { forwardMatches, reverseMatches };
}

/** Returns { knownM, hasGap } of a part of `outline`; knownM is its length outside the gaps. */
function measurePart(outline, startOffsetM, endOffsetM) {
  const part = { knownM: endOffsetM - startOffsetM, hasGap: false };
  outline.forEach(({ followsGap, offsetM }, index) => {
    if (!followsGap) return;
    const gapM = Math.min(offsetM, endOffsetM) - Math.max(outline[index - 1].offsetM, startOffsetM);
    if (gapM < 0) return;
    part.knownM -= gapM;
    part.hasGap = true;
  });
  return part;
}

/**
 * Compares two outlines. `range` and `referenceRange` are [startOffsetM, endOffsetM] of the parts
 * in service; where a bus comes from or goes to beyond them makes no difference. Returns:
 * - relation: SAME (also if either covers only part of the other), OPPOSITE or OTHER_ROADS
 * - sharedM: the length that both follow in one direction
 * - anchors: the correspondence of their offsets, for convertOffset
 */
export function comparePaths(
  outline,
  referenceOutline,
  { range = [0, getLengthM(outline)], referenceRange = [0, getLengthM(referenceOutline)] } = {}
) {
  const lengthM = getLengthM(outline);
  const spacingM = Math.max(
    Math.min(SAMPLE_SPACING_M, lengthM / MIN_SAMPLE_COUNT),
    lengthM / MAX_SAMPLE_COUNT
  );
  const { forwardMatches, reverseMatches } = matchSamples(
    sampleOutline(outline, spacingM),
    referenceOutline
  );
  const anchors = findHeaviestChain(forwardMatches);
  const sharedM = anchors.length * spacingM;
  const minSharedM = MIN_SHARED_FRACTION * Math.min(lengthM, getLengthM(referenceOutline));

  // Between anchors, either path can make a detour. Beyond them, one of the two may simply end. In
  // a gap, a bus may have followed the other path, so only what is known of its own counts.
  function isDeviation(from, to, selectLength) {
    const limitM = MAX_DEVIATION_M + spacingM;
    if (selectLength(to.row - from.row, to.column - from.column) <= limitM) return false;
    const parts = [
      measurePart(outline, from.row, to.row),
      measurePart(referenceOutline, from.column, to.column),
    ];
    return parts.every(({ knownM, hasGap }) => !hasGap || knownM > limitM);
  }

  /** Returns whether the path travels along the reference again before or after the shared part. */
  function retracesReference() {
    const isOverhang = (row) =>
      (row >= range[0] && row < anchors[0].row) || (row > anchors.at(-1).row && row <= range[1]);
    const rows = [...forwardMatches, ...reverseMatches].map(({ row }) => row).filter(isOverhang);
    return new Set(rows).size * spacingM > 2 * MAX_DEVIATION_M;
  }

  function findRelation() {
    const reverseM =
      reverseMatches.length > anchors.length
        ? findHeaviestChain(reverseMatches).length * spacingM
        : 0;
    if (Math.max(sharedM, reverseM) <= minSharedM) return 'OTHER_ROADS';
    if (reverseM > sharedM) return 'OPPOSITE';
    const isDifferent =
      isDeviation({ row: range[0], column: referenceRange[0] }, anchors[0], Math.min) ||
      isDeviation(anchors.at(-1), { row: range[1], column: referenceRange[1] }, Math.min) ||
      anchors.some((to, index) => index > 0 && isDeviation(anchors[index - 1], to, Math.max)) ||
      retracesReference();
    return isDifferent ? 'OTHER_ROADS' : 'SAME';
  }

  return { relation: findRelation(), sharedM, anchors };
}

/** Returns the offset on the reference that corresponds to `offsetM` on the compared path. */
export function convertOffset(anchors, offsetM) {
  if (anchors.length === 0) return offsetM;
  const index = findPartitionIndex(0, anchors.length, (other) => anchors[other].row < offsetM);
  const from = anchors[Math.max(0, index - 1)];
  const to = anchors[Math.min(index, anchors.length - 1)];
  const slope = from === to ? 1 : (to.column - from.column) / (to.row - from.row);
  return from.column + (offsetM - from.row) * slope;
}
