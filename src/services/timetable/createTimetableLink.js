import { noop, xor } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { AppError } from '../../../core/AppError.js';
import {
  expiredAccountAtom,
  storedLinkAtom,
  unconfirmedRouteIdsAtom,
} from '../../state/accountAtoms.js';
import { accountAtom } from '../../state/atoms.js';
import { readJsonValue, writeJsonValue } from '../../storage/entries.js';

const LINK_KEY = 'timetableLink';
const UNCONFIRMED_UPLOADS_KEY = 'unconfirmedUploads';

// A link survives an expired session, so that signing in again resumes uploads.
const lastUserIdAtom = atom((get) => (get(accountAtom) ?? get(expiredAccountAtom))?.userId);

function assertOperator({ timetableLabel }) {
  if (timetableLabel === null) throw new AppError('OPERATOR_REQUIRED', 'role must be operator');
}

/** Keeps this device's link to the signed-in account's timetable account. */
export function createTimetableLink({ store, keyValueStore, clock, callFunction, account }) {
  let unsubscribe = noop;

  async function saveLink(link) {
    await writeJsonValue(keyValueStore, LINK_KEY, link);
    store.set(storedLinkAtom, link);
  }

  const linkUser = (userId, accountLabel) =>
    saveLink({ userId, accountLabel, linkedAt: clock.now() });

  function removeStaleLink() {
    const link = store.get(storedLinkAtom);
    if (!link || link.userId === store.get(lastUserIdAtom)) return;
    store.set(storedLinkAtom, null);
    // A failed removal is repeated at the next launch.
    keyValueStore.multiRemove([LINK_KEY]).catch(noop);
  }

  return {
    async load() {
      store.set(storedLinkAtom, await readJsonValue(keyValueStore, LINK_KEY));
      const routeIds = await readJsonValue(keyValueStore, UNCONFIRMED_UPLOADS_KEY);
      store.set(unconfirmedRouteIdsAtom, routeIds ?? []);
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
      await linkUser(description.userId, description.timetableLabel);
    },

    /** Signs in as a candidate of verifyCredentials that passed assertOperator, and links it. */
    async linkCandidate(candidate) {
      await account.completeSignIn(candidate);
      await linkUser(candidate.account.userId, candidate.timetableLabel);
    },

    unlinkAccount: () => saveLink(null),

    /** Adds `routeId` to unconfirmedRouteIdsAtom, or removes it. */
    async setUploadUnconfirmed(routeId, isUnconfirmed) {
      if (store.get(unconfirmedRouteIdsAtom).includes(routeId) === isUnconfirmed) return;
      const routeIds = xor(store.get(unconfirmedRouteIdsAtom), [routeId]);
      await writeJsonValue(keyValueStore, UNCONFIRMED_UPLOADS_KEY, routeIds);
      store.set(unconfirmedRouteIdsAtom, routeIds);
    },
  };
}
