import { mapValues } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { isSyncable } from '../../../core/sync/localFlags.js';
import { getRecordTrackIds, RECORD_TYPES } from '../../../core/sync/recordTypes.js';
import {
  dirtyRecordsAtom,
  missingTrackCountAtom,
  storedRecordsAtoms,
  storedTrackIdsAtom,
  unsavedRecordsAtom,
} from '../../state/atoms.js';

// Sets several atoms with one notification of their subscribers.
const publicationAtom = atom(null, (_get, set, valueGetters) => {
  for (const [targetAtom, getValue] of valueGetters) set(targetAtom, getValue());
});

const getOwnerKey = (ownerId, id) => `${ownerId}/${id}`;

/** Holds the records in memory, indexed so that no lookup scans them, and mirrors them in atoms. */
export function createRecordIndex(store, tracks) {
  const recordsByKey = new Map();
  const recordsByType = mapValues(RECORD_TYPES, () => new Map());
  const recordsByOwnerKey = new Map();
  const recordsByTrackId = new Map();
  const dirtyRecordsByKey = new Map();
  const missingTrackIds = new Set();
  // Maps the key of a record whose write was refused to the record that the key still holds.
  const storedRecordsByKey = new Map();
  const unpublishedAtoms = new Map();

  function markUnpublished(targetAtom, records) {
    unpublishedAtoms.set(targetAtom, () => [...records.values()]);
  }

  function updateMissingTrack(trackId) {
    if (recordsByTrackId.has(trackId) && !tracks.hasTrack(trackId)) missingTrackIds.add(trackId);
    else missingTrackIds.delete(trackId);
    unpublishedAtoms.set(missingTrackCountAtom, () => missingTrackIds.size);
  }

  function removeReferences(record) {
    recordsByOwnerKey.delete(getOwnerKey(record.local.ownerId, record.id));
    for (const trackId of getRecordTrackIds(record)) {
      const records = recordsByTrackId.get(trackId);
      if (records?.delete(record) && records.size === 0) recordsByTrackId.delete(trackId);
      updateMissingTrack(trackId);
    }
  }

  function addReferences(record) {
    recordsByOwnerKey.set(getOwnerKey(record.local.ownerId, record.id), record);
    for (const trackId of getRecordTrackIds(record)) {
      recordsByTrackId.set(trackId, (recordsByTrackId.get(trackId) ?? new Set()).add(record));
      updateMissingTrack(trackId);
    }
  }

  /** Sets or, if `value` is null, deletes `key`. Returns whether `map` may have changed. */
  const updateEntry = (map, key, value) => (value === null ? map.delete(key) : map.set(key, value));

  const getStoredRecord = (key) => storedRecordsByKey.get(key) ?? recordsByKey.get(key);
  const getStoredTrackIds = () => new Set(tracks.listTrackIds().filter(tracks.hasTrack));
  const listTrackRecords = (trackId) => [...(recordsByTrackId.get(trackId) ?? [])];

  return {
    getStoredRecord,
    listTrackRecords,
    getRecordByKey: (key) => recordsByKey.get(key),
    getRecord: (ownerId, id) => recordsByOwnerKey.get(getOwnerKey(ownerId, id)),
    listRecords: () => [...recordsByKey.values()],
    listDirtyRecords: () => [...dirtyRecordsByKey.values()],
    listUnsavedRecords: () => [...storedRecordsByKey.keys()].map((key) => recordsByKey.get(key)),
    listRecordsWithoutTracks: () => [...new Set([...missingTrackIds].flatMap(listTrackRecords))],

    /** Makes `record`, or null after a removal, the value of `key`. */
    setRecord(key, record, { isUnsaved = false } = {}) {
      const previousRecord = recordsByKey.get(key);
      const { type } = record ?? previousRecord;
      if (updateEntry(storedRecordsByKey, key, isUnsaved ? getStoredRecord(key) : null)) {
        unpublishedAtoms.set(unsavedRecordsAtom, () => new Map(storedRecordsByKey));
      }
      if (previousRecord) removeReferences(previousRecord);
      if (record) addReferences(record);
      updateEntry(recordsByKey, key, record);
      updateEntry(recordsByType[type], key, record);
      markUnpublished(storedRecordsAtoms[type], recordsByType[type]);
      const isDirty = record?.local.isDirty && isSyncable(record);
      if (updateEntry(dirtyRecordsByKey, key, isDirty ? record : null)) {
        markUnpublished(dirtyRecordsAtom, dirtyRecordsByKey);
      }
    },

    /** Must be called after a track is stored, invalidated or removed. */
    updateTrack(trackId) {
      updateMissingTrack(trackId);
      unpublishedAtoms.set(storedTrackIdsAtom, getStoredTrackIds);
    },

    /** Must be called after the stored tracks are indexed. */
    updateAllTracks() {
      missingTrackIds.forEach(updateMissingTrack);
      unpublishedAtoms.set(storedTrackIdsAtom, getStoredTrackIds);
    },

    publishChanges() {
      const valueGetters = [...unpublishedAtoms];
      unpublishedAtoms.clear();
      if (valueGetters.length > 0) store.set(publicationAtom, valueGetters);
    },
  };
}
