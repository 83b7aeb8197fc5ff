// The attempt history of jobs, under keys `job:<kind>:<routeId>`.
import { listKeys, readJsonEntries, writeJsonValue } from './entries.js';

const KEY_PREFIX = 'job:';

export async function readJobs(keyValueStore) {
  const keys = await listKeys(keyValueStore, KEY_PREFIX);
  const { entries } = await readJsonEntries(keyValueStore, keys);
  return entries.map(([, job]) => job);
}

export function writeJob(keyValueStore, job) {
  return writeJsonValue(keyValueStore, KEY_PREFIX + job.id, job);
}

export function removeJob(keyValueStore, job) {
  return keyValueStore.multiRemove([KEY_PREFIX + job.id]);
}
