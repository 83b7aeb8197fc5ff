import { listRemedies } from '../../../core/network/flags.js';
import { listStopPatterns } from '../../../core/network/queries.js';
import {
  getPlanarPosition,
  startSurvey,
  tapAlong,
  tapAt,
} from '../../../dev/testing/planarRuns.js';

const MAIN_ROAD = tapAlong(0, 1000, 2000, 3000);
const DIVERSION = [
  tapAt(0),
  tapAt(1000),
  [1200, 0],
  [1200, 600],
  tapAt(2000, 600),
  [2600, 600],
  [2600, 0],
  tapAt(3000),
];

let survey;
let mainRoute;
beforeEach(async () => {
  survey = await startSurvey();
  mainRoute = await survey.addRun(MAIN_ROAD);
  await survey.addRun(MAIN_ROAD);
});

test('names that differ in case, accents or spacing are one line, per service type', async () => {
  await survey.addRun(MAIN_ROAD, { name: '15  BÉLMONT' });
  await survey.addRun(MAIN_ROAD, { serviceType: 'SCHOOL', direction: null, session: 'AM' });
  const lines = await survey.listLines();
  expect(lines.map(({ name, runs }) => [name, runs.length])).toEqual([
    ['15 Belmont', 3],
    ['15 Belmont', 1],
  ]);
});

test('a second run in another spelling does not rename its line', async () => {
  for (const name of ['27 Infirmary', '27 infirmary']) await survey.addRun(MAIN_ROAD, { name });
  expect((await survey.listLines()).map(({ name }) => name)).toContain('27 Infirmary');
});

test('the lines at a stop are in the order of their numbers', async () => {
  await survey.addRun(MAIN_ROAD, { name: '7 Mill' });
  const calls = listStopPatterns(await survey.transitNetwork.getNetwork(), await survey.getStop(0));
  expect(calls.map(({ line }) => line.name)).toEqual(['7 Mill', '15 Belmont']);
});

test('a run that goes the other way is flagged until its direction is changed', async () => {
  const route = await survey.addRun(tapAlong(3000, 1500, 0));
  const run = await survey.getRun(route);
  expect(run).toMatchObject({ status: 'FLAGGED', flag: 'OPPOSITE', patternId: null });
  expect(listRemedies(run)).toEqual(['REVERSE', 'BRANCH', 'EXCLUDE']);
  expect(await survey.listEastsM(mainRoute)).toEqual([0, 1000, 2000, 3000]);

  await survey.transitNetwork.reverseRun(route.id);
  expect(await survey.getRun(route)).toMatchObject({ status: 'COUNTED', direction: 'OUTBOUND' });
});

test('of two opposite runs, the one that repeats the other direction is flagged', async () => {
  const wrongRoute = await survey.addRun(MAIN_ROAD, { direction: 'OUTBOUND' });
  const route = await survey.addRun(tapAlong(3000, 1500, 0), { direction: 'OUTBOUND' });
  expect(await survey.getRun(wrongRoute)).toMatchObject({ flag: 'OPPOSITE' });
  expect(await survey.getRun(route)).toMatchObject({ flag: null });
});

test('a run along other roads becomes a branch, which later runs join without taking over', async () => {
  const route = await survey.addRun(DIVERSION);
  expect(await survey.getRun(route)).toMatchObject({ flag: 'OTHER_ROADS' });

  await survey.transitNetwork.setRunOverride(route.id, 'BRANCH');
  await survey.addRun(DIVERSION);
  await survey.addRun(DIVERSION);
  const [{ patterns }] = await survey.listLines();
  expect(patterns.map(({ isBranch, runs }) => [isBranch, runs.length])).toEqual([
    [false, 2],
    [true, 3],
  ]);
  expect(patterns[1].stops[1].stopId).toBe(patterns[0].stops[1].stopId);
});

test('a run that forks off before the terminus is flagged', async () => {
  const route = await survey.addRun([tapAt(0), tapAt(1000), tapAt(2000), tapAt(2000, 1000)]);
  expect(await survey.getRun(route)).toMatchObject({ flag: 'OTHER_ROADS' });
});

test('a recording that also holds the trip back is flagged', async () => {
  const route = await survey.addRun([...MAIN_ROAD, [3000, 10], tapAt(2000, 10), tapAt(1000, 10)]);
  expect(await survey.getRun(route)).toMatchObject({ flag: 'OTHER_ROADS' });
});

test.each([
  ['covers only part of the line', tapAlong(1000, 2000)],
  [
    'has no stops',
    [
      [0, 0],
      [3000, 0],
    ],
  ],
  ['drives on to the depot', [...MAIN_ROAD, [3000, 2000]]],
  ['goes round one block', [tapAt(0), [1400, 0], [1400, 90], [1550, 90], [1550, 0], tapAt(3000)]],
])('a run that %s counts', async (_description, corners) => {
  expect(await survey.getRun(await survey.addRun(corners))).toMatchObject({ status: 'COUNTED' });
  expect((await survey.getRun(mainRoute)).itinerary.distanceM).toBe(3000);
});

test.each(['OUTAGE', 'PAUSE'])('a corner that is cut by an %s is no other road', async (gap) => {
  const fields = { name: 'Corner' };
  await survey.addRun([tapAt(0), [2000, 0], tapAt(2000, 2000)], fields);
  const route = await survey.addRun(
    [tapAt(0), [1200, 0], [2000, 800, { gap }], tapAt(2000, 2000)],
    fields
  );
  expect(await survey.getRun(route)).toMatchObject({ status: 'COUNTED' });
});

test('a short outage does not excuse a long diversion', async () => {
  const route = await survey.addRun(DIVERSION.with(3, [1200, 600, { gap: 'OUTAGE' }]));
  expect(await survey.getRun(route)).toMatchObject({ flag: 'OTHER_ROADS' });
});

test('the path follows the run that has stops, not the one that drove on to the depot', async () => {
  const fields = { name: 'Fork' };
  const route = await survey.addRun([...MAIN_ROAD, [4000, 0]], fields);
  await survey.addRun([...MAIN_ROAD, tapAt(3000, 1500)], fields);
  const { path } = await survey.loadDetails(route);
  expect(getPlanarPosition(path.at(-1))).toEqual([3000, 1500]);
  expect(path.filter((point) => getPlanarPosition(point)[0] > 3000)).toEqual([]);
});

test('the path reaches the stops that only a longer run has', async () => {
  await survey.addRun(tapAlong(-800, 0, 1000, 3000, 3700));
  const { stops, path } = await survey.loadDetails(mainRoute);
  expect(stops.map(({ offsetM }) => offsetM)).toEqual(
    [0, 800, 1800, 2800, 3800, 4500].map((offsetM) => expect.closeTo(offsetM, -1))
  );
  expect([path[0], path.at(-1)].map(getPlanarPosition)).toEqual([
    [-800, 0],
    [3700, 0],
  ]);
});

test('a run that is left out adds no stop and moves none, until it is put back', async () => {
  const route = await survey.addRun(tapAlong(0, 500, 1012, 3000));
  await survey.transitNetwork.setRunOverride(route.id, 'EXCLUDED');
  expect(await survey.listEastsM(mainRoute)).toEqual([0, 1000, 2000, 3000]);

  await survey.transitNetwork.setRunOverride(route.id, null);
  expect(await survey.listEastsM(mainRoute)).toEqual([0, 500, 1003, 2000, 3000]);
});

test('a stop that is removed from a line stays off it, and stays in its run', async () => {
  const route = await survey.addRun(tapAlong(0, 500, 1000, 3000));
  const { patternId } = await survey.getRun(route);
  const { id: stopId } = await survey.getStop(500);
  await survey.transitNetwork.setStopRemoved(patternId, stopId, true);
  await survey.addRun(tapAlong(0, 510, 3000));
  expect(await survey.listEastsM(route)).toEqual([0, 1000, 2000, 3000]);
  expect(survey.routes.getRoute(route.id)).toBe(route);

  await survey.transitNetwork.setStopRemoved(patternId, stopId, false);
  expect(await survey.listEastsM(route)).toEqual([0, 505, 1000, 2000, 3000]);
});
