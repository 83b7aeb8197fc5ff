import { pick } from 'es-toolkit';

import { combineFields, getItemPath } from '../records/fieldPaths.js';
import { getRecordType } from '../sync/recordTypes.js';

/**
 * Returns `record` with the value that `sourceRecord` has at each of `paths`, and with what was
 * derived from those values. An item's presence path stands for all of its fields.
 */
export function copyPaths(record, sourceRecord, paths) {
  const { declaration, mergeDerivedFields } = getRecordType(record);
  const source = { ...sourceRecord, ...pick(record, declaration.derivedFields) };
  const pathSet = new Set(paths);
  const getSource = (path) =>
    pathSet.has(path) || pathSet.has(getItemPath(declaration, path)) ? source : record;
  const fields = combineFields(declaration, [record, source], getSource);
  return mergeDerivedFields({ ...record, ...fields }, record, source);
}
