import {
  linkAccount,
  openSettingsRow,
  returnToRouteList,
  submitCredentials,
  submitLinkCode,
} from './support/account.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { confirmDialog, getButton, getRouteRow, recordRoute } from './support/recording.js';
import { getLocalUrl } from '../dev/ports.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';
import { createEmulatorUser, getAdminServices } from '../dev/testing/emulators.js';
import {
  createOperator,
  listTimetableRoutes,
  setSchedulerStatus,
} from '../dev/testing/timetable.js';

const ONLINE = { controls: { isOffline: false } };

test('a route finished while not linked is saved with a "Not linked" badge', async ({
  openDevice,
}) => {
  const device = await openDevice(ONLINE);
  const route = await recordRoute(device);
  expect(route.state).toBe('FINISHED');
  await getButton(device.page, 'Back').click();
  await expect(getRouteRow(device, route.name)).toContainText('Not linked');
});

test('an upload is pending during a 503, and uploaded after recovery', async ({ openDevice }) => {
  const operator = await createOperator();
  const device = await openDevice(ONLINE);
  const { page } = device;
  device.allowHttpStatus(503);
  // If stop names arrive after a failed attempt, the next request first learns its version.
  device.allowHttpStatus(409);
  await linkAccount(device, operator);
  await setSchedulerStatus(operator, 503);
  const { name } = await recordRoute(device);
  await expect(page.getByText('Upload delayed')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRouteRow(device, name)).toContainText('Upload pending');

  await device.relaunch();
  await openSettingsRow(device, 'Linked · 1 upload pending');
  await expect(page.getByRole('button', { name })).toContainText(
    /not answering\. Next attempt at \d/
  );
  await expectAccessible(page);
  await returnToRouteList(device);

  await setSchedulerStatus(operator, 200);
  await device.advanceClock(5 * 60000);
  await expect(getRouteRow(device, name)).toContainText('Uploaded');
  const [{ remoteId, stops }] = await device.getRoutes();
  expect(await listTimetableRoutes(operator)).toMatchObject([
    { remoteId, name, stops: stops.map(({ lat, lon }) => ({ lat, lon })) },
  ]);
});

test('a refused link says why, and changes nothing', async ({ openDevice }) => {
  const device = await openDevice(ONLINE);
  const { page } = device;
  device.allowHttpStatus(403);
  await openSettingsRow(device, 'Timetable account');
  await submitCredentials(device, await createEmulatorUser(), 'Link');
  await expect(page.getByRole('alert')).toContainText('Ask your administrator for operator access');
  await submitLinkCode(device, '0000-0000-0000', 'Link');
  await expect(page.getByRole('alert')).toContainText('This code is wrong');
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Timetable account' })).toContainText('Not linked');
  await expect(page.getByRole('button', { name: 'Your account' })).toContainText('Not signed in');
});

test("links by the stand-in's code after asking, and its page shows the timetable", async ({
  openDevice,
}) => {
  const name = '<img src=x> King & "Queen"';
  const device = await openDevice(ONLINE);
  const { page } = device;
  await device.addRoutes([createFinishedRoute({ name })]);
  const schedulerPage = await page.context().newPage();
  await schedulerPage.goto(`${getLocalUrl('scheduler')}/?accountId=sample-transit`);
  const code = await schedulerPage.getByLabel('Link code').textContent();

  await openSettingsRow(device, 'Timetable account');
  await submitLinkCode(device, code.toLowerCase().replaceAll('-', ' '), 'Link');
  await expect(page.getByRole('dialog', { name: 'Link to Sample Transit?' })).toContainText(
    '1 route will be sent'
  );
  await confirmDialog(device, 'Cancel');
  await getButton(page, 'Link').click();
  await confirmDialog(device, 'Link');
  await expect(page.getByRole('heading', { name: 'No uploads pending' })).toBeVisible();

  await schedulerPage.reload();
  const [{ remoteId }] = await device.getRoutes();
  const timetable = schedulerPage.getByRole('article').filter({ hasText: remoteId });
  await expect(timetable.getByRole('heading')).toHaveText(name);
  await expect(timetable.getByRole('row').nth(1)).toContainText('07:42:50');
  await expectAccessible(schedulerPage);

  await getButton(page, 'Unlink').click();
  await confirmDialog(device, 'Unlink');
  await getButton(page, 'Link').click();
  await expect(getButton(page, 'Unlink')).toBeVisible();
});

test('a revoked role fails the upload at once, and Route Review retries it', async ({
  openDevice,
}) => {
  const operator = await createOperator();
  const profile = getAdminServices().firestore.doc(`users/${operator.userId}`);
  const device = await openDevice(ONLINE);
  const { page } = device;
  device.allowHttpStatus(403);
  await linkAccount(device, operator);
  await profile.update({ role: null });
  const [{ name }] = await device.addRoutes([createFinishedRoute()]);
  await expect(getRouteRow(device, name)).toContainText('Upload failed');
  await getRouteRow(device, name).click();
  await expect(page.getByText('Ask your administrator for operator access')).toBeVisible();

  await profile.update({ role: 'operator' });
  await getButton(page, 'Retry upload').click();
  await getButton(page, 'Back').click();
  await expect(getRouteRow(device, name)).toContainText('Uploaded');
});
