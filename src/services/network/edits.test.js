import { getSharedStop } from '../../../core/network/queries.js';
import {
  listCombinedConflicts,
  resolveCombinedConflict,
} from '../../../core/network/recordGroups.js';
import { getPlanarPoint } from '../../../dev/testing/createPlanarRoute.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncServer } from '../../../dev/testing/createSyncServer.js';
import { relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createSurvey, startSurvey, tapAlong, tapAt } from '../../../dev/testing/planarRuns.js';
import { networkAtom } from '../../state/networkAtoms.js';
import { sharedStopRecordsAtom } from '../../state/selectors.js';

const listIds = async (survey, route) => (await survey.listRunStops(route)).map(({ id }) => id);
const listVisitKeys = (stop, route) =>
  stop.visits.filter(({ routeId }) => routeId === route.id).map(({ key }) => key);

async function pinAll(survey) {
  const { stopsById, linesById } = await survey.transitNetwork.getNetwork();
  await survey.transitNetwork.pinIds({
    stopIds: [...stopsById.keys()],
    lineIds: [...linesById.keys()],
  });
}

describe('on one device', () => {
  let survey;
  let transitNetwork;
  beforeEach(async () => {
    survey = await startSurvey();
    ({ transitNetwork } = survey);
  });

  test('editing a shared stop writes one record and no route, and survives a kill', async () => {
    const route = await survey.addRun(tapAlong(0, 500, 1000));
    await survey.addRun(tapAlong(0, 510, 1000));
    const manualPosition = getPlanarPoint(490, -6);
    const changes = { manualName: ' Mill  Road ', manualPosition, code: '0042', notes: 'Shelter' };
    await transitNetwork.updateStop((await survey.getStop(500)).id, changes);
    expect(survey.store.get(sharedStopRecordsAtom).size).toBe(1);
    expect(survey.routes.getRoute(route.id)).toBe(route);

    const stop = await createSurvey(await relaunchTestDevice(survey)).getStop(500);
    expect(stop).toMatchObject({
      name: 'Mill Road',
      code: '0042',
      notes: 'Shelter',
      ...manualPosition,
    });
  });

  test('a merge holds when runs are added, keeps both ids valid, and can be undone', async () => {
    const route = await survey.addRun(tapAlong(0, 400, 1000));
    await survey.addRun(tapAlong(0, 560, 1000));
    const [kept, merged] = [await survey.getStop(400), await survey.getStop(560)];
    await transitNetwork.updateStop(merged.id, { code: '7' });
    const edit = await transitNetwork.mergeStops(kept.id, merged.id);
    await survey.addRun(tapAlong(0, 400, 560, 1000));
    const stop = getSharedStop(await transitNetwork.getNetwork(), merged.id);
    expect(stop).toMatchObject({ id: kept.id, code: '7' });
    expect(stop.visits).toHaveLength(4);
    expect(await listIds(survey, route)).toHaveLength(3);

    await survey.editor.undoEdit(edit);
    expect((await listIds(survey, route)).slice(1, 3)).toEqual([kept.id, merged.id]);
  });

  test('a double tap on Merge is refused with its reason', async () => {
    await survey.addRun(tapAlong(0, 400, 560, 1000));
    const ids = [(await survey.getStop(400)).id, (await survey.getStop(560)).id];
    const [, second] = await Promise.allSettled(
      [1, 2].map(() => transitNetwork.mergeStops(...ids))
    );
    expect(second.reason.details.reason).toBe('These are already one stop.');
  });

  test('a split holds when runs are added, and can be undone', async () => {
    const route = await survey.addRun(tapAlong(0, 500, 1000));
    const otherRoute = await survey.addRun(tapAlong(0, 540, 1000));
    const stop = await survey.getStop(520);
    const edit = await transitNetwork.splitStop(stop.id, listVisitKeys(stop, otherRoute));
    await survey.addRun(tapAlong(0, 544, 1000));
    await survey.addRun(tapAlong(0, 496, 1000));
    expect(await survey.listEastsM(route)).toEqual([0, 498, 542, 1000]);
    expect((await survey.getStop(498)).id).toBe(stop.id);

    await survey.editor.undoEdit(edit);
    expect(await survey.listEastsM(route)).toEqual([0, 520, 1000]);
  });

  test('the visit that gave a stop its id can be split off', async () => {
    const route = await survey.addRun(tapAlong(0, 500, 1000));
    await survey.addRun(tapAlong(0, 500, 1000), { name: '2' });
    const stop = await survey.getStop(500);
    await transitNetwork.splitStop(stop.id, listVisitKeys(stop, route));
    expect(await survey.listStops()).toHaveLength(4);
    expect(await listIds(survey, route)).not.toContain(stop.id);
  });

  test('splitting a merged stop brings back the other with its id and name', async () => {
    await survey.addRun(tapAlong(0, 400, 1000));
    const route = await survey.addRun(tapAlong(0, 560, 1000));
    const [kept, merged] = [await survey.getStop(400), await survey.getStop(560)];
    await transitNetwork.updateStop(merged.id, { manualName: 'Bank' });
    await transitNetwork.mergeStops(kept.id, merged.id);
    await transitNetwork.splitStop(kept.id, listVisitKeys(merged, route));
    expect(await survey.getStop(560)).toMatchObject({ id: merged.id, name: 'Bank' });
    expect(await survey.getStop(400)).toMatchObject({ id: kept.id, nameSource: 'FALLBACK' });
  });

  test('pinned ids survive new runs, repairs, renaming and deleting the first run', async () => {
    const firstRoute = await survey.addRun(tapAlong(0, 500, 1000));
    await pinAll(survey);
    const [ids, [line]] = [await listIds(survey, firstRoute), await survey.listLines()];

    const route = await survey.addRun(tapAlong(10, 530, 990), { hour: -5 });
    await survey.editor.alignStops(route.id);
    await transitNetwork.renameLine(line.id, '16 Belmont');
    await survey.routes.deleteRoute(firstRoute.id);
    expect(await listIds(survey, route)).toEqual(ids);
    expect(await survey.listLines()).toMatchObject([{ id: line.id, name: '16 Belmont' }]);
  });

  test('a pinned stop keeps its id when its only visit is corrected by 200 m', async () => {
    const route = await survey.addRun(tapAlong(0, 500, 1000));
    await pinAll(survey);
    const ids = await listIds(survey, route);
    await survey.editor.updateStop(route.id, route.stops[1].id, getPlanarPoint(700, 0));
    expect(await survey.listEastsM(route)).toEqual([0, 700, 1000]);
    expect(await listIds(survey, route)).toEqual(ids);
  });

  test('an id does not follow one visit that is moved away from the others', async () => {
    const route = await survey.addRun(tapAlong(0, 500, 1000));
    await survey.addRun(tapAlong(0, 505, 1000));
    await pinAll(survey);
    const { id } = await survey.getStop(500);
    await survey.editor.updateStop(route.id, route.stops[1].id, getPlanarPoint(750, 0));
    expect((await survey.getStop(500)).id).toBe(id);
    expect((await survey.getStop(750)).id).not.toBe(id);
  });

  test('the record of a deleted stop does not pass to its neighbour', async () => {
    const route = await survey.addRun(tapAlong(0, 500, 540, 1000));
    await transitNetwork.updateStop((await survey.getStop(500)).id, { manualName: 'Bay A' });
    await survey.editor.deleteStop(route.id, route.stops[1].id);
    expect(await survey.getStop(540)).toMatchObject({ nameSource: 'FALLBACK', records: [] });
  });

  test('a new line with the old name of a renamed one gets an id of its own', async () => {
    await survey.addRun(tapAlong(0, 1000));
    const [line] = await survey.listLines();
    await transitNetwork.renameLine(line.id, '16 Belmont');
    const { lineId } = await survey.getRun(await survey.addRun(tapAlong(5000, 6000)));
    expect(lineId).not.toBe(line.id);
  });

  test('a line keeps its id and service when its only run is renamed, and after the undo', async () => {
    const route = await survey.addRun(tapAlong(0, 1000));
    const { lineId, patternId } = await survey.getRun(route);
    await transitNetwork.updateService(patternId, { headsign: 'Centre' });
    const expectedLine = { id: lineId, fields: { headsigns: { INBOUND: 'Centre' } } };
    const edit = await survey.editor.updateRouteFields(route.id, { name: '16 Belmont' });
    expect(await survey.listLines()).toMatchObject([{ ...expectedLine, name: '16 Belmont' }]);
    await survey.editor.undoEdit(edit);
    expect(await survey.listLines()).toMatchObject([{ ...expectedLine, name: '15 Belmont' }]);
  });

  test('a run that is renamed into or out of a line does not change that line’s id', async () => {
    const route = await survey.addRun(tapAlong(0, 1000), { name: '15 Belmnot' });
    await pinAll(survey);
    survey.clock.setTime(survey.clock.now() + 1000);
    const otherRoute = await survey.addRun(tapAlong(0, 1000));
    await pinAll(survey);
    const { lineId } = await survey.getRun(otherRoute);
    await survey.editor.updateRouteFields(route.id, { name: '15 Belmont' });
    expect(await survey.listLines()).toMatchObject([{ id: lineId }]);
    await survey.editor.updateRouteFields(route.id, { name: '16 Front' });
    expect((await survey.getRun(otherRoute)).lineId).toBe(lineId);
    expect((await survey.getRun(route)).lineId).not.toBe(lineId);
  });

  test('renaming a line to another line’s name joins them, until it is undone', async () => {
    await survey.addRun(tapAlong(0, 1000));
    const route = await survey.addRun(tapAlong(0, 1000), { name: '15 Belmnot' });
    const edit = await transitNetwork.renameLine((await survey.getRun(route)).lineId, '15 Belmont');
    expect(await survey.listLines()).toHaveLength(1);
    await survey.editor.undoEdit(edit);
    expect(await survey.listLines()).toHaveLength(2);
  });
});

describe('on two devices', () => {
  let devices;
  let surveys;
  const syncAll = async () => {
    for (const index of [0, 1, 0]) await devices[index].sync();
  };

  beforeEach(async () => {
    const server = createSyncServer();
    devices = [await createSyncDevice(server), await createSyncDevice(server)];
    for (const device of devices) await device.signIn('surveyor');
    surveys = devices.map(({ services }) => createSurvey(services));
  });

  async function editOwnRuns(changesPerDevice) {
    for (const [index, survey] of surveys.entries()) {
      await survey.addRun(tapAlong(0, 500 + 25 * index, 1000), { hour: index });
      await survey.transitNetwork.updateStop(
        (await survey.getStop(500)).id,
        changesPerDevice[index]
      );
    }
    await syncAll();
    return Promise.all(surveys.map((survey) => survey.getStop(500)));
  }

  test('two records for one stop become one stop with both sets of edits', async () => {
    const stops = await editOwnRuns([{ manualName: 'Library' }, { code: '42' }]);
    for (const stop of stops) {
      expect(stop).toMatchObject({
        id: stops[0].id,
        name: 'Library',
        code: '42',
        positionCount: 2,
      });
    }
  });

  test('the other of two names for one stop is offered until someone picks', async () => {
    const [{ records }] = await editOwnRuns([{ manualName: 'Library' }, { manualName: 'Bank' }]);
    const [conflict] = listCombinedConflicts(records, 'manualName');
    expect([conflict.value, conflict.currentValue].sort()).toEqual(['Bank', 'Library']);

    await surveys[0].records.updateRecords(resolveCombinedConflict(records, conflict, true));
    await syncAll();
    const stop = await surveys[1].getStop(500);
    expect(stop.name).toBe(conflict.value);
    expect(listCombinedConflicts(stop.records, 'manualName')).toEqual([]);
  });

  test('merging two stops in opposite directions gives one stop on both', async () => {
    await surveys[0].addRun(tapAlong(0, 400, 560, 1000));
    await syncAll();
    const ids = [(await surveys[0].getStop(400)).id, (await surveys[0].getStop(560)).id];
    await surveys[0].transitNetwork.mergeStops(...ids);
    await surveys[1].transitNetwork.mergeStops(...ids.toReversed());
    await syncAll();
    const stops = await Promise.all(surveys.map((survey) => survey.getStop(480)));
    expect(stops.map(({ id, visits }) => [id, visits.length])).toEqual([
      [stops[0].id, 2],
      [stops[0].id, 2],
    ]);
  });

  test('a signed-out account’s network is neither edited, pinned nor shown to the next', async () => {
    const [[device], [survey]] = [devices, surveys];
    await survey.addRun(tapAlong(0, 500, 1000));
    await device.sync();
    await device.signOut(false);
    await pinAll(survey);
    const update = survey.transitNetwork.updateStop((await survey.getStop(500)).id, { code: '1' });
    await expect(update).rejects.toMatchObject({ code: 'SIGN_IN_REQUIRED' });
    expect(survey.store.get(sharedStopRecordsAtom).size).toBe(0);

    await device.signIn('planner');
    expect(survey.store.get(networkAtom)?.stopsById.size ?? 0).toBe(0);
  });
});

test('merging stops takes every line of both, also one that is surveyed later', async () => {
  const survey = await startSurvey();
  const addWestboundRun = (name) =>
    survey.addRun([tapAt(1500, 15), tapAt(640, 15), tapAt(-300, 15)], { name });
  for (const name of ['1', '2']) {
    await survey.addRun(tapAlong(0, 600, 1200), { name });
    await addWestboundRun(name);
  }
  const [keptStop, mergedStop] = [await survey.getStop(600), await survey.getStop(640, 15)];
  await survey.transitNetwork.mergeStops(keptStop.id, mergedStop.id);
  await addWestboundRun('3');

  const { stopsById } = await survey.transitNetwork.getNetwork();
  expect(stopsById.get(keptStop.id).visits.length).toBe(5);
});
