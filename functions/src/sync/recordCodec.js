// A record is stored as deflated JSON: with 400 stops and multi-byte text, its JSON exceeds
// Firestore's document limit of 1,048,576 bytes.
import { attempt, once } from 'es-toolkit';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

import { migrateRecord } from '../../../core/sync/migrateRecord.js';
import { MAX_RECORD_BYTES } from '../../../core/sync/protocol.js';

export const MAX_FIELD_BYTES = 1000000;

export const measureJsonBytes = (record) => Buffer.byteLength(JSON.stringify(record));

export const encodeRecord = (record) => deflateRawSync(JSON.stringify(record));

/**
 * Returns a function that decodes `data`, at most once, to { record, jsonBytes }. The record is in
 * the current format. It is null past MAX_RECORD_BYTES, which format version 1 did not enforce.
 */
export const createRecordDecoder = (data) =>
  once(() => {
    const [error, json] = attempt(() =>
      inflateRawSync(data, { maxOutputLength: MAX_RECORD_BYTES })
    );
    if (error?.code === 'ERR_BUFFER_TOO_LARGE') {
      return { record: null, jsonBytes: MAX_RECORD_BYTES };
    }
    if (error) throw error;
    return { record: migrateRecord(JSON.parse(json.toString())), jsonBytes: json.length };
  });
