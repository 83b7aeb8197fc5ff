import { Mutex } from 'async-mutex';
import { without } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { checkSeenValues } from '../../../core/editing/checkSeenValues.js';
import { revertChange } from '../../../core/editing/revertChange.js';
import { diffFields } from '../../../core/records/fieldPaths.js';
import { getRecordType } from '../../../core/sync/recordTypes.js';
import { accountAtom } from '../../state/atoms.js';
import { editHistoryAtom } from '../../state/editingAtoms.js';

const MAX_HISTORY_LENGTH = 200;
// After one of these, repeating the undo cannot succeed.
const FINAL_ERROR_CODES = ['UNDO_CONFLICT', 'ROUTE_NOT_FOUND', 'RECORD_EXISTS'];

const userIdAtom = atom((get) => get(accountAtom)?.userId);

const isEdited = (previousRecord, record) =>
  record === null ||
  diffFields(getRecordType(record).declaration, previousRecord, record).length > 0;

/** Stores a user's edits of records of any type, and undoes them. */
export function createEditHistory({ store, records }) {
  const mutex = new Mutex();
  // Two accounts' records may have one id, and nobody undoes another person's edit.
  store.sub(userIdAtom, () => store.set(editHistoryAtom, []));

  /**
   * Stores all of `updates` or none. Resolves to the edit, `details` with its `changes`, or to null
   * if no authored field changed. An update is { type, id, update, keepsOwner } as for
   * records.updateRecords, with these optional fields:
   * - seenRecord: the version on the screen, for checkSeenValues.
   * - restore(deletedRecord): required if `update` deletes; returns the record that an undo adds.
   */
  const applyEdit = (details, updates) =>
    mutex.runExclusive(async () => {
      const changes = [];
      const trackUpdate = ({ type, id, update, keepsOwner, seenRecord, restore }) => ({
        type,
        id,
        keepsOwner,
        update(previousRecord) {
          const editedRecord = update(previousRecord);
          if (seenRecord) checkSeenValues(seenRecord, previousRecord, editedRecord);
          const record = isEdited(previousRecord, editedRecord) ? editedRecord : previousRecord;
          changes.push({ type, id, keepsOwner, previousRecord, record, restore });
          return record;
        },
      });
      await records.updateRecords(updates.map(trackUpdate));
      if (changes.every(({ previousRecord, record }) => record === previousRecord)) return null;
      const edit = { ...details, changes };
      store.set(editHistoryAtom, (edits) => [...edits, edit].slice(-MAX_HISTORY_LENGTH));
      return edit;
    });

  /**
   * Reverts all of `edit` as new revisions, or throws AppError UNDO_CONFLICT and reverts nothing.
   * Resolves to false if the edit is no longer in the history. `adjustRecord(latestRecord,
   * revertedRecord)` returns the record to store.
   */
  const undoEdit = (edit, adjustRecord = (_latestRecord, revertedRecord) => revertedRecord) =>
    mutex.runExclusive(async () => {
      if (!store.get(editHistoryAtom).includes(edit)) return false;
      const removeEdit = () => store.set(editHistoryAtom, (edits) => without(edits, edit));
      const updates = edit.changes.map((change) => {
        const { type, id, keepsOwner, previousRecord, record, restore } = change;
        if (record === null) return { record: restore(previousRecord) };
        const update = (latest) => adjustRecord(latest, revertChange(latest, change));
        return { type, id, update, keepsOwner };
      });
      try {
        await records.updateRecords(updates.reverse(), { isUndo: true });
      } catch (error) {
        if (FINAL_ERROR_CODES.includes(error.code)) removeEdit();
        throw error;
      }
      removeEdit();
      return true;
    });

  return { applyEdit, undoEdit };
}
