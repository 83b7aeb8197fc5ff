import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { useRouteRecord } from './useRouteRecord.js';
import { applySharedNames } from '../../../core/network/queries.js';
import { networkAtom } from '../../state/networkAtoms.js';

/** Like useRouteRecord, but a stop without a typed name has the name of its shared stop. */
export function useNamedRoute(routeId) {
  const route = useRouteRecord(routeId);
  const network = useAtomValue(networkAtom);
  return useMemo(
    () =>
      route && network?.runsByRouteId.has(route.id) ? applySharedNames(network, route) : route,
    [route, network]
  );
}
