import { Mutex } from 'async-mutex';
import { noop, partition, without } from 'es-toolkit';

import { createRecordIndex } from './createRecordIndex.js';
import { createTrackManager } from './createTrackManager.js';
import { loadRecords } from './loadRecords.js';
import { AppError } from '../../../core/AppError.js';
import {
  computeRouteFieldsInSteps,
  indexRawTrack,
} from '../../../core/route/computeRouteFields.js';
import { computeContentHash } from '../../../core/sync/computeContentHash.js';
import { getRecordTrackIds } from '../../../core/sync/recordTypes.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { encodeTrackInSteps } from '../../../core/track/trackCodec.js';
import { unreadableKeysAtom } from '../../state/atoms.js';
import { createTrackStorage } from '../../storage/createTrackStorage.js';
import { FORMAT_VERSION } from '../../storage/formatVersion.js';
import * as recordStorage from '../../storage/recordStorage.js';
import { removeCheckpoint, rewindCheckpoints } from '../../storage/syncStorage.js';
import { createStepRunner } from '../createStepRunner.js';

const hasSameContent = (record, otherRecord) =>
  Object.keys(record).every((field) => field === 'local' || record[field] === otherRecord[field]);

function* computeRouteAndHash(route, tracks, previousRoute) {
  const computedRecord = yield* computeRouteFieldsInSteps(route, tracks, previousRoute);
  const contentHash = route.uploadedContentHash ? yield* computeContentHash(computedRecord) : null;
  return { computedRecord, contentHash };
}

/**
 * Stores the records of every type with their tracks, and mirrors them in atoms. A record's
 * device-local fields are in `local`, which docs/storage.md describes.
 */
export function createDatabase({ store, keyValueStore, clock, createId }) {
  const runSteps = createStepRunner({ store, clock });
  // A transaction holds both, unless it is urgent: that one needs only writeMutex.
  const queueMutex = new Mutex();
  const writeMutex = new Mutex();
  const trackStorage = createTrackStorage(keyValueStore, runSteps);
  const index = createRecordIndex(store, trackStorage);
  const tracks = createTrackManager(store, trackStorage, index, discardSnappedTrack);

  function setRecord(key, record, options) {
    const previousRecord = index.getRecordByKey(key);
    if (previousRecord) tracks.markOrphanCandidates(getRecordTrackIds(previousRecord));
    if (previousRecord || record) index.setRecord(key, record, options);
    if (store.get(unreadableKeysAtom).includes(key)) {
      store.set(unreadableKeysAtom, (keys) => without(keys, key));
    }
  }

  /** Returns `record` with its computed fields, and the `local` fields that describe them. */
  async function computeRecord(record) {
    if (record.type !== 'ROUTE' || isTombstone(record)) return record;
    // With a corrupt track, the record keeps the computed fields that it has.
    const recordTracks = await tracks.loadTracks(record).catch(() => null);
    const storedRecord = index.getRecordByKey(record.local.storageKey);
    const isReusable = storedRecord?.local.computedVersion === FORMAT_VERSION;
    const { computedRecord, contentHash } = await runSteps(
      computeRouteAndHash(record, recordTracks, isReusable && storedRecord)
    );
    const local = {
      ...record.local,
      contentHash,
      isAwaitingTracks: !getRecordTrackIds(record).every(trackStorage.hasTrack),
      computedVersion: recordTracks && FORMAT_VERSION,
    };
    return { ...computedRecord, local };
  }

  function prepareRecord(record) {
    const { ownerId, storageKey = recordStorage.createRecordKey(record, createId()) } =
      record.local;
    const currentRecord = index.getRecord(ownerId, record.id) ?? index.getRecordByKey(storageKey);
    if (currentRecord && currentRecord.local.storageKey !== storageKey) {
      throw new AppError('RECORD_EXISTS', `Owner ${ownerId} has a record with id ${record.id}`);
    }
    const keyedRecord = { ...record, local: { ...record.local, storageKey } };
    const isComputed =
      record.local.computedVersion === FORMAT_VERSION &&
      hasSameContent(record, currentRecord ?? {});
    return isComputed ? keyedRecord : computeRecord(keyedRecord);
  }

  async function storeRecords(records) {
    const storedRecords = await recordStorage.writeRecords(
      keyValueStore,
      records,
      index.getStoredRecord
    );
    for (const record of storedRecords) setRecord(record.local.storageKey, record);
    return storedRecords;
  }

  /** Publishes `record`, whose write was refused, until flushRecords can store it. */
  async function holdUnsavedRecord(record) {
    const { storageKey, ownerId } = record.local;
    if (isTombstone(record)) {
      // A kill would lose the deletion, so the route must not remain behind the cursor.
      if (ownerId !== null) await removeCheckpoint(keyValueStore, ownerId);
      await keyValueStore.multiRemove([storageKey]);
    }
    setRecord(storageKey, record, { isUnsaved: true });
  }

  /**
   * Recomputes `records`, stores them with one write and returns the results. A record without
   * `local.storageKey` is new. With `isForced`, they take effect even if the write is refused.
   */
  async function writeRecords(records, { isForced = false } = {}) {
    const preparedRecords = [];
    for (const record of records) preparedRecords.push(await prepareRecord(record));
    try {
      return await storeRecords(preparedRecords);
    } catch (error) {
      if (!isForced) throw error;
      for (const record of preparedRecords) {
        await holdUnsavedRecord(record).catch(() => Promise.reject(error));
      }
      return preparedRecords;
    }
  }

  const writeRecord = async (record, options) => (await writeRecords([record], options))[0];

  /** Tombstones go first and alone: they fit in the space that their routes left, the rest may not. */
  async function storeUnsavedRecords() {
    for (const records of partition(index.listUnsavedRecords(), isTombstone)) {
      await storeRecords(records);
    }
  }

  const transaction = {
    getRecord: index.getRecord,
    listRecords: index.listRecords,
    listDirtyRecords: index.listDirtyRecords,
    writeRecord,
    writeRecords,
    readEncodedTrack: trackStorage.readEncodedTrack,
    writeEncodedTrack: tracks.writeEncodedTrack,
    invalidateTrack: trackStorage.invalidateTrack,

    /** A value of `tracksById` is a track, or its encoded form. */
    async writeTracks(tracksById = {}) {
      for (const [trackId, track] of Object.entries(tracksById)) {
        const isEncoded = typeof track === 'string';
        const encodedTrack = isEncoded ? track : await runSteps(encodeTrackInSteps(track));
        await tracks.writeEncodedTrack(trackId, encodedTrack);
      }
    },

    /**
     * Lets urgent transactions run until `step()`, which must not write, settles. They publish the
     * writes so far, and remove the tracks that no record references yet.
     */
    async yieldLock(step = noop) {
      writeMutex.release();
      try {
        return await step();
      } finally {
        await writeMutex.acquire();
      }
    },

    /** Removes `record` from this device, leaving no tombstone. */
    async removeRecord({ local: { storageKey } }) {
      await keyValueStore.multiRemove([storageKey]);
      setRecord(storageKey, null);
    },

    /** Recomputes the records that `trackId`, which has just been stored, completes. */
    async refreshTrackRecords(trackId) {
      const isCompleted = (record) => record.local.isAwaitingTracks && tracks.hasTracks(record);
      await writeRecords(index.listTrackRecords(trackId).filter(isCompleted));
    },

    /** Takes results of computeRecord. If they cannot be stored, the next launch computes them. */
    cacheComputedRecords: (records) =>
      storeRecords(records).catch(() => {
        for (const record of records) setRecord(record.local.storageKey, record);
      }),

    /** Returns the key of a corrupt value that `record` restores, if there is one. */
    findCorruptKey: (record) =>
      recordStorage.findCorruptKey(keyValueStore, store.get(unreadableKeysAtom), record),
  };

  /** Like runExclusive, but ahead of queued transactions. Only for the unfinished route's writes. */
  const runUrgent = (operation) =>
    writeMutex.runExclusive(async () => {
      try {
        return await operation(transaction);
      } finally {
        await tracks.removeOrphanTracks();
        await storeUnsavedRecords().catch(noop);
        index.publishChanges();
      }
    });

  /** Runs `operation(transaction)` alone, then publishes its writes. There is no rollback. */
  const runExclusive = (operation) => queueMutex.runExclusive(() => runUrgent(operation));

  /** Returns the routes of `trackId` to their raw track, so that a job or sync snaps them again. */
  function discardSnappedTrack(trackId) {
    const clearTrackId = (route) => ({
      ...route,
      snappedTrackId: null,
      local: { ...route.local, isDirty: true },
    });
    runExclusive(() =>
      writeRecords(index.listTrackRecords(trackId).map(clearTrackId), { isForced: true })
    ).catch(console.error);
  }

  const load = (allKeys, onFirstPage) =>
    runExclusive(async () => {
      tracks.indexKeys(allKeys);
      await loadRecords({ store, keyValueStore, index, transaction }, allKeys, onFirstPage);
      tracks.markOrphanCandidates(trackStorage.listTrackIds());
      // With full storage, the first sync run does this.
      await rewindCheckpoints(keyValueStore, store.get(unreadableKeysAtom)).catch(noop);
    });

  return {
    load,
    runExclusive,
    runUrgent,
    computeRecord,
    listRecordsWithoutTracks: index.listRecordsWithoutTracks,
    loadTracks: tracks.loadTracks,
    requireTracks: tracks.requireTracks,
    hasTracks: tracks.hasTracks,
    hasTrack: trackStorage.hasTrack,
    preloadTracks: trackStorage.preloadTracks,
    /** Includes the tracks that failed to read, for which hasTrack is false. */
    listTrackIds: trackStorage.listTrackIds,

    /** Like loadTracks, and does in slices the measuring that a screen would do in one render. */
    async loadIndexedTracks(route) {
      const routeTracks = await tracks.loadTracks(route);
      if (routeTracks) await runSteps(indexRawTrack(route.stops, routeTracks.rawTrack));
      return routeTracks;
    },

    /** Stores the records of unsavedRecordsAtom. Throws AppError STORAGE_WRITE_FAILED. */
    async flushRecords() {
      if (index.listUnsavedRecords().length > 0) await runUrgent(storeUnsavedRecords);
    },

    /** Removes the unreadable records, and with them the tracks that no other record references. */
    removeUnreadableRecords: () =>
      runExclusive(async () => {
        const keys = store.get(unreadableKeysAtom);
        await rewindCheckpoints(keyValueStore, keys);
        await keyValueStore.multiRemove(keys);
        store.set(unreadableKeysAtom, []);
      }),
  };
}
