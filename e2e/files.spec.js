import { chooseFormat, openExportOfAllRoutes, pickFile, shareFile } from './support/files.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { confirmDialog, getButton, getRouteRow, recordRoute } from './support/recording.js';
import { DEFAULT_START_TIME } from '../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';
import { createGpxText } from '../dev/testing/gpxFiles.js';
import { findSchemaErrors, readCsv, readGpx, readGtfs } from '../dev/testing/readExports.js';

const { GPX_SCHEMA_PATH } = process.env;

const createSchoolRoute = (fields) =>
  createFinishedRoute({
    name: 'École du Parc',
    serviceType: 'SCHOOL',
    direction: null,
    session: 'AM',
    startedAt: DEFAULT_START_TIME + 3600000,
    ...fields,
  });

function createSurveyText() {
  const { route, tracksById } = createFinishedRoute({ startedAt: Date.UTC(2026, 6, 1, 7) });
  const { waypoints } = tracksById[route.rawTrackId];
  const labelsByIndex = { 20: 'full', 21: 'Marché', 70: 'Photo', 120: 'Gare Nord' };
  return createGpxText({
    tracks: [{ segments: [waypoints] }],
    markers: Object.entries(labelsByIndex).map(([index, name]) => ({ ...waypoints[index], name })),
  });
}

async function shareRecordedRoute(device) {
  const route = await recordRoute(device, { name: 'King & Queen <north>' });
  await getButton(device.page, 'Export').click();
  const { fileName, content } = await shareFile(device);
  return { route, fileName, text: content.toString() };
}

test('Export shares a .gpx file that holds the same stops', async ({ openDevice }) => {
  const device = await openDevice({ locale: 'de-DE' });
  const { route, fileName, text } = await shareRecordedRoute(device);
  const { stops, tracks } = readGpx(text);
  const { rawTrack } = await device.getTracks(route.id);

  expect(fileName).toMatch(/^King-Queen-north_inbound_\d{4}-\d\d-\d\d_\d{4}\.gpx$/);
  expect(stops).toHaveLength(3);
  expect(
    stops.map(({ geometry, properties }) => [
      ...geometry.coordinates,
      properties.name,
      Date.parse(properties.time),
    ])
  ).toEqual(route.stops.map(({ lon, lat, name, passingTime }) => [lon, lat, name, passingTime]));
  expect(tracks).toMatchObject([{ properties: { name: route.name } }]);
  expect(tracks[0].geometry.coordinates).toHaveLength(rawTrack.waypoints.length);
  await expectAccessible(device.page);
});

test('the shared file validates against the GPX 1.1 schema', async ({ openDevice }) => {
  test.skip(!GPX_SCHEMA_PATH, 'GPX_SCHEMA_PATH does not name the official schema');
  const { text } = await shareRecordedRoute(await openDevice({ locale: 'de-DE' }));
  expect(await findSchemaErrors(text, GPX_SCHEMA_PATH)).toEqual([]);
});

test('a route opened in another time zone keeps its local time', async ({ openDevice }) => {
  const device = await openDevice({ timezoneId: 'Australia/Perth' });
  const startedAt = Date.parse('2027-02-02T07:42:30+11:00');
  await device.addRoutes([
    createFinishedRoute({
      startedAt,
      stopCount: 1,
      timeZone: 'Australia/Sydney',
      utcOffsetMinutes: 660,
    }),
  ]);
  await openExportOfAllRoutes(device);
  const { fileName, content } = await shareFile(device);
  expect(fileName).toBe('15-Belmont_inbound_2027-02-02_0742.gpx');
  expect(readGpx(content.toString()).stops[0].properties.time).toBe('2027-02-01T20:45:00Z');

  await chooseFormat(device, 'Stop table');
  expect(readCsv((await shareFile(device)).content.toString())).toMatchObject([
    { date: '2027-02-02', passing_time: '07:45:00' },
  ]);
});

test('a GTFS feed asks for the agency and service once', async ({ device }) => {
  const { page } = device;
  const fillField = (name, text) => page.getByRole('textbox', { name }).fill(text);
  await device.addRoutes([createFinishedRoute(), createSchoolRoute({ stopCount: 1 })]);
  await openExportOfAllRoutes(device);
  await chooseFormat(device, 'GTFS feed');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('1 direction with fewer than 2 stops')).toBeVisible();
  await getButton(page, 'Add the agency').click();

  await fillField('Agency name', 'Town Buses');
  await fillField('Web address', 'buses.example.com');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await fillField('First day', '01/02/2027');
  await fillField('Last day', '31/12/2027');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Is this 1 Feb 2027 or 2 Jan 2027?')).toBeVisible();
  await expectAccessible(page);
  await fillField('First day', '1 feb 2027');
  await getButton(page, 'Save').click();
  await expect(
    page.getByText(/1 Feb 2027 to 31 Dec 2027\s+Weekday runs: Mon to Sat/)
  ).toBeVisible();

  await device.relaunch();
  await openExportOfAllRoutes(device);
  await chooseFormat(device, 'GTFS feed');
  await getButton(page, 'Continue').click();
  expect(readGtfs((await shareFile(device)).content)).toMatchObject({
    'agency.txt': [{ agency_name: 'Town Buses', agency_url: 'https://buses.example.com' }],
    'calendar.txt': [{ saturday: '1', sunday: '0', start_date: '20270201' }],
    'stop_times.txt': [{ stop_sequence: '1' }, { stop_sequence: '2' }, { stop_sequence: '3' }],
  });
});

test('a long export shows progress, and leaving the screen cancels it', async ({ device }) => {
  const { page } = device;
  const fileNames = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await device.addRoutes([createFinishedRoute({ waypointCount: 5000 })]);
  await openExportOfAllRoutes(device);
  // With timers paused, the export waits at its first progress report.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60000);
  await getButton(page, 'Share').click();
  await expect(page.getByRole('progressbar', { name: 'Preparing the file' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Share')).toHaveCount(0);
  await page.clock.resume();

  await getButton(page, 'Export').click();
  await chooseFormat(device, 'Stop table');
  const { fileName } = await shareFile(device);
  expect(fileNames).toEqual([fileName]);
});

test('a failed export names its cause', async ({ device }) => {
  await device.addRoutes([createFinishedRoute({ stopCount: 0 })]);
  await openExportOfAllRoutes(device);
  await chooseFormat(device, 'Stop table');
  await getButton(device.page, 'Share').click();
  await expect(device.page.getByRole('alert')).toContainText('There are no stops');
});

test('another tool’s survey is previewed, completed and imported', async ({ openDevice }) => {
  const device = await openDevice({ timezoneId: 'Europe/Paris' });
  const { page } = device;
  await pickFile(device, createSurveyText(), { name: '54_Abobo.gpx' });
  await expect(page.getByRole('textbox', { name: 'Route name' })).toHaveValue('54 Abobo');
  await expect(page.getByText('Started at 09:00')).toBeVisible();
  await getButton(page, 'Earlier time zone').click();
  await page.getByRole('checkbox', { name: 'Photo' }).click();
  await page.getByRole('radio', { name: 'School' }).click();
  await getButton(page, 'Import').click();
  await expect(page.getByText('Choose AM or PM.', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect(await device.getRoutes()).toEqual([]);

  await getButton(page, 'Back').click();
  await confirmDialog(device, 'Keep editing');
  await page.getByRole('radio', { name: 'AM' }).click();
  await getButton(page, 'Import').click();
  await expect(getButton(page, 'Export')).toBeVisible();
  expect(await device.getRoutes()).toMatchObject([
    {
      name: '54 Abobo',
      session: 'AM',
      utcOffsetMinutes: 60,
      stops: [{ name: 'Marché', notes: 'full' }, { name: 'Gare Nord' }],
    },
  ]);
});

test('an export adds the routes that a device lacks', async ({ openDevice }) => {
  const entries = [
    createFinishedRoute(),
    createSchoolRoute(),
    createSchoolRoute({ session: 'PM', startedAt: DEFAULT_START_TIME + 8 * 3600000 }),
  ];
  const [source, target] = [await openDevice(), await openDevice({ name: 'Tablet' })];
  await source.addRoutes(entries);
  await target.addRoutes(entries.slice(0, 1));
  await openExportOfAllRoutes(source);

  await pickFile(target, (await shareFile(source)).content);
  await expect(target.page.getByText('Already in your list')).toHaveCount(1);
  await expectAccessible(target.page);
  await getButton(target.page, 'Import 2 routes').click();
  await expect(getRouteRow(target, 'École du Parc').first()).toBeVisible();
  const summarizeRoutes = async (device) =>
    (await device.getRoutes()).map(({ name, session, distanceM, stops }) => [
      name,
      session,
      distanceM,
      stops.length,
    ]);
  expect(await summarizeRoutes(target)).toEqual(await summarizeRoutes(source));
});

test('a refused file names its cause, and another can be chosen', async ({ device }) => {
  await pickFile(device, createSurveyText().replace(/<time>.*?<\/time>/g, ''));
  await expect(device.page.getByRole('alert')).toContainText('1 track with no times');
  await expectAccessible(device.page);
  await pickFile(device, createSurveyText(), { buttonLabel: 'Choose other files' });
  await expect(device.page.getByText('3 of 3 selected')).toBeVisible();
});
