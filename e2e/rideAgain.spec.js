import { auditScreen } from './support/auditScreen.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import {
  addStop,
  confirmDialog,
  finishRecording,
  getButton,
  startRecording,
} from './support/recording.js';
import { chooseRouteAction, getStopButton, openStopEditor, saveStop } from './support/review.js';

const getBanner = (page) => page.getByTestId('stop-banner');

/** Taps while the bus halts at 370, 1,070 and 1,400 m, names the first stop, and stays in Review. */
async function recordKnownRun(device) {
  await startRecording(device);
  for (const durationS of [70, 110, 65]) {
    await device.driveFor(durationS);
    await addStop(device);
  }
  await device.driveFor(40);
  await finishRecording(device);
  await openStopEditor(device, 1);
  await saveStop(device, { Name: 'Library' });
}

test('riding again notes the known stops, also locked and across a kill', async ({ device }) => {
  const { page } = device;
  await recordKnownRun(device);
  await chooseRouteAction(device, 'Ride again');
  await expect(page.getByText(/^3\sknown stops$/)).toBeVisible();
  await page.getByRole('switch', { name: 'Count passengers' }).click();
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Add Stop')).toBeVisible();
  await device.driveFor(35);
  await expect(page.getByText('Next: Library')).toBeVisible();

  await device.driveFor(85);
  await expect(getBanner(page)).toContainText(/1 · Library.*noted for you/);
  await getButton(page, 'One more got on').click({ clickCount: 3 });
  await expect(page.getByTestId('live-boardingCount')).toHaveText('3');
  await expect(page.getByTestId('live-stop-count')).toHaveText('1 of 3');
  await expectAccessible(page);

  await device.setControls({ isLocked: true });
  await device.driveFor(105);
  await device.setControls({ isLocked: false });
  await expect(getBanner(page)).toContainText('2 · Stop 2');
  await getButton(page, 'Skip').click();
  await expect(getBanner(page)).toContainText('1 · Library');

  await device.relaunch();
  await getButton(page, 'Open recording').click();
  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'Add Stop')).toBeVisible();
  await device.driveFor(60);
  expect((await finishRecording(device)).stops).toMatchObject([
    { captureSource: 'AUTOMATIC', boardingCount: 3 },
    { captureSource: 'AUTOMATIC', boardingCount: null },
  ]);
});

test('says why no stops are noted on a bus that goes the other way, or without GPS', async ({
  device,
}) => {
  const { page } = device;
  await recordKnownRun(device);
  await device.setControls({ isReversed: true });
  await chooseRouteAction(device, 'Ride again');
  await getButton(page, 'Start').click();
  await expect(getBanner(page)).toContainText('Each is noted');
  await device.driveDistance(3300);
  await auditScreen(page, 'Going the other way');
  await expect(getBanner(page)).toContainText('Add one each time');
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('checkbox', { name: 'Count passengers' }).click();
  await expect(getButton(page, 'One more got on')).toBeVisible();
  await expect(page.getByText('Other way: add stops')).toBeInViewport({ ratio: 1 });
  await device.setControls({ isGpsCut: true });
  await device.driveFor(35);
  await expect(
    page.getByText('Waiting for GPS').locator('..').getByText('Stops are not noted.')
  ).toBeVisible();
  await expect(getBanner(page)).toContainText('Add one each time');
  await expect(page.getByTestId('live-stop-count')).toHaveText('0 of 3');
});

test('a new route adds no stop by itself, and a tap takes a known name offline', async ({
  device,
}) => {
  const { page } = device;
  await recordKnownRun(device);
  await getButton(page, 'Back').click();
  await startRecording(device, { name: '9 Powell' });
  await expect(getButton(page, 'One more got on')).toHaveCount(0);
  await device.driveFor(70);
  await addStop(device);
  await expect(getBanner(page)).toContainText('1 · Library');
  await device.driveFor(160);
  expect((await finishRecording(device)).stops).toHaveLength(1);
});

test('a line is ridden again from its screen', async ({ device }) => {
  const { page } = device;
  await recordKnownRun(device);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Lines' }).click();
  await page.getByRole('button', { name: /Inbound.*1\srun/ }).click();
  await getButton(page, 'Ride again').click();
  await getButton(page, 'Start').click();
  await expect(page.getByTestId('live-stop-count')).toHaveText('0 of 3');
  // The map, which has these buttons, shows the line before the first fix.
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await device.driveFor(245);
  await getButton(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toContainText(/It has 2\sstops before this one\./);
  await confirmDialog(device, 'Keep recording');
  expect((await finishRecording(device)).stops).toHaveLength(3);
  await expect(getStopButton(device, 1)).toContainText('Library');
});
