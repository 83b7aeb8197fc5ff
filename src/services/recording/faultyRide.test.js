// One ride of the sample town's 15 College with every fault that recording has to survive.
import { range } from 'es-toolkit';

import { roundCoordinate } from '../../../core/geo/roundCoordinate.js';
import { computeDistanceM } from '../../../core/geo/sphere.js';
import { createMemoryTileSource } from '../../../dev/roads/createMemoryTileSource.js';
import { simulateRide } from '../../../dev/simulation/simulateRide.js';
import { createMemoryStore } from '../../../dev/testing/createMemoryStore.js';
import { getPlanarTime } from '../../../dev/testing/createPlanarRoute.js';
import { createRoadFunctions } from '../../../dev/testing/createRoadFunctions.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { readCsv, readGpx } from '../../../dev/testing/readExports.js';
import { createEvent, playRide } from '../../../dev/testing/rideEvents.js';
import { createSampleTown } from '../../../dev/town/createSampleTown.js';
import { createTownElements } from '../../../dev/town/createTownElements.js';
import { jobsAtom } from '../../state/jobAtoms.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';

const { fixes, truth } = simulateRide(createSampleTown().lines[0]);
// Only time places a stop that was tapped without GPS. The stops of this line are 340 m apart.
const MAX_ERRORS_M = { dwell: 15, fix: 15, estimated: 120 };
const isWithin = (timeS, startS, endS) => startS <= timeS && timeS < endS;

let device;

const addStop = () => device.recorder.addStop();
const addStopWhileLocked = () => device.notifications.pressAddStop();
const rejectWrite = () => Promise.reject(new Error('database or disk is full'));

async function saveNoteAndUndoTooFar() {
  const { id, stops } = device.store.get(unfinishedRouteAtom);
  await device.editor.updateStop(id, stops.at(-1).id, { notes: 'Shelter', boardingCount: 3 });
  for (const method of ['undoChange', 'undoChange', 'redoChange', 'redoChange']) {
    await device.recorder[method]();
  }
}

async function killWithFullStorage() {
  const keyValueStore = createMemoryStore(new Map(device.keyValueStore.entries));
  keyValueStore.entries.set(`job:GEOCODE:${device.store.get(unfinishedRouteAtom).id}`, '{');
  keyValueStore.beforeWrite = rejectWrite;
  device = await relaunchTestDevice(device, { keyValueStore });
}

/** What the user does, by seconds after Start. */
const ACTIONS = {
  3: () => Promise.all([addStop(), addStop()]),
  // 13 s after the bus has left.
  106: addStop,
  128: addStop,
  172: addStop,
  240: addStop,
  290: () => (device.keyValueStore.beforeWrite = rejectWrite),
  310: addStop,
  340: () => addStop().then(device.recorder.undoChange),
  365: addStop,
  368: () => device.recorder.pause(),
  374: () => device.recorder.resume(),
  390: () => (device.keyValueStore.beforeWrite = null),
  420: () => addStop().then(saveNoteAndUndoTooFar),
  428: killWithFullStorage,
  434: () => device.recorder.resume(),
  490: addStop,
  510: () => (device.keyValueStore.beforeWrite = null),
  554: addStop,
  590: addStopWhileLocked,
  628: addStopWhileLocked,
  710: addStop,
};
const TAP_TIMES_S = [3, 106, 128, 172, 240, 310, 365, 420, 490, 554, 590, 628, 710];

function createFix(timeS) {
  if (timeS < 8 || isWithin(timeS, 110, 270) || timeS > 715) return null;
  const isFrozen = isWithin(timeS, 465, 500);
  return { ...fixes[isFrozen ? 465 : timeS], fixTimestamp: getPlanarTime(timeS) };
}

const getClockErrorS = (timeS) => (timeS >= 535 ? 30 : 0) + (isWithin(timeS, 565, 567) ? 3600 : 0);

async function recordFaultyRide() {
  await playRide(device, [createEvent('start', 0)]);
  const deferredFixes = [];
  for (const timeS of range(truth.durationS + 1)) {
    device.clock.setTime(getPlanarTime(timeS + getClockErrorS(timeS)));
    const fix = createFix(timeS);
    if (fix) deferredFixes.push(fix);
    const batchSize = isWithin(timeS, 580, 690) ? 30 : 1;
    if (deferredFixes.length >= batchSize) {
      await device.recorder.receiveFixes(deferredFixes.splice(0));
    }
    await ACTIONS[timeS]?.();
  }
  return device.recorder.finish();
}

test('a ride with every fault is recorded, reviewed and exported with every stop right', async () => {
  const callFunction = createRoadFunctions(await createMemoryTileSource(createTownElements()));
  device = await createTestDevice({ callFunction });
  const routeId = await recordFaultyRide();
  const getRoute = () => device.routes.getRoute(routeId);
  expect(getRoute().stops.map(({ passingTime }) => passingTime)).toEqual(
    TAP_TIMES_S.map(getPlanarTime)
  );

  await device.editor.alignStops(routeId);
  device.network.setValue(true);
  while ([...device.store.get(jobsAtom).values()].some(({ lastError }) => lastError === null)) {
    await device.clock.advance();
  }
  expect(Math.abs(getRoute().distanceM - truth.distanceM)).toBeLessThan(20);
  expect(getRoute().finishedAt).toBe(getPlanarTime(truth.durationS));

  const exportText = async (format) =>
    (await device.exporter.createFile([routeId], { format })).content;
  const rows = readCsv(await exportText('CSV'));
  const { stops: gpxStops } = readGpx(await exportText('GPX'));
  expect([rows.length, gpxStops.length]).toEqual([truth.stops.length, truth.stops.length]);
  truth.stops.forEach((trueStop, index) => {
    const row = rows[index];
    const { geometry, properties } = gpxStops[index];
    const point = { lat: Number(row.latitude), lon: Number(row.longitude) };
    const time = Date.parse(properties.time);
    expect(computeDistanceM(point, trueStop)).toBeLessThan(MAX_ERRORS_M[row.position_source]);
    expect(time).toBeGreaterThanOrEqual(trueStop.arrivalTime - 1000);
    expect(time).toBeLessThanOrEqual(trueStop.departureTime + 1000);
    expect(geometry.coordinates.map(roundCoordinate)).toEqual([point.lon, point.lat]);
    expect([properties.name, properties.time.slice(11, 19)]).toEqual([row.name, row.passing_time]);
    expect(row.name).toMatch(/ (at|near) /);
  });
  expect(rows[7]).toMatchObject({ notes: 'Shelter', boardings: '3' });
});
