import { markUnconfirmedRecords } from './recovery.js';
import { applyPushResult, applyServerRecord } from '../../../core/sync/applyResponse.js';
import { updateCheckpoint } from '../../storage/syncStorage.js';

async function storeTracks(transaction, tracks) {
  for (const { id, data } of tracks) {
    if (data === null) continue;
    await transaction.writeEncodedTrack(id, data);
    await transaction.refreshTrackRecords(id);
  }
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
    const localRecord = transaction.getRecord(ownerId, record.id);
    await storeRecord(localRecord, applyServerRecord(localRecord, record, origin));
  }
}

/** Stores the tracks and records of a response, then its cursor, so that a kill repeats the page. */
export function storeResponse({ keyValueStore }, { userId, runExclusive }, exchange) {
  const { tracks, cursor, historyId } = exchange.response;
  return runExclusive(async (transaction, checkpoint) => {
    await storeTracks(transaction, tracks);
    await storeRecords(transaction, userId, exchange);
    const isNewHistory = historyId !== checkpoint.historyId;
    if (isNewHistory) await markUnconfirmedRecords(transaction, userId, historyId);
    if (isNewHistory || cursor !== checkpoint.cursor) {
      await updateCheckpoint(keyValueStore, userId, { cursor, historyId });
    }
  });
}
