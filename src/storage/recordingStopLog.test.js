import { range, sumBy } from 'es-toolkit';

import { createTestDevice, relaunchTestDevice } from '../../dev/testing/createTestDevice.js';
import { createEvent, createFixEvents, playRide } from '../../dev/testing/rideEvents.js';
import { unreadableRouteCountAtom } from '../state/atoms.js';

const createTaps = (startS, endS) =>
  range(startS, endS).map((timeS) => createEvent('addStop', timeS));
const getPageKeys = ({ keyValueStore }) =>
  [...keyValueStore.entries.keys()].filter((key) => key.includes(':stops:'));

let device;
let routeId;

beforeEach(async () => {
  device = await createTestDevice();
  routeId = await playRide(device, [
    createEvent('start', 0),
    ...createFixEvents(0, 20),
    ...createTaps(0, 20),
  ]);
});

test('writes as little for the 300th stop as for the 30th', async () => {
  async function countWrittenCharacters(events) {
    let count = 0;
    device.keyValueStore.beforeWrite = (entries) =>
      (count += sumBy(entries, ([, value]) => value.length));
    await playRide(device, events);
    return count;
  }
  const earlyCount = await countWrittenCharacters(createTaps(20, 30));
  await playRide(device, createTaps(30, 290));
  expect(await countWrittenCharacters(createTaps(290, 300))).toBeLessThan(1.1 * earlyCount);
});

test('restores edits and deletions of sealed stops after a kill', async () => {
  const { stops } = device.routes.getRoute(routeId);
  await device.editor.deleteStop(routeId, stops[7].id);
  await device.editor.updateStop(routeId, stops[1].id, { notes: 'Shelter' });
  await device.recorder.undoStop(stops[19].id);
  const expectedStops = device.routes.getRoute(routeId).stops;
  expect(expectedStops).toHaveLength(18);
  expect((await relaunchTestDevice(device)).routes.getRoute(routeId).stops).toEqual(expectedStops);
});

test('is replaced by a complete record at Finish', async () => {
  await device.recorder.finish();
  expect(getPageKeys(device)).toEqual([]);
  expect((await relaunchTestDevice(device)).routes.getRoute(routeId).stops).toHaveLength(20);
});

test('reports a route with a damaged page as unreadable, and removes none of its data', async () => {
  const { entries } = device.keyValueStore;
  entries.set(getPageKeys(device)[0], '{');
  const { store, keyValueStore } = await relaunchTestDevice(device);
  expect(store.get(unreadableRouteCountAtom)).toBe(1);
  expect(keyValueStore.entries).toEqual(entries);
});
