// The record types. The engine, the storage and the server know a type only through this table.
import { identity, isUndefined, mapKeys, mapValues, omitBy } from 'es-toolkit';

import { ROUTE_TYPE } from './routeType.js';
import { parsePath } from '../records/fieldPaths.js';
import { AGENCY_FIELDS, LINE_FIELDS, SHARED_STOP_FIELDS } from '../records/networkRecords.js';

const DEFAULT_ENTRY = {
  // Valibot actions that validate several fields together.
  checks: [],
  // Whether the record has revisions and syncs.
  isComplete: () => true,
  getTrackIds: () => [],
  // (storedRecord, pushedRecord) => the two live records to merge in their place.
  alignVersions: (...records) => records,
  // (record, serverRecord, deviceRecord) => the record with its derived fields.
  mergeDerivedFields: identity,
  // (loser, id, conflictPaths) => a new record. A type without it has deterministic ids, keeps a
  // losing value in `alternatives`, and is never deleted.
  createConflictCopy: null,
  // Whether the record's fields have been reset, which stands for deletion in such a type.
  isErased: () => false,
  // If a merge fails isSatisfied(record, sources), the paths that match pathPattern conflict.
  constraints: [],
  // (record, mapRouteId) => the fields that hold a route id, rewritten.
  remapIds: () => ({}),
};

const isErased = ({ createdAt }) => createdAt === null;

export const RECORD_TYPES = mapValues(
  {
    ROUTE: ROUTE_TYPE,
    SHARED_STOP: { declaration: SHARED_STOP_FIELDS, isErased },
    LINE: { declaration: LINE_FIELDS, isErased },
    AGENCY: { declaration: AGENCY_FIELDS },
  },
  (entry) => ({ ...DEFAULT_ENTRY, ...entry })
);

export const getRecordType = (record) => RECORD_TYPES[record.type];

export const getRecordTrackIds = (record) => getRecordType(record).getTrackIds(record);

/** Returns `record` or a tombstone with each route id in it replaced by `mapRouteId(routeId)`. */
export function remapRecordIds(record, mapRouteId) {
  const { declaration, remapIds } = getRecordType(record);
  const result = { ...record, ...omitBy(remapIds(record, mapRouteId), isUndefined) };
  const maps = declaration.collections.filter(({ remapKey }) => remapKey);
  if (maps.length === 0) return result;

  function remapPath(path) {
    const { field, key } = parsePath(path);
    const remapKey = declaration.fields[field]?.remapKey;
    return remapKey ? `${field}/${remapKey(key, mapRouteId)}` : path;
  }
  for (const { name, remapKey } of maps) {
    result[name] = mapKeys(record[name], (_, key) => remapKey(key, mapRouteId));
  }
  return {
    ...result,
    fieldHistories: mapKeys(record.fieldHistories, (_, path) => remapPath(path)),
    alternatives: record.alternatives.map((entry) => ({ ...entry, path: remapPath(entry.path) })),
  };
}
