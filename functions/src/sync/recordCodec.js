// A record is stored as deflated JSON: with 400 stops and multi-byte text, its JSON exceeds
// Firestore's document limit of 1,048,576 bytes.
import { deflateRawSync, inflateRawSync } from 'node:zlib';

export const MAX_FIELD_BYTES = 1000000;

export const encodeRecord = (record) => deflateRawSync(JSON.stringify(record));

export const decodeRecord = (bytes) => JSON.parse(inflateRawSync(bytes).toString());

export const fitsDocument = (record) =>
  Buffer.byteLength(JSON.stringify(record)) <= MAX_FIELD_BYTES ||
  encodeRecord(record).length <= MAX_FIELD_BYTES;
