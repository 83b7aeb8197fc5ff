import { attempt, compact, isEqual, partition, uniq } from 'es-toolkit';
import * as v from 'valibot';

import { createChangeSet } from './createChangeSet.js';
import { encodeRecord, MAX_FIELD_BYTES, measureJsonBytes } from './recordCodec.js';
import { readLiveState, selectHistoryId } from './syncState.js';
import { MAX_REQUEST_BYTES } from '../../../core/limits.js';
import { isUnchangedByMerge, mergeRecords } from '../../../core/sync/mergeRecords.js';
import { MAX_ACCOUNT_BYTES, MAX_RECORD_BYTES } from '../../../core/sync/protocol.js';
import { recordSchema } from '../../../core/sync/recordSchema.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { takeWithinLength } from '../../../core/sync/takeWithinLength.js';
import { decodeTrack } from '../../../core/track/trackCodec.js';

const NON_BASE64_CHARACTER = /[^a-z\d+/=]/i;

const createRejection = (id, field) => ({ id, status: 'REJECTED', field });

function isValidTrack({ data }) {
  if (NON_BASE64_CHARACTER.test(data)) return false;
  const [, track] = attempt(() => decodeTrack(data));
  return track?.waypoints.length > 0;
}

/** Returns { record } for a valid `input`, otherwise { invalidField }. */
function parseRecord(input) {
  if (measureJsonBytes(input) > MAX_RECORD_BYTES) return { invalidField: 'size' };
  const { output, issues } = v.safeParse(recordSchema, input, { abortEarly: true });
  return issues ? { invalidField: v.getDotPath(issues[0]) } : { record: output };
}

/**
 * Returns { id, record, changedRecords, invalidField } for the leading `pushedRecords` whose stored
 * versions fit in memory together. A conflict copy precedes its original in changedRecords.
 */
async function planMerges(changeSet, pushedRecords) {
  const getStoredRecord = ({ id }) => changeSet.decodeStoredRecord(id).record;
  const measureStoredRecord = ({ id }) => changeSet.decodeStoredRecord(id).jsonBytes;
  await changeSet.loadChanges(pushedRecords.map(({ id }) => id));
  const merges = takeWithinLength(pushedRecords, measureStoredRecord, MAX_REQUEST_BYTES).map(
    (pushedRecord) => {
      const storedRecord = getStoredRecord(pushedRecord);
      const isOtherType = storedRecord && storedRecord.type !== pushedRecord.type;
      return { id: pushedRecord.id, ...(!isOtherType && mergeRecords(storedRecord, pushedRecord)) };
    }
  );
  await changeSet.loadChanges(compact(merges.map(({ conflictCopy }) => conflictCopy?.id)));
  const isKnown = (copy) => getStoredRecord(copy) || merges.some(({ id }) => id === copy.id);

  return merges.map(({ id, record, conflictCopy }) => {
    if (!record) return { id, changedRecords: [], invalidField: 'type' };
    const storedRecord = getStoredRecord(record);
    if (!storedRecord) return { id, record, changedRecords: [record] };
    if (isUnchangedByMerge(storedRecord, record)) {
      return { id, record: storedRecord, changedRecords: [] };
    }
    const changedRecords =
      conflictCopy && !isKnown(conflictCopy) ? [conflictCopy, record] : [record];
    // Two valid records can together exceed a maximum.
    const isValid = changedRecords.every((changedRecord) => parseRecord(changedRecord).record);
    return { id, record, changedRecords, invalidField: isValid ? null : 'size' };
  });
}

function applyMerge(changeSet, { id, record, changedRecords, invalidField }, invalidTracks) {
  if (invalidField) return createRejection(id, invalidField);
  const writes = changedRecords.map((changed) => ({
    record: changed,
    data: encodeRecord(changed),
  }));
  if (writes.some(({ data }) => data.length > MAX_FIELD_BYTES)) return createRejection(id, 'size');

  const trackIds = uniq(changedRecords.flatMap(changeSet.listAbsentTrackIds));
  if (invalidTracks.some((track) => trackIds.includes(track.id))) {
    return createRejection(id, 'track');
  }
  if (trackIds.length > 0) return { id, status: 'TRACK_REQUIRED', trackIds };

  const growthBytes = changeSet.measureGrowth(writes);
  const storedRecord = changeSet.decodeStoredRecord(id).record;
  const isDeletion = isTombstone(record) && storedRecord && !isTombstone(storedRecord);
  if (
    !isDeletion &&
    growthBytes > 0 &&
    changeSet.getStoredBytes() + growthBytes > MAX_ACCOUNT_BYTES
  ) {
    return { id, status: 'ACCOUNT_FULL' };
  }
  changeSet.addWrites(writes);
  return { id, status: 'MERGED', record };
}

/**
 * Merges the pushed records, and stores and deletes their tracks, in one transaction.
 * Returns { results, state, returnedSequences }: a result per record, in order, except for those
 * left to a later call; the user's new state; and the changeSequence of each record in `results`.
 */
export function mergePushedRecords(store, request) {
  const parsedRecords = request.records.map((input) => ({ id: input.id, ...parseRecord(input) }));
  const validRecords = compact(parsedRecords.map(({ record }) => record));
  const [validTracks, invalidTracks] = partition(request.tracks, isValidTrack);
  const pushedTracks = new Map(validTracks.map(({ id, data }) => [id, data]));

  return store.runTransaction(async (transaction) => {
    const storedState = await readLiveState(transaction);
    // Format version 1 kept no total.
    const storedBytes =
      storedState.storedBytes ?? (storedState.changeSequence && (await store.measureStoredBytes()));
    const changeSet = createChangeSet(transaction, { ...storedState, storedBytes }, pushedTracks);
    const plans = await planMerges(changeSet, validRecords);
    await changeSet.loadTrackEntries(plans.flatMap((plan) => plan.changedRecords));
    const mergeResults = plans.map((plan) => applyMerge(changeSet, plan, invalidTracks));

    const state = { ...changeSet.flushWrites(), historyId: selectHistoryId(storedState, request) };
    if (!isEqual(state, storedState)) transaction.writeState(state);
    const results = parsedRecords.map(({ id, record, invalidField }) =>
      record ? mergeResults.find((result) => result.id === id) : createRejection(id, invalidField)
    );
    const returnedSequences = mergeResults
      .filter(({ status }) => status === 'MERGED')
      .map(({ id }) => changeSet.getChangeSequence(id));
    return { results: compact(results), state, returnedSequences };
  });
}
