import { applySharedNames, findStopAt } from '../../../core/network/queries.js';
import { getPlanarPoint } from '../../../dev/testing/createPlanarRoute.js';
import {
  getPlanarPosition,
  haltAt,
  startSurvey,
  tapAlong,
  tapAt,
} from '../../../dev/testing/planarRuns.js';

let survey;
beforeEach(async () => {
  survey = await startSurvey();
});

const addRunWithStop = (eastM, stop, fields) =>
  survey.addRun([tapAt(0), tapAt(eastM, 0, stop), tapAt(1000)], fields);

describe('grouping', () => {
  test('runs with different stops give one ordered stop list', async () => {
    const route = await survey.addRun(tapAlong(0, 400, 1200, 1600));
    await survey.addRun(tapAlong(0, 800, 1210, 1600));
    expect(await survey.listEastsM(route)).toEqual([0, 400, 800, 1205, 1600]);
  });

  test('the stop across the road is another stop, but a terminus is shared', async () => {
    await survey.addRun(tapAlong(0, 500, 1000));
    await survey.addRun([tapAt(1000, 10), tapAt(500, 10), tapAt(0, 10)], { direction: 'OUTBOUND' });
    const positions = (await survey.listStops()).map(getPlanarPosition);
    expect(positions.sort()).toEqual([
      [0, 5],
      [1000, 5],
      [500, 0],
      [500, 10],
    ]);
  });

  test('a bus that turned during a GPS outage is on the side on which it drives off', async () => {
    await survey.addRun(tapAlong(0, 500, 1000));
    await survey.addRun([tapAt(1000, 10), tapAt(520, 10), tapAt(0, 10)], { direction: 'OUTBOUND' });
    const tapAfterOutage = [500, 2, { waitS: 20, stop: {}, gap: 'OUTAGE' }];
    await survey.addRun([tapAt(-900), [-300, 0], tapAfterOutage, tapAt(-600, 10)], { name: '2' });
    expect((await survey.getStop(500, 0)).visits).toHaveLength(1);
    expect((await survey.getStop(520, 10)).visits).toHaveLength(2);
  });

  test('two lines share a stop, but not with the cross street or a parallel one', async () => {
    await survey.addRun(tapAlong(0, 500, 1000));
    await survey.addRun(tapAlong(-400, 512, 1400), { name: '2' });
    await survey.addRun([tapAt(520, -500), tapAt(520, 20), tapAt(520, 500)], { name: '3' });
    await survey.addRun([tapAt(-800, 70), tapAt(500, 70), tapAt(1800, 70)], { name: '4' });
    expect((await survey.getStop(500)).visits).toHaveLength(2);
    expect(await survey.listStops()).toHaveLength(11);
  });

  test('close stops that were tapped on one pass stay apart, matched by their order', async () => {
    const route = await survey.addRun(tapAlong(0, 500, 560, 1000));
    await survey.addRun(tapAlong(0, 536, 596, 1000));
    expect(await survey.listEastsM(route)).toEqual([0, 518, 578, 1000]);
  });

  test('a close stop that only one of many runs tapped is a stop of its own', async () => {
    const route = await survey.addRun(tapAlong(0, 500, 540, 1000));
    for (const eastM of [498, 502, 500, 500]) await addRunWithStop(eastM);
    expect(await survey.listEastsM(route)).toEqual([0, 500, 540, 1000]);
  });

  test('a second tap at a long stop does not divide the runs that tapped once', async () => {
    const route = await survey.addRun(tapAlong(0, 480, 530, 1000));
    for (const eastM of [485, 505, 525, 510]) await addRunWithStop(eastM);
    expect(await survey.listRunStops(route)).toHaveLength(3);
  });

  test('repeat runs tell apart the bays of two lines', async () => {
    for (let round = 0; round < 4; round++) {
      await addRunWithStop(500);
      await addRunWithStop(555, {}, { name: '2' });
    }
    expect(await survey.listStops()).toHaveLength(4);
  });

  test('equal typed names join taps that are otherwise too far apart', async () => {
    const route = await addRunWithStop(430, { manualName: 'École' });
    await addRunWithStop(570, { manualName: 'ecole' });
    expect(await survey.listRunStops(route)).toHaveLength(3);
  });

  test('the first and last stop of a loop are one, called at twice', async () => {
    const loop = [tapAt(0), tapAt(600), [600, 500], tapAt(300, 500), [0, 500], tapAt(0, 8)];
    const stops = await survey.listRunStops(await survey.addRun(loop, { direction: 'LOOP' }));
    expect(stops.map(({ id }) => stops.findIndex((stop) => stop.id === id))).toEqual([0, 1, 2, 0]);
  });

  test('a conflict copy does not count', async () => {
    const route = await survey.addRun(tapAlong(0, 1000));
    await survey.addRun(tapAlong(0, 500, 1000), { conflictOfRouteId: route.id });
    expect(await survey.listEastsM(route)).toEqual([0, 1000]);
  });

  test('a bus is at the known stop on its own side of the road', async () => {
    await survey.addRun(tapAlong(0, 500, 1000));
    const network = await survey.transitNetwork.getNetwork();
    const findStop = (eastM, headingDeg) =>
      findStopAt(network, { ...getPlanarPoint(eastM, 5), headingDeg });
    expect(findStop(520, 85)).toBe(await survey.getStop(500));
    expect([findStop(520, 270), findStop(600, 90)]).toEqual([null, null]);
  });
});

describe('position', () => {
  test('one distant halt hardly moves the mean', async () => {
    for (const eastM of [496, 500, 504, 560]) await addRunWithStop(eastM);
    const stop = await survey.getStop(500);
    expect(getPlanarPosition(stop)).toEqual([501, 0]);
    expect(stop).toMatchObject({ positionCount: 4, spreadM: 4 });
  });

  test('a late tap counts where the bus stopped', async () => {
    const route = await survey.addRun([
      tapAt(0),
      tapAt(500, 0, getPlanarPoint(560, 0)),
      tapAt(1000),
    ]);
    expect(await survey.listEastsM(route)).toEqual([0, 500, 1000]);
  });

  test('a position that the user gave on one run wins outright', async () => {
    for (const eastM of [490, 495]) await addRunWithStop(eastM);
    await addRunWithStop(520, { positionSource: 'MANUAL' });
    expect(await survey.getStop(500)).toMatchObject({
      ...getPlanarPoint(520, 0),
      positionCount: 0,
    });
  });

  test.each(['NETWORK', 'ESTIMATED'])(
    'a %s position is no evidence beside a measured one',
    async (positionSource) => {
      const route = await addRunWithStop(530, { positionSource });
      await addRunWithStop(530, { positionSource });
      await addRunWithStop(500);
      expect(await survey.listEastsM(route)).toEqual([0, 500, 1000]);
    }
  );
});

describe('name', () => {
  test('the commonest typed name beats a commoner street name', async () => {
    const geocodedName = 'Mill Road';
    for (const manualName of ['Library', 'library', 'Bank', null]) {
      await addRunWithStop(500, { manualName, geocodedName });
    }
    expect(await survey.getStop(500)).toMatchObject({ name: 'library', nameSource: 'MANUAL' });
  });

  test('a run shows its own typed name, else the shared one', async () => {
    const routes = [
      await addRunWithStop(500, { manualName: 'Bank' }),
      await addRunWithStop(500),
      await survey.addRun([tapAt(0), haltAt(500), tapAt(1000)]),
    ];
    await survey.transitNetwork.updateStop((await survey.getStop(500)).id, {
      manualName: 'Library',
    });
    const network = await survey.transitNetwork.getNetwork();
    const names = routes.map((route) => applySharedNames(network, route).stops[1].name);
    expect(names).toEqual(['Bank', 'Library', 'Stop 2']);
  });
});
