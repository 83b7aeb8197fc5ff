import { range } from 'es-toolkit';

import { computeDistanceM } from '../../../core/geo/sphere.js';
import { RESOLUTIONS } from '../../../core/route/routeFields.js';
import { findOutages } from '../../../core/track/waypoints.js';
import { createRandom } from '../../../dev/simulation/createRandom.js';
import { getPlanarTime } from '../../../dev/testing/createPlanarRoute.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import {
  createEvent,
  createFixEvent,
  createFixEvents,
  createHaltingMotion,
  finishRide,
  getEastM,
  playRide,
  recordRide,
} from '../../../dev/testing/rideEvents.js';
import { liveRecordingAtom } from '../../state/recordingAtoms.js';

const ROLLOVER_MS = 1024 * 7 * 24 * 3600 * 1000;
const getStopResults = ({ stops }) => stops.map((stop) => ({ ...stop, id: null }));
const shiftTimestamps = (events, shiftMs) =>
  events.map((event) => ({ ...event, fixTimestamp: event.fixTimestamp + shiftMs }));

describe('standing still', () => {
  /** Returns getFields for fixes that wander within `accuracyM`, by up to `stepM` a second. */
  function createDriftingMotion(halt, { seed, accuracyM, stepM, speedMps }) {
    const random = createRandom(seed);
    const getMotion = createHaltingMotion([halt]);
    let errorsM = [0, 0];
    return (timeS) => {
      const motion = getMotion(timeS);
      if (motion.speedMps > 0) return { ...motion, accuracyM };
      errorsM = errorsM.map((errorM) => errorM + random.sampleRange([-stepM, stepM]));
      const scale = Math.min(1, accuracyM / Math.hypot(...errorsM));
      errorsM = errorsM.map((errorM) => errorM * scale);
      const headingDeg = random.sampleRange([0, 360]);
      return {
        eastM: motion.eastM + errorsM[0],
        northM: errorsM[1],
        accuracyM,
        speedMps,
        headingDeg,
      };
    };
  }
  const noiseModels = range(2).flatMap((seed) => [
    { seed, accuracyM: 5, stepM: 8, speedMps: 0 },
    { seed, accuracyM: 10, stepM: 3, speedMps: 0 },
    { seed, accuracyM: 30, stepM: 40, speedMps: 0 },
    { seed, accuracyM: 15, stepM: 10, speedMps: null },
  ]);

  test.each(RESOLUTIONS)('adds under 10 m in 300 s during a ride at %s', async (resolution) => {
    for (const noise of noiseModels) {
      const fixes = createFixEvents(0, 400, createDriftingMotion([50, 350], noise));
      const { route, dwells } = await recordRide(fixes, resolution);
      expect(Math.abs(route.distanceM - 1000)).toBeLessThan(10);
      expect(dwells).toHaveLength(1);
    }
  });

  test.each([3, 5, 15])('adds under 10 m with a fix every %d s', async (intervalS) => {
    for (const noise of noiseModels) {
      const fixes = createFixEvents(0, 420, createDriftingMotion([60, 360], noise));
      const sparseFixes = fixes.filter((_, timeS) => timeS % intervalS === 0);
      const { route, dwells } = await recordRide(sparseFixes, 'HIGH');
      expect(Math.abs(route.distanceM - 1200)).toBeLessThan(10);
      expect(dwells).toHaveLength(1);
    }
  });

  test.each(RESOLUTIONS)('adds under 10 m when the bus never moves at %s', async (resolution) => {
    for (const noise of noiseModels) {
      const fixes = createFixEvents(0, 300, createDriftingMotion([0, 300], noise));
      expect((await recordRide(fixes, resolution)).route.distanceM).toBeLessThan(10);
    }
  });
});

describe('accuracy', () => {
  test('records from a receiver that never reports it', async () => {
    const { route } = await recordRide(createFixEvents(0, 100, () => ({ accuracyM: null })));
    expect(route.distanceM).toBe(1000);
  });
});

describe('jumps', () => {
  test.each([
    ['one fix 2 km off and one at 0,0', { 30: { northM: 2000 }, 60: { lat: 0, lon: 0 } }],
    ['a fix 120 m off', { 30: { northM: 120 } }],
    ['a bad first fix', { 0: { northM: 2000 } }],
    ['a bad second fix', { 1: { northM: 2000 } }],
    ['a bad last fix', { 100: { northM: 2000 } }],
    ['fixes without a position', { 30: { lat: null }, 31: { lon: NaN }, 32: { lat: 91 } }],
    [
      'fixes with a poor or unknown accuracy',
      { 30: { northM: 40, accuracyM: 51 }, 60: { northM: 20, accuracyM: null } },
    ],
    [
      'ten fixes 2 km off',
      Object.fromEntries(range(30, 40).map((timeS) => [timeS, { northM: 2000 }])),
    ],
    [
      'thirty fixes 500 m off',
      Object.fromEntries(range(35, 65).map((timeS) => [timeS, { northM: 500 }])),
    ],
  ])('ignores %s', async (_, fieldsByTimeS) => {
    const fixes = createFixEvents(0, 100, (timeS) => ({ accuracyM: 8, ...fieldsByTimeS[timeS] }));
    const { route, waypoints } = await recordRide(fixes, 'HIGH');
    expect(Math.abs(route.distanceM - 1000)).toBeLessThanOrEqual(10);
    expect(new Set(waypoints.map(({ lat }) => lat)).size).toBe(1);
  });

  test.each([10, null])('removes 6 s of reflected fixes when the speed is %s', async (speedMps) => {
    const fixes = createFixEvents(0, 100, (timeS) => ({
      northM: timeS >= 40 && timeS < 46 ? 40 : 0,
      accuracyM: 18,
      speedMps,
    }));
    const { route } = await recordRide([...fixes, createEvent('addStop', 43)], 'HIGH');
    expect(route.distanceM).toBe(1000);
    expect(route.stops[0].positionSource).toBe('ESTIMATED');
    expect(computeDistanceM(route.stops[0], createFixEvent(43))).toBeLessThan(1);
  });

  test('removes reflected fixes that arrive late or twice', async () => {
    const fixes = createFixEvents(0, 100, (timeS) => ({
      northM: timeS >= 40 && timeS < 48 ? 40 : 0,
      accuracyM: 18,
    }));
    const lateFixes = fixes.slice(43, 45).map((fix) => ({ ...fix, receivedAt: getPlanarTime(60) }));
    const { route } = await recordRide([...fixes.toSpliced(43, 1), ...lateFixes], 'HIGH');
    expect(route.distanceM).toBe(1000);
  });

  test('restores the first fixes once the run that outnumbered them proves wrong', async () => {
    const fixes = createFixEvents(0, 100, (timeS) => ({
      northM: timeS >= 10 && timeS < 25 ? 9000 : 0,
    }));
    const { route } = await recordRide([...fixes, createEvent('addStop', 5)]);
    expect(route.distanceM).toBe(1000);
    expect(route.stops[0]).toMatchObject({ offsetM: 50, positionSource: 'FIX' });
  });

  test('removes a first fix 150 m off when the speed is unknown', async () => {
    const fixes = createFixEvents(0, 101, (timeS) => ({ northM: timeS ? 0 : 150, speedMps: null }));
    expect((await recordRide(fixes)).route.distanceM).toBe(1000);
  });

  test('removes a bad first fix after an outage', async () => {
    const { route } = await recordRide([
      ...createFixEvents(0, 30),
      createFixEvent(119, { northM: 1500 }),
      ...createFixEvents(120, 150),
    ]);
    expect(route.distanceM).toBe(1500);
  });

  test.each([
    ['40 minutes old and 9 km away', 2400, 9000],
    ['20 seconds old and 200 m back', 20, -200],
  ])('drops a cached first fix that is %s', async (_, ageS, eastM) => {
    const cachedFix = createFixEvent(0, { eastM, fixTimestamp: getPlanarTime(-ageS) });
    const { route, waypoints } = await recordRide([cachedFix, ...createFixEvents(1, 101)]);
    expect(route.distanceM).toBe(1000);
    expect(waypoints[0].recordedAt).toBe(getPlanarTime(1));
  });
});

describe('clocks', () => {
  const fixes = createFixEvents(0, 200, createHaltingMotion([[150, 170]]));
  const taps = [20.4, 160].map((timeS) => createEvent('addStop', timeS));

  test.each([-ROLLOVER_MS, -180000, 180000])(
    'gives the same route when fix timestamps are off by %d ms',
    async (shiftMs) => {
      const expected = await recordRide([...fixes, ...taps]);
      const actual = await recordRide([...shiftTimestamps(fixes, shiftMs), ...taps]);
      expect(actual.waypoints).toEqual(expected.waypoints);
      expect(getStopResults(actual.route)).toEqual(getStopResults(expected.route));
    }
  );

  test.each([
    [1, -ROLLOVER_MS],
    [100, -ROLLOVER_MS],
    [100, -180000],
    [100, 180000],
    [100, -18000],
  ])('continues when, at %d s, the receiver clock steps by %d ms', async (stepS, shiftMs) => {
    const { route, waypoints } = await recordRide([
      ...fixes.slice(0, stepS),
      ...shiftTimestamps(fixes.slice(stepS), shiftMs),
      ...taps,
    ]);
    expect(route.distanceM).toBe(1800);
    expect(waypoints.at(-1).recordedAt).toBe(getPlanarTime(200));
    expect(route.stops[1]).toMatchObject({
      positionSource: 'FIX',
      arrivalTime: getPlanarTime(150),
    });
  });

  test.each([20, 3600])('ignores one fix that is dated %d s ahead', async (aheadS) => {
    const futureFix = createFixEvent(100.5, { fixTimestamp: getPlanarTime(100.5 + aheadS) });
    const { waypoints } = await recordRide([...fixes, futureFix]);
    expect(waypoints).toEqual((await recordRide(fixes)).waypoints);
  });
});

describe('delivery', () => {
  test.each([10, 0, null])(
    'gives the same track for late, repeated, unordered batches with speed %s',
    async (speedMps) => {
      const random = createRandom(3);
      const fixes = createFixEvents(0, 299, (timeS) => ({
        eastM: 300 * Math.sin(timeS / 30),
        northM: 300 * Math.cos(timeS / 30),
        speedMps,
        headingDeg: null,
      }));
      const lateFixes = [...fixes, ...fixes.slice(40, 90)].reverse().map((fix) => {
        const delayMs = fix === fixes.at(-1) ? 0 : random.sampleRange([5000, 40000]);
        const batchTime = Math.ceil((fix.receivedAt + delayMs) / 10000) * 10000;
        return { ...fix, receivedAt: delayMs === 0 ? fix.receivedAt : batchTime };
      });
      const expected = await recordRide(fixes);
      expect(expected.route.distanceM).toBeGreaterThan(2980);
      expect(expected.dwells).toEqual([]);
      expect((await recordRide(lateFixes)).waypoints).toEqual(expected.waypoints);
    }
  );

  test('does not take repeats that are all 90 s late for a clock step', async () => {
    const fixes = createFixEvents(0, 200);
    const repeats = fixes.map((fix) => ({ ...fix, receivedAt: fix.receivedAt + 90500 }));
    const { waypoints } = await recordRide([...fixes, ...repeats]);
    expect(waypoints).toEqual((await recordRide(fixes)).waypoints);
  });

  test('records through a 6-minute outage and marks it', async () => {
    const device = await createTestDevice();
    await playRide(
      device,
      [
        createEvent('start', 0),
        ...createFixEvents(0, 61),
        ...createFixEvents(421, 480, (timeS) => ({ eastM: 3610 + 10 * (timeS - 421) })),
        ...[30, 450, 470].map((timeS) => createEvent('addStop', timeS)),
      ],
      'LOW'
    );
    const { outages } = device.store.get(liveRecordingAtom);
    const { route, waypoints } = await finishRide(device);
    expect(outages).toEqual([{ startTime: getPlanarTime(61), endTime: getPlanarTime(421) }]);
    expect(findOutages(waypoints)).toEqual(outages);
    expect(route).toMatchObject({ distanceM: 4200, durationS: 480 });
    expect(route.stops.map(({ legGap }) => legGap)).toEqual([null, 'OUTAGE', null]);
  });

  test('neither draws nor counts a pause', async () => {
    const { route, waypoints } = await recordRide([
      ...createFixEvents(0, 220),
      createEvent('pause', 50),
      createEvent('resume', 169.9),
    ]);
    expect(route).toMatchObject({ distanceM: 1000, durationS: 100 });
    const index = waypoints.findIndex(({ segmentIndex }) => segmentIndex === 1);
    expect(computeDistanceM(waypoints[index - 1], waypoints[index])).toBeCloseTo(1200, 0);
  });

  test('keeps fixes that were taken before Pause and delivered after it', async () => {
    const { route } = await recordRide([
      ...createFixEvents(0, 45),
      createEvent('pause', 50),
      ...createFixEvents(46, 52, () => ({ receivedAt: getPlanarTime(52) })),
    ]);
    expect(route.distanceM).toBe(500);
  });

  test('drops a fix from before the pause that is delivered again after Resume', async () => {
    const { waypoints } = await recordRide([
      ...createFixEvents(0, 50),
      createEvent('pause', 50),
      createEvent('resume', 170),
      createFixEvent(50, { receivedAt: getPlanarTime(170) }),
      ...createFixEvents(171, 180),
    ]);
    const firstWaypoint = waypoints.find(({ segmentIndex }) => segmentIndex === 1);
    expect(getEastM(firstWaypoint)).toBeCloseTo(1710, 0);
  });
});
