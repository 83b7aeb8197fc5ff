import { noop, pick } from 'es-toolkit';

import { AGENCY_FIELDS, AGENCY_ID } from '../../../core/records/networkRecords.js';
import { settingsAtom, storedRecordsAtoms } from '../../state/atoms.js';

/**
 * Moves `settings.feedDetails` of format version 1 into the AGENCY record. The setting is removed
 * only once the record is stored, so after a failure the next launch repeats the move.
 */
export function migrateFeedDetails({ store, database, records, settings }) {
  const { feedDetails } = store.get(settingsAtom);

  async function moveFeedDetails() {
    if (store.get(storedRecordsAtoms.AGENCY).length === 0) {
      const fields = pick(feedDetails, Object.keys(AGENCY_FIELDS.fields));
      const assignFields = (agency) => ({ ...agency, ...fields });
      await records.updateRecord('AGENCY', AGENCY_ID, assignFields, { isForced: true });
      await database.flushRecords();
    }
    await settings.updateSettings({ feedDetails: undefined });
  }

  return feedDetails && moveFeedDetails().catch(noop);
}
