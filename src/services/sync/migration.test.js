import { keyBy, omit, range } from 'es-toolkit';

import { omitLocalFields } from '../../../core/sync/recordSchema.js';
import { createMemoryStore } from '../../../dev/testing/createMemoryStore.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncServer } from '../../../dev/testing/createSyncServer.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { USER_ID } from '../../../dev/testing/syncScenario.js';
import { createVersion1Backup, readVersion1Store } from '../../../dev/testing/version1Account.js';
import { dirtyRecordsAtom, settingsAtom, storedRecordsAtoms } from '../../state/atoms.js';
import { agencyAtom, routesAtom } from '../../state/selectors.js';

const AGENCY = { agencyName: 'Town Buses', serviceDays: ['monday', 'saturday'] };

/** Expects every value of the phone's version 1 routes, and the new computed fields. */
async function expectWholeStore({ store, routes, clock }) {
  await clock.advance();
  const oldRoutes = [...readVersion1Store('phone')]
    .filter(([key]) => key.startsWith('route:'))
    .map(([, text]) => JSON.parse(text))
    .filter(({ deletedAt }) => deletedAt === null);
  expect(store.get(routesAtom)).toHaveLength(oldRoutes.length);
  for (const oldRoute of oldRoutes) {
    const route = routes.getRoute(oldRoute.id);
    expect(route).toMatchObject(omit(oldRoute, ['local', 'uploadedContentHash']));
    expect(route.local).toMatchObject(omit(oldRoute.local, ['contentHash']));
    expect(route.stops[0]).toMatchObject({ captureSource: 'TAP', headingDeg: expect.any(Number) });
  }
  expect(store.get(storedRecordsAtoms.AGENCY)).toMatchObject([AGENCY]);
}

describe('a version 1 store', () => {
  function openStore(beforeWrite) {
    const keyValueStore = Object.assign(createMemoryStore(readVersion1Store('phone')), {
      beforeWrite,
    });
    jest.spyOn(keyValueStore, 'multiGet');
    return createTestDevice({ keyValueStore });
  }

  const countTrackReads = ({ multiGet }) =>
    multiGet.mock.calls.flat(2).filter((key) => key.startsWith('track:')).length;

  test('gives its stops their ids only once their headings are computed', async () => {
    const { clock, transitNetwork } = await openStore();
    const listStops = ({ stopsById }) => [...stopsById.values()];
    const pinning = transitNetwork.pinSelection(listStops);
    await clock.advance();
    const visits = listStops(await pinning).flatMap((stop) => stop.visits);
    expect(visits.map(({ headingDeg }) => headingDeg)).not.toContain(null);
  });

  test('is listed before any track is read, and is recomputed once', async () => {
    const services = await openStore();
    expect(services.store.get(routesAtom)).toHaveLength(7);
    expect(countTrackReads(services.keyValueStore)).toBe(0);
    await expectWholeStore(services);

    const relaunchedServices = await relaunchTestDevice(services);
    const routes = relaunchedServices.store.get(routesAtom);
    await expectWholeStore(relaunchedServices);
    expect(relaunchedServices.store.get(routesAtom)).toBe(routes);
  });

  test.each(range(8))(
    'opens whole while writes fail after the first %d, and afterwards',
    async (writeCount) => {
      let remainingCount = writeCount;
      const services = await openStore(
        () => remainingCount-- > 0 || Promise.reject(new Error('Full'))
      );
      await expectWholeStore(services);

      const relaunchedServices = await relaunchTestDevice(services);
      await expectWholeStore(relaunchedServices);
      expect(relaunchedServices.keyValueStore.entries.get('formatVersion')).toBe('2');
      expect(relaunchedServices.store.get(settingsAtom).feedDetails).toBeUndefined();
    }
  );
});

describe('a version 1 account', () => {
  let server, phone, tablet;

  async function openDevice(deviceName) {
    const device = await createSyncDevice(server);
    await device.signIn(USER_ID);
    if (!deviceName) return device;
    const keyValueStore = createMemoryStore(readVersion1Store(deviceName));
    device.services = await relaunchTestDevice(device.services, { keyValueStore });
    return device;
  }

  /** Returns the routes by name, which both devices and a new one must agree on. */
  async function expectConvergence() {
    const devices = [phone, tablet, await openDevice()];
    for (const device of [...devices, phone]) {
      await device.services.sync.syncNow();
      await device.services.clock.advance();
    }
    const routes = phone.listRoutes().map(omitLocalFields);
    for (const { listRoutes, services } of devices) {
      expect(listRoutes().map(omitLocalFields)).toEqual(routes);
      expect(listRoutes().every(services.database.hasTracks)).toBe(true);
      expect(services.store.get(agencyAtom)).toMatchObject(AGENCY);
      expect(services.store.get(dirtyRecordsAtom)).toEqual([]);
    }
    return keyBy(routes, ({ name }) => name);
  }

  beforeEach(async () => {
    server = createSyncServer();
    await server.getStore(USER_ID).restoreBackup(createVersion1Backup(), { isHistoryReset: false });
    [phone, tablet] = [await openDevice('phone'), await openDevice('tablet')];
  });

  test('keeps its unsent work and its open conflict, and pushes nothing else', async () => {
    const routes = await expectConvergence();
    expect(Object.keys(routes)).toHaveLength(8);
    expect(routes).toMatchObject({
      Uploaded: { remoteId: 'remote-1', stops: [{ name: 'Mill Road' }, {}] },
      Edited: { stops: [{ notes: 'Unsent note' }] },
      'Behind, renamed': { id: 'behind' },
      Conflicted: { stops: [{ notes: '' }, { name: 'Library' }] },
      'Conflicted (conflict copy)': {
        conflictOfRouteId: 'conflicted',
        stops: [{ notes: 'Pole missing' }, {}],
      },
      Diverged: { stops: [{ notes: 'From the tablet' }, {}] },
      'Diverged (conflict copy)': { stops: [{ notes: 'From the phone' }, {}] },
      New: { id: 'new' },
    });
    const pushedRecords = [...phone.requests, ...tablet.requests].flatMap(({ records }) => records);
    const expectedIds = ['agency', 'deleted-offline', 'diverged', 'edited', 'new'];
    expect(pushedRecords.map(({ id }) => id).sort()).toEqual(expectedIds);
  });

  test('merges an edit made before the upgrade with one made after it', async () => {
    await tablet.updateRoute('edited', { name: 'Edited twice' });
    await phone.updateStop('behind', 0, { notes: 'Shelter' });
    const routes = await expectConvergence();
    expect(Object.keys(routes)).toHaveLength(8);
    expect(routes).toMatchObject({
      'Edited twice': { stops: [{ notes: 'Unsent note' }] },
      'Behind, renamed': { stops: [{ notes: 'Shelter' }, {}] },
    });
  });

  test('restores a truncated record, whose key does not name it', async () => {
    const { storageKey } = tablet.getRoute('uploaded').local;
    tablet.services.keyValueStore.entries.set(storageKey, '{"state":"FINI');
    await tablet.relaunch();
    await expectConvergence();
    expect(tablet.getRoute('uploaded').local.storageKey).toBe(storageKey);
  });
});
