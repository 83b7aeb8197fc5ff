import { countBy } from 'es-toolkit';

import { chooseFormat, shareFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { getChip, openLine, openTab } from './support/network.js';
import { confirmDialog, getButton, getRouteRow } from './support/recording.js';
import { getField } from './support/review.js';
import { formatCoordinates } from '../core/text/formatQuantity.js';
import { getPlanarPoint } from '../dev/testing/createPlanarRoute.js';
import { createPlanarRun, tapAt } from '../dev/testing/planarRuns.js';
import { readCsv, readGtfs } from '../dev/testing/readExports.js';

const shareCsv = async (device) => readCsv((await shareFile(device)).content.toString());

async function openFeedExport(device) {
  await getButton(device.page, 'Export').click();
  await chooseFormat(device, 'GTFS feed');
  await getButton(device.page, 'Continue').click();
}

/** Opens the row `title` of Before you share, awaits `applyRemedy`, and expects the row to be gone. */
async function solveProblem({ page }, title, applyRemedy) {
  const row = page.getByRole('button', { name: title });
  await row.click();
  await applyRemedy();
  await expect(page.getByRole('heading', { name: 'Before you share' })).toBeVisible();
  await expect(row).toHaveCount(0);
}

test('Stops exports its stops, and Running times the runs that it shows', async ({ device }) => {
  const { page } = device;
  await device.loadSampleSurvey();
  await openTab(device, 'Stops');
  const stopCount = parseInt(await page.getByTestId('stops-summary').textContent(), 10);
  await getButton(page, 'Export').click();
  expect(await shareCsv(device)).toHaveLength(stopCount);
  await getButton(page, 'Back').click();

  await openLine(device, '15 College', 'Outbound');
  await getButton(page, 'Running times').click();
  await getButton(page, 'All days · all day').click();
  await page.getByRole('radio', { name: 'Saturday' }).click();
  await confirmDialog(device, 'Done');
  await getButton(page, 'Export').click();
  expect(await shareCsv(device)).toHaveLength(13);
});

test('the sample survey becomes a feed with a timetable and a colour', async ({ device }) => {
  const { page } = device;
  await device.loadSampleSurvey();
  await openLine(device, '1 Town Circular', 'Loop');
  await getButton(page, 'Service').click();
  await getField(device, 'Headsign').fill('Town Centre');
  await page.getByRole('radio', { name: 'Timetable' }).click();
  await getField(device, 'Departures').fill('07:00 to 09:00 every 20 min');
  await getField(device, 'Colour code').fill('#003688');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Service changed')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(device, 'Routes');
  const disc = getRouteRow(device, '1 Town Circular').first().getByText('1', { exact: true });
  await page.getByRole('searchbox').fill('circular');
  await expect(disc.locator('..')).toHaveCSS('background-color', 'rgb(0, 54, 136)');

  await openTab(device, 'Lines');
  await getButton(page, 'Clear search').click();
  await expect(page.getByTestId('lines-summary')).toContainText('17 runs');
  await openFeedExport(device);
  await solveProblem(device, '1 run to check', async () => {
    await getButton(page, 'Make Inbound').click();
    await getButton(page, 'Back').click();
  });
  await solveProblem(device, '1 stop with no name', async () => {
    await getField(device, 'Name').fill('Linden Close');
    await getButton(page, 'Save').click();
  });
  await expect(page.getByText('Every stop has a name')).toBeVisible();
  await getButton(page, 'Add the agency').click();
  await getField(device, 'Agency name').fill('Town Buses');
  await getField(device, 'Web address').fill('buses.example.com');
  await getButton(page, 'Save').click();

  const feed = readGtfs((await shareFile(device)).content);
  expect(countBy(feed['trips.txt'], (trip) => trip.trip_headsign)).toMatchObject({
    'Town Centre': 7,
    'Alderford College': 5,
    'North Bridge': 1,
  });
  expect(feed['routes.txt'].map((route) => route.route_color)).toContain('003688');
  expect(feed['stops.txt'].map((stop) => stop.stop_name)).toContain('Linden Close');
});

test('a wrong time zone, a misplaced stop and a one-stop line each lead to a remedy', async ({
  device,
}) => {
  const { page } = device;
  const createTap = (eastM, northM, fields) =>
    tapAt(eastM, northM, { manualName: `At ${eastM}`, ...fields });
  const misplacedFields = { ...getPlanarPoint(600, 150), positionSource: 'MANUAL' };
  await device.addRoutes([
    createPlanarRun([createTap(0, 0), createTap(600, 0, misplacedFields), createTap(1200, 0)]),
    createPlanarRun([createTap(0, 900), createTap(600, 900)], { name: '2 Hill' }),
    createPlanarRun([createTap(0, 900), createTap(600, 900)], {
      name: '2 Hill',
      hour: 1,
      timeZone: 'Etc/GMT-1',
      utcOffsetMinutes: 60,
    }),
    createPlanarRun([createTap(0, 1800), [600, 1800]], { name: '3 Depot' }),
  ]);
  await openTab(device, 'Lines');
  await openFeedExport(device);
  await solveProblem(device, '1 run in another time zone', async () => {
    await getButton(page, 'Earlier time zone').click();
    await getButton(page, 'Save').click();
  });
  await solveProblem(device, '1 stop far from the path', async () => {
    await getField(device, 'Position').fill(formatCoordinates(getPlanarPoint(600, 5)));
    await getButton(page, 'Save').click();
  });
  await solveProblem(device, '1 direction with fewer than 2 stops', async () => {
    await getChip(device, '1 run').click();
    await page.getByRole('button', { name: /^Leave out/ }).click();
    await getButton(page, 'Back').click();
  });
});
