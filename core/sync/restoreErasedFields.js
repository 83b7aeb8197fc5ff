import { isEqual } from 'es-toolkit';

import { hasUnseenEdit } from './mergeFields.js';
import { flattenFields } from '../records/fieldPaths.js';

/**
 * Returns `plan`, from planFieldMerge of the two `records`. If one was erased without sight of an
 * edit in the other, the other supplies every erased path: without its anchor or lineKey, the edit
 * would belong to no stop or line.
 */
export function restoreErasedFields({ declaration, isErased }, plan, records) {
  const erasedRecord = records.find(isErased);
  const editedRecord = records.find((record) => !isErased(record));
  if (!erasedRecord || !editedRecord || !hasUnseenEdit(declaration, editedRecord, erasedRecord)) {
    return plan;
  }
  const [values, defaults] = [erasedRecord, declaration.defaults].map((fields) =>
    flattenFields(declaration, fields)
  );
  const sources = [...plan.sources].map(([path, source]) => [
    path,
    isEqual(values.get(path), defaults.get(path)) ? editedRecord : source,
  ]);
  return { ...plan, sources: new Map(sources) };
}
