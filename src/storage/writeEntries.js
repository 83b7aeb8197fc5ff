import { AppError } from '../../core/AppError.js';

/** Writes [key, value] `entries`. Throws AppError STORAGE_WRITE_FAILED if the store refuses. */
export async function writeEntries(keyValueStore, entries) {
  try {
    await keyValueStore.multiSet(entries);
  } catch (error) {
    throw new AppError('STORAGE_WRITE_FAILED', `Writing ${entries[0][0]} failed: ${error.message}`);
  }
}
