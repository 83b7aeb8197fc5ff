import { range } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { DAY_MS } from '../../../core/units.js';
import { createTombstone } from '../../../dev/testing/syncRequests.js';
import {
  createSyncScenario,
  pullWithoutTracks,
  USER_ID,
} from '../../../dev/testing/syncScenario.js';
import { unsavedDeletionCountAtom } from '../../state/syncAtoms.js';

const NO_ROUTES = { routes: [], copies: [] };

let server, store, deviceA, deviceB, routeId, expectConvergence;

beforeEach(async () => {
  ({ server, store, deviceA, deviceB, routeId, expectConvergence } = await createSyncScenario());
});

function runAfterNextTransaction(operation) {
  store.afterCall = async (methodName) => {
    if (methodName !== 'runTransaction') return;
    store.afterCall = null;
    await operation();
  };
}

test('a tombstone holds no route data', async () => {
  await deviceA.deleteRoute(routeId);
  expect(await expectConvergence()).toEqual(NO_ROUTES);
  const fields = Object.keys(store.listRecords()[0]).sort();
  expect(fields).toEqual(['deletedAt', 'id', 'revisionIds', 'type', 'updatedAt']);
});

test('a deletion wins with a clock a day behind, and the concurrent edit is a copy', async () => {
  await deviceA.updateRoute(routeId, { name: 'A' });
  deviceB.services.clock.setTime(deviceA.services.clock.now() - DAY_MS);
  await deviceB.deleteRoute(routeId);
  const expected = { routes: [], copies: [{ name: 'A (conflict copy)' }] };
  expect(await expectConvergence()).toMatchObject(expected);
});

test('geocoding 60 days after a deletion neither restores nor copies the route', async () => {
  await deviceA.deleteRoute(routeId);
  await deviceA.sync();
  await deviceB.services.clock.advance(60 * DAY_MS);
  await deviceB.updateStop(routeId, 0, { geocodedName: 'Mill Road' });
  expect(await expectConvergence()).toEqual(NO_ROUTES);
});

test('a repeat of the first push restores neither a deleted route nor its track', async () => {
  await deviceA.deleteRoute(routeId);
  await deviceA.sync();
  expect(deviceA.requests[0].tracks).toHaveLength(1);
  await server.handleRequest(USER_ID, deviceA.requests[0]);
  expect(store.trackData.size).toBe(0);
  expect(await expectConvergence()).toEqual(NO_ROUTES);
});

test('an edit pushed right after the deletion commits becomes a copy with its track', async () => {
  const { rawTrackId } = await deviceB.updateRoute(routeId, { name: 'B' });
  await deviceA.deleteRoute(routeId);
  runAfterNextTransaction(deviceB.sync);
  await deviceA.sync();
  expect([...store.trackData.keys()]).toEqual([rawTrackId]);
  expect(await expectConvergence()).toMatchObject({ routes: [], copies: [{ rawTrackId }] });
});

test('no track remains if the function stops right after the deletion commits', async () => {
  await deviceA.deleteRoute(routeId);
  runAfterNextTransaction(() => Promise.reject(new AppError('SERVER_ERROR', 'Instance stopped')));
  await deviceA.sync();
  expect(deviceA.getActivity().error.code).toBe('SERVER_ERROR');
  expect(store.trackData.size).toBe(0);
  expect(await expectConvergence()).toEqual(NO_ROUTES);
});

test('a route without its track cannot be edited, and a remote deletion removes it', async () => {
  const { id } = await deviceA.addRoute();
  await deviceA.sync();
  await pullWithoutTracks(deviceB);
  await deviceA.deleteRoute(id);
  await deviceA.sync();
  const edit = deviceB.updateRoute(id, { name: 'B' });
  await expect(edit).rejects.toMatchObject({ code: 'TRACK_MISSING' });
  expect(await expectConvergence()).toMatchObject({ routes: [{ id: routeId }], copies: [] });
});

test('a track that is absent when requested is requested again for a conflict copy', async () => {
  const { id } = await deviceA.addRoute();
  await deviceA.sync();
  await deviceA.updateRoute(id, { name: 'A' });
  deviceB.intercept = async (deliverRequest, request) => {
    if (request.requestedTrackIds.length === 0) return deliverRequest();
    deviceB.intercept = null;
    const records = [createTombstone(deviceB.getRoute(id))];
    await server.handleRequest(USER_ID, { ...request, records });
    const response = await deliverRequest();
    await deviceA.sync();
    deviceB.sync();
    return response;
  };
  await deviceB.sync();
  expect(deviceB.listTrackIds()).toHaveLength(2);
});

test('a route without its track can be deleted', async () => {
  const { id } = await deviceA.addRoute();
  await deviceA.sync();
  await pullWithoutTracks(deviceB);
  await deviceB.deleteRoute(id);
  expect(await expectConvergence()).toMatchObject({ routes: [{ id: routeId }], copies: [] });
});

test('several routes are deleted with one write', async () => {
  const { editor, keyValueStore } = deviceA.services;
  const { id } = await deviceA.addRoute();
  const multiSet = jest.spyOn(keyValueStore, 'multiSet');
  await editor.deleteRoutes([routeId, id, 'deleted-already']);
  expect(multiSet).toHaveBeenCalledTimes(1);
  expect(await expectConvergence()).toEqual(NO_ROUTES);
});

describe('with no free space', () => {
  /** Refuses every write after which the store would be larger than it is now. */
  function fillStorage({ keyValueStore }) {
    const measureLength = (entries) => [...new Map(entries)].flat().join('').length;
    const maxLength = measureLength(keyValueStore.entries);
    // The first write fails whatever its size, as when the store needs space for its journal.
    let hasFreedSpace = false;
    keyValueStore.beforeWrite = (entries) => {
      const isRemoval = entries[0][1] === null;
      hasFreedSpace ||= isRemoval;
      const isTooLarge = measureLength([...keyValueStore.entries, ...entries]) > maxLength;
      if (!isRemoval && (isTooLarge || !hasFreedSpace)) throw new Error('Storage is full');
    };
  }

  test.each([
    ['nothing else', 0],
    ['more than it frees', 100],
  ])('a deletion survives a kill while %s waits to be stored', async (_, recordCount) => {
    const { services } = deviceA;
    fillStorage(services);
    const update = (record) => ({ ...record, notes: 'Shelter' });
    await services.records.updateRecords(
      range(recordCount).map((index) => ({ type: 'SHARED_STOP', id: `S${index}`, update })),
      { isForced: true }
    );
    await services.editor.deleteRoutes([routeId]);
    expect(services.store.get(unsavedDeletionCountAtom)).toBe(0);

    await deviceA.relaunch();
    expect(await expectConvergence()).toEqual(NO_ROUTES);
  });
});

test('the deletion of a synced route is reported as unsaved until storage has space', async () => {
  const { services } = deviceA;
  const { id: unsyncedRouteId } = await deviceA.addRoute();
  services.keyValueStore.beforeWrite = ([[, value]]) => {
    if (value !== null) throw new Error('Storage is full');
  };
  await services.editor.deleteRoutes([routeId, unsyncedRouteId]);
  expect(deviceA.listRoutes()).toEqual([]);
  expect(services.store.get(unsavedDeletionCountAtom)).toBe(1);

  services.keyValueStore.beforeWrite = null;
  await services.database.flushRecords();
  expect(services.store.get(unsavedDeletionCountAtom)).toBe(0);
  await deviceA.relaunch();
  expect(await expectConvergence()).toEqual(NO_ROUTES);
});

test('the kept copy of a deleted run stays left out of its line', async () => {
  const { sync, transitNetwork } = deviceA.services;
  await transitNetwork.setRunOverride(routeId, 'EXCLUDED');
  await deviceA.updateStop(routeId, 0, { notes: 'Shelter' });
  await deviceB.deleteRoute(routeId);
  const [{ id }] = (await expectConvergence()).copies;
  await sync.keepConflictCopy(id);
  expect((await transitNetwork.getNetwork()).runsByRouteId.get(id).status).toBe('EXCLUDED');
});
