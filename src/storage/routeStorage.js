// Route records: one JSON value per key `route:<startedAt>:<random id>`. The key never changes,
// and it sorts by start time, so the newest routes can be read first.
import { compact } from 'es-toolkit';
import * as v from 'valibot';

import { readJsonEntries, writeEntries } from './entries.js';
import { restoreLoggedStops, updateStopLog } from './recordingStopLog.js';

const KEY_PREFIX = 'route:';

const commonEntries = { id: v.string(), revisionIds: v.array(v.string()), local: v.object({}) };
const storedRecordSchema = v.union([
  v.object({
    ...commonEntries,
    name: v.string(),
    startedAt: v.number(),
    utcOffsetMinutes: v.number(),
    segments: v.array(v.object({ startedAt: v.number() })),
    stops: v.array(v.object({ passingTime: v.number() })),
  }),
  v.object({ ...commonEntries, deletedAt: v.number() }),
]);

export function createRouteKey({ startedAt = 0 }, randomId) {
  return `${KEY_PREFIX}${String(startedAt).padStart(14, '0')}:${randomId}`;
}

/** Returns the route keys among `keys`, newest first. */
export function selectRouteKeys(keys) {
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .sort()
    .reverse();
}

/** Returns { records, unreadableCount }. Each record's `local.storageKey` is its key. */
export async function readRouteRecords(keyValueStore, keys) {
  const { entries } = await readJsonEntries(keyValueStore, keys);
  const storedRecords = entries
    .filter(([, record]) => v.is(storedRecordSchema, record))
    .map(([storageKey, record]) => ({ ...record, local: { ...record.local, storageKey } }));
  const records = compact(
    await Promise.all(storedRecords.map((record) => restoreLoggedStops(keyValueStore, record)))
  );
  return { records, unreadableCount: keys.length - records.length };
}

/** Stores `newRecord` in place of `previousRecord`, if any, and returns it as stored. */
export async function writeRouteRecord(keyValueStore, newRecord, previousRecord) {
  const record = await updateStopLog(keyValueStore, newRecord, previousRecord);
  const { storageKey, ...local } = record.local;
  const value = JSON.stringify({ ...record, ...(local.stopLog && { stops: [] }), local });
  await writeEntries(keyValueStore, [[storageKey, value]]);
  return record;
}
