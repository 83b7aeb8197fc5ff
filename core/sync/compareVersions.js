// `versions` is { original, copy }: a route and its conflict copy. A choice is one of those keys.
import { dropWhile, isEqual, isSubset, mapValues, maxBy, sortBy } from 'es-toolkit';

import { getFullName } from './conflictCopy.js';
import { planFieldMerge } from './mergeFields.js';
import { getFieldAuthor } from './revisions.js';
import { ROUTE_FIELDS, STOP_FIELDS } from '../route/routeRecord.js';

const TRIM_GROUPS = ['trimStartTime', 'trimEndTime'];

const overlapsPath = (path, otherPath) =>
  `${path}/`.startsWith(`${otherPath}/`) || otherPath.startsWith(`${path}/`);

/**
 * Returns whether the original has the merge that made the copy. The two can arrive in different
 * pages, and until then the original may hold the very values that it is about to lose.
 */
export function areComparable({ original, copy }) {
  const creationId = copy.fieldHistories.conflict?.[0][0];
  // The merge that made this copy deleted the original.
  if (creationId && copy.conflictPaths === null) return false;
  const ancestorIds = dropWhile(copy.revisionIds, (id) => id !== creationId).slice(1);
  return isSubset(original.revisionIds, ancestorIds);
}

/** Returns the copy without what differs by no user's choice: the name suffix, and trim times. */
export function normalizeCopy({ original, copy }) {
  const name = getFullName(copy, original.name);
  const normalizeTrim = (field) => (copy[field] === null ? null : (original[field] ?? copy[field]));
  return {
    ...copy,
    ...Object.fromEntries(TRIM_GROUPS.map((field) => [field, normalizeTrim(field)])),
    name: name === getFullName(original) ? original.name : name,
  };
}

/**
 * Returns the paths at which the copy holds work that the original lacks: those that were in
 * conflict and still differ, and those edited in the copy since. A copy from format version 1 has
 * no conflictPaths, so each of its differences counts.
 */
export function listOpenPaths(versions) {
  const { original, copy } = versions;
  const wasInConflict = (path) =>
    copy.conflictPaths?.some((conflictPath) => overlapsPath(path, conflictPath)) ?? true;
  // The revision that made the copy is no user's edit, although it wrote the name.
  const creationIds = (copy.fieldHistories.conflict ?? []).map(([revisionId]) => revisionId);
  const baseline = { ...original, revisionIds: [...original.revisionIds, ...creationIds] };
  const { sources } = planFieldMerge(ROUTE_FIELDS, baseline, normalizeCopy(versions));
  return [...sources.keys()].filter(
    (path) => sources.get(path) !== baseline || wasInConflict(path)
  );
}

/** Returns the author of the last change at `path` or, for a stop, in any of its fields. */
function findAuthor(route, path) {
  const paths = Object.keys(route.fieldHistories).filter((other) => other.startsWith(`${path}/`));
  const authors = [path, ...paths].map((fieldPath) => getFieldAuthor(route, fieldPath));
  return maxBy(authors, ({ updatedAt }) => updatedAt);
}

/** Prefers a stop to its absence and a value to a blank, and otherwise the later edit. */
function selectDefaultChoice(values, authors, fields) {
  const isBlank = (value) => !value || fields?.every((field) => (value[field] ?? '') === '');
  if (isBlank(values.original)) return 'copy';
  const isCopyLater = authors.copy.updatedAt > authors.original.updatedAt;
  return isCopyLater && !isBlank(values.copy) ? 'copy' : 'original';
}

function createDifference(versions, path) {
  const [field, stopId = null, stopGroup = 'presence'] = path.split('/');
  const group = stopId === null ? field : stopGroup;
  const values = mapValues(versions, (route) =>
    stopId === null ? route : (route.stops.find(({ id }) => id === stopId) ?? null)
  );
  const authors = mapValues(versions, (route, version) =>
    values[version] ? findAuthor(route, path) : getFieldAuthor(route, path)
  );
  const fields = (stopId === null ? ROUTE_FIELDS : STOP_FIELDS).authoredGroups[group];
  const defaultChoice = selectDefaultChoice(values, authors, fields);
  return { path, group, stopId, values, authors, defaultChoice };
}

const isChoice = (path) =>
  path.startsWith('stops/') || (path in ROUTE_FIELDS.authoredGroups && path !== 'conflict');

/**
 * Returns what the user must choose, route fields first and then stops in time order. Each is
 * { path, group, stopId, values, authors, defaultChoice }. Per version, `values` holds the route, or
 * its stop if `stopId` is set, and `authors` holds { deviceName, updatedAt }. For the group
 * "presence", one of the stops is null.
 */
export function compareVersions(versions) {
  const normalizedVersions = { original: versions.original, copy: normalizeCopy(versions) };
  const differences = listOpenPaths(versions)
    .filter(isChoice)
    .map((path) => createDifference(normalizedVersions, path));
  const getTime = ({ values }) => (values.original ?? values.copy).passingTime ?? -Infinity;
  return sortBy(differences, [getTime]);
}

const listNames = (versions) => [versions.original.name, normalizeCopy(versions).name].sort();

/**
 * Returns the versions of the other routes whose only difference is the two names of `versions`.
 * Renaming a line on two devices gives such a conflict in each of its runs.
 */
export function listSameRenames(versions, routesById) {
  if (!listOpenPaths(versions).includes('name')) return [];
  const { id, serviceType, local } = versions.original;
  const isSibling = ({ original }) =>
    original?.serviceType === serviceType &&
    original.id !== id &&
    original.local.ownerId === local.ownerId &&
    !original.local.isAwaitingTracks;
  return [...routesById.values()]
    .map((copy) => ({ original: routesById.get(copy.conflictOfRouteId), copy }))
    .filter((other) => isSibling(other) && areComparable(other))
    .filter((other) => isEqual(listNames(other), listNames(versions)))
    .filter((other) => isSubset(['name', 'conflict'], listOpenPaths(other)));
}
