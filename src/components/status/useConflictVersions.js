import { useAtomValue } from 'jotai';

import { conflictCopyIdsAtom } from '../../state/syncAtoms.js';
import { useRouteRecord } from '../hooks/useRouteRecord.js';

/**
 * Returns { original, copy } for `routeId`, which names either. `copy` is null without a conflict,
 * and `original` is null if it was deleted.
 */
export function useConflictVersions(routeId) {
  const copy = useRouteRecord(useAtomValue(conflictCopyIdsAtom).get(routeId));
  return { original: useRouteRecord(copy?.conflictOfRouteId), copy };
}
