// The revisions of a record, and the history of each field path. docs/sync.md explains both.
// A history is a list of [revisionId, valueHash, restoredRevisionId?], newest first.
import { dropWhile, isEqual, isSubset, pick } from 'es-toolkit';

import { computeTextChecksum } from './checksum.js';
import { diffFields, getItemPath } from '../records/fieldPaths.js';

export const REVISION_ID_LENGTH = 12;
export const MAX_HISTORY_LENGTH = 24;

/** The revision, common to all devices, in which a record with a deterministic id has its defaults. */
const ROOT_REVISION = { id: 'root', deviceName: '', updatedAt: 0 };

// Only the values of one path are compared, and SHA-256 would slow an edit of every stop.
function hashValue(value) {
  const text = JSON.stringify([value]);
  return `${computeTextChecksum(text).toString(36)}-${text.length}`.slice(0, REVISION_ID_LENGTH);
}

export const isTombstone = (record) => record.deletedAt !== null;

/** Returns whether `record` lists every revision of `otherRecord`. */
export const includesRevisions = (record, otherRecord) =>
  isSubset(record.revisionIds, otherRecord.revisionIds);

export const hasEqualHistory = (record, otherRecord) =>
  ['revisionIds', 'baseRevisionIds', 'fieldHistories'].every((field) =>
    isEqual(record[field], otherRecord[field])
  );

/** Returns the id of the revision that last wrote `path`. */
export const getFieldRevisionId = (record, path) =>
  record.fieldHistories[path]?.[0][0] ?? record.baseRevisionIds[0];

/** Returns the history of `path`, whose value in `record` is `value`. */
export function getFieldHistory(record, path, value) {
  return record.fieldHistories[path] ?? record.baseRevisionIds.map((id) => [id, hashValue(value)]);
}

/** Returns { deviceName, updatedAt } of the revision that gave `path` its value. */
export function getFieldAuthor(record, path) {
  const revisionId = getFieldRevisionId(record, path);
  const restoredId = record.fieldHistories[path]?.[0][2];
  const { revisionAuthors, updatedByDeviceName: deviceName, updatedAt } = record;
  return revisionAuthors[restoredId] ?? revisionAuthors[revisionId] ?? { deviceName, updatedAt };
}

/** Returns `record` with only the revisionAuthors that its histories refer to. */
export function pruneAuthors(record) {
  const historyIds = Object.values(record.fieldHistories).flatMap((history) =>
    history.map(([revisionId]) => revisionId)
  );
  const revisionIds = [...record.baseRevisionIds, ...historyIds];
  return { ...record, revisionAuthors: pick(record.revisionAuthors, revisionIds) };
}

/**
 * Returns `record` with `revision`, { id, deviceName, updatedAt }, as the author of every field.
 * `ancestorIds` are the revisions that it supersedes.
 */
export function startHistory(record, { id, deviceName, updatedAt }, ancestorIds = []) {
  return {
    ...record,
    revisionIds: [id, ...ancestorIds],
    baseRevisionIds: [id],
    fieldHistories: {},
    revisionAuthors: { [id]: { deviceName, updatedAt } },
    updatedAt,
    updatedByDeviceName: deviceName,
  };
}

/** Returns the record of `type` with the deterministic `id`, as it is before any edit. */
export function createRootRecord(declaration, type, id) {
  const record = { type, id, deletedAt: null, ...declaration.defaults, alternatives: [] };
  return startHistory(record, ROOT_REVISION);
}

/** Returns the history that a change extends, or null if it leaves the history as it is. */
function findExtendedHistory(declaration, record, { path, previousValue, value }, { isUndo }) {
  const itemPath = getItemPath(declaration, path);
  const isItemField = itemPath !== null && itemPath !== path;
  if (isItemField && value === undefined) return null;
  if (!isItemField || previousValue !== undefined) {
    return getFieldHistory(record, path, previousValue);
  }
  // The item was added. If it existed before, its fields may differ from those it had then.
  const history = record.fieldHistories[path];
  if (history) return history[0][1] === hashValue(value) ? null : history;
  return record.fieldHistories[itemPath] && !isUndo ? [] : null;
}

function createHistoryEntry(history, value, { id, isUndo }) {
  const valueHash = hashValue(value);
  if (!isUndo || history.length === 0) return [id, valueHash];
  // After an earlier undo, the entries above the one that it restored are undone themselves.
  const standingEntries = dropWhile(history, ([entryId]) => entryId !== history[0][2]);
  // A new value, such as a trim that follows its restored stop, stands for the one that it adjusts.
  const [revisionId, , restoredId = revisionId] =
    [...standingEntries, ...history].find(([, hash]) => hash === valueHash) ?? history[0];
  return [id, valueHash, restoredId];
}

/**
 * Returns `record`, an edit of `previousRecord`, as a new revision.
 * `revision` is { id, deviceName, updatedAt, isUndo }.
 */
export function addRevision(declaration, previousRecord, record, revision) {
  const { id, deviceName, updatedAt } = revision;
  const fieldHistories = { ...previousRecord.fieldHistories };
  for (const change of diffFields(declaration, previousRecord, record)) {
    const history = findExtendedHistory(declaration, previousRecord, change, revision);
    if (!history) continue;
    const entry = createHistoryEntry(history, change.value, revision);
    fieldHistories[change.path] = [entry, ...history].slice(0, MAX_HISTORY_LENGTH);
  }
  return pruneAuthors({
    ...record,
    revisionIds: [id, ...previousRecord.revisionIds],
    baseRevisionIds: previousRecord.baseRevisionIds,
    fieldHistories,
    revisionAuthors: { ...previousRecord.revisionAuthors, [id]: { deviceName, updatedAt } },
    updatedAt,
    updatedByDeviceName: deviceName,
  });
}

export function createTombstone({ type, id, revisionIds }, revision) {
  const { updatedAt } = revision;
  return { type, id, revisionIds: [revision.id, ...revisionIds], updatedAt, deletedAt: updatedAt };
}
