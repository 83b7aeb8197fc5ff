import { Mutex } from 'async-mutex';
import { noop, orderBy } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { getDeviceName } from '../../../core/sync/protocol.js';
import { isOnlineAtom } from '../../state/atoms.js';
import { loadDeviceId, readCheckpoint } from '../../storage/syncStorage.js';

const MIN_REPORT_INTERVAL_MS = 60000;
const UNREGISTER_TIMEOUT_MS = 2000;
const LIST_TIMEOUT_MS = 15000;

/** Maintains the account's list of devices. It is informative, so no failure here fails a sync. */
export function createDeviceRegistry({
  store,
  clock,
  device,
  keyValueStore,
  createId,
  cloudStore,
}) {
  const mutex = new Mutex();
  const getDeviceId = () => mutex.runExclusive(() => loadDeviceId(keyValueStore, createId));
  let isReportRequired = false;

  return {
    /** Reports { devices, error }, most recently synced first. Returns the unsubscribe function. */
    watchOtherDevices(userId, listener) {
      let notify = listener;
      const reportError = (error) => notify({ devices: null, error });
      // Without a connection, a Firestore listener waits instead of failing.
      const cancelTimeout = clock.schedule(
        () => reportError(new AppError('TIMEOUT', `No snapshot within ${LIST_TIMEOUT_MS} ms`)),
        LIST_TIMEOUT_MS
      );
      async function reportDevices(allDevices) {
        cancelTimeout();
        const deviceId = await getDeviceId().catch(noop);
        const devices = allDevices.filter(({ id }) => id !== deviceId);
        notify({ devices: orderBy(devices, ['lastSyncedAt'], ['desc']), error: null });
      }
      const unsubscribe = cloudStore.watchDevices(userId, reportDevices, reportError);
      return () => {
        notify = noop;
        cancelTimeout();
        unsubscribe();
      };
    },

    /** Makes the next run write this device's document, which a sign-out may have removed. */
    requireReport() {
      isReportRequired = true;
    },

    /** Writes this device's document, unless the run was idle. Returns the new `reportedAt`. */
    reportDevice(userId, reportedAt, hasChanges) {
      const lastSyncedAt = Math.round(clock.now());
      const isDue = hasChanges && Math.abs(lastSyncedAt - reportedAt) >= MIN_REPORT_INTERVAL_MS;
      if (reportedAt !== null && !isDue && !isReportRequired) return reportedAt;
      isReportRequired = false;
      const fields = { name: getDeviceName(device), platform: device.platform, lastSyncedAt };
      getDeviceId()
        .then((id) => cloudStore.saveDevice(userId, { id, ...fields }))
        .catch(noop);
      return lastSyncedAt;
    },

    /** Removes this device's document, waiting at most UNREGISTER_TIMEOUT_MS for the server. */
    async unregisterDevice(userId) {
      const { reportedAt } = await readCheckpoint(keyValueStore, userId);
      if (reportedAt === null || !store.get(isOnlineAtom)) return;
      const removal = getDeviceId().then((deviceId) => cloudStore.removeDevice(userId, deviceId));
      await new Promise((resolve) => {
        const cancelTimeout = clock.schedule(resolve, UNREGISTER_TIMEOUT_MS);
        removal.catch(noop).then(cancelTimeout).then(resolve);
      });
    },
  };
}
