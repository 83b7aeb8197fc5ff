import { isEqual, pick, union } from 'es-toolkit';

import { mergeWithAlternatives } from './fieldConflicts.js';
import { deriveId } from '../hashText.js';
import { hasUnseenEdit, planFieldMerge } from './mergeFields.js';
import { getRecordType } from './recordTypes.js';
import { restoreErasedFields } from './restoreErasedFields.js';
import { includesRevisions, isTombstone } from './revisions.js';

/** The same two records give the same id wherever, and in whichever order, they are merged. */
const deriveCopyId = (winner, loser) =>
  deriveId(loser.id, ...[winner, loser].map(({ revisionIds }) => [...revisionIds].sort().join()));

function mergeDeletion(recordType, storedRecord, pushedRecord) {
  const [tombstone, other] = isTombstone(storedRecord)
    ? [storedRecord, pushedRecord]
    : [pushedRecord, storedRecord];
  const isEdited = !isTombstone(other) && hasUnseenEdit(recordType.declaration, other, tombstone);
  return {
    record: { ...tombstone, revisionIds: union(tombstone.revisionIds, other.revisionIds) },
    conflictCopy: isEdited
      ? recordType.createConflictCopy(other, deriveCopyId(tombstone, other), null)
      : null,
  };
}

function mergeWithCopy(recordType, plan, storedRecord, pushedRecord) {
  const records = [storedRecord, pushedRecord];
  const [winner, loser] =
    pushedRecord.updatedAt > storedRecord.updatedAt ? [pushedRecord, storedRecord] : records;
  const unitPaths = [...plan.sources.keys()];
  const conflictPaths = new Set(unitPaths.filter((path) => !plan.sources.get(path)));
  const buildVersions = () =>
    (conflictPaths.size > 0 ? [winner, loser] : [winner]).map((side) =>
      plan.buildVersion((path) => (conflictPaths.has(path) ? side : plan.sources.get(path)))
    );

  let versions = buildVersions();
  for (const { isSatisfied, pathPattern } of recordType.constraints) {
    if (versions.every((version) => isSatisfied(version, records))) continue;
    for (const path of unitPaths) if (pathPattern.test(path)) conflictPaths.add(path);
    versions = buildVersions();
  }

  const [record, losingVersion] = versions.map((version) =>
    recordType.mergeDerivedFields(version, storedRecord, pushedRecord)
  );
  if (!losingVersion) return { record, conflictCopy: null };
  const conflictCopy = recordType.createConflictCopy(
    { ...losingVersion, ...pick(loser, ['updatedAt', 'updatedByDeviceName']) },
    deriveCopyId(winner, loser),
    [...conflictPaths]
  );
  return { record, conflictCopy };
}

function mergeLiveRecords(recordType, storedRecord, pushedRecord) {
  if (includesRevisions(storedRecord, pushedRecord)) {
    const record = recordType.mergeDerivedFields(storedRecord, storedRecord, pushedRecord);
    return { record, conflictCopy: null };
  }
  const plan = planFieldMerge(recordType.declaration, storedRecord, pushedRecord);
  const records = [storedRecord, pushedRecord];
  if (recordType.createConflictCopy) return mergeWithCopy(recordType, plan, ...records);
  const record = mergeWithAlternatives(restoreErasedFields(recordType, plan, records), ...records);
  return { record, conflictCopy: null };
}

/**
 * Merges two versions of a record of any type, without their `local` fields. `storedRecord` is null
 * for a new one. Returns { record, conflictCopy }; conflictCopy is a new record or null.
 */
export function mergeRecords(storedRecord, pushedRecord) {
  if (!storedRecord) return { record: pushedRecord, conflictCopy: null };
  const recordType = getRecordType(storedRecord);
  if (isTombstone(storedRecord) || isTombstone(pushedRecord)) {
    return mergeDeletion(recordType, storedRecord, pushedRecord);
  }
  return mergeLiveRecords(recordType, ...recordType.alignVersions(storedRecord, pushedRecord));
}

function getDerivedValues({ derivedFields, collections }, object) {
  const lists = collections.filter(({ kind }) => kind === 'LIST');
  return [
    derivedFields.map((name) => object[name]),
    lists.map(({ name, itemFields }) =>
      object[name]?.map((item) => getDerivedValues(itemFields, item))
    ),
  ];
}

/** Returns whether a merge left `record` as it was, given that merges only add revision ids. */
export function isUnchangedByMerge(record, mergedRecord) {
  const { declaration } = getRecordType(record);
  return (
    record.revisionIds.length === mergedRecord.revisionIds.length &&
    isEqual(getDerivedValues(declaration, record), getDerivedValues(declaration, mergedRecord))
  );
}
