import { assignLocalFields } from '../../../core/sync/applyResponse.js';
import { isConfirmed, isRejected } from '../../../core/sync/localFlags.js';
import { unreadableKeysAtom } from '../../state/atoms.js';
import { rewindCheckpoints } from '../../storage/syncStorage.js';

/** Marks as dirty each record of `userId` that a history other than `historyId` confirmed. */
export async function markUnconfirmedRecords(transaction, userId, historyId) {
  const isUnconfirmed = (record) =>
    record.local.ownerId === userId && !record.local.isDirty && !isConfirmed(record, historyId);
  for (const record of transaction.listRecords().filter(isUnconfirmed)) {
    await transaction.writeRecord(assignLocalFields(record, { isDirty: true }));
  }
}

/** Pushes again those of `records` that were rejected because a track could not be sent. */
export async function clearTrackRejections(transaction, records) {
  const hasRejectedTrack = (record) => isRejected(record) && record.local.rejectedField === 'track';
  for (const record of records.filter(hasRejectedTrack)) {
    await transaction.writeRecord(assignLocalFields(record, { rejectedRevisionId: null }));
  }
}

/** Requests again, at the start of a session, whatever a failed read has kept from syncing. */
export function recoverTransfers({ store, keyValueStore }, { userId, runExclusive }) {
  return runExclusive(async (transaction, { historyId }) => {
    await rewindCheckpoints(keyValueStore, store.get(unreadableKeysAtom));
    await markUnconfirmedRecords(transaction, userId, historyId);
    const records = transaction.listDirtyRecords().filter(({ local }) => local.ownerId === userId);
    await clearTrackRejections(transaction, records);
  });
}
