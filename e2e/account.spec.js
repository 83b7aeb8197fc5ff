import { randomUUID } from 'node:crypto';

import {
  openSettingsRow,
  returnToRouteList,
  signIn,
  submitCredentials,
  submitLinkCode,
} from './support/account.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import {
  addStop,
  confirmDialog,
  getButton,
  getRouteRow,
  startRecording,
} from './support/recording.js';
import { getLocalUrl, PROJECT_ID } from '../dev/ports.js';
import { createEmulatorSyncDevice } from '../dev/testing/createEmulatorSyncDevice.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';
import {
  callAuth,
  createEmulatorUser,
  getAdminServices,
  postFunction,
  waitUntilRevocable,
} from '../dev/testing/emulators.js';

const ONLINE = { controls: { isOffline: false } };
const ROUTE_NAME = '15 Belmont';

async function openSyncedDevice(openDevice, user) {
  const device = await openDevice(ONLINE);
  await device.addRoutes([createFinishedRoute({ name: ROUTE_NAME })]);
  await signIn(device, user);
  await expect(getRouteRow(device, ROUTE_NAME)).toContainText('Synced');
  await openSettingsRow(device, 'Your account');
  return device;
}

async function confirmWithPassword(device, password, label) {
  await device.page.getByLabel('Password', { exact: true }).fill(password);
  await confirmDialog(device, label);
}

test('creates an account from the Cloud sync switch, and stays signed in offline', async ({
  openDevice,
}) => {
  const email = `user-${randomUUID()}@example.com`;
  const device = await openDevice(ONLINE);
  const { page } = device;
  await device.addRoutes([createFinishedRoute(), createFinishedRoute()]);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await getButton(page, 'Create an account').click();
  await submitCredentials(device, { email: 'depot', password: 'short' }, 'Create account');
  await expect(page.getByRole('alert')).toContainText(['Enter an email', 'at least 8']);
  await expectAccessible(page);
  await submitCredentials(
    device,
    { email: ` ${email.toUpperCase()} `, password: randomUUID() },
    'Create account'
  );
  await expect(page.getByRole('dialog')).toContainText('This device has 2 routes in no account');
  await expect(page.getByRole('radio', { name: 'Add them' })).toBeChecked();
  await confirmDialog(device, 'Sign in');
  await expect(page.getByRole('switch', { name: 'Cloud sync' })).toBeChecked();

  await device.setControls({ isOffline: true });
  await device.relaunch();
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('button', { name: 'Your account' })).toContainText(email);
});

test('refuses a wrong password, and signs in after a reset', async ({ openDevice }) => {
  const credentials = { email: (await createEmulatorUser()).email, password: 'new-password' };
  const device = await openDevice(ONLINE);
  const { page } = device;
  device.allowHttpStatus(400);
  await openSettingsRow(device, 'Your account');
  await getButton(page, 'Sign in').click();
  await submitCredentials(device, credentials);
  await expect(page.getByRole('alert')).toContainText('The email or password is not right');

  await getButton(page, 'Forgot password?').click();
  await confirmDialog(device, 'Send link');
  await confirmDialog(device, 'Done');
  const response = await fetch(
    `${getLocalUrl('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`
  );
  const { oobCode } = (await response.json()).oobCodes.find(
    ({ email }) => email === credentials.email
  );
  await callAuth('resetPassword', { oobCode, newPassword: credentials.password });
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('removes synced routes on sign-out if asked, and restores them on sign-in', async ({
  openDevice,
}) => {
  const user = await createEmulatorUser();
  const device = await openSyncedDevice(openDevice, user);
  await getButton(device.page, 'Sign out').click();
  await device.page.getByRole('radio', { name: 'Remove from this device' }).click();
  await expectAccessible(device.page);
  await confirmDialog(device, 'Sign out');
  await expect(getButton(device.page, 'Sign in')).toBeVisible();
  expect(await device.getRoutes()).toEqual([]);
  await getButton(device.page, 'Sign in').click();
  await submitCredentials(device, user);
  await expect(device.page.getByText('Cloud sync is on.')).toBeVisible();
  await returnToRouteList(device);
  await expect(getRouteRow(device, ROUTE_NAME)).toContainText('Synced');
});

test('keeps the routes of two accounts and a guest apart on one device', async ({ openDevice }) => {
  const user = await createEmulatorUser();
  const device = await openSyncedDevice(openDevice, user);
  const { page } = device;
  const listNames = async () => (await device.getRoutes()).map(({ name }) => name);
  await getButton(page, 'Sign out').click();
  await confirmDialog(device, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await returnToRouteList(device);
  await expect(page.getByText(`1 route of ${user.email}`)).toBeVisible();
  await getRouteRow(device, ROUTE_NAME).click();
  await expect(getButton(page, 'Export')).toBeEnabled();
  await expect(page.getByRole('button', { name: /^(Tidy up|Edit stop)/ })).toHaveCount(0);
  await expectAccessible(page);
  await getButton(page, 'Back').click();

  await device.addRoutes([createFinishedRoute({ name: '77 Broadway' })]);
  await openSettingsRow(device, 'Your account');
  await getButton(page, 'Sign in').click();
  await submitCredentials(device, await createEmulatorUser());
  await expect(page.getByRole('dialog')).toContainText(
    '1 route from another account will be hidden'
  );
  await confirmDialog(device, 'Cancel');
  expect(await listNames()).toHaveLength(2);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('radio', { name: 'Leave it out' })).toBeChecked();
  await confirmDialog(device, 'Sign in');
  await getButton(page, 'Sign out').click();
  await confirmDialog(device, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await device.getRoutes()).toMatchObject([
    { name: '77 Broadway', local: { ownerId: null } },
  ]);
});

test('removes kept routes after sign-out, once the server confirms them', async ({
  openDevice,
}) => {
  const device = await openSyncedDevice(openDevice, await createEmulatorUser());
  const { page } = device;
  await getButton(page, 'Sign out').click();
  await confirmDialog(device, 'Sign out');
  await getButton(page, 'Remove from this device').click();
  await device.setControls({ isOffline: true });
  await confirmDialog(device, 'Remove');
  await expect(page.getByRole('dialog')).toContainText('Go online to remove routes');
  await device.setControls({ isOffline: false });
  await confirmDialog(device, 'Remove');
  await expect.poll(device.getRoutes).toEqual([]);
});

test('asks to finish a recording before sign-out, which a revocation does not interrupt', async ({
  openDevice,
}) => {
  const user = await createEmulatorUser();
  const device = await openDevice(ONLINE);
  const { page } = device;
  device.allowHttpStatus(401);
  await signIn(device, user);
  await startRecording(device);
  await getButton(page, 'Back').click();
  await openSettingsRow(device, 'Your account');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Finish or discard it, then sign out');
  await expectAccessible(page);
  await confirmDialog(device, 'Open route');

  await postFunction('signOutOtherDevices', {}, user.idToken);
  await expect(page.getByText('You have been signed out. Recording goes on.')).toBeVisible();
  await device.driveDistance(300);
  await addStop(device);
  expect(await device.getRoutes()).toMatchObject([{ state: 'RECORDING', stops: [{}] }]);
});

/** Gets a link code on `device`, which shows Your account. */
async function createLinkCode(device, user) {
  await device.page.getByRole('button', { name: 'Add a device' }).click();
  await confirmWithPassword(device, user.password, 'Get code');
  const code = await device.page.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await expectAccessible(device.page);
  await confirmDialog(device, 'Done');
  return code;
}

test('lists a link-code device that does not sync, and signs it out singly', async ({
  openDevice,
}) => {
  const user = await createEmulatorUser();
  const phone = await openSyncedDevice(openDevice, user);
  const tablet = await openDevice({ ...ONLINE, name: 'Tablet' });
  tablet.allowHttpStatus(401);
  await openSettingsRow(tablet, 'Your account');
  await getButton(tablet.page, 'Sign in').click();
  await submitLinkCode(tablet, await createLinkCode(phone, user));
  await confirmDialog(tablet, 'Sign in');
  await expect(tablet.page.getByText('By link code')).toBeVisible();

  await getButton(phone.page, 'Back').click();
  await phone.page.getByRole('button', { name: 'This device and 1 other' }).click();
  await expect(phone.page.getByText('By link code · Not synced yet')).toBeVisible();
  await getButton(phone.page, 'Sign out Tablet').click();
  await expectAccessible(phone.page);
  await confirmDialog(phone, 'Sign out');
  await expect(phone.page.getByText('None yet.')).toBeVisible();
  await expect(tablet.page.getByText(`${user.email} was signed out`)).toBeVisible();
});

test('syncs a device by link code, which learns while idle that it was signed out', async ({
  openDevice,
}) => {
  const user = await createEmulatorUser();
  const phone = await openSyncedDevice(openDevice, user);
  const laptop = await openDevice({ ...ONLINE, name: 'Laptop' });
  await signIn(laptop, user);
  const tablet = await openDevice({ ...ONLINE, name: 'Tablet' });
  for (const device of [phone, laptop, tablet]) device.allowHttpStatus(401);

  await getButton(tablet.page, 'Settings').click();
  await tablet.page.getByRole('switch', { name: 'Cloud sync' }).click();
  await submitLinkCode(tablet, await createLinkCode(phone, user));
  await expect(tablet.page.getByRole('dialog')).toContainText(user.email);
  await confirmDialog(tablet, 'Sign in');
  await expect.poll(tablet.getRoutes).toHaveLength(1);
  await tablet.page.getByRole('button', { name: 'Your account' }).click();
  await expect(tablet.page.getByText('By link code')).toBeVisible();
  await expect(
    tablet.page.getByRole('button', { name: /^(Delete account|Add a device)/ })
  ).toHaveCount(0);

  await waitUntilRevocable();
  await phone.page.getByRole('button', { name: 'Sign out other devices' }).click();
  await confirmWithPassword(phone, user.password, 'Sign them out');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await expect(tablet.page.getByText(`${user.email} was signed out`)).toBeVisible();
  await expect(laptop.page.getByText('You have been signed out.')).toBeVisible();
  expect(await tablet.getRoutes()).toHaveLength(1);
  await phone.addRoutes([createFinishedRoute({ name: '77 Broadway' })]);
  await returnToRouteList(phone);
  await expect(getRouteRow(phone, '77 Broadway')).toContainText('Synced');

  const signedOutNotice = tablet.page.getByText('Routes are not synced or uploaded.');
  await returnToRouteList(tablet);
  await expect(signedOutNotice).toBeVisible();
  await getButton(tablet.page, 'Details').click();
  await getButton(tablet.page, 'Stay signed out').click();
  await expect(signedOutNotice).toHaveCount(0);
});

test('deletes the account and its cloud data only with its password', async ({ openDevice }) => {
  const user = await createEmulatorUser();
  const cloudRoutes = getAdminServices().firestore.collection(`users/${user.userId}/routes`);
  const device = await openSyncedDevice(openDevice, user);
  const { page } = device;
  [400, 401].forEach(device.allowHttpStatus);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await confirmWithPassword(device, 'wrong-password', 'Delete account');
  await expect(page.getByText('That password is not right')).toBeVisible();
  expect((await cloudRoutes.get()).size).toBe(1);
  await confirmWithPassword(device, user.password, 'Delete account');
  await expect(page.getByText('Account deleted')).toBeVisible();
  expect((await cloudRoutes.get()).size).toBe(0);
  expect(await device.getRoutes()).toMatchObject([{ name: ROUTE_NAME, local: { ownerId: null } }]);
});

test('offers to download the routes that a device lacks before it deletes the account', async ({
  openDevice,
}) => {
  const user = await createEmulatorUser();
  const otherDevice = await createEmulatorSyncDevice(user);
  const pushRoute = () => otherDevice.addRoute().then(otherDevice.sync);
  const device = await openDevice(ONLINE);
  const { page } = device;
  device.allowHttpStatus(401);
  await pushRoute();
  await openSettingsRow(device, 'Your account');
  await getButton(page, 'Sign in').click();
  await submitCredentials(device, user);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('The cloud has 1 route that this device lacks')).toBeVisible();
  await expectAccessible(page);
  await confirmDialog(device, 'Delete anyway');
  await pushRoute();
  await confirmWithPassword(device, user.password, 'Delete account');
  await expect(page.getByText('The cloud has 2 routes that this device lacks')).toBeVisible();
  await confirmDialog(device, 'Download first');
  await confirmWithPassword(device, user.password, 'Delete account');
  await expect(page.getByText('Account deleted')).toBeVisible();
  expect(await device.getRoutes()).toHaveLength(2);
});

test('deletes the guest user that naming stops created', async ({ openDevice }) => {
  const device = await openDevice(ONLINE);
  const { page } = device;
  const responses = ['reverseGeocode', 'snapRoute'].map((name) =>
    page.waitForResponse(`**/${name}`)
  );
  await device.addRoutes([createFinishedRoute()]);
  await Promise.all(responses);
  await openSettingsRow(device, 'Your account');
  await getButton(page, 'Delete guest ID').click();
  await confirmDialog(device, 'Delete');
  await expect(page.getByText('Guest ID deleted')).toBeVisible();
  await expect(getButton(page, 'Delete guest ID')).toHaveCount(0);
});
