// Two devices and their cloud data, as the release with format version 1 wrote them. The phone has
// an unsent edit, route and deletion, and has not pulled the tablet's last two edits.
import { mapValues } from 'es-toolkit';
import { readFileSync } from 'node:fs';

const fixture = JSON.parse(readFileSync('src/storage/fixtures/formatVersion1Account.json'));

/** Returns the entries of the key-value store of `deviceName`, which is phone or tablet. */
export const readVersion1Store = (deviceName) => new Map(Object.entries(fixture[deviceName]));

/** Maps each document's path under users/{uid} to its fields. */
export const VERSION_1_DOCUMENTS = mapValues(fixture.cloud, (fields) =>
  fields.record ? { ...fields, record: Buffer.from(fields.record, 'base64') } : fields
);

/** Returns VERSION_1_DOCUMENTS as a backup of a memory sync store. */
export function createVersion1Backup() {
  const selectEntries = (pattern, getValue) =>
    Object.entries(VERSION_1_DOCUMENTS)
      .filter(([path]) => pattern.test(path))
      .map(([path, fields]) => [path.split('/')[1], getValue(fields)]);
  return {
    state: VERSION_1_DOCUMENTS['sync/state'],
    changes: selectEntries(/^routes/, ({ record: data, changeSequence }) => ({
      data,
      changeSequence,
    })),
    trackEntries: selectEntries(/^tracks\/[^/]+$/, (entry) => entry),
    trackData: selectEntries(/trackParts/, ({ data }) => data),
  };
}
