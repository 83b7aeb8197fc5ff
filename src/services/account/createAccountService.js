import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { createCredentialVerifier } from './createCredentialVerifier.js';
import { createDeviceRegistry } from './createDeviceRegistry.js';
import { LINK_CODE_TTL_MS } from '../../../core/accounts/linkCode.js';
import { expiredAccountAtom, hasGuestUserAtom } from '../../state/accountAtoms.js';
import { accountAtom } from '../../state/atoms.js';
import { readJsonValue, writeJsonValue } from '../../storage/entries.js';

const ACCOUNT_KEY = 'account';
const SIGNED_OUT_STATE = { account: null, expiredAccount: null };

// A write atom notifies subscribers once both values are set.
const publishStateAtom = atom(null, (_get, set, { account, expiredAccount }) => {
  set(accountAtom, account);
  set(expiredAccountAtom, expiredAccount);
});

/**
 * Keeps accountAtom. The account is stored locally, without credentials, so that launch does not
 * wait for Auth; the two are reconciled whenever Auth reports its user.
 */
export function createAccountService(services) {
  const { store, keyValueStore, clock, auth, callFunction, settings, snackbar, sync } = services;
  const mutex = new Mutex();
  const devices = createDeviceRegistry(services, checkSession);
  let authUserId = null;
  let unsubscribe = noop;

  const publishState = (state) => store.set(publishStateAtom, state);
  const writeState = (state) => writeJsonValue(keyValueStore, ACCOUNT_KEY, state);

  // If the write fails, the next launch reconciles the stored account again.
  async function clearAccount(expiredAccount = null) {
    publishState({ account: null, expiredAccount });
    await writeState({ account: null, expiredAccount }).catch(noop);
  }

  async function reconcileAccount() {
    const account = store.get(accountAtom);
    if (authUserId === (account?.linkUserId ?? account?.userId ?? null)) return;
    if (account) {
      await clearAccount(account);
      snackbar.showMessage('You have been signed out. Your routes are still on this device.');
    }
    if (authUserId) await auth.signOut();
  }

  function handleAuthUser(user) {
    authUserId = user && !user.isAnonymous ? user.userId : null;
    store.set(hasGuestUserAtom, Boolean(user?.isAnonymous));
    mutex.runExclusive(reconcileAccount).catch(noop);
  }

  async function endSession() {
    await auth.signOut();
    authUserId = null;
    await clearAccount();
    await settings.updateSettings({ cloudSync: false });
  }

  /** Rejects unless the server accepts this device's sign-in. A refusal also ends that sign-in. */
  async function checkSession() {
    const account = store.get(accountAtom);
    try {
      await callFunction('getAccount');
    } catch (error) {
      if (error.code === 'ACCOUNT_DELETED' && store.get(accountAtom) === account) {
        await sync.releaseDeletedAccount(account.userId);
      }
      throw error;
    }
  }

  const isAccountDeleted = () =>
    callFunction('getAccount').then(
      () => false,
      (error) => error.code === 'ACCOUNT_DELETED'
    );

  return {
    async load({ isFirstLaunch }) {
      publishState((await readJsonValue(keyValueStore, ACCOUNT_KEY)) ?? SIGNED_OUT_STATE);
      // The iOS keychain survives an uninstall.
      if (isFirstLaunch) auth.signOut().catch(noop);
    },

    async start() {
      unsubscribe = auth.subscribe(handleAuthUser);
      await devices.start();
    },

    stop() {
      unsubscribe();
      devices.stop();
    },

    devices,

    verifyCredentials: createCredentialVerifier(services),

    /** Makes a candidate of verifyCredentials the signed-in account. */
    async completeSignIn({ account: candidateAccount, openSession }) {
      const { userId, signInMethod } = candidateAccount;
      // A link code grants no more than the session that it would replace.
      if (signInMethod === 'LINK_CODE' && store.get(accountAtom)?.userId === userId) return;
      const { activate, linkUserId = null } = await openSession();
      const account = { ...candidateAccount, linkUserId };
      await mutex.runExclusive(async () => {
        const previousAccount = store.get(accountAtom);
        if (previousAccount) {
          await sync.detachAccount({ removeRoutes: false });
          await devices.unregisterDevice();
        }
        await activate();
        authUserId = linkUserId ?? userId;
        await writeState({ account, expiredAccount: null });
        publishState({ account, expiredAccount: null });
      });
    },

    /** `removeRoutes` removes the account's synced routes from this device. */
    signOut: ({ removeRoutes }) =>
      mutex.runExclusive(async () => {
        await sync.detachAccount({ removeRoutes });
        if (store.get(accountAtom)) await devices.unregisterDevice();
        await endSession();
      }),

    /** Deletes the account and its cloud data. Routes on this device are kept, unowned. */
    deleteAccount: (password) =>
      mutex.runExclusive(async () => {
        const { userId } = store.get(accountAtom);
        try {
          await auth.callWithPassword('deleteAccount', password);
        } catch (error) {
          // The response of this or an earlier attempt may have been lost.
          if (!(await isAccountDeleted())) throw error;
        }
        await sync.releaseDeletedAccount(userId);
        await endSession();
      }),

    async createLinkCode(password) {
      const expiresAt = clock.now() + LINK_CODE_TTL_MS;
      const { code } = await auth.callWithPassword('createLinkCode', password);
      return { code, expiresAt };
    },

    async signOutOtherDevices(password) {
      await auth.callWithPassword('signOutOtherDevices', password, { revokesTokens: true });
      // The revocation ended this device's Firestore listeners; a new identity restarts them.
      store.set(accountAtom, (account) => account && { ...account });
    },
  };
}
