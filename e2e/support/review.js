// Page helpers for Route Review and Stop Editor. Each takes a device.
import { expect } from '@playwright/test';

import { getButton, getRouteRow } from './recording.js';

export const getStopRows = ({ page }) => page.getByTestId('stop-row');

export const getStopButton = ({ page }, seq) =>
  page.getByRole('button', { name: new RegExp(`^Edit stop ${seq},`) });

export const getField = ({ page }, name) => page.getByRole('textbox', { name, exact: true });

/** Stores the { route, tracksById } `entry`, and opens it from Route List. */
export async function openReview(device, { route, tracksById }) {
  await device.addRoutes([{ route, tracksById }]);
  await getRouteRow(device, route.name).click();
  await expect(device.page.getByTestId('route-summary')).toBeVisible();
}

export async function openStopEditor(device, seq) {
  await getStopButton(device, seq).click();
  await expect(device.page.getByRole('heading', { name: `Stop ${seq} of` })).toBeVisible();
}

/** Fills in `textsByLabel` in Stop Editor, saves, and waits until it has closed. */
export async function saveStop(device, textsByLabel = {}) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(device, label).fill(text);
  }
  await getButton(device.page, 'Save').click();
  await expect(getField(device, 'Passing time')).toHaveCount(0);
}

export async function chooseRouteAction({ page }, name) {
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', { name }).click();
}

/** Returns the centre of a map marker, once the camera has come to rest. */
export async function getMarkerCenter(marker) {
  let box = null;
  const isAtRest = async () => {
    const previousBox = box;
    box = await marker.boundingBox();
    return box !== null && box.x === previousBox?.x && box.y === previousBox.y;
  };
  await expect.poll(isAtRest, { intervals: [500] }).toBe(true);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
