import { createUploader } from './createUploader.js';
import { isUploadable, isUploadCurrent } from '../../../core/accounts/uploadStatus.js';
import { mergeUploadResults } from '../../../core/route/uploadResult.js';
import { MINUTE_MS } from '../../../core/units.js';
import { timetableLinkAtom } from '../../state/accountAtoms.js';
import { missingTrackCountAtom } from '../../state/atoms.js';
import { sharedStopHashesAtom } from '../../state/uploadAtoms.js';

const BACKOFF_MINUTES = [1, 5, 30, 120];
const MAX_ATTEMPT_COUNT = 10;
const PERMANENT_ERROR_CODES = [
  'BACKEND_NOT_CONFIGURED',
  'INVALID_REQUEST',
  'OPERATOR_REQUIRED',
  'REQUEST_TOO_LARGE',
  'SCHEDULER_NOT_CONFIGURED',
  'UPLOAD_CONTESTED',
  'UPLOAD_REFUSED',
];

const isTemporary = ({ code }) => !PERMANENT_ERROR_CODES.includes(code);

function getRetryDelayMs(error, attemptCount) {
  if (attemptCount >= MAX_ATTEMPT_COUNT || !isTemporary(error)) return null;
  return BACKOFF_MINUTES[Math.min(attemptCount, BACKOFF_MINUTES.length) - 1] * MINUTE_MS;
}

/** The job kind that sends each finished route to the linked timetable account. */
export function createUploadJobKind(services) {
  const { store, database } = services;
  const uploadRoute = createUploader(services, isDue);

  function isDue(route) {
    const link = store.get(timetableLinkAtom);
    return (
      route.local.ownerId === link?.userId &&
      isUploadable(route) &&
      database.hasTracks(route) &&
      !isUploadCurrent(
        route,
        link.timetableAccountId,
        store.get(sharedStopHashesAtom).get(route.id)
      )
    );
  }

  return {
    kind: 'UPLOAD',
    dependencyAtoms: [timetableLinkAtom, missingTrackCountAtom, sharedStopHashesAtom],
    getRetryDelayMs,
    isRevivable: isTemporary,

    // An edit resets the attempts. Late names and snapping do not, and go with the next attempt.
    getInputKey: (route) =>
      isDue(route)
        ? `${store.get(timetableLinkAtom).timetableAccountId}:${route.revisionIds[0]}`
        : null,

    async runJob({ id, local }, saveResult) {
      const result = await uploadRoute(id);
      if (!result) return;
      await saveResult((route) =>
        route.local.ownerId === local.ownerId
          ? { ...route, ...mergeUploadResults(route, result) }
          : route
      );
    },
  };
}
