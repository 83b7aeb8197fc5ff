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
