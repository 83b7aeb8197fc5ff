import { Mutex } from 'async-mutex';
import { mapValues, sortBy, sumBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { createRecordDecoder } from '../../functions/src/sync/recordCodec.js';
import { createSignal } from '../standIns/createSignal.js';

const EMPTY_STATE = { changeSequence: 0, historyId: null, storedBytes: null };

/**
 * The interface of createFirestoreSyncStore, in memory. The properties after `userId` are for
 * tests: `maxPageSize` caps readChanges, and `afterCall(methodName)` is awaited after each call.
 */
export function createMemorySyncStore(userId) {
  const mutex = new Mutex();
  const collections = { changes: new Map(), trackEntries: new Map(), trackData: new Map() };
  const { changes, trackEntries, trackData } = collections;
  const changeSequence = createSignal(0);
  let state = EMPTY_STATE;

  const readValues = (values, ids) => ids.map((id) => values.get(id) ?? null);
  const readState = async () => ({ ...state, isDeleted: store.isDeleted });
  const readTrackEntries = async (trackIds) => readValues(trackEntries, trackIds);

  function writeState(newState) {
    state = newState;
    changeSequence.setValue(state.changeSequence);
  }

  function replaceContent(content) {
    for (const [name, values] of Object.entries(collections)) {
      values.clear();
      for (const [id, value] of content[name] ?? []) values.set(id, value);
    }
    writeState({ ...EMPTY_STATE, ...content.state });
  }

  async function runTransaction(operation) {
    const writes = [];
    const deferWrite =
      (write) =>
      (...parameters) =>
        writes.push(() => write(...parameters));
    const result = await operation({
      readState,
      readTrackEntries,
      readRecordChanges: async (ids) => readValues(changes, ids),
      writeState: deferWrite(writeState),
      writeChange: deferWrite((id, change) => changes.set(id, change)),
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
    measureStoredBytes: async () =>
      sumBy([...changes.values()], ({ data }) => data.length) +
      sumBy([...trackEntries.values()], ({ length }) => length),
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
    listRecords: () => [...changes.values()].map(({ data }) => createRecordDecoder(data)().record),
    updateState: (fields) => writeState({ ...state, ...fields }),

    /** Returns { state, changes, trackEntries, trackData }, each collection as [id, value] pairs. */
    createBackup: () => ({ state, ...mapValues(collections, (values) => [...values]) }),

    /** `isHistoryReset` stands for the command that an administrator runs after a restore. */
    restoreBackup: (backup, { isHistoryReset = true } = {}) =>
      mutex.runExclusive(() => {
        const historyId = isHistoryReset ? randomUUID() : (backup.state.historyId ?? null);
        replaceContent({ ...backup, state: { ...backup.state, historyId } });
      }),

    deleteAccount: () =>
      mutex.runExclusive(() => {
        store.isDeleted = true;
        replaceContent({});
      }),
  };
  return store;
}
