// What a device asks before it removes its own copy of an account's routes, or the cloud's.
import { getUserReference } from '../users/userDocuments.js';

/**
 * Returns { isDeleted, isIntact } for the sync `store` of an account. It is intact if it still has
 * every change that it confirmed to a device whose checkpoint is { historyId, cursor }.
 */
export async function checkCloudState(store, { historyId, cursor }) {
  const { isDeleted, ...state } = await store.readState();
  const isIntact = !isDeleted && state.historyId === historyId && state.changeSequence >= cursor;
  return { isDeleted, isIntact };
}

/** Returns [{ id, routeIds }] for the tracks of `userId`; every live route references one. */
export async function listCloudTracks(firestore, userId) {
  const query = getUserReference(firestore, userId).collection('tracks').select('routeIds');
  return (await query.get()).docs.map((entry) => ({ id: entry.id, ...entry.data() }));
}
