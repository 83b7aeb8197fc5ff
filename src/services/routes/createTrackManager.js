import { memoize, noop } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { getTrackIds } from '../../../core/route/routeRecord.js';
import { unreadableKeysAtom } from '../../state/atoms.js';
import { invalidatedTrackCountAtom } from '../../state/syncAtoms.js';

/**
 * Loads the tracks of records, and removes the tracks that no record of `index` references.
 * `onCorruptSnappedTrack(trackId)` is called once per launch for a snapped track that fails to decode.
 */
export function createTrackManager(store, trackStorage, index, onCorruptSnappedTrack) {
  const orphanCandidateIds = new Set();
  const invalidatedTrackIds = new Set();
  const reportCorruptSnappedTrack = memoize(onCorruptSnappedTrack);

  const hasTracks = (route) =>
    Boolean(route.rawTrackId) && getTrackIds(route).every(trackStorage.hasTrack);

  function markOrphanCandidates(trackIds) {
    for (const trackId of trackIds) orphanCandidateIds.add(trackId);
  }

  /** Acts once per launch, so that a track which stays unreadable is not downloaded without end. */
  function invalidateSyncedTrack(trackId) {
    const isSynced = index
      .listTrackRecords(trackId)
      .some(({ local }) => local.syncedTrackIds?.includes(trackId));
    if (!isSynced || invalidatedTrackIds.has(trackId)) return;
    trackStorage.invalidateTrack(trackId);
    index.updateTrack(trackId);
    index.publishChanges();
    store.set(invalidatedTrackCountAtom, invalidatedTrackIds.add(trackId).size);
  }

  const readSnappedTrack = (trackId) =>
    trackStorage.readTrack(trackId).catch((error) => {
      if (!error.details.isDecodeError) throw error;
      reportCorruptSnappedTrack(trackId);
      return null;
    });

  /**
   * Returns { rawTrack, snappedTrack }, or null unless every referenced track is stored.
   * A corrupt snapped track is null. For any other failure it throws AppError TRACK_CORRUPT; if the
   * server has that track, sync replaces it.
   */
  async function loadTracks(route) {
    if (!hasTracks(route)) return null;
    try {
      const rawTrack = await trackStorage.readTrack(route.rawTrackId);
      return { rawTrack, snappedTrack: await readSnappedTrack(route.snappedTrackId) };
    } catch (error) {
      invalidateSyncedTrack(error.details.trackId);
      throw error;
    }
  }

  return {
    hasTracks,
    loadTracks,
    markOrphanCandidates,

    /** Like loadTracks, but throws AppError TRACK_MISSING instead of returning null. */
    async requireTracks(route) {
      const tracks = await loadTracks(route);
      if (tracks) return tracks;
      throw new AppError('TRACK_MISSING', `Route ${route.id} references an absent track`);
    },

    indexKeys(allKeys) {
      trackStorage.indexKeys(allKeys);
      index.updateAllTracks();
    },

    /** The track is removed again unless a record references it when the transaction ends. */
    async writeEncodedTrack(trackId, encodedTrack, decodedTrack) {
      orphanCandidateIds.add(trackId);
      await trackStorage.writeEncodedTrack(trackId, encodedTrack, decodedTrack);
      index.updateTrack(trackId);
    },

    async removeOrphanTracks() {
      // An unreadable record may reference any track.
      if (store.get(unreadableKeysAtom).length > 0) return;
      const isOrphan = (trackId) => index.listTrackRecords(trackId).length === 0;
      const trackIds = [...orphanCandidateIds].filter(isOrphan);
      orphanCandidateIds.clear();
      for (const trackId of trackIds) {
        // A failed removal is repeated at the next launch.
        await trackStorage.removeTrack(trackId).catch(noop);
        index.updateTrack(trackId);
      }
    },
  };
}
