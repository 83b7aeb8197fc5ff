// What happens to the stored records when an account is joined, left or deleted.

import { isLiveRoute, selectOwnedRecords } from '../../../core/accounts/ownedRecords.js';
import { isPendingRestore, reviveRoute } from '../../../core/backup/reviveRoute.js';
import { deriveId } from '../../../core/hashText.js';
import { EMPTY_UPLOAD_RESULT } from '../../../core/route/uploadResult.js';
import { isConfirmed, isSyncable } from '../../../core/sync/localFlags.js';
import { remapRecordIds } from '../../../core/sync/recordTypes.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { ownerIdsAtom } from '../../state/selectors.js';
import { readCheckpoint, updateCheckpoint } from '../../storage/syncStorage.js';
import { moveRecord } from '../routes/moveRecord.js';

/**
 * Makes `userId` the owner of the unowned routes for which `isSelected` holds. The other unowned
 * records follow once no unowned route is left.
 */
export function claimRecords({ database }, userId, isSelected) {
  return database.runExclusive(async (transaction) => {
    const records = selectOwnedRecords(transaction.listRecords(), null);
    const isComplete = records.filter(isLiveRoute).every(isSelected);
    // Deleting an imported copy while signed out must not delete the account's own route.
    const isTransferable = (record) => !isTombstone(record) || record.local.isReleased;
    const isClaimed = (record) =>
      isLiveRoute(record) ? isSelected(record) : isComplete && isTransferable(record);
    const getOwnedRecord = (id) => transaction.getRecord(userId, id);
    for (const record of records.filter(isClaimed)) {
      const content = isPendingRestore(record) ? reviveRoute(record, getOwnedRecord) : record;
      const local = { ...record.local, ownerId: userId };
      await moveRecord(transaction, record, { ...content, local });
    }
  });
}

/** Removes the records of `userId` that the server holds unchanged, and for which `isSelected` holds. */
export function removeSyncedRecords({ database, keyValueStore }, userId, isSelected) {
  return database.runExclusive(async (transaction) => {
    const { historyId } = await readCheckpoint(keyValueStore, userId);
    // First, so that an interrupted removal leaves no route behind the cursor.
    await updateCheckpoint(keyValueStore, userId, {
      cursor: 0,
      lastSyncedAt: null,
      hasRemovedRecords: true,
    });
    for (const record of selectOwnedRecords(transaction.listRecords(), userId)) {
      if (isConfirmed(record, historyId) && isSelected(record)) {
        await transaction.removeRecord(record);
      }
    }
  });
}

/** Every device derives the same new ids, so their copies merge again in a later account. */
function createReleasedRecord(record, userId, hasTrack) {
  const local = { ownerId: null, isDirty: true, isReleased: true };
  if (!isSyncable(record)) return { ...record, local };
  const releasedRecord = { ...remapRecordIds(record, (id) => deriveId(userId, id)), local };
  if (record.type !== 'ROUTE' || record.deletedAt !== null) return releasedRecord;
  return {
    ...releasedRecord,
    ...EMPTY_UPLOAD_RESULT,
    snappedTrackId: hasTrack(record.snappedTrackId) ? record.snappedTrackId : null,
  };
}

/** Makes the records of the deleted account `userId` unowned; drops those without a raw track. */
export function releaseRoutes({ database, keyValueStore }, userId) {
  return database.runExclusive(async (transaction) => {
    // First, so that the next launch completes an interrupted release.
    await updateCheckpoint(keyValueStore, userId, { isAccountDeleted: true });
    // A track that failed to read once may be intact, and is now the only copy.
    const trackIds = new Set(database.listTrackIds());
    for (const record of selectOwnedRecords(transaction.listRecords(), userId)) {
      if (record.rawTrackId && !trackIds.has(record.rawTrackId)) {
        await transaction.removeRecord(record);
      } else {
        const releasedRecord = createReleasedRecord(record, userId, database.hasTrack);
        await moveRecord(transaction, record, releasedRecord);
      }
    }
  });
}

/** Completes each releaseRoutes call that a kill interrupted. */
export async function resumeReleases(services) {
  for (const userId of services.store.get(ownerIdsAtom)) {
    const { isAccountDeleted } = await readCheckpoint(services.keyValueStore, userId);
    if (isAccountDeleted) await releaseRoutes(services, userId);
  }
}
