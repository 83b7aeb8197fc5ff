// A device that signs in by link code is an Auth user of its own, the link user, so Auth's own API
// gives it no control over the account. It has access for as long as its device document exists.
import { randomUUID } from 'node:crypto';

import { getDevicesReference } from '../users/userDocuments.js';

/** Lists `device`, { name, platform }, in the account `userId`. Returns the id of its link user. */
export function addLinkedDevice(firestore, transaction, { userId, device, redeemedAtS }) {
  const reference = getDevicesReference(firestore, userId).doc(`link-${randomUUID()}`);
  transaction.create(reference, { ...device, lastSyncedAt: null, redeemedAtS });
  return reference.id;
}

/** Deletes the Auth user `userId`, if it exists. */
export const deleteAuthUser = (auth, userId) =>
  auth.deleteUser(userId).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });

/** Deletes the device document `snapshot`, which signs out a device that came by link code. */
export async function deleteDevice(auth, snapshot) {
  // The rules let no app write redeemedAtS, so this id is that of a link user.
  if (snapshot.get('redeemedAtS')) await deleteAuthUser(auth, snapshot.id);
  await snapshot.ref.delete();
}

/** Applies deleteDevice to every result of `query`. */
export async function deleteDevices(auth, query) {
  const { docs } = await query.get();
  await Promise.all(docs.map((snapshot) => deleteDevice(auth, snapshot)));
}
