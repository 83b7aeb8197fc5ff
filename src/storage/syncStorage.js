// Sync state: this installation's device id, and a checkpoint per user id.
import { readJsonValue, writeJsonValue } from './entries.js';

const DEVICE_ID_KEY = 'sync:deviceId';
const INITIAL_CHECKPOINT = {
  cursor: 0,
  lastSyncedAt: null,
  // When this device's document was last written.
  reportedAt: null,
  // The number of unreadable records when the cursor last started from 0.
  unreadableCount: 0,
  isAccountDeleted: false,
};

const getCheckpointKey = (userId) => `sync:user:${userId}`;

export async function readCheckpoint(keyValueStore, userId) {
  const checkpoint = await readJsonValue(keyValueStore, getCheckpointKey(userId));
  return { ...INITIAL_CHECKPOINT, ...checkpoint };
}

/** Reads, changes and writes the checkpoint, so callers must hold the database mutex. */
export async function updateCheckpoint(keyValueStore, userId, changes) {
  const checkpoint = { ...(await readCheckpoint(keyValueStore, userId)), ...changes };
  await writeJsonValue(keyValueStore, getCheckpointKey(userId), checkpoint);
}

export function removeCheckpoint(keyValueStore, userId) {
  return keyValueStore.multiRemove([getCheckpointKey(userId)]);
}

/** Returns the stored device id, storing `createId()` on first use. */
export async function loadDeviceId(keyValueStore, createId) {
  const storedId = await readJsonValue(keyValueStore, DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = createId();
  await writeJsonValue(keyValueStore, DEVICE_ID_KEY, deviceId);
  return deviceId;
}
