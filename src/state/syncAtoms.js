import { atom } from 'jotai/vanilla';

import { accountAtom, dirtyRecordsAtom, settingsAtom, unsavedRecordsAtom } from './atoms.js';
import { routesAtom } from './selectors.js';
import { isAwaitingPush, isRejected } from '../../core/sync/localFlags.js';
import { isTombstone } from '../../core/sync/revisions.js';

export const IDLE_SYNC_ACTIVITY = {
  isSyncing: false,
  lastSyncedAt: null,
  error: null,
  progress: null,
};

/**
 * `error` is the failure of the last run. `progress` is { doneCount, totalCount }, counted in routes,
 * while a run needs more than one call.
 */
export const syncActivityAtom = atom(IDLE_SYNC_ACTIVITY);

/** Incremented when a synced track is found corrupt, which starts a run to download it again. */
export const invalidatedTrackCountAtom = atom(0);

/** The account whose routes sync, or null while signed out or while cloud sync is off. */
export const syncAccountAtom = atom((get) =>
  get(settingsAtom)?.cloudSync ? get(accountAtom) : null
);

/** The number of records, tombstones included, that the next run will push. */
export const waitingChangeCountAtom = atom((get) => {
  const userId = get(accountAtom)?.userId;
  return get(dirtyRecordsAtom).filter(
    (record) => record.local.ownerId === userId && isAwaitingPush(record)
  ).length;
});

/** The number of synced routes whose tombstone is only in memory, so that a kill would undo it. */
export const unsavedDeletionCountAtom = atom((get) => {
  const unsavedRecords = get(unsavedRecordsAtom);
  if (unsavedRecords.size === 0) return 0;
  return get(dirtyRecordsAtom)
    .filter(isTombstone)
    .filter(({ local }) => local.syncedTrackIds && unsavedRecords.has(local.storageKey)).length;
});

export const rejectedRouteCountAtom = atom((get) => {
  const userId = get(accountAtom)?.userId;
  return get(dirtyRecordsAtom).filter(
    (record) => record.local.ownerId === userId && isRejected(record)
  ).length;
});

/** Maps the id of each unresolved conflict copy, and of its original, to the id of the copy. */
export const conflictCopyIdsAtom = atom((get) => {
  const copies = get(routesAtom).filter((route) => route.conflictOfRouteId !== null);
  // A copy that has a copy of its own maps to that one, which must be resolved first.
  return new Map([
    ...copies.map((copy) => [copy.id, copy.id]),
    ...copies.map((copy) => [copy.conflictOfRouteId, copy.id]),
  ]);
});
