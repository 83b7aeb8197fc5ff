import { expect } from '@playwright/test';

const SAMPLE_INTERVAL = 8;
const CONTENT_SELECTOR = `:is(input, textarea, [role=button], [role=checkbox], [role=dialog],
  [role=heading], [role=radio], [role=switch], [role=tab]):not([data-testid=modal-backdrop])`;

/** Runs in the page. Returns the labels of the elements of `selector` that `message` is drawn over. */
function listCoveredLabels(message, { selector, interval }) {
  const { left, top, right, bottom } = message.getBoundingClientRect();
  const labels = new Set();
  for (let x = left + 1; x < right; x += interval) {
    for (let y = top + 1; y < bottom; y += interval) {
      const stack = document.elementsFromPoint(x, y);
      const index = stack.indexOf(message);
      const element = index >= 0 && stack[index + 1].closest(selector);
      if (element) labels.add(element.ariaLabel ?? element.textContent);
    }
  }
  return [...labels];
}

/** Asserts that a message is in view, and is drawn over no control or title. */
export async function expectMessageCoversNothing(page) {
  const message = page.getByTestId('message');
  const options = { selector: CONTENT_SELECTOR, interval: SAMPLE_INTERVAL };
  await expect(message).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => message.evaluate(listCoveredLabels, options)).toEqual([]);
}

/** Shows a long message with an action, checks that it covers nothing, and hides it. */
export async function auditMessageArea(page) {
  await page.evaluate(() =>
    window.stoptrace.services.snackbar.showMessage('Stops moved to where the bus stopped', {
      label: 'Undo',
    })
  );
  await expectMessageCoversNothing(page);
  await page.evaluate(() => window.stoptrace.services.snackbar.dismissMessage());
}
