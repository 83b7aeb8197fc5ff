import { noop, orderBy } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { watchOwnDevice } from './watchOwnDevice.js';
import { AppError } from '../../../core/AppError.js';
import { accountAtom, isForegroundAtom, isOnlineAtom } from '../../state/atoms.js';
import { loadDeviceId } from '../../storage/syncStorage.js';

const LIST_TIMEOUT_MS = 15000;

const reachableAccountAtom = atom((get) =>
  get(isOnlineAtom) && get(isForegroundAtom) ? get(accountAtom) : null
);

/** Maintains the signed-in account's list of devices, whether or not cloud sync is on. */
export function createDeviceRegistry(services, checkSession) {
  const { store, clock, keyValueStore, createId, auth, cloudStore, callFunction } = services;
  let installationId = null;
  let stopWatching = noop;
  let unsubscribe = noop;

  const getDeviceId = () => store.get(accountAtom)?.linkUserId ?? installationId;

  function restartWatching() {
    stopWatching();
    const userId = store.get(reachableAccountAtom)?.userId;
    const deviceId = getDeviceId();
    if (!userId || !deviceId) return;
    stopWatching = watchOwnDevice(services, { userId, deviceId, checkSession });
  }

  return {
    async start() {
      // A full store must not prevent the launch.
      installationId = await loadDeviceId(keyValueStore, createId).catch(() => null);
      unsubscribe = store.sub(reachableAccountAtom, restartWatching);
      restartWatching();
    },

    stop() {
      unsubscribe();
      stopWatching();
    },

    /** Unlists the device `deviceId`, and signs it out if it came by link code. */
    removeDevice: (deviceId) => callFunction('removeDevice', { deviceId }),

    /** Reports { devices, error }, most recently synced first. Returns the unsubscribe function. */
    watchOtherDevices(userId, listener) {
      const reportError = (error) => listener({ devices: null, error });
      // Without a connection, a Firestore listener waits instead of failing.
      const cancelTimeout = clock.schedule(
        () => reportError(new AppError('TIMEOUT', `No snapshot within ${LIST_TIMEOUT_MS} ms`)),
        LIST_TIMEOUT_MS
      );
      function reportDevices(allDevices) {
        cancelTimeout();
        const devices = allDevices.filter(({ id }) => id !== getDeviceId());
        const getSyncTime = ({ lastSyncedAt }) => lastSyncedAt ?? 0;
        listener({ devices: orderBy(devices, [getSyncTime], ['desc']), error: null });
      }
      const stopListener = cloudStore.watchDevices(userId, reportDevices, reportError);
      return () => {
        cancelTimeout();
        stopListener();
      };
    },

    /** Unlists this device before a sign-out. Offline it stays listed, for the user to remove. */
    async unregisterDevice() {
      stopWatching();
      if (!store.get(isOnlineAtom)) return;
      await auth.callDetached('removeDevice', { deviceId: getDeviceId() }).catch(noop);
    },
  };
}
