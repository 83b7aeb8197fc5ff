import { noop, range } from 'es-toolkit';

import { createSignal } from '../../../dev/standIns/createSignal.js';
import { createBackup, restoreBackup } from '../../../dev/testing/backupFiles.js';
import { createFakeClock, flushPromises } from '../../../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createEvent, createFixEvents, playRide } from '../../../dev/testing/rideEvents.js';
import { createSyncScenario } from '../../../dev/testing/syncScenario.js';
import { routesAtom } from '../../state/selectors.js';

const createEntries = () => range(3).map(() => createFinishedRoute({ waypointCount: 10 }));
const startRide = (device) =>
  playRide(device, [createEvent('start', 0), ...createFixEvents(0, 30)]);

/** Each stores one of three routes, then awaits `suspension`. */
const OPERATIONS = {
  import(device, suspension) {
    async function* generateEntries() {
      for (const entry of createEntries()) {
        yield entry;
        await suspension;
      }
    }
    return device.routes.addRoutes(generateEntries());
  },

  async restore(device, suspension) {
    const source = await createTestDevice();
    await source.routes.addRoutes(createEntries());
    let callCount = 0;
    const onProgress = () => (callCount++ > 0 ? suspension : null);
    return restoreBackup(device, (await createBackup(source)).bytes, { onProgress });
  },
};

async function suspendOperation(device, name) {
  let controls;
  const suspension = new Promise((resolve, reject) => (controls = { resolve, reject }));
  const completion = OPERATIONS[name](device, suspension);
  await flushPromises();
  return { ...controls, completion };
}

test.each(['import', 'restore'])('Add Stop, Pause and Finish do not wait for %s', async (name) => {
  const device = await createTestDevice();
  const routeId = await startRide(device);
  const { resolve, completion } = await suspendOperation(device, name);

  await device.recorder.addStop();
  await device.recorder.pause();
  await device.recorder.finish();
  const { routes } = await relaunchTestDevice(device);
  expect(routes.getRoute(routeId)).toMatchObject({ state: 'FINISHED', stops: [{ seq: 1 }] });

  resolve();
  await completion;
  expect(device.store.get(routesAtom).filter(device.database.hasTracks)).toHaveLength(4);
});

test('a cancelled import keeps the stop that was added during it, and none of its routes', async () => {
  const device = await createTestDevice();
  const routeId = await startRide(device);
  const { reject, completion } = await suspendOperation(device, 'import');
  await device.recorder.addStop();

  reject(new Error('Cancelled'));
  await completion.catch(noop);
  expect(device.store.get(routesAtom)).toMatchObject([{ id: routeId, stops: [{ seq: 1 }] }]);
  expect(device.database.listTrackIds()).toEqual([]);
});

test('a stop is stored before the rest of a downloaded page of tracks', async () => {
  const { deviceA, deviceB } = await createSyncScenario();
  await deviceA.services.routes.addRoutes(createEntries());
  await deviceA.sync();
  const { keyValueStore, recorder } = deviceB.services;
  const routeId = await startRide(deviceB.services);
  const writes = [];
  keyValueStore.beforeWrite = ([[key, value]]) => {
    if (key.startsWith('track:') && writes.push('TRACK') === 1) recorder.addStop();
    if (`${key} ${value}`.includes(routeId)) writes.push('STOP');
  };

  await deviceB.sync();
  expect(writes.slice(0, 2)).toEqual(['TRACK', 'STOP']);
});

test('a transaction completes in the background, where no timer runs', async () => {
  const fakeClock = createFakeClock();
  let readingCount = 0;
  const clock = { ...fakeClock, now: () => fakeClock.now() + 50 * readingCount++ };
  const appState = createSignal(false);
  const device = await createTestDevice({ clock, appState });
  appState.setValue(true);
  device.routes.addRoutes([createFinishedRoute({ waypointCount: 5000 })]);
  await flushPromises();
  expect(device.store.get(routesAtom)).toEqual([]);

  appState.setValue(false);
  await flushPromises();
  expect(device.store.get(routesAtom)).toHaveLength(1);
});
