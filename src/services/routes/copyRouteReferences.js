import { omitBy } from 'es-toolkit';

import { getRecordType, remapRecordIds } from '../../../core/sync/recordTypes.js';
import { canEditAtom } from '../../state/accessAtoms.js';
import { visibleRecordsAtoms } from '../../state/selectors.js';

/**
 * Makes what users decided about a route in other records, such as leaving it out of its line, hold
 * for the same route under a new id. `newRouteIds` maps the old ids to the new ones. Idempotent.
 */
export async function copyRouteReferences({ store, records }, newRouteIds) {
  if (newRouteIds.size === 0) return;

  function update(record) {
    const maps = getRecordType(record).declaration.collections.filter(({ remapKey }) => remapKey);
    if (maps.length === 0) return record;
    const remappedRecord = remapRecordIds(record, (id) => newRouteIds.get(id) ?? id);
    // A key with a history has been set, and perhaps removed again by a later edit.
    const pickNewEntries = (name) =>
      omitBy(
        remappedRecord[name],
        (_, key) => key in record[name] || `${name}/${key}` in record.fieldHistories
      );
    const changes = maps
      .filter(({ name }) => Object.keys(pickNewEntries(name)).length > 0)
      .map(({ name }) => [name, { ...pickNewEntries(name), ...record[name] }]);
    return changes.length > 0 ? { ...record, ...Object.fromEntries(changes) } : record;
  }

  const edits = Object.values(visibleRecordsAtoms)
    .flatMap((visibleRecordsAtom) => [...store.get(visibleRecordsAtom).values()])
    .filter((record) => store.get(canEditAtom)(record) && update(record) !== record)
    .map(({ type, id }) => ({ type, id, update }));
  // Forced, because the routes are stored already, and their caller must not report a failure.
  await records.updateRecords(edits, { isForced: true });
}
