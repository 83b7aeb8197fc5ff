import { noop, range } from 'es-toolkit';

import { listPatternStops } from '../../../core/network/queries.js';
import { createBackup, restoreBackup } from '../../../dev/testing/backupFiles.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncServer } from '../../../dev/testing/createSyncServer.js';
import { createSurvey, tapAlong } from '../../../dev/testing/planarRuns.js';

let device, bytes, expectedSummary;

async function summarizeLine() {
  const network = await device.services.transitNetwork.getNetwork();
  const [{ id, fields, runs, patterns }] = network.linesById.values();
  return {
    id,
    headsigns: fields.headsigns,
    statuses: runs.map(({ status }) => status),
    stops: listPatternStops(network, patterns[0]).map((stop) => [stop.id, stop.name]),
  };
}

// A corrected line is backed up, and then deleted.
beforeEach(async () => {
  device = await createSyncDevice(createSyncServer());
  await device.signIn('surveyor');
  const survey = createSurvey(device.services);
  const { transitNetwork } = survey;
  const routes = [await survey.addRun(tapAlong(0, 600)), await survey.addRun(tapAlong(0, 600))];
  await transitNetwork.setRunOverride(routes[0].id, 'EXCLUDED');
  const { patternId } = await survey.getRun(routes[1]);
  await transitNetwork.updateService(patternId, { headsign: 'Centre' });
  for (const [index, { id }] of (await survey.listStops()).entries()) {
    await transitNetwork.updateStop(id, { manualName: `Gate ${index}` });
  }
  expectedSummary = await summarizeLine();
  ({ bytes } = await createBackup(survey));
  await survey.editor.deleteRoutes(routes.map(({ id }) => id));
});

test('a deleted line returns with the details that were erased', async () => {
  await device.services.transitNetwork.eraseUnusedRecords();
  await device.sync();
  expect(await restoreBackup(device.services, bytes)).toEqual({ REVIVED: 2, DETAILS: 3 });
  await device.sync();
  expect(await summarizeLine()).toEqual(expectedSummary);
  expect(await restoreBackup(device.services, bytes)).toEqual({ UNCHANGED: 2 });
});

test.each(range(5))('a run stays left out if its restore is killed at write %d', async (count) => {
  device.failWritesAfter(count);
  await restoreBackup(device.services, bytes).catch(noop);
  await device.relaunch();
  await restoreBackup(device.services, bytes);
  expect(await summarizeLine()).toEqual(expectedSummary);
});

test('restoring again does not leave out a run that has been included since', async () => {
  await restoreBackup(device.services, bytes);
  for (const { id } of device.listRoutes()) {
    await device.services.transitNetwork.setRunOverride(id, null);
  }
  await restoreBackup(device.services, bytes);
  expect((await summarizeLine()).statuses).toEqual(['COUNTED', 'COUNTED']);
});
