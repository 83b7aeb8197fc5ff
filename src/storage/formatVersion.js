import { noop } from 'es-toolkit';

import { readJsonValue, writeJsonValue } from './entries.js';
import { OBSOLETE_KEYS, STORAGE_KEYS } from './storageKeys.js';
import { AppError } from '../../core/AppError.js';

export const FORMAT_VERSION = 2;

const writeVersion = (keyValueStore) =>
  writeJsonValue(keyValueStore, STORAGE_KEYS.formatVersion, FORMAT_VERSION);

/** Values are migrated when they are read, so a store may hold any mix of versions. */
async function upgradeStorage(keyValueStore) {
  await keyValueStore.multiRemove(OBSOLETE_KEYS);
  await writeVersion(keyValueStore);
}

/**
 * Stamps the store with FORMAT_VERSION and returns { isFirstLaunch }.
 * Throws AppError STORAGE_TOO_NEW for a store that a later release wrote.
 */
export async function openStorage(keyValueStore) {
  const version = await readJsonValue(keyValueStore, STORAGE_KEYS.formatVersion);
  if (version > FORMAT_VERSION) {
    throw new AppError('STORAGE_TOO_NEW', `formatVersion ${version} exceeds ${FORMAT_VERSION}`);
  }
  if (version === null) await writeVersion(keyValueStore);
  // A full store must still open. The next launch repeats the upgrade.
  else if (version < FORMAT_VERSION) await upgradeStorage(keyValueStore).catch(noop);
  return { isFirstLaunch: version === null };
}
