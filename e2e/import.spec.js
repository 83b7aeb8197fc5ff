import { mapValues, range } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import { pickFiles } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRouteRow } from './support/recording.js';
import { createMarkers, createRide, createRideText } from '../dev/testing/gpxRides.js';

const EAST = range(0, 2501, 500);
const NORTH = EAST.map((northM) => [0, northM]);

function createSurveyText(positions, hour, [origin, terminus]) {
  const points = createRide(positions, 3600 * hour);
  const labels = {
    0: origin,
    60: 'Halt',
    100: 'Hydrant',
    140: 'Halt',
    180: 'Hydrant',
    220: 'Halt',
    370: terminus,
  };
  return createRideText(createMarkers(points, labels), points, '');
}

const SURVEY_TEXTS = {
  '54_A.gpx': createSurveyText(EAST, 0, ['Quay', 'School']),
  '54_B_peak.gpx': createSurveyText(EAST.toReversed(), 1, ['School', 'Quay']),
  '7.gpx': createSurveyText(NORTH, 2, ['Quay', 'Hill']),
};

test('a zipped survey is corrected in one preview and imported by line', async ({ device }) => {
  const { page } = device;
  const zipBytes = zipSync(mapValues(SURVEY_TEXTS, (text) => strToU8(text)));
  await pickFiles(device, { 'survey.zip': zipBytes, 'notes.txt': 'Fares' });
  await expect(page.getByRole('alert')).toContainText('Could not import notes.txt');

  await getButton(page, /Hydrant.*Not a stop/).click();
  await page.getByRole('radio', { name: 'A note on the stop' }).click();
  await getButton(page, 'Edit line 54').click();
  await expect(page.getByText('The first ride runs from Quay to School.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Route name' }).fill('54 Coast');
  await page.getByRole('radio', { name: 'Inbound' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Edit ride Outbound/)
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Quay' }).click();
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: '7.gpx' }).click();
  await getButton(page, 'Import 2 routes').click();

  await expect(getRouteRow(device, '54 Coast').first()).toBeVisible();
  expect(await device.getRoutes()).toMatchObject([
    { name: '54 Coast', direction: 'OUTBOUND', stops: [{ name: 'School' }, {}, {}, {}] },
    { name: '54 Coast', direction: 'INBOUND', stops: [{}, { notes: 'Halt; Hydrant' }, {}, {}, {}] },
  ]);

  await device.relaunch();
  await pickFiles(device, SURVEY_TEXTS);
  await expect(page.getByText('Already in your list')).toHaveCount(2);
  await expect(page.getByText('Known line')).toHaveCount(1);
  await expect(getButton(page, /Hydrant.*A note on the stop/)).toBeVisible();
  await expect(getButton(page, 'Import 1 route')).toBeVisible();
});

test('Cancel stops the reading and the storing, and stores nothing', async ({ device }) => {
  const { page } = device;
  await page.clock.install();
  // With timers paused, an action waits at its first progress report.
  async function cancelAction(progressLabel, startAction) {
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60000);
    await startAction();
    await expect(page.getByRole('progressbar', { name: progressLabel })).toBeVisible();
    await getButton(page, 'Cancel').press('Enter');
    await page.clock.resume();
  }

  await cancelAction('Reading 3 files', () => pickFiles(device, SURVEY_TEXTS));
  await pickFiles(device, SURVEY_TEXTS, 'Choose files');
  const importButton = getButton(page, 'Import 3 routes');
  await expect(importButton).toBeVisible();
  await cancelAction('Importing', () => importButton.click());
  await expect(importButton).toBeVisible();
  expect(await device.getRoutes()).toEqual([]);
});
