import { compact } from 'es-toolkit';
import { useAtomValue } from 'jotai';

import { describeUploadError } from '../../../core/accounts/describeAccountError.js';
import { isOnlineAtom } from '../../state/atoms.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useServices } from '../hooks/useServices.js';

/** Returns the user's text for the last error and the next attempt of an upload `job`, or null. */
export function useUploadJobText(job) {
  const isOnline = useAtomValue(isOnlineAtom);
  const { formatShortTime } = useFormatters();
  const { device } = useServices();
  if (!job) return null;
  const { lastError, nextAttemptAt } = job;

  function describeNextAttempt() {
    if (nextAttemptAt === null) return null;
    if (!isOnline) return 'Uploads when you are back online.';
    if (!lastError || nextAttemptAt === 0) return 'Uploading…';
    return `Next attempt at ${formatShortTime(nextAttemptAt, device.getTimeZone().utcOffsetMinutes)}.`;
  }

  return compact([lastError && describeUploadError(lastError), describeNextAttempt()]).join(' ');
}
