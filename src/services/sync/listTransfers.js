// A transfer is the outstanding work of one route: { record, isPush, missingTrackIds }.
import { minBy } from 'es-toolkit';

import { getTrackIds } from '../../../core/route/routeRecord.js';
import { isAwaitingPush, isOwnableBy, isSyncable } from '../../../core/sync/localFlags.js';
import { MAX_PUSH_RECORD_COUNT } from '../../../core/sync/protocol.js';

/** Returns the transfers of `userId`. A track in `answeredTrackIds` is not requested again. */
export function listTransfers({ database }, records, userId, { answeredTrackIds }) {
  const isMissing = (trackId) => !database.hasTrack(trackId) && !answeredTrackIds.has(trackId);
  return records
    .filter((record) => isOwnableBy(record, userId) && isSyncable(record))
    .map((record) => ({
      record,
      isPush: isAwaitingPush(record),
      missingTrackIds: getTrackIds(record).filter(isMissing),
    }))
    .filter(({ isPush, missingTrackIds }) => isPush || missingTrackIds.length > 0);
}

/**
 * Returns the transfers for the next call. Those of a timed-out call go last and singly, so a
 * route that is too large for a slow connection blocks no other.
 */
export function selectTransfers(transfers, { timeoutCounts }, { hasPulledAll }) {
  const countTimeouts = ({ record }) => timeoutCounts.get(record.id) ?? 0;
  const ordinaryTransfers = transfers.filter((transfer) => countTimeouts(transfer) === 0);
  const hasOnlyTimedOutTransfers =
    hasPulledAll && ordinaryTransfers.length === 0 && transfers.length > 0;
  return hasOnlyTimedOutTransfers
    ? [minBy(transfers, countTimeouts)]
    : ordinaryTransfers.slice(0, MAX_PUSH_RECORD_COUNT);
}
