// Audits every screen and dialog of routes, files and accounts, in the light and the dark theme.
import { randomUUID } from 'node:crypto';

import { submitCredentials, submitLinkCode } from './support/account.js';
import { auditDialog, auditScreen, pressButtons } from './support/auditScreen.js';
import { chooseFormat, pickFile, pickFiles } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { addStop, fillSetup, getButton, getRouteRow, recordRoute } from './support/recording.js';
import { getField, getMarkerCenter, openReview, openStopEditor } from './support/review.js';
import { addSyncedRoute, deleteRoute, openSyncedDevices } from './support/sync.js';
import { createBackup } from '../dev/testing/backupFiles.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';
import { createPlanarRoute } from '../dev/testing/createPlanarRoute.js';
import { createTestDevice } from '../dev/testing/createTestDevice.js';
import { getAdminServices } from '../dev/testing/emulators.js';
import { createGpxText } from '../dev/testing/gpxFiles.js';
import { createMarkers, createRide, createRideText } from '../dev/testing/gpxRides.js';
import { PLANAR_RIDES } from '../dev/testing/planarRides.js';
import { createOperator } from '../dev/testing/timetable.js';

test('the first-launch and settings screens are accessible', async ({ openDevice }) => {
  const { page } = await openDevice({ settings: {} });
  await auditScreen(page, 'Never use your phone');
  for (const [label, expectedText] of [
    ['I understand', 'No routes yet'],
    ['Settings', 'Default resolution'],
    ['About', 'Version'],
    ['Privacy policy', 'On your device'],
  ]) {
    await pressButtons(page, label);
    await auditScreen(page, expectedText);
  }
});

test('the recording screens and dialogs are accessible', async ({ openDevice }) => {
  const device = await openDevice({ controls: { permission: 'DENIED' } });
  const { page } = device;
  await fillSetup(device);
  await auditScreen(page, 'Resolution');
  await auditDialog(page, 'Back', 'Discard changes?', 'Keep editing');
  await auditDialog(page, 'Start', 'Open Settings', 'Not now');

  // Only Android discloses the background request.
  await page.evaluate(() => (window.stoptrace.services.device.platform = 'android'));
  await device.setControls({ permission: 'WHILE_IN_USE' });
  await auditDialog(page, 'Start', 'Record with the screen locked', 'Not now');
  await auditDialog(page, 'Finish', 'Route too short', 'Keep recording');
  await device.driveDistance(100);
  await addStop(device);
  await auditScreen(page, 'Records when locked');
  await pressButtons(page, 'Pause');
  await auditScreen(page, 'Nothing is being recorded');
  await auditDialog(page, 'Finish', 'Finish this route?', 'Keep recording');
  await pressButtons(page, 'Back');
  await auditScreen(page, 'Open recording');
});

test('riding again is accessible', async ({ device }) => {
  const { page } = device;
  await recordRoute(device, { distanceM: 900, stopCount: 2 });
  // Only Android offers the battery setting, before the first ride.
  await page.evaluate(() => (window.stoptrace.services.device.platform = 'android'));
  await device.updateSettings({ lockScreenAccessRequested: false, countsPassengers: true });
  await pressButtons(page, 'More actions');
  await page.getByRole('menuitem', { name: 'Ride again' }).click();
  await auditScreen(page, 'battery optimisation');
  await pressButtons(page, 'Start');
  await expect(getButton(page, 'Add Stop')).toBeVisible();
  await device.driveDistance(100);
  await auditScreen(page, 'Next: ');
  await device.driveDistance(450);
  await pressButtons(page, 'Skip');
  await auditScreen(page, 'skipped');
});

test('Route Review and its dialogs are accessible', async ({ device }) => {
  const { page } = device;
  await openReview(device, createPlanarRoute(PLANAR_RIDES.terminus));
  const { x, y } = await getMarkerCenter(getButton(page, 'Map pin 1'));
  await page.mouse.click(x + 60, y);
  await auditScreen(page, 'Insert a stop here?');
  await pressButtons(page, 'Cancel');
  await page.getByRole('checkbox', { name: '1 suggested' }).click();
  await auditScreen(page, 'Bus waited');
  await auditDialog(page, 'Tidy up', 'Start at first stop', 'Done');
  await page.getByRole('checkbox', { name: 'Fly-over' }).click();
  await auditDialog(page, 'Pause fly-over', 'Next:', 'Close fly-over');
  await pressButtons(page, 'More actions');
  await auditScreen(page, 'Record the return trip');
  await page.getByRole('menuitem', { name: 'Edit details' }).click();
  await auditScreen(page, 'Route name');
});

test('Stop Editor and its dialogs are accessible', async ({ device }) => {
  const { page } = device;
  await openReview(device, createPlanarRoute(PLANAR_RIDES.lateTap));
  await openStopEditor(device, 1);
  await auditScreen(page, 'Move to where the bus stopped');
  await getField(device, 'Latitude, longitude').fill('1.01, 30.01');
  await auditDialog(page, 'Save', 'Far from the path', 'Keep editing');
  await auditDialog(page, 'Next stop', 'Save changes?', 'Discard');
  await auditDialog(page, 'Delete stop', 'Delete stop 2?');
});

test('the list, export and import screens are accessible', async ({ device }) => {
  const { page } = device;
  const { route, tracksById } = createFinishedRoute();
  await device.addRoutes([{ route, tracksById }]);
  await auditScreen(page, route.name);
  await pressButtons(page, 'Select routes', 'Select all');
  await auditScreen(page, '1 selected');
  await auditDialog(page, 'Delete', `Delete ${route.name}?`);
  await pressButtons(page, 'Export');
  await auditScreen(page, 'Each run');
  await chooseFormat(device, 'GTFS feed');
  await pressButtons(page, 'Continue');
  await auditScreen(page, 'Not set yet');
  await pressButtons(page, 'Add the agency', 'Save');
  await auditScreen(page, 'Correct 2 fields');

  await device.relaunch();
  await pickFile(device, 'not GPX');
  await auditScreen(page, 'Could not import');
  const { waypoints } = tracksById[route.rawTrackId];
  const text = createGpxText({ tracks: [{ segments: [waypoints] }], markers: [waypoints[20]] });
  await pickFile(device, text, { buttonLabel: 'Choose other files' });
  await auditScreen(page, '1 ride found');

  await device.relaunch();
  const labelledText = createRideText(
    createMarkers(createRide(), { 10: 'Halt', 60: 'Halt', 120: 'Halt' })
  );
  await pickFiles(device, { 'a.gpx': text, 'b.gpx': labelledText.slice(0, -40), 'c.gpx': '' });
  await auditScreen(page, '2 rides found');
  await auditDialog(page, '.Halt.*A stop', 'What is “Halt”?');
  await auditDialog(page, 'Edit line Line 54', 'Edit line');
  await auditDialog(page, 'Edit ride .*2019', 'Edit ride');
});

test('a conflict and its comparison are accessible', async ({ device }) => {
  const { page } = device;
  for (const entry of [createFinishedRoute(), createFinishedRoute()]) {
    const changes = { id: randomUUID(), name: 'Belmont Road', conflictOfRouteId: entry.route.id };
    await device.addRoutes([entry, { route: { ...entry.route, ...changes } }]);
  }
  await getRouteRow(device, 'Belmont Road').first().click();
  await auditScreen(page, 'Changed on two devices');
  await auditDialog(page, 'Compare versions', 'to 1 other run', 'Keep both');
  await auditScreen(page, 'Both versions are kept');
});

test('the notice of a deletion that full storage could not take is accessible', async ({
  openDevice,
}) => {
  const [device] = await openSyncedDevices(openDevice, ['Phone']);
  await addSyncedRoute([device]);
  await device.setControls({ isOffline: true, isStorageFull: true });
  await deleteRoute(device);
  await auditScreen(device.page, '1 deleted route may come back');
  await device.setControls({ isStorageFull: false });
  await pressButtons(device.page, 'Retry');
  await expect(device.page.getByText('may come back')).toBeHidden();
});

test('the account screens and dialogs are accessible', async ({ openDevice }) => {
  const operator = await createOperator();
  await getAdminServices()
    .firestore.doc(`users/${operator.userId}/devices/tablet`)
    .set({ name: 'Tablet', platform: 'ios', lastSyncedAt: Date.now() });
  const device = await openDevice({ controls: { isOffline: false } });
  const { page } = device;
  // Naming the stops creates the guest user.
  await device.addRoutes([createFinishedRoute()]);
  await pressButtons(page, 'Settings', 'Your account');
  await auditScreen(page, 'Delete guest ID');
  await auditDialog(page, 'Delete guest ID', 'Delete the guest ID?');
  await pressButtons(page, 'Back', 'Timetable account');
  await auditScreen(page, 'Link your scheduling account');
  await getField(device, 'Email').fill(operator.email);
  await pressButtons(page, 'Forgot password');
  await auditScreen(page, 'Reset your password');
  await auditDialog(page, 'Send link', 'Check your email', 'Done');
  await submitCredentials(device, operator, 'Link');
  await auditScreen(page, 'Leave it out');
  await page.getByRole('radio', { name: 'Leave it out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Link' }).click();
  await auditScreen(page, 'No uploads pending');
  await auditDialog(page, 'Unlink', 'This device stops uploading');

  await pressButtons(page, 'Back');
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await auditScreen(page, 'to your account?');
  await page.getByRole('dialog').getByRole('button', { name: 'Add' }).click();
  await pressButtons(page, 'Your devices');
  await auditScreen(page, 'Tablet');
  await auditDialog(page, 'Remove Tablet', 'Remove Tablet from the list?');
  await auditDialog(page, 'Sign out other devices', 'They stop syncing');
  await pressButtons(page, 'Add a device');
  await page.getByLabel('Password', { exact: true }).fill(operator.password);
  await auditScreen(page, 'Enter your password');
  await pressButtons(page, 'Get code');
  await auditScreen(page, 'Your link code');
  const code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();

  await pressButtons(page, 'Done', 'Back', 'Your account');
  await auditScreen(page, 'Signed in');
  await auditDialog(page, 'Delete account', 'This device has everything');
  const fields = { name: 'Ring', serviceType: 'REGULAR', direction: 'LOOP', resolution: 'LOW' };
  await page.evaluate((values) => window.stoptrace.services.recorder.start(values), fields);
  await auditDialog(page, 'Sign out$', 'Finish Ring first');
  await page.evaluate(() => window.stoptrace.services.recorder.discard());
  await auditDialog(page, 'Sign out$', 'Sign out?', 'Sign out');
  await auditScreen(page, 'Sign in to make changes');
  await auditDialog(page, 'Remove from this device', 'Nothing is deleted from the cloud');
  await pressButtons(page, 'Sign in$');
  await submitLinkCode(device, code);
  await auditScreen(page, 'Sign in to this account?');
  await pressButtons(page, 'Cancel');
  await auditScreen(page, 'Stoptrace account');
});

test('the backup screens are accessible', async ({ device }) => {
  const { page } = device;
  const source = await createTestDevice();
  await source.routes.addRoutes([createFinishedRoute()]);
  await pressButtons(page, 'Settings', 'Back up');
  await auditScreen(page, 'Everything in one file');
  await pressButtons(page, 'Back$', 'Restore a backup');
  await pickFile(device, 'not a backup', { buttonLabel: 'Choose a file' });
  await auditScreen(page, 'This is not a Stoptrace backup');
  const { bytes } = await createBackup(source);
  await pickFile(device, bytes, { buttonLabel: 'Choose another file' });
  await auditScreen(page, 'Backup of 1 route');
  await pressButtons(page, 'Restore$');
  await auditScreen(page, '1 route added');
});
