import { range } from 'es-toolkit';

import { expect, expectAccessible, test } from './support/fixtures.js';
import { confirmDialog, getButton, getRouteRow, swipeRouteRow } from './support/recording.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';

const SCHOOL_FIELDS = { serviceType: 'SCHOOL', direction: null, session: 'AM' };

const addSampleRoutes = (device) =>
  device.addRoutes([
    createFinishedRoute({ name: '77 Broadway', startedAt: Date.parse('2025-03-03T16:10Z') }),
    createFinishedRoute({ name: '15 Belmont', startedAt: Date.parse('2025-03-04T07:42Z') }),
    createFinishedRoute({
      name: 'École Moderne',
      startedAt: Date.parse('2025-03-04T06:55Z'),
      ...SCHOOL_FIELDS,
    }),
  ]);

const expectRows = ({ page }, names) =>
  expect(page.getByTestId('route-row')).toHaveText(names.map((name) => new RegExp(name)));

test('routes are listed newest first by day, and can be searched and filtered', async ({
  device,
}) => {
  const { page } = device;
  await addSampleRoutes(device);
  await expectRows(device, ['Belmont', 'École', 'Broadway']);
  await expect(page.getByRole('heading')).toHaveText([
    'Tuesday 4 March 2025',
    'Monday 3 March 2025',
  ]);
  await expect(getRouteRow(device, 'École Moderne')).toContainText(
    /School\s· AM\s· 06:55.*3\.0\skm\s· 5\smin\s· 3\sstops/
  );
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('ECOLE');
  await expectRows(device, ['École']);
  await page.getByRole('checkbox', { name: 'Regular' }).click();
  await expect(page.getByText('No routes match.')).toBeVisible();
  await getButton(page, 'Clear search').click();
  await expectRows(device, ['Belmont', 'Broadway']);
});

test('swiping a route deletes it only after confirmation', async ({ device }) => {
  await addSampleRoutes(device);
  await swipeRouteRow(device, '77 Broadway');
  await confirmDialog(device, 'Cancel');

  await swipeRouteRow(device, '15 Belmont');
  await expect(device.page.getByRole('dialog', { name: 'Delete 15 Belmont?' })).toContainText(
    /Inbound\s· Tue\s4\sMar\s2025\s· 07:42.*Any copy in your timetable account is not deleted/
  );
  await confirmDialog(device, 'Delete');
  await expectRows(device, ['École', 'Broadway']);
  await getRouteRow(device, '77 Broadway').click();
  await expect(device.page.getByTestId('route-summary')).toBeVisible();

  await device.relaunch();
  await expectRows(device, ['École', 'Broadway']);
});

test('selected routes are exported or deleted together', async ({ device }) => {
  const { page } = device;
  await addSampleRoutes(device);
  await getButton(page, 'Select routes').click();
  await expect(getButton(page, 'Export')).toBeDisabled();
  await getButton(page, 'Select all').click();
  await getRouteRow(device, '15 Belmont').click();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Export').click();
  await expect(page.getByText('2 routes').first()).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete').click();
  await confirmDialog(device, 'Delete');
  await expectRows(device, ['Belmont']);
  await expect(getButton(page, 'New route')).toBeVisible();
});

test('a search starts at the top of the list, and keeps the selection', async ({ device }) => {
  const { page } = device;
  const list = page.getByTestId('route-list');
  await device.loadSampleSurvey();
  await getButton(page, 'Select routes').click();
  await list.evaluate((element) => (element.scrollTop = 400));
  await page.getByRole('searchbox').fill('college');
  await expect(list).toHaveJSProperty('scrollTop', 0);

  await page.getByRole('searchbox').fill('college inbound');
  await expectRows(device, Array(3).fill('15 College.*Inbound'));
  await getButton(page, 'Select all').click();
  await page.getByRole('searchbox').fill('eastfield pm');
  await expectRows(device, ['63 Eastfield']);
  await getButton(page, 'Select all').click();
  await expect(page.getByRole('heading', { name: '4 selected · 3 not shown' })).toBeVisible();
});

test('a long list renders only nearby rows, and an unreadable record hides no other', async ({
  device,
}) => {
  const { page } = device;
  await device.addRoutes(
    range(100).map((index) =>
      createFinishedRoute({
        name: `Line ${index}`,
        startedAt: 1e12 + index * 1e7,
        waypointCount: 9,
      })
    )
  );
  await page.evaluate(() =>
    window.stoptrace.services.keyValueStore.multiSet([['route:09999999999999:x', '{"id":']])
  );
  await device.relaunch();
  await expect(page.getByText('1 saved route cannot be read')).toBeVisible();
  await expect(getRouteRow(device, 'Line 99')).toBeVisible();
  expect(await page.getByTestId('route-row').count()).toBeLessThan(40);
  await page.getByRole('searchbox').fill('line 10');
  await expectRows(device, ['Line 10']);
});
