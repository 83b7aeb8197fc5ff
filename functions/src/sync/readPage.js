import { uniq } from 'es-toolkit';

import { createRecordDecoder } from './recordCodec.js';
import { takeWithinLength } from '../../../core/sync/takeWithinLength.js';

const MAX_PAGE_RECORD_COUNT = 50;
// In bytes. A page must fit the app's 30 s timeout on a slow mobile connection.
const MAX_PAGE_LENGTH = 1000000;

async function readRequestedTracks(store, trackIds) {
  const entries = await store.readTrackEntries(trackIds);
  const candidates = trackIds.map((id, index) => ({ id, length: entries[index]?.length ?? 0 }));
  const selected = takeWithinLength(candidates, ({ length }) => length, MAX_PAGE_LENGTH);
  const encodedTracks = await store.readTracks(selected);
  return selected.map(({ id }, index) => ({ id, data: encodedTracks[index] }));
}

async function readRecords(store, requestCursor, { changeSequence, returnedSequences }) {
  let cursor = requestCursor;
  while (returnedSequences.includes(cursor + 1)) cursor++;
  if (cursor === changeSequence) return { records: [], cursor, remainingCount: 0 };

  // Only the changes that fit the page, and one more, are inflated.
  const changes = (await store.readChanges(cursor, MAX_PAGE_RECORD_COUNT)).map((change) => ({
    ...change,
    decodeRecord: createRecordDecoder(change.data),
  }));
  const measureChange = ({ decodeRecord }) => decodeRecord().jsonBytes;
  const page = takeWithinLength(changes, measureChange, MAX_PAGE_LENGTH);
  cursor = page.at(-1)?.changeSequence ?? cursor;
  return {
    records: page
      .filter((change) => !returnedSequences.includes(change.changeSequence))
      .flatMap(({ decodeRecord }) => decodeRecord().record ?? []),
    cursor,
    remainingCount: cursor < changeSequence ? await store.countChanges(cursor) : 0,
  };
}

/**
 * Returns { records, tracks, cursor, hasMore, remainingCount }. A track that the server lacks has
 * `data: null`; one that does not fit is omitted, as are the changes in `returnedSequences`.
 */
export async function readPage(store, request, { changeSequence, returnedSequences }) {
  const [page, tracks] = await Promise.all([
    readRecords(store, request.cursor, { changeSequence, returnedSequences }),
    readRequestedTracks(store, uniq(request.requestedTrackIds)),
  ]);
  return { ...page, tracks, hasMore: page.remainingCount > 0 };
}
