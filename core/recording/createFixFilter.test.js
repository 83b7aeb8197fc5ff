import { buildTrack } from './buildTrack.js';
import { getPlanarTime } from '../../dev/testing/createPlanarRoute.js';
import { createFixEvents, createHaltingMotion } from '../../dev/testing/rideEvents.js';
import { findOutages, getOffsetsM } from '../track/waypoints.js';

async function summarizeTrack(fixes) {
  const { waypoints, dwells } = await buildTrack([fixes], 'MEDIUM');
  const convertTime = (time) => (time - getPlanarTime(0)) / 1000;
  return {
    distanceM: Math.round(getOffsetsM(waypoints).at(-1)),
    dwells: dwells.map((dwell) => [dwell.arrivalTime, dwell.departureTime].map(convertTime)),
    outages: findOutages(waypoints).map((gap) => [gap.startTime, gap.endTime].map(convertTime)),
  };
}

describe('a position that is repeated while the bus drives on', () => {
  const freezeMotion =
    ([startS, endS], speedMps, getMotion = () => ({})) =>
    (timeS) =>
      timeS > startS && timeS < endS ? { eastM: 10 * startS, speedMps } : getMotion(timeS);

  test.each([
    [0, 140, 100],
    [null, 140, 100],
    [10, 140, 103],
    [0, 1900, 100],
  ])('is an outage, with speed %s until %d s', async (speedMps, endS, expectedStartS) => {
    const fixes = createFixEvents(0, 2500, freezeMotion([100, endS], speedMps));
    expect(await summarizeTrack(fixes)).toEqual({
      distanceM: 25000,
      dwells: [],
      outages: [[expectedStartS, endS]],
    });
  });

  test('is an outage when it ends at a stop', async () => {
    const getMotion = freezeMotion([100, 160], 0, createHaltingMotion([[160, 180]]));
    expect(await summarizeTrack(createFixEvents(0, 300, getMotion))).toEqual({
      distanceM: 2800,
      dwells: [[160, 180]],
      outages: [[100, 160]],
    });
  });
});

test.each([
  ['one wrong position', () => 400],
  ['wandering wrong positions', (timeS) => 300 + timeS],
])('a dwell with a repeated position survives 10 s of %s', async (_, getNorthM) => {
  const getMotion = createHaltingMotion([[100, 200]]);
  const fixes = createFixEvents(0, 300, (timeS) => ({
    ...getMotion(timeS),
    northM: timeS >= 150 && timeS < 160 ? getNorthM(timeS) : 0,
  }));
  expect(await summarizeTrack(fixes)).toEqual({
    distanceM: 2000,
    dwells: [[100, 200]],
    outages: [],
  });
});

describe('without reported speeds', () => {
  const createFixes = (startS, endS, fields) =>
    createFixEvents(startS, endS, () => ({ speedMps: null, ...fields }));

  test.each([1, 4, 20])(
    '%d first fixes 1.2 km away, before a gap of 22 s, are dropped',
    async (count) => {
      const fixes = [...createFixes(-21 - count, -22, { northM: 1200 }), ...createFixes(0, 100)];
      expect((await summarizeTrack(fixes)).distanceM).toBe(1000);
    }
  );

  test('first fixes before an ordinary outage are kept', async () => {
    expect((await summarizeTrack([...createFixes(0, 3), ...createFixes(60, 100)])).distanceM).toBe(
      1000
    );
  });

  test('one fix 900 m to the side among fixes 30 s apart is dropped', async () => {
    const fixes = createFixes(0, 600).with(300, createFixes(300, 300, { northM: 900 })[0]);
    const sparseFixes = fixes.filter((_, timeS) => timeS % 30 === 0);
    expect((await summarizeTrack(sparseFixes)).distanceM).toBe(6000);
  });
});
