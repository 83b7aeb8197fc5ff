import { omit, pick, range, sortBy } from 'es-toolkit';

import { createPush, createSyncRequest, createTombstone, reviseRecord } from './syncRequests.js';
import {
  MAX_NOTES_LENGTH,
  MAX_STOP_COUNT,
  MAX_STOP_NAME_LENGTH,
  MAX_WAYPOINT_COUNT,
} from '../../core/limits.js';
import { nameStops } from '../../core/route/stopNames.js';
import { MAX_ACCOUNT_BYTES } from '../../core/sync/protocol.js';
import { handleSyncRequest } from '../../functions/src/sync/handleSyncRequest.js';
import { encodeRecord } from '../../functions/src/sync/recordCodec.js';
import { createRandom } from '../simulation/createRandom.js';

/** Returns a push at both limits, with two tracks and incompressible 3-byte text in every field. */
export function createMaximalPush() {
  const random = createRandom(1);
  const sampleText = (length) =>
    String.fromCharCode(...range(length).map(() => random.sampleRange([0x800, 0xd800])));
  const { record, tracks } = createPush({
    waypointCount: MAX_WAYPOINT_COUNT,
    stopCount: MAX_STOP_COUNT,
    snappedTrackId: 'snapped',
  });
  const stops = record.stops.map((stop) => ({
    ...stop,
    notes: sampleText(MAX_NOTES_LENGTH),
    manualName: sampleText(MAX_STOP_NAME_LENGTH),
    geocodedName: sampleText(MAX_STOP_NAME_LENGTH),
    mappedStopName: sampleText(MAX_STOP_NAME_LENGTH),
  }));
  return {
    record: { ...record, stops: nameStops(stops) },
    tracks: [...tracks, { ...tracks[0], id: 'snapped' }],
  };
}

/** Defines the tests of a sync store. `createStore()` returns { store, markDeleted } of a new user. */
export function testSyncStoreContract(createStore) {
  let store, markDeleted, record, tracks;

  const sendRequest = (fields) => handleSyncRequest(store, createSyncRequest(store.userId, fields));
  const pushRecord = async (pushedRecord, pushedTracks = []) =>
    (await sendRequest({ records: [pushedRecord], tracks: pushedTracks })).results[0];
  const readRawTrack = async () =>
    (await sendRequest({ requestedTrackIds: [record.rawTrackId] })).tracks[0].data;

  beforeEach(() => {
    ({ store, markDeleted } = createStore());
    ({ record, tracks } = createPush());
  });

  test('a new user has no state, change or track', async () => {
    expect(await store.readState()).toEqual({
      changeSequence: 0,
      historyId: null,
      storedBytes: null,
      isDeleted: false,
    });
    expect(await store.readChanges(0, 10)).toEqual([]);
    expect(await store.readTrackEntries(['absent'])).toEqual([null]);
    expect(await store.readTracks([{ id: 'absent', length: 10 }])).toEqual([null]);
  });

  test('a transaction that throws writes nothing', async () => {
    const pendingResult = store.runTransaction(async (transaction) => {
      transaction.writeChange(record.id, { data: encodeRecord(record), changeSequence: 1 });
      transaction.writeState({ changeSequence: 1 });
      throw new Error('Aborted by the test');
    });
    await expect(pendingResult).rejects.toThrow('Aborted by the test');
    expect([(await store.readState()).changeSequence, await store.countChanges(0)]).toEqual([0, 0]);
  });

  test('a pushed route is returned once to its sender, and whole to another device', async () => {
    const response = await sendRequest({ records: [record], tracks });
    expect(response).toMatchObject({
      results: [{ status: 'MERGED', record }],
      records: [],
      cursor: 1,
    });
    const page = await sendRequest({ requestedTrackIds: [record.rawTrackId] });
    expect(page).toEqual({
      results: [],
      records: [record],
      tracks,
      cursor: 1,
      historyId: response.historyId,
      hasMore: false,
      remainingCount: 0,
    });
  });

  test('a route at both limits is stored whole, and its deletion removes every part', async () => {
    ({ record, tracks } = createMaximalPush());
    expect((await pushRecord(record, tracks)).status).toBe('MERGED');
    expect((await sendRequest()).records).toEqual([record]);
    const locations = tracks.map(({ id, data }) => ({ id, length: data.length }));
    expect((await store.readTracks(locations)).map((data) => data === tracks[0].data)).toEqual([
      true,
      true,
    ]);
    await pushRecord(createTombstone(record));
    expect(await store.readTracks(locations)).toEqual([null, null]);
  });

  test('a record without its track is not stored', async () => {
    expect(await pushRecord(record)).toEqual({
      id: record.id,
      status: 'TRACK_REQUIRED',
      trackIds: [record.rawTrackId],
    });
    expect(await sendRequest()).toMatchObject({ records: [], cursor: 0 });
  });

  test('a track that a conflict copy shares is deleted with its last route', async () => {
    await pushRecord(reviseRecord(record, { name: 'Edited' }), tracks);
    await pushRecord(createTombstone(record));
    const [copy] = (await sendRequest()).records;
    expect(await readRawTrack()).toBe(tracks[0].data);
    await pushRecord(createTombstone(copy));
    expect(await readRawTrack()).toBeNull();
  });

  test('pages return each route once, in the order of its last change', async () => {
    const records = range(70).map((index) => ({ ...record, id: `route-${index}` }));
    await sendRequest({ records: records.slice(0, 40), tracks });
    await sendRequest({ records: records.slice(40) });
    await pushRecord(reviseRecord(records[0], { name: 'Edited' }));
    const firstPage = await sendRequest();
    const lastPage = await sendRequest(pick(firstPage, ['cursor', 'historyId']));
    expect(firstPage).toMatchObject({ hasMore: true, remainingCount: 20 });
    expect(lastPage).toMatchObject({ hasMore: false, cursor: 71 });
    const ids = [...firstPage.records, ...lastPage.records].map(({ id }) => id);
    expect(ids).toEqual([...range(1, 70), 0].map((index) => `route-${index}`));
  });

  test('a page of large routes is bounded by its length', async () => {
    ({ record, tracks } = createPush({ waypointCount: 400, stopCount: 400 }));
    await sendRequest({
      records: range(8).map((index) => ({ ...record, id: `route-${index}` })),
      tracks,
    });
    const page = await sendRequest();
    expect(JSON.stringify(page).length).toBeLessThan(1001000);
    expect(page).toMatchObject({ hasMore: true, remainingCount: 8 - page.records.length });
  });

  test('concurrent edits of one route are all kept', async () => {
    await pushRecord(record, tracks);
    await Promise.all(
      ['A', 'B', 'C'].map((name, index) =>
        pushRecord(reviseRecord(record, { name, updatedAt: index }))
      )
    );
    const names = sortBy((await sendRequest()).records, ['name']).map(({ name }) => name);
    expect(names).toEqual(['A (conflict copy)', 'B (conflict copy)', 'C']);
  });

  describe('the size of an account', () => {
    const updateState = (fields) =>
      store.runTransaction(async (transaction) => {
        const state = omit(await transaction.readState(), ['isDeleted']);
        transaction.writeState({ ...state, ...fields });
      });

    test('follows every push, and is measured where format version 1 kept none', async () => {
      const pushes = [record, reviseRecord(record, { name: 'Edited' }), createTombstone(record)];
      for (const [index, pushedRecord] of pushes.entries()) {
        if (index === 1) await updateState({ storedBytes: null });
        await pushRecord(pushedRecord, tracks);
        const { storedBytes } = await store.readState();
        expect(storedBytes).toBeGreaterThan(tracks[0].data.length);
        expect(storedBytes).toBe(await store.measureStoredBytes());
      }
    });

    test('at the limit refuses what grows it, but not a deletion', async () => {
      await pushRecord(record, tracks);
      await updateState({ storedBytes: MAX_ACCOUNT_BYTES });
      const push = createPush({ stopCount: 1 });
      expect((await pushRecord(push.record, push.tracks)).status).toBe('ACCOUNT_FULL');
      expect(await store.readTrackEntries([push.record.rawTrackId])).toEqual([null]);
      expect((await pushRecord(createTombstone(record))).status).toBe('MERGED');
      expect((await pushRecord(push.record, push.tracks)).status).toBe('MERGED');
    });
  });

  test('a stored record past the size limit is not inflated, and can be replaced', async () => {
    const data = encodeRecord({ ...record, dismissedDwellTimes: Array(4000000).fill(0) });
    await store.runTransaction(async (transaction) => {
      transaction.writeChange(record.id, { data, changeSequence: 1 });
      transaction.writeState({ changeSequence: 1, historyId: null, storedBytes: data.length });
    });
    expect(await sendRequest()).toMatchObject({ records: [], cursor: 1, hasMore: false });
    expect(await pushRecord(record, tracks)).toMatchObject({ record });
  });

  test('a push merges only as many large stored records as fit in memory', async () => {
    const segments = Array(60000).fill(record.segments[0]);
    const records = range(3).map((index) => ({ ...record, id: `route-${index}`, segments }));
    for (const largeRecord of records) await pushRecord(largeRecord, tracks);
    const { results } = await sendRequest({ records: records.map(createTombstone) });
    expect(results.map(({ id }) => id)).toEqual(['route-0', 'route-1']);
  });

  test('a cursor that was never issued starts a new history, once', async () => {
    const { historyId } = await sendRequest({ records: [record], tracks });
    const response = await sendRequest({ historyId, cursor: 5 });
    expect(response).toMatchObject({ records: [record], cursor: 1 });
    expect(response.historyId).not.toBe(historyId);
    expect(await sendRequest({ historyId, cursor: 1 })).toEqual(response);
  });

  test('a deleted account can neither push nor pull', async () => {
    await markDeleted();
    await expect(pushRecord(record, tracks)).rejects.toMatchObject({ code: 'ACCOUNT_DELETED' });
    await expect(sendRequest()).rejects.toMatchObject({ code: 'ACCOUNT_DELETED' });
    expect(await store.countChanges(0)).toBe(0);
  });
}
