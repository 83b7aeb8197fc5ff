import { noop, uniq } from 'es-toolkit';

import { checkCloudCopy, findMissingContents } from './cloudCopy.js';
import { createAccountSession } from './createAccountSession.js';
import { createCredentialVerifier } from './createCredentialVerifier.js';
import { createDeviceRegistry } from './createDeviceRegistry.js';
import { shouldResumeSync } from './previewSignIn.js';
import { AppError } from '../../../core/AppError.js';
import { LINK_CODE_TTL_MS } from '../../../core/accounts/linkCode.js';
import { accountAtom, settingsAtom } from '../../state/atoms.js';
import { keptRecordsAtom } from '../../state/ownershipAtoms.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';
import { claimRecords, removeSyncedRecords } from '../sync/routeOwnership.js';

/** Returns a predicate for the records with one of `ids`, or for all if `ids` is undefined. */
function createSelector(ids) {
  const selectedIds = new Set(ids);
  return (record) => !ids || selectedIds.has(record.id);
}

/** Signs in and out, and moves records into and out of accounts. docs/accounts.md has the rules. */
export function createAccountService(services) {
  const { store, clock, auth, callFunction, settings, snackbar, sync } = services;
  const session = createAccountSession(services, handleExpiry);
  const devices = createDeviceRegistry(services, checkSession);

  const getUserId = () => store.get(accountAtom)?.userId ?? null;

  function requireUserId() {
    if (getUserId() === null) throw new AppError('UNAUTHENTICATED', 'No account is signed in');
    return getUserId();
  }

  /** Throws AppError ROUTE_UNFINISHED if an account other than `userId` is recording a route. */
  function checkUnfinishedRoute(userId) {
    const { id, name, local } = store.get(unfinishedRouteAtom) ?? {};
    if ((local?.ownerId ?? userId) === userId) return;
    throw new AppError('ROUTE_UNFINISHED', `Route ${id} of ${local.ownerId} is unfinished`, {
      name,
    });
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

  function handleExpiry({ userId }) {
    const isRecording = store.get(unfinishedRouteAtom)?.state === 'RECORDING';
    snackbar.showMessage(`You have been signed out.${isRecording ? ' Recording goes on.' : ''}`);
    // Auth does not say why a token expired, and nobody can sign in to edit a deleted account's routes.
    checkCloudCopy(services, userId)
      .then(({ isDeleted }) => isDeleted && sync.releaseDeletedAccount(userId))
      .catch(noop);
  }

  /** Removes the selected records that the cloud holds. Those of a deleted account are released. */
  async function removeRecords(userId, isSelected) {
    const { isDeleted, isIntact } = await checkCloudCopy(services, userId);
    if (isDeleted) {
      await sync.releaseDeletedAccount(userId);
      snackbar.showMessage('That account has been deleted, so its routes were kept here.');
    } else if (isIntact) {
      await removeSyncedRecords(services, userId, isSelected);
    } else {
      throw new AppError('CLOUD_COPY_INCOMPLETE', `The server has lost changes of ${userId}`);
    }
  }

  async function leaveAccount() {
    if (getUserId() !== null) await devices.unregisterDevice();
    await session.closeAccount();
  }

  const isAccountDeleted = () =>
    callFunction('getAccount').then(
      () => false,
      (error) => error.code === 'ACCOUNT_DELETED'
    );

  const runTransition = (operation) => session.runExclusive(() => sync.runSuspended(operation));

  return {
    devices,
    load: session.load,
    verifyCredentials: createCredentialVerifier(services),

    async start() {
      session.start();
      await devices.start();
    },

    stop() {
      session.stop();
      devices.stop();
    },

    /**
     * Makes a candidate of verifyCredentials the signed-in account. The user's choices are added to
     * the candidate: `addsRoutes` gives the account the unowned routes, and `enablesSync` turns
     * cloud sync on.
     */
    async completeSignIn(candidate) {
      const { account, releasedUserIds = [], addsRoutes = false, enablesSync = false } = candidate;
      const { userId, signInMethod } = account;
      checkUnfinishedRoute(userId);
      // A link code grants no more than the session that it would replace.
      const isRedundant = signInMethod === 'LINK_CODE' && getUserId() === userId;
      const { activate, linkUserId = null } = isRedundant ? {} : await candidate.openSession();
      await runTransition(async () => {
        const cloudSync = enablesSync || (await shouldResumeSync(services, userId));
        if (isRedundant) {
          await settings.updateSettings({ cloudSync });
        } else {
          if (getUserId() === userId) await devices.unregisterDevice();
          else if (getUserId() !== null) await leaveAccount();
          await session.openAccount({ ...account, linkUserId }, { activate, cloudSync });
        }
        for (const releasedUserId of releasedUserIds) {
          await sync.releaseDeletedAccount(releasedUserId);
        }
        await claimRecords(services, userId, () => addsRoutes);
      });
    },

    /** Gives the signed-in account the unowned routes `routeIds`, or all of them. */
    addUnownedRoutes: (routeIds) =>
      session.runExclusive(() => claimRecords(services, requireUserId(), createSelector(routeIds))),

    /**
     * `removeRoutes` removes the account's synced records from this device. That needs the server
     * to confirm that it has them; if it does not, the call rejects and the account stays signed in.
     */
    signOut: ({ removeRoutes }) =>
      runTransition(async () => {
        if (getUserId() !== null) checkUnfinishedRoute(null);
        if (getUserId() !== null && removeRoutes) {
          await removeRecords(getUserId(), createSelector());
        }
        await leaveAccount();
      }),

    /** Does what `removeRoutes` does, after a sign-out: for the routes `routeIds`, or all records. */
    removeKeptRecords: (routeIds) =>
      session.runExclusive(async () => {
        const isSelected = createSelector(routeIds);
        const records = store.get(keptRecordsAtom).filter(isSelected);
        for (const ownerId of uniq(records.map(({ local }) => local.ownerId))) {
          await removeRecords(ownerId, isSelected);
        }
      }),

    findMissingContents: async () => findMissingContents(services, requireUserId()),

    /** Syncs once, even if cloud sync is off. */
    async downloadContents() {
      const { cloudSync } = store.get(settingsAtom);
      await settings.updateSettings({ cloudSync: true });
      await sync.syncNow().finally(() => settings.updateSettings({ cloudSync }));
    },

    /**
     * Deletes the account and its cloud data. Routes on this device are kept, unowned. Throws
     * AppError CONTENTS_NOT_DOWNLOADED if more would be lost than `acceptedLoss`, the result of
     * findMissingContents that the user saw.
     */
    deleteAccount: (password, acceptedLoss) =>
      runTransition(async () => {
        const userId = requireUserId();
        try {
          const { routeCount, hasChanges } = await findMissingContents(services, userId);
          if (routeCount > acceptedLoss.routeCount || (hasChanges && !acceptedLoss.hasChanges)) {
            throw new AppError('CONTENTS_NOT_DOWNLOADED', 'The cloud holds more than acceptedLoss');
          }
          await auth.callWithPassword('deleteAccount', password);
        } catch (error) {
          // The response of this or an earlier attempt may have been lost.
          if (!(await isAccountDeleted())) throw error;
        }
        await sync.releaseDeletedAccount(userId);
        await session.closeAccount();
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
