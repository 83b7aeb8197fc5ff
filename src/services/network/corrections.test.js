import { hasStopConflict } from '../../../core/network/openConflicts.js';
import { listFieldConflicts } from '../../../core/sync/fieldConflicts.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncServer } from '../../../dev/testing/createSyncServer.js';
import { createSurvey, startSurvey, tapAlong, tapAt } from '../../../dev/testing/planarRuns.js';

const MAIN_CORNERS = tapAlong(0, 600, 1200, 1800);
const BRANCH_CORNERS = [tapAt(0), tapAt(600), tapAt(600, 900), tapAt(1800, 900), tapAt(1800)];

async function startTwoDevices() {
  const server = createSyncServer();
  const devices = [await createSyncDevice(server), await createSyncDevice(server)];
  for (const device of devices) await device.signIn('surveyor');
  async function syncAll(deviceIndexes = [0, 1, 0]) {
    for (const index of deviceIndexes) await devices[index].sync();
  }
  return { devices, surveys: devices.map(({ services }) => createSurvey(services)), syncAll };
}

test('a stop is marked as changed on two devices only if its form offers a choice', async () => {
  const { surveys, syncAll } = await startTwoDevices();
  await surveys[0].addRun(tapAlong(0, 250, 500, 1500));
  await syncAll();
  for (const [index, { getStop, transitNetwork }] of surveys.entries()) {
    await transitNetwork.mergeStops((await getStop(500 * index)).id, (await getStop(250)).id);
    await transitNetwork.updateStop((await getStop(1500)).id, { code: `C${index}` });
  }
  await syncAll();
  const stops = (await surveys[0].listStops()).filter(hasStopConflict);
  expect(stops).toEqual([await surveys[0].getStop(1500)]);
});

test.each([600, 1000])(
  'a line calls once at two merged neighbours, of which most runs tapped the one at %d m',
  async (eastM) => {
    const survey = await startSurvey();
    await survey.addRun(tapAlong(0, 600, 1000, 1800));
    for (let index = 0; index < 3; index++) await survey.addRun(tapAlong(0, eastM, 1800));
    const route = await survey.addRun(tapAlong(0, 1800));
    const [firstStop, secondStop] = [await survey.getStop(600), await survey.getStop(1000)];
    await survey.transitNetwork.mergeStops(firstStop.id, secondStop.id);

    const { stops, runs } = await survey.loadDetails(route);
    expect(stops).toHaveLength(3);
    expect(Math.abs(stops[1].offsetM - eastM)).toBeLessThan(20);
    expect(runs.flatMap(({ visits }) => visits)).not.toContain(null);
  }
);

test('a line still calls once at two merged neighbours after a visit is split off', async () => {
  const survey = await startSurvey();
  const route = await survey.addRun(tapAlong(0, 600, 1000, 1800));
  await survey.addRun(tapAlong(0, 1030, 1800));
  const { id } = await survey.getStop(600);
  await survey.transitNetwork.mergeStops(id, (await survey.getStop(1000)).id);
  const { visits } = (await survey.listStops()).find((stop) => stop.id === id);
  await survey.transitNetwork.splitStop(id, [visits.at(-1).key]);

  const stopIds = (await survey.listRunStops(route)).map((stop) => stop.id);
  expect(stopIds).toHaveLength(4);
  expect(stopIds.filter((stopId) => stopId === id)).toHaveLength(1);
});

test('a line keeps its id and service when an older one is renamed into it', async () => {
  const { transitNetwork, ...survey } = await startSurvey();
  const lineIds = [];
  for (const name of ['15 Belmnot', '15 Belmont']) {
    const { lineId, patternId } = await survey.getRun(await survey.addRun(MAIN_CORNERS, { name }));
    await transitNetwork.updateService(patternId, { headsign: `To ${name}` });
    await survey.clock.advance(1000);
    lineIds.push(lineId);
  }
  await transitNetwork.renameLine(lineIds[0], '15 Belmont');
  expect(await survey.listLines()).toMatchObject([
    { id: lineIds[1], fields: { headsigns: { INBOUND: 'To 15 Belmont' } } },
  ]);
});

test('one choice settles every run of a line that two devices renamed, and can be undone', async () => {
  const { devices, surveys, syncAll } = await startTwoDevices();
  const routes = [];
  for (let index = 0; index < 4; index++) routes.push(await surveys[0].addRun(MAIN_CORNERS));
  await syncAll();
  for (const [index, { clock, getRun, transitNetwork }] of surveys.entries()) {
    await clock.advance(1000 * index);
    await transitNetwork.renameLine((await getRun(routes[0])).lineId, `Line ${index}`);
    await devices[index].updateStop(routes[3].id, 0, { notes: `Note ${index}` });
  }
  // The later edit makes this run's name conflict fall the other way.
  await surveys[0].clock.advance(5000);
  await devices[0].updateStop(routes[1].id, 0, { notes: 'Shelter' });
  await syncAll();
  const listCopies = () => devices[0].listRoutes().filter((route) => route.conflictOfRouteId);
  const copy = listCopies().find((route) => route.conflictOfRouteId === routes[0].id);

  const edit = await surveys[0].sync.combineConflictCopy(copy.id, { name: 'copy' });
  const names = routes.map(({ id }) => devices[0].getRoute(id).name);
  expect(names).toEqual(['Line 0', 'Line 0', 'Line 0', 'Line 1']);
  expect(listCopies()).toMatchObject([{ conflictOfRouteId: routes[3].id }]);
  await surveys[0].editor.undoEdit(edit);
  expect(listCopies()).toHaveLength(4);
});

describe('a branch', () => {
  let survey, routes;
  const expectBranch = async (runCount) => {
    const [{ patterns, fields }] = await survey.listLines();
    expect(patterns.map(({ runs }) => runs.length)).toEqual([3, runCount]);
    expect(fields.headsigns).toEqual({ [patterns[1].id.replace(/^\w+-/, '')]: 'Hospital' });
  };

  beforeEach(async () => {
    survey = await startSurvey();
    for (let index = 0; index < 3; index++) await survey.addRun(MAIN_CORNERS);
    routes = [await survey.addRun(BRANCH_CORNERS)];
    await survey.transitNetwork.setRunOverride(routes[0].id, 'BRANCH');
    const { patternId } = await survey.getRun(routes[0]);
    await survey.transitNetwork.updateService(patternId, { headsign: 'Hospital' });
    routes.push(await survey.addRun(BRANCH_CORNERS), await survey.addRun(BRANCH_CORNERS));
  });

  test('keeps its other runs and its service when its first run is left out', async () => {
    const edit = await survey.transitNetwork.setRunOverride(routes[0].id, 'EXCLUDED');
    await expectBranch(2);
    await survey.editor.undoEdit(edit);
    await expectBranch(3);
    await survey.transitNetwork.setRunOverride(routes[0].id, 'EXCLUDED');
    await survey.transitNetwork.setRunOverride(routes[0].id, null);
    await expectBranch(3);
  });

  test('keeps them when its first runs are deleted', async () => {
    await survey.editor.deleteRoutes([routes[0].id, routes[1].id]);
    await expectBranch(1);
  });
});

describe.each([
  ['the renaming device', [0, 1, 0]],
  ['the other device', [1, 0, 1]],
])('when %s syncs first, a renamed line keeps its id and service', (_name, syncOrder) => {
  let devices, surveys, syncAll, lineId;
  async function expectLine(name) {
    for (const survey of surveys) {
      expect((await survey.listLines()).find((line) => line.name === name)).toMatchObject({
        id: lineId,
        fields: { headsigns: { INBOUND: 'Centre' } },
      });
    }
  }

  beforeEach(async () => {
    ({ devices, surveys, syncAll } = await startTwoDevices());
    const run = await surveys[0].getRun(await surveys[0].addRun(MAIN_CORNERS));
    await syncAll([0, 1]);
    ({ lineId } = run);
    await surveys[0].transitNetwork.updateService(run.patternId, { headsign: 'Centre' });
    await surveys[0].transitNetwork.renameLine(lineId, '16 Front');
    await surveys[1].clock.advance(1000);
  });

  test('if the other exported it, also once a new line takes the old name', async () => {
    await surveys[1].transitNetwork.pinIds({ lineIds: [lineId] });
    await syncAll(syncOrder);
    await expectLine('16 Front');

    for (const hour of [8, 9]) await surveys[0].addRun(MAIN_CORNERS, { hour });
    await syncAll([0, 1]);
    await expectLine('16 Front');
  });

  test('if the other renamed it too, whichever name is then chosen', async () => {
    await surveys[1].transitNetwork.renameLine(lineId, '17 Quay');
    await syncAll(syncOrder);
    await expectLine('17 Quay');

    const copy = devices[0].listRoutes().find(({ conflictOfRouteId }) => conflictOfRouteId);
    await surveys[0].sync.combineConflictCopy(copy.id, { name: 'copy' });
    await syncAll([0, 1]);
    await expectLine('16 Front');

    await surveys[0].transitNetwork.renameLine(lineId, '18 Mill');
    const [{ records }] = await surveys[0].listLines();
    expect(records.flatMap(listFieldConflicts)).toEqual([]);
  });
});
