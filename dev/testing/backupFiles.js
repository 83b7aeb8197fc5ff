import { createBackupService } from '../../src/services/backup/createBackupService.js';

const CHUNK_BYTES = 65536;

/** Returns `bytes` as the files adapter returns a picked file. */
export const createBackupFile = (bytes) => ({
  name: 'test.stoptrace',
  sizeBytes: bytes.length,
  async *readChunks() {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      yield bytes.subarray(offset, offset + CHUNK_BYTES);
    }
  },
});

/** Backs up a test device. Returns the result of shareBackup, with the file's `bytes`. */
export async function createBackup(services, options) {
  const parts = [];
  async function shareFile({ chunks }) {
    for await (const chunk of chunks) parts.push(chunk);
  }
  const result = await createBackupService({ ...services, files: { shareFile } }).shareBackup(
    options
  );
  return { ...result, bytes: Buffer.concat(parts) };
}

/** Restores `bytes` on a test device, and returns the number of entries with each outcome. */
export async function restoreBackup({ backup }, bytes, options) {
  const counts = {};
  const onOutcome = (outcome) => (counts[outcome] = (counts[outcome] ?? 0) + 1);
  const openedBackup = await backup.openBackup(createBackupFile(bytes));
  await backup.restoreBackup(openedBackup, { onOutcome, ...options });
  return counts;
}
