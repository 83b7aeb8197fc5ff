import { createSurvey, tapAlong } from '../../../dev/testing/planarRuns.js';
import { exportRoutes } from '../../../dev/testing/surveyExports.js';
import { createSyncScenario, USER_ID } from '../../../dev/testing/syncScenario.js';
import { unusedRecordsAtom } from '../../state/networkAtoms.js';

async function startScenario() {
  const { store, deviceA: device } = await createSyncScenario({ origin: { lat: 10, lon: 10 } });
  async function listCloudRecords() {
    await device.sync();
    return store.listRecords().filter(({ type }) => type !== 'ROUTE');
  }
  return { device, survey: createSurvey(device.services), listCloudRecords };
}

test('the stops of a route that was left out of the account sync only with a run of the account', async () => {
  const { device, survey, listCloudRecords } = await startScenario();
  await device.signOut(false);
  const route = await survey.addRun(tapAlong(0, 600, 1200), { name: 'Home' });
  await device.signIn(USER_ID, { addsRoutes: false });

  await exportRoutes(survey, 'CSV', [route]);
  const { id } = await survey.getStop(600);
  await survey.transitNetwork.updateStop(id, { manualName: 'Mill' });
  await survey.history.undoEdit(await survey.transitNetwork.updateStop(id, { notes: 'Gate' }));
  expect(await listCloudRecords()).toEqual([]);

  await survey.addRun(tapAlong(600, 1200), { name: 'Home' });
  await survey.transitNetwork.pinIds({ stopIds: [id] });
  expect(await listCloudRecords()).toMatchObject([{ id, manualName: 'Mill' }]);
});

test('the details of deleted lines and stops can be erased, and the others stay', async () => {
  const { survey, listCloudRecords } = await startScenario();
  const route = await survey.addRun(tapAlong(0, 600), { name: 'Private' });
  await survey.addRun(tapAlong(600, 1200));
  await exportRoutes(survey, 'CSV');
  const [deletedStop, keptStop] = [await survey.getStop(0), await survey.getStop(600)];
  await survey.transitNetwork.updateStop(deletedStop.id, { notes: 'Private' });
  await survey.transitNetwork.updateStop(keptStop.id, { notes: 'Shelter' });
  await survey.routes.deleteRoute(route.id);
  expect(JSON.stringify(await listCloudRecords())).toMatch(/private/i);

  await survey.transitNetwork.eraseUnusedRecords();
  const records = await listCloudRecords();
  expect(JSON.stringify([records, ...survey.keyValueStore.entries])).not.toMatch(/private/i);
  expect(records.find(({ id }) => id === deletedStop.id)).toMatchObject({ lat: null, lon: null });
  expect(await survey.getStop(600)).toMatchObject({ id: keptStop.id, notes: 'Shelter' });
  expect(survey.store.get(unusedRecordsAtom)).toEqual([]);
});

describe.each([
  ['before', true],
  ['after', false],
])('an edit that another device makes offline %s the erasure', (_, isEditEarlier) => {
  test.each(['erasing', 'editing'])('shows if the %s device syncs first', async (firstRole) => {
    const { deviceA, deviceB } = await createSyncScenario({ origin: { lat: 10, lon: 10 } });
    const [surveyA, surveyB] = [deviceA, deviceB].map(({ services }) => createSurvey(services));
    const route = await surveyA.addRun(tapAlong(0, 600));
    const { id } = await surveyA.getStop(0);
    await surveyA.transitNetwork.updateStop(id, { manualName: 'Mill', code: '12' });
    await surveyA.transitNetwork.updateStop((await surveyA.getStop(600)).id, { notes: 'Private' });
    const [{ id: lineId, patterns }] = (await surveyA.listLines()).filter(({ runs }) =>
      runs.some((run) => run.route.id === route.id)
    );
    await surveyA.transitNetwork.updateService(patterns[0].id, { color: '#003688' });
    for (const device of [deviceA, deviceB]) await device.sync();

    surveyB.clock.setTime(surveyA.clock.now() + (isEditEarlier ? 1000 : 3000));
    surveyA.clock.setTime(surveyA.clock.now() + 2000);
    await surveyB.addRun(tapAlong(0, 600), { hour: 5 });
    await surveyB.transitNetwork.updateStop(id, { manualName: 'Old Mill', notes: 'Shelter' });
    await surveyB.transitNetwork.updateService(patterns[0].id, { headsign: 'Harbour' });
    await surveyA.routes.deleteRoute(route.id);
    await surveyA.transitNetwork.eraseUnusedRecords();

    if (firstRole === 'editing') await deviceB.sync();
    for (const device of [deviceA, deviceB, deviceA]) await device.sync();
    for (const survey of [surveyA, surveyB]) {
      const stop = await survey.getStop(0);
      expect(stop).toMatchObject({ id, name: 'Old Mill', notes: 'Shelter', code: '12' });
      expect(stop.records).toMatchObject([{ alternatives: [] }]);
      const { fields } = (await survey.transitNetwork.getNetwork()).linesById.get(lineId);
      expect([fields.color, ...Object.values(fields.headsigns)]).toEqual(['#003688', 'Harbour']);
      expect((await survey.getStop(600)).notes).toBe('');
    }
  });
});
