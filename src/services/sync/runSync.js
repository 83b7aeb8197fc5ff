import { applyRecords } from './applyRecords.js';
import { buildRequest } from './buildRequest.js';
import { listTransfers, selectTransfers } from './listTransfers.js';
import { rewindForServerReset, rewindForUnreadableRecords } from './rewindCursor.js';
import { claimRoutes } from './routeOwnership.js';
import { sendRequest } from './sendRequest.js';
import { storeTracks } from './storeTracks.js';
import { getTrackIds } from '../../../core/route/routeRecord.js';
import { recordsAtom } from '../../state/atoms.js';
import { updateCheckpoint } from '../../storage/syncStorage.js';

function updateAnsweredTrackIds(answeredTrackIds, { tracks, records, results }) {
  for (const { id } of tracks) answeredTrackIds.add(id);
  // A conflict copy can bring back a track that was deleted with its original.
  const returnedRecords = [...records, ...results.map(({ record }) => record ?? {})];
  for (const trackId of returnedRecords.flatMap(getTrackIds)) answeredTrackIds.delete(trackId);
}

/** Makes one syncRoutes call and applies its response. Returns the count of records left to pull. */
async function exchangePage(services, context, run) {
  const { request, transfers } = await context.runExclusive(async (transaction, checkpoint) => {
    await claimRoutes(transaction, context.userId);
    context.cursor = await rewindForUnreadableRecords(services, context.userId, checkpoint);
    const candidates = listTransfers(services, transaction.listRecords(), context.userId, run);
    return buildRequest(transaction, context, selectTransfers(candidates, context, run));
  });
  const response = await sendRequest(services, context, { request, transfers });
  updateAnsweredTrackIds(run.answeredTrackIds, response);
  await storeTracks(context, response.tracks);
  await applyRecords(services, context, { response, transfers });
  run.hasChanges ||= response.cursor !== request.cursor;
  run.hasPulledAll = !response.hasMore;
  return response.remainingCount;
}

/** Calls syncRoutes until nothing is left to push, pull or download. Returns the end time. */
export async function runSync(services, context, devices) {
  const { store, clock, keyValueStore } = services;
  const run = { answeredTrackIds: new Set(), hasPulledAll: false, hasChanges: false };
  const transferredRouteIds = new Set();

  function countTransfers() {
    const transfers = listTransfers(services, store.get(recordsAtom), context.userId, run);
    for (const { record } of transfers) transferredRouteIds.add(record.id);
    return transfers.length;
  }

  countTransfers();
  for (;;) {
    context.isPullRequested = false;
    context.notifiedSequence = 0;
    const remainingCount = await exchangePage(services, context, run).catch(async (error) => {
      if (error.code !== 'CURSOR_AHEAD') throw error;
      await rewindForServerReset(services, context);
      return 1;
    });
    const transferCount = countTransfers();
    if (transferCount + remainingCount === 0 && !context.isPullRequested) break;
    const doneCount = transferredRouteIds.size - transferCount;
    const totalCount = transferredRouteIds.size + remainingCount;
    context.updateActivity({ progress: { doneCount, totalCount }, error: null });
  }

  return context.runExclusive(async (_, checkpoint) => {
    const lastSyncedAt = clock.now();
    const reportedAt = devices.reportDevice(context.userId, checkpoint.reportedAt, run.hasChanges);
    await updateCheckpoint(keyValueStore, context.userId, { lastSyncedAt, reportedAt });
    return lastSyncedAt;
  });
}
