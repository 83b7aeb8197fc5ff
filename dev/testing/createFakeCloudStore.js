import { noop } from 'es-toolkit';

/**
 * A `cloudStore` adapter in memory. `getSyncStore(userId)` gives the memory sync store to listen
 * to; without it the listener never fires. `deviceWrites` lists [userId, deviceId, fields | null].
 */
export function createFakeCloudStore(getSyncStore) {
  const deviceWrites = [];
  return {
    deviceWrites,
    watchChangeSequence: (userId, onChange) =>
      getSyncStore?.(userId).changeSequence.subscribe((changeSequence) =>
        queueMicrotask(() => onChange(changeSequence))
      ) ?? noop,
    watchDevices: () => noop,
    saveDevice: async (userId, { id, ...fields }) => deviceWrites.push([userId, id, fields]),
    removeDevice: async (userId, deviceId) => deviceWrites.push([userId, deviceId, null]),
  };
}
