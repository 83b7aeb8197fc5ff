import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { routesByIdAtom } from '../../state/selectors.js';

/** Returns those of the routes `routeIds` that still exist. */
export function useExportedRoutes(routeIds) {
  const routesById = useAtomValue(routesByIdAtom);
  return useMemo(
    () => routeIds.map((routeId) => routesById.get(routeId)).filter(Boolean),
    [routeIds, routesById]
  );
}
