// The attempt history of jobs, under keys `job:<kind>:<routeId>`.
import { readJsonEntries } from './readJsonEntries.js';
import { writeEntries } from './writeEntries.js';

const KEY_PREFIX = 'job:';

export async function readJobs(keyValueStore) {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const { entries } = await readJsonEntries(keyValueStore, keys);
  return entries.map(([, job]) => job);
}

export function writeJob(keyValueStore, job) {
  return writeEntries(keyValueStore, [[KEY_PREFIX + job.id, JSON.stringify(job)]]);
}

export function removeJob(keyValueStore, job) {
  return keyValueStore.multiRemove([KEY_PREFIX + job.id]);
}
