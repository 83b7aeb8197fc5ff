// Page helpers for Route List, Recording Setup and Live Recording. Each takes a device.
import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getRouteRow = ({ page }, name) =>
  page.getByTestId('route-row').filter({ has: page.getByText(name, { exact: true }) });

export const confirmDialog = ({ page }, label) =>
  getButton(page.getByRole('dialog'), label).click();

/** Fills in Recording Setup from Route List. `choices` are the labels of the options to pick. */
export async function fillSetup({ page }, { name = '15 Belmont', choices = ['Inbound'] } = {}) {
  await getButton(page, 'New route').click();
  await page.getByRole('textbox', { name: 'Route name' }).fill(name);
  for (const label of choices) await page.getByRole('radio', { name: label, exact: true }).click();
}

/** Goes from Route List to Live Recording. `options` are those of fillSetup. */
export async function startRecording(device, options) {
  await fillSetup(device, options);
  await getButton(device.page, 'Start').click();
  await expect(getButton(device.page, 'Add Stop')).toBeVisible();
}

export async function addStop({ page }) {
  const counter = page.getByTestId('live-stop-count');
  const stopCount = parseInt(await counter.textContent(), 10);
  await getButton(page, 'Add Stop').click();
  await expect(counter).toHaveText(new RegExp(`^${stopCount + 1}\\b`));
}

/** Goes from Live Recording to Route Review, and returns the finished route. */
export async function finishRecording(device) {
  const { id } = (await device.getRoutes()).find(({ state }) => state !== 'FINISHED');
  await getButton(device.page, 'Finish').click();
  await confirmDialog(device, 'Finish');
  await expect(device.page.getByTestId('live-stop-count')).toHaveCount(0);
  return (await device.getRoutes()).find((route) => route.id === id);
}

/** Records a route with evenly spaced stops, from Route List to Route Review, and returns it. */
export async function recordRoute(device, { distanceM = 900, stopCount = 3, ...options } = {}) {
  await startRecording(device, options);
  for (let legIndex = 0; legIndex <= stopCount; legIndex++) {
    if (legIndex > 0) await addStop(device);
    await device.driveDistance(distanceM / (stopCount + 1));
  }
  return finishRecording(device);
}

/** Swipes a row of Route List to the left, which opens the delete dialog. */
export async function swipeRouteRow(device, name) {
  const { mouse } = device.page;
  const { x, y, width, height } = await getRouteRow(device, name).boundingBox();
  await mouse.move(x + 0.9 * width, y + height / 2);
  await mouse.down();
  await mouse.move(x + 0.3 * width, y + height / 2, { steps: 4 });
  await mouse.up();
}
