import { combineVersions } from '../../../core/sync/combineVersions.js';
import { removeCopySuffix } from '../../../core/sync/conflictCopy.js';
import { routesByIdAtom } from '../../state/selectors.js';

export function createConflictResolver({ store, database, routes, clock }) {
  return {
    /** Makes a conflict copy an ordinary route. It takes its original's name if that is deleted. */
    keepConflictCopy: (copyId) =>
      routes.updateRoute(copyId, (copy) => {
        const hasOriginal = store.get(routesByIdAtom).has(copy.conflictOfRouteId);
        const name = hasOriginal ? copy.name : removeCopySuffix(copy.name);
        return { ...copy, name, conflictOfRouteId: null };
      }),

    /** Applies `choices`, as combineVersions takes them, to the original; then deletes the copy. */
    async combineConflictCopy(copyId, choices) {
      const originalId = routes.getRoute(copyId).conflictOfRouteId;
      const tracks = await database.requireTracks(routes.getRoute(originalId));
      await routes.updateRoute(originalId, (original) =>
        combineVersions({ original, copy: routes.getRoute(copyId) }, choices, {
          tracks,
          now: clock.now(),
        })
      );
      await routes.deleteRoute(copyId);
    },
  };
}
