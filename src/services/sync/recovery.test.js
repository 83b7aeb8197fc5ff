import { range } from 'es-toolkit';

import { MAX_ACCOUNT_BYTES } from '../../../core/sync/protocol.js';
import { describeSyncError } from '../../../core/sync/syncText.js';
import { MINUTE_MS } from '../../../core/units.js';
import { createMemoryStore } from '../../../dev/testing/createMemoryStore.js';
import { relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createSyncScenario, pullWithoutTracks } from '../../../dev/testing/syncScenario.js';
import { unreadableRouteCountAtom } from '../../state/atoms.js';

let store, deviceA, deviceB, routeId, expectConvergence;

beforeEach(async () => {
  ({ store, deviceA, deviceB, routeId, expectConvergence } = await createSyncScenario());
});

const getEntries = (device) => device.services.keyValueStore.entries;
const getUnreadableCount = (device) => device.services.store.get(unreadableRouteCountAtom);
const listRouteKeys = (device) =>
  [...getEntries(device).keys()].filter((key) => key.startsWith('route:'));

/** Relaunches `device` with a store in which each read of the record or track `id` fails. */
async function relaunchWithReadFailure(device, id = routeId) {
  const keyValueStore = createMemoryStore(new Map(getEntries(device)));
  const { multiGet } = keyValueStore;
  keyValueStore.multiGet = (keys) =>
    keys.some((key) => key.includes(id)) ? Promise.reject(new Error('I/O error')) : multiGet(keys);
  device.services = await relaunchTestDevice(device.services, { keyValueStore });
}

function relaunchWithTruncatedRoute(device, id) {
  const { storageKey } = device.getRoute(id).local;
  getEntries(device).set(storageKey, getEntries(device).get(storageKey).slice(0, 40));
  return device.relaunch();
}

describe('a record that fails to read at one launch', () => {
  beforeEach(async () => {
    await deviceB.updateStop(routeId, 0, { notes: 'Unsent' });
    await relaunchWithReadFailure(deviceB);
    await deviceB.sync();
  });

  test('is one record at the next, with its unsent edit and those made meanwhile', async () => {
    await deviceB.updateRoute(routeId, { name: 'B' });
    await deviceB.relaunch();
    expect(await expectConvergence()).toMatchObject({
      routes: [{ name: 'B', stops: [{ notes: 'Unsent' }, {}, {}] }],
      copies: [],
    });
    expect([listRouteKeys(deviceB).length, getUnreadableCount(deviceB)]).toEqual([1, 0]);
  });

  test('stays deleted if it was deleted meanwhile, and its unsent edit becomes a copy', async () => {
    await deviceB.deleteRoute(routeId);
    await deviceB.sync();
    await deviceB.relaunch();
    expect(await expectConvergence()).toMatchObject({
      routes: [],
      copies: [{ stops: [{ notes: 'Unsent' }, {}, {}] }],
    });
  });
});

test('a track that fails to read at one launch is pushed at the next', async () => {
  await relaunchWithReadFailure(deviceB, (await deviceB.addRoute()).rawTrackId);
  await deviceB.sync();
  expect(store.listRecords()).toHaveLength(1);
  await deviceB.relaunch();
  expect((await expectConvergence()).routes).toHaveLength(2);
});

describe('a truncated record', () => {
  test('is restored each time that it is damaged', async () => {
    for (let damageCount = 0; damageCount < 2; damageCount++) {
      await relaunchWithTruncatedRoute(deviceB, routeId);
      expect((await expectConvergence()).routes).toHaveLength(1);
      await deviceB.relaunch();
      await deviceB.sync();
    }
  });

  test('is restored again if it is damaged before the sync that restored it has ended', async () => {
    await deviceA.addRoute();
    await deviceA.sync();
    await relaunchWithTruncatedRoute(deviceB, routeId);
    await pullWithoutTracks(deviceB);
    await relaunchWithTruncatedRoute(deviceB, routeId);
    expect((await expectConvergence()).routes).toHaveLength(2);
  });

  test('is restored by sync, after which removing the routes leaves no track', async () => {
    await relaunchWithTruncatedRoute(deviceB, routeId);
    expect(getUnreadableCount(deviceB)).toBe(1);
    expect((await expectConvergence()).routes).toMatchObject([{ id: routeId }]);
    expect(getUnreadableCount(deviceB)).toBe(0);
    await deviceB.signOut(true);
    expect([listRouteKeys(deviceB), deviceB.listTrackIds()]).toEqual([[], []]);
  });

  test('is replaced by the tombstone of its route', async () => {
    await relaunchWithTruncatedRoute(deviceB, routeId);
    await deviceA.deleteRoute(routeId);
    expect((await expectConvergence()).routes).toEqual([]);
    expect(getUnreadableCount(deviceB)).toBe(0);
  });

  test('is restored even if the user removed it first', async () => {
    await relaunchWithTruncatedRoute(deviceB, routeId);
    await deviceB.services.database.removeUnreadableRecords();
    expect((await expectConvergence()).routes).toMatchObject([{ id: routeId }]);
  });

  test('that never synced keeps its track until the user removes it', async () => {
    const { id, rawTrackId, startedAt } = await deviceB.addRoute();
    await relaunchWithTruncatedRoute(deviceB, id);
    await deviceA.addRoute({ startedAt });
    for (const device of [deviceA, deviceB]) await device.sync();
    expect(deviceB.listTrackIds()).toContain(rawTrackId);
    await deviceB.services.database.removeUnreadableRecords();
    expect((await expectConvergence()).routes).toHaveLength(2);
    expect(getUnreadableCount(deviceB)).toBe(0);
  });
});

describe('a server restored from a backup', () => {
  test.each([
    ['is reset', true],
    ['is not reset', false],
  ])(
    'converges if its history id %s and one device overtakes the other',
    async (_, isHistoryReset) => {
      const backup = store.createBackup();
      await deviceA.updateRoute(routeId, { name: 'Lost edit' });
      await deviceA.snapRoute(routeId);
      await deviceA.addRoute();
      await expectConvergence();
      await store.restoreBackup(backup, { isHistoryReset });
      for (const index of range(3)) await deviceA.addRoute({ name: `New ${index}` });
      expect((await expectConvergence()).routes).toHaveLength(5);
      expect(deviceB.getRoute(routeId)).toMatchObject({ name: 'Lost edit', distanceM: 80 });
    }
  );

  test('receives a deletion again, and everything if the backup predates the account', async () => {
    const { id } = await deviceA.addRoute();
    await expectConvergence();
    await deviceA.deleteRoute(routeId);
    await deviceA.sync();
    await store.restoreBackup({ state: {} }, { isHistoryReset: false });
    await deviceB.sync();
    expect(await expectConvergence()).toMatchObject({ routes: [{ id }], copies: [] });
  });

  test('receives later changes of a route that it refused for lack of a track', async () => {
    const backup = store.createBackup();
    const { id } = await deviceA.addRoute();
    await deviceA.sync();
    await pullWithoutTracks(deviceB);
    await store.restoreBackup(backup);
    await deviceB.sync();
    expect(deviceB.getRoute(id).local.rejectedField).toBe('track');
    await expectConvergence();
    await deviceB.updateStop(id, 0, { geocodedName: 'Mill Road' });
    await expectConvergence();
    expect(deviceA.getRoute(id).stops[0].name).toBe('Mill Road');
  });

  test('receives a record that was unreadable when the restore was noticed', async () => {
    await relaunchWithReadFailure(deviceB);
    await store.restoreBackup({ state: {} });
    await deviceB.sync();
    await deviceB.relaunch();
    await deviceB.sync();
    expect(store.listRecords()).toMatchObject([{ id: routeId }]);
  });
});

test('a full account says so, keeps pulling, and takes the waiting routes after a deletion', async () => {
  const largeRoute = await deviceB.addRoute({ waypointCount: 1000 });
  await deviceB.sync();
  store.updateState({ storedBytes: MAX_ACCOUNT_BYTES });
  const { clock, network } = deviceA.services;
  const { id } = await deviceA.addRoute();
  network.setValue(true);
  await clock.advance(1000);
  expect(describeSyncError(deviceA.getActivity().error)).toContain('limit of 1 GB');
  expect(deviceA.listRoutes()).toHaveLength(3);

  deviceA.requests.length = 0;
  await clock.advance(30 * MINUTE_MS);
  expect(deviceA.requests).toEqual([]);

  await deviceA.deleteRoute(largeRoute.id);
  await clock.advance(1000);
  expect(deviceA.getActivity().error).toBeNull();
  expect(deviceA.getRoute(id).local.isDirty).toBe(false);
});

describe('a route deleted while the storage is full', () => {
  function fillStorage({ services: { keyValueStore } }) {
    keyValueStore.beforeWrite = ([[, value]]) =>
      value === null || Promise.reject(new Error('Full'));
  }

  test('frees its track, and its deletion is stored by the next write', async () => {
    fillStorage(deviceA);
    await deviceA.deleteRoute(routeId);
    expect([deviceA.listRoutes(), deviceA.listTrackIds()]).toEqual([[], []]);
    deviceA.services.keyValueStore.beforeWrite = null;
    const { id } = await deviceA.addRoute();
    await deviceA.relaunch();
    expect(await expectConvergence()).toMatchObject({ routes: [{ id }], copies: [] });
  });

  test('returns whole, if it had synced, when the app is killed before any write', async () => {
    const { id } = await deviceA.addRoute();
    fillStorage(deviceA);
    for (const deletedId of [routeId, id]) await deviceA.deleteRoute(deletedId);
    await deviceA.relaunch();
    expect(await expectConvergence()).toMatchObject({ routes: [{ id: routeId }], copies: [] });
  });
});
