import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { isRejected } from '../../../core/sync/localFlags.js';
import { conflictCopyIdsAtom, syncAccountAtom } from '../../state/syncAtoms.js';

function getSyncStatus(route, hasConflict, isSyncEnabled) {
  if (isSyncEnabled && isRejected(route)) return 'REJECTED';
  if (hasConflict) return 'CONFLICT';
  if (route.state !== 'FINISHED') return 'LOCAL';
  if (route.local.isAwaitingTracks) return 'INCOMPLETE';
  if (!isSyncEnabled || route.local.ownerId === null) return 'LOCAL';
  return route.local.isDirty ? 'PENDING' : 'SYNCED';
}

const createStatusAtom = (route) =>
  atom((get) =>
    getSyncStatus(route, get(conflictCopyIdsAtom).has(route.id), get(syncAccountAtom) !== null)
  );

export const useSyncStatus = (route) =>
  useAtomValue(useMemo(() => createStatusAtom(route), [route]));
