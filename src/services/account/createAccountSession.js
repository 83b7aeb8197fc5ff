import { Mutex } from 'async-mutex';
import { noop, uniqBy } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { previousAccountsAtom } from '../../state/accessAtoms.js';
import { expiredAccountAtom, hasGuestUserAtom } from '../../state/accountAtoms.js';
import { accountAtom, settingsAtom } from '../../state/atoms.js';
import { readAccountState, writeAccountState } from '../../storage/accountStorage.js';

// A write atom notifies subscribers once all values are set.
const publishStateAtom = atom(null, (_get, set, state) => {
  set(accountAtom, state.account);
  set(expiredAccountAtom, state.expiredAccount);
  set(previousAccountsAtom, state.previousAccounts);
});

/**
 * Keeps accountAtom. The account is stored locally, without credentials, so that launch does not
 * wait for Auth; the two are reconciled whenever Auth reports its user. `onExpired(account)` is
 * called when that ends a sign-in. Call openAccount and closeAccount inside runExclusive.
 */
export function createAccountSession({ store, keyValueStore, auth, settings }, onExpired) {
  const mutex = new Mutex();
  let authUserId = null;
  let unsubscribe = noop;

  const getAuthUserId = (account) => account?.linkUserId ?? account?.userId ?? null;

  function listPreviousAccounts(leavingAccount) {
    const previousAccounts = store.get(previousAccountsAtom);
    if (!leavingAccount) return previousAccounts;
    const { userId, email } = leavingAccount;
    const { cloudSync } = store.get(settingsAtom);
    return uniqBy([{ userId, email, cloudSync }, ...previousAccounts], (entry) => entry.userId);
  }

  // If a write fails, the next launch reconciles the stored account again.
  async function clearAccount({ hasExpired }) {
    const account = store.get(accountAtom) ?? store.get(expiredAccountAtom);
    const state = {
      account: null,
      expiredAccount: hasExpired ? account : null,
      previousAccounts: listPreviousAccounts(account),
    };
    store.set(publishStateAtom, state);
    await writeAccountState(keyValueStore, state).catch(noop);
    if (!hasExpired) await settings.updateSettings({ cloudSync: false }).catch(noop);
  }

  async function reconcileAccount() {
    const account = store.get(accountAtom);
    if (authUserId === getAuthUserId(account)) return;
    if (account) await clearAccount({ hasExpired: true });
    if (authUserId) await auth.signOut();
    if (account) onExpired(account);
  }

  function handleAuthUser(user) {
    authUserId = user && !user.isAnonymous ? user.userId : null;
    store.set(hasGuestUserAtom, Boolean(user?.isAnonymous));
    mutex.runExclusive(reconcileAccount).catch(noop);
  }

  return {
    runExclusive: (operation) => mutex.runExclusive(operation),

    async load({ isFirstLaunch }) {
      store.set(publishStateAtom, await readAccountState(keyValueStore));
      // The iOS keychain survives an uninstall.
      if (isFirstLaunch) auth.signOut().catch(noop);
    },

    start() {
      unsubscribe = auth.subscribe(handleAuthUser);
    },

    stop: () => unsubscribe(),

    /** Makes `account` the signed-in one. `activate` makes its user that of Auth. */
    async openAccount(account, { activate, cloudSync }) {
      const previousAccounts = listPreviousAccounts(store.get(expiredAccountAtom));
      const state = { account, expiredAccount: null, previousAccounts };
      await activate();
      authUserId = getAuthUserId(account);
      // First, so that no account syncs by the previous one's setting.
      await settings.updateSettings({ cloudSync });
      await writeAccountState(keyValueStore, state);
      store.set(publishStateAtom, state);
    },

    async closeAccount() {
      if (store.get(accountAtom)) await auth.signOut();
      authUserId = null;
      await clearAccount({ hasExpired: false });
    },
  };
}
