import { noop } from 'es-toolkit';

import { getDeviceName } from '../../../core/sync/protocol.js';
import { MINUTE_MS } from '../../../core/units.js';
import { recordsAtom } from '../../state/atoms.js';
import { syncActivityAtom } from '../../state/syncAtoms.js';

const MIN_REPORT_INTERVAL_MS = MINUTE_MS;
const RESTART_STEP_MS = 500;
const MAX_RESTART_DELAY_MS = 5 * MINUTE_MS;

/** Returns how the account's list of devices names the `device` adapter. */
export const describeOwnDevice = (device) => ({
  name: getDeviceName(device),
  platform: device.platform,
});

/**
 * Keeps the document `deviceId` in the account `userId` up to date, and returns the function that
 * stops doing so. Signing a device out from elsewhere deletes that document, so `checkSession` is
 * called whenever it is missing or cannot be read; it rejects unless the sign-in is still valid.
 */
export function watchOwnDevice(services, { userId, deviceId, checkSession }) {
  const { store, clock, device, cloudStore } = services;
  let isStopped = false;
  let isListed = false;
  let reportedTime = null;
  let reportedRecords = store.get(recordsAtom);
  let restartCount = 0;
  let stopListener = noop;
  let cancelRestart = noop;

  function saveDevice() {
    const { lastSyncedAt } = store.get(syncActivityAtom);
    reportedTime = lastSyncedAt;
    reportedRecords = store.get(recordsAtom);
    return cloudStore.saveDevice(userId, {
      id: deviceId,
      ...describeOwnDevice(device),
      lastSyncedAt: lastSyncedAt && Math.round(lastSyncedAt),
    });
  }

  /** After the first sync, only one that changed a record costs a write. */
  function reportSyncTime() {
    const { lastSyncedAt } = store.get(syncActivityAtom);
    if (!isListed || lastSyncedAt === null) return;
    const isDue =
      store.get(recordsAtom) !== reportedRecords &&
      Math.abs(lastSyncedAt - reportedTime) >= MIN_REPORT_INTERVAL_MS;
    if (reportedTime === null || isDue) saveDevice().catch(noop);
  }

  async function restartListener(onValidSession) {
    stopListener();
    isListed = false;
    await checkSession()
      .then(() => isStopped || onValidSession())
      .catch(noop);
    if (isStopped) return;
    const delayMs = Math.min(MAX_RESTART_DELAY_MS, RESTART_STEP_MS * (2 ** restartCount++ - 1));
    cancelRestart = clock.schedule(startListener, delayMs);
  }

  function handleDevice(listedDevice) {
    if (!listedDevice) return restartListener(saveDevice);
    isListed = true;
    reportedTime ??= listedDevice.lastSyncedAt;
    restartCount = 0;
    reportSyncTime();
  }

  function startListener() {
    stopListener = cloudStore.watchDevice(userId, deviceId, handleDevice, () =>
      restartListener(noop)
    );
  }

  const unsubscribe = store.sub(syncActivityAtom, reportSyncTime);
  startListener();
  return () => {
    isStopped = true;
    unsubscribe();
    stopListener();
    cancelRestart();
  };
}
