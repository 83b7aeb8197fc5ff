import { compact, mapValues, uniq } from 'es-toolkit';
import { atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';

import { viewerAtom } from './accessAtoms.js';
import { recordsAtom, storedRecordsAtoms, storedTrackIdsAtom } from './atoms.js';
import { getRecordAccess } from '../../core/accounts/recordAccess.js';
import { AGENCY_ID } from '../../core/records/networkRecords.js';
import { getTrackIds } from '../../core/route/routeRecord.js';

function mapVisibleRecords(records, viewer) {
  const recordsById = new Map();
  for (const record of records) {
    if (record.deletedAt !== null || getRecordAccess(record, viewer) === 'NONE') continue;
    const isShadowed = record.local.ownerId === null && recordsById.has(record.id);
    if (!isShadowed) recordsById.set(record.id, record);
  }
  return recordsById;
}

/**
 * Per record type, a Map from id to each live record that the user may see. An account's record
 * takes precedence over an unowned one with its id.
 */
export const visibleRecordsAtoms = mapValues(storedRecordsAtoms, (storedRecordsAtom) =>
  atom((get) => mapVisibleRecords(get(storedRecordsAtom), get(viewerAtom)))
);

export const routesByIdAtom = visibleRecordsAtoms.ROUTE;
export const sharedStopRecordsAtom = visibleRecordsAtoms.SHARED_STOP;
export const lineRecordsAtom = visibleRecordsAtoms.LINE;
export const agencyAtom = atom((get) => get(visibleRecordsAtoms.AGENCY).get(AGENCY_ID) ?? null);

/** Visible routes, newest first. */
export const routesAtom = atom((get) =>
  [...get(routesByIdAtom).values()].sort((first, second) => second.startedAt - first.startedAt)
);

/** Keeps its value while only the unfinished route changes, so Add Stop renders no list row. */
export const finishedRoutesAtom = selectAtom(
  routesAtom,
  (routes) => routes.filter((route) => route.state === 'FINISHED'),
  (first, second) =>
    first.length === second.length && first.every((route, index) => route === second[index])
);

/** The RECORDING or PAUSED route, or null. */
export const unfinishedRouteAtom = atom(
  (get) => get(routesAtom).find((route) => route.state !== 'FINISHED') ?? null
);

/** A function that returns whether a route is finished and all of its tracks are stored. */
export const hasTracksAtom = atom((get) => {
  const trackIds = get(storedTrackIdsAtom);
  return (route) => route.rawTrackId !== null && getTrackIds(route).every((id) => trackIds.has(id));
});

/** The ids of the accounts that own a stored record. */
export const ownerIdsAtom = atom((get) =>
  compact(uniq(get(recordsAtom).map(({ local }) => local.ownerId)))
);
