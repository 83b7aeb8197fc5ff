import { atom } from 'jotai/vanilla';

import { previousAccountsAtom, viewerAtom } from './accessAtoms.js';
import { recordsAtom } from './atoms.js';
import { routesAtom } from './selectors.js';
import { countRecordsBySyncState, selectOwnedRecords } from '../../core/accounts/ownedRecords.js';
import { getRecordAccess } from '../../core/accounts/recordAccess.js';

export const unownedRoutesAtom = atom((get) => selectOwnedRecords(get(routesAtom), null));

/** The result of countRecordsBySyncState for the signed-in account. */
export const accountRecordCountsAtom = atom((get) =>
  countRecordsBySyncState(selectOwnedRecords(get(recordsAtom), get(viewerAtom).userId))
);

/** The records that an account kept here when it signed out, while they can be viewed. */
export const keptRecordsAtom = atom((get) => {
  const viewer = get(viewerAtom);
  if (viewer.userId !== null) return [];
  return get(recordsAtom).filter((record) => getRecordAccess(record, viewer) === 'VIEW');
});

export const keptRecordCountsAtom = atom((get) => countRecordsBySyncState(get(keptRecordsAtom)));

export const keptRouteCountAtom = atom((get) => {
  const { syncedRouteCount, unsentRouteCount } = get(keptRecordCountsAtom);
  return syncedRouteCount + unsentRouteCount;
});

/** How the screens name the owner of keptRecordsAtom. Format version 1 stored no address. */
export const keptOwnerLabelAtom = atom(
  (get) => get(previousAccountsAtom)[0]?.email ?? 'a signed-out account'
);
