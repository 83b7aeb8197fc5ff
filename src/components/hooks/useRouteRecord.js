import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { routesByIdAtom } from '../../state/selectors.js';

/** Returns the visible route with `routeId`, or null once it is deleted or hidden. */
export const useRouteRecord = (routeId) =>
  useAtomValue(useMemo(() => atom((get) => get(routesByIdAtom).get(routeId) ?? null), [routeId]));
