import { AppError } from '../../../core/AppError.js';
import { checkSeenValues } from '../../../core/editing/checkSeenValues.js';
import { combineVersions } from '../../../core/editing/combineVersions.js';
import { listSameRenames } from '../../../core/sync/compareVersions.js';
import { keepCopy, restoreCopy } from '../../../core/sync/conflictCopy.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { isolateDirection } from '../../../core/text/typography.js';
import { storedRecordsAtoms } from '../../state/atoms.js';
import { routesByIdAtom } from '../../state/selectors.js';
import { copyRouteReferences } from '../routes/copyRouteReferences.js';

const createResolvedError = (copyId) =>
  new AppError('CONFLICT_RESOLVED', `Route ${copyId} is not an open conflict copy`);

/** Resolves conflict copies. Both methods throw AppError CONFLICT_RESOLVED if that is done already. */
export function createConflictResolver(services) {
  const { store, database, routes, history, snackbar } = services;
  const findStoredRoute = (ownerId, routeId) =>
    store
      .get(storedRecordsAtoms.ROUTE)
      .find(({ id, local }) => id === routeId && local.ownerId === ownerId);

  function getCopy(copyId) {
    const copy = store.get(routesByIdAtom).get(copyId);
    if (!copy?.conflictOfRouteId) throw createResolvedError(copyId);
    return copy;
  }

  /** Tells the user if the push of a kept copy finds that another device had removed it. */
  function watchKeptCopy({ id, name, local }) {
    const unsubscribe = store.sub(storedRecordsAtoms.ROUTE, () => {
      const record = findStoredRoute(local.ownerId, id);
      if (record?.local.isDirty && !isTombstone(record)) return;
      unsubscribe();
      if (!record || record.local.isDirty || !isTombstone(record)) return;
      snackbar.showMessage(
        `${isolateDirection(name)} was not kept. Another device had already resolved this conflict.`
      );
    });
  }

  return {
    /** Makes a conflict copy an ordinary route, which replaces its original if that is deleted. */
    async keepConflictCopy(copyId) {
      const { conflictOfRouteId, local } = getCopy(copyId);
      const route = await routes.updateRoute(copyId, () => {
        const original = findStoredRoute(local.ownerId, conflictOfRouteId);
        return keepCopy(getCopy(copyId), original);
      });
      watchKeptCopy(route);
      if (route.replacedRouteId) {
        await copyRouteReferences(services, new Map([[route.replacedRouteId, route.id]]));
      }
    },

    /**
     * Applies `choices`, as combineVersions takes them, to the original and deletes the copy, as one
     * edit of history.applyEdit, which also settles listSameRenames. `seenVersions` are the versions
     * that the user chose from.
     */
    async combineConflictCopy(copyId, choices, seenVersions = {}) {
      const routeId = getCopy(copyId).conflictOfRouteId;
      const tracks = await database.requireTracks(routes.getRoute(routeId));
      let chosenName;
      function combineIntoOriginal(original) {
        const versions = { original, copy: getCopy(copyId) };
        // Any change to either version can add a difference that the user has not been offered.
        for (const [version, seenRecord] of Object.entries(seenVersions)) {
          checkSeenValues(seenRecord, versions[version], null);
        }
        const route = combineVersions(versions, choices, tracks);
        chosenName = route.name;
        return route;
      }
      const listUpdates = ({ original, copy }, update) => [
        { type: 'ROUTE', id: original.id, update },
        {
          type: 'ROUTE',
          id: copy.id,
          update: () => null,
          restore: (deletedCopy) => restoreCopy(deletedCopy, routes.getRoute(original.id)),
          seenRecord: copy,
        },
      ];
      const storedVersions = { original: routes.getRoute(routeId), copy: getCopy(copyId) };
      return history.applyEdit({ type: 'COMBINE_VERSIONS', routeId }, [
        ...listUpdates(storedVersions, combineIntoOriginal),
        ...listSameRenames(storedVersions, store.get(routesByIdAtom)).flatMap((versions) =>
          listUpdates(versions, (route) => ({ ...route, name: chosenName }))
        ),
      ]);
    },
  };
}
