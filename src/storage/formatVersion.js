import { readJsonValue, writeJsonValue } from './entries.js';
import { AppError } from '../../core/AppError.js';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

/**
 * Stamps a new store with FORMAT_VERSION and returns { isFirstLaunch }.
 * Throws AppError STORAGE_TOO_NEW for a store that a later release wrote.
 */
export async function openStorage(keyValueStore) {
  const version = await readJsonValue(keyValueStore, FORMAT_VERSION_KEY);
  if (version > FORMAT_VERSION) {
    throw new AppError('STORAGE_TOO_NEW', `formatVersion ${version} exceeds ${FORMAT_VERSION}`);
  }
  if (version === null) {
    await writeJsonValue(keyValueStore, FORMAT_VERSION_KEY, FORMAT_VERSION);
  }
  return { isFirstLaunch: version === null };
}
