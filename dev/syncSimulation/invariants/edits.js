// No lost edit, no false conflict, no resurrection, and the validity of merged routes.
import { isEqual, partition, uniq, uniqBy } from 'es-toolkit';
import assert from 'node:assert';

import { getTrimRange } from '../../../core/route/routeRecord.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { getDeletionToken, getUserValues, isUserPath, listTokens } from '../createJournal.js';

// Edits and undos of these paths can make a merge invalid, and so conflict with each other.
const CONSTRAINED_PATTERNS = [/\/times$/, /^trim/];

const isWithin = (path, outerPath) => `${path}/`.startsWith(`${outerPath}/`);
const isStopPresence = (path) => /^stops\/[^/]+$/.test(path);
const hasSeen = ({ seenRevisionIds }, write) => seenRevisionIds.includes(write.revisionId);
const areConcurrent = (first, second) =>
  first.revisionId !== second.revisionId && !hasSeen(first, second) && !hasSeen(second, first);

const listWrites = ({ writes }, { revisionIds }) =>
  writes.filter(({ revisionId }) => revisionIds.includes(revisionId));

/** Returns the writes of `record` without the undos, and without the edits that stay undone. */
function listStandingWrites(journal, record) {
  const [undos, edits] = partition(listWrites(journal, record), ({ isUndo }) => isUndo);
  const isUndone = ({ undoRevisionIds }) =>
    undoRevisionIds?.some((id) => record.revisionIds.includes(id));
  // Another device can bring the value back, by an undo of its own.
  const isRestored = (edit) =>
    undos.some(
      (undo) =>
        undo.path === edit.path &&
        isEqual(undo.value, edit.value) &&
        hasSeen(undo, edit) &&
        !undos.some(
          (other) => edit.undoRevisionIds.includes(other.revisionId) && hasSeen(other, undo)
        )
    );
  return edits.filter((edit) => !isUndone(edit) || isRestored(edit));
}

function checkConcurrentWrites(journal, record, path) {
  const pattern = CONSTRAINED_PATTERNS.find((candidate) => candidate.test(path));
  const writes = pattern
    ? listWrites(journal, record).filter((write) => pattern.test(write.path))
    : listStandingWrites(journal, record).filter((write) => isWithin(write.path, path));
  const hasConcurrentEdits = writes.some((first) =>
    writes.some((second) => areConcurrent(first, second))
  );
  assert(hasConcurrentEdits, `No false conflict: ${path} of ${record.id} has no concurrent edits`);
}

function checkCopy(journal, copy) {
  for (const path of copy.conflictPaths ?? []) checkConcurrentWrites(journal, copy, path);
  const hasUnseenWrite = (deletion) =>
    deletion.rawTrackId === copy.rawTrackId &&
    listStandingWrites(journal, copy).some((write) => !hasSeen(deletion, write));
  const hasConcurrentEdits = copy.conflictPaths || journal.deletions.some(hasUnseenWrite);
  assert(
    hasConcurrentEdits,
    `No false conflict: ${copy.id} holds no edit that a deletion had not seen`
  );
}

/** Checks each conflict copy and each alternative among `records` when it first appears. */
export function checkNewConflicts(journal, records) {
  for (const record of records) {
    if (record.conflictOfRouteId && !journal.conflictCopies.has(record.id)) {
      journal.conflictCopies.set(record.id, record);
      checkCopy(journal, record);
    }
    for (const { path, revisionId } of record.alternatives ?? []) {
      if (!isUserPath(path) || journal.alternativeKeys.has(`${revisionId}/${path}`)) continue;
      journal.alternativeKeys.add(`${revisionId}/${path}`);
      checkConcurrentWrites(journal, record, path);
    }
  }
}

const listConflictPaths = ({ conflictCopies }, { rawTrackId }) =>
  [...conflictCopies.values()].flatMap(
    (copy) => (copy.rawTrackId === rawTrackId && copy.conflictPaths) || []
  );

/** A path that was in no conflict holds the value of a write that no other write has seen. */
function checkLastWrites(journal, record) {
  const writes = listWrites(journal, record);
  const values = getUserValues(record);
  const conflictPaths = listConflictPaths(journal, record);
  for (const path of uniq(writes.map((write) => write.path))) {
    const isCopyName = path === 'name' && 'conflict' in record.fieldHistories;
    if (isCopyName || conflictPaths.some((other) => isWithin(path, other))) continue;
    const pathWrites = writes.filter((write) => isWithin(write.path, path));
    const lastValues = pathWrites
      .filter((write) => !pathWrites.some((other) => hasSeen(other, write)))
      .map(({ value }) => (isStopPresence(path) && value !== undefined ? true : value));
    // Whether a stop was rightly removed or kept is checked at its presence path.
    const isStopField = path.startsWith('stops/') && !isStopPresence(path);
    if (isStopField && [...lastValues, values.get(path)].includes(undefined)) continue;
    const isHeld = lastValues.some((value) => isEqual(value, values.get(path)));
    assert(isHeld, `No lost edit: ${path} of ${record.id} holds none of its last values`);
  }
}

function checkNoDuplicateStop({ id, stops }) {
  const dwellStops = stops.filter(
    ({ positionSource, arrivalTime }) => positionSource === 'DWELL' && arrivalTime
  );
  const isUnique =
    uniqBy(dwellStops, ({ arrivalTime }) => arrivalTime).length === dwellStops.length;
  assert(isUnique, `Validity: ${id} holds one accepted suggestion twice`);
}

/** Only a user's choice in a conflict may reorder stops that were never deleted. */
function checkValidRoute(journal, route) {
  const [startTime, endTime] = getTrimRange(route);
  assert(startTime < endTime, `Validity: the trim range of ${route.id} is empty`);
  if (listConflictPaths(journal, route).some((path) => path.endsWith('/times'))) return;
  const writtenPaths = listWrites(journal, route).map(({ path }) => path);
  const stopIds = route.stops
    .map(({ id }) => id)
    .filter((id) => !writtenPaths.includes(`stops/${id}`));
  assert(
    isEqual(stopIds, [...stopIds].sort()),
    `Validity: a merge reordered the stops of ${route.id}`
  );
}

function checkDeletions({ journal, listServerRecords }) {
  for (const route of journal.deletions) {
    if (journal.discardedTokens.has(getDeletionToken(route))) continue;
    const record = listServerRecords(route.local.ownerId).find(({ id }) => id === route.id);
    assert(!record || isTombstone(record), `No resurrection: route ${route.id} is live`);
  }
}

/** Checks the outcome of every saved change, once all accounts have converged. */
export function checkEdits(simulation) {
  const { userIds, journal, listServerRecords } = simulation;
  const records = userIds.flatMap(listServerRecords).filter((record) => !isTombstone(record));
  const tokens = new Set([...records.flatMap(listTokens), ...journal.discardedTokens]);
  for (const token of journal.tokenOwnerIds.keys()) {
    assert(tokens.has(token), `No lost edit: ${token} is in no record`);
  }
  for (const record of records) {
    checkLastWrites(journal, record);
    if (record.type !== 'ROUTE') continue;
    checkNoDuplicateStop(record);
    checkValidRoute(journal, record);
  }
  checkDeletions(simulation);
}
