import { range } from 'es-toolkit';

import { expect, test } from './support/fixtures.js';
import { createBelmontRuns, getChip, openLine, openTab, searchTab } from './support/network.js';
import { confirmDialog, getButton, getRouteRow } from './support/recording.js';
import { chooseRouteAction, getField, openReview } from './support/review.js';
import { createPlanarRun, tapAlong, tapAt } from '../dev/testing/planarRuns.js';

const listLabels = (locator) =>
  locator.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));

const getLineStops = ({ page }) => page.getByRole('button', { name: /^Open stop/ });

const expectFigures = ({ page }, stopName, figures) =>
  expect(page.getByRole('group', { name: `${stopName};` }).locator('> *')).toHaveText(figures);

async function openBelmont(device) {
  await device.addRoutes(createBelmontRuns());
  await openLine(device, '15 Belmont', 'Inbound');
}

test('one ride shows nothing about lines, and the empty tabs lead to a new route', async ({
  device,
}) => {
  const { page } = device;
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Routes');
  for (const name of ['Lines', 'Stops']) {
    await openTab(device, name);
    await expect(page.getByText(`No ${name} yet`)).toBeVisible();
    await expect(getButton(page, 'New route')).toBeVisible();
  }
  await openTab(device, 'Routes');
  const [firstRun, secondRun] = createBelmontRuns();
  await openReview(device, secondRun);
  await expect(page.getByTestId('stop-row').first()).toContainText('Stop 1');
  await expect(page.getByRole('button', { name: /^Line/ })).toHaveCount(0);

  await device.addRoutes([firstRun]);
  await expect(page.getByTestId('stop-row').first()).toContainText('Depot');
  await page.getByRole('button', { name: 'Line · 2 runs' }).click();
  await expect(getLineStops(device)).toHaveCount(4);
});

test('repeat runs give one stop list with typical times, and a run can be left out', async ({
  device,
}) => {
  const { page } = device;
  await openBelmont(device);
  await expect
    .poll(() => listLabels(getLineStops(device)))
    .toEqual([
      'Open stop 1, Depot, Stopped on 3 of 3 runs, –, 0:00, from previous and from start',
      'Open stop 2, Mill, Stopped on 3 of 3 runs, 1:20, 1:20, from previous and from start',
      'Open stop 3, Park, Stopped on 2 of 3 runs, 1:20, 2:40, from previous and from start',
      'Open stop 4, Quay, Stopped on 3 of 3 runs, 1:00, 3:40, from previous and from start',
    ]);

  await getChip(device, '3 runs').click();
  await page.getByRole('button', { name: /^Leave out .*08:42/ }).click();
  await expect(page.getByText('Typical of 2 runs')).toBeVisible();
  await device.relaunch();
  await openLine(device, '15 Belmont', 'Inbound');
  await expect(getLineStops(device).nth(2)).toContainText('Stopped on 2 of 2 runs');
  await getChip(device, '3 runs').click();
  await page.getByRole('button', { name: /^Include/ }).click();
  await expect(page.getByText('Typical of 3 runs')).toBeVisible();
});

test('a line whose only run is left out can still be opened to include it', async ({ device }) => {
  const { page } = device;
  await device.addRoutes(createBelmontRuns().slice(0, 1));
  await openLine(device, '15 Belmont', 'Inbound');
  await getChip(device, '1 run').click();
  await page.getByRole('button', { name: /^Leave out/ }).click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('line-card')).toContainText('Every run is left out');
  await page.getByRole('button', { name: '15 Belmont' }).click();
  await page.getByRole('button', { name: /^Include/ }).click();
  await expect(getLineStops(device)).toHaveCount(4);
});

test('Running times has four views, a filter and a chart', async ({ device }) => {
  const { page } = device;
  await openBelmont(device);
  await getButton(page, 'Running times').click();
  await expectFigures(device, 'Mill', ['1:20', '1:20–1:50', '1:20', '1:20', '1:50']);
  await expectFigures(device, 'Park', ['1:20', '1:00–1:20', '1:20', '› 1:00', '1:20']);
  await expect(page.getByTestId('running-totals')).toContainText('Whole run3:403:20–4:10');
  await getChip(device, 'Passing times').click();
  await expectFigures(device, 'Park', ['2:40', '07:44:40', '› 08:44:40', '12:45:10']);
  await getChip(device, 'Waits').click();
  await expectFigures(device, 'Mill', ['0:20', '0:20–0:50', '0:20', '0:20', '0:50']);
  await getChip(device, 'On board').click();
  await expectFigures(device, 'Mill', ['7', '7', '7', '–', '–']);

  await getChip(device, 'Chart').click();
  await expect(page.getByTestId('chart-trace')).toHaveCount(3);
  await getButton(page, 'All days · all day').click();
  await page.getByRole('radio', { name: 'Weekdays' }).click();
  await expect(page.getByTestId('chart-trace')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Daytime' }).click();
  await confirmDialog(device, 'Done');
  await getChip(device, 'Between stops').click();
  await expectFigures(device, 'Mill', ['1:50']);
  await getChip(device, 'On board').click();
  await expect(page.getByText('No passengers were counted')).toBeVisible();

  await getButton(page, 'Weekdays · daytime').click();
  await page.getByRole('radio', { name: 'Sunday' }).click();
  await confirmDialog(device, 'Done');
  await getButton(page, 'Show all runs').click();
  await expectFigures(device, 'Park', ['4', '4', '4', '–', '–']);
});

test('a large table renders only nearby cells, under fixed stops and headings', async ({
  device,
}) => {
  const { page } = device;
  const corners = range(60).map((index) =>
    tapAt(300 * index, 0, { manualName: `Halt ${index + 1}` })
  );
  await device.addRoutes(range(15).map((hour) => createPlanarRun(corners, { hour })));
  await openLine(device, '15 Belmont', 'Inbound');
  await getButton(page, 'Running times').click();
  await getChip(device, 'Passing times').click();
  const [body, figures] = ['running-times', 'running-figures'].map((id) => page.getByTestId(id));
  await body.evaluate((element) => (element.scrollTop = element.scrollHeight));
  await figures.evaluate((element) => (element.scrollLeft = element.scrollWidth));

  await expect(figures.getByText('22:31:10')).toBeInViewport({ ratio: 1 });
  await expect(body.getByText('Halt 60')).toBeInViewport({ ratio: 1 });
  await expect(getChip(device, /^Highlight .*21:42/)).toBeInViewport({ ratio: 0.9 });
  expect(await figures.getByRole('group').locator('> *').count()).toBeLessThan(300);
});

test('a flagged run is put right with one tap, which can be undone', async ({ device }) => {
  const { page } = device;
  await device.loadSampleSurvey();
  await openTab(device, 'Lines');
  await expect(page.getByTestId('lines-summary')).toContainText('4 lines · 17 runs');
  await getChip(device, '1 to check').click();
  const card = page.getByTestId('line-card');
  await expect(card).toHaveText([/27 Infirmary.*A run goes the other way/]);
  await getChip(device, '1 to check').click();
  await searchTab(device, 'Lines', '27');

  for (const [remedy, expectedText] of [
    ['Make Inbound', /Inbound to .North Bridge/],
    ['Keep as branch', /Outbound branch to .North Bridge/],
    ['Leave out', /2\sruns/],
  ]) {
    await getButton(page, remedy).click();
    await expect(page.getByTestId('flagged-run')).toHaveCount(0);
    await expect(card).toContainText(expectedText);
    await getButton(page, 'Undo').click();
    await expect(card).toContainText('A run goes the other way');
  }
});

test('a false stop leaves the line but stays on its run, and can be put back', async ({
  device,
}) => {
  const { page } = device;
  await openBelmont(device);
  const routes = await device.getRoutes();
  await getChip(device, 'Edit stops').click();
  await device.setControls({ isStorageFull: true });
  await getButton(page, 'Remove stop 2, Mill').click();
  await expect(page.getByRole('alert')).toContainText('Could not save');
  await device.setControls({ isStorageFull: false });
  await getButton(page, 'Retry').click();
  await expect(getLineStops(device)).toHaveText([/Depot/, /Park/, /Quay/]);
  expect(await device.getRoutes()).toEqual(routes);

  await getButton(page, 'Put back Mill').click();
  await expect(getLineStops(device)).toHaveCount(4);
  await getButton(page, 'Undo last change').click();
  await expect(getLineStops(device)).toHaveCount(3);
});

test('renaming a line renames its runs, and says when it joins another line', async ({
  device,
}) => {
  const { page } = device;
  await device.addRoutes([createPlanarRun(tapAlong(0, 600, 1800), { name: '15 Quay', hour: 9 })]);
  await openBelmont(device);
  await chooseRouteAction(device, 'Rename line');
  await getField(device, 'Line name').fill(' ');
  await expect(getButton(page, 'Rename')).toBeDisabled();
  await getField(device, 'Line name').fill('15 Quay');
  await confirmDialog(device, 'Join lines');
  await expect(page.getByRole('heading', { name: '15 Quay' })).toBeVisible();
  await expect(page.getByText('Typical of 4 runs')).toBeVisible();

  await getButton(page, 'Undo last change').click();
  await expect(page.getByText('Typical of 3 runs')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(device, 'Routes');
  await expect(getRouteRow(device, '15 Belmont')).toHaveCount(3);
});

test('a line that loses its last run while it is open says so', async ({ device }) => {
  await openBelmont(device);
  await getButton(device.page, 'Running times').click();
  await device.page.evaluate(async () => {
    const { getRoutes, services } = window.stoptrace;
    for (const { id } of getRoutes()) await services.routes.deleteRoute(id);
  });
  await getButton(device.page, 'Go back').click();
  await expect(device.page.getByText('This line has no runs any more.')).toBeVisible();
});

test('on a tablet each tab has its list beside the map', async ({ openDevice }) => {
  const device = await openDevice({ viewport: { width: 900, height: 700 } });
  const { page } = device;
  await device.loadSampleSurvey();
  for (const [name, rowId] of [
    ['Routes', 'route-row'],
    ['Lines', 'line-card'],
    ['Stops', 'shared-stop-row'],
  ]) {
    await openTab(device, name);
    await getButton(page, 'Show grid').click();
    const map = page.getByTestId('grid-map').last();
    await expect(map.getByTestId('grid-path')).toHaveCount(4);
    const row = await page.getByTestId(rowId).first().boundingBox();
    expect((await map.boundingBox()).x).toBeGreaterThan(row.x + row.width);
  }
});
