import { sumBy } from 'es-toolkit';

import { listUnsyncedTrackIds } from './transfers.js';
import { PROTOCOL_VERSION } from '../../../core/sync/protocol.js';
import { omitLocalFields } from '../../../core/sync/recordSchema.js';

// In characters. A push must fit the 30 s timeout on a slow mobile uplink.
const MAX_PUSH_LENGTH = 500000;

/** Returns the readable tracks of `record` that the server is not known to hold. */
async function readUnsyncedTracks(transaction, record) {
  const tracks = [];
  for (const id of listUnsyncedTrackIds(record)) {
    const data = await transaction.readEncodedTrack(id).catch(() => null);
    if (data !== null) tracks.push({ id, data });
  }
  return tracks;
}

/** Returns { request, transfers }: a request for the leading `candidates` that fit one call. */
export async function buildRequest(transaction, { userId, cursor, historyId }, candidates) {
  const request = {
    protocolVersion: PROTOCOL_VERSION,
    userId,
    cursor,
    historyId,
    records: [],
    tracks: [],
    requestedTrackIds: [],
  };
  const transfers = [];
  let pushLength = 0;
  for (const transfer of candidates) {
    if (transfer.isPush) {
      const record = omitLocalFields(transfer.record);
      const tracks = await readUnsyncedTracks(transaction, transfer.record);
      pushLength += JSON.stringify(record).length + sumBy(tracks, ({ data }) => data.length);
      if (pushLength > MAX_PUSH_LENGTH && request.records.length > 0) break;
      request.records.push(record);
      request.tracks.push(...tracks);
    }
    request.requestedTrackIds.push(...transfer.missingTrackIds);
    transfers.push(transfer);
  }
  return { request, transfers };
}
