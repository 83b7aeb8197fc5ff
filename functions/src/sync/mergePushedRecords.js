import { attempt, compact, partition, uniq } from 'es-toolkit';
import * as v from 'valibot';

import { createChangeSet } from './createChangeSet.js';
import { readChangeSequence } from './readChangeSequence.js';
import { fitsDocument } from './recordCodec.js';
import { isUnchangedByMerge } from '../../../core/sync/mergeDerivedFields.js';
import { mergeRouteRecords } from '../../../core/sync/mergeRouteRecords.js';
import { recordSchema } from '../../../core/sync/recordSchema.js';
import { decodeTrack } from '../../../core/track/trackCodec.js';

const NON_BASE64_CHARACTER = /[^a-z\d+/=]/i;

const createRejection = (id, field) => ({ id, status: 'REJECTED', field });

function isValidTrack({ data }) {
  if (NON_BASE64_CHARACTER.test(data)) return false;
  const [, track] = attempt(() => decodeTrack(data));
  return track?.waypoints.length > 0;
}

/** Returns the REJECTED result for an invalid `record`, or null. */
function validateRecord(record) {
  const { issues } = v.safeParse(recordSchema, record, { abortEarly: true });
  return issues ? createRejection(record.id, v.getDotPath(issues[0])) : null;
}

/** Returns, per incoming record, the records to store. A conflict copy precedes its original. */
async function planMerges(changeSet, incomingRecords) {
  const getStoredRecord = ({ id }) => changeSet.getChange(id)?.record ?? null;
  await changeSet.loadChanges(incomingRecords.map(({ id }) => id));
  const merges = incomingRecords.map((record) =>
    mergeRouteRecords(getStoredRecord(record), record)
  );
  await changeSet.loadChanges(compact(merges.map(({ conflictCopy }) => conflictCopy?.id)));
  const isKnown = (copy) =>
    getStoredRecord(copy) || incomingRecords.some(({ id }) => id === copy.id);
  return merges.map(({ record, conflictCopy }) => {
    const storedRecord = getStoredRecord(record);
    const isChanged = !storedRecord || !isUnchangedByMerge(storedRecord, record);
    const records = [];
    if (conflictCopy && !isKnown(conflictCopy)) records.push(conflictCopy);
    if (isChanged) records.push(record);
    return { id: record.id, records };
  });
}

function applyMerge(changeSet, { id, records }, invalidTracks) {
  if (!records.every(fitsDocument)) return createRejection(id, 'size');
  const trackIds = uniq(records.flatMap(changeSet.listAbsentTrackIds));
  if (invalidTracks.some((track) => trackIds.includes(track.id))) {
    return createRejection(id, 'track');
  }
  if (trackIds.length > 0) return { id, status: 'TRACK_REQUIRED', trackIds };
  records.forEach(changeSet.putRecord);
  return { id, status: 'MERGED', record: changeSet.getChange(id).record };
}

/**
 * Merges the pushed records, and stores and deletes their tracks, in one transaction.
 * Returns { results, changeSequence, returnedSequences }: a result per record, in order; the
 * user's last changeSequence; and that of each record which `results` carry.
 */
export function mergePushedRecords(store, { records, tracks, cursor }) {
  const rejections = records.map(validateRecord);
  const validRecords = records.filter((_, index) => !rejections[index]);
  const [validTracks, invalidTracks] = partition(tracks, isValidTrack);
  const pushedTracks = new Map(validTracks.map(({ id, data }) => [id, data]));

  return store.runTransaction(async (transaction) => {
    const initialSequence = await readChangeSequence(transaction, cursor);
    const changeSet = createChangeSet(transaction, initialSequence, pushedTracks);
    const plans = await planMerges(changeSet, validRecords);
    await changeSet.loadTrackEntries(plans.flatMap((plan) => plan.records));
    const mergeResults = plans.map((plan) => applyMerge(changeSet, plan, invalidTracks));
    const returnedSequences = mergeResults
      .filter(({ status }) => status === 'MERGED')
      .map(({ id }) => changeSet.getChange(id).changeSequence);
    return {
      results: rejections.map((rejection) => rejection ?? mergeResults.shift()),
      changeSequence: changeSet.flush(),
      returnedSequences,
    };
  });
}
