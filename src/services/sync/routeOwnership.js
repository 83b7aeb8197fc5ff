// What happens to the stored routes when an account is joined, left or deleted.

import { deriveId } from '../../../core/sync/hashText.js';
import { isOwnableBy, isSyncable } from '../../../core/sync/localFlags.js';
import { mergeRouteRecords } from '../../../core/sync/mergeRouteRecords.js';
import { recordsAtom } from '../../state/atoms.js';
import { ownerIdsAtom } from '../../state/selectors.js';
import { readCheckpoint, updateCheckpoint } from '../../storage/syncStorage.js';

export const selectOwnedRecords = (records, userId) =>
  records.filter((record) => record.local.ownerId === userId);

export const mapOwnedRecords = (records, userId) =>
  new Map(selectOwnedRecords(records, userId).map((record) => [record.id, record]));

/** Returns how many routes signing in as `userId` would add to that account, and would hide. */
export function previewSignIn({ store }, userId) {
  const routes = store.get(recordsAtom).filter((record) => record.deletedAt === null);
  return {
    joiningCount: selectOwnedRecords(routes, null).length,
    hiddenCount: routes.filter((route) => !isOwnableBy(route, userId)).length,
  };
}

/** Merges `record` into the owned record with its id, which another device released and pushed. */
async function mergeIntoOwnedRecord(transaction, ownedRecordsById, record) {
  const { local, ...ownedRecord } = ownedRecordsById.get(record.id);
  const { record: mergedRecord, conflictCopy } = mergeRouteRecords(ownedRecord, record);
  if (conflictCopy && !ownedRecordsById.has(conflictCopy.id)) {
    await transaction.writeRecord({
      ...conflictCopy,
      local: { ownerId: local.ownerId, isDirty: true },
    });
  }
  await transaction.writeRecord({ ...mergedRecord, local: { ...local, isDirty: true } });
  await transaction.removeRecord(record);
}

/** Makes `userId` the owner of every unowned record that can sync. */
export async function claimRoutes(transaction, userId) {
  const records = transaction.listRecords();
  const unownedRecords = selectOwnedRecords(records, null).filter(isSyncable);
  if (unownedRecords.length === 0) return;
  const ownedRecordsById = mapOwnedRecords(records, userId);
  for (const record of unownedRecords) {
    if (ownedRecordsById.has(record.id)) {
      await mergeIntoOwnedRecord(transaction, ownedRecordsById, record);
    } else {
      await transaction.writeRecord({ ...record, local: { ...record.local, ownerId: userId } });
    }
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
  const local = { storageKey: record.local.storageKey, ownerId: null, isDirty: true };
  if (!isSyncable(record)) return { ...record, local };
  const releasedRecord = { ...record, id: deriveId(userId, record.id), local };
  if (record.deletedAt !== null) return releasedRecord;
  return {
    ...releasedRecord,
    conflictOfRouteId: record.conflictOfRouteId && deriveId(userId, record.conflictOfRouteId),
    snappedTrackId: hasTrack(record.snappedTrackId) ? record.snappedTrackId : null,
    remoteId: null,
    uploadedContentHash: null,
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
        await transaction.writeRecord(createReleasedRecord(record, userId, database.hasTrack));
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
