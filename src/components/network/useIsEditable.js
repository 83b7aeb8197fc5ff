import { listSourceRecords } from '../../../core/network/queries.js';
import { useCanEdit } from '../hooks/useCanEdit.js';

/** A line or shared stop is editable only if its records and all of its runs are. */
export const useIsEditable = (network, item) =>
  listSourceRecords(network, item).every(useCanEdit());
