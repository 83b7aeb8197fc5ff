import { Mutex } from 'async-mutex';
import { isEqual, noop } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { AppError } from '../../../core/AppError.js';
import { expiredAccountAtom, storedLinkAtom } from '../../state/accountAtoms.js';
import { accountAtom } from '../../state/atoms.js';
import { readJsonValue, writeJsonValue } from '../../storage/entries.js';
import { STORAGE_KEYS } from '../../storage/storageKeys.js';

// A link survives an expired session, so that signing in again resumes uploads.
const lastUserIdAtom = atom((get) => (get(accountAtom) ?? get(expiredAccountAtom))?.userId);

function assertOperator({ timetableLabel }) {
  if (timetableLabel === null) throw new AppError('OPERATOR_REQUIRED', 'role must be operator');
}

/** Keeps this device's link to the signed-in account's timetable account. */
export function createTimetableLink({ store, keyValueStore, clock, callFunction, account }) {
  const mutex = new Mutex();
  let unsubscribe = noop;

  /** Stores `update(latestLink)`, so that a late upload response cannot undo an Unlink. */
  const updateLink = (update) =>
    mutex.runExclusive(async () => {
      const link = update(store.get(storedLinkAtom));
      if (isEqual(link, store.get(storedLinkAtom))) return;
      await writeJsonValue(keyValueStore, STORAGE_KEYS.timetableLink, link);
      store.set(storedLinkAtom, link);
    });

  const linkUser = (userId, { timetableAccountId, timetableLabel }) =>
    updateLink(() => ({
      userId,
      timetableAccountId,
      accountLabel: timetableLabel,
      linkedAt: clock.now(),
    }));

  function removeStaleLink() {
    const link = store.get(storedLinkAtom);
    if (!link || link.userId === store.get(lastUserIdAtom)) return;
    store.set(storedLinkAtom, null);
    // A failed removal is repeated at the next launch.
    keyValueStore.multiRemove([STORAGE_KEYS.timetableLink]).catch(noop);
  }

  return {
    async load() {
      store.set(storedLinkAtom, await readJsonValue(keyValueStore, STORAGE_KEYS.timetableLink));
    },

    start() {
      unsubscribe = store.sub(lastUserIdAtom, removeStaleLink);
      removeStaleLink();
    },

    stop: () => unsubscribe(),

    assertOperator,

    /** Links the signed-in account. Throws AppError OPERATOR_REQUIRED if it lacks the role. */
    async linkAccount() {
      const description = await callFunction('getAccount');
      assertOperator(description);
      await linkUser(description.userId, description);
    },

    /** Signs in as a candidate of verifyCredentials that passed assertOperator, and links it. */
    async linkCandidate(candidate) {
      await account.completeSignIn(candidate);
      await linkUser(candidate.account.userId, candidate);
    },

    unlinkAccount: () => updateLink(() => null),

    /** Follows an administrator's move of `userId` to the timetable account { id, label }. */
    updateTimetableAccount: (userId, { id, label }) =>
      updateLink((link) =>
        link?.userId === userId ? { ...link, timetableAccountId: id, accountLabel: label } : link
      ),
  };
}
