// Decides, for each field path of two versions of a record, which version supplies it.
import { groupBy, isEqual, takeWhile, union } from 'es-toolkit';

import {
  getFieldHistory,
  getFieldRevisionId,
  includesRevisions,
  MAX_HISTORY_LENGTH,
  pruneAuthors,
} from './revisions.js';
import { combineFields, flattenFields, getItemPath, parsePath } from '../records/fieldPaths.js';

// What one side did to a path, out of sight of the other. The higher level supplies the value.
const UNTOUCHED = 0;
const RESTORED = 1;
const UNDONE = 2;
const CHANGED = 3;

function isAutomatic({ fields, authoredGroups }, path) {
  const { field } = parsePath(path);
  return (authoredGroups[field] ?? [field]).some((name) => fields[name]?.isAutomatic);
}

function createSide(declaration, record, otherRecord) {
  const values = flattenFields(declaration, record);
  const seenIds = new Set(otherRecord.revisionIds);
  const ownIds = new Set(record.revisionIds);

  function getChangeLevel(path) {
    if (seenIds.has(getFieldRevisionId(record, path))) return UNTOUCHED;
    const isFieldOfRemovedItem =
      !values.has(path) && (getItemPath(declaration, path) ?? path) !== path;
    if (isFieldOfRemovedItem) return UNTOUCHED;

    const history = getFieldHistory(record, path, values.get(path));
    const [, valueHash, restoredId] = history[0];
    // The history of a migrated or much edited field may not reach back to a common revision.
    const commonEntry =
      history.find(([id]) => seenIds.has(id)) ??
      otherRecord.fieldHistories?.[path]?.find(([id]) => ownIds.has(id));
    if (commonEntry?.[1] === valueHash) return RESTORED;
    return seenIds.has(restoredId) ? UNDONE : CHANGED;
  }

  const paths = union([...values.keys()], Object.keys(record.fieldHistories));
  return { record, values, paths, getChangeLevel };
}

/** Returns whether `record` has an edit that is not undone and that `otherRecord` has not seen. */
export function hasUnseenEdit(declaration, record, otherRecord) {
  const { paths, getChangeLevel } = createSide(declaration, record, otherRecord);
  return paths.some((path) => getChangeLevel(path) === CHANGED && !isAutomatic(declaration, path));
}

/** Returns the record that supplies the differing `paths` of `unitPath`, or null for a conflict. */
function selectSource(declaration, sides, unitPath, paths) {
  const [storedLevel, pushedLevel] = sides.map((side) =>
    Math.max(...paths.map(side.getChangeLevel))
  );
  if (pushedLevel > storedLevel) return sides[1].record;
  if (storedLevel > pushedLevel || storedLevel < CHANGED) return sides[0].record;
  if (isAutomatic(declaration, unitPath)) return sides[0].record;
  const { selectValue } = declaration.fields[unitPath] ?? {};
  const unitValues = sides.map(({ values }) => values.get(unitPath));
  if (selectValue && !unitValues.includes(null)) {
    return sides[unitValues.indexOf(selectValue(...unitValues))].record;
  }
  const isSetElement = declaration.fields[parsePath(unitPath).field]?.kind === 'SET';
  return isSetElement ? sides.find(({ values }) => values.has(unitPath)).record : null;
}

/**
 * Compares two live records. A unit is a path whose values differ; an item that only one record
 * holds is one unit with all of its fields. Returns:
 * - sources: a Map from each unit's path to the record that supplies it, or null for a conflict.
 * - buildVersion(getSource): the merged record, with each unit from `getSource(unitPath)`.
 */
export function planFieldMerge(declaration, storedRecord, pushedRecord) {
  const stored = createSide(declaration, storedRecord, pushedRecord);
  const pushed = createSide(declaration, pushedRecord, storedRecord);
  const paths = union(stored.paths, pushed.paths);

  function findUnitPath(path) {
    const itemPath = getItemPath(declaration, path);
    if (stored.values.has(itemPath) !== pushed.values.has(itemPath)) return itemPath;
    return isEqual(stored.values.get(path), pushed.values.get(path)) ? null : path;
  }

  const unitPaths = new Map(paths.map((path) => [path, findUnitPath(path)]));
  const differingPaths = paths.filter((path) => unitPaths.get(path) !== null);
  const units = Object.entries(groupBy(differingPaths, (path) => unitPaths.get(path)));
  const sources = new Map(
    units.map((unit) => [unit[0], selectSource(declaration, [stored, pushed], ...unit)])
  );

  const storedIds = new Set(storedRecord.revisionIds);
  const isNewId = (id) => !storedIds.has(id);
  const mergeIds = (field) => [...pushedRecord[field].filter(isNewId), ...storedRecord[field]];
  const baseRevisionIds = mergeIds('baseRevisionIds').slice(0, MAX_HISTORY_LENGTH);
  const getHistory = (side, path) => getFieldHistory(side.record, path, side.values.get(path));

  /** Returns undefined where baseRevisionIds is the history. */
  function mergeHistories(path, source) {
    if (source) {
      return isEqual(source.baseRevisionIds, baseRevisionIds)
        ? source.fieldHistories[path]
        : getHistory(source === storedRecord ? stored : pushed, path);
    }
    if (!storedRecord.fieldHistories[path] && !pushedRecord.fieldHistories[path]) return undefined;
    const newEntries = takeWhile(getHistory(pushed, path), ([id]) => isNewId(id));
    return [...newEntries, ...getHistory(stored, path)].slice(0, MAX_HISTORY_LENGTH);
  }

  const isPushedNewer =
    pushedRecord.updatedAt > storedRecord.updatedAt ||
    includesRevisions(pushedRecord, storedRecord);
  const newerRecord = isPushedNewer ? pushedRecord : storedRecord;

  function buildVersion(getSource) {
    const findSource = (path) => unitPaths.get(path) && getSource(unitPaths.get(path));
    const histories = paths.map((path) => [path, mergeHistories(path, findSource(path))]);
    const records = [pushedRecord, storedRecord];
    return pruneAuthors({
      ...newerRecord,
      ...combineFields(declaration, records, (path) => findSource(path) ?? newerRecord),
      revisionIds: mergeIds('revisionIds'),
      baseRevisionIds,
      fieldHistories: Object.fromEntries(histories.filter(([, history]) => history)),
      revisionAuthors: { ...pushedRecord.revisionAuthors, ...storedRecord.revisionAuthors },
    });
  }

  return { sources, buildVersion };
}
