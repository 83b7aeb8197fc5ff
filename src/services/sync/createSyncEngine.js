import { noop } from 'es-toolkit';

import { createConflictResolver } from './createConflictResolver.js';
import { releaseRoutes, resumeReleases } from './routeOwnership.js';
import { startSyncSession } from './startSyncSession.js';
import { accountAtom } from '../../state/atoms.js';
import { syncAccountAtom, syncActivityAtom } from '../../state/syncAtoms.js';
import { removeCheckpoint } from '../../storage/syncStorage.js';

/** Keeps one sync session while a user is signed in and cloud sync is on. See docs/sync.md. */
export function createSyncEngine(services) {
  const { store, auth, database, keyValueStore, routes } = services;
  let session = null;
  let unsubscribe = null;

  const getUserId = () => store.get(accountAtom)?.userId ?? null;

  function closeSession() {
    session?.close();
    session = null;
  }

  function restartSession() {
    closeSession();
    const userId = store.get(syncAccountAtom)?.userId;
    if (!userId) return;
    const onAccountDeleted = () => releaseDeletedAccount(userId);
    session = startSyncSession(services, { userId, onAccountDeleted });
  }

  /** Makes the routes of the deleted account `userId` unowned, and signs that user out. */
  async function releaseDeletedAccount(userId) {
    const isSignedIn = getUserId() === userId;
    if (isSignedIn) closeSession();
    await releaseRoutes(services, userId);
    if (isSignedIn) await auth.signOut();
    await removeCheckpoint(keyValueStore, userId);
  }

  /** Starts a run, even if the device reports no network. Rejects if the run fails. */
  async function syncNow() {
    if (!session) restartSession();
    await session?.runNow();
    const { error } = store.get(syncActivityAtom);
    if (error) throw error;
  }

  return {
    ...createConflictResolver(services),
    syncNow,
    releaseDeletedAccount,

    async start() {
      await resumeReleases(services).catch(noop);
      unsubscribe = store.sub(syncAccountAtom, restartSession);
      restartSession();
    },

    stop() {
      unsubscribe?.();
      unsubscribe = null;
      closeSession();
    },

    /** Runs `operation` without a session, discarding the response of a call in flight. */
    async runSuspended(operation) {
      closeSession();
      try {
        return await operation();
      } finally {
        if (unsubscribe && !session) restartSession();
      }
    },

    /** Pushes a rejected route once more. */
    async retryRoute(routeId) {
      await database.runExclusive((transaction) => {
        const route = routes.getRoute(routeId);
        const local = { ...route.local, rejectedRevisionId: null };
        return transaction.writeRecord({ ...route, local });
      });
      await syncNow();
    },
  };
}
