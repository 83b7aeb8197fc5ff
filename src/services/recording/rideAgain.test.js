import { clamp, noop, omit } from 'es-toolkit';

import { createItinerary } from '../../../core/network/createItinerary.js';
import { playEvents } from '../../../dev/replay/playEvents.js';
import { getPlanarTime } from '../../../dev/testing/createPlanarRoute.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createPlanarRun, tapAlong, tapAt } from '../../../dev/testing/planarRuns.js';
import {
  createEvent,
  createFixEvents,
  createHaltingMotion,
  finishRide,
  playRide,
} from '../../../dev/testing/rideEvents.js';
import { liveRecordingAtom } from '../../state/recordingAtoms.js';
import { routesAtom, unfinishedRouteAtom } from '../../state/selectors.js';

// The known line heads east, with a stop every 500 m from 0 to 2,000 m.
const STOP_NAMES = ['Depot', 'Library', 'Market', 'School', 'Harbour'];
// The bus waits at the Depot and the Library, passes the Market and the School, and ends at the Harbour.
// prettier-ignore
const getMotion = createHaltingMotion([[0, 20], [70, 90], [240, 999]]);

let device;
let knownRouteId;

const createTap = (timeS, name) => createEvent('addStop', timeS, { name });
const getStops = () => device.store.get(unfinishedRouteAtom).stops;
const getNames = () => getStops().map(({ name }) => name);
const getNextStop = () => device.store.get(liveRecordingAtom).nextStop;
const playFixes = (startS, endS, events = [], getFields = getMotion) =>
  playRide(device, [...createFixEvents(startS, endS, getFields), ...events]);

async function recordKnownRun(durationS, getFields, taps) {
  device = await createTestDevice();
  await playRide(device, [createEvent('start', 0)]);
  await playFixes(0, durationS, taps, getFields);
  knownRouteId = await device.recorder.finish();
}

async function startRideAgain(timeS = 0) {
  const network = await device.transitNetwork.getNetwork();
  const itinerary = createItinerary(network, { routeId: knownRouteId });
  device.clock.setTime(getPlanarTime(timeS));
  await device.recorder.start(itinerary.fields, itinerary);
}

/** Pause completes the visit under way, as Finish does, but leaves the known names on the stops. */
async function getFinalNames() {
  await device.recorder.pause();
  return getNames();
}

beforeEach(() =>
  recordKnownRun(
    250,
    getMotion,
    [10, 80, 140, 190, 245].map((timeS, index) => createTap(timeS, STOP_NAMES[index]))
  )
);

test.each([
  ['one by one', 1],
  ['in the batches of a locked phone', 30],
])('notes every known stop with its times, from fixes that arrive %s', async (_, batchS) => {
  await startRideAgain();
  await playFixes(0, 270, [], (timeS) => ({
    ...getMotion(timeS),
    receivedAt: getPlanarTime(batchS * Math.ceil(timeS / batchS)),
  }));
  expect(getNames()).toEqual(STOP_NAMES.slice(0, 4));

  const { route } = await finishRide(device);
  const getSeconds = (time) => time && (time - getPlanarTime(0)) / 1000;
  expect(
    route.stops.map((stop) =>
      [stop.arrivalTime, stop.passingTime, stop.departureTime].map(getSeconds)
    )
  ).toEqual([
    [0, 20, 20],
    [70, 70, 90],
    [null, expect.closeTo(140, 1), null],
    [null, expect.closeTo(190, 1), null],
    [240, 240, 270],
  ]);
  expect(route.stops.map(({ captureSource }) => captureSource)).toEqual(Array(5).fill('AUTOMATIC'));
  expect(route.stops.map(({ offsetM }) => offsetM)).toEqual([0, 500, 1000, 1500, 2000]);
  expect((await device.transitNetwork.getNetwork()).stopsById.size).toBe(5);
});

test('names the next stop and its distance, and moves on once that is tapped', async () => {
  await startRideAgain();
  await playFixes(0, 50);
  expect(getNextStop()).toEqual({ name: 'Library', distanceM: expect.closeTo(200, -1) });
  await playFixes(51, 80, [createTap(80)]);
  expect(getNextStop()).toEqual({ name: 'Market', distanceM: expect.closeTo(500, -1) });
});

test('the first stop stays the next one on the way to the line', async () => {
  await startRideAgain();
  await playFixes(0, 70, [], (timeS) => ({ eastM: 0, northM: 10 * timeS - 1000, headingDeg: 0 }));
  expect(getNextStop()).toEqual({ name: 'Depot', distanceM: expect.closeTo(300, -1) });
});

test('says that the bus goes the other way, until it turns round', async () => {
  const getFields = (timeS) => ({ eastM: 700 + 10 * Math.abs(timeS - 60), headingDeg: null });
  const getProgress = () => device.store.get(liveRecordingAtom);
  await startRideAgain();
  await playFixes(0, 20, [], getFields);
  expect(getProgress().isGoingOpposite).toBe(false);
  await playFixes(21, 55, [], getFields);
  expect(getProgress()).toMatchObject({ isGoingOpposite: true, nextStop: null });
  await playFixes(56, 75, [], getFields);
  expect(getProgress()).toMatchObject({ isGoingOpposite: false, nextStop: { name: 'Market' } });
});

test('a run that went the other way gives no stops to note', async () => {
  const { name, direction } = device.routes.getRoute(knownRouteId);
  await device.routes.addRoutes(
    [tapAlong(0, 2000), tapAlong(2000, 1250, 0)].map((corners, index) =>
      createPlanarRun(corners, { name, direction, hour: index + 1 })
    )
  );
  const network = await device.transitNetwork.getNetwork();
  expect(createItinerary(network, { routeId: knownRouteId }).otherStops).toEqual([]);
});

test('an earlier stop is the next one for a bus that has come back to it', async () => {
  await startRideAgain();
  const laterFixes = createFixEvents(400, 410, (timeS) => ({ eastM: 10 * (timeS - 380) }));
  await playFixes(0, 210, laterFixes);
  expect(getNextStop()).toEqual({ name: 'Library', distanceM: expect.closeTo(200, -1) });
});

describe('a stop that only a run along other roads has', () => {
  // That run calls at the Mill and the Park, on the line's road, and then turns north.
  // prettier-ignore
  const getFields = createHaltingMotion([[0, 20], [95, 115]]);

  beforeEach(async () => {
    const { name, direction } = device.routes.getRoute(knownRouteId);
    const otherCorners = [
      tapAt(0),
      tapAt(750, 0, { manualName: 'Mill' }),
      tapAt(1250, 0, { manualName: 'Park' }),
      [1400, 0],
      tapAt(1400, 900),
      tapAt(2000),
    ];
    const [, otherRoute] = await device.routes.addRoutes(
      [tapAlong(0, 2000), otherCorners].map((corners, index) =>
        createPlanarRun(corners, { name, direction, hour: index + 1 })
      )
    );
    const { runsByRouteId } = await device.transitNetwork.getNetwork();
    expect(runsByRouteId.get(otherRoute.id).flag).toBe('OTHER_ROADS');
  });

  test('is noted if the bus halts there, also after a kill, and is never the next stop', async () => {
    await startRideAgain();
    await playFixes(0, 50, [], getFields);
    device = await relaunchTestDevice(device);
    await playRide(device, [createEvent('resume', 52)]);
    await playFixes(52, 85, [], getFields);
    expect(getNextStop().name).toBe('Market');
    await playFixes(86, 210, [], getFields);
    expect(getNames()).toEqual(['Depot', 'Library', 'Mill', 'Market', 'School']);
  });

  test('takes a count and a tap without a duplicate', async () => {
    await startRideAgain();
    await playFixes(0, 105, [], getFields);
    await device.recorder.stepCount('boardingCount', 1);
    await playFixes(106, 130, [createTap(110)], getFields);
    expect(getStops().slice(1)).toMatchObject([
      { name: 'Library', boardingCount: null },
      { name: 'Mill', boardingCount: 1, captureSource: 'TAP' },
    ]);
  });

  test('is not noted from a stored itinerary that has no otherStops', async () => {
    const network = await device.transitNetwork.getNetwork();
    const itinerary = omit(createItinerary(network, { routeId: knownRouteId }), ['otherStops']);
    await playEvents(device, { ...itinerary.fields, itinerary, events: [createEvent('start', 0)] });
    device = await relaunchTestDevice(device);
    await playFixes(1, 160, [createEvent('resume', 0.5)], getFields);
    expect(getNames()).toEqual(['Depot', 'Library', 'Market']);
  });
});

describe('a tap', () => {
  test.each([
    ['8 s early', [62]],
    ['during the halt', [80]],
    ['twice during the halt', [72, 88]],
    ['7 s late', [97]],
    ['115 m late', [101.5]],
  ])('made %s confirms the known stop', async (_, tapTimesS) => {
    await startRideAgain();
    await playFixes(
      0,
      170,
      tapTimesS.map((timeS) => createTap(timeS))
    );
    expect(getStops()).toMatchObject([
      { name: 'Depot', captureSource: 'AUTOMATIC' },
      { name: 'Library', captureSource: 'TAP' },
      { name: 'Market', captureSource: 'AUTOMATIC' },
    ]);
  });

  test('from the lock screen, ahead of its fixes, makes no duplicate', async () => {
    await startRideAgain();
    await playFixes(0, 180, [createTap(80), createTap(151)], (timeS) => ({
      ...getMotion(timeS),
      receivedAt: getPlanarTime(30 * Math.ceil(timeS / 30)),
    }));
    expect(getNames()).toEqual(['Depot', 'Library', 'Market']);
  });

  test.each([
    ['during the halt', 75, [68, 92]],
    ['in a long outage', 141, [120, 160]],
  ])('made without GPS %s confirms the known stop', async (_, tapTimeS, [startS, endS]) => {
    await startRideAgain();
    await playFixes(0, startS, [createTap(tapTimeS), ...createFixEvents(endS, 170, getMotion)]);
    expect(getNames()).toEqual(['Depot', 'Library', 'Market']);
  });

  test.each([
    [10, STOP_NAMES],
    [60, [...STOP_NAMES, 'Stop 6']],
  ])('made %d s after the last fix is for the last stop only if soon', async (delayS, names) => {
    await startRideAgain();
    await playFixes(0, 260, [createTap(260 + delayS)]);
    expect(await getFinalNames()).toEqual(names);
  });

  test.each([
    ['before', 62],
    ['after', 78],
  ])('at the only halt, 80 m %s the known stop, is that stop', async (_, haltTimeS) => {
    // prettier-ignore
    const getFields = createHaltingMotion([[0, 20], [haltTimeS, haltTimeS + 40]]);
    await startRideAgain();
    await playFixes(0, 190, [createTap(haltTimeS + 20)], getFields);
    expect(getNames()).toEqual(['Depot', 'Library', 'Market']);
  });

  test('elsewhere adds a stop, also at a halt soon after a known one', async () => {
    // prettier-ignore
    const getFields = createHaltingMotion([[0, 20], [70, 90], [99, 115]]);
    await startRideAgain();
    await playFixes(0, 180, [createTap(45), createTap(105)], getFields);
    expect(getNames()).toEqual(['Depot', 'Stop 2', 'Library', 'Stop 4', 'Market']);
  });

  test('that confirmed a noted stop is undone without losing the stop', async () => {
    await startRideAgain();
    await playFixes(0, 80);
    await device.recorder.stepCount('boardingCount', 1);
    await playFixes(81, 98, [createTap(97)]);
    expect(getStops().at(-1)).toMatchObject({ name: 'Library', captureSource: 'TAP' });
    await device.recorder.undoChange();
    expect(getStops()[1]).toMatchObject({ name: 'Library', captureSource: 'AUTOMATIC' });
  });
});

test('a kill keeps the noted stops, the skip and the visit under way, and noting goes on', async () => {
  await startRideAgain();
  await playFixes(0, 50);
  await device.recorder.undoChange();
  await playFixes(51, 85);
  device = await relaunchTestDevice(device);
  expect(getNames()).toEqual(['Library']);

  await playRide(device, [createEvent('resume', 87)]);
  await playFixes(87, 250);
  expect(await getFinalNames()).toEqual(STOP_NAMES.slice(1));
});

test('a skipped stop can be brought back', async () => {
  await startRideAgain();
  await playFixes(0, 50);
  await device.recorder.undoChange();
  await device.recorder.redoChange();
  expect(getStops()).toMatchObject([{ name: 'Depot', captureSource: 'AUTOMATIC', knownIndex: 0 }]);
});

test.each([
  ['Finish', () => device.recorder.finish()],
  ['Discard', () => device.recorder.discard()],
])('fixes that arrive while %s is being stored change no route', async (_, endRecording) => {
  await startRideAgain();
  await playFixes(0, 50);
  device.clock.setTime(getPlanarTime(120));
  let delivery = null;
  device.keyValueStore.beforeWrite = () => {
    delivery ??= device.recorder.receiveFixes(createFixEvents(51, 120, getMotion));
  };
  await endRecording();
  await delivery;
  const stops = device.store.get(routesAtom).flatMap((route) => route.stops);
  expect(stops.filter((stop) => 'knownIndex' in stop)).toEqual([]);
});

test('a count goes to the known stop that the bus is at or has just left', async () => {
  await startRideAgain();
  await playFixes(0, 75);
  await Promise.all(
    [1, 1, 1, -1].map((delta) => device.recorder.stepCount('boardingCount', delta))
  );
  await playFixes(76, 145);
  await device.recorder.stepCount('alightingCount', 1);
  await playFixes(146, 170);
  expect(getStops()).toMatchObject([
    { name: 'Depot', boardingCount: null },
    { name: 'Library', boardingCount: 2, alightingCount: null, departureTime: getPlanarTime(90) },
    { name: 'Market', alightingCount: 1 },
  ]);
});

test('every count goes to the stop just passed, also while that waits to be noted', async () => {
  await startRideAgain();
  await playFixes(0, 140);
  for (let timeS = 141; timeS <= 160; timeS++) {
    await playFixes(timeS, timeS);
    await device.recorder.stepCount('alightingCount', 1);
  }
  expect(getStops().at(-1)).toMatchObject({ name: 'Market', alightingCount: 20 });
});

describe('a stop that is noted before the bus has left it stays skipped', () => {
  const countPassenger = () => device.recorder.stepCount('boardingCount', 1);
  const pauseRide = () => device.recorder.pause();
  async function relaunchDevice() {
    device = await relaunchTestDevice(device);
  }

  test.each([
    ['a count', countPassenger, noop],
    ['a count, also after a pause', countPassenger, pauseRide],
    ['a count, also after a kill', countPassenger, relaunchDevice],
    ['a pause', pauseRide, noop],
    ['a kill, also after another', relaunchDevice, relaunchDevice],
  ])('when noted by %s', async (_, noteStop, interruptRide) => {
    await startRideAgain();
    await playFixes(0, 75);
    await noteStop();
    expect(getNames()).toEqual(['Depot', 'Library']);
    await device.recorder.undoChange();
    await interruptRide();
    await playFixes(77, 170, [createEvent('resume', 76)]);
    expect(getNames()).toEqual(['Depot', 'Market']);
    expect((await finishRide(device)).route).not.toHaveProperty('earlyStops');
  });

  test('until passengers are counted there again', async () => {
    await startRideAgain();
    await playFixes(0, 75);
    await countPassenger();
    await device.recorder.undoChange();
    await countPassenger();
    await playFixes(76, 170);
    expect(getStops()[1]).toMatchObject({ name: 'Library', departureTime: getPlanarTime(90) });
  });
});

describe('a stop that the bus is not known to have passed is not noted', () => {
  test('when joining midway', async () => {
    await startRideAgain(115);
    await playFixes(115, 250);
    expect(await getFinalNames()).toEqual(['Market', 'School', 'Harbour']);
  });

  test('on a diversion', async () => {
    await startRideAgain();
    await playFixes(0, 250, [], (timeS) => ({
      ...getMotion(timeS),
      northM: Math.max(0, 120 - 4 * Math.abs(timeS - 140)),
    }));
    expect(await getFinalNames()).toEqual(['Depot', 'Library', 'School', 'Harbour']);
  });

  test('when the bus turns off 30 m before it', async () => {
    await startRideAgain();
    await playFixes(0, 170, [], (timeS) =>
      timeS <= 137 ? getMotion(timeS) : { eastM: 970, northM: 10 * (timeS - 137), headingDeg: 0 }
    );
    expect(await getFinalNames()).toEqual(['Depot', 'Library']);
  });

  test.each([
    ['a pause', [createEvent('pause', 120), createEvent('resume', 159.9)]],
    ['an outage', []],
  ])('during %s', async (_, events) => {
    await startRideAgain();
    await playFixes(0, 120, [...events, ...createFixEvents(160, 250, getMotion)]);
    expect(await getFinalNames()).toEqual(['Depot', 'Library', 'School', 'Harbour']);
  });

  test('across the road', async () => {
    await startRideAgain();
    await playFixes(0, 175, [], (timeS) => ({
      eastM: 1750 - 10 * timeS,
      northM: 8,
      headingDeg: 270,
    }));
    expect(await getFinalNames()).toEqual([]);
  });

  test('across the road, when drift beside it points the other way', async () => {
    await startRideAgain();
    await playFixes(0, 200, [], (timeS) => ({
      eastM: 1250 - 2.5 * timeS + 6 * clamp(timeS - 105, 0, 15),
      northM: 8,
      accuracyM: 25,
      speedMps: 2.5,
      headingDeg: 270,
    }));
    expect(await getFinalNames()).toEqual([]);
  });

  test('before the end of a loop', async () => {
    const radiusM = 1000 / Math.PI;
    function getLoopFields(timeS) {
      const { eastM: offsetM, speedMps } = getMotion(timeS);
      const angleRad = offsetM / radiusM;
      const [eastM, northM] = [Math.sin(angleRad), 1 - Math.cos(angleRad)].map(
        (value) => radiusM * value
      );
      return { eastM, northM, speedMps, headingDeg: null };
    }
    const names = ['Depot', 'Library', 'Market', 'Depot'];
    const taps = [10, 80, 140, 245].map((timeS, index) => createTap(timeS, names[index]));
    await recordKnownRun(250, getLoopFields, taps);
    await startRideAgain();
    await playFixes(0, 120, [createTap(10)], getLoopFields);
    expect(getNames()).toEqual(['Depot', 'Library']);
    await playFixes(121, 250, [createTap(245)], getLoopFields);
    expect(await getFinalNames()).toEqual(names);
  });
});

test('a plain new route notes nothing, and a tap takes the name of the stop on its side', async () => {
  await device.transitNetwork.getNetwork();
  await playRide(device, [createEvent('start', 0)]);
  await playFixes(0, 170, [createTap(80), createTap(115)]);
  const getReturnFields = (timeS) => ({ eastM: 3000 - 10 * timeS, northM: 8, headingDeg: 270 });
  await playFixes(171, 220, [createTap(200)], getReturnFields);
  expect(await getFinalNames()).toEqual(['Library', 'Stop 2', 'Stop 3']);
});
