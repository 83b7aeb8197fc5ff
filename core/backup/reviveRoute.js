import { deriveId } from '../hashText.js';
import { EMPTY_UPLOAD_RESULT } from '../route/uploadResult.js';
import { isTombstone } from '../sync/revisions.js';

/**
 * Returns `route` under an id for which `getRecord(id)` is no tombstone. A deleted id is never live
 * again, and every device derives the same next one, so restoring twice doubles nothing.
 */
export function reviveRoute(route, getRecord) {
  const record = getRecord(route.id);
  if (!record || !isTombstone(record)) return route;
  const id = deriveId(route.id, 'restored');
  return reviveRoute(
    { ...route, ...EMPTY_UPLOAD_RESULT, id, replacedRouteId: route.id },
    getRecord
  );
}

/** Returns whether a backup added the stored `record`, and the server has yet to confirm it. */
export const isPendingRestore = (record) =>
  !isTombstone(record) && record.local.isRestored === true && !record.local.syncedTrackIds;
