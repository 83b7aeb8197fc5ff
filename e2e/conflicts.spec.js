import { auditScreen } from './support/auditScreen.js';
import { chooseFormat } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { confirmDialog, getButton, getRouteRow } from './support/recording.js';
import { chooseRouteAction, getField, openStopEditor } from './support/review.js';
import {
  addSyncedRoute,
  deleteRoute,
  editStop,
  goBack,
  openSyncedDevices,
  ROUTE_NAME,
} from './support/sync.js';

const COPY_NAME = `${ROUTE_NAME} (conflict copy)`;

let devices, phone, tablet;

test.beforeEach(async ({ openDevice }) => {
  devices = await openSyncedDevices(openDevice);
  [phone, tablet] = devices;
  await addSyncedRoute(devices);
});

async function setOffline(isOffline) {
  for (const device of devices) await device.setControls({ isOffline });
}

const expectFirstStop = (device, stop) =>
  expect.poll(device.getRoutes).toMatchObject([{ name: ROUTE_NAME, stops: [stop, {}, {}] }]);

test('only the field in conflict is compared, and Combine can be undone', async () => {
  await setOffline(true);
  await editStop(phone, 1, { Name: 'Mill Road', Notes: 'Pole missing' });
  await editStop(tablet, 1, { Name: 'Library', 'Got on': '4' });
  await expect(getRouteRow(phone, ROUTE_NAME)).toContainText('Waiting to sync');
  await getButton(phone.page, 'Settings').click();
  await expect(phone.page.getByText('Offline · 1 change waiting')).toBeVisible();
  await goBack(phone);

  await setOffline(false);
  for (const device of devices) {
    await expect(getRouteRow(device, ROUTE_NAME)).toContainText('Conflict');
    await getRouteRow(device, COPY_NAME).click();
    await getButton(device.page, 'Compare versions').click();
  }
  await expect(phone.page.getByRole('radiogroup')).toHaveCount(1);
  await expect(phone.page.getByRole('radio', { name: 'Library Tablet' })).toBeChecked();
  await auditScreen(phone.page, 'Pick what to keep');
  await phone.page.getByRole('radio', { name: 'Mill Road This device' }).click();
  await getButton(phone.page, 'Combine').click();
  await expect(phone.page.getByRole('heading', { name: ROUTE_NAME, exact: true })).toBeVisible();
  await expectFirstStop(tablet, { name: 'Mill Road', notes: 'Pole missing', boardingCount: 4 });
  await auditScreen(tablet.page, 'This conflict has been resolved');

  await getButton(tablet.page, 'Back to routes').click();
  await getButton(phone.page, 'Undo last change').click();
  await expect(phone.page.getByText('Changed on two devices')).toBeVisible();
  await expect(getRouteRow(tablet, COPY_NAME)).toContainText('Conflict');
});

test('an edit to a route that another device deleted can be kept', async () => {
  await tablet.setControls({ isOffline: true });
  await editStop(tablet, 1, { Name: 'Library' });
  await deleteRoute(phone);
  await tablet.setControls({ isOffline: false });
  await getRouteRow(tablet, COPY_NAME).click();
  await getButton(tablet.page, 'Keep route').click();
  await expectFirstStop(phone, { name: 'Library' });
});

test('Stop Editor follows remote edits, asks about its own field, and keeps typed text', async () => {
  await getRouteRow(phone, ROUTE_NAME).click();
  await openStopEditor(phone, 1);
  await getField(phone, 'Notes').fill('Pole missing');
  await editStop(tablet, 1, { Name: 'Library', Notes: 'Shelter with a bench and a timetable' });
  await expect(getField(phone, 'Name')).toHaveValue('Library');
  await getButton(phone.page, 'Save').click();
  await auditScreen(phone.page, 'Changed while you were editing');
  await confirmDialog(phone, 'Save mine');
  await expectFirstStop(tablet, { name: 'Library', notes: 'Pole missing' });

  await openStopEditor(phone, 1);
  await getField(phone, 'Notes').fill('Pole replaced');
  await deleteRoute(tablet);
  await auditScreen(phone.page, 'This route has been deleted, so your changes cannot be saved.');
  await expect(getField(phone, 'Notes')).toHaveValue('Pole replaced');
});

test('Edit details saves only the field that the user changed', async () => {
  for (const device of devices) {
    await getRouteRow(device, ROUTE_NAME).click();
    await chooseRouteAction(device, 'Edit details');
  }
  await phone.page.getByRole('radio', { name: 'Loop' }).click();
  await getField(tablet, 'Route name').fill('16 Front');
  await getButton(tablet.page, 'Save').click();
  await expect(getField(phone, 'Route name')).toHaveValue('16 Front');
  await getButton(phone.page, 'Save').click();
  await expect.poll(tablet.getRoutes).toMatchObject([{ name: '16 Front', direction: 'LOOP' }]);
});

test('Agency and service offers the other value of a field until someone picks', async () => {
  await setOffline(true);
  for (const [device, name] of [
    [phone, 'Town Buses'],
    [tablet, 'Town Bus Company'],
  ]) {
    await getRouteRow(device, ROUTE_NAME).click();
    await getButton(device.page, 'Export').click();
    await chooseFormat(device, 'GTFS');
    await getButton(device.page, 'Continue').click();
    await getButton(device.page, 'Add the agency').click();
    await getField(device, 'Agency name').fill(name);
    await getField(device, 'Web address').fill('buses.example.com');
    await getButton(device.page, 'Save').click();
  }
  await setOffline(false);
  await phone.page.getByRole('button', { name: 'Town Bus Company' }).click();
  await auditScreen(phone.page, 'Also entered · This device');
  await getButton(phone.page, 'Use this').click();
  await expect(getField(phone, 'Agency name')).toHaveValue('Town Buses');
  await expect(tablet.page.getByRole('button', { name: 'Town Buses' })).toBeVisible();
  await expect(getButton(phone.page, 'Use this')).toHaveCount(0);
});
