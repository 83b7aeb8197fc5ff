import { previewSignIn, releaseRoutes, removeSyncedRoutes } from './routeOwnership.js';
import { accountAtom } from '../../state/atoms.js';

export function createSyncEngine(services) {
  const { store, auth } = services;
  return {
    start() {},
    stop() {},
    async syncNow() {},
    previewSignIn: (userId) => previewSignIn(services, userId),

    async detachAccount({ removeRoutes }) {
      const userId = store.get(accountAtom)?.userId;
      if (userId && removeRoutes) await removeSyncedRoutes(services, userId);
    },

    async releaseDeletedAccount(userId) {
      await releaseRoutes(services, userId);
      await auth.signOut();
    },
  };
}
