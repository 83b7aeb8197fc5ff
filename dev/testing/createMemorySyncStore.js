import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit';

import { createSignal } from '../standIns/createSignal.js';

/**
 * The interface of createFirestoreSyncStore, in memory. The properties after `userId` are for
 * tests: `maxPageSize` caps readChanges, and `afterCall(methodName)` is awaited after each call.
 */
export function createMemorySyncStore(userId) {
  const mutex = new Mutex();
  const changes = new Map();
  const trackEntries = new Map();
  const trackData = new Map();
  const changeSequence = createSignal(0);

  const readValues = (values, ids) => ids.map((id) => values.get(id) ?? null);
  const readState = async () => ({
    changeSequence: changeSequence.getValue(),
    isDeleted: store.isDeleted,
  });
  const readTrackEntries = async (trackIds) => readValues(trackEntries, trackIds);

  async function runTransaction(operation) {
    const writes = [];
    const deferWrite =
      (write) =>
      (...parameters) =>
        writes.push(() => write(...parameters));
    const result = await operation({
      readState,
      readTrackEntries,
      readRouteChanges: async (routeIds) => readValues(changes, routeIds),
      writeChangeSequence: deferWrite(changeSequence.setValue),
      writeChange: deferWrite((change) => changes.set(change.record.id, change)),
      writeTrackEntry: deferWrite((trackId, entry) => trackEntries.set(trackId, entry)),
      writeTrackData: deferWrite((trackId, data) => trackData.set(trackId, data)),
      removeTrack: deferWrite((trackId) => {
        trackEntries.delete(trackId);
        trackData.delete(trackId);
      }),
    });
    writes.forEach((write) => write());
    return result;
  }

  const queryChanges = (cursor) =>
    [...changes.values()].filter((change) => change.changeSequence > cursor);
  const readChanges = (cursor, maxCount) =>
    sortBy(queryChanges(cursor), ['changeSequence']).slice(
      0,
      Math.min(maxCount, store.maxPageSize)
    );

  async function finishCall(methodName, pendingResult) {
    const result = await pendingResult;
    await store.afterCall?.(methodName);
    return result;
  }

  const store = {
    readState: () => finishCall('readState', readState()),
    readChanges: (cursor, maxCount) => finishCall('readChanges', readChanges(cursor, maxCount)),
    readTrackEntries: (trackIds) => finishCall('readTrackEntries', readTrackEntries(trackIds)),
    countChanges: async (cursor) => queryChanges(cursor).length,
    readTracks: async (tracks) => tracks.map(({ id }) => trackData.get(id) ?? null),
    runTransaction(operation) {
      const pendingResult = mutex.runExclusive(() => runTransaction(operation));
      return finishCall('runTransaction', pendingResult);
    },
    userId,
    maxPageSize: Infinity,
    afterCall: null,
    isDeleted: false,
    changeSequence,
    trackData,
    listRecords: () => [...changes.values()].map(({ record }) => record),

    deleteAccount: () =>
      mutex.runExclusive(() => {
        store.isDeleted = true;
        [changes, trackEntries, trackData].forEach((values) => values.clear());
        changeSequence.setValue(0);
      }),
  };
  return store;
}
