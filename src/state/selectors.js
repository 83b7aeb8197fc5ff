import { compact, uniq } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { accountAtom, recordsAtom } from './atoms.js';

/** Maps a route id to its record, for live routes that the signed-in account may see. */
export const routesByIdAtom = atom((get) => {
  const userId = get(accountAtom)?.userId;
  const isVisible = ({ deletedAt, state, local: { ownerId } }) =>
    deletedAt === null && (!userId || !ownerId || ownerId === userId || state !== 'FINISHED');
  return new Map(
    get(recordsAtom)
      .filter(isVisible)
      .map((route) => [route.id, route])
  );
});

/** Visible routes, newest first. */
export const routesAtom = atom((get) =>
  [...get(routesByIdAtom).values()].sort((first, second) => second.startedAt - first.startedAt)
);

/** The RECORDING or PAUSED route, or null. */
export const unfinishedRouteAtom = atom(
  (get) => get(routesAtom).find((route) => route.state !== 'FINISHED') ?? null
);

/** The ids of the accounts that own a stored record. */
export const ownerIdsAtom = atom((get) =>
  compact(uniq(get(recordsAtom).map(({ local }) => local.ownerId)))
);
