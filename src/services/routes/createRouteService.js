/** Yields `entries`, with the lock of `transaction` released while each is produced. */
async function* readUnlocked(transaction, entries) {
  const iterator = entries[Symbol.asyncIterator]?.() ?? entries[Symbol.iterator]();
  for (;;) {
    const { done, value } = await transaction.yieldLock(() => iterator.next());
    if (done) return;
    yield value;
  }
}

/** Adds, changes and deletes routes. */
export function createRouteService({ database, records }) {
  const getRoute = (routeId) => records.getRecord('ROUTE', routeId);
  const storeUpdate = (routeId, update, options) =>
    records.updateRecord('ROUTE', routeId, update, options);

  return {
    getRoute,

    /**
     * Stores every { route, tracksById, isImportedCopy } of `entries`, or none, and returns the stored
     * records. `entries` may be an async iterable; if it rejects, nothing is kept.
     */
    addRoutes: (entries) =>
      database.runExclusive(async (transaction) => {
        const addedRoutes = [];
        try {
          for await (const { route, tracksById, isImportedCopy } of readUnlocked(
            transaction,
            entries
          )) {
            await transaction.writeTracks(tracksById);
            const record = records.createRecord(route, { isImportedCopy });
            addedRoutes.push(await transaction.writeRecord(record));
          }
        } catch (error) {
          for (const route of addedRoutes) await transaction.removeRecord(route);
          throw error;
        }
        return addedRoutes;
      }),

    /**
     * Stores `update(latestRoute)` after the new tracks in `tracksById`, and returns the record.
     * Finishing a route, or changing an authored field afterwards, creates a revision. Nothing is
     * written if `update` returns its argument.
     */
    updateRoute: (routeId, update, tracksById) => storeUpdate(routeId, update, { tracksById }),

    /** Like updateRoute, but with full storage the change takes effect and is stored later. */
    forceRouteUpdate: (routeId, update) => storeUpdate(routeId, update, { isForced: true }),

    /**
     * Replaces a finished route with a tombstone, even with full storage. An unfinished one never
     * synced and needs none.
     */
    async deleteRoute(routeId) {
      const isRemoved = await database.runExclusive(async (transaction) => {
        const route = getRoute(routeId);
        if (route.state === 'FINISHED') return false;
        await transaction.removeRecord(route);
        return true;
      });
      if (!isRemoved) await storeUpdate(routeId, () => null, { isForced: true });
    },
  };
}
