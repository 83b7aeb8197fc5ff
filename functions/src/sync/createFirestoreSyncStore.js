import { range } from 'es-toolkit';

import { decodeRecord, encodeRecord, MAX_FIELD_BYTES } from './recordCodec.js';
import { getDeletionMarkerReference, getUserReference } from '../accounts/userDocuments.js';

/** Firestore's getAll throws without references. */
const readDocuments = async (reader, references) =>
  references.length === 0 ? [] : reader.getAll(...references);

const parseChange = (snapshot) => ({
  record: decodeRecord(snapshot.get('record')),
  changeSequence: snapshot.get('changeSequence'),
});

/**
 * Returns the sync store of one user. A change is { record, changeSequence }. A track entry is
 * { routeIds, length }: the live routes that reference the track, and its encoded length.
 * A read by ids returns a list in the same order, with null for what is absent.
 */
export function createFirestoreSyncStore(firestore, userId) {
  const userReference = getUserReference(firestore, userId);
  const markerReference = getDeletionMarkerReference(firestore, userId);
  const stateReference = userReference.collection('sync').doc('state');
  const routes = userReference.collection('routes');
  const queryChanges = (cursor) =>
    routes.where('changeSequence', '>', cursor).orderBy('changeSequence');
  const getRouteReference = (routeId) => routes.doc(routeId);
  const getTrackReference = (trackId) => userReference.collection('tracks').doc(trackId);
  const getPartReferences = (trackId, length) =>
    range(Math.ceil(length / MAX_FIELD_BYTES)).map((partIndex) =>
      getTrackReference(trackId).collection('trackParts').doc(String(partIndex))
    );

  const createReadMethods = (reader) => ({
    async readState() {
      const [state, marker] = await reader.getAll(stateReference, markerReference);
      return { changeSequence: state.get('changeSequence') ?? 0, isDeleted: marker.exists };
    },

    async readTrackEntries(trackIds) {
      const snapshots = await readDocuments(reader, trackIds.map(getTrackReference));
      return snapshots.map((snapshot) => snapshot.data() ?? null);
    },
  });

  const wrapTransaction = (transaction) => ({
    ...createReadMethods(transaction),

    async readRouteChanges(routeIds) {
      const snapshots = await readDocuments(transaction, routeIds.map(getRouteReference));
      return snapshots.map((snapshot) => (snapshot.exists ? parseChange(snapshot) : null));
    },

    writeChangeSequence: (changeSequence) => transaction.set(stateReference, { changeSequence }),

    writeChange({ record, changeSequence }) {
      const fields = { changeSequence, record: encodeRecord(record) };
      transaction.set(getRouteReference(record.id), fields);
    },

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

    /** Returns the encoded track for each { id, length } of `tracks`. */
    async readTracks(tracks) {
      const referenceLists = tracks.map(({ id, length }) => getPartReferences(id, length));
      const snapshots = await readDocuments(firestore, referenceLists.flat());
      return referenceLists.map((references) => {
        const parts = snapshots.splice(0, references.length).map((part) => part.get('data'));
        return parts.length > 0 && parts.every(Boolean) ? parts.join('') : null;
      });
    },
  };
}
