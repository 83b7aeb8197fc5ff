import { openSettingsRow, returnToRouteList, signIn } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import {
  createBelmontRuns,
  getChip,
  openLine,
  openSharedStop,
  openTab,
  searchTab,
} from './support/network.js';
import { confirmDialog, getButton } from './support/recording.js';
import { getField, getMarkerCenter } from './support/review.js';
import { createEmulatorUser } from '../dev/testing/emulators.js';
import { createPlanarRun, tapAlong, tapAt } from '../dev/testing/planarRuns.js';

const getVisitRows = ({ page }) => page.getByTestId('visit-row').filter({ visible: true });

async function saveSharedStop(device, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(device, label).fill(text);
  }
  await getButton(device.page, 'Save').click();
  await expect(getField(device, 'Stop code')).toHaveCount(0);
}

test('a shared stop lists every run that calls, and one rename reaches them all', async ({
  device,
}) => {
  const { page } = device;
  await device.addRoutes(createBelmontRuns());
  const routes = await device.getRoutes();
  await openSharedStop(device, 'park');
  await expect(getVisitRows(device)).toHaveText([
    /08:44:40Passed without stopping/,
    /12:45:10Waited\s20\ss/,
    /07:44:40Waited\s20\ss\s· 0\son,\s3\soff/,
  ]);
  await saveSharedStop(device, {
    Name: 'St Mary’s School',
    'Stop code': '11956',
    Notes: 'Shelter',
  });
  expect(await device.getRoutes()).toEqual(routes);

  await device.relaunch();
  await searchTab(device, 'Stops', '11956');
  await expect(page.getByTestId('shared-stop-row')).toHaveText([/St Mary’s School.*Shelter/]);
  await searchTab(device, 'Routes', 'st marys');
  const routeRows = page.getByTestId('route-row');
  await expect(routeRows).toHaveText([/12:42.*Calls at St Mary’s School/, /07:42/]);
  await routeRows.first().click();
  await page.getByRole('button', { name: 'Edit stop 2, St Mary’s School' }).click();
  await getButton(page, 'Edit for all runs').click();
  await expect(getField(device, 'Stop code')).toHaveValue('11956');
});

test('a typed position is checked, and the measured one can be restored', async ({ device }) => {
  const { page } = device;
  await device.addRoutes(createBelmontRuns());
  await openSharedStop(device, 'mill');
  const measuredText = await getField(device, 'Position').inputValue();
  await getField(device, 'Position').fill('by the mill');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a latitude and a longitude');
  await getButton(page, 'Close').click();
  await confirmDialog(device, 'Keep editing');
  await getField(device, 'Position').fill('30.0055, 1.0001');
  await getButton(page, 'Save').click();
  await confirmDialog(device, 'Swap and save');

  await openSharedStop(device, 'mill');
  await expect(getField(device, 'Position')).toHaveValue('1.000100, 30.005500');
  await getButton(page, 'Use the measured position').click();
  await saveSharedStop(device, {});
  await openSharedStop(device, 'mill');
  await expect(getField(device, 'Position')).toHaveValue(measuredText);
  await expect(page.getByText('Position · from 2 visits')).toBeVisible();
});

test('Merge and Split hold when a run is added, and can be undone', async ({ device }) => {
  const { page } = device;
  const otherCorners = [tapAt(0, 150), tapAt(600, 150, { manualName: 'Weir' }), tapAt(1200, 150)];
  await device.addRoutes([
    ...createBelmontRuns(),
    createPlanarRun(otherCorners, { name: '9 Weir' }),
  ]);
  await openSharedStop(device, 'mill');
  await getButton(page, 'Merge with…').click();
  await expect(getButton(page, 'Merge')).toBeDisabled();
  await page.getByRole('radio', { name: /Weir.*150\sm\saway/ }).click();
  await getButton(page, 'Merge').dblclick();
  await expect(page.getByText('Name · used on 2 lines')).toBeVisible();
  await device.addRoutes([createPlanarRun(tapAlong(0, 600, 1200, 1800), { hour: 7 })]);
  await expect(getVisitRows(device)).toHaveCount(5);

  await getButton(page, 'Split').click();
  await getChip(device, /^9 Weir/).click();
  await getButton(page, 'Split off 1 run').click();
  await expect(page.getByText('Stop split')).toBeVisible();
  await expect(page.getByRole('button', { name: /^9 Weir/ })).toHaveCount(0);
  await getButton(page, 'Undo last change').click();
  await expect(getVisitRows(device)).toHaveCount(5);
  await getButton(page, 'Undo last change').click();
  await expect(getVisitRows(device)).toHaveCount(4);
});

test('a tap on the map selects a stop in the list, and a second one opens it', async ({
  device,
}) => {
  const { page } = device;
  await device.addRoutes(createBelmontRuns());
  await openTab(device, 'Stops');
  for (const marker of [
    page.getByTestId('map-stop-dot').last(),
    page.getByTestId('map-shared-stop'),
  ]) {
    const { x, y } = await getMarkerCenter(marker);
    await page.mouse.click(x, y);
  }
  await expect(getField(device, 'Name')).toHaveValue('Quay');
});

test('the list of stops keeps its position while a stop is open', async ({ device }) => {
  const { page } = device;
  await device.loadSampleSurvey();
  await openTab(device, 'Stops');
  const rows = page.getByTestId('shared-stop-row');
  await rows.first().hover();
  await page.mouse.wheel(0, 10000);
  const lastRow = rows.filter({ hasText: 'West End' }).first();
  await lastRow.click();
  await getButton(page, 'Close').click();
  await expect(lastRow).toBeInViewport();
  expect(await rows.count()).toBeLessThan(30);
});

test('offline edits of one shared stop on two devices are all kept or offered', async ({
  openDevice,
}) => {
  const user = await createEmulatorUser();
  const devices = [];
  for (const name of ['Phone', 'Tablet']) {
    devices.push(await openDevice({ name, controls: { isOffline: false } }));
    await signIn(devices.at(-1), user);
  }
  const [phone, tablet] = devices;
  await phone.addRoutes(createBelmontRuns());
  for (const device of devices) {
    await expect(device.page.getByTestId('route-row')).toHaveText(Array(3).fill(/Synced/));
  }
  for (const device of devices) {
    await device.setControls({ isOffline: true });
    await openSharedStop(device, 'mill');
  }
  await saveSharedStop(phone, { Name: 'Mill Lane', Notes: 'Shelter' });
  await saveSharedStop(tablet, { Name: 'Mill Road', 'Stop code': '42' });

  for (const device of devices) await device.setControls({ isOffline: false });
  for (const { page } of devices) {
    const rows = page.getByTestId('shared-stop-row');
    await expect(rows).toHaveText([/Mill Road.*Code\s42.*Shelter.*Changed on two devices/]);
  }
  await openSharedStop(tablet, 'mill');
  await getButton(tablet.page.getByRole('group', { name: 'Mill Lane' }), 'Use this').click();
  await expect(getField(tablet, 'Name')).toHaveValue('Mill Lane');
  await expect(phone.page.getByTestId('shared-stop-row')).toContainText('Mill Lane');
  await expect(phone.page.getByText('Changed on two devices')).toHaveCount(0);

  // The tablet's form stays open, and saves only its own change.
  await getField(tablet, 'Stop code').fill('43');
  await openSharedStop(phone, 'mill');
  await saveSharedStop(phone, { Notes: 'Bench' });
  await expect(getField(tablet, 'Notes')).toHaveValue('Bench');
  await saveSharedStop(tablet, {});
  await expect(phone.page.getByTestId('shared-stop-row')).toHaveText([/Code\s43.*Bench/]);
});

test('after a sign-out, lines and stops can be viewed but not changed', async ({ openDevice }) => {
  const device = await openDevice({ controls: { isOffline: false } });
  const { page } = device;
  await signIn(device, await createEmulatorUser());
  await device.addRoutes([
    ...createBelmontRuns(),
    createPlanarRun(tapAlong(1800, 900, 0), { hour: 60 }),
  ]);
  await openSettingsRow(device, 'Your account');
  await getButton(page, 'Sign out').click();
  await confirmDialog(device, 'Sign out');
  await returnToRouteList(device);

  await openLine(device, '15 Belmont', 'Inbound');
  await getChip(device, '4 runs').click();
  await expect(page.getByText('View and export only', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'A run goes the other way' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Leave out|Make / })).toHaveCount(0);
  await expect(getChip(device, 'Edit stops')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await openSharedStop(device, 'mill');
  await expect(getField(device, 'Name')).not.toBeEditable();
  await expect(page.getByRole('button', { name: /Save|Merge|Split/ })).toHaveCount(0);
});
