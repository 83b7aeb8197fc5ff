// Stoptrace's own GPX, imported on a device that does not have its routes yet.
import { MAX_IMPORT_BYTES } from '../../../core/limits.js';
import { createBackup, restoreBackup } from '../../../dev/testing/backupFiles.js';
import { importGpxText, previewGpxText } from '../../../dev/testing/gpxFiles.js';
import { createSyncScenario } from '../../../dev/testing/syncScenario.js';

let deviceA, deviceB, expectConvergence, original, text;

beforeEach(async () => {
  let routeId;
  ({ deviceA, deviceB, routeId, expectConvergence } = await createSyncScenario());
  await deviceA.deleteRoute(routeId);
  await expectConvergence();
  const { id, finishedAt } = await deviceA.addRoute({ waypointCount: 60 });
  original = await deviceA.updateRoute(id, { trimEndTime: finishedAt - 5000 });
  const { content } = await deviceA.services.exporter.createFile([id], { format: 'GPX' });
  // Version 1 wrote no captureSource.
  text = content.replace(/ *<st:captureSource>.*\n/g, '');
});

test.each(['original', 'import'])('gives one route if the %s syncs first', async (first) => {
  const [imported] = await importGpxText(deviceB.services, text);
  expect(imported.id).toBe(original.id);
  await deviceB.updateStop(imported.id, 1, { notes: 'Shelter' });
  await deviceA.updateStop(original.id, 1, { manualName: 'Quay' });
  await (first === 'import' ? deviceB : deviceA).sync();

  const { id, rawTrackId, trimEndTime } = original;
  expect(await expectConvergence()).toMatchObject({
    routes: [{ id, rawTrackId, trimEndTime, stops: [{}, { name: 'Quay', notes: 'Shelter' }, {}] }],
    copies: [],
  });
});

test.each(['knows', 'has yet to learn'])(
  'brings back a route that the device %s was deleted',
  async (state) => {
    await deviceA.sync();
    await deviceA.deleteRoute(original.id);
    await deviceA.sync();
    if (state === 'knows') await deviceB.sync();
    await importGpxText(deviceB.services, text);
    expect(await expectConvergence()).toMatchObject({
      routes: [{ name: original.name }],
      copies: [],
    });
  }
);

test('a deleted route that is imported and then restored is one route, still left out', async () => {
  const { services } = deviceA;
  await services.transitNetwork.setRunOverride(original.id, 'EXCLUDED');
  const { bytes } = await createBackup(services);
  await deviceA.deleteRoute(original.id);
  const [{ id }] = await importGpxText(services, text);
  const { runsByRouteId } = await services.transitNetwork.getNetwork();
  expect(runsByRouteId.get(id).status).toBe('EXCLUDED');

  await restoreBackup(services, bytes);
  const { rawTrackId, trimEndTime } = original;
  expect((await expectConvergence()).routes).toMatchObject([{ id, rawTrackId, trimEndTime }]);
});

test('opens beyond the size limit of other tools’ files', async () => {
  const largeText = text.replace('<trk>', `<!--${' '.repeat(MAX_IMPORT_BYTES)}--><trk>`);
  expect((await previewGpxText(deviceB.services, largeText)).drafts).toHaveLength(1);
});
