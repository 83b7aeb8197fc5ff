// A transfer is the outstanding work of one record: { record, isPush, missingTrackIds }.
import { difference, minBy, partition, union } from 'es-toolkit';

import { isPendingRestore } from '../../../core/backup/reviveRoute.js';
import { isAwaitingPush } from '../../../core/sync/localFlags.js';
import { MAX_PUSH_RECORD_COUNT } from '../../../core/sync/protocol.js';
import { getRecordTrackIds } from '../../../core/sync/recordTypes.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { dirtyRecordsAtom } from '../../state/atoms.js';

/** Returns the ids of the tracks of `record` that the server is not known to hold. */
export const listUnsyncedTrackIds = (record) =>
  difference(getRecordTrackIds(record), record.local.syncedTrackIds ?? []);

/** Returns the transfers of `userId` that `run` has left. Deletions, which free space, go first. */
export function listTransfers({ store, database }, userId, run) {
  const { absentTrackIds, refusedIds, hasPulledAll } = run;
  const isMissing = (trackId) => !database.hasTrack(trackId) && !absentTrackIds.has(trackId);
  // Once the account is found full, no further track is uploaded only to be refused.
  const isRefused = (record) =>
    refusedIds.has(record.id) || (refusedIds.size > 0 && listUnsyncedTrackIds(record).length > 0);
  // A restored route may have been deleted meanwhile, and then needs a new id first.
  const isDeferred = (record) => !hasPulledAll && isPendingRestore(record);
  const records = union(store.get(dirtyRecordsAtom), database.listRecordsWithoutTracks());
  return partition(records, isTombstone)
    .flat()
    .filter((record) => record.local.ownerId === userId)
    .map((record) => ({
      record,
      isPush: isAwaitingPush(record) && !isRefused(record) && !isDeferred(record),
      missingTrackIds: getRecordTrackIds(record).filter(isMissing),
    }))
    .filter(({ isPush, missingTrackIds }) => isPush || missingTrackIds.length > 0);
}

/** Counts timeouts per record, so that one too large for a slow connection blocks no other. */
export function createTimeoutTracker() {
  const timeoutCounts = new Map();
  const countTimeouts = ({ record }) => timeoutCounts.get(record.id) ?? 0;
  return {
    /** Returns the transfers for the next call. Those of a timed-out call go last and singly. */
    selectTransfers(transfers, hasPulledAll) {
      const [timedOutTransfers, otherTransfers] = partition(transfers, countTimeouts);
      return hasPulledAll && otherTransfers.length === 0 && timedOutTransfers.length > 0
        ? [minBy(timedOutTransfers, countTimeouts)]
        : otherTransfers.slice(0, MAX_PUSH_RECORD_COUNT);
    },

    addTimeout(transfers) {
      for (const transfer of transfers) {
        timeoutCounts.set(transfer.record.id, countTimeouts(transfer) + 1);
      }
    },

    clearTimeouts(transfers) {
      for (const { record } of transfers) timeoutCounts.delete(record.id);
    },
  };
}
