import { describeFileError } from '../../../core/formats/describeFileError.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { importGpxText } from '../../../dev/testing/gpxFiles.js';
import {
  createSurvey,
  haltAt,
  startSurvey,
  tapAlong,
  tapAt,
} from '../../../dev/testing/planarRuns.js';
import { readCsv, readGpx } from '../../../dev/testing/readExports.js';
import { exportFeed, exportRoutes } from '../../../dev/testing/surveyExports.js';

let survey;
let route;
let sharedStopId;
beforeEach(async () => {
  survey = await startSurvey();
  route = await survey.addRun([tapAt(0, 0, { boardingCount: 4 }), tapAt(496), tapAt(1000)]);
  await survey.addRun([haltAt(0), [1000, 0]]);
  await survey.addRun(tapAlong(-500, 504, 1500), { name: '2 Airport' });
  sharedStopId = (await survey.getStop(500)).id;
  await survey.transitNetwork.updateStop(sharedStopId, { manualName: '1 May', code: '007' });
});

test('the stop list has one row per shared stop of the selected lines', async () => {
  expect(readCsv(await exportRoutes(survey, 'STOP_LIST'))).toHaveLength(5);
  const rows = readCsv(await exportRoutes(survey, 'STOP_LIST', [route]));
  expect(rows).toMatchObject([
    { name: '', spread_m: '', lines: '15 Belmont' },
    {
      stop_id: sharedStopId,
      stop_code: "'007",
      name: "'1 May",
      longitude: '30.004497',
      spread_m: '4',
      lines: '2 Airport | 15 Belmont',
    },
    {},
  ]);
});

test('GeoJSON holds the stops as they are written, and each pattern’s path', async () => {
  const { features } = JSON.parse(await exportRoutes(survey, 'GEOJSON', [route]));
  expect(features).toMatchObject([
    { geometry: { type: 'Point', coordinates: [30, 1] } },
    { properties: { stop_id: sharedStopId, stop_code: '007', name: '1 May' } },
    {},
    {
      geometry: { type: 'MultiLineString' },
      properties: { name: '15 Belmont', distance_m: 1000, run_count: 2 },
    },
  ]);
  expect(features[3].geometry.coordinates[0].at(-1)).toEqual(features[2].geometry.coordinates);
});

test('running times have a row per run and stop, tapped or not', async () => {
  const rows = readCsv(await exportRoutes(survey, 'RUNNING_TIMES')).filter(
    ({ line }) => line === '15 Belmont'
  );
  expect(
    rows.map((row) => [row.visit, row.leg_time_s, row.typical_leg_time_s, row.on_board].join())
  ).toEqual([
    'tapped,,,4',
    'tapped,69,60,4',
    'tapped,50,50,4',
    'stopped,,,',
    'passed,50,60,',
    'passed,50,50,',
  ]);
});

test('the stop table and GPX show the shared name, which an import does not take for a typed one', async () => {
  const [, row] = readCsv(await exportRoutes(survey, 'CSV', [route]));
  expect(row).toMatchObject({
    name: "'1 May",
    shared_stop_id: sharedStopId,
    shared_stop_name: "'1 May",
  });
  const text = await exportRoutes(survey, 'GPX', [route]);
  expect(readGpx(text).stops[1].properties.name).toBe('1 May');
  const [{ stops }] = await importGpxText(await createTestDevice(), text);
  expect(stops[1]).toMatchObject({ name: 'Stop 2', manualName: null });
});

test('a run that does not count on its line is refused with the reason', async () => {
  await survey.transitNetwork.setRunOverride(route.id, 'EXCLUDED');
  expect(await exportRoutes(survey, 'STOP_LIST', [route]).catch(describeFileError)).toContain(
    'counts as a run'
  );
});

test('the first table of a device that writes decimal commas has semicolons', async () => {
  const germanSurvey = createSurvey(
    await createTestDevice({ device: { ...survey.device, usesDecimalComma: true } })
  );
  await germanSurvey.addRun(tapAlong(0, 500));
  expect(await exportRoutes(germanSurvey, 'STOP_LIST')).toContain(';1;30,004497;');
});

test('a route whose snapped track is damaged is edited and exported on its raw track', async () => {
  const { rawTrack } = await survey.database.loadTracks(route);
  const addSnappedTrack = (latest) => ({ ...latest, snappedTrackId: 'snapped' });
  await survey.routes.updateRoute(route.id, addSnappedTrack, { snapped: rawTrack });
  const { entries } = survey.keyValueStore;
  const trackKey = [...entries.keys()].find((key) => key.startsWith('track:snapped'));
  entries.set(trackKey, entries.get(trackKey).slice(0, 20));

  const services = await relaunchTestDevice(survey);
  expect(readGpx(await exportRoutes(services, 'GPX')).tracks).toHaveLength(3);
  await services.editor.updateStop(route.id, route.stops[0].id, { manualName: 'Depot' });
  const feed = await exportFeed(services);
  expect(feed['trips.txt']).toHaveLength(3);
  expect(feed['stops.txt'].map((row) => row.stop_name)).toContain('Depot');
});
