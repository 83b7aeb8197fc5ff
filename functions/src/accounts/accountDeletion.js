import { deleteAuthUser, deleteDevices } from './devices.js';
import { deleteLinkCodes } from './linkCodes.js';
import { HttpError } from '../http/HttpError.js';
import {
  getDeletionMarkerReference,
  getDevicesReference,
  getUserReference,
} from '../users/userDocuments.js';

/** Returns those of `userIds` whose deletion has started. */
export async function findDeletedUserIds(firestore, userIds) {
  const markers = await firestore.getAll(
    ...userIds.map((id) => getDeletionMarkerReference(firestore, id))
  );
  return markers.filter((marker) => marker.exists).map((marker) => marker.id);
}

/** Throws HttpError ACCOUNT_DELETED, so that `transaction` writes nothing after a deletion. */
export async function assertNotDeleted(firestore, transaction, userId) {
  if ((await transaction.get(getDeletionMarkerReference(firestore, userId))).exists) {
    throw createDeletedError();
  }
}

export const createDeletedError = () =>
  new HttpError(401, 'ACCOUNT_DELETED', 'The account has been deleted');

/**
 * Deletes an account and its data. The marker is written first, which stops concurrent writes, and
 * the Auth user is deleted last, so that an interrupted deletion can be repeated.
 */
export async function deleteAccountData({ firestore, auth }, userId) {
  await getDeletionMarkerReference(firestore, userId).set({ deletedAt: Date.now() });
  await deleteLinkCodes(firestore, userId);
  await deleteDevices(auth, getDevicesReference(firestore, userId));
  await firestore.recursiveDelete(getUserReference(firestore, userId));
  await deleteAuthUser(auth, userId);
}
