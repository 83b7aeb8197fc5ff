// An imported copy is a route restored from Stoptrace's own GPX. It has the id of its original, but
// tracks, stop ids and revisions of its own, and it lacks what GPX leaves out. When the two meet,
// the original takes the copy's place and receives the edits made since the import.
import { mapKeys, mapValues, pick, union } from 'es-toolkit';

import { deriveId } from '../hashText.js';
import { REVISION_ID_LENGTH } from './revisions.js';
import { combineFields, getItemPath } from '../records/fieldPaths.js';
import { ROUTE_FIELDS } from '../route/routeRecord.js';
import { EMPTY_UPLOAD_RESULT } from '../route/uploadResult.js';

const REVISION_PREFIX = 'gpx-';

/** Returns `revision` as the first of the imported copy `route`. It is older than any edit. */
export const createImportRevision = (revision, route) => ({
  ...revision,
  id: (REVISION_PREFIX + revision.id).slice(0, REVISION_ID_LENGTH),
  updatedAt: route.finishedAt,
});

/** Returns the id that each of `stops` has in an imported copy of the route `id`. */
export function deriveImportedStopIds({ id, stops }) {
  let repeatCount = 0;
  return stops.map(({ passingTime }, index) => {
    repeatCount = passingTime === stops[index - 1]?.passingTime ? repeatCount + 1 : 0;
    return deriveId(id, Math.trunc(passingTime), repeatCount);
  });
}

const isImportRevision = (id) => id.startsWith(REVISION_PREFIX);
const isImportedCopy = ({ baseRevisionIds }) => baseRevisionIds.every(isImportRevision);

export const isUneditedImport = ({ revisionIds }) => revisionIds.every(isImportRevision);

/** Returns `copy` with the stop ids and the base revision of `original`. */
function adoptIds(copy, original) {
  const idsByImportedId = new Map(
    deriveImportedStopIds(original).map((id, index) => [id, original.stops[index].id])
  );
  // An earlier merge may have given the original a time that was edited in the copy.
  const copyIds = new Set(copy.stops.map(({ id }) => idsByImportedId.get(id) ?? id));
  for (const { id, passingTime } of copy.stops.filter((stop) => !idsByImportedId.has(stop.id))) {
    const match = original.stops.find((stop) => stop.passingTime === passingTime);
    if (!match || copyIds.has(match.id)) continue;
    idsByImportedId.set(id, match.id);
    copyIds.add(match.id);
  }
  const mapStopId = (id) => idsByImportedId.get(id) ?? id;
  const mapRevisionId = (id) =>
    copy.baseRevisionIds.includes(id) ? original.baseRevisionIds[0] : id;
  return {
    ...copy,
    stops: copy.stops.map((stop) => ({ ...stop, id: mapStopId(stop.id) })),
    fieldHistories: mapValues(
      mapKeys(copy.fieldHistories, (_, path) => path.split('/').map(mapStopId).join('/')),
      (history) => history.map((entry) => entry.map(mapRevisionId))
    ),
  };
}

/** Returns `importedCopy` as a version of `original` that differs from it only by its own edits. */
function rebaseCopy(importedCopy, original) {
  const copy = adoptIds(importedCopy, original);
  const listStopPaths = ({ stops }) => new Set(stops.map(({ id }) => `stops/${id}`));
  const [originalStopPaths, copyStopPaths] = [original, copy].map(listStopPaths);
  const editedStopPaths = new Set(
    Object.keys(copy.fieldHistories).map((path) => getItemPath(ROUTE_FIELDS, path))
  );
  function isEdited(path) {
    const stopPath = getItemPath(ROUTE_FIELDS, path);
    const isInOneOnly = originalStopPaths.has(stopPath) !== copyStopPaths.has(stopPath);
    return isInOneOnly ? editedStopPaths.has(stopPath) : path in copy.fieldHistories;
  }
  return {
    ...original,
    ...combineFields(ROUTE_FIELDS, [original, copy], (path) => (isEdited(path) ? copy : original)),
    ...pick(copy, ['fieldHistories', 'updatedAt', 'updatedByDeviceName']),
    ...pick(copy, Object.keys(EMPTY_UPLOAD_RESULT)),
    revisionIds: union(copy.revisionIds, original.baseRevisionIds),
    revisionAuthors: { ...copy.revisionAuthors, ...original.revisionAuthors },
  };
}

/** Returns the two versions of a route to merge. An imported copy is rebased, and comes second. */
export function rebaseImportedCopy(storedRoute, pushedRoute) {
  if (storedRoute.rawTrackId !== pushedRoute.rawTrackId) {
    if (isImportedCopy(pushedRoute)) return [storedRoute, rebaseCopy(pushedRoute, storedRoute)];
    if (isImportedCopy(storedRoute)) return [pushedRoute, rebaseCopy(storedRoute, pushedRoute)];
  }
  return [storedRoute, pushedRoute];
}
