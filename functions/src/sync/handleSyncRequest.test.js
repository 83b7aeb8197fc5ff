import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { createSyncServer } from '../../../dev/testing/createSyncServer.js';
import { createPush, createSyncRequest } from '../../../dev/testing/syncRequests.js';

const USER_ID = 'surveyor';
const { record, tracks } = createPush();
const changeStop = (changes) => ({
  stops: record.stops.with(1, { ...record.stops[1], ...changes }),
});

/** Pushes a changed `record` before a valid route, which must be stored. Returns its result. */
async function pushBeforeValidRoute(changes, pushedTracks = tracks) {
  const server = createSyncServer();
  const validPush = createPush();
  const request = createSyncRequest(USER_ID, {
    records: [{ ...record, ...changes }, validPush.record],
    tracks: [...pushedTracks, ...validPush.tracks],
  });
  const [result, validResult] = (await server.handleRequest(USER_ID, request)).results;
  expect(validResult.status).toBe('MERGED');
  const store = server.getStore(USER_ID);
  const expectedCount = result.status === 'MERGED' ? 2 : 1;
  expect([store.listRecords().length, store.trackData.size]).toEqual([
    expectedCount,
    expectedCount,
  ]);
  return result;
}

test.each([
  ['name', { name: '  ' }],
  ['state', { state: 'RECORDING' }],
  ['serviceType', { session: 'AM' }],
  ['revisionIds', { revisionIds: [] }],
  ['rawTrackId', { rawTrackId: '../other' }],
  ['role', { role: 'operator' }],
  ['local', { local: { isDirty: true } }],
  ['thumbnail', { thumbnail: '<svg>' }],
  ['stops', { stops: range(401).map((index) => ({ ...record.stops[0], id: `stop-${index}` })) }],
  ['stops', changeStop({ id: record.stops[0].id })],
  ['stops.1', changeStop({ passingTime: 0 })],
  ['stops.1.lat', changeStop({ lat: 90.1 })],
  ['stops.1.notes', changeStop({ notes: 'x'.repeat(501) })],
  ['type', { type: 'PHOTO' }],
  ['revisionIds', { revisionIds: range(50001).map(String) }],
  ['dismissedDwellTimes', { dismissedDwellTimes: range(10001) }],
  ['size', { dismissedDwellTimes: Array(4000000).fill(0) }],
])('an invalid %s is rejected by name, and blocks no other record', async (field, changes) => {
  expect(await pushBeforeValidRoute(changes)).toEqual({ id: record.id, status: 'REJECTED', field });
});

test.each(['', 'é', 'AAAA', tracks[0].data.slice(0, 40)])(
  'the track "%s" is rejected',
  async (data) => {
    const result = await pushBeforeValidRoute({}, [{ ...tracks[0], data }]);
    expect(result).toMatchObject({ status: 'REJECTED', field: 'track' });
  }
);

test('no JSON value in any field fails the call', async () => {
  const createChanges = (fields) =>
    fc.dictionary(fc.constantFrom(...fields), fc.jsonValue(), { minKeys: 1, maxKeys: 1 });
  const changes = fc.oneof(
    createChanges(Object.keys(record).filter((field) => field !== 'id')),
    createChanges(Object.keys(record.stops[0])).map(changeStop)
  );
  const property = fc.asyncProperty(changes, async (value) => {
    expect((await pushBeforeValidRoute(value)).id).toBe(record.id);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
