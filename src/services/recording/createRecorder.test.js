import { asyncNoop, chunk, identity, range, sumBy } from 'es-toolkit';

import { MAX_WAYPOINT_COUNT } from '../../../core/limits.js';
import { MAX_DISPLAY_WAYPOINT_COUNT } from '../../../core/recording/createDisplayPath.js';
import { flushPromises } from '../../../dev/testing/createFakeClock.js';
import { createMemoryStore } from '../../../dev/testing/createMemoryStore.js';
import { getPlanarTime } from '../../../dev/testing/createPlanarRoute.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import {
  createEvent,
  createFixEvents,
  finishRide,
  playRide,
} from '../../../dev/testing/rideEvents.js';
import { liveRecordingAtom, unsavedStopsAtom } from '../../state/recordingAtoms.js';
import { routesAtom, unfinishedRouteAtom } from '../../state/selectors.js';
import { createServices } from '../createServices.js';

const WRITE_FAILURE = { code: 'STORAGE_WRITE_FAILED' };
const START = createEvent('start', 0);

let device;
let location;

const getRoute = () => device.store.get(unfinishedRouteAtom);
const getProgress = () => device.store.get(liveRecordingAtom);
const getUnsavedStops = () => device.store.get(unsavedStopsAtom);
const getChunkKeys = () =>
  [...device.keyValueStore.entries.keys()].filter((key) => key.startsWith('recording:'));

function rejectWrite() {
  throw new Error('database or disk is full');
}

beforeEach(async () => {
  location = { startUpdates: jest.fn(asyncNoop), stopUpdates: jest.fn(asyncNoop) };
  device = await createTestDevice({ location });
  location.stopUpdates.mockClear();
});

describe('commands', () => {
  test('records one route at a time', async () => {
    await playRide(device, [START]);
    await expect(playRide(device, [START])).rejects.toMatchObject({
      code: 'RECORDING_IN_PROGRESS',
    });
    expect(device.store.get(routesAtom)).toHaveLength(1);
  });

  test('leaves no route if location updates cannot start', async () => {
    location.startUpdates.mockRejectedValue(new Error('unavailable'));
    await expect(playRide(device, [START])).rejects.toThrow('unavailable');
    expect([getRoute(), getProgress()]).toEqual([null, null]);
  });

  test('stays paused if location updates cannot resume', async () => {
    await playRide(device, [START, createEvent('pause', 5)]);
    location.startUpdates.mockRejectedValue(new Error('unavailable'));
    await expect(device.recorder.resume()).rejects.toThrow('unavailable');
    expect(getRoute().state).toBe('PAUSED');
  });

  test('refuses to finish with one waypoint, and keeps recording', async () => {
    await playRide(device, [START, ...createFixEvents(0, 0)]);
    expect(getProgress().isTooShort).toBe(true);
    await expect(device.recorder.finish()).rejects.toMatchObject({ code: 'ROUTE_TOO_SHORT' });
    await playRide(device, createFixEvents(1, 1));
    expect((await finishRide(device)).waypoints).toHaveLength(2);
  });

  test.each([
    ['Finish', () => device.recorder.finish()],
    ['Discard', () => device.recorder.discard()],
    ['deletion from the list', () => device.routes.deleteRoute(getRoute().id)],
  ])('stops updates and removes the chunks after %s', async (_, endRecording) => {
    await playRide(device, [START, ...createFixEvents(0, 30)]);
    await endRecording();
    await device.clock.advance(10000);
    expect(location.stopUpdates).toHaveBeenCalled();
    expect([getRoute(), getProgress(), getChunkKeys()]).toEqual([null, null, []]);
  });

  test('keeps and stores fixes that were taken before Pause and delivered after Resume', async () => {
    await playRide(device, [
      START,
      ...createFixEvents(0, 30),
      createEvent('addStop', 45),
      createEvent('pause', 50),
      createEvent('resume', 55),
      ...createFixEvents(31, 60, () => ({ receivedAt: getPlanarTime(60) })),
      ...createFixEvents(61, 80),
    ]);
    expect(getProgress().distanceM).toBeCloseTo(750, 0);
    const { route } = await finishRide(await relaunchTestDevice(device));
    expect(route).toMatchObject({ distanceM: 750, stops: [{ offsetM: 450 }] });
  });

  test('returns only the recent part of the live track on request', async () => {
    await playRide(device, [START, ...createFixEvents(0, 30)], 'HIGH');
    const { waypoints } = device.recorder.getLiveTrack();
    expect(device.recorder.getLiveTrack(getPlanarTime(20.5)).waypoints).toEqual(
      waypoints.slice(20)
    );
  });

  test('pauses at the waypoint limit and keeps what was recorded', async () => {
    await playRide(device, [START], 'HIGH');
    for (const fixes of chunk(createFixEvents(0, MAX_WAYPOINT_COUNT + 50), 5000)) {
      device.clock.setTime(fixes.at(-1).receivedAt);
      await device.recorder.receiveFixes(fixes);
    }
    expect(getRoute().state).toBe('PAUSED');
    expect(getProgress().isWaypointLimitReached).toBe(true);
    expect(getProgress().displayWaypoints.length).toBeLessThanOrEqual(MAX_DISPLAY_WAYPOINT_COUNT);
    await expect(device.recorder.resume()).rejects.toMatchObject({
      code: 'WAYPOINT_LIMIT_REACHED',
    });
    expect((await finishRide(device)).waypoints.length).toBe(MAX_WAYPOINT_COUNT);
  });
});

describe('a kill', () => {
  test('keeps every confirmed stop, and its downtime is not duration', async () => {
    const taps = [100, 200, 300, 401].map((timeS) => createEvent('addStop', timeS));
    await playRide(device, [START, ...createFixEvents(0, 401), ...taps]);
    device = await relaunchTestDevice(device);
    expect(getRoute().state).toBe('PAUSED');
    expect(getProgress().distanceM).toBeCloseTo(4010, 0);

    await playRide(device, [createEvent('resume', 700), ...createFixEvents(700, 800)]);
    const { route, waypoints } = await finishRide(device);
    expect(route.stops.map(({ offsetM }) => offsetM)).toEqual([1000, 2000, 3000, 4010]);
    expect(route).toMatchObject({ distanceM: 5010, durationS: 501 });
    const times = waypoints.map(({ recordedAt }) => recordedAt);
    expect(times).toEqual([...new Set(times)].sort());
  });

  test.each(range(96, 106))('at %d s loses at most 5 s of fixes', async (timeS) => {
    await playRide(device, [START, ...createFixEvents(0, timeS)], 'HIGH');
    device = await relaunchTestDevice(device);
    const { waypoints } = device.recorder.getLiveTrack();
    expect(waypoints.length).toBeGreaterThan(timeS - 5);
    expect(getRoute().segments[0].endedAt).toBe(waypoints.at(-1).recordedAt);
  });

  test('applies the last clock offset to chunks that were sealed with an earlier one', async () => {
    const lateFixes = createFixEvents(0, 250, (timeS) => ({
      receivedAt: getPlanarTime(timeS + 8),
    }));
    await playRide(device, [START, ...lateFixes, ...createFixEvents(259, 280)], 'HIGH');
    device = await relaunchTestDevice(device);
    expect(device.recorder.getLiveTrack().waypoints[0].recordedAt).toBe(getPlanarTime(0));
  });

  test('reopens the route as PAUSED when a task callback precedes the launch', async () => {
    await playRide(device, [START, ...createFixEvents(0, 40)]);
    device.stop();
    device = createServices(device);
    device.clock.setTime(getPlanarTime(100));
    await Promise.all([device.recorder.receiveFixes(createFixEvents(96, 100)), device.start()]);
    await playRide(device, createFixEvents(101, 105));
    expect(getRoute()).toMatchObject({
      state: 'PAUSED',
      segments: [{ endedAt: getPlanarTime(40) }],
    });
    expect(location.stopUpdates).toHaveBeenCalled();
    expect((await finishRide(device)).route.distanceM).toBe(400);
  });

  test.each([
    ['damaged', () => 'damaged'],
    ['absent', () => null],
    ['without a clock offset', (text) => text.replace(/^[^:]*/, 'x')],
    ['refused by the store', rejectWrite],
  ])('keeps the other chunks if one is %s', async (_, readValue) => {
    await playRide(device, [START, ...createFixEvents(0, 280)], 'HIGH');
    const { entries } = device.keyValueStore;
    const badKey = getChunkKeys()[1];
    const getValue = (key) => (key === badKey ? readValue : identity)(entries.get(key) ?? null);
    const multiGet = async (keys) => keys.map((key) => [key, getValue(key)]);
    const keyValueStore = { ...createMemoryStore(entries), multiGet };
    const { route, waypoints } = await finishRide(
      await relaunchTestDevice(device, { keyValueStore })
    );
    expect([route.distanceM, waypoints.length]).toEqual([2800, 181]);
  });

  test('between Finish and its clean-up leaves no chunk after the next launch', async () => {
    await playRide(device, [START, ...createFixEvents(0, 40)]);
    device.keyValueStore.multiRemove = async () => rejectWrite();
    await device.recorder.finish();
    expect(getChunkKeys()).not.toEqual([]);
    device = await relaunchTestDevice(device);
    expect(getChunkKeys()).toEqual([]);
  });
});

describe('a failing store', () => {
  test.each([
    ['Retry', () => device.recorder.retryWrite()],
    ['a timer', () => device.clock.advance(5000)],
    ['later fixes', () => playRide(device, createFixEvents(401, 405))],
  ])('is reported, and %s then stores every fix and tap', async (_, retry) => {
    await playRide(device, [START, ...createFixEvents(0, 20)]);
    device.keyValueStore.beforeWrite = rejectWrite;
    await playRide(device, [createEvent('addStop', 20.5)]);
    await playRide(device, createFixEvents(21, 400));
    expect(getProgress().writeError).toMatchObject(WRITE_FAILURE);
    expect(getUnsavedStops()).toMatchObject([{ name: 'Stop 1' }]);

    device.keyValueStore.beforeWrite = null;
    await retry();
    await flushPromises();
    expect([getProgress().writeError, getUnsavedStops()]).toEqual([null, []]);
    const { route, waypoints } = await finishRide(await relaunchTestDevice(device));
    expect(route.stops).toMatchObject([{ passingTime: getPlanarTime(20.5), offsetM: 200 }]);
    expect(waypoints.length).toBeGreaterThan(130);
  });

  test('makes Finish reject while recording continues', async () => {
    await playRide(device, [START, ...createFixEvents(0, 20)]);
    device.keyValueStore.beforeWrite = rejectWrite;
    await expect(device.recorder.finish()).rejects.toMatchObject(WRITE_FAILURE);
    device.keyValueStore.beforeWrite = null;
    await playRide(device, createFixEvents(21, 40));
    expect((await finishRide(device)).route).toMatchObject({ distanceM: 400, durationS: 40 });
  });

  test('reopens a killed route as paused, and keeps the taps made after Resume', async () => {
    await playRide(device, [START, ...createFixEvents(0, 20), createEvent('addStop', 20)]);
    const keyValueStore = createMemoryStore(device.keyValueStore.entries);
    keyValueStore.beforeWrite = rejectWrite;
    device = await relaunchTestDevice(device, { keyValueStore });
    expect(getRoute().state).toBe('PAUSED');
    expect(getProgress().writeError).toMatchObject(WRITE_FAILURE);

    const taps = [40, 50].map((timeS) => createEvent('addStop', timeS));
    await playRide(device, [createEvent('resume', 30), ...createFixEvents(30, 60), ...taps]);
    keyValueStore.beforeWrite = null;
    await device.recorder.retryWrite();
    const { route } = await finishRide(await relaunchTestDevice(device));
    expect(route.stops.map(({ offsetM }) => offsetM)).toEqual([200, 300, 400]);
  });

  test('lets Pause and Resume work, and later stores every segment', async () => {
    await playRide(device, [START, ...createFixEvents(0, 20)]);
    device.keyValueStore.beforeWrite = rejectWrite;
    await playRide(device, [...createFixEvents(21, 40), createEvent('pause', 40)]);
    expect(getRoute().state).toBe('PAUSED');
    expect(location.stopUpdates).toHaveBeenCalled();
    await playRide(device, [createEvent('resume', 100), ...createFixEvents(100, 130)]);

    device.keyValueStore.beforeWrite = null;
    await device.clock.advance(5000);
    const { route } = await finishRide(await relaunchTestDevice(device));
    expect(route).toMatchObject({ distanceM: 700, durationS: 70 });
  });

  test('lets Undo remove the waiting tap, and not the stored one before it', async () => {
    const taps = [5, 10].map((timeS) => createEvent('addStop', timeS));
    await playRide(device, [START, ...createFixEvents(0, 20), ...taps]);
    const storedStops = getRoute().stops;
    device.keyValueStore.beforeWrite = rejectWrite;
    await device.recorder.addStop();
    await device.recorder.undoChange();
    device.keyValueStore.beforeWrite = null;
    await device.recorder.retryWrite();
    device = await relaunchTestDevice(device);
    expect(getRoute().stops).toEqual(storedStops);
  });

  test('capped at 6 MB holds 24 HIGH routes of 14 km', async () => {
    const { entries } = device.keyValueStore;
    device.keyValueStore.beforeWrite = (newEntries) => {
      const getSize = ([key, value]) => key.length + (value?.length ?? 0);
      const isTooLarge = newEntries.some((entry) => getSize(entry) > 2e6);
      if (isTooLarge || sumBy([...entries, ...newEntries], getSize) > 6e6) rejectWrite();
    };
    const events = [
      START,
      ...createFixEvents(0, 1400, (timeS) => ({
        receivedAt: getPlanarTime(5 * Math.ceil(timeS / 5)),
      })),
      ...range(30).map((index) => createEvent('addStop', 45 * index)),
      createEvent('finish', 1400),
    ];
    for (let count = 0; count < 24; count++) await playRide(device, events, 'HIGH');

    device = await relaunchTestDevice(device);
    const routes = device.store.get(routesAtom);
    expect(routes.map(({ stops }) => stops.length)).toEqual(Array(24).fill(30));
    for (const route of routes) {
      expect((await device.database.loadTracks(route)).rawTrack.waypoints).toHaveLength(1401);
    }
  });
});
