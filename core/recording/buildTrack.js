import { chunk, noop, sumBy } from 'es-toolkit';

import { applyDefaultAccuracy, isUsableFix } from './createFixFilter.js';
import { createSegmentBuilder, normalizeFix } from './createSegmentBuilder.js';
import { convertNodes, joinTracks } from './segmentTracks.js';

const BATCH_SIZE = 2000;

function prepareFixes(fixes) {
  return fixes
    .map(applyDefaultAccuracy)
    .filter(isUsableFix)
    .map((fix) => normalizeFix(fix, Math.round(fix.fixTimestamp)))
    .sort((first, second) => first.recordedAt - second.recordedAt);
}

/**
 * Resolves to { waypoints, dwells, rejectedFixCount }: what recording `fixLists` would give, with
 * one list per segment, in time order. `onProgress(fraction)` is awaited after every batch.
 */
export async function buildTrack(fixLists, resolution, onProgress = noop) {
  const fixCount = sumBy(fixLists, (fixes) => fixes.length);
  const tracks = [];
  let processedCount = 0;
  let rejectedFixCount = fixCount;
  for (const fixes of fixLists) {
    const builder = createSegmentBuilder(resolution);
    for (const batch of chunk(prepareFixes(fixes), BATCH_SIZE)) {
      builder.addFixes(batch);
      processedCount += batch.length;
      await onProgress(processedCount / fixCount);
    }
    rejectedFixCount -= builder.getAcceptedCount();
    tracks.push(convertNodes(builder.nodes, tracks.length));
  }
  return { ...joinTracks(tracks), rejectedFixCount };
}
