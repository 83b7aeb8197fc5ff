// An entry of a backup is { record, tracks }, where `tracks` maps an id to an encoded track.
import { attempt, pickBy } from 'es-toolkit';
import * as v from 'valibot';

import { omitLocalFields, recordSchema } from '../sync/recordSchema.js';
import { getRecordTrackIds } from '../sync/recordTypes.js';
import { isTombstone } from '../sync/revisions.js';
import { decodeTrack } from '../track/trackCodec.js';

export const isValidTrack = (encodedTrack) =>
  typeof encodedTrack === 'string' &&
  attempt(() => decodeTrack(encodedTrack))[1]?.waypoints.length > 0;

/** Returns the entry of a stored `record`, or null if its raw track is not valid in `encodedTracks`. */
export function createBackupEntry(storedRecord, encodedTracks) {
  const tracks = pickBy(encodedTracks, isValidTrack);
  const record = omitLocalFields(storedRecord);
  // A snapped track can be computed again.
  if (record.snappedTrackId && !tracks[record.snappedTrackId]) record.snappedTrackId = null;
  return getRecordTrackIds(record).every((trackId) => tracks[trackId]) ? { record, tracks } : null;
}

const entrySchema = v.pipe(
  v.object({ record: recordSchema, tracks: v.record(v.string(), v.string()) }),
  v.check(
    ({ record, tracks }) =>
      !isTombstone(record) &&
      getRecordTrackIds(record).every((trackId) => isValidTrack(tracks[trackId]))
  )
);

/** Returns `value` as an entry, or null if the server would refuse its record or a track. */
export function parseBackupEntry(value) {
  const { success, output } = v.safeParse(entrySchema, value, { abortEarly: true });
  return success ? output : null;
}
