import { range, sumBy, uniq } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { createRoute } from '../../../core/route/routeRecord.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncScenario, USER_ID } from '../../../dev/testing/syncScenario.js';
import { rejectedRouteCountAtom, syncActivityAtom } from '../../state/syncAtoms.js';

// Enough for a record and its track to fill a push.
const LARGE_WAYPOINT_COUNT = 100000;

let server, store, deviceA, deviceB, routeId, expectConvergence;

beforeEach(async () => {
  ({ server, store, deviceA, deviceB, routeId, expectConvergence } = await createSyncScenario());
});

const countPushes = (device, id) =>
  device.requests.filter(({ records }) => records.some((record) => record.id === id)).length;

function overwriteValue({ services: { keyValueStore } }, keyPrefix, value) {
  const key = [...keyValueStore.entries.keys()].find((candidate) =>
    candidate.startsWith(keyPrefix)
  );
  keyValueStore.entries.set(key, value);
}

describe('a kill', () => {
  test.each([0, 12, 24, 25, 37, 49, 60])(
    'after %d writes of a first sync of 24 routes loses no stop',
    async (writeCount) => {
      await deviceA.deleteRoute(routeId);
      await expectConvergence();
      for (const index of range(24)) {
        await deviceA.addRoute({ name: `Route ${index}`, stopCount: 30, waypointCount: 60 });
      }
      await deviceA.sync();
      deviceB.failWritesAfter(writeCount);
      await deviceB.sync();
      expect(deviceB.getActivity().error.code).toBe('STORAGE_WRITE_FAILED');
      await deviceB.relaunch();
      const { routes } = await expectConvergence();
      expect(sumBy(routes, ({ stops }) => stops.length)).toBe(720);
      expect(deviceB.requests.flatMap(({ records }) => records)).toEqual([]);
    }
  );

  test('while a page is applied makes the device pull that page again', async () => {
    await deviceA.addRoute();
    await deviceA.addRoute();
    await deviceA.sync();
    deviceB.requests.length = 0;
    deviceB.failWritesAfter(1);
    await deviceB.sync();
    await deviceB.relaunch();
    expect(deviceB.listRoutes()).toHaveLength(2);
    expect((await expectConvergence()).routes).toHaveLength(3);
    expect(deviceB.requests[1].cursor).toBe(deviceB.requests[0].cursor);
  });
});

test('a push that commits after a page is read is returned by the next call', async () => {
  await deviceB.addRoute();
  await deviceB.sync();
  await deviceB.updateRoute(routeId, { name: 'B' });
  store.afterCall = async (methodName) => {
    if (methodName !== 'readChanges') return;
    store.afterCall = null;
    await deviceB.sync();
  };
  await deviceA.sync();
  expect(store.afterCall).toBeNull();
  await deviceA.sync();
  expect(deviceA.getRoute(routeId).name).toBe('B');
});

describe('a rejected route', () => {
  test.each([
    ['in its own push', LARGE_WAYPOINT_COUNT],
    ['in a push with others', 10],
  ])('%s is sent once and blocks no other', async (_, waypointCount) => {
    const invalidRoute = await deviceA.addRoute({ name: 'x'.repeat(81), waypointCount });
    const validRoute = await deviceA.addRoute();
    await deviceA.sync();
    await deviceA.relaunch();
    await deviceA.sync();
    expect(store.listRecords().map(({ id }) => id)).toEqual([routeId, validRoute.id]);
    expect(countPushes(deviceA, invalidRoute.id)).toBe(1);
    expect(deviceA.getRoute(invalidRoute.id).local.rejectedField).toBe('name');
  });

  test('is sent again on request, and syncs once it is corrected', async () => {
    await deviceA.updateStop(routeId, 1, { notes: 'x'.repeat(501) });
    await deviceA.sync();
    await deviceA.services.sync.retryRoute(routeId);
    expect(countPushes(deviceA, routeId)).toBe(3);
    expect(deviceA.getRoute(routeId).local.rejectedField).toBe('stops.1.notes');
    await deviceA.updateStop(routeId, 1, { notes: 'Shelter' });
    expect((await expectConvergence()).routes[0].stops[1].notes).toBe('Shelter');
    expect(deviceA.services.store.get(rejectedRouteCountAtom)).toBe(0);
  });

  test('over the request limit blocks no other', async () => {
    const { id } = await deviceA.addRoute({ waypointCount: LARGE_WAYPOINT_COUNT });
    await deviceA.addRoute();
    deviceA.interceptOnce(() => Promise.reject(new AppError('REQUEST_TOO_LARGE', 'Status 413')));
    await deviceA.sync();
    expect(deviceA.getRoute(id).local.rejectedField).toBe('size');
    expect(store.listRecords()).toHaveLength(2);
  });
});

test('a route whose push always times out blocks neither other pushes nor pulls', async () => {
  const { id } = await deviceA.addRoute({ waypointCount: LARGE_WAYPOINT_COUNT });
  await deviceA.addRoute();
  await deviceB.updateRoute(routeId, { name: 'B' });
  await deviceB.sync();
  deviceA.intercept = (deliverRequest, { records }) =>
    records[0]?.id === id
      ? Promise.reject(new AppError('TIMEOUT', 'No response'))
      : deliverRequest();
  await deviceA.sync();
  await deviceA.sync();
  expect(store.listRecords()).toHaveLength(2);
  expect(deviceA.getRoute(routeId).name).toBe('B');
  deviceA.intercept = null;
  expect((await expectConvergence()).routes).toHaveLength(3);
});

describe('damaged storage', () => {
  test('an unsynced corrupt track is rejected, blocks no other route and can be deleted', async () => {
    const { id, rawTrackId } = await deviceA.addRoute();
    await deviceA.addRoute();
    overwriteValue(deviceA, `track:${rawTrackId}`, 'not a track');
    await deviceA.relaunch();
    await deviceA.sync();
    expect(deviceA.getRoute(id).local.rejectedField).toBe('track');
    expect(store.listRecords()).toHaveLength(2);
    await deviceA.deleteRoute(id);
    expect((await expectConvergence()).routes).toHaveLength(2);
  });

  test('a synced corrupt track blocks no remote edit, and is downloaded again', async () => {
    overwriteValue(deviceB, 'track:', 'AAAA');
    await deviceB.relaunch();
    await deviceA.updateRoute(routeId, { name: 'A' });
    expect((await expectConvergence()).routes).toMatchObject([{ name: 'A' }]);
    const { rawTrack } = await deviceB.services.database.loadTracks(deviceB.getRoute(routeId));
    expect(rawTrack.waypoints).toHaveLength(10);
  });

  test('a track that the server has lost is requested once per run', async () => {
    await deviceA.addRoute();
    await deviceA.sync();
    store.trackData.clear();
    deviceB.requests.length = 0;
    await deviceB.sync();
    expect(deviceB.requests.map(({ requestedTrackIds }) => requestedTrackIds.length)).toEqual([
      0, 1,
    ]);
  });
});

test('an unfinished route is never pushed', async () => {
  const route = createRoute({ id: 'unfinished', name: 'Live', startedAt: 0, utcOffsetMinutes: 0 });
  await deviceA.services.routes.addRoutes([{ route }]);
  await deviceA.sync();
  await deviceA.deleteRoute(route.id);
  await deviceA.sync();
  expect(countPushes(deviceA, route.id)).toBe(0);
});

test('renaming a stop transfers no track', async () => {
  for (const { requests } of [deviceA, deviceB]) requests.length = 0;
  await deviceA.updateStop(routeId, 0, { manualName: 'Library' });
  await expectConvergence();
  const requests = [...deviceA.requests, ...deviceB.requests];
  expect(requests.flatMap((request) => [...request.tracks, ...request.requestedTrackIds])).toEqual(
    []
  );
});

test('a long first sync reports rising progress towards a constant total', async () => {
  for (const index of range(119)) await deviceA.addRoute({ name: `Route ${index}` });
  await deviceA.sync();
  const device = await createSyncDevice(server);
  await device.signIn(USER_ID);
  const reports = [];
  device.services.store.sub(syncActivityAtom, () => reports.push(device.getActivity().progress));
  await device.sync();
  const expectedReports = [0, 50, 100].map((doneCount) => ({ doneCount, totalCount: 120 }));
  expect(uniq(reports.filter(Boolean))).toEqual(expectedReports);
  expect(device.getActivity().progress).toBeNull();
});
