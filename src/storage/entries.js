// Reads and writes of the key-value store that every storage module shares.

import { AppError } from '../../core/AppError.js';

/** Writes [key, value] `entries`. Throws AppError STORAGE_WRITE_FAILED if the store refuses. */
export async function writeEntries(keyValueStore, entries) {
  try {
    await keyValueStore.multiSet(entries);
  } catch (error) {
    throw new AppError('STORAGE_WRITE_FAILED', `Writing ${entries[0][0]} failed: ${error.message}`);
  }
}

export function writeJsonValue(keyValueStore, key, value) {
  return writeEntries(keyValueStore, [[key, JSON.stringify(value)]]);
}

export async function listKeys(keyValueStore, prefix) {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/**
 * Reads `keys` and returns { entries, unreadableKeys }, where entries are [key, parseValue(text)].
 * A failed batch is read again key by key, so that one bad value hides no other.
 */
export async function readEntries(keyValueStore, keys, parseValue) {
  try {
    const entries = (await keyValueStore.multiGet(keys))
      .filter(([, text]) => text !== null)
      .map(([key, text]) => [key, parseValue(text)]);
    return { entries, unreadableKeys: [] };
  } catch {
    if (keys.length === 1) return { entries: [], unreadableKeys: keys };
    const result = { entries: [], unreadableKeys: [] };
    // Sequential, because AsyncStorage merges concurrent multiGet calls into one native call.
    for (const key of keys) {
      const { entries, unreadableKeys } = await readEntries(keyValueStore, [key], parseValue);
      result.entries.push(...entries);
      result.unreadableKeys.push(...unreadableKeys);
    }
    return result;
  }
}

export const readJsonEntries = (keyValueStore, keys) =>
  readEntries(keyValueStore, keys, JSON.parse);

/** Returns the parsed value of `key`, or null if it is absent or unreadable. */
export async function readJsonValue(keyValueStore, key) {
  const { entries } = await readJsonEntries(keyValueStore, [key]);
  return entries[0]?.[1] ?? null;
}
