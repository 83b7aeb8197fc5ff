import { AppError } from '../../../core/AppError.js';
import { getTrackIds, hasEqualAuthoredFields } from '../../../core/route/routeRecord.js';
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

    /** Stores every { route, tracksById } of `entries`, or none. Returns the stored records. */
    addRoutes: (entries) =>
      database.runExclusive(async (transaction) => {
        const local = { ownerId: store.get(accountAtom)?.userId ?? null, isDirty: true };
        const records = [];
        try {
          for (const { route, tracksById = {} } of entries) {
            await writeTracks(transaction, tracksById);
            const revision = { ...createRevision([]), updatedByDeviceName: device.name };
            records.push(await transaction.writeRecord({ ...route, ...revision, local }));
          }
        } catch (error) {
          for (const record of records) await transaction.removeRecord(record);
          const trackIds = entries.flatMap(({ route }) => getTrackIds(route));
          await transaction.removeUnreferencedTracks(trackIds);
          throw error;
        }
        return records;
      }),

    /**
     * Stores `update(latestRoute)` after the new tracks in `tracksById`, and returns the record.
     * Changing an authored field of a finished route creates a revision. Nothing is written if
     * `update` returns its argument.
     */
    updateRoute: (routeId, update, tracksById = {}) =>
      database.runExclusive(async (transaction) => {
        const route = getRoute(routeId);
        const updatedRoute = update(route);
        if (updatedRoute === route) return route;
        const record = { ...updatedRoute, local: { ...route.local, isDirty: true } };
        if (route.state !== 'FINISHED') {
          record.updatedAt = clock.now();
        } else if (!hasEqualAuthoredFields(route, updatedRoute)) {
          if (!database.hasTracks(route)) {
            throw new AppError('TRACK_MISSING', `Route ${routeId} references an absent track`);
          }
          Object.assign(record, createRevision(route.revisionIds));
          record.updatedByDeviceName = device.name;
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
