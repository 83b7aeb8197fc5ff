import { groupBy, minBy, noop, pull, xor } from 'es-toolkit';

import { isLiveRoute } from '../../../core/accounts/ownedRecords.js';
import { getRecordAccess } from '../../../core/accounts/recordAccess.js';
import { reviveRoute } from '../../../core/backup/reviveRoute.js';
import { isBlankRecord } from '../../../core/network/recordGroups.js';
import { isUnchangedByMerge, mergeRecords } from '../../../core/sync/mergeRecords.js';
import { omitLocalFields } from '../../../core/sync/recordSchema.js';
import { getRecordTrackIds } from '../../../core/sync/recordTypes.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { parseTrackInSteps } from '../../../core/track/trackCodec.js';
import { mergeIntoRecord } from '../routes/moveRecord.js';

/**
 * Returns a function that finds, once each, the one of `routes` that is a backup's route under
 * another id. Deleting an account changes ids, and so does restoring a deleted route.
 */
function createRenamedRouteFinder(routes, backupRouteIds) {
  const backupIds = new Set(backupRouteIds);
  const candidates = routes.filter(({ id }) => !backupIds.has(id));
  const candidatesByTrackId = new Map(
    Object.entries(groupBy(candidates, (route) => route.rawTrackId))
  );
  return function findRenamedRouteId({ id, rawTrackId, revisionIds, conflictOfRouteId }) {
    const sameRideRoutes = candidatesByTrackId.get(rawTrackId) ?? [];
    const isEligible = (route) =>
      (route.conflictOfRouteId === null) === (conflictOfRouteId === null) &&
      (route.replacedRouteId === id || !backupIds.has(route.replacedRouteId));
    const match = minBy(
      sameRideRoutes.filter(isEligible),
      (route) => xor(route.revisionIds, revisionIds).length
    );
    pull(sameRideRoutes, [match]);
    return match?.id;
  };
}

/**
 * Merges the entries of one backup, whose routes are `backupRouteIds`, into those `storedRecords`
 * that `viewer` may see. `newRouteIds` maps the backup's route ids to those that differ on this
 * device. `erasedRecords` collects the backup's version of each record that has been erased here.
 */
export function createRecordRestorer(viewer, storedRecords, backupRouteIds, runSteps) {
  const visibleRecords = storedRecords.filter(
    (record) => getRecordAccess(record, viewer) !== 'NONE'
  );
  const accountIds = visibleRecords.map(({ local }) => local.ownerId).filter(Boolean);
  const ownerIds = [...new Set([...accountIds, viewer.userId, null])];
  const findRenamedRouteId = createRenamedRouteFinder(
    visibleRecords.filter(isLiveRoute),
    backupRouteIds
  );
  const newRouteIds = new Map();
  const revivedRouteIds = new Set();
  const erasedRecords = [];

  /** Returns `route` with the ids that it has, or will have, on this device. */
  function locateRoute(route, getRecord) {
    const revivedRoute = reviveRoute(route, getRecord);
    const id = getRecord(revivedRoute.id)?.id ?? findRenamedRouteId(route) ?? revivedRoute.id;
    if (id !== route.id) newRouteIds.set(route.id, id);
    const conflictOfRouteId = newRouteIds.get(route.conflictOfRouteId) ?? route.conflictOfRouteId;
    return { ...revivedRoute, id, conflictOfRouteId };
  }

  /** Writes those tracks of `record` that are absent or corrupt, and returns their number. */
  async function writeTracks(transaction, record, { tracks, decodedTracks }) {
    let writtenCount = 0;
    for (const trackId of getRecordTrackIds(record).filter((id) => tracks[id])) {
      const storedTrack = await transaction.readEncodedTrack(trackId).catch(noop);
      if (storedTrack === tracks[trackId] || (await runSteps(parseTrackInSteps(storedTrack)))) {
        continue;
      }
      transaction.invalidateTrack(trackId);
      await transaction.writeEncodedTrack(trackId, tracks[trackId], decodedTracks[trackId]);
      await transaction.refreshTrackRecords(trackId);
      writtenCount++;
    }
    return writtenCount;
  }

  async function mergeEntry(transaction, storedRecord, record, backupTracks) {
    if (storedRecord.type !== record.type || isTombstone(storedRecord)) return 'INVALID';
    const { record: mergedRecord, conflictCopy } = mergeRecords(
      omitLocalFields(storedRecord),
      record
    );
    const isErased = isBlankRecord(mergedRecord) && !isBlankRecord(record);
    if (!isErased && isUnchangedByMerge(storedRecord, mergedRecord)) {
      return (await writeTracks(transaction, storedRecord, backupTracks)) > 0
        ? 'MERGED'
        : 'UNCHANGED';
    }
    if (getRecordAccess(storedRecord, viewer) !== 'EDIT') return 'LOCKED';
    if (isErased) erasedRecords.push(record);
    await writeTracks(transaction, record, backupTracks);
    await mergeIntoRecord(transaction, storedRecord, record);
    return conflictCopy ? 'CONFLICT' : 'MERGED';
  }

  /** Returns ADDED, REVIVED, MERGED, CONFLICT, UNCHANGED, LOCKED or INVALID. */
  async function restoreEntry(transaction, { record: backupRecord, ...backupTracks }) {
    const getRecord = (id) =>
      ownerIds.map((ownerId) => transaction.getRecord(ownerId, id)).find(Boolean);
    const record = isLiveRoute(backupRecord) ? locateRoute(backupRecord, getRecord) : backupRecord;
    const storedRecord = getRecord(record.id);
    if (storedRecord) return mergeEntry(transaction, storedRecord, record, backupTracks);

    const isRevived = record.id !== backupRecord.id;
    const original = record.conflictOfRouteId && getRecord(record.conflictOfRouteId);
    // Resolving a conflict deletes its copy, which must not reopen the conflict.
    const isResolved =
      original && !isTombstone(original) && !revivedRouteIds.has(backupRecord.conflictOfRouteId);
    if (isRevived && isResolved) return 'UNCHANGED';
    await writeTracks(transaction, record, backupTracks);
    const storageKey = await transaction.findCorruptKey(record);
    const local = { ownerId: viewer.userId, isDirty: true, isRestored: true, storageKey };
    await transaction.writeRecord({ ...record, local });
    if (isRevived) revivedRouteIds.add(backupRecord.id);
    return isRevived ? 'REVIVED' : 'ADDED';
  }

  return { restoreEntry, newRouteIds, erasedRecords };
}
