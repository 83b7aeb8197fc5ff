// Immutable tracks, under keys `track:<trackId>:<partIndex>:<partCount>`.
import { noop, range } from 'es-toolkit';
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
  /** Maps a trackId to { partCount, storedPartCount }, which differ after an interrupted write. */
  const trackIndex = new Map();
  const decodedTracks = new LRUCache({
    maxSize: 2 * (MAX_WAYPOINT_COUNT + 1),
    sizeCalculation: (track) => track.waypoints.length + 1,
  });

  const listKeys = (trackId) => createKeys(trackId, trackIndex.get(trackId).partCount);

  function hasTrack(trackId) {
    const entry = trackIndex.get(trackId);
    return entry !== undefined && entry.storedPartCount === entry.partCount;
  }

  async function readEncodedTracks(trackIds) {
    const keyLists = trackIds.map(listKeys);
    const partsByKey = new Map(await keyValueStore.multiGet(keyLists.flat()));
    return keyLists.map((keys) => keys.map((key) => partsByKey.get(key)).join(''));
  }

  async function readEncodedTrack(trackId) {
    if (!hasTrack(trackId)) return null;
    const [encodedTrack] = await readEncodedTracks([trackId]);
    return encodedTrack;
  }

  /** Results are memoized by the identity of a track, so concurrent reads share the first. */
  function* decodeAndCacheTrack(trackId, encodedTrack) {
    const track = yield* decodeTrackInSteps(encodedTrack);
    if (!decodedTracks.has(trackId)) decodedTracks.set(trackId, track);
    return decodedTracks.get(trackId);
  }

  function* decodeAndCacheTracks(trackIds, encodedTracks) {
    for (const [index, trackId] of trackIds.entries()) {
      yield* decodeAndCacheTrack(trackId, encodedTracks[index]);
      yield;
    }
  }

  return {
    hasTrack,
    readEncodedTrack,
    listTrackIds: () => [...trackIndex.keys()],

    /** Builds the index from `allKeys` of the store, without reading any value. */
    indexKeys(allKeys) {
      trackIndex.clear();
      for (const key of allKeys) {
        if (!key.startsWith(KEY_PREFIXES.track)) continue;
        const [, trackId, , partCount] = key.split(':');
        const storedPartCount = (trackIndex.get(trackId)?.storedPartCount ?? 0) + 1;
        trackIndex.set(trackId, { partCount: Number(partCount), storedPartCount });
      }
    },

    /** Decodes several tracks from one read. After a failure, readTrack reads each one by itself. */
    async preloadTracks(allTrackIds) {
      const trackIds = allTrackIds.filter((id) => hasTrack(id) && !decodedTracks.get(id));
      if (trackIds.length < 2) return;
      await readEncodedTracks(trackIds)
        .then((encodedTracks) => runSteps(decodeAndCacheTracks(trackIds, encodedTracks)))
        .catch(noop);
    },

    /** Returns the decoded track, or null if it is not stored. Throws AppError TRACK_CORRUPT. */
    async readTrack(trackId) {
      if (!hasTrack(trackId)) return null;
      try {
        if (decodedTracks.has(trackId)) return decodedTracks.get(trackId);
        return await runSteps(decodeAndCacheTrack(trackId, await readEncodedTrack(trackId)));
      } catch (error) {
        const message = `Track ${trackId} cannot be read: ${error.message}`;
        throw new AppError('TRACK_CORRUPT', message, {
          trackId,
          isDecodeError: error.code === 'TRACK_CORRUPT',
        });
      }
    },

    /** A caller that has decoded `encodedTrack` passes the result, which spares readTrack that work. */
    async writeEncodedTrack(trackId, encodedTrack, decodedTrack) {
      if (hasTrack(trackId)) return;
      const partCount = Math.ceil(encodedTrack.length / MAX_PART_LENGTH);
      const entries = createKeys(trackId, partCount).map((key, partIndex) => [
        key,
        encodedTrack.slice(partIndex * MAX_PART_LENGTH, (partIndex + 1) * MAX_PART_LENGTH),
      ]);
      trackIndex.set(trackId, { partCount, storedPartCount: 0 });
      await writeEntries(keyValueStore, entries);
      trackIndex.set(trackId, { partCount, storedPartCount: partCount });
      if (decodedTrack) decodedTracks.set(trackId, decodedTrack);
    },

    /** Treats the track as absent, so that it can be written again. */
    invalidateTrack(trackId) {
      if (trackIndex.has(trackId)) trackIndex.get(trackId).storedPartCount = 0;
    },

    async removeTrack(trackId) {
      if (!trackIndex.has(trackId)) return;
      await keyValueStore.multiRemove(listKeys(trackId));
      trackIndex.delete(trackId);
      decodedTracks.delete(trackId);
    },
  };
}
