// One JSON value per record. Its key never changes, and a route's key sorts by start time, so that
// the newest routes can be read first.
import { attempt, compact, difference } from 'es-toolkit';
import * as v from 'valibot';

import { readJsonEntries, writeEntries } from './entries.js';
import { restoreLoggedStops, updateStopLog } from './recordingStopLog.js';
import { KEY_PREFIXES } from './storageKeys.js';
import { migrateRecord } from '../../core/sync/migrateRecord.js';
import { RECORD_TYPES } from '../../core/sync/recordTypes.js';

// On iOS, AsyncStorage keeps all values up to this length in one file, which each write of such a
// value rewrites. Thousands of shared stops in it would slow every write of a recording.
const MAX_INLINE_LENGTH = 1024;

const isObject = (value) => typeof value === 'object' && value !== null;
const objectSchema = v.custom(isObject);

// Only the structure that loading depends on, because launch checks every record.
const commonEntries = { id: v.string(), revisionIds: v.array(v.string()), local: objectSchema };
const routeTypeSchema = v.optional(v.literal('ROUTE'));
const storedRecordSchema = v.union([
  v.object({
    ...commonEntries,
    type: routeTypeSchema,
    name: v.string(),
    startedAt: v.number(),
    utcOffsetMinutes: v.number(),
    segments: v.array(v.object({ startedAt: v.number() })),
    stops: v.array(v.object({ passingTime: v.number() })),
  }),
  v.object({ ...commonEntries, type: routeTypeSchema, deletedAt: v.number() }),
  v.object({
    ...commonEntries,
    type: v.picklist(Object.keys(RECORD_TYPES)),
    fieldHistories: objectSchema,
    alternatives: v.array(objectSchema),
  }),
]);

const getRouteKeyPrefix = ({ startedAt = 0 }) =>
  `${KEY_PREFIXES.route}${String(startedAt).padStart(14, '0')}:`;

/** `randomId` keeps apart the records that several owners have under one id. */
export function createRecordKey(record, randomId) {
  const prefix = record.type === 'ROUTE' ? getRouteKeyPrefix(record) : KEY_PREFIXES.record;
  return `${prefix}${record.id}:${randomId}`;
}

/** Returns the record keys among `keys`: routes, newest first, and then the other types. */
export function selectRecordKeys(keys) {
  const selectKeys = (prefix) => keys.filter((key) => key.startsWith(prefix));
  return [...selectKeys(KEY_PREFIXES.route).sort().reverse(), ...selectKeys(KEY_PREFIXES.record)];
}

/**
 * Returns { records, unreadableKeys }. The records are in the current format, and each one's
 * `local.storageKey` is its key.
 */
export async function readRecords(keyValueStore, keys) {
  const { entries } = await readJsonEntries(keyValueStore, keys);
  const storedRecords = entries
    .filter(([, record]) => v.is(storedRecordSchema, record))
    .map(([storageKey, record]) => ({ ...record, local: { ...record.local, storageKey } }));
  const records = compact(
    await Promise.all(storedRecords.map((record) => restoreLoggedStops(keyValueStore, record)))
  ).map(migrateRecord);
  const readKeys = records.map(({ local }) => local.storageKey);
  return { records, unreadableKeys: difference(keys, readKeys) };
}

/** A value whose read fails may be intact, so it does not count as corrupt. */
async function isCorrupt(keyValueStore, key) {
  const entries = await keyValueStore.multiGet([key]).catch(() => []);
  return entries.some(([, text]) => !v.is(storedRecordSchema, attempt(() => JSON.parse(text))[1]));
}

/** A key of format version 1, `route:<startedAt>:<random id>`, does not hold the record's id. */
function isKeyOfRecord(key, record) {
  const isVersion1Key = key.startsWith(KEY_PREFIXES.route) && key.split(':').length === 3;
  if (!isVersion1Key) return key.includes(`:${record.id}:`);
  return record.type === 'ROUTE' && key.startsWith(getRouteKeyPrefix(record));
}

/** Returns the one of `unreadableKeys` whose value is a corrupt version of `record`, if any. */
export async function findCorruptKey(keyValueStore, unreadableKeys, record) {
  for (const key of unreadableKeys) {
    if (isKeyOfRecord(key, record) && (await isCorrupt(keyValueStore, key))) return key;
  }
}

function serializeRecord(record) {
  const { storageKey, ...local } = record.local;
  const text = JSON.stringify({ ...record, ...(local.stopLog && { stops: [] }), local });
  return [storageKey, record.type === 'ROUTE' ? text : text.padEnd(MAX_INLINE_LENGTH + 1)];
}

/**
 * Stores `newRecords` with one write, and returns them as stored.
 * `getStoredRecord(storageKey)` returns the record that the key holds now, if any.
 */
export async function writeRecords(keyValueStore, newRecords, getStoredRecord) {
  const records = [];
  for (const record of newRecords) {
    const storedRecord = getStoredRecord(record.local.storageKey);
    records.push(await updateStopLog(keyValueStore, record, storedRecord));
  }
  if (records.length > 0) await writeEntries(keyValueStore, records.map(serializeRecord));
  return records;
}
