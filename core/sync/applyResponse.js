// The device's side of a merge. Each function returns the record to store, with its `local` fields.
// `origin` is { ownerId, historyId }: the account and the server history that a response came from.
import { difference, isEqual, isSubset } from 'es-toolkit';

import { isConfirmed, isSyncable } from './localFlags.js';
import { isUnchangedByMerge, mergeRecords } from './mergeRecords.js';
import { getRecordTrackIds } from './recordTypes.js';
import { hasEqualHistory, includesRevisions } from './revisions.js';

/** Returns `record` with `changes` to its `local` fields, or `record` itself if it has them. */
export function assignLocalFields(record, changes) {
  const local = { ...record.local, ...changes };
  return isEqual(local, record.local) ? record : { ...record, local };
}

/** Returns `localRecord` itself if nothing about it changes. */
export function applyServerRecord(localRecord, serverRecord, origin) {
  const syncFields = { ...origin, isDirty: false, syncedTrackIds: getRecordTrackIds(serverRecord) };
  if (!localRecord) return { ...serverRecord, local: syncFields };
  if (!isSyncable(localRecord)) return localRecord;
  // The server's record has changed, so the cause of a rejection may be gone.
  const rejection = localRecord.local.rejectedRevisionId && { rejectedRevisionId: null };
  if (!includesRevisions(serverRecord, localRecord)) {
    return assignLocalFields(localRecord, { isDirty: true, ...rejection });
  }

  // An unconfirmed record may have derived values that the server lacks.
  const { record } = isConfirmed(localRecord, origin.historyId)
    ? { record: serverRecord }
    : mergeRecords(serverRecord, localRecord);
  const isDirty = !isUnchangedByMerge(serverRecord, record);
  const isCurrent = isUnchangedByMerge(localRecord, record) && hasEqualHistory(localRecord, record);
  const result = isCurrent ? localRecord : { ...record, local: localRecord.local };
  return assignLocalFields(result, { ...syncFields, isDirty, ...rejection });
}

/** Applies the server's `result` for `pushedRecord` to `localRecord`, which may have changed since. */
export function applyPushResult(localRecord, pushedRecord, result, origin) {
  if (result.status === 'MERGED') return applyServerRecord(localRecord, result.record, origin);
  if (result.status === 'ACCOUNT_FULL') return localRecord;

  const { syncedTrackIds = [] } = pushedRecord.local;
  // A required track outside syncedTrackIds would have been sent, had it been readable.
  const changes =
    result.status === 'TRACK_REQUIRED' && isSubset(syncedTrackIds, result.trackIds)
      ? { syncedTrackIds: difference(syncedTrackIds, result.trackIds) }
      : { rejectedRevisionId: pushedRecord.revisionIds[0], rejectedField: result.field ?? 'track' };
  return assignLocalFields(localRecord, changes);
}
