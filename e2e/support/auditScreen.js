import { expect, expectAccessible } from './fixtures.js';
import { auditMessageArea } from './messages.js';

const MIN_TARGET_SIZE = 48;
// Map pins are exempt: the stop table has a full-size target for each.
const TARGET_SELECTOR = `:is(input, textarea, [role=button], [role=checkbox], [role=link],
  [role=menuitem], [role=radio], [role=slider], [role=switch]):not([aria-label^="Map pin"]):visible`;

const listSmallTargets = (page) =>
  page
    .locator(TARGET_SELECTOR)
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE
    );

/**
 * Waits for `expectedText`, then runs axe in both themes, measures the touch targets, and checks that a
 * message has room.
 */
export async function auditScreen(page, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(window.requestAnimationFrame));
    await expectAccessible(page);
  }
  expect(await listSmallTargets(page)).toEqual([]);
  await auditMessageArea(page);
}

/** Presses, in turn, the topmost buttons whose names start with `labels`. */
export async function pressButtons(page, ...labels) {
  for (const label of labels) {
    const name = new RegExp(`^${label}`);
    await page.getByRole('button', { name }).last().click();
  }
}

export async function auditDialog(page, openLabel, expectedText, closeLabel = 'Cancel') {
  await pressButtons(page, openLabel);
  await auditScreen(page, expectedText);
  await pressButtons(page, closeLabel);
}
