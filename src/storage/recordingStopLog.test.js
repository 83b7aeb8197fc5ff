import { range, sumBy } from 'es-toolkit';

import { createTestDevice, relaunchTestDevice } from '../../dev/testing/createTestDevice.js';
import { createEvent, createFixEvents, playRide } from '../../dev/testing/rideEvents.js';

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
  await device.recorder.undoChange();
  await device.editor.deleteStop(routeId, stops[7].id);
  await device.editor.updateStop(routeId, stops[1].id, { notes: 'Shelter' });
  const expectedStops = device.routes.getRoute(routeId).stops;
  expect(expectedStops).toHaveLength(18);
  expect((await relaunchTestDevice(device)).routes.getRoute(routeId).stops).toEqual(expectedStops);
});

test('is replaced by a complete record at Finish', async () => {
  await device.recorder.finish();
  expect(getPageKeys(device)).toEqual([]);
  expect((await relaunchTestDevice(device)).routes.getRoute(routeId).stops).toHaveLength(20);
});

test.each(['{', '[{"stops":7}]'])('loses only the stops of a page that reads %s', async (text) => {
  const { stops } = device.routes.getRoute(routeId);
  await device.editor.deleteStop(routeId, stops[12].id);
  await device.editor.updateStop(routeId, stops[15].id, { notes: 'Shelter' });
  device.keyValueStore.entries.set(getPageKeys(device)[1], text);

  const route = (await relaunchTestDevice(device)).routes.getRoute(routeId);
  const expectedIndexes = [0, 1, 2, 3, 4, 10, 11, 13, 14, 15, 16, 17, 18, 19];
  expect(route.stops.map(({ id }) => id)).toEqual(expectedIndexes.map((index) => stops[index].id));
  expect(route.stops[9]).toMatchObject({ seq: 10, notes: 'Shelter' });
  expect(route.local.hasUnreadableStops).toBe(true);
});
