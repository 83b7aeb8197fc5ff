import { defineConfig } from '@playwright/test';

import { getLocalUrl } from './dev/ports.js';
import { requireChromium } from './dev/scripts/prerequisites.js';

// The servers come from `npm run test:integration`, or from a running `npm run dev`.
export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  timeout: 180000,
  expect: { timeout: 20000 },
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator can miss a write that commits while a listener is starting.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: getLocalUrl('web'),
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: requireChromium() },
  },
});
