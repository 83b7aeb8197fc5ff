// Predicates over a stored record and its device-local fields, `record.local`.
import { getRecordType } from './recordTypes.js';
import { isTombstone } from './revisions.js';

/** Unfinished routes never sync. */
export const isSyncable = (record) =>
  isTombstone(record) || getRecordType(record).isComplete(record);

/** Returns whether the server's history `historyId` holds every change of `record`. */
export const isConfirmed = ({ local }, historyId) =>
  !local.isDirty && (local.historyId ?? null) === historyId;

export const isRejected = (record) =>
  record.local.isDirty && record.local.rejectedRevisionId === record.revisionIds[0];

export const isAwaitingPush = (record) =>
  record.local.isDirty && isSyncable(record) && !isRejected(record);
