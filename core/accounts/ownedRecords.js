import { countBy } from 'es-toolkit';

import { isTombstone } from '../sync/revisions.js';

export const isLiveRoute = (record) => record.type === 'ROUTE' && !isTombstone(record);

/** `ownerId` is a user id, or null for the records that belong to no account. */
export const selectOwnedRecords = (records, ownerId) =>
  records.filter((record) => record.local.ownerId === ownerId);

function classifyRecord(record) {
  const { isDirty } = record.local;
  if (isLiveRoute(record)) return isDirty ? 'unsentRouteCount' : 'syncedRouteCount';
  if (isTombstone(record)) return isDirty ? 'unsentDeletionCount' : 'syncedDeletionCount';
  return isDirty ? 'unsentOtherCount' : 'syncedOtherCount';
}

/** Counts the stored `records` that the cloud has, and those with work that it lacks. */
export const countRecordsBySyncState = (records) => ({
  syncedRouteCount: 0,
  syncedDeletionCount: 0,
  syncedOtherCount: 0,
  unsentRouteCount: 0,
  unsentDeletionCount: 0,
  unsentOtherCount: 0,
  ...countBy(records, classifyRecord),
});
