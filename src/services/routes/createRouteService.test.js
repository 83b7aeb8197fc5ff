import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncServer } from '../../../dev/testing/createSyncServer.js';

let device, route;

beforeEach(async () => {
  device = await createSyncDevice(createSyncServer());
  route = await device.addRoute();
  await device.services.clock.advance(1000);
});

test('an authored change creates a revision', async () => {
  expect(await device.updateStop(route.id, 0, { notes: 'Shelter' })).toMatchObject({
    revisionIds: [expect.stringMatching(/^\w{12}$/), ...route.revisionIds],
    updatedAt: route.updatedAt + 1000,
    updatedByDeviceName: 'Test phone',
  });
});

test('a derived change creates no revision, and updates the computed fields', async () => {
  await device.updateStop(route.id, 0, { geocodedName: 'Mill Road' });
  expect(await device.snapRoute(route.id)).toMatchObject({
    revisionIds: route.revisionIds,
    updatedAt: route.updatedAt,
    distanceM: 80,
    stops: [{ name: 'Mill Road' }, {}, {}],
  });
});

test('a recording gains a revision only when it is finished', async () => {
  const { id } = await device.addRoute({ state: 'RECORDING' });
  expect((await device.updateStop(id, 0, { notes: 'Shelter' })).revisionIds).toHaveLength(1);
  expect((await device.updateRoute(id, { state: 'FINISHED' })).revisionIds).toHaveLength(2);
});

test('simultaneous updates are both applied', async () => {
  await Promise.all([0, 1].map((index) => device.updateStop(route.id, index, { notes: 'Seen' })));
  expect(device.getRoute(route.id).stops.map(({ notes }) => notes)).toEqual(['Seen', 'Seen', '']);
});

test('a failed write rejects and leaves the route as it was', async () => {
  device.failWritesAfter(0);
  const expectedError = { code: 'STORAGE_WRITE_FAILED' };
  await expect(device.updateRoute(route.id, { name: 'New' })).rejects.toMatchObject(expectedError);
  await expect(device.deleteRoute(route.id)).rejects.toMatchObject(expectedError);
  expect(device.listRoutes()).toEqual([route]);
});

test('a deleted route cannot be updated', async () => {
  await device.deleteRoute(route.id);
  await expect(device.updateRoute(route.id, { name: 'New' })).rejects.toMatchObject({
    code: 'ROUTE_NOT_FOUND',
  });
});

test('addRoutes keeps nothing if its entries reject', async () => {
  const { keyValueStore, routes } = device.services;
  const expectedEntries = new Map(keyValueStore.entries);
  async function* generateEntries() {
    yield createFinishedRoute();
    throw new Error('Cancelled');
  }
  await expect(routes.addRoutes(generateEntries())).rejects.toThrow('Cancelled');
  expect(keyValueStore.entries).toEqual(expectedEntries);
});
