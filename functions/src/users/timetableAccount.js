import { getUserReference } from './userDocuments.js';

/** Returns { id, label } of the user's timetable account, or null unless the role is operator. */
export async function readTimetableAccount(firestore, userId) {
  const profile = (await getUserReference(firestore, userId).get()).data();
  if (profile?.role !== 'operator' || !profile.timetableAccountId) return null;
  const id = profile.timetableAccountId;
  return { id, label: profile.timetableAccountLabel ?? id };
}

/**
 * Grants `userId` the operator role for `timetableAccount`, { id, label }, or revokes the role if
 * `timetableAccount` is null.
 */
export function setTimetableAccount(firestore, userId, timetableAccount) {
  const fields = {
    role: timetableAccount ? 'operator' : null,
    timetableAccountId: timetableAccount?.id ?? null,
    timetableAccountLabel: timetableAccount?.label ?? null,
  };
  return getUserReference(firestore, userId).set(fields, { merge: true });
}
