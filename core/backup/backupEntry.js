// An entry of a backup is { record, tracks }, where `tracks` maps an id to an encoded track.
// These functions are generators, so that a caller can let the screen draw while tracks are decoded.
import * as v from 'valibot';

import { omitLocalFields, recordSchema } from '../sync/recordSchema.js';
import { getRecordTrackIds } from '../sync/recordTypes.js';
import { isTombstone } from '../sync/revisions.js';
import { parseTrackInSteps } from '../track/trackCodec.js';

/** Returns the entry of a stored `record`, or null if its raw track is not valid in `encodedTracks`. */
export function* createBackupEntry(storedRecord, encodedTracks) {
  const tracks = {};
  for (const [trackId, encodedTrack] of Object.entries(encodedTracks)) {
    if (yield* parseTrackInSteps(encodedTrack)) tracks[trackId] = encodedTrack;
  }
  const record = omitLocalFields(storedRecord);
  // A snapped track can be computed again.
  if (record.snappedTrackId && !tracks[record.snappedTrackId]) record.snappedTrackId = null;
  return getRecordTrackIds(record).every((trackId) => tracks[trackId]) ? { record, tracks } : null;
}

const entrySchema = v.object({ record: recordSchema, tracks: v.record(v.string(), v.string()) });

/**
 * Returns `value` as an entry with the `decodedTracks` of its record, or null if the server would
 * refuse the record or one of those tracks.
 */
export function* parseBackupEntry(value) {
  const { success, output: entry } = v.safeParse(entrySchema, value, { abortEarly: true });
  if (!success || isTombstone(entry.record)) return null;
  const decodedTracks = {};
  for (const trackId of getRecordTrackIds(entry.record)) {
    decodedTracks[trackId] = yield* parseTrackInSteps(entry.tracks[trackId]);
    if (!decodedTracks[trackId]) return null;
  }
  return { ...entry, decodedTracks };
}
