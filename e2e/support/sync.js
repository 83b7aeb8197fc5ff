// Page helpers for several devices that sync one route.
import { signIn } from './account.js';
import { expect } from './fixtures.js';
import { confirmDialog, getButton, getRouteRow } from './recording.js';
import { chooseRouteAction, openStopEditor, saveStop } from './review.js';
import { createFinishedRoute } from '../../dev/testing/createFinishedRoute.js';
import { createEmulatorUser } from '../../dev/testing/emulators.js';

export const ROUTE_NAME = '15 Belmont';

export const goBack = ({ page }) => getButton(page, 'Back').click();

/** Returns online devices with `names`, signed in to one new account. */
export async function openSyncedDevices(openDevice, names = ['Phone', 'Tablet']) {
  const user = await createEmulatorUser();
  const devices = [];
  for (const name of names) {
    devices.push(await openDevice({ name, controls: { isOffline: false } }));
    await signIn(devices.at(-1), user);
  }
  return devices;
}

export async function addSyncedRoute(devices) {
  await devices[0].addRoutes([createFinishedRoute()]);
  for (const device of devices) {
    await expect(getRouteRow(device, ROUTE_NAME)).toContainText('Synced');
  }
}

/** Edits a stop, from Route List to Route List. */
export async function editStop(device, seq, textsByLabel) {
  await getRouteRow(device, ROUTE_NAME).click();
  await openStopEditor(device, seq);
  await saveStop(device, textsByLabel);
  await goBack(device);
}

export async function deleteRoute(device) {
  await getRouteRow(device, ROUTE_NAME).click();
  await chooseRouteAction(device, 'Delete');
  await expect(device.page.getByRole('dialog')).toContainText('timetable account is not deleted');
  await confirmDialog(device, 'Delete');
}
