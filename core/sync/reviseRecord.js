import { isEqual } from 'es-toolkit';

import { removeSettledAlternatives } from './fieldConflicts.js';
import { getRecordType } from './recordTypes.js';
import { addRevision, startHistory } from './revisions.js';
import { diffFields } from '../records/fieldPaths.js';

/**
 * Returns `record`, a change of `previousRecord`, with `revision` added if the change completes it,
 * edits an authored field or resolves a conflict. `revision` is as addRevision takes it.
 */
export function reviseRecord(previousRecord, record, revision) {
  const { declaration, isComplete } = getRecordType(previousRecord);
  if (!isComplete(record)) return { ...record, updatedAt: revision.updatedAt };
  if (!isComplete(previousRecord)) {
    return startHistory(record, revision, previousRecord.revisionIds);
  }
  const isEdited =
    diffFields(declaration, previousRecord, record).length > 0 ||
    !isEqual(previousRecord.alternatives, record.alternatives);
  if (!isEdited) return record;
  return addRevision(declaration, previousRecord, removeSettledAlternatives(record), revision);
}
