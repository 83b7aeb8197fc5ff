import { range } from 'es-toolkit';

import { buildTrack } from './buildTrack.js';
import { createRandom } from '../../dev/simulation/createRandom.js';
import { simulateRide } from '../../dev/simulation/simulateRide.js';
import { getPlanarTime } from '../../dev/testing/createPlanarRoute.js';
import {
  createFixEvent,
  createFixEvents,
  createHaltingMotion,
  getEastM,
} from '../../dev/testing/rideEvents.js';
import { createSampleTown } from '../../dev/town/createSampleTown.js';
import { translatePoint } from '../geo/sphere.js';
import { RESOLUTIONS } from '../route/routeFields.js';
import { getOffsetsM } from '../track/waypoints.js';

const getLengthM = ({ waypoints }) => getOffsetsM(waypoints).at(-1);

test.each([
  ['LOW', 2, 25],
  ['LOW', 10, 50],
  ['LOW', 40, 150],
  ['MEDIUM', 10, 20],
  ['HIGH', 2, 4],
  ['HIGH', 20, 16],
])('spaces %s waypoints at %d m/s by %d m', async (resolution, speedMps, spacingM) => {
  const fixes = range(600).map((index) =>
    createFixEvent(index / 10, { eastM: (speedMps * index) / 10, speedMps })
  );
  const { waypoints } = await buildTrack([fixes], resolution);
  expect(getEastM(waypoints[1])).toBeGreaterThan(spacingM - 0.01);
  expect(getEastM(waypoints[1])).toBeLessThan(spacingM + speedMps / 10 + 0.01);
  expect(waypoints.at(-1).recordedAt).toBe(fixes.at(-1).fixTimestamp);
});

test.each([
  ['reported', (timeS) => (timeS <= 22 ? 90 : 180)],
  ['unknown', () => null],
  ['always 0', () => 0],
])('keeps a corner at LOW when the heading is %s', async (_, getHeadingDeg) => {
  const fixes = createFixEvents(0, 40, (timeS) => ({
    eastM: 10 * Math.min(timeS, 22),
    northM: -10 * Math.max(0, timeS - 22),
    headingDeg: getHeadingDeg(timeS),
  }));
  expect(getLengthM(await buildTrack([fixes], 'LOW'))).toBeCloseTo(400, 0);
});

test('does not take jitter for turns when the heading is unknown', async () => {
  const { sampleNormal } = createRandom(1);
  const fixes = createFixEvents(0, 300, () => ({ northM: 2 * sampleNormal(), headingDeg: null }));
  expect((await buildTrack([fixes], 'LOW')).waypoints.length).toBeLessThan(70);
});

test.each([
  [2, 0],
  [10, 0],
  [10, 0.2],
])('sees no dwell at %d m/s when the speed is reported as %d', async (speedMps, reportedMps) => {
  const fixes = createFixEvents(0, 200, (timeS) => ({
    eastM: speedMps * timeS,
    speedMps: timeS < 50 ? speedMps : reportedMps,
  }));
  const track = await buildTrack([fixes], 'MEDIUM');
  expect(track.dwells).toEqual([]);
  expect(getLengthM(track)).toBeCloseTo(200 * speedMps, 0);
});

test('sees no dwell at 2 m/s with a poor accuracy and no speed', async () => {
  const fixes = createFixEvents(0, 200, (timeS) => ({
    eastM: 2 * timeS,
    accuracyM: 50,
    speedMps: null,
  }));
  expect((await buildTrack([fixes], 'MEDIUM')).dwells).toEqual([]);
});

test('keeps one dwell through a reflected signal and a speed spike', async () => {
  const getMotion = createHaltingMotion([[20, 60]]);
  const fixes = createFixEvents(0, 80, (timeS) => ({
    ...getMotion(timeS),
    ...(timeS >= 30 && timeS < 35 && { northM: 30 }),
    ...(timeS === 45 && { speedMps: 1.5 }),
  }));
  const track = await buildTrack([fixes], 'HIGH');
  expect(track.dwells).toMatchObject([
    { arrivalTime: getPlanarTime(20), departureTime: getPlanarTime(60) },
  ]);
  expect(getLengthM(track)).toBeLessThan(602);
});

test('estimates an arrival that fell in a gap', async () => {
  const haltedFixes = createFixEvents(50, 60, () => ({ eastM: 300, speedMps: 0 }));
  const { dwells } = await buildTrack([[...createFixEvents(0, 20), ...haltedFixes]], 'MEDIUM');
  expect(dwells).toMatchObject([{ arrivalTime: getPlanarTime(35) }]);
});

test('times a halt between fixes 5 s apart from their speeds', async () => {
  const fixes = range(0, 51, 5).map((timeS) => {
    const movingS = Math.min(0, timeS - 11) + Math.max(0, timeS - 39);
    const speedMps = Math.abs(movingS);
    return createFixEvent(timeS, { eastM: (movingS * speedMps) / 2, speedMps });
  });
  expect((await buildTrack([fixes], 'MEDIUM')).dwells).toMatchObject([
    { arrivalTime: getPlanarTime(11), departureTime: getPlanarTime(39) },
  ]);
});

test('allows for acceleration when the bus entered the gap slowly', async () => {
  const slowFixes = createFixEvents(0, 20, (timeS) => ({ eastM: 2 * timeS, speedMps: 2 }));
  const haltedFixes = createFixEvents(60, 70, () => ({ eastM: 228, speedMps: 0 }));
  const { dwells } = await buildTrack([[...slowFixes, ...haltedFixes]], 'MEDIUM');
  expect(dwells).toMatchObject([{ arrivalTime: getPlanarTime(47) }]);
});

test('keeps sparse fixes, and finds a dwell between two at one position', async () => {
  const fixes = [0, 500, 500, 1000].map((eastM, index) =>
    createFixEvent(60 * index, { eastM, accuracyM: null, speedMps: null, headingDeg: null })
  );
  const { waypoints, dwells } = await buildTrack([fixes], 'MEDIUM');
  expect(waypoints).toHaveLength(4);
  expect(dwells).toMatchObject([
    { arrivalTime: getPlanarTime(60), departureTime: getPlanarTime(120) },
  ]);
});

test('keeps a spur when the receiver repeats each position three times', async () => {
  const fixes = createFixEvents(0, 60, (timeS) => ({
    eastM: 300 - Math.abs(300 - 30 * Math.floor(timeS / 3)),
    speedMps: null,
    headingDeg: null,
  }));
  expect(getLengthM(await buildTrack([fixes], 'MEDIUM'))).toBeCloseTo(600, 0);
});

test('crosses the antimeridian', async () => {
  const getMotion = createHaltingMotion([[20, 40]]);
  const fixes = createFixEvents(0, 60, (timeS) => ({
    ...translatePoint({ lat: -16.8, lon: 180 }, getMotion(timeS).eastM - 200.5 + (timeS % 2), 0),
    speedMps: null,
  }));
  const track = await buildTrack([fixes], 'HIGH');
  expect(track.dwells).toHaveLength(1);
  expect(getLengthM(track)).toBeCloseTo(400, 0);
});

test('counts the fixes that it rejects', async () => {
  const badFixes = [
    createFixEvent(5),
    createFixEvent(6.5, { northM: 900 }),
    createFixEvent(7.5, { accuracyM: 80 }),
  ];
  const track = await buildTrack([[...createFixEvents(0, 5000), ...badFixes]], 'MEDIUM');
  expect(track.rejectedFixCount).toBe(3);
});

test.each(RESOLUTIONS)('measures simulated rides within 1.5 percent at %s', async (resolution) => {
  for (const line of createSampleTown().lines) {
    const { fixes, truth } = simulateRide(line);
    const track = await buildTrack([fixes], resolution);
    expect(Math.abs(getLengthM(track) / truth.distanceM - 1)).toBeLessThan(0.015);
    const hasDwell = (stop) =>
      track.dwells.some((dwell) => Math.abs(dwell.arrivalTime - stop.arrivalTime) <= 3000);
    expect(truth.stops.filter((stop) => stop.isServed !== hasDwell(stop))).toEqual([]);
  }
});
