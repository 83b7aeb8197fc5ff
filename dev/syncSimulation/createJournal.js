// What the users did and saw. The invariants are judged by this, and not by the field histories.
import { difference, maxBy } from 'es-toolkit';

import { memoizeWeakly } from '../../core/memoizeWeakly.js';
import { diffFields, flattenFields } from '../../core/records/fieldPaths.js';
import { getRecordType } from '../../core/sync/recordTypes.js';
import { isTombstone } from '../../core/sync/revisions.js';

const TOKEN_PATTERN = /<e\d+>/g;
// The paths that the actions write on a user's behalf, as opposed to those that the app maintains.
const USER_PATH_PATTERN =
  /^(name|service|trim|dismissed|stops|manualName|notes|headsigns|agencyName)/;

export const isUserPath = (path) => USER_PATH_PATTERN.test(path);

export const findTokens = (value) => JSON.stringify(value ?? null).match(TOKEN_PATTERN) ?? [];

/** Returns a Map from each path of a live `record` that users write to its value. */
export const getUserValues = memoizeWeakly((record) => {
  const values = flattenFields(getRecordType(record).declaration, record);
  return new Map([...values].filter(([path]) => isUserPath(path)));
});

export const getDeletionToken = ({ id }) => `deletion of ${id}`;

/** Every typed text is a unique token, so a record shows which edits it holds. */
export const listTokens = memoizeWeakly((record) => {
  if (isTombstone(record)) return [getDeletionToken(record)];
  const alternatives = record.alternatives?.filter(({ path }) => isUserPath(path));
  return findTokens([[...getUserValues(record).values()], alternatives]);
});

export function createJournal(log) {
  let tokenCount = 0;

  /** Adds a write for each path that differs between two versions of a record. */
  function addWrites(previousRecord, record, isUndo) {
    const [revisionId, ...seenRevisionIds] = record.revisionIds;
    if (isTombstone(record)) {
      journal.deletions.push({ ...previousRecord, seenRevisionIds });
      return [];
    }
    const { declaration } = getRecordType(record);
    const writes = diffFields(declaration, previousRecord ?? declaration.defaults, record)
      .filter(({ path }) => isUserPath(path))
      .map((change) => ({ ...change, revisionId, seenRevisionIds, isUndo }));
    for (const { path, value } of writes) {
      log(`  ${record.id} ${revisionId}: ${path} = ${JSON.stringify(value)}`);
    }
    journal.writes.push(...writes);
    return writes;
  }

  const journal = {
    createToken: () => `<e${++tokenCount}>`,

    /** Each is { path, previousValue, value, revisionId, seenRevisionIds, isUndo, undoRevisionIds }. */
    writes: [],
    /** The routes that users deleted, each with its seenRevisionIds. */
    deletions: [],
    /** Maps each saved token to the owner that its record had then, which may be null. */
    tokenOwnerIds: new Map(),
    /** Tokens that a user removed while seeing them, or whose last copy a fault destroyed. */
    discardedTokens: new Set(),
    /** Holds `${userId}/${rawTrackId}` for each route that a user gave to an account. */
    consents: new Set(),
    deletedUserIds: new Set(),
    /** Maps the id of each conflict copy that has existed to its first version. */
    conflictCopies: new Map(),
    /** Holds `${revisionId}/${path}` for each alternative that has existed. */
    alternativeKeys: new Set(),

    discardTokens(tokens) {
      for (const token of tokens) journal.discardedTokens.add(token);
    },

    /**
     * Runs `save`, a user's action on `device`, and returns { result, writes }. It may remove the
     * `seenTokens`, or by default any token, since the user then sees the stored records.
     */
    async recordAction(device, save, { seenTokens, isUndo = false } = {}) {
      const previousRecords = device.listRecords();
      const result = await save();
      const records = device.listRecords();
      const changedRecords = difference(records, previousRecords);
      const writes = changedRecords.flatMap((record) => {
        // Another owner's record with this id can be an earlier ancestor.
        const ancestors = previousRecords.filter(
          ({ id, revisionIds }) => id === record.id && record.revisionIds.includes(revisionIds[0])
        );
        const previousRecord = maxBy(ancestors, ({ revisionIds }) => revisionIds.length);
        const isEdit = previousRecord
          ? previousRecord.revisionIds[0] !== record.revisionIds[0]
          : record.type !== 'ROUTE';
        return isEdit ? addWrites(previousRecord, record, isUndo) : [];
      });

      const previousTokens = [
        ...difference(previousRecords, records).flatMap(listTokens),
        ...findTokens(writes.map(({ previousValue }) => previousValue)),
      ];
      for (const record of changedRecords) {
        for (const token of findTokens(listTokens(record))) {
          if (!journal.tokenOwnerIds.has(token)) {
            journal.tokenOwnerIds.set(token, record.local.ownerId);
          }
        }
      }
      journal.discardTokens(
        seenTokens ?? difference(previousTokens, changedRecords.flatMap(listTokens))
      );
      return { result, writes };
    },
  };
  return journal;
}
