// The device's side of a merge. Each function returns the record to store, with its `local` fields.
import { difference, isEqual, isSubset } from 'es-toolkit';

import { isSyncable } from './localFlags.js';
import { isUnchangedByMerge, mergeDerivedFields } from './mergeDerivedFields.js';
import { includesHead } from './mergeRouteRecords.js';
import { getTrackIds } from '../route/routeRecord.js';

/** Returns `localRecord` itself if it is current, or has an edit that the server has not seen. */
export function applyServerRecord(localRecord, serverRecord, ownerId) {
  const syncedTrackIds = getTrackIds(serverRecord);
  if (!localRecord) return { ...serverRecord, local: { ownerId, isDirty: false, syncedTrackIds } };
  if (!isSyncable(localRecord) || !includesHead(serverRecord, localRecord)) return localRecord;

  const record = mergeDerivedFields(serverRecord, serverRecord, localRecord);
  const isDirty = !isUnchangedByMerge(serverRecord, record);
  const local = { ...localRecord.local, isDirty, syncedTrackIds };
  const isCurrent = isUnchangedByMerge(localRecord, record) && isEqual(local, localRecord.local);
  return isCurrent ? localRecord : { ...record, local };
}

/** Applies the server's `result` for `pushedRecord` to `localRecord`, which may have changed since. */
export function applyPushResult(localRecord, pushedRecord, result) {
  const { local } = localRecord;
  if (result.status === 'MERGED') {
    return applyServerRecord(localRecord, result.record, local.ownerId);
  }

  const { syncedTrackIds = [] } = pushedRecord.local;
  // A required track outside syncedTrackIds would have been sent, had it been readable.
  const changes =
    result.status === 'TRACK_REQUIRED' && isSubset(syncedTrackIds, result.trackIds)
      ? { syncedTrackIds: difference(syncedTrackIds, result.trackIds) }
      : { rejectedRevisionId: pushedRecord.revisionIds[0], rejectedField: result.field ?? 'track' };
  return { ...localRecord, local: { ...local, ...changes } };
}
