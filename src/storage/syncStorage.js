// Sync state: this installation's device id, and a checkpoint per user id.
import { isSubset, xor } from 'es-toolkit';
import * as v from 'valibot';

import { listKeys, readJsonValue, writeJsonValue } from './entries.js';
import { KEY_PREFIXES, STORAGE_KEYS } from './storageKeys.js';

const checkpointSchema = v.object({
  cursor: v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0),
  // The server history in which `cursor` is a position.
  historyId: v.fallback(v.nullable(v.string()), null),
  lastSyncedAt: v.fallback(v.nullable(v.number()), null),
  // The records that were unreadable when the cursor last started from 0.
  unreadableKeys: v.fallback(v.array(v.string()), []),
  // Synced records were removed from this device, and return at the next sign-in.
  hasRemovedRecords: v.fallback(v.boolean(), false),
  isAccountDeleted: v.fallback(v.boolean(), false),
});

const getCheckpointKey = (userId) => KEY_PREFIXES.checkpoint + userId;

export async function readCheckpoint(keyValueStore, userId) {
  const checkpoint = await readJsonValue(keyValueStore, getCheckpointKey(userId));
  return v.parse(checkpointSchema, { ...checkpoint });
}

/** Reads, changes and writes the checkpoint, so callers must hold the database mutex. */
export async function updateCheckpoint(keyValueStore, userId, changes) {
  const checkpoint = { ...(await readCheckpoint(keyValueStore, userId)), ...changes };
  await writeJsonValue(keyValueStore, getCheckpointKey(userId), checkpoint);
}

export function removeCheckpoint(keyValueStore, userId) {
  return keyValueStore.multiRemove([getCheckpointKey(userId)]);
}

/**
 * Makes every account pull from the start, once for each of `unreadableKeys`: the server may have
 * that record, and its owner is unknown. Callers must hold the database mutex.
 */
export async function rewindCheckpoints(keyValueStore, unreadableKeys) {
  for (const key of await listKeys(keyValueStore, KEY_PREFIXES.checkpoint)) {
    const userId = key.slice(KEY_PREFIXES.checkpoint.length);
    const checkpoint = await readCheckpoint(keyValueStore, userId);
    // A key that has become readable is dropped, so that its next failure counts as new.
    if (xor(checkpoint.unreadableKeys, unreadableKeys).length === 0) continue;
    const cursor = isSubset(checkpoint.unreadableKeys, unreadableKeys) ? checkpoint.cursor : 0;
    await updateCheckpoint(keyValueStore, userId, { cursor, unreadableKeys });
  }
}

/** Returns the stored device id, storing `createId()` on first use. */
export async function loadDeviceId(keyValueStore, createId) {
  const storedId = await readJsonValue(keyValueStore, STORAGE_KEYS.deviceId);
  if (storedId) return storedId;
  const deviceId = createId();
  await writeJsonValue(keyValueStore, STORAGE_KEYS.deviceId, deviceId);
  return deviceId;
}
