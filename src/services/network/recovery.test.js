import { getHeadsign } from '../../../core/network/queries.js';
import { createBackup, restoreBackup } from '../../../dev/testing/backupFiles.js';
import { relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import {
  createSurvey,
  haltAt,
  startSurvey,
  tapAlong,
  tapAt,
} from '../../../dev/testing/planarRuns.js';
import { signInTestDevice } from '../../../dev/testing/signInTestDevice.js';
import { exportRoutes } from '../../../dev/testing/surveyExports.js';

async function listHeadsigns(survey) {
  const network = await survey.transitNetwork.getNetwork();
  const [{ patterns }] = await survey.listLines();
  return patterns.map((pattern) => [pattern.id, getHeadsign(network, pattern)]);
}

test.each([
  ['the account is deleted', (survey) => survey.sync.releaseDeletedAccount('surveyor')],
  [
    'its run is deleted and restored',
    async (survey, route) => {
      const { bytes } = await createBackup(survey);
      await survey.routes.deleteRoute(route.id);
      await restoreBackup(survey, bytes);
    },
  ],
])('a branch keeps its id and service after %s', async (_, changeRouteIds) => {
  const survey = await startSurvey();
  await signInTestDevice(survey, 'surveyor');
  await survey.addRun(tapAlong(0, 600, 1200));
  const route = await survey.addRun([tapAt(0), tapAt(0, 900), tapAt(1200, 900), tapAt(1200)]);
  await survey.transitNetwork.setRunOverride(route.id, 'BRANCH');
  const { patternId } = await survey.getRun(route);
  await survey.transitNetwork.updateService(patternId, { headsign: 'Via Hospital' });

  await changeRouteIds(survey, route);
  expect(await survey.getRun(route)).toBeUndefined();
  expect(await listHeadsigns(survey)).toContainEqual([patternId, 'Via Hospital']);
});

test('an export works with full storage, and its ids are stored once there is space', async () => {
  const survey = await startSurvey();
  const firstRoute = await survey.addRun(tapAlong(0, 600));
  await survey.addRun(tapAlong(0, 600));
  survey.keyValueStore.beforeWrite = () => Promise.reject(new Error('Storage is full'));
  const content = await exportRoutes(survey, 'CSV');

  survey.keyValueStore.beforeWrite = null;
  await survey.routes.deleteRoute(firstRoute.id);
  const { id } = await createSurvey(await relaunchTestDevice(survey)).getStop(600);
  expect(content).toContain(id);
});

test('a backup replaces a corrupt track, whose run then has its times again', async () => {
  const source = await startSurvey();
  await source.addRun(tapAlong(0, 600, 1200));
  const route = await source.addRun([tapAt(0), haltAt(600), tapAt(1200)]);
  const expectedContent = await exportRoutes(source, 'RUNNING_TIMES');
  const { bytes } = await createBackup(source);
  source.keyValueStore.entries.set(`track:${route.rawTrackId}:0:1`, 'corrupt');
  const survey = await relaunchTestDevice(source);
  await expect(exportRoutes(survey, 'RUNNING_TIMES')).rejects.toMatchObject({
    code: 'TRACK_CORRUPT',
  });

  expect(await restoreBackup(survey, bytes)).toEqual({ UNCHANGED: 1, MERGED: 1 });
  expect(await exportRoutes(survey, 'RUNNING_TIMES')).toBe(expectedContent);
});
