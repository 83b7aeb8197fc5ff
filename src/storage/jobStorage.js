// The attempt history of failed jobs, under keys `job:<kind>:<routeId>`.
import * as v from 'valibot';

import { listKeys, readJsonEntries, writeJsonValue } from './entries.js';
import { KEY_PREFIXES } from './storageKeys.js';

const storedJobSchema = v.object({
  id: v.string(),
  kind: v.string(),
  routeId: v.string(),
  inputKey: v.string(),
  attempts: v.pipe(v.number(), v.integer(), v.minValue(0)),
  nextAttemptAt: v.nullable(v.number()),
  lastError: v.object({ code: v.string(), details: v.object({}) }),
});

/** Returns the readable jobs. The job of an unreadable value starts again without a history. */
export async function readJobs(keyValueStore) {
  const keys = await listKeys(keyValueStore, KEY_PREFIXES.job);
  const { entries } = await readJsonEntries(keyValueStore, keys);
  return entries
    .filter(([, job]) => v.is(storedJobSchema, job))
    .map(([, { attempts, ...job }]) => ({ ...job, attemptCount: attempts }));
}

export function writeJob(keyValueStore, { attemptCount, ...job }) {
  return writeJsonValue(keyValueStore, KEY_PREFIXES.job + job.id, {
    ...job,
    attempts: attemptCount,
  });
}

export function removeJob(keyValueStore, job) {
  return keyValueStore.multiRemove([KEY_PREFIXES.job + job.id]);
}
