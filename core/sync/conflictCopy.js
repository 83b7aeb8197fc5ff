import { deriveId } from '../hashText.js';
import { addRevision, getFieldAuthor, isTombstone, REVISION_ID_LENGTH } from './revisions.js';
import { MAX_ROUTE_NAME_LENGTH } from '../limits.js';
import { ROUTE_FIELDS } from '../route/routeRecord.js';
import { EMPTY_UPLOAD_RESULT } from '../route/uploadResult.js';
import { truncateText } from '../text/plainText.js';

const NAME_SUFFIX = ' (conflict copy)';

const removeCopySuffix = (name) =>
  name.endsWith(NAME_SUFFIX) ? name.slice(0, -NAME_SUFFIX.length) : name;

function createCopyName(name) {
  const maxLength = MAX_ROUTE_NAME_LENGTH - NAME_SUFFIX.length;
  return truncateText(removeCopySuffix(name), maxLength).trimEnd() + NAME_SUFFIX;
}

/**
 * Returns the name of `route` without the suffix and truncation of a conflict copy. A copy from
 * format version 1 has no conflictName, so `originalName` is tried in its place.
 */
export function getFullName({ name, conflictOfRouteId, conflictName }, originalName = '') {
  if (conflictOfRouteId === null) return name;
  const fullName = conflictName ?? originalName;
  return name === createCopyName(fullName) ? fullName : removeCopySuffix(name);
}

/**
 * Returns the new route `id` that preserves `loser`, the version of a route with the losing value
 * at each of `conflictPaths`. These are null if the route was deleted.
 */
export function createConflictCopy(loser, id, conflictPaths) {
  const copy = {
    ...loser,
    ...EMPTY_UPLOAD_RESULT,
    id,
    name: createCopyName(loser.name),
    conflictOfRouteId: loser.id,
    conflictPaths,
    conflictName: loser.name,
    replacedRouteId: null,
  };
  const revision = { ...getFieldAuthor(loser, 'name'), id: id.slice(-REVISION_ID_LENGTH) };
  return {
    ...addRevision(ROUTE_FIELDS, loser, copy, revision),
    updatedAt: loser.updatedAt,
    updatedByDeviceName: loser.updatedByDeviceName,
  };
}

/** Returns `copy` as an ordinary route. If `original` is a tombstone, the copy replaces it. */
export function keepCopy(copy, original) {
  const route = { ...copy, conflictOfRouteId: null, conflictPaths: null, conflictName: null };
  if (original && !isTombstone(original)) return route;
  return { ...route, name: getFullName(copy), replacedRouteId: original?.id ?? null };
}

/** Returns the deleted `copy` under a new id, since a deleted id is never live again. */
export function restoreCopy(copy, original) {
  // The copy's own snapped track was removed with it.
  return { ...copy, id: deriveId(copy.id, 'restored'), snappedTrackId: original.snappedTrackId };
}
