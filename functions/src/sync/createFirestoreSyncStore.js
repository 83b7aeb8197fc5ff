import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { MAX_FIELD_BYTES } from './recordCodec.js';
import { getDeletionMarkerReference, getUserReference } from '../users/userDocuments.js';

/** Firestore's getAll throws without references. */
const readDocuments = async (reader, references) =>
  references.length === 0 ? [] : reader.getAll(...references);

const parseChange = (snapshot) => ({
  data: snapshot.get('record'),
  changeSequence: snapshot.get('changeSequence'),
});

async function sumDocuments(query, getValue) {
  let total = 0;
  for await (const snapshot of query.stream()) total += getValue(snapshot);
  return total;
}

/** Gives every account a new historyId, so that its devices sync everything. Returns their number. */
export async function resetHistoryIds(firestore) {
  const { docs } = await firestore.collectionGroup('sync').select().get();
  const writer = firestore.bulkWriter();
  const writes = docs.map(({ ref }) => writer.update(ref, { historyId: randomUUID() }));
  await Promise.all([...writes, writer.close()]);
  return docs.length;
}

/**
 * Returns the sync store of one user. The state is { changeSequence, historyId, storedBytes }.
 * A change is { data, changeSequence }, where `data` is an encoded record. A track entry is
 * { routeIds, length }: the live routes that reference the track, and its encoded length.
 * A read by ids returns a list in the same order, with null for what is absent.
 */
export function createFirestoreSyncStore(firestore, userId) {
  const userReference = getUserReference(firestore, userId);
  const markerReference = getDeletionMarkerReference(firestore, userId);
  const stateReference = userReference.collection('sync').doc('state');
  // The collection holds the records of every type.
  const records = userReference.collection('routes');
  const tracks = userReference.collection('tracks');
  const queryChanges = (cursor) =>
    records.where('changeSequence', '>', cursor).orderBy('changeSequence');
  const getRecordReference = (id) => records.doc(id);
  const getTrackReference = (trackId) => tracks.doc(trackId);
  const getPartReferences = (trackId, length) =>
    range(Math.ceil(length / MAX_FIELD_BYTES)).map((partIndex) =>
      getTrackReference(trackId).collection('trackParts').doc(String(partIndex))
    );

  const createReadMethods = (reader) => ({
    async readState() {
      const [state, marker] = await reader.getAll(stateReference, markerReference);
      const { changeSequence = 0, historyId = null, storedBytes = null } = state.data() ?? {};
      return { changeSequence, historyId, storedBytes, isDeleted: marker.exists };
    },

    async readTrackEntries(trackIds) {
      const snapshots = await readDocuments(reader, trackIds.map(getTrackReference));
      return snapshots.map((snapshot) => snapshot.data() ?? null);
    },
  });

  const wrapTransaction = (transaction) => ({
    ...createReadMethods(transaction),

    async readRecordChanges(ids) {
      const snapshots = await readDocuments(transaction, ids.map(getRecordReference));
      return snapshots.map((snapshot) => (snapshot.exists ? parseChange(snapshot) : null));
    },

    writeState: (state) => transaction.set(stateReference, state),

    writeChange: (id, { data, changeSequence }) =>
      transaction.set(getRecordReference(id), { changeSequence, record: data }),

    writeTrackEntry: (trackId, entry) => transaction.set(getTrackReference(trackId), entry),

    writeTrackData(trackId, data) {
      getPartReferences(trackId, data.length).forEach((reference, partIndex) => {
        const offset = partIndex * MAX_FIELD_BYTES;
        transaction.set(reference, { data: data.slice(offset, offset + MAX_FIELD_BYTES) });
      });
    },

    removeTrack(trackId, { length }) {
      transaction.delete(getTrackReference(trackId));
      getPartReferences(trackId, length).forEach((reference) => transaction.delete(reference));
    },
  });

  return {
    userId,
    ...createReadMethods(firestore),

    /** Runs `operation(transaction)`, possibly more than once. All reads must precede writes. */
    runTransaction: (operation) =>
      firestore.runTransaction((transaction) => operation(wrapTransaction(transaction))),

    async readChanges(cursor, maxCount) {
      return (await queryChanges(cursor).limit(maxCount).get()).docs.map(parseChange);
    },

    async countChanges(cursor) {
      return (await queryChanges(cursor).count().get()).data().count;
    },

    /** Reads every record and track entry. */
    measureStoredBytes: async () =>
      (await sumDocuments(records, (snapshot) => snapshot.get('record').length)) +
      (await sumDocuments(tracks, (snapshot) => snapshot.get('length'))),

    /** Returns the encoded track for each { id, length } of `entries`. */
    async readTracks(entries) {
      const referenceLists = entries.map(({ id, length }) => getPartReferences(id, length));
      const snapshots = await readDocuments(firestore, referenceLists.flat());
      return referenceLists.map((references) => {
        const parts = snapshots.splice(0, references.length).map((part) => part.get('data'));
        return parts.length > 0 && parts.every(Boolean) ? parts.join('') : null;
      });
    },
  };
}
