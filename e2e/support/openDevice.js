import { getLocalUrl } from '../../dev/ports.js';

// The functions of dev/standIns/createTestHooks.js.
const HOOK_NAMES = [
  'addRoutes',
  'advanceClock',
  'driveDistance',
  'driveFor',
  'getBusState',
  'getRoutes',
  'getTracks',
  'loadSampleSurvey',
  'setControls',
  'updateSettings',
];

/**
 * Opens the app in a new context of `browser` and returns { page, relaunch, ...test hooks }.
 * While a route is being recorded the clock stands still, except in driveFor and driveDistance.
 * `controls` preset the dev panel; the device is offline unless they set isOffline to false.
 * Other options go to browser.newContext.
 */
export async function openDevice(
  browser,
  { name = 'Phone', controls, settings = { safetyAccepted: true }, onPage, ...contextOptions } = {}
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    ...contextOptions,
  });
  const page = await context.newPage();
  await onPage?.(page);
  const query = new URLSearchParams({
    device: name,
    panel: 'off',
    controls: JSON.stringify({ speedUp: 0, isOffline: true, ...controls }),
  });
  const waitUntilStarted = () => page.waitForFunction(() => Boolean(window.stoptrace));
  await page.goto(`${getLocalUrl('web')}/?${query}`, { timeout: 0 });
  await waitUntilStarted();

  const device = { page, relaunch: () => page.reload().then(waitUntilStarted) };
  for (const hookName of HOOK_NAMES) {
    device[hookName] = (...parameters) =>
      page.evaluate(([key, values]) => window.stoptrace[key](...values), [hookName, parameters]);
  }
  await device.updateSettings(settings);
  return device;
}
