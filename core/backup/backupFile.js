// A backup is JSON Lines: a header, one entry per record, an index and a trailer. Each line is
// ["checksum",value], and each checksum is seeded with the one before. docs/backup.md has the format.
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { attempt } from 'es-toolkit';
import * as v from 'valibot';

import { AppError } from '../AppError.js';
import { completeSteps } from '../completeSteps.js';
import { idSchema, timeSchema, utcOffsetSchema } from '../schemas.js';
import { computeChecksumInSteps } from '../sync/checksum.js';

export const BACKUP_EXTENSION = '.stoptrace';
const FORMAT_NAME = 'stoptrace-backup';
// The format version of the records.
const BACKUP_VERSION = 2;
const TRAILER = { isEnd: true };

const HEADER_PATTERN = new RegExp(`^\\["\\w+",{"format":"${FORMAT_NAME}","version":(\\d+)`);
const NEWLINE_BYTE = 0x0a;
const LINE_SUFFIX = ']\n';
const EDGE_BYTE_COUNT = 100;
// A record and its two tracks, each at its maximum, take under half of this.
const MAX_LINE_BYTES = 32 * 1024 * 1024;

const summarySchema = v.object({
  createdAt: timeSchema,
  utcOffsetMinutes: utcOffsetSchema,
  deviceName: v.string(),
  settings: v.record(v.string(), v.unknown()),
  routeIds: v.array(idSchema),
});

const createLinePrefix = (checksum) => `["${checksum.toString(16).padStart(8, '0')}",`;
const PREFIX_LENGTH = createLinePrefix(0).length;
const getValueBytes = (line) => line.subarray(PREFIX_LENGTH, -LINE_SUFFIX.length);
const createDamageError = (message) => new AppError('BACKUP_DAMAGED', message);

/**
 * Yields the bytes of a backup, a line at a time. `entries` is an async iterable of JSON values.
 * `getIndex` returns { routeIds } once they are written. `runSteps(generator)` resolves to its result.
 */
export async function* encodeBackup(header, entries, getIndex, runSteps = completeSteps) {
  let checksum = 0;
  async function encodeLine(value) {
    const bytes = utf8fromStringLoose(JSON.stringify(value));
    checksum = await runSteps(computeChecksumInSteps(bytes, checksum));
    const prefix = utf8fromStringLoose(createLinePrefix(checksum));
    return concatBytes(prefix, bytes, utf8fromStringLoose(LINE_SUFFIX));
  }
  yield encodeLine({ format: FORMAT_NAME, version: BACKUP_VERSION, ...header });
  for await (const entry of entries) yield encodeLine(entry);
  yield encodeLine(getIndex());
  yield encodeLine(TRAILER);
}

/** Yields { line, fraction } for each line of `file`; `fraction` is the share of it read so far. */
async function* readLines(file) {
  let parts = [];
  let lineOffset = 0;
  let offset = 0;
  for await (const chunk of file.readChunks()) {
    for (let startIndex = 0; startIndex < chunk.length;) {
      const endIndex = chunk.indexOf(NEWLINE_BYTE, startIndex) + 1 || chunk.length;
      parts.push(chunk.subarray(startIndex, endIndex));
      offset += endIndex - startIndex;
      startIndex = endIndex;
      if (offset - lineOffset > MAX_LINE_BYTES) {
        throw createDamageError(`The line at byte ${lineOffset} exceeds ${MAX_LINE_BYTES} bytes`);
      }
      if (chunk[endIndex - 1] !== NEWLINE_BYTE) continue;
      yield { line: concatBytes(...parts), fraction: offset / file.sizeBytes };
      parts = [];
      lineOffset = offset;
    }
  }
}

function checkVersion(firstBytes) {
  const version = HEADER_PATTERN.exec(utf8toStringLoose(firstBytes))?.[1];
  if (!version) throw new AppError('NOT_A_BACKUP', `The file has no ${FORMAT_NAME} header`);
  if (Number(version) > BACKUP_VERSION) {
    throw new AppError(
      'BACKUP_TOO_NEW',
      `version must be at most ${BACKUP_VERSION}, got ${version}`
    );
  }
}

/** Checks the first and last bytes, which takes no longer than reading the file. */
async function checkEdges(file, onProgress) {
  let lastBytes = new Uint8Array();
  for await (const chunk of file.readChunks()) {
    if (lastBytes.length === 0) checkVersion(chunk.subarray(0, EDGE_BYTE_COUNT));
    lastBytes = concatBytes(lastBytes, chunk.subarray(-EDGE_BYTE_COUNT)).subarray(-EDGE_BYTE_COUNT);
    await onProgress(0);
  }
  if (lastBytes.length === 0) checkVersion(lastBytes);
  if (!utf8toStringLoose(lastBytes).endsWith(`",${JSON.stringify(TRAILER)}${LINE_SUFFIX}`)) {
    throw new AppError('BACKUP_TRUNCATED', 'The file does not end with the trailer');
  }
}

/** Returns the value of a line, or null if it is not JSON. */
const parseLine = (line) => attempt(() => JSON.parse(utf8toStringLoose(getValueBytes(line))))[1];

/**
 * Verifies all of `file`, { sizeBytes, readChunks }, and returns its header and index. Throws
 * AppError NOT_A_BACKUP, BACKUP_TOO_NEW, BACKUP_TRUNCATED or BACKUP_DAMAGED.
 */
export async function verifyBackup(file, onProgress, runSteps = completeSteps) {
  await checkEdges(file, onProgress);
  let headerLine = null;
  let lastLines = [];
  let checksum = 0;
  for await (const { line, fraction } of readLines(file)) {
    checksum = await runSteps(computeChecksumInSteps(getValueBytes(line), checksum));
    const frame = concatBytes(line.subarray(0, PREFIX_LENGTH), line.subarray(-LINE_SUFFIX.length));
    if (utf8toStringLoose(frame) !== createLinePrefix(checksum) + LINE_SUFFIX) {
      throw createDamageError(`The checksum fails at fraction ${fraction} of the file`);
    }
    headerLine ??= line;
    lastLines = [lastLines.at(-1) ?? line, line];
    await onProgress(fraction);
  }
  const { success, output } = v.safeParse(summarySchema, {
    ...parseLine(headerLine),
    ...parseLine(lastLines[0]),
  });
  if (!success) throw createDamageError('The header or the index is invalid');
  return output;
}

/** Yields { entry, fraction } for the entries of a verified `file`. They are not validated. */
export async function* readBackupEntries(file) {
  for await (const { line, fraction } of readLines(file)) {
    const entry = parseLine(line);
    if (!entry?.format && !entry?.routeIds && !entry?.isEnd) yield { entry, fraction };
  }
}
