// A device holds at most one record per owner and id. These functions keep it so.
import { mergeRecords } from '../../../core/sync/mergeRecords.js';
import { omitLocalFields } from '../../../core/sync/recordSchema.js';

/** Merges `otherRecord` into the stored `targetRecord`, and returns the result. */
export async function mergeIntoRecord(transaction, targetRecord, otherRecord) {
  const { local } = targetRecord;
  const { record, conflictCopy } = mergeRecords(
    omitLocalFields(targetRecord),
    omitLocalFields(otherRecord)
  );
  // The copy is written first, because merging again after a kill would find no conflict.
  if (conflictCopy && !transaction.getRecord(local.ownerId, conflictCopy.id)) {
    const copyFields = { ownerId: local.ownerId, isDirty: true };
    await transaction.writeRecord({ ...conflictCopy, local: copyFields });
  }
  return transaction.writeRecord({ ...record, local: { ...local, isDirty: true } });
}

/**
 * Replaces the stored `record` with `movedRecord`, which has another `local.ownerId` or id.
 * If that owner already has a record with the id, the two are merged.
 */
export async function moveRecord(transaction, record, movedRecord) {
  const targetRecord = transaction.getRecord(movedRecord.local.ownerId, movedRecord.id);
  if (targetRecord && targetRecord !== record) {
    await mergeIntoRecord(transaction, targetRecord, movedRecord);
    await transaction.removeRecord(record);
  } else {
    const local = { ...movedRecord.local, storageKey: record.local.storageKey };
    await transaction.writeRecord({ ...movedRecord, local });
  }
}
