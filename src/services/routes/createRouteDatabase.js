import { Mutex } from 'async-mutex';
import { chunk, noop } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { computeRouteFields } from '../../../core/route/computeRouteFields.js';
import { getTrackIds } from '../../../core/route/routeRecord.js';
import { computeContentHash } from '../../../core/sync/computeContentHash.js';
import { recordsAtom, unreadableRouteCountAtom } from '../../state/atoms.js';
import { invalidatedTrackCountAtom } from '../../state/syncAtoms.js';
import { createTrackStorage } from '../../storage/createTrackStorage.js';
import {
  createRouteKey,
  readRouteRecords,
  selectRouteKeys,
  writeRouteRecord,
} from '../../storage/routeStorage.js';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 100;

/**
 * Stores route records and tracks, and mirrors the records in recordsAtom. A record's
 * device-local fields are in `local`, which docs/sync.md describes.
 */
export function createRouteDatabase({ store, keyValueStore, createId }) {
  const mutex = new Mutex();
  const tracks = createTrackStorage(keyValueStore);
  const recordsByKey = new Map();
  const referenceCounts = new Map();
  // The tracks that the current operation may leave without a reference.
  const orphanCandidateIds = new Set();
  const invalidatedTrackIds = new Set();
  let hasUnpublishedChanges = false;

  const listRecords = () => [...recordsByKey.values()];
  const hasTracks = (route) =>
    route.rawTrackId !== null && getTrackIds(route).every(tracks.hasTrack);

  function countReferences(record, delta) {
    for (const trackId of getTrackIds(record ?? {})) {
      referenceCounts.set(trackId, (referenceCounts.get(trackId) ?? 0) + delta);
      orphanCandidateIds.add(trackId);
    }
  }

  /** Mirrors the stored value of `storageKey`; `record` is null after a removal. */
  function indexRecord(storageKey, record) {
    countReferences(recordsByKey.get(storageKey), -1);
    countReferences(record, 1);
    if (record) recordsByKey.set(storageKey, record);
    else recordsByKey.delete(storageKey);
    hasUnpublishedChanges = true;
  }

  /** Acts once per launch, so that a track which stays unreadable is not downloaded without end. */
  function invalidateSyncedTrack(trackId) {
    const isSynced = listRecords().some(({ local }) => local.syncedTrackIds?.includes(trackId));
    if (!isSynced || invalidatedTrackIds.has(trackId)) return;
    tracks.invalidateTrack(trackId);
    hasUnpublishedChanges = true;
    store.set(invalidatedTrackCountAtom, invalidatedTrackIds.add(trackId).size);
  }

  /**
   * Returns { rawTrack, snappedTrack }, or null unless every referenced track is stored.
   * Throws AppError TRACK_CORRUPT; if the server has that track, sync replaces it.
   */
  async function loadTracks(route) {
    if (!hasTracks(route)) return null;
    try {
      const rawTrack = await tracks.readTrack(route.rawTrackId);
      return { rawTrack, snappedTrack: await tracks.readTrack(route.snappedTrackId) };
    } catch (error) {
      invalidateSyncedTrack(error.details.trackId);
      throw error;
    }
  }

  /** Like loadTracks, but throws AppError TRACK_MISSING instead of returning null. */
  async function requireTracks(route) {
    const routeTracks = await loadTracks(route);
    if (routeTracks) return routeTracks;
    throw new AppError('TRACK_MISSING', `Route ${route.id} references an absent track`);
  }

  /** Recomputes and stores `record`; without `local.storageKey` it is new. Returns the result. */
  async function writeRecord(record) {
    const storageKey = record.local.storageKey ?? createRouteKey(record, createId());
    const isLive = record.deletedAt === null;
    // With a corrupt track, the record keeps the computed fields that it has.
    const recordTracks = isLive ? await loadTracks(record).catch(() => null) : null;
    const contentHash = record.uploadedContentHash ? computeContentHash(record) : null;
    const newRecord = {
      ...(isLive ? computeRouteFields(record, recordTracks) : record),
      local: { ...record.local, storageKey, contentHash, isAwaitingTracks: !hasTracks(record) },
    };
    const previousRecord = recordsByKey.get(storageKey);
    const storedRecord = await writeRouteRecord(keyValueStore, newRecord, previousRecord);
    indexRecord(storageKey, storedRecord);
    return storedRecord;
  }

  const transaction = {
    listRecords,
    writeRecord,
    readEncodedTrack: tracks.readEncodedTrack,

    /** The track is removed again unless a record references it when the operation ends. */
    writeEncodedTrack(trackId, encodedTrack) {
      orphanCandidateIds.add(trackId);
      hasUnpublishedChanges = true;
      return tracks.writeEncodedTrack(trackId, encodedTrack);
    },

    /** Removes `record` from this device, leaving no tombstone. */
    async removeRecord({ local: { storageKey } }) {
      await keyValueStore.multiRemove([storageKey]);
      indexRecord(storageKey, null);
    },

    /** Recomputes the records whose tracks have arrived since they were written. */
    async refreshRecords() {
      for (const record of listRecords()) {
        if (record.local.isAwaitingTracks && hasTracks(record)) await writeRecord(record);
      }
    },
  };

  async function removeOrphanTracks() {
    const trackIds = [...orphanCandidateIds].filter((trackId) => !referenceCounts.get(trackId));
    orphanCandidateIds.clear();
    // An unreadable record may reference any track.
    if (store.get(unreadableRouteCountAtom) > 0) return;
    for (const trackId of trackIds) {
      referenceCounts.delete(trackId);
      // A failed removal is repeated at the next launch.
      await tracks.removeTrack(trackId).catch(noop);
    }
  }

  /** Runs `operation(transaction)` alone, then publishes its writes. There is no rollback. */
  const runExclusive = (operation) =>
    mutex.runExclusive(async () => {
      try {
        return await operation(transaction);
      } finally {
        if (hasUnpublishedChanges) store.set(recordsAtom, listRecords());
        hasUnpublishedChanges = false;
        await removeOrphanTracks();
      }
    });

  async function loadPage(keys) {
    const { records, unreadableCount } = await readRouteRecords(keyValueStore, keys);
    for (const record of records) indexRecord(record.local.storageKey, record);
    store.set(unreadableRouteCountAtom, (count) => count + unreadableCount);
  }

  /** Reads every record, newest first, and calls `onFirstPage` once FIRST_PAGE_SIZE are published. */
  const load = (onFirstPage) =>
    runExclusive(async () => {
      const allKeys = await keyValueStore.getAllKeys();
      const routeKeys = selectRouteKeys(allKeys);
      tracks.indexKeys(allKeys);
      store.set(unreadableRouteCountAtom, 0);
      await loadPage(routeKeys.slice(0, FIRST_PAGE_SIZE));
      store.set(recordsAtom, listRecords());
      onFirstPage();
      for (const keys of chunk(routeKeys.slice(FIRST_PAGE_SIZE), PAGE_SIZE)) await loadPage(keys);
      for (const trackId of tracks.listTrackIds()) orphanCandidateIds.add(trackId);
      // A full store must not prevent the launch.
      await transaction.refreshRecords().catch(noop);
    });

  return { load, runExclusive, loadTracks, requireTracks, hasTracks, hasTrack: tracks.hasTrack };
}
