import { Mutex } from 'async-mutex';
import { chunk, difference } from 'es-toolkit';

import { computeRouteFields } from '../../../core/route/computeRouteFields.js';
import { getTrackIds } from '../../../core/route/routeRecord.js';
import { recordsAtom, unreadableRouteCountAtom } from '../../state/atoms.js';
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
 * device-local fields are in `local`: { storageKey, ownerId, isDirty, ... }.
 */
export function createRouteDatabase({ store, keyValueStore, createId }) {
  const mutex = new Mutex();
  const tracks = createTrackStorage(keyValueStore);
  const recordsByKey = new Map();
  let hasUnpublishedChanges = false;

  const listRecords = () => [...recordsByKey.values()];
  const hasTracks = (route) =>
    route.rawTrackId !== null && getTrackIds(route).every(tracks.hasTrack);

  /** Returns { rawTrack, snappedTrack }, or null unless every referenced track is stored. */
  async function loadTracks(route) {
    if (!hasTracks(route)) return null;
    return {
      rawTrack: await tracks.readTrack(route.rawTrackId),
      snappedTrack: await tracks.readTrack(route.snappedTrackId),
    };
  }

  async function removeUnreferencedTracks(trackIds) {
    // An unreadable record may reference any track.
    if (trackIds.length === 0 || store.get(unreadableRouteCountAtom) > 0) return;
    for (const trackId of difference(trackIds, listRecords().flatMap(getTrackIds))) {
      // The record is already committed; a failed removal is repeated at the next launch.
      await tracks.removeTrack(trackId).catch(() => {});
    }
  }

  const transaction = {
    listRecords,
    readEncodedTrack: tracks.readEncodedTrack,
    removeUnreferencedTracks,

    async writeEncodedTrack(trackId, encodedTrack) {
      await tracks.writeEncodedTrack(trackId, encodedTrack);
      hasUnpublishedChanges = true;
    },

    /** Recomputes and stores `record`; without `local.storageKey` it is new. Returns the result. */
    async writeRecord(record) {
      const storageKey = record.local.storageKey ?? createRouteKey(record, createId());
      const isLive = record.deletedAt === null;
      const storedRecord = {
        ...(isLive ? computeRouteFields(record, await loadTracks(record)) : record),
        local: { ...record.local, storageKey },
      };
      const previousTrackIds = getTrackIds(recordsByKey.get(storageKey) ?? {});
      await writeRouteRecord(keyValueStore, storedRecord);
      recordsByKey.set(storageKey, storedRecord);
      hasUnpublishedChanges = true;
      await removeUnreferencedTracks(difference(previousTrackIds, getTrackIds(storedRecord)));
      return storedRecord;
    },

    /** Removes `record` and its tracks from this device, leaving no tombstone. */
    async removeRecord(record) {
      await keyValueStore.multiRemove([record.local.storageKey]);
      recordsByKey.delete(record.local.storageKey);
      hasUnpublishedChanges = true;
      await removeUnreferencedTracks(getTrackIds(record));
    },
  };

  /** Runs `operation(transaction)` alone, then publishes its writes. There is no rollback. */
  const runExclusive = (operation) =>
    mutex.runExclusive(async () => {
      try {
        return await operation(transaction);
      } finally {
        if (hasUnpublishedChanges) store.set(recordsAtom, listRecords());
        hasUnpublishedChanges = false;
      }
    });

  async function loadPage(keys) {
    const { records, unreadableCount } = await readRouteRecords(keyValueStore, keys);
    for (const record of records) recordsByKey.set(record.local.storageKey, record);
    store.set(unreadableRouteCountAtom, (count) => count + unreadableCount);
  }

  /** Reads every record, newest first, and calls `onFirstPage` once a screenful is published. */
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
      hasUnpublishedChanges = true;
      await removeUnreferencedTracks(tracks.listTrackIds());
    });

  return { load, runExclusive, loadTracks, hasTracks, hasTrack: tracks.hasTrack };
}
