/**
 * Returns what `viewer` may do with a stored `record` of any type: EDIT, VIEW or NONE.
 * `viewer.userId` is the signed-in account and `viewer.lastUserId` the one that last signed out;
 * either may be null.
 */
export function getRecordAccess({ state, local: { ownerId } }, { userId, lastUserId }) {
  if (ownerId === null || ownerId === userId) return 'EDIT';
  // A sign-in that expires or is revoked must not interrupt a recording.
  if (state === 'RECORDING' || state === 'PAUSED') return 'EDIT';
  if (userId !== null) return 'NONE';
  // Format version 1 did not store which account had signed out.
  return lastUserId === null || lastUserId === ownerId ? 'VIEW' : 'NONE';
}
