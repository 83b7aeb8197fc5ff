import { range } from 'es-toolkit';
import { buffer } from 'node:stream/consumers';

import { openSettingsRow } from './support/account.js';
import { pickFile } from './support/files.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { confirmDialog, getButton, getRouteRow } from './support/recording.js';
import { chooseRouteAction } from './support/review.js';
import { createBackup } from '../dev/testing/backupFiles.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';
import { createTestDevice } from '../dev/testing/createTestDevice.js';

const pickBackup = (device, content, buttonLabel = 'Choose a file') =>
  pickFile(device, content, { name: 'survey.stoptrace', buttonLabel });

test('backs up, refuses bad files, and brings a deleted route back', async ({ device }) => {
  const { page } = device;
  await device.addRoutes(
    ['15 Belmont', '77 Broadway'].map((name) => createFinishedRoute({ name }))
  );
  await openSettingsRow(device, 'Back up');
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Save backup').click();
  const download = await downloadEvent;
  const content = await buffer(await download.createReadStream());
  expect(download.suggestedFilename()).toMatch(/^Stoptrace_backup_[\d_-]+\.stoptrace$/);
  await expect(page.getByText('The file holds 2 routes')).toBeVisible();

  await device.relaunch();
  await getRouteRow(device, '77 Broadway').click();
  await chooseRouteAction(device, 'Delete route');
  await confirmDialog(device, 'Delete');
  await openSettingsRow(device, 'Restore a backup');
  await pickBackup(device, '<gpx/>');
  await expect(page.getByRole('alert')).toContainText('This is not a Stoptrace backup');
  await pickBackup(device, content.subarray(0, 2000), 'Choose another file');
  await expect(page.getByRole('alert')).toContainText('The end of this backup is missing');
  await pickBackup(device, content, 'Choose another file');
  await expect(page.getByText('Backup of 2 routes')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Restore settings too' })).not.toBeChecked();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('1 route brought back')).toBeVisible();
  await expect(page.getByText('1 route already here')).toBeVisible();
  await getButton(page, 'Show routes').click();
  await expect(getRouteRow(device, '77 Broadway')).toBeVisible();
  expect(await device.getRoutes()).toHaveLength(2);
});

test('a restore that is cancelled or meets full storage is completed by the next', async ({
  device,
}) => {
  const { page } = device;
  const routeCount = 300;
  const source = await createTestDevice();
  await source.routes.addRoutes(range(routeCount).map(() => createFinishedRoute()));
  await openSettingsRow(device, 'Restore a backup');
  await pickBackup(device, (await createBackup(source)).bytes);
  await device.setControls({ isStorageFull: true });
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText('This device may be full');
  await device.setControls({ isStorageFull: false });

  // Slowed down, so that the restore outlasts the tap on Cancel.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 10 });
  await getButton(page, 'Restore').click();
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Partly restored')).toBeVisible();
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expectAccessible(page);
  expect((await device.getRoutes()).length).toBeLessThan(routeCount);
  await getButton(page, 'Restore').click();
  await getButton(page, 'Show routes').click();
  expect(await device.getRoutes()).toHaveLength(routeCount);
});
