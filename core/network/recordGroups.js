// One line or shared stop can have several records: two devices each created one, or a user merged
// two. The first record gives the id, and each field comes from the first record that sets it.
import { isEqual, mapValues, omit, pick } from 'es-toolkit';

import { hashText } from '../hashText.js';
import { listFieldConflicts, resolveFieldConflict } from '../sync/fieldConflicts.js';
import { getRecordType } from '../sync/recordTypes.js';
import { getFieldAuthor } from '../sync/revisions.js';

const ID_HASH_LENGTH = 11;

/** Returns the first id derived from `key` for which `isTaken(id)` is false. */
export function deriveFreeId(prefix, key, isTaken) {
  for (let attempt = 0; ; attempt++) {
    // The prefix is a letter, so that no spreadsheet reads the id as a number.
    const id = prefix + hashText(`${attempt} ${key}`).slice(0, ID_HASH_LENGTH);
    if (!isTaken(id)) return id;
  }
}

/** The oldest record comes first, because its id is the one that has been handed out longest. */
export const compareRecords = (first, second) =>
  first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);

/** Returns whether a SHARED_STOP record overrides the grouping, by a merge or a split. */
export const isCorrection = ({ mergedIntoId, forcedVisits }) =>
  mergedIntoId !== null || Object.keys(forcedVisits).length > 0;

/** Returns the fields of `declaration` that `records` give together. */
export function combineRecords({ defaults, fields }, records) {
  if (records.length <= 1) return records[0] ?? defaults;
  return mapValues(defaults, (defaultValue, name) => {
    const values = records.map((record) => record[name]);
    return fields[name].kind === 'MAP'
      ? Object.assign({}, ...values.reverse())
      : (values.find((value) => !isEqual(value, defaultValue)) ?? defaultValue);
  });
}

const createEdit = ({ type, id }, update) => ({ type, id, update, keepsOwner: true });

/** Returns the record edits after which `records` give `changes`. */
export const setCombinedFields = (records, changes) =>
  records.map((record, index) =>
    createEdit(record, (latest) => ({
      ...latest,
      ...(index === 0
        ? changes
        : pick(getRecordType(record).declaration.defaults, Object.keys(changes))),
    }))
  );

/** Returns the record edits that remove `keys` from the map `field`, then add `entries`. */
export const setCombinedEntries = (records, field, keys, entries = {}) =>
  records.map((record, index) =>
    createEdit(record, (latest) => ({
      ...latest,
      [field]: { ...omit(latest[field], keys), ...(index === 0 && entries) },
    }))
  );

/** Returns the record edit that resets every field of `record`, whose type has no tombstones. */
export const eraseRecord = (record) =>
  createEdit(record, (latest) => ({
    ...latest,
    ...getRecordType(record).declaration.defaults,
    alternatives: [],
  }));

/** Returns whether `record` is as eraseRecord leaves it. A route never is. */
export const isBlankRecord = (record) =>
  record.type !== 'ROUTE' &&
  Object.entries(getRecordType(record).declaration.defaults).every(([name, defaultValue]) =>
    isEqual(record[name], defaultValue)
  );

/** Returns the record edit that gives an erased record the fields of its earlier version `record`. */
export const refillRecord = (record) =>
  createEdit(record, (latest) => {
    const fieldNames = Object.keys(getRecordType(record).declaration.defaults);
    return isBlankRecord(latest) ? { ...latest, ...pick(record, fieldNames) } : latest;
  });

/** Returns, as conflicts, the values of `field` that an earlier one of `records` hides. */
function listHiddenValues(records, field) {
  if (records.length < 2) return [];
  const { declaration } = getRecordType(records[0]);
  if (!declaration.fields[field] || declaration.fields[field].kind === 'MAP') return [];
  const currentValue = combineRecords(declaration, records)[field];
  const isHidden = (value) =>
    !isEqual(value, declaration.defaults[field]) && !isEqual(value, currentValue);
  return records
    .filter((record) => isHidden(record[field]))
    .map((record) => ({
      ...getFieldAuthor(record, field),
      path: field,
      field,
      key: null,
      value: record[field],
      currentValue,
      record,
      isHidden: true,
    }));
}

/** Like listFieldConflicts, for one field, map or map key of `records`. Each also has its `record`. */
export function listCombinedConflicts(records, path) {
  const conflicts = records.flatMap((record) =>
    listFieldConflicts(record)
      .filter((conflict) => conflict.path === path || conflict.field === path)
      .map((conflict) => ({ ...conflict, record }))
  );
  return [...conflicts, ...listHiddenValues(records, path)];
}

/** Returns the record edits that close `conflict`, taking its value if `isAccepted`. */
export function resolveCombinedConflict(records, conflict, isAccepted) {
  const { isHidden, field, value, currentValue, record } = conflict;
  return isHidden
    ? setCombinedFields(records, { [field]: isAccepted ? value : currentValue })
    : [createEdit(record, (latest) => resolveFieldConflict(latest, conflict, isAccepted))];
}
