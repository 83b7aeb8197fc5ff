import { union } from 'es-toolkit';

import { createConflictCopy } from './conflictCopy.js';
import { mergeDerivedFields } from './mergeDerivedFields.js';
import { hasEqualAuthoredFields } from '../route/routeRecord.js';

const isTombstone = (record) => record.deletedAt !== null;

/** Returns whether the head revision of `otherRecord` is in the revisionIds of `record`. */
export const includesHead = (record, otherRecord) =>
  record.revisionIds.includes(otherRecord.revisionIds[0]);

function selectWinner(stored, incoming) {
  if (includesHead(stored, incoming)) return { winner: stored, loser: null };
  if (isTombstone(stored)) return { winner: stored, loser: incoming };
  if (includesHead(incoming, stored)) return { winner: incoming, loser: null };
  if (stored.rawTrackId === incoming.rawTrackId && hasEqualAuthoredFields(stored, incoming)) {
    return { winner: stored, loser: null };
  }
  return isTombstone(incoming) || incoming.updatedAt > stored.updatedAt
    ? { winner: incoming, loser: stored }
    : { winner: stored, loser: incoming };
}

/**
 * Merges a pushed record into `storedRecord`, which is null for a new route.
 * Returns { record, conflictCopy }; conflictCopy is null unless a live record lost a conflict.
 */
export function mergeRouteRecords(storedRecord, incomingRecord) {
  if (!storedRecord) return { record: incomingRecord, conflictCopy: null };
  const { winner, loser } = selectWinner(storedRecord, incomingRecord);
  const otherRecord = winner === storedRecord ? incomingRecord : storedRecord;
  return {
    record: {
      ...mergeDerivedFields(winner, storedRecord, incomingRecord),
      revisionIds: union(winner.revisionIds, otherRecord.revisionIds),
    },
    conflictCopy: loser && !isTombstone(loser) ? createConflictCopy(loser) : null,
  };
}
