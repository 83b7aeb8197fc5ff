import { sum } from 'es-toolkit';

import { computeRunningTimes, filterRuns } from '../../../core/network/runningTimes.js';
import { relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import {
  createSurvey,
  haltAt,
  startSurvey,
  tapAlong,
  tapAt,
} from '../../../dev/testing/planarRuns.js';

let survey;
beforeEach(async () => {
  survey = await startSurvey();
});

/** Resolves to [arrivalS, departureS] since the start of `route`, or null, for each pattern stop. */
async function listVisitTimesS(route) {
  const { visits } = (await survey.loadDetails(route)).runs.find(
    (run) => run.route.id === route.id
  );
  const getElapsedS = (time) => Math.round((time - route.startedAt) / 1000);
  return visits.map((visit) => visit && [visit.arrivalTime, visit.departureTime].map(getElapsedS));
}

async function loadTimes(route) {
  const { runs, stops } = await survey.loadDetails(route);
  return computeRunningTimes(runs, stops);
}

describe('an untapped visit', () => {
  beforeEach(() => survey.addRun(tapAlong(0, 500, 1000, 1500)));

  test('takes the dwell at the stop, else the time of passing it', async () => {
    const route = await survey.addRun([haltAt(0), haltAt(510), haltAt(850), [1500, 0]]);
    expect(await listVisitTimesS(route)).toEqual([
      [0, 20],
      [71, 91],
      [160, 160],
      [210, 210],
    ]);
    const { stops } = await loadTimes(route);
    expect(stops.map(({ stoppedCount }) => stoppedCount)).toEqual([2, 2, 1, 1]);
  });

  test('spans a queue at the stop', async () => {
    const route = await survey.addRun([[0, 0], haltAt(480), haltAt(500), [1500, 0]]);
    expect((await listVisitTimesS(route))[1]).toEqual([48, 90]);
  });

  test.each(['PAUSE', 'OUTAGE'])('is unknown inside an %s', async (gap) => {
    const route = await survey.addRun([
      [0, 0],
      [300, 0],
      [800, 0, { gap }],
      [1500, 0],
    ]);
    expect(await listVisitTimesS(route)).toEqual([[0, 0], null, [100, 100], [150, 150]]);
  });

  test('is missing where the run had not started or had finished', async () => {
    const route = await survey.addRun([
      [540, 0],
      [1450, 0],
    ]);
    expect(await listVisitTimesS(route)).toEqual([null, null, [46, 46], null]);
  });

  test('is missing where the bus went round the block', async () => {
    const route = await survey.addRun([
      [0, 0],
      [420, 0],
      [420, 70],
      [580, 70],
      [580, 0],
      [1500, 0],
    ]);
    expect((await listVisitTimesS(route)).map(Boolean)).toEqual([true, false, true, true]);
  });

  test('is listed for a flagged run at the stops that it passed', async () => {
    await survey.addRun(tapAlong(0, 500, 1000, 1500));
    const route = await survey.addRun([
      [0, 0],
      [700, 0],
      [700, 1500],
    ]);
    expect(await survey.getRun(route)).toMatchObject({ flag: 'OTHER_ROADS' });
    const visits = await survey.transitNetwork.loadRunVisits(route.id);
    const expectedStops = [await survey.getStop(0), await survey.getStop(500)];
    expect(visits.map(({ stopId }) => stopId)).toEqual(expectedStops.map(({ id }) => id));
  });
});

test.each([
  [500, 95],
  [200, 40],
])(
  'with stops %d m apart, a visit with a second halt 45 m on ends at %d s',
  async (spacingM, expectedS) => {
    await survey.addRun(tapAlong(0, spacingM, 2 * spacingM));
    const halts = [haltAt(spacingM), haltAt(spacingM + 45)];
    const route = await survey.addRun([[0, 0], ...halts, [2 * spacingM, 0]]);
    expect((await listVisitTimesS(route))[1]).toEqual([spacingM / 10, expectedS]);
  }
);

test('a bus that only halts on another street near the terminus does not visit it', async () => {
  for (let round = 0; round < 2; round++) await survey.addRun(tapAlong(0, 1000, 3000));
  const route = await survey.addRun([[3600, 70], haltAt(3000, 70), [2950, 70], [2950, 900]]);
  expect(await survey.transitNetwork.loadRunVisits(route.id)).toEqual([]);
});

test('a bus that crosses the line at a stop does not visit it', async () => {
  for (let round = 0; round < 2; round++) await survey.addRun(tapAlong(0, 2000, 3000));
  const route = await survey.addRun([
    [2010, -600],
    [2010, 600],
  ]);
  expect(await survey.transitNetwork.loadRunVisits(route.id)).toEqual([]);
});

test('a spur times each side of the road on its own pass', async () => {
  await survey.addRun([tapAt(0), tapAt(500), [1000, 0], [1000, 10], tapAt(500, 10), tapAt(0, 10)]);
  const route = await survey.addRun([
    [0, 0],
    [1000, 0],
    [1000, 10],
    [0, 10],
  ]);
  expect(await listVisitTimesS(route)).toEqual([
    [0, 0],
    [50, 50],
    [151, 151],
    [201, 201],
  ]);
});

test('a stop that the line passes twice is timed on the pass that serves it', async () => {
  const createCorners = (visit) => [
    visit(0, 0),
    [1000, 0],
    [1000, 300],
    [200, 300],
    [200, 0],
    visit(600, 0),
    visit(1500, 0),
  ];
  await survey.addRun(createCorners(tapAt));
  const route = await survey.addRun(createCorners((...position) => position));
  expect(await listVisitTimesS(route)).toEqual([
    [0, 0],
    [280, 280],
    [370, 370],
  ]);
});

describe('running times', () => {
  test('a leg is departure to departure, and to arrival at the last stop', async () => {
    const { runs } = await loadTimes(await survey.addRun(tapAlong(0, 500, 1000)));
    expect(runs[0].cells).toMatchObject([
      { legS: null, elapsedS: 0, waitS: 20 },
      { legS: 70, elapsedS: 70 },
      { legS: 50, elapsedS: 120 },
    ]);
  });

  test('typical legs add up to the median of the complete runs', async () => {
    const createCorners = (delayedIndex) =>
      [0, 1, 2, 3].flatMap((index) => [
        tapAt(500 * index),
        ...(index === delayedIndex ? [haltAt(500 * index + 240, 0, 100)] : []),
      ]);
    for (const index of [0, 1, 2]) await survey.addRun(createCorners(index));
    const times = await loadTimes(await survey.addRun(tapAlong(500, 1000, 1500)));
    expect(times).toMatchObject({ typicalTotalS: 290, completeRunCount: 3 });
    expect(times.stops[1]).toMatchObject({ typicalLegS: 107, minLegS: 70, maxLegS: 170 });
    expect(sum(times.stops.map(({ typicalLegS }) => typicalLegS))).toBe(290);
  });

  test('a typical leg stays within its range', async () => {
    for (const haltEastM of [740, 1240, 1740]) {
      const corners = [...tapAlong(0, 500, 1000, 1500, 2000), haltAt(haltEastM, 0, 90)];
      await survey.addRun(corners.sort(([firstM], [secondM]) => firstM - secondM));
    }
    const times = await loadTimes((await survey.listLines())[0].runs[0].route);
    expect(times.stops[1]).toMatchObject({ typicalLegS: 70, minLegS: 70, maxLegS: 70 });
    expect(sum(times.stops.map(({ typicalLegS }) => typicalLegS))).toBe(times.typicalTotalS);
  });

  test('a leg that holds a pause is left out, and its typical time follows from its length', async () => {
    const route = await survey.addRun([
      tapAt(0),
      tapAt(500),
      [600, 0],
      [700, 0, { gap: 'PAUSE' }],
      tapAt(1000),
    ]);
    const times = await loadTimes(route);
    expect(times.runs[0]).toMatchObject({
      totalS: null,
      cells: [{}, { legS: 70 }, { legS: null }],
    });
    expect(times.stops[2]).toMatchObject({ typicalLegS: null, typicalElapsedS: 70 + 56 });
  });

  test('passengers on board follow the counts of the runs that have any', async () => {
    await survey.addRun(tapAlong(0, 500, 1000));
    const counts = { boardingCount: 2, alightingCount: 3 };
    const route = await survey.addRun([
      tapAt(0, 0, { boardingCount: 5 }),
      tapAt(500, 0, counts),
      tapAt(1000),
    ]);
    const { runs } = await loadTimes(route);
    expect(runs.map(({ cells }) => cells.map(({ load }) => load))).toEqual([
      [null, null, null],
      [5, 4, 4],
    ]);
  });

  test('runs are filtered by their own local day and time', async () => {
    // 07:42 UTC on Thursday; then 23:42 UTC on Friday, which is 01:42 on Saturday at UTC+2.
    const weekdayRoute = await survey.addRun(tapAlong(0, 1000));
    const nightRoute = await survey.addRun(tapAlong(0, 1000), { hour: 40, utcOffsetMinutes: 120 });
    const { runs } = await survey.loadDetails(weekdayRoute);
    const listRoutes = (filter) => filterRuns(runs, filter).map(({ route }) => route);
    expect(listRoutes({ dayTypes: ['SATURDAY'] })).toEqual([nightRoute]);
    expect(listRoutes({ startMinute: 7 * 60, endMinute: 9 * 60 })).toEqual([weekdayRoute]);
    expect(listRoutes({ startMinute: 22 * 60, endMinute: 5 * 60 })).toEqual([nightRoute]);
  });
});

test('the visits to a stop need the tracks of only those runs that did not record it', async () => {
  const survey = await startSurvey();
  const tappedRoute = await survey.addRun([tapAt(0), tapAt(600), haltAt(1200), tapAt(1800)]);
  const untappedRoute = await survey.addRun([tapAt(0), haltAt(600), tapAt(1200), tapAt(1800)]);
  const stop = await survey.getStop(600);
  const loadTracks = jest.spyOn(survey.database, 'loadTracks');

  expect(await survey.transitNetwork.loadStopVisits(stop.id)).toMatchObject([
    { route: { id: untappedRoute.id }, routeStopId: null, hasStopped: true },
    { route: { id: tappedRoute.id }, routeStopId: tappedRoute.stops[1].id },
  ]);
  expect(loadTracks.mock.calls.map(([route]) => route.id)).toEqual([untappedRoute.id]);
});

describe('the tracks that time a line', () => {
  let routes;

  beforeEach(async () => {
    await survey.addRun(tapAlong(0, 600, 1200));
    routes = [];
    while (routes.length < 4) {
      routes.push(await survey.addRun([tapAt(0), haltAt(600), tapAt(1200)]));
    }
    survey = createSurvey(await relaunchTestDevice(survey));
  });

  test('are read together', async () => {
    const multiGet = jest.spyOn(survey.keyValueStore, 'multiGet');
    await survey.loadDetails(routes[0]);
    const keys = routes.map(({ rawTrackId }) => expect.stringContaining(rawTrackId));
    expect(multiGet).toHaveBeenCalledWith(keys);
  });

  test('time the other runs if one of them is corrupt', async () => {
    survey.keyValueStore.entries.set(`track:${routes[1].rawTrackId}:0:1`, 'corrupt');
    const { runs, missingTrackCount } = await survey.loadDetails(routes[0]);
    expect(runs.map(({ visits }) => visits[1] !== null)).toEqual([true, true, false, true, true]);
    expect(missingTrackCount).toBe(1);
  });
});
