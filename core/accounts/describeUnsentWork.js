import { compact } from 'es-toolkit';

import { formatCount } from '../text/formatQuantity.js';

/** Returns the unsent work in a result of countRecordsBySyncState as a list, or null. */
export function describeUnsentWork({ unsentRouteCount, unsentDeletionCount, unsentOtherCount }) {
  const parts = compact([
    unsentRouteCount && formatCount(unsentRouteCount, 'new or changed route'),
    unsentDeletionCount && formatCount(unsentDeletionCount, 'deletion'),
    unsentOtherCount && `${formatCount(unsentOtherCount, 'change')} to lines, stops or the agency`,
  ]);
  if (parts.length === 0) return null;
  return compact([parts.slice(0, -1).join(', '), parts.at(-1)]).join(' and ');
}
