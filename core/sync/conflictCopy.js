import { addRevision, getFieldAuthor, REVISION_ID_LENGTH } from './revisions.js';
import { MAX_ROUTE_NAME_LENGTH } from '../limits.js';
import { ROUTE_FIELDS } from '../route/routeRecord.js';
import { truncateText } from '../text/plainText.js';
import { EMPTY_UPLOAD_RESULT } from '../timetable/uploadResult.js';

const NAME_SUFFIX = ' (conflict copy)';

export function createCopyName(name) {
  return truncateText(name, MAX_ROUTE_NAME_LENGTH - NAME_SUFFIX.length).trimEnd() + NAME_SUFFIX;
}

export function removeCopySuffix(name) {
  return name.endsWith(NAME_SUFFIX) ? name.slice(0, -NAME_SUFFIX.length) : name;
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
  };
  const revision = { ...getFieldAuthor(loser, 'name'), id: id.slice(-REVISION_ID_LENGTH) };
  return {
    ...addRevision(ROUTE_FIELDS, loser, copy, revision),
    updatedAt: loser.updatedAt,
    updatedByDeviceName: loser.updatedByDeviceName,
  };
}
