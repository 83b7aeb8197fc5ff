import { assignLocalFields } from '../../../core/sync/applyResponse.js';
import { isConfirmed } from '../../../core/sync/localFlags.js';

/** Marks as dirty each record of `userId` that a history other than `historyId` confirmed. */
export async function markUnconfirmedRecords(transaction, userId, historyId) {
  const isUnconfirmed = (record) =>
    record.local.ownerId === userId && !record.local.isDirty && !isConfirmed(record, historyId);
  for (const record of transaction.listRecords().filter(isUnconfirmed)) {
    await transaction.writeRecord(assignLocalFields(record, { isDirty: true }));
  }
}
