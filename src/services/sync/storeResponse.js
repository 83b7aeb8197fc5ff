import { intersection } from 'es-toolkit';

import { clearTrackRejections, markUnconfirmedRecords } from './recovery.js';
import { isPendingRestore, reviveRoute } from '../../../core/backup/reviveRoute.js';
import { applyPushResult, applyServerRecord } from '../../../core/sync/applyResponse.js';
import { getRecordTrackIds } from '../../../core/sync/recordTypes.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { unreadableKeysAtom } from '../../state/atoms.js';
import { updateCheckpoint } from '../../storage/syncStorage.js';
import { copyRouteReferences } from '../routes/copyRouteReferences.js';
import { moveRecord } from '../routes/moveRecord.js';

async function storeTracks(transaction, tracks) {
  for (const { id, data } of tracks) {
    if (data === null) continue;
    await transaction.yieldLock();
    await transaction.writeEncodedTrack(id, data);
    await transaction.refreshTrackRecords(id);
    const isCompleted = (record) => getRecordTrackIds(record).includes(id);
    await clearTrackRejections(transaction, transaction.listDirtyRecords().filter(isCompleted));
  }
}

/** Moves each restored route that `response` reports as deleted. Returns a Map of old to new ids. */
async function reviveRestoredRoutes(transaction, ownerId, { records, results }) {
  const serverRecords = [...records, ...results.flatMap(({ record }) => record ?? [])];
  const tombstones = new Map(
    serverRecords.filter(isTombstone).map((record) => [record.id, record])
  );
  const getRecord = (id) => tombstones.get(id) ?? transaction.getRecord(ownerId, id);
  const newRouteIds = new Map();
  for (const id of tombstones.keys()) {
    const route = transaction.getRecord(ownerId, id);
    if (!route || !isPendingRestore(route)) continue;
    const revivedRoute = reviveRoute(route, getRecord);
    await moveRecord(transaction, route, revivedRoute);
    newRouteIds.set(id, revivedRoute.id);
  }
  return newRouteIds;
}

async function storeRecords(transaction, ownerId, { response, transfers }) {
  const origin = { ownerId, historyId: response.historyId };

  async function storeRecord(localRecord, record) {
    if (record === localRecord) return;
    const storageKey = localRecord?.local.storageKey ?? (await transaction.findCorruptKey(record));
    await transaction.writeRecord({ ...record, local: { ...record.local, storageKey } });
  }

  for (const result of response.results) {
    const localRecord = transaction.getRecord(ownerId, result.id);
    const pushedRecord = transfers.find(({ record }) => record.id === result.id).record;
    if (!localRecord) continue;
    await storeRecord(localRecord, applyPushResult(localRecord, pushedRecord, result, origin));
  }
  for (const record of response.records) {
    await transaction.yieldLock();
    const localRecord = transaction.getRecord(ownerId, record.id);
    await storeRecord(localRecord, applyServerRecord(localRecord, record, origin));
  }
}

/** Stores the tracks and records of a response, then its cursor, so that a kill repeats the page. */
export async function storeResponse(services, { userId, runExclusive }, exchange) {
  const { store, keyValueStore } = services;
  const { tracks, cursor, historyId } = exchange.response;
  const newRouteIds = await runExclusive(async (transaction, checkpoint) => {
    const revivedRouteIds = await reviveRestoredRoutes(transaction, userId, exchange.response);
    await storeTracks(transaction, tracks);
    await storeRecords(transaction, userId, exchange);
    const isNewHistory = historyId !== checkpoint.historyId;
    if (isNewHistory) await markUnconfirmedRecords(transaction, userId, historyId);
    if (isNewHistory || cursor !== checkpoint.cursor) {
      // A repaired key is dropped as the cursor passes its record, so that its next failure rewinds.
      const unreadableKeys = intersection(checkpoint.unreadableKeys, store.get(unreadableKeysAtom));
      await updateCheckpoint(keyValueStore, userId, { cursor, historyId, unreadableKeys });
    }
    return revivedRouteIds;
  });
  await copyRouteReferences(services, newRouteIds);
}
