import { chunk, noop } from 'es-toolkit';

import { storedRecordsAtoms } from '../../state/atoms.js';
import { FORMAT_VERSION } from '../../storage/formatVersion.js';

const BATCH_SIZE = 50;

/**
 * Recomputes, in the background, the routes whose computed fields are from an earlier format
 * version or from another device. It creates no revision and makes no route dirty.
 */
export function createRouteRefresher({ store, database, clock }) {
  let cancelTimer = noop;
  let isStopped = false;
  let completion = null;

  const isStale = (route) =>
    route.local.computedVersion !== FORMAT_VERSION && database.hasTracks(route);

  /** Lets the screen respond. After `stop`, it never resolves. */
  const yieldToScreen = () =>
    new Promise((resolve) => {
      if (!isStopped) cancelTimer = clock.schedule(resolve, 0);
    });

  async function refreshBatch(routes) {
    const computedRoutes = new Map();
    for (const route of routes) {
      await yieldToScreen();
      computedRoutes.set(route, await database.computeRecord(route));
    }
    await database.runExclusive((transaction) => {
      // A route that changed in the meantime was recomputed by that change.
      const isCurrent = (route) => transaction.getRecord(route.local.ownerId, route.id) === route;
      const records = routes.filter(isCurrent).map((route) => computedRoutes.get(route));
      return transaction.cacheComputedRecords(records);
    });
  }

  async function refreshRoutes() {
    const staleRoutes = store.get(storedRecordsAtoms.ROUTE).filter(isStale);
    for (const routes of chunk(staleRoutes, BATCH_SIZE)) await refreshBatch(routes);
  }

  return {
    waitForRefresh: () => completion,

    start() {
      isStopped = false;
      completion = refreshRoutes().catch(console.error);
    },

    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
