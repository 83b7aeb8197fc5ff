import { sortBy } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { visibleRecordsAtoms } from './selectors.js';
import { isSyncable } from '../../core/sync/localFlags.js';

/** The records that a backup holds: the visible, complete ones, with conflict copies last. */
export const backupRecordsAtom = atom((get) => {
  const records = Object.values(visibleRecordsAtoms).flatMap((visibleRecordsAtom) => [
    ...get(visibleRecordsAtom).values(),
  ]);
  return sortBy(records.filter(isSyncable), [(record) => Boolean(record.conflictOfRouteId)]);
});
