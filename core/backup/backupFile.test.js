import { noop } from 'es-toolkit';
import * as fc from 'fast-check';

import { encodeBackup, readBackupEntries, verifyBackup } from './backupFile.js';
import { createBackupFile } from '../../dev/testing/backupFiles.js';

const HEADER = {
  createdAt: 1,
  utcOffsetMinutes: 60,
  deviceName: 'Phone',
  settings: {},
};
const INDEX = { routeIds: ['route-1'] };
const ENTRIES = [{ notes: 'Line one\nسطر 🚌 "]\n' }, { notes: 'Second' }];

async function encodeBytes(entries = ENTRIES, header = HEADER) {
  const parts = [];
  for await (const part of encodeBackup(header, entries, () => INDEX)) parts.push(part);
  return Buffer.concat(parts);
}

const getErrorCode = (content) =>
  verifyBackup(createBackupFile(Buffer.from(content)), noop).then(noop, (error) => error.code);

test('returns the header and entries, also those that span chunks', async () => {
  const entries = [...ENTRIES, { notes: '駅'.repeat(100000) }];
  const file = createBackupFile(await encodeBytes(entries));
  expect(await verifyBackup(file, noop)).toEqual({ ...HEADER, ...INDEX });
  const readEntries = [];
  for await (const { entry } of readBackupEntries(file)) readEntries.push(entry);
  expect(readEntries).toEqual(entries);
});

test.each(['', '<?xml version="1.0"?><gpx/>', '{"format":"stoptrace-backup"}', 'PK\x03\x04'])(
  'refuses the foreign file %j',
  async (content) => expect(await getErrorCode(content)).toBe('NOT_A_BACKUP')
);

test('refuses a foreign or later file from its first chunk', async () => {
  for (const [bytes, code] of [
    [new Uint8Array(1000), 'NOT_A_BACKUP'],
    [await encodeBytes([], { version: 3 }), 'BACKUP_TOO_NEW'],
  ]) {
    async function* readChunks() {
      yield bytes;
      throw new Error('A second chunk was read');
    }
    await expect(verifyBackup({ readChunks }, noop)).rejects.toMatchObject({ code });
  }
});

test('reports a file that is cut anywhere after its version as truncated', async () => {
  const bytes = await encodeBytes();
  for (let length = bytes.indexOf('createdAt'); length < bytes.length; length++) {
    expect(await getErrorCode(bytes.subarray(0, length))).toBe('BACKUP_TRUNCATED');
  }
});

test('refuses a file with any one byte changed', async () => {
  const bytes = await encodeBytes();
  const masks = fc.sample(fc.integer({ min: 1, max: 255 }), { seed: 1, numRuns: bytes.length });
  for (const [index, mask] of masks.entries()) {
    const changedBytes = Buffer.from(bytes);
    changedBytes[index] ^= mask;
    expect([index, await getErrorCode(changedBytes)]).toEqual([
      index,
      expect.stringMatching(/BACKUP/),
    ]);
  }
});

test('reports a missing line or an invalid header as damage', async () => {
  const lines = String(await encodeBytes()).split('\n');
  expect(await getErrorCode(lines.toSpliced(1, 1).join('\n'))).toBe('BACKUP_DAMAGED');
  expect(await getErrorCode(await encodeBytes([], { createdAt: 'today' }))).toBe('BACKUP_DAMAGED');
});
