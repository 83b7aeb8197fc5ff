import { isLiveRoute, selectOwnedRecords } from '../../../core/accounts/ownedRecords.js';
import { getRecordAccess } from '../../../core/accounts/recordAccess.js';
import { countUploads } from '../../../core/accounts/uploadStatus.js';
import { EMPTY_UPLOAD_RESULT } from '../../../core/route/uploadResult.js';
import { previousAccountsAtom, viewerAtom } from '../../state/accessAtoms.js';
import { expiredAccountAtom } from '../../state/accountAtoms.js';
import { accountAtom, recordsAtom, settingsAtom } from '../../state/atoms.js';
import { readCheckpoint } from '../../storage/syncStorage.js';

const findPreviousAccount = (store, userId) =>
  store.get(previousAccountsAtom).find((account) => account.userId === userId);

/** Returns whether `userId` had cloud sync on when last signed in here, or has routes to return. */
export async function shouldResumeSync({ store, keyValueStore }, userId) {
  const lastAccount = store.get(accountAtom) ?? store.get(expiredAccountAtom);
  const { cloudSync = false } =
    lastAccount?.userId === userId
      ? store.get(settingsAtom)
      : (findPreviousAccount(store, userId) ?? {});
  return cloudSync || (await readCheckpoint(keyValueStore, userId)).hasRemovedRecords;
}

/**
 * Returns what signing in to the account of `description`, a response of getAccount, does here:
 * - releasedUserIds: the deleted accounts whose records become unowned.
 * - joiningCount: the unowned routes, which the user may add to the account.
 * - hiddenCount: the routes that are shown now and will not be.
 * - uploadCount, joiningUploadCount: the account's and the unowned routes that linking would send.
 * - isSharedDevice: whether another account has used this device.
 */
export function previewSignIn({ store }, { userId, email, timetableAccountId, deletedUserIds }) {
  const viewer = store.get(viewerAtom);
  const isShown = (ownerId) => getRecordAccess({ local: { ownerId } }, viewer) !== 'NONE';
  // Hidden routes stay hidden from other people when their account is deleted.
  const releasedUserIds = deletedUserIds.filter(
    (ownerId) => isShown(ownerId) || (findPreviousAccount(store, ownerId)?.email ?? email) === email
  );
  const isJoining = (ownerId) => ownerId === null || releasedUserIds.includes(ownerId);
  const isOther = (ownerId) => ownerId !== userId && !isJoining(ownerId);

  const routes = store.get(recordsAtom).filter(isLiveRoute);
  const ownerIds = routes.map(({ local }) => local.ownerId);
  const joiningRoutes = routes
    .filter(({ local }) => isJoining(local.ownerId))
    .map(({ local, ...route }) => ({
      ...route,
      ...(local.ownerId !== null && EMPTY_UPLOAD_RESULT),
      local: { ...local, ownerId: userId },
    }));
  return {
    releasedUserIds,
    joiningCount: joiningRoutes.length,
    hiddenCount: ownerIds.filter((ownerId) => isOther(ownerId) && isShown(ownerId)).length,
    uploadCount: countUploads(selectOwnedRecords(routes, userId), userId, timetableAccountId),
    joiningUploadCount: countUploads(joiningRoutes, userId, timetableAccountId),
    isSharedDevice:
      ownerIds.some(isOther) ||
      store.get(previousAccountsAtom).some((account) => account.email !== email),
  };
}
