import { test as baseTest, expect } from '@playwright/test';
import axe from 'axe-core';

import { openDevice } from './openDevice.js';

export { expect };

// The Firestore emulator answers 400 when the SDK closes a channel that it has closed itself.
const CHANNEL_CLOSE_PATTERN = /\/channel\?.*&TYPE=terminate/;

/**
 * Fixtures: `openDevice(options)` opens a simulated device, and `device` is one with the default
 * options. Any console error fails the test. Chromium logs each HTTP error response as one, so a
 * test that provokes a refusal declares it with `device.allowHttpStatus(status)`.
 */
export const test = baseTest.extend({
  async openDevice({ browser }, provideFixture) {
    const pages = [];
    const errors = [];
    await provideFixture(async (options) => {
      const allowedStatuses = new Set();
      function collectErrors(page) {
        pages.push(page);
        page.on('pageerror', (error) => errors.push(error.stack));
        page.on('console', (message) => {
          const status = Number(/responded with a status of (\d+)/.exec(message.text())?.[1]);
          const isExpected =
            allowedStatuses.has(status) || CHANNEL_CLOSE_PATTERN.test(message.location().url);
          if (message.type() === 'error' && !isExpected) {
            errors.push(`${message.text()} (${message.location().url})`);
          }
        });
      }
      const device = await openDevice(browser, { ...options, onPage: collectErrors });
      return { ...device, allowHttpStatus: (status) => allowedStatuses.add(status) };
    });
    const errorsBeforeClose = [...errors];
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errorsBeforeClose).toEqual([]);
  },

  device: async ({ openDevice }, provideFixture) => provideFixture(await openDevice()),
});

/** Asserts that axe finds no serious or critical violation on `page`. */
export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const listViolations = async () =>
    (await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }))).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  // Polled, because a fade-in has low contrast until it ends.
  await expect.poll(listViolations, { timeout: 10000 }).toEqual([]);
}
