// What happens to the stored routes when an account is joined, left or deleted.

import { deriveId } from '../../../core/sync/hashText.js';
import { isOwnableBy, isSyncable } from '../../../core/sync/localFlags.js';
import { remapRecordIds } from '../../../core/sync/recordTypes.js';
import { EMPTY_UPLOAD_RESULT } from '../../../core/timetable/uploadResult.js';
import { storedRecordsAtoms } from '../../state/atoms.js';
import { ownerIdsAtom } from '../../state/selectors.js';
import { readCheckpoint, updateCheckpoint } from '../../storage/syncStorage.js';
import { moveRecord } from '../routes/moveRecord.js';

export const selectOwnedRecords = (records, userId) =>
  records.filter((record) => record.local.ownerId === userId);

/** Returns how many routes signing in as `userId` would add to that account, and would hide. */
export function previewSignIn({ store }, userId) {
  const routes = store.get(storedRecordsAtoms.ROUTE).filter((record) => record.deletedAt === null);
  return {
    joiningCount: selectOwnedRecords(routes, null).length,
    hiddenCount: routes.filter((route) => !isOwnableBy(route, userId)).length,
  };
}

/** Makes `userId` the owner of every unowned record that can sync. */
export async function claimRoutes(transaction, userId) {
  for (const record of selectOwnedRecords(transaction.listDirtyRecords(), null)) {
    const local = { ...record.local, ownerId: userId };
    await moveRecord(transaction, record, { ...record, local });
  }
}

/** Removes the records of `userId` that the server holds unchanged. */
export function removeSyncedRoutes({ database, keyValueStore }, userId) {
  return database.runExclusive(async (transaction) => {
    // First, so that an interrupted removal leaves no route behind the cursor.
    await updateCheckpoint(keyValueStore, userId, { cursor: 0, lastSyncedAt: null });
    for (const record of selectOwnedRecords(transaction.listRecords(), userId)) {
      if (!record.local.isDirty) await transaction.removeRecord(record);
    }
  });
}

/** Every device derives the same new ids, so their copies merge again in a later account. */
function createReleasedRecord(record, userId, hasTrack) {
  const local = { ownerId: null, isDirty: true };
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
    for (const record of selectOwnedRecords(transaction.listRecords(), userId)) {
      if (record.rawTrackId && !database.hasTrack(record.rawTrackId)) {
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
