import { difference, sumBy, uniq, without } from 'es-toolkit';

import { createRecordDecoder } from './recordCodec.js';
import { getRecordTrackIds } from '../../../core/sync/recordTypes.js';

const ABSENT_RECORD = { record: null, jsonBytes: 0 };

/** Reads the `ids` that are not yet in the Map `cache` with one call of `readValues`. */
async function fillCache(cache, ids, readValues) {
  const missingIds = uniq(ids).filter((id) => !cache.has(id));
  const values = await readValues(missingIds);
  missingIds.forEach((id, index) => cache.set(id, values[index]));
}

const measureTrack = (entry) => (entry?.routeIds.length > 0 ? entry.length : 0);

/**
 * Buffers record writes, and the track references that follow from them, until `flushWrites`, because a
 * `transaction` cannot read after it has written. `pushedTracks` maps a trackId to its data.
 * A write is { record, data }, and each record is written at most once.
 */
export function createChangeSet(transaction, initialState, pushedTracks) {
  const storedChanges = new Map();
  const storedTrackEntries = new Map();
  const newChanges = new Map();
  const newTrackEntries = new Map();
  let { changeSequence, storedBytes } = initialState;

  const decodeStoredRecord = (id) => storedChanges.get(id)?.decodeRecord() ?? ABSENT_RECORD;
  const getTrackEntry = (trackId) =>
    newTrackEntries.get(trackId) ?? storedTrackEntries.get(trackId);

  async function readChanges(ids) {
    const changes = await transaction.readRecordChanges(ids);
    return changes.map(
      (change) => change && { ...change, decodeRecord: createRecordDecoder(change.data) }
    );
  }

  /** Returns the track ids that storing `record` would start and stop referencing. */
  function diffTrackIds(record) {
    const storedRecord = decodeStoredRecord(record.id).record;
    const storedIds = storedRecord ? getRecordTrackIds(storedRecord) : [];
    const trackIds = getRecordTrackIds(record);
    return {
      addedIds: difference(trackIds, storedIds),
      removedIds: difference(storedIds, trackIds),
    };
  }

  /** Returns the track entries that `writes` would change. */
  function planTrackEntries(writes) {
    const entries = new Map();
    function updateReferences(trackId, updateRouteIds) {
      const entry = entries.get(trackId) ?? getTrackEntry(trackId);
      entries.set(trackId, {
        routeIds: updateRouteIds(entry?.routeIds ?? []),
        length: entry?.length ?? pushedTracks.get(trackId)?.length ?? 0,
      });
    }
    for (const { record } of writes) {
      const { addedIds, removedIds } = diffTrackIds(record);
      for (const id of addedIds) updateReferences(id, (routeIds) => [...routeIds, record.id]);
      for (const id of removedIds) updateReferences(id, (routeIds) => without(routeIds, record.id));
    }
    return entries;
  }

  /** Returns the number of bytes that `writes` would add to the account. */
  function measureGrowth(writes) {
    const measureRecordGrowth = ({ record, data }) =>
      data.length - (storedChanges.get(record.id)?.data.length ?? 0);
    const measureTrackGrowth = ([trackId, entry]) =>
      measureTrack(entry) - measureTrack(getTrackEntry(trackId));
    return (
      sumBy(writes, measureRecordGrowth) + sumBy([...planTrackEntries(writes)], measureTrackGrowth)
    );
  }

  return {
    decodeStoredRecord,
    measureGrowth,
    getStoredBytes: () => storedBytes,
    getChangeSequence: (id) => (newChanges.get(id) ?? storedChanges.get(id)).changeSequence,
    loadChanges: (ids) => fillCache(storedChanges, ids, readChanges),

    /** Loads the entries of the tracks whose references `records` would change. */
    loadTrackEntries(records) {
      const trackIds = records.flatMap((record) => Object.values(diffTrackIds(record)).flat());
      return fillCache(storedTrackEntries, trackIds, transaction.readTrackEntries);
    },

    listAbsentTrackIds: (record) =>
      diffTrackIds(record).addedIds.filter(
        (id) => !storedTrackEntries.get(id) && !pushedTracks.has(id)
      ),

    addWrites(writes) {
      storedBytes += measureGrowth(writes);
      planTrackEntries(writes).forEach((entry, trackId) => newTrackEntries.set(trackId, entry));
      for (const { record, data } of writes) {
        newChanges.set(record.id, { data, changeSequence: ++changeSequence });
      }
    },

    /** Writes the records and tracks to the transaction. Returns { changeSequence, storedBytes }. */
    flushWrites() {
      newChanges.forEach((change, id) => transaction.writeChange(id, change));
      for (const [trackId, entry] of newTrackEntries) {
        if (entry.routeIds.length === 0) {
          transaction.removeTrack(trackId, entry);
          continue;
        }
        transaction.writeTrackEntry(trackId, entry);
        const isNew = !storedTrackEntries.get(trackId);
        if (isNew) transaction.writeTrackData(trackId, pushedTracks.get(trackId));
      }
      return { changeSequence, storedBytes };
    },
  };
}
