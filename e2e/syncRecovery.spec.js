import { signIn } from './support/account.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { confirmDialog, getButton, getRouteRow } from './support/recording.js';
import { chooseRouteAction } from './support/review.js';
import { MAX_ACCOUNT_BYTES } from '../core/sync/protocol.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';
import { createEmulatorUser, getAdminServices } from '../dev/testing/emulators.js';

/** Returns { device, user }: an online device with the synced route "Old". */
async function openSyncedDevice(openDevice) {
  const user = await createEmulatorUser();
  const device = await openDevice({ controls: { isOffline: false } });
  await signIn(device, user);
  await device.addRoutes([createFinishedRoute({ name: 'Old', waypointCount: 1000 })]);
  await expect(getRouteRow(device, 'Old')).toContainText('Synced');
  return { device, user };
}

test('a full account says so, and syncs again once a route is deleted', async ({ openDevice }) => {
  const { device, user } = await openSyncedDevice(openDevice);
  const stateReference = getAdminServices().firestore.doc(`users/${user.userId}/sync/state`);
  await stateReference.update({ storedBytes: MAX_ACCOUNT_BYTES });
  await device.addRoutes([createFinishedRoute({ name: 'Latest' })]);
  const notice = device.page.getByText('Your cloud storage is full');
  await expect(notice).toBeVisible();
  await expect(getRouteRow(device, 'Latest')).toContainText('Waiting to sync');
  await expectAccessible(device.page);

  await getRouteRow(device, 'Old').click();
  await chooseRouteAction(device, 'Delete');
  await confirmDialog(device, 'Delete');
  await expect(getRouteRow(device, 'Latest')).toContainText('Synced');
  await expect(notice).toBeHidden();
});

test('sync restores a damaged route, and one that never synced can be removed', async ({
  openDevice,
}) => {
  const { device } = await openSyncedDevice(openDevice);
  const { page } = device;
  const [{ local }] = await device.getRoutes();
  await page.evaluate(
    (keys) => window.stoptrace.services.keyValueStore.multiSet(keys.map((key) => [key, '{"id":'])),
    [local.storageKey, 'route:09999999999999:unsynced:x']
  );
  await device.relaunch();
  await expect(getRouteRow(device, 'Old')).toContainText('Synced');
  await expect(page.getByText('1 saved route cannot be read')).toBeVisible();

  await getButton(page, 'Remove what cannot be read').click();
  await expectAccessible(page);
  await confirmDialog(device, 'Remove');
  await expect(page.getByText('cannot be read')).toHaveCount(0);
});
