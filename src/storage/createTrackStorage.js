// Immutable tracks, under keys `track:<trackId>:<partIndex>:<partCount>`.
import { groupBy, range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { writeEntries } from './entries.js';
import { KEY_PREFIXES } from './storageKeys.js';
import { AppError } from '../../core/AppError.js';
import { MAX_WAYPOINT_COUNT } from '../../core/limits.js';
import { decodeTrackInSteps } from '../../core/track/trackCodec.js';

// Android cannot read a value over about 2 MB.
const MAX_PART_LENGTH = 1000000;

const createKeys = (trackId, partCount) =>
  range(partCount).map((partIndex) => `${KEY_PREFIXES.track}${trackId}:${partIndex}:${partCount}`);

/** `runSteps(generator)` resolves to the generator's result without blocking the screen. */
export function createTrackStorage(keyValueStore, runSteps) {
  /** Maps a trackId to { keys, isComplete }. An interrupted write leaves an incomplete track. */
  const trackIndex = new Map();
  const decodedTracks = new LRUCache({
    maxSize: 2 * (MAX_WAYPOINT_COUNT + 1),
    sizeCalculation: (track) => track.waypoints.length + 1,
  });

  const hasTrack = (trackId) => trackIndex.get(trackId)?.isComplete ?? false;

  async function readEncodedTrack(trackId) {
    if (!hasTrack(trackId)) return null;
    const entries = await keyValueStore.multiGet(trackIndex.get(trackId).keys);
    return entries.map(([, part]) => part).join('');
  }

  return {
    hasTrack,
    readEncodedTrack,
    listTrackIds: () => [...trackIndex.keys()],

    /** Builds the index from `allKeys` of the store, without reading any value. */
    indexKeys(allKeys) {
      const trackKeys = allKeys.filter((key) => key.startsWith(KEY_PREFIXES.track));
      const keysByTrackId = groupBy(trackKeys, (key) => key.split(':')[1]);
      for (const [trackId, storedKeys] of Object.entries(keysByTrackId)) {
        const keys = createKeys(trackId, Number(storedKeys[0].split(':')[3]));
        trackIndex.set(trackId, { keys, isComplete: keys.length === storedKeys.length });
      }
    },

    /** Returns the decoded track, or null if it is not stored. Throws AppError TRACK_CORRUPT. */
    async readTrack(trackId) {
      if (!hasTrack(trackId)) return null;
      try {
        if (!decodedTracks.has(trackId)) {
          const track = await runSteps(decodeTrackInSteps(await readEncodedTrack(trackId)));
          // Results are memoized by the identity of a track, so concurrent reads share the first.
          if (!decodedTracks.has(trackId)) decodedTracks.set(trackId, track);
        }
        return decodedTracks.get(trackId);
      } catch (error) {
        const message = `Track ${trackId} cannot be read: ${error.message}`;
        throw new AppError('TRACK_CORRUPT', message, {
          trackId,
          isDecodeError: error.code === 'TRACK_CORRUPT',
        });
      }
    },

    async writeEncodedTrack(trackId, encodedTrack) {
      if (hasTrack(trackId)) return;
      const keys = createKeys(trackId, Math.ceil(encodedTrack.length / MAX_PART_LENGTH));
      const entries = keys.map((key, partIndex) => [
        key,
        encodedTrack.slice(partIndex * MAX_PART_LENGTH, (partIndex + 1) * MAX_PART_LENGTH),
      ]);
      trackIndex.set(trackId, { keys, isComplete: false });
      await writeEntries(keyValueStore, entries);
      trackIndex.set(trackId, { keys, isComplete: true });
    },

    /** Treats the track as absent, so that it can be written again. */
    invalidateTrack(trackId) {
      if (trackIndex.has(trackId)) trackIndex.get(trackId).isComplete = false;
    },

    async removeTrack(trackId) {
      if (!trackIndex.has(trackId)) return;
      await keyValueStore.multiRemove(trackIndex.get(trackId).keys);
      trackIndex.delete(trackId);
      decodedTracks.delete(trackId);
    },
  };
}
