import { isEqual } from 'es-toolkit';

import { copyPaths } from './copyPaths.js';
import { AppError } from '../AppError.js';
import { diffFields, flattenFields } from '../records/fieldPaths.js';
import { getRecordType } from '../sync/recordTypes.js';

/**
 * Returns `latestRecord` without the change from `previousRecord` to `record`, keeping every other
 * change. Throws AppError UNDO_CONFLICT if a changed field has taken a third value since, or if the
 * result would be invalid.
 */
export function revertChange(latestRecord, { previousRecord, record }) {
  const { declaration, constraints, isComplete } = getRecordType(record);
  const createError = (cause) => new AppError('UNDO_CONFLICT', `Record ${record.id}: ${cause}`);
  // Finishing a route resolves positions and dwells, which earlier values would erase.
  if (isComplete(latestRecord) !== isComplete(record)) throw createError('it has been completed');

  const values = flattenFields(declaration, latestRecord);
  const changes = diffFields(declaration, previousRecord, record).filter(
    ({ path, previousValue }) => !isEqual(values.get(path), previousValue)
  );
  if (changes.length === 0) return latestRecord;
  const replacedChange = changes.find(({ path, value }) => !isEqual(values.get(path), value));
  if (replacedChange) throw createError(`${replacedChange.path} has changed again`);

  const paths = changes.map(({ path }) => path);
  const result = copyPaths(latestRecord, previousRecord, paths);
  if (
    !constraints.every(({ isSatisfied }) => isSatisfied(result, [latestRecord, previousRecord]))
  ) {
    throw createError('the previous values violate a constraint');
  }
  return result;
}
