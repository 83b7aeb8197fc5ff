// Page helpers for the account screens. Each takes a device.
import { expect } from '@playwright/test';

import { confirmDialog, getButton } from './recording.js';

/** Opens a row of Settings from Route List. */
export async function openSettingsRow({ page }, name) {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name }).click();
}

/** Goes back to Route List from a screen that Settings opened. */
export async function returnToRouteList({ page }) {
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await getButton(page, 'Back').click();
}

export async function submitCredentials({ page }, { email, password }, submitLabel = 'Sign in') {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, submitLabel).click();
}

export async function submitLinkCode({ page }, code, submitLabel = 'Sign in') {
  await page.getByRole('radio', { name: 'Link code' }).click();
  await page.getByRole('textbox', { name: 'Link code' }).fill(code);
  await getButton(page, submitLabel).click();
}

/** Submits the sign-in form, and accepts the question about the device's routes if there is one. */
async function completeSignIn(device, user, submitLabel) {
  const isAsked = (await device.getRoutes()).some(({ local }) => local.ownerId !== user.userId);
  await submitCredentials(device, user, submitLabel);
  if (isAsked) await confirmDialog(device, submitLabel);
}

/** Turns Cloud sync on by signing in as `user`. It starts and ends on Route List. */
export async function signIn(device, user) {
  const { page } = device;
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await completeSignIn(device, user, 'Sign in');
  await expect(page.getByRole('switch', { name: 'Cloud sync' })).toBeChecked();
  await getButton(page, 'Back').click();
}

/** Links the timetable account of `operator`. It starts and ends on Route List. */
export async function linkAccount(device, operator) {
  await openSettingsRow(device, 'Timetable account');
  await completeSignIn(device, operator, 'Link');
  await expect(getButton(device.page, 'Unlink')).toBeVisible();
  await returnToRouteList(device);
}
