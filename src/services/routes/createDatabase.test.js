import { range } from 'es-toolkit';

import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createMemoryStore } from '../../../dev/testing/createMemoryStore.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncServer } from '../../../dev/testing/createSyncServer.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { recordsAtom, unreadableRouteCountAtom } from '../../state/atoms.js';

let device, route;

beforeEach(async () => {
  device = await createSyncDevice(createSyncServer());
  route = await device.addRoute();
});

const getEntries = () => device.services.keyValueStore.entries;
const createEntries = (count) =>
  range(count).map((index) => createFinishedRoute({ waypointCount: 4, startedAt: index * 1000 }));

test.each(['{"id":', 'null', '{"id":"a","revisionIds":[],"local":{}}'])(
  'the unreadable record %s hides no other, and it and its track are never changed',
  async (text) => {
    const otherRoute = await device.addRoute();
    getEntries().set(route.local.storageKey, text);
    await device.relaunch();
    expect(device.listRoutes()).toEqual([otherRoute]);
    expect(device.services.store.get(unreadableRouteCountAtom)).toBe(1);
    await device.addRoute({ id: route.id });
    await device.deleteRoute(route.id);
    expect(getEntries().get(route.local.storageKey)).toBe(text);
    expect(device.listTrackIds()).toContain(route.rawTrackId);
  }
);

test('a corrupt track is reported, and blocks neither an edit nor deletion', async () => {
  getEntries().set(`track:${route.rawTrackId}:0:1`, '%%%');
  await device.relaunch();
  await expect(device.services.database.loadTracks(route)).rejects.toMatchObject({
    code: 'TRACK_CORRUPT',
  });
  expect(await device.updateRoute(route.id, { name: 'New' })).toMatchObject({
    name: 'New',
    distanceM: route.distanceM,
  });
  await device.deleteRoute(route.id);
  expect([device.listRoutes(), device.listTrackIds()]).toEqual([[], []]);
});

test('a long track is decoded in slices, and concurrent reads share the result', async () => {
  const oldServices = await createTestDevice();
  const [longRoute] = await oldServices.routes.addRoutes([
    createFinishedRoute({ waypointCount: 20001 }),
  ]);
  const { clock, database, transitNetwork } = await relaunchTestDevice(oldServices);
  transitNetwork.stop();
  let time = clock.now();
  clock.now = () => (time += 100);
  clock.schedule = jest.fn((callback) => {
    const timer = setImmediate(callback);
    return () => clearImmediate(timer);
  });

  const [first, second] = await Promise.all([longRoute, longRoute].map(database.loadTracks));
  expect(clock.schedule).toHaveBeenCalledTimes(12);
  expect(first.rawTrack.waypoints).toHaveLength(20001);
  expect(second.rawTrack).toBe(first.rawTrack);
});

test('a track whose record was never written is deleted at launch', async () => {
  device.failWritesAfter(1);
  await expect(device.addRoute()).rejects.toMatchObject({ code: 'STORAGE_WRITE_FAILED' });
  expect(device.listTrackIds()).toHaveLength(2);
  await device.relaunch();
  expect(device.listTrackIds()).toEqual([route.rawTrackId]);
});

test('a shared track is deleted with its last reference', async () => {
  await device.services.routes.addRoutes([{ route: { ...route, id: 'copy' } }]);
  await device.deleteRoute(route.id);
  expect(device.listTrackIds()).toEqual([route.rawTrackId]);
  await device.deleteRoute('copy');
  expect(device.listTrackIds()).toEqual([]);
});

test('a track at the waypoint limit is stored in values that Android can read', async () => {
  const largeRoute = await device.addRoute({ waypointCount: 100000 });
  expect(Math.max(...[...getEntries().values()].map(({ length }) => length))).toBeLessThanOrEqual(
    1000000
  );
  await device.relaunch();
  expect((await device.services.database.loadTracks(largeRoute)).rawTrack.waypoints).toHaveLength(
    100000
  );
});

test('launch reads each record once, newest first, and no track', async () => {
  await device.services.routes.addRoutes(createEntries(250));
  const keyValueStore = createMemoryStore(getEntries());
  const multiGet = jest.spyOn(keyValueStore, 'multiGet');
  await createTestDevice({ keyValueStore });
  const keys = multiGet.mock.calls.flat(2).filter((key) => /^(route|track):/.test(key));
  expect(keys).toHaveLength(251);
  expect(keys[0]).toBe(route.local.storageKey);
});

test('adding many routes publishes once', async () => {
  const listener = jest.fn();
  device.services.store.sub(recordsAtom, listener);
  await device.services.routes.addRoutes(createEntries(100));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('removing many routes does not scan the remaining ones each time', async () => {
  const records = await device.services.routes.addRoutes(createEntries(100));
  const readTrackId = jest.fn().mockReturnValue(route.rawTrackId);
  Object.defineProperty(route, 'rawTrackId', { get: readTrackId });
  await device.services.database.runExclusive(async (transaction) => {
    for (const record of records) await transaction.removeRecord(record);
  });
  expect(device.listTrackIds()).toHaveLength(1);
  expect(readTrackId.mock.calls.length).toBeLessThan(5);
});
