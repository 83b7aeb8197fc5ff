// Conflicts in the record types that make no conflict copy. The older value stays in the record's
// `alternatives`, as { path, value, revisionId, deviceName, updatedAt }, until a user picks.
import { isEqual, omit, uniqWith } from 'es-toolkit';

import { getRecordType } from './recordTypes.js';
import { getFieldAuthor, getFieldRevisionId } from './revisions.js';
import { flattenFields, parsePath } from '../records/fieldPaths.js';

/** Returns a function from a path to its value in `record`, which is null for an absent map key. */
function createValueReader(record) {
  const values = flattenFields(getRecordType(record).declaration, record);
  return (path) => values.get(path) ?? null;
}

const isSameOffer = (first, second) =>
  first.path === second.path && isEqual(first.value, second.value);
const isSameAlternative = (first, second) =>
  first.path === second.path && first.revisionId === second.revisionId;

/** Returns whether a user of `record` has seen `alternative` and chosen another value. */
function hasDiscarded(record, alternative) {
  return (
    record.revisionIds.includes(alternative.revisionId) &&
    !record.alternatives.some((other) => isSameAlternative(other, alternative)) &&
    !isEqual(createValueReader(record)(alternative.path), alternative.value)
  );
}

/** Returns a record of any type without the alternatives that equal their field's value. */
export function removeSettledAlternatives(record) {
  if (!record.alternatives?.length) return record;
  const getValue = createValueReader(record);
  const isOpen = ({ path, value }) => !isEqual(getValue(path), value);
  return { ...record, alternatives: record.alternatives.filter(isOpen) };
}

/** Returns the merge that `plan`, from planFieldMerge, describes. In a conflict the newer value wins. */
export function mergeWithAlternatives(plan, storedRecord, pushedRecord) {
  const records = [storedRecord, pushedRecord];
  const alternatives = records.flatMap((record) => record.alternatives);
  const winners = new Map(plan.sources);
  for (const [path, source] of plan.sources) {
    if (source) continue;
    const [storedTime, pushedTime] = records.map((side) => getFieldAuthor(side, path).updatedAt);
    const [winner, loser] = pushedTime > storedTime ? [pushedRecord, storedRecord] : records;
    winners.set(path, winner);
    const value = createValueReader(loser)(path);
    const revisionId = getFieldRevisionId(loser, path);
    alternatives.push({ path, value, revisionId, ...getFieldAuthor(loser, path) });
  }

  return removeSettledAlternatives({
    ...plan.buildVersion((path) => winners.get(path)),
    alternatives: uniqWith(alternatives, isSameAlternative).filter(
      (alternative) => !records.some((record) => hasDiscarded(record, alternative))
    ),
  });
}

/**
 * Returns the open conflicts: { path, field, key, currentValue, value, deviceName, updatedAt }.
 * `field` names a group or a map, and `key` is the map's key or null. `value` is the one that lost,
 * which `deviceName` wrote at `updatedAt`.
 */
export function listFieldConflicts(record) {
  if (record.alternatives.length === 0) return [];
  const getValue = createValueReader(record);
  return uniqWith(record.alternatives, isSameOffer).map((alternative) => ({
    ...omit(alternative, ['revisionId']),
    ...parsePath(alternative.path),
    currentValue: getValue(alternative.path),
  }));
}

function getAcceptedFields(record, { field, key, value }) {
  if (key !== null) {
    return { [field]: { ...omit(record[field], [key]), ...(value !== null && { [key]: value }) } };
  }
  const names = getRecordType(record).declaration.authoredGroups[field];
  return names.length === 1 ? { [names[0]]: value } : value;
}

/**
 * Closes `conflict`, a result of listFieldConflicts, taking its `value` if `isAccepted`.
 * Returns `record` itself if the conflict is no longer open.
 */
export function resolveFieldConflict(record, conflict, isAccepted) {
  const alternatives = record.alternatives.filter((other) => !isSameOffer(other, conflict));
  if (alternatives.length === record.alternatives.length) return record;
  return { ...record, ...(isAccepted && getAcceptedFields(record, conflict)), alternatives };
}
