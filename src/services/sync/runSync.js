import { difference } from 'es-toolkit';

import { buildRequest } from './buildRequest.js';
import { recoverTransfers } from './recovery.js';
import { sendRequest } from './sendRequest.js';
import { storeResponse } from './storeResponse.js';
import { listTransfers } from './transfers.js';
import { getRecordTrackIds } from '../../../core/sync/recordTypes.js';
import { updateCheckpoint } from '../../storage/syncStorage.js';

const INITIAL_RUN = {
  hasPulledAll: false,
  // The number of records that are left to pull.
  remainingCount: 0,
  // The tracks that the server lacks, and the records that do not fit the account.
  absentTrackIds: new Set(),
  refusedIds: new Set(),
};

/** Returns the state of `run` after `response`. */
function advanceRun(run, { tracks, records, results, hasMore, remainingCount }) {
  const listIds = (items) => items.map(({ id }) => id);
  const absentTracks = tracks.filter(({ data }) => data === null);
  const refusals = results.filter(({ status }) => status === 'ACCOUNT_FULL');
  // A conflict copy can bring back a track that was deleted with its original.
  const returnedRecords = [...records, ...results.flatMap(({ record }) => record ?? [])];
  const absentTrackIds = difference(
    [...run.absentTrackIds, ...listIds(absentTracks)],
    returnedRecords.flatMap(getRecordTrackIds)
  );
  return {
    hasPulledAll: !hasMore,
    remainingCount,
    absentTrackIds: new Set(absentTrackIds),
    refusedIds: new Set([...run.refusedIds, ...listIds(refusals)]),
  };
}

/** Makes one syncRoutes call, stores its response and returns the next state of `run`. */
async function exchangePage(services, session, run) {
  const { userId, timeouts } = session;
  const { request, transfers } = await session.runExclusive((transaction, checkpoint) => {
    const candidates = timeouts.selectTransfers(
      listTransfers(services, userId, run),
      run.hasPulledAll
    );
    return buildRequest(transaction, { ...checkpoint, userId }, candidates);
  });
  const response = await sendRequest(services, timeouts, { request, transfers });
  await storeResponse(services, session, { response, transfers });
  return advanceRun(run, response);
}

/**
 * Calls syncRoutes until nothing is left to push, pull or download.
 * Returns { cursor, lastSyncedAt, isAccountFull }.
 */
export async function runSync(services, session, { isFirstRun }) {
  const { clock, keyValueStore } = services;
  const transferIds = new Set();

  function countTransfers(run) {
    const transfers = listTransfers(services, session.userId, run);
    for (const { record } of transfers) transferIds.add(record.id);
    return transfers.length;
  }

  if (isFirstRun) await recoverTransfers(services, session);
  let run = INITIAL_RUN;
  countTransfers(run);
  for (;;) {
    run = await exchangePage(services, session, run);
    const transferCount = countTransfers(run);
    if (transferCount + run.remainingCount === 0) break;
    const totalCount = transferIds.size + run.remainingCount;
    session.reportProgress({ doneCount: transferIds.size - transferCount, totalCount });
  }

  return session.runExclusive(async (_transaction, checkpoint) => {
    const lastSyncedAt = clock.now();
    await updateCheckpoint(keyValueStore, session.userId, {
      lastSyncedAt,
      hasRemovedRecords: false,
    });
    return { cursor: checkpoint.cursor, lastSyncedAt, isAccountFull: run.refusedIds.size > 0 };
  });
}
