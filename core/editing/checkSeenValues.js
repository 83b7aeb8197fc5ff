import { intersection } from 'es-toolkit';

import { AppError } from '../AppError.js';
import { diffFields } from '../records/fieldPaths.js';
import { getRecordType } from '../sync/recordTypes.js';

/**
 * Throws AppError EDIT_CONFLICT if `editedRecord`, or null for all values, replaces a value of
 * `record` that differs from `seenRecord`, the version that the user was looking at.
 */
export function checkSeenValues(seenRecord, record, editedRecord) {
  if (seenRecord.revisionIds === record.revisionIds) return;
  const { declaration } = getRecordType(record);
  const listPaths = (other) => diffFields(declaration, record, other).map(({ path }) => path);
  const unseenPaths = listPaths(seenRecord);
  const [path] = editedRecord ? intersection(unseenPaths, listPaths(editedRecord)) : unseenPaths;
  if (path) {
    throw new AppError('EDIT_CONFLICT', `${path} of record ${record.id} differs from seenRecord`);
  }
}
