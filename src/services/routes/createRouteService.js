import { AppError } from '../../../core/AppError.js';
import { hasEqualAuthoredFields } from '../../../core/route/routeRecord.js';
import { getDeviceName } from '../../../core/sync/protocol.js';
import { encodeTrack } from '../../../core/track/trackCodec.js';
import { accountAtom, openEditorCountAtom } from '../../state/atoms.js';
import { routesByIdAtom } from '../../state/selectors.js';

const REVISION_ID_LENGTH = 12;

/** Applies local changes to routes, maintaining their revisions and dirty flags. */
export function createRouteService({ store, database, clock, createId, device }) {
  // The last 12 characters of a version 4 UUID are all random.
  const createRevision = (ancestorIds) => ({
    revisionIds: [createId().slice(-REVISION_ID_LENGTH), ...ancestorIds],
    updatedAt: clock.now(),
  });
  const createLiveRevision = (ancestorIds) => ({
    ...createRevision(ancestorIds),
    updatedByDeviceName: getDeviceName(device),
  });

  function getRoute(routeId) {
    const route = store.get(routesByIdAtom).get(routeId);
    if (!route) throw new AppError('ROUTE_NOT_FOUND', `No visible route has id ${routeId}`);
    return route;
  }

  async function writeTracks(transaction, tracksById) {
    for (const [trackId, track] of Object.entries(tracksById)) {
      await transaction.writeEncodedTrack(trackId, encodeTrack(track));
    }
  }

  return {
    getRoute,

    /**
     * Stores every { route, tracksById } of `entries`, or none, and returns the stored records.
     * `onProgress(fraction)` is awaited before each entry; if it rejects, nothing is kept.
     */
    addRoutes: (entries, onProgress) =>
      database.runExclusive(async (transaction) => {
        const local = { ownerId: store.get(accountAtom)?.userId ?? null, isDirty: true };
        const records = [];
        try {
          for (const { route, tracksById = {} } of entries) {
            await onProgress?.(records.length / entries.length);
            await writeTracks(transaction, tracksById);
            records.push(
              await transaction.writeRecord({ ...route, ...createLiveRevision([]), local })
            );
          }
        } catch (error) {
          for (const record of records) await transaction.removeRecord(record);
          throw error;
        }
        return records;
      }),

    /**
     * Stores `update(latestRoute)` after the new tracks in `tracksById`, and returns the record.
     * Finishing a route, or changing an authored field afterwards, creates a revision. Nothing is
     * written if `update` returns its argument.
     */
    updateRoute: (routeId, update, tracksById = {}) =>
      database.runExclusive(async (transaction) => {
        const route = getRoute(routeId);
        const updatedRoute = update(route);
        if (updatedRoute === route) return route;
        const record = { ...updatedRoute, local: { ...route.local, isDirty: true } };
        if (updatedRoute.state !== 'FINISHED') {
          record.updatedAt = clock.now();
        } else if (route.state !== 'FINISHED') {
          Object.assign(record, createLiveRevision(route.revisionIds));
        } else if (!hasEqualAuthoredFields(route, updatedRoute)) {
          if (!database.hasTracks(route)) {
            throw new AppError('TRACK_MISSING', `Route ${routeId} references an absent track`);
          }
          Object.assign(record, createLiveRevision(route.revisionIds));
        }
        await writeTracks(transaction, tracksById);
        return transaction.writeRecord(record);
      }),

    /** Replaces a finished route with a tombstone. An unfinished one never synced and needs none. */
    deleteRoute: (routeId) =>
      database.runExclusive(async (transaction) => {
        const route = getRoute(routeId);
        if (route.state !== 'FINISHED') return transaction.removeRecord(route);
        await transaction.writeRecord({
          id: route.id,
          ...createRevision(route.revisionIds),
          deletedAt: clock.now(),
          local: { ...route.local, isDirty: true },
        });
      }),

    /** Defers remote changes until the returned function is called. */
    acquireEditorLock() {
      store.set(openEditorCountAtom, (count) => count + 1);
      return () => store.set(openEditorCountAtom, (count) => count - 1);
    },
  };
}
