// The two cases in which the cursor and the dirty flags do not cover what must be transferred.
import { isSubset } from 'es-toolkit';

import { assignLocalFields } from '../../../core/sync/applyResponse.js';
import { isConfirmed } from '../../../core/sync/localFlags.js';
import { unreadableKeysAtom } from '../../state/atoms.js';
import {
  listCheckpointUserIds,
  readCheckpoint,
  updateCheckpoint,
} from '../../storage/syncStorage.js';

/**
 * Makes every account pull from the start, once for each record that becomes unreadable: the
 * server may have it, and its owner is unknown. Callers must hold the database mutex.
 */
export async function rewindForUnreadableRecords({ store, keyValueStore }) {
  const unreadableKeys = store.get(unreadableKeysAtom);
  if (unreadableKeys.length === 0) return;
  for (const userId of await listCheckpointUserIds(keyValueStore)) {
    const checkpoint = await readCheckpoint(keyValueStore, userId);
    if (isSubset(checkpoint.unreadableKeys, unreadableKeys)) continue;
    await updateCheckpoint(keyValueStore, userId, { cursor: 0, unreadableKeys });
  }
}

/** Marks as dirty each record of `userId` that a history other than `historyId` confirmed. */
export async function markUnconfirmedRecords(transaction, userId, historyId) {
  const isUnconfirmed = (record) =>
    record.local.ownerId === userId && !record.local.isDirty && !isConfirmed(record, historyId);
  for (const record of transaction.listRecords().filter(isUnconfirmed)) {
    await transaction.writeRecord(assignLocalFields(record, { isDirty: true }));
  }
}
