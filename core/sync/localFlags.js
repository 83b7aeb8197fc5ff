// Predicates over a stored record and its device-local fields, `record.local`.

/** Unfinished routes never sync. */
export const isSyncable = (record) => record.deletedAt !== null || record.state === 'FINISHED';

/** Returns whether `userId` owns `record`, or would own it after signing in. */
export const isOwnableBy = (record, userId) => (record.local.ownerId ?? userId) === userId;

export const isRejected = (record) =>
  record.local.isDirty && record.local.rejectedRevisionId === record.revisionIds[0];

export const isAwaitingPush = (record) =>
  record.local.isDirty && isSyncable(record) && !isRejected(record);
