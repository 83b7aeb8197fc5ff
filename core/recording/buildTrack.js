import { chunk } from 'es-toolkit';

import { isUsableFix, REORDER_WINDOW_SIZE } from './createFixFilter.js';
import { createSegmentBuilder, normalizeFix } from './createSegmentBuilder.js';
import { convertNodes, joinTracks } from './segmentTracks.js';

const DEFAULT_ACCURACY_M = 10;

function buildNodes(fixes, resolution) {
  const sortedFixes = fixes
    .map((fix) => (fix.accuracyM == null ? { ...fix, accuracyM: DEFAULT_ACCURACY_M } : fix))
    .filter(isUsableFix)
    .map((fix) => normalizeFix(fix, Math.round(fix.fixTimestamp)))
    .sort((first, second) => first.recordedAt - second.recordedAt);
  const builder = createSegmentBuilder(resolution);
  for (const batch of chunk(sortedFixes, REORDER_WINDOW_SIZE)) builder.addFixes(batch);
  return builder.nodes;
}

/**
 * Returns the { waypoints, dwells } that recording `fixLists` would give: one list per segment,
 * in time order. A fix without accuracyM counts as DEFAULT_ACCURACY_M.
 */
export function buildTrack(fixLists, resolution) {
  return joinTracks(
    fixLists.map((fixes, segmentIndex) => convertNodes(buildNodes(fixes, resolution), segmentIndex))
  );
}
