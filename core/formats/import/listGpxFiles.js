import { concatBytes } from '@noble/hashes/utils.js';
import { attempt } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';

import { AppError } from '../../AppError.js';
import { BACKUP_EXTENSION } from '../../backup/backupFile.js';
import { MAX_IMPORT_BYTES } from '../../limits.js';

export const MAX_ZIP_BYTES = 100 * 2 ** 20;
export const MAX_ZIP_FILE_COUNT = 2000;
// macOS adds a hidden file with the same extension beside each file.
const GPX_ENTRY_PATTERN = /(?:^|[/\\])(?!\._)([^/\\]+\.gpx)$/i;

/** Returns `file` with a readChunks that throws AppError FILE_UNREADABLE if the platform fails. */
const convertReadErrors = (file) => ({
  ...file,
  async *readChunks() {
    try {
      yield* file.readChunks();
    } catch (error) {
      throw new AppError('FILE_UNREADABLE', `Reading ${file.name} failed: ${error.message}`);
    }
  },
});

/** Returns the content of `file` if it starts with the zip signature, otherwise null. */
async function readZipBytes(file) {
  const chunks = [];
  let byteCount = 0;
  for await (const bytes of file.readChunks()) {
    if (byteCount === 0 && String.fromCharCode(bytes[0], bytes[1]) !== 'PK') break;
    byteCount += bytes.length;
    if (Math.max(byteCount, file.sizeBytes ?? 0) > MAX_ZIP_BYTES) {
      throw new AppError('ZIP_TOO_LARGE', `${file.name} exceeds ${MAX_ZIP_BYTES} bytes`);
    }
    chunks.push(bytes);
  }
  return byteCount > 0 ? concatBytes(...chunks) : null;
}

function extractEntries(zipBytes, filter) {
  // macOS writes UTF-8 names without setting the flag for them.
  const options = { filter, filenameDecoder: strFromU8 };
  const [error, bytesByPath] = attempt(() => unzipSync(zipBytes, options));
  if (error) throw new AppError('ZIP_UNREADABLE', `unzipSync failed: ${error.message}`);
  return bytesByPath;
}

const createEntryFile = (zipBytes, { name: path, originalSize }) => ({
  name: GPX_ENTRY_PATTERN.exec(path)[1],
  sizeBytes: originalSize,
  async *readChunks() {
    if (originalSize > MAX_IMPORT_BYTES) {
      throw new AppError('ZIP_ENTRY_TOO_LARGE', `${path} exceeds ${MAX_IMPORT_BYTES} bytes`);
    }
    yield extractEntries(zipBytes, ({ name }) => name === path)[path];
  },
});

/** Returns the GPX files in `pickedFile` if it is a zip, each inflated when read; else itself. */
export async function listGpxFiles(pickedFile) {
  if (pickedFile.name.toLowerCase().endsWith(BACKUP_EXTENSION)) {
    throw new AppError('FILE_IS_BACKUP', `${pickedFile.name} has the backup extension`);
  }
  const file = convertReadErrors(pickedFile);
  const zipBytes = await readZipBytes(file);
  if (!zipBytes) return [file];

  const entries = [];
  extractEntries(zipBytes, (entry) => {
    if (GPX_ENTRY_PATTERN.test(entry.name)) entries.push(entry);
    return false;
  });
  if (entries.length === 0) throw new AppError('ZIP_WITHOUT_GPX', 'No entry name ends in .gpx');
  if (entries.length > MAX_ZIP_FILE_COUNT) {
    throw new AppError('ZIP_TOO_LARGE', `${entries.length} entries exceed ${MAX_ZIP_FILE_COUNT}`);
  }
  return entries.map((entry) => createEntryFile(zipBytes, entry));
}
