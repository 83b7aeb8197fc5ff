import { expect, test } from './support/fixtures.js';
import { fillSetup, getButton } from './support/recording.js';
import { getField, openReview, openStopEditor } from './support/review.js';
import { createPlanarRoute } from '../dev/testing/createPlanarRoute.js';
import { PLANAR_RIDES } from '../dev/testing/planarRides.js';

/** Taps `control` twice near its left edge, the second time once `result` has taken its place. */
async function doubleTap(page, control, result) {
  await control.click({ trial: true });
  const { x, y, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + 30, y + height / 2);
  // Timers stand still between the taps, so that a slow computer still makes a double tap.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  await expect(result).toBeVisible();
  await page.clock.runFor(250);
  await tap();
  await page.clock.resume();
  await expect(page.getByTestId('tap-guard')).toHaveCount(0);
}

const openTouchDevice = (openDevice) =>
  openDevice({ hasTouch: true }).then(async (device) => {
    await device.page.clock.install();
    return device;
  });

test('a double tap on Start, Resume or Finish is one action', async ({ openDevice }) => {
  const device = await openTouchDevice(openDevice);
  const { page } = device;
  await fillSetup(device);
  await doubleTap(page, getButton(page, 'Start'), getButton(page, 'Pause'));
  expect(await device.getRoutes()).toMatchObject([{ state: 'RECORDING' }]);

  await device.driveFor(30);
  await getButton(page, 'Pause').click();
  await doubleTap(page, getButton(page, 'Resume'), getButton(page, 'Add Stop'));
  expect(await device.getRoutes()).toMatchObject([{ state: 'RECORDING', stops: [] }]);

  await doubleTap(page, getButton(page, 'Finish'), page.getByRole('dialog'));
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double tap on Dismiss opens no editor, while a counter counts every tap', async ({
  openDevice,
}) => {
  const device = await openTouchDevice(openDevice);
  const { page } = device;
  await openReview(device, createPlanarRoute(PLANAR_RIDES.terminus));
  await page.getByRole('checkbox', { name: '1 suggested' }).click();
  await doubleTap(page, getButton(page, 'Dismiss'), page.getByText('Suggestion dismissed'));
  await expect(getField(device, 'Passing time')).toHaveCount(0);

  await openStopEditor(device, 1);
  await getButton(page, 'One more got on').click({ clickCount: 3 });
  await expect(getField(device, 'Got on')).toHaveValue('3');
});
