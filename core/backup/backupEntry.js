// An entry of a backup is { record, tracks }, where `tracks` maps an id to an encoded track.
import { attempt, pickBy, zipObject } from 'es-toolkit';
import * as v from 'valibot';

import { omitLocalFields, recordSchema } from '../sync/recordSchema.js';
import { getRecordTrackIds } from '../sync/recordTypes.js';
import { isTombstone } from '../sync/revisions.js';
import { decodeTrack } from '../track/trackCodec.js';

/** Returns the decoded track, or null if `encodedTrack` is absent, corrupt or empty. */
function parseTrack(encodedTrack) {
  const [, track] = attempt(() => decodeTrack(encodedTrack));
  return track?.waypoints.length > 0 ? track : null;
}

export const isValidTrack = (encodedTrack) => parseTrack(encodedTrack) !== null;

/** Returns the entry of a stored `record`, or null if its raw track is not valid in `encodedTracks`. */
export function createBackupEntry(storedRecord, encodedTracks) {
  const tracks = pickBy(encodedTracks, isValidTrack);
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
export function parseBackupEntry(value) {
  const { success, output: entry } = v.safeParse(entrySchema, value, { abortEarly: true });
  if (!success || isTombstone(entry.record)) return null;
  const trackIds = getRecordTrackIds(entry.record);
  const tracks = trackIds.map((trackId) => parseTrack(entry.tracks[trackId]));
  return tracks.includes(null) ? null : { ...entry, decodedTracks: zipObject(trackIds, tracks) };
}
