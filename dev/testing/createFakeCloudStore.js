import { memoize, noop } from 'es-toolkit';

import { createSignal } from '../standIns/createSignal.js';

/** Subscribes to `signal` as to Firestore, which never calls a listener synchronously. */
const watchSignal = (signal, onChange) =>
  signal?.subscribe((value) => queueMicrotask(() => onChange(value))) ?? noop;

/**
 * A `cloudStore` adapter in memory. `getSyncStore(userId)` gives the memory sync store to listen
 * to; without it the listener never fires. `deviceWrites` lists [userId, deviceId, fields], and
 * `getOwnDevice(userId)` is the signal of this device's document, which exists at first.
 */
export function createFakeCloudStore(getSyncStore) {
  const deviceWrites = [];
  const getOwnDevice = memoize(() => createSignal({ lastSyncedAt: null }));
  return {
    deviceWrites,
    getOwnDevice,
    watchChangeSequence: (userId, onChange) =>
      watchSignal(getSyncStore?.(userId).changeSequence, onChange),
    watchDevices: () => noop,
    watchDevice: (userId, _deviceId, onChange) => watchSignal(getOwnDevice(userId), onChange),
    async saveDevice(userId, { id, ...fields }) {
      deviceWrites.push([userId, id, fields]);
      getOwnDevice(userId).setValue({ id, ...fields });
    },
  };
}
