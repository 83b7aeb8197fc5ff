import * as v from 'valibot';

import { AppError } from '../../../core/AppError.js';
import { createImportRevision } from '../../../core/sync/importedCopy.js';
import { getDeviceName } from '../../../core/sync/protocol.js';
import { LIVE_RECORD_SCHEMAS, omitLocalFields } from '../../../core/sync/recordSchema.js';
import { getRecordTrackIds, RECORD_TYPES } from '../../../core/sync/recordTypes.js';
import { reviseRecord } from '../../../core/sync/reviseRecord.js';
import {
  createRootRecord,
  createTombstone,
  REVISION_ID_LENGTH,
  startHistory,
} from '../../../core/sync/revisions.js';
import { canEditAtom } from '../../state/accessAtoms.js';
import { accountAtom } from '../../state/atoms.js';
import { unfinishedRouteAtom, visibleRecordsAtoms } from '../../state/selectors.js';

const hasDeterministicIds = (type) => !RECORD_TYPES[type].createConflictCopy;

function validateRecord(record) {
  const { issues } = v.safeParse(LIVE_RECORD_SCHEMAS[record.type], omitLocalFields(record));
  if (!issues) return;
  const field = v.getDotPath(issues[0]);
  const message = `${field} of ${record.type} ${record.id} is invalid: ${issues[0].message}`;
  throw new AppError('RECORD_INVALID', message, { field });
}

/** Applies local changes to records of any type, maintaining their revisions and dirty flags. */
export function createRecordService({ store, database, clock, createId, device }) {
  const getUserId = () => store.get(accountAtom)?.userId ?? null;
  const createLocalFields = () => ({ ownerId: getUserId(), isDirty: true });

  // The last 12 characters of a version 4 UUID are all random.
  const createRevision = (isUndo = false) => ({
    id: createId().slice(-REVISION_ID_LENGTH),
    deviceName: getDeviceName(device),
    updatedAt: clock.now(),
    isUndo,
  });

  /** Returns `content`, such as a result of createRoute, as a record that is ready to store. */
  function createRecord(content, { isImportedCopy = false } = {}) {
    const revision = createRevision();
    return {
      ...startHistory(content, isImportedCopy ? createImportRevision(revision, content) : revision),
      local: { ...createLocalFields(), ...(isImportedCopy && { isRestored: true }) },
    };
  }

  const applyAddition = ({ content, record }) =>
    content ? createRecord(content) : { ...record, local: createLocalFields() };

  /** A record with a deterministic id has its defaults until it is first edited. */
  function getRecord(type, id) {
    const record = store.get(visibleRecordsAtoms[type]).get(id);
    if (record) return record;
    if (!hasDeterministicIds(type)) {
      throw new AppError(`${type}_NOT_FOUND`, `No visible ${type} record has id ${id}`);
    }
    const rootRecord = createRootRecord(RECORD_TYPES[type].declaration, type, id);
    return { ...rootRecord, local: createLocalFields() };
  }

  function checkAccess(record) {
    if (store.get(canEditAtom)(record)) return;
    throw new AppError('SIGN_IN_REQUIRED', `The owner of record ${record.id} is signed out`);
  }

  function checkEditable(record) {
    checkAccess(record);
    if (!getRecordTrackIds(record).every(database.hasTrack)) {
      throw new AppError('TRACK_MISSING', `Record ${record.id} references an absent track`);
    }
  }

  /** Returns the record to store for `update(previous)`, or `previous` if there is none. */
  function applyUpdate(previous, { update, keepsOwner }, isUndo) {
    const content = update(previous);
    if (content === previous) return previous;
    const local = { ...previous.local, isDirty: true };
    if (content === null) {
      checkAccess(previous);
      return { ...createTombstone(previous, createRevision()), local };
    }

    const revision = createRevision(isUndo);
    const record = { ...reviseRecord(previous, content, revision), local };
    const isEdited = record.revisionIds[0] === revision.id;
    if (isEdited) checkEditable(previous);
    if (!hasDeterministicIds(record.type)) return record;
    if (!isEdited) return previous;
    validateRecord(record);
    if (keepsOwner && !(local.storageKey && local.ownerId)) {
      return { ...record, local: { ...local, ownerId: null } };
    }
    // An edit of an unowned record starts the account's own version, which syncs.
    return local.ownerId === getUserId() ? record : { ...record, local: createLocalFields() };
  }

  /** A recording must not wait for an import, a restore or a download. */
  function runTransaction(edits, operation) {
    const route = store.get(unfinishedRouteAtom);
    const isUrgent = route !== null && edits.every(({ id }) => id === route.id);
    return isUrgent ? database.runUrgent(operation) : database.runExclusive(operation);
  }

  /**
   * Applies `edits` with one write and one publication, and returns the resulting record of each.
   * If one throws, none is stored. An edit is one of:
   * - { type, id, update, tracksById }: stores `update(latestRecord)`, after the new tracks. It
   *   stores nothing if `update` returns its argument, and deletes a route if it returns null.
   *   With `keepsOwner`, a new or unowned record with a deterministic id joins no account.
   * - { content, tracksById }: adds a route.
   * - { record }: adds a route that has its revisions already.
   * `isUndo` makes the changes yield to concurrent edits. `isForced` is that of writeRecords.
   */
  const updateRecords = (edits, { isUndo = false, isForced = false } = {}) =>
    runTransaction(edits, async (transaction) => {
      const changedRecords = new Map();
      const newTracks = {};
      const results = edits.map((edit) => {
        const { type, id, update, tracksById } = edit;
        const previous = update && (changedRecords.get(id) ?? getRecord(type, id));
        const record = update ? applyUpdate(previous, edit, isUndo) : applyAddition(edit);
        if (record !== previous) {
          changedRecords.set(record.id, record);
          Object.assign(newTracks, tracksById);
        }
        return record;
      });
      await transaction.writeTracks(newTracks);
      const records = await transaction.writeRecords([...changedRecords.values()], { isForced });
      const recordsById = new Map(records.map((record) => [record.id, record]));
      return results.map((record) => recordsById.get(record.id) ?? record);
    });

  return {
    createRecord,
    getRecord,
    updateRecords,

    async updateRecord(type, id, update, { tracksById, ...options } = {}) {
      const [record] = await updateRecords([{ type, id, update, tracksById }], options);
      return record;
    },
  };
}
