import { mapValues } from 'es-toolkit';

import { createSignal } from '../../../dev/standIns/createSignal.js';
import { createSimulatedNotifications } from '../../../dev/standIns/createSimulatedNotifications.js';
import { createFakeClock } from '../../../dev/testing/createFakeClock.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createEvent, createFixEvents, playRide } from '../../../dev/testing/rideEvents.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';

const NO_NOTIFICATIONS = { shown: {}, scheduled: {} };

let device;

const getShownTexts = ({ state } = device.notifications) =>
  mapValues(state.getValue().shown, ({ title, body }) => `${title}: ${body}`.replace(/\s/g, ' '));

/** Returns the { clock, notifications } of the phone once the app's process has died. */
function killProcess() {
  const clock = createFakeClock(device.clock.now());
  const state = device.notifications.state.getValue();
  return { clock, notifications: createSimulatedNotifications(clock, state) };
}

beforeEach(async () => {
  device = await createTestDevice();
  const taps = [10, 30].map((timeS) => createEvent('addStop', timeS));
  await playRide(device, [createEvent('start', 0), ...createFixEvents(0, 60), ...taps]);
});

test('the warning appears two minutes after the process has died', async () => {
  const { clock, notifications } = killProcess();
  await clock.advance(100000);
  expect(getShownTexts(notifications).WARNING).toBeUndefined();
  await clock.advance(20000);
  expect(getShownTexts(notifications).WARNING).toBe(
    'Recording may have stopped: No GPS since 07:43. Open Stoptrace to carry on. Your 2 stops are saved.'
  );
});

test('fixes that are too inaccurate to record do not postpone the warning', async () => {
  await playRide(
    device,
    createFixEvents(61, 181, () => ({ accuracyM: 900 }))
  );
  await device.clock.advance();
  expect(getShownTexts()).toHaveProperty('WARNING');
});

test('Add stop works during an outage, and does not repeat the warning', async () => {
  await device.clock.advance(130000);
  await device.notifications.pressAddStop();
  expect(getShownTexts().STATUS).toBe('Recording 15 Belmont · 3 stops: Last: Stop 3, 07:45:10');
  expect(device.notifications.state.getValue().scheduled).toEqual({});
});

test('no notification calls a stop saved while it waits for storage', async () => {
  device.keyValueStore.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
  await device.notifications.pressAddStop();
  await device.clock.advance(120000);
  expect(getShownTexts()).toEqual({
    STATUS: expect.stringContaining('3 stops: Could not save.'),
    WARNING: expect.not.stringContaining('saved'),
  });
});

test.each(['pause', 'finish', 'discard'])('%s removes both notifications', async (command) => {
  await device.recorder[command]();
  expect(device.notifications.state.getValue()).toEqual(NO_NOTIFICATIONS);
});

test('a relaunch in the background says that recording has stopped, and adds no stop', async () => {
  const appState = createSignal(false);
  device = await relaunchTestDevice(device, { ...killProcess(), appState });
  await device.notifications.pressAddStop();
  expect(device.store.get(unfinishedRouteAtom).stops).toHaveLength(2);
  expect(getShownTexts()).toEqual({ WARNING: expect.stringMatching(/^Recording stopped at 07:4/) });

  appState.setValue(true);
  appState.setValue(false);
  expect(device.notifications.state.getValue()).toEqual(NO_NOTIFICATIONS);
});
