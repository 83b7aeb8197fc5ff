import { uniq } from 'es-toolkit';

import { takeWithinLength } from '../../../core/sync/takeWithinLength.js';

export const MAX_PAGE_RECORD_COUNT = 100;
// In characters. A page must fit the app's 30 s timeout on a slow mobile connection.
const MAX_PAGE_LENGTH = 1000000;

async function readRequestedTracks(store, trackIds) {
  const entries = await store.readTrackEntries(trackIds);
  const candidates = trackIds.map((id, index) => ({ id, length: entries[index]?.length ?? 0 }));
  const selected = takeWithinLength(candidates, ({ length }) => length, MAX_PAGE_LENGTH);
  const encodedTracks = await store.readTracks(selected);
  return selected.map(({ id }, index) => ({ id, data: encodedTracks[index] }));
}

/**
 * Returns { records, tracks, cursor, hasMore }. A track that the server lacks has `data: null`; one
 * that does not fit is omitted, as are the changes in `returnedSequences`.
 */
export async function readPage(store, request, { changeSequence, returnedSequences = [] }) {
  const [changes, tracks] = await Promise.all([
    request.cursor < changeSequence ? store.readChanges(request.cursor, MAX_PAGE_RECORD_COUNT) : [],
    readRequestedTracks(store, uniq(request.requestedTrackIds)),
  ]);
  const measureChange = ({ record }) => JSON.stringify(record).length;
  const page = takeWithinLength(changes, measureChange, MAX_PAGE_LENGTH);
  const cursor = page.at(-1)?.changeSequence ?? request.cursor;
  return {
    records: page
      .filter((change) => !returnedSequences.includes(change.changeSequence))
      .map(({ record }) => record),
    tracks,
    cursor,
    hasMore: cursor < changeSequence,
  };
}
