// The two cases in which a device pulls every record again.
import { selectOwnedRecords } from './routeOwnership.js';
import { unreadableRouteCountAtom } from '../../state/atoms.js';
import { updateCheckpoint } from '../../storage/syncStorage.js';

/** Returns the cursor to send: 0 if a record has become unreadable, since the server may have it. */
export async function rewindForUnreadableRecords({ store, keyValueStore }, userId, checkpoint) {
  const unreadableCount = store.get(unreadableRouteCountAtom);
  if (unreadableCount <= checkpoint.unreadableCount) return checkpoint.cursor;
  await updateCheckpoint(keyValueStore, userId, { cursor: 0, unreadableCount });
  return 0;
}

/** Prepares to push and pull everything, after the server has lost changes that it confirmed. */
export function rewindForServerReset({ keyValueStore }, { userId, runExclusive }) {
  return runExclusive(async (transaction) => {
    for (const record of selectOwnedRecords(transaction.listRecords(), userId)) {
      await transaction.writeRecord({ ...record, local: { ...record.local, isDirty: true } });
    }
    await updateCheckpoint(keyValueStore, userId, { cursor: 0, reportedAt: null });
  });
}
