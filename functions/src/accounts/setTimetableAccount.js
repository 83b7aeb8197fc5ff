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
  return firestore.collection('users').doc(userId).set(fields, { merge: true });
}
