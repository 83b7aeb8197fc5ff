import { range } from 'es-toolkit';

import { openSettingsRow } from './support/account.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { confirmDialog, getButton, getRouteRow, recordRoute } from './support/recording.js';
import { getStopRows, openStopEditor, saveStop } from './support/review.js';
import {
  addSyncedRoute,
  deleteRoute,
  editStop,
  goBack,
  openSyncedDevices,
  ROUTE_NAME,
} from './support/sync.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';

const getSyncSwitch = ({ page }) => page.getByRole('switch', { name: 'Cloud sync' });

test('a route recorded on the phone is on the tablet, identical and viewable offline', async ({
  openDevice,
}) => {
  const [phone, tablet] = await openSyncedDevices(openDevice);
  const { id } = await recordRoute(phone);
  const isComplete = ({ snappedTrackId, stops, local }) =>
    Boolean(snappedTrackId) &&
    stops.every((stop) => stop.geocodedName) &&
    !local.isDirty &&
    !local.isAwaitingTracks;
  await expect
    .poll(async () => [...(await phone.getRoutes()), ...(await tablet.getRoutes())].map(isComplete))
    .toEqual([true, true]);

  await tablet.setControls({ isOffline: true });
  await getRouteRow(tablet, ROUTE_NAME).click();
  await expect(getStopRows(tablet)).toHaveCount(3);
  await expect(getStopRows(tablet)).toHaveText(await getStopRows(phone).allTextContents());
  expect((await tablet.getRoutes())[0].stops).toEqual((await phone.getRoutes())[0].stops);
  expect(await tablet.getTracks(id)).toEqual(await phone.getTracks(id));

  await tablet.setControls({ isOffline: false });
  await openStopEditor(phone, 2);
  await saveStop(phone, { Name: 'Library' });
  await expect(getStopRows(tablet).nth(1)).toContainText('Library');
});

test('a deleted route disappears and does not return after a sync', async ({ openDevice }) => {
  const devices = await openSyncedDevices(openDevice);
  await addSyncedRoute(devices);
  await deleteRoute(devices[0]);
  for (const device of devices) {
    await expect(device.page.getByText('No routes yet')).toBeVisible();
    await device.relaunch();
    await openSettingsRow(device, 'Sync now');
    await expect(getSyncSwitch(device)).toContainText('Up to date · just now');
    await goBack(device);
    await expect(device.page.getByText('No routes yet')).toBeVisible();
  }
});

test('Your devices lists the other device, which can be removed from the list', async ({
  openDevice,
}) => {
  const [phone, tablet] = await openSyncedDevices(openDevice);
  await openSettingsRow(phone, 'This device and 1 other');
  await tablet.setControls({ isOffline: true });
  await expectAccessible(phone.page);
  await getButton(phone.page, 'Remove Tablet from the list').click();
  await confirmDialog(phone, 'Remove');
  await expect(phone.page.getByText('None yet.')).toBeVisible();
  await phone.setControls({ isOffline: true });
  await expect(phone.page.getByText('Go online to see your other devices.')).toBeVisible();
});

test('a rejected route says why, and syncs once it is corrected', async ({ openDevice }) => {
  const [phone] = await openSyncedDevices(openDevice, ['Phone']);
  const entry = createFinishedRoute();
  entry.route.stops[0].notes = 'x'.repeat(501);
  await phone.addRoutes([entry]);
  await expect(getRouteRow(phone, ROUTE_NAME)).toContainText('Could not sync');
  await getRouteRow(phone, ROUTE_NAME).click();
  await expect(phone.page.getByText('did not accept the notes of stop 1')).toBeVisible();
  await goBack(phone);
  await editStop(phone, 1, { Notes: 'Shelter' });
  await expect(getRouteRow(phone, ROUTE_NAME)).toContainText('Synced');
});

test('a long sync shows its progress, and an app that is too old is told to update', async ({
  openDevice,
}) => {
  const [phone] = await openSyncedDevices(openDevice, ['Phone']);
  phone.allowHttpStatus(400);
  await phone.updateSettings({ snapEnabled: false });
  let pushCount = 0;
  await phone.page.route('**/syncRoutes', async (route) => {
    const body = route.request().postDataJSON();
    if (body.records.length === 0 || ++pushCount === 1) return route.continue();
    await expect(phone.page.getByText('Syncing routes · 50 of 60')).toBeVisible();
    return route.continue({ postData: { ...body, protocolVersion: 0 } });
  });
  await phone.addRoutes(
    range(60).map(() => createFinishedRoute({ waypointCount: 10, stopCount: 0 }))
  );
  await expect(phone.page.getByText('Update Stoptrace to keep syncing.')).toBeVisible();
  expect(await phone.getRoutes()).toHaveLength(60);
});
