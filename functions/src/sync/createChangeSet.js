import { difference, uniq, without } from 'es-toolkit';

import { getTrackIds } from '../../../core/route/routeRecord.js';

/** Reads the `ids` that are not yet in the Map `cache` with one call of `readValues`. */
async function fillCache(cache, ids, readValues) {
  const missingIds = uniq(ids).filter((id) => !cache.has(id));
  const values = await readValues(missingIds);
  missingIds.forEach((id, index) => cache.set(id, values[index]));
}

/**
 * Buffers record writes, and the track references that follow from them, until `flush`, because a
 * `transaction` cannot read after it has written. `pushedTracks` maps a trackId to its data.
 */
export function createChangeSet(transaction, initialSequence, pushedTracks) {
  const changes = new Map();
  const trackEntries = new Map();
  const updatedTrackEntries = new Map();
  let changeSequence = initialSequence;

  function updateReferences(trackId, updateRouteIds) {
    const entry = updatedTrackEntries.get(trackId) ?? trackEntries.get(trackId);
    updatedTrackEntries.set(trackId, {
      routeIds: updateRouteIds(entry?.routeIds ?? []),
      length: entry?.length ?? pushedTracks.get(trackId)?.length ?? 0,
    });
  }

  /** Returns the track ids that storing `record` would start and stop referencing. */
  function diffTrackIds(record) {
    const storedIds = getTrackIds(changes.get(record.id)?.record ?? {});
    const trackIds = getTrackIds(record);
    return {
      addedIds: difference(trackIds, storedIds),
      removedIds: difference(storedIds, trackIds),
    };
  }

  return {
    getChange: (routeId) => changes.get(routeId),
    loadChanges: (routeIds) => fillCache(changes, routeIds, transaction.readRouteChanges),

    /** Loads the entries of the tracks whose references `records` would change. */
    loadTrackEntries(records) {
      const trackIds = records.flatMap((record) => Object.values(diffTrackIds(record)).flat());
      return fillCache(trackEntries, trackIds, transaction.readTrackEntries);
    },

    listAbsentTrackIds: (record) =>
      diffTrackIds(record).addedIds.filter((id) => !trackEntries.get(id) && !pushedTracks.has(id)),

    putRecord(record) {
      const { addedIds, removedIds } = diffTrackIds(record);
      for (const id of addedIds) updateReferences(id, (routeIds) => [...routeIds, record.id]);
      for (const id of removedIds) updateReferences(id, (routeIds) => without(routeIds, record.id));
      changes.set(record.id, { record, changeSequence: ++changeSequence });
    },

    /** Writes everything to the transaction and returns the user's last changeSequence. */
    flush() {
      for (const change of changes.values()) {
        if (change?.changeSequence > initialSequence) transaction.writeChange(change);
      }
      for (const [trackId, entry] of updatedTrackEntries) {
        if (entry.routeIds.length === 0) {
          transaction.removeTrack(trackId, entry);
          continue;
        }
        transaction.writeTrackEntry(trackId, entry);
        const isNew = !trackEntries.get(trackId);
        if (isNew) transaction.writeTrackData(trackId, pushedTracks.get(trackId));
      }
      if (changeSequence > initialSequence) transaction.writeChangeSequence(changeSequence);
      return changeSequence;
    },
  };
}
