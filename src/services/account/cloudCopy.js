// Compares the device's copy of an account's records with the cloud's, before either is removed.
import { uniq } from 'es-toolkit';

import { isTombstone } from '../../../core/sync/revisions.js';
import { accountAtom } from '../../state/atoms.js';
import { readCheckpoint } from '../../storage/syncStorage.js';

/** Returns { isDeleted, isIntact }: whether the cloud still holds what it confirmed for `userId`. */
export async function checkCloudCopy({ store, keyValueStore, callFunction }, userId) {
  const { historyId, cursor } = await readCheckpoint(keyValueStore, userId);
  const callerId = store.get(accountAtom)?.userId;
  try {
    return await callFunction('checkCloudCopy', { userId, historyId, cursor });
  } catch (error) {
    // That refusal is about the caller.
    if (error.code !== 'ACCOUNT_DELETED' || callerId !== userId) throw error;
    return { isDeleted: true, isIntact: false };
  }
}

/**
 * Returns what the cloud holds for the signed-in `userId` that this device lacks:
 * { routeCount, hasChanges }. `hasChanges` also covers edits, and records other than routes.
 */
export async function findMissingContents({ keyValueStore, database, callFunction }, userId) {
  const { changeSequence, historyId, tracks } = await callFunction('listCloudContents');
  return database.runExclusive(async (transaction) => {
    const checkpoint = await readCheckpoint(keyValueStore, userId);
    const missingRouteIds = tracks.flatMap(({ id: trackId, routeIds }) =>
      routeIds.filter((routeId) => {
        const record = transaction.getRecord(userId, routeId);
        return !record || (!isTombstone(record) && !database.hasTrack(trackId));
      })
    );
    const cursor = checkpoint.historyId === historyId ? checkpoint.cursor : 0;
    const routeCount = uniq(missingRouteIds).length;
    return { routeCount, hasChanges: routeCount > 0 || cursor < changeSequence };
  });
}
