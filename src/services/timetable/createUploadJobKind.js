import { atom } from 'jotai/vanilla';

import { isUploadable, isUploadCurrent } from '../../../core/accounts/uploadStatus.js';
import { computeContentHash } from '../../../core/sync/computeContentHash.js';
import { omitLocalFields } from '../../../core/sync/recordSchema.js';
import { mergeUploadResults } from '../../../core/timetable/uploadResult.js';
import { MINUTE_MS } from '../../../core/units.js';
import { timetableLinkAtom } from '../../state/accountAtoms.js';
import { hasTracksAtom, routesAtom } from '../../state/selectors.js';

const BACKOFF_MINUTES = [1, 5, 30, 120];
const MAX_ATTEMPT_COUNT = 10;
const MAX_STALE_RESPONSE_COUNT = 2;
const PERMANENT_ERROR_CODES = [
  'BACKEND_NOT_CONFIGURED',
  'INVALID_REQUEST',
  'OPERATOR_REQUIRED',
  'REQUEST_TOO_LARGE',
  'SCHEDULER_NOT_CONFIGURED',
  'UPLOAD_REFUSED',
];

const isTemporary = ({ code }) => !PERMANENT_ERROR_CODES.includes(code);

function getRetryDelayMs(error, attemptCount) {
  if (attemptCount >= MAX_ATTEMPT_COUNT || !isTemporary(error)) return null;
  return BACKOFF_MINUTES[Math.min(attemptCount, BACKOFF_MINUTES.length) - 1] * MINUTE_MS;
}

/** Returns `route` with an upload result that vouches for no content at `version` or before. */
function withdrawResult(route, version) {
  const uploadedVersion = Math.max(version, route.uploadedVersion);
  const isWithdrawn =
    route.uploadedContentHash === null && uploadedVersion === route.uploadedVersion;
  return isWithdrawn ? route : { ...route, uploadedVersion, uploadedContentHash: null };
}

/** The job kind that sends each finished route to the linked timetable account. */
export function createUploadJobKind({ store, database, routes, sync, timetable, callFunction }) {
  const incompleteRouteCountAtom = atom(
    (get) => get(routesAtom).filter((route) => !get(hasTracksAtom)(route)).length
  );

  function getInputKey(route) {
    const link = store.get(timetableLinkAtom);
    const isDue =
      route.local.ownerId === link?.userId &&
      isUploadable(route) &&
      database.hasTracks(route) &&
      !isUploadCurrent(route, link.timetableAccountId);
    // An edit resets the attempts. Late names and snapping do not, and go with the next attempt.
    return isDue ? `${link.timetableAccountId}:${route.revisionIds[0]}` : null;
  }

  /** Returns the upload result for `route`. */
  async function sendRoute(route) {
    const userId = route.local.ownerId;
    const encodedTrack = await database.runExclusive((transaction) =>
      transaction.readEncodedTrack(route.snappedTrackId ?? route.rawTrackId)
    );
    const contentHash = computeContentHash(route);
    const request = { userId, record: omitLocalFields(route), contentHash, encodedTrack };
    try {
      const { remoteId, version, timetableAccount } = await callFunction('uploadRoute', request);
      await timetable.updateTimetableAccount(userId, timetableAccount);
      return {
        remoteId,
        uploadedAccountId: timetableAccount.id,
        uploadedVersion: version,
        uploadedContentHash: contentHash,
      };
    } catch (error) {
      if (error.code === 'ACCOUNT_DELETED') await sync.releaseDeletedAccount(userId);
      throw error;
    }
  }

  /**
   * Returns the upload result, or null if none is due any more. The last result is withdrawn first,
   * because the request may replace its content and then lose the reply.
   */
  async function uploadLatestRoute(routeId, seenVersion = 0, staleCount = 0) {
    const route = await routes.updateRoute(routeId, (latestRoute) =>
      getInputKey(latestRoute) === null ? latestRoute : withdrawResult(latestRoute, seenVersion)
    );
    if (getInputKey(route) === null || route.uploadedContentHash !== null) return null;
    try {
      return await sendRoute(route);
    } catch (error) {
      if (error.code !== 'UPLOAD_VERSION_STALE' || staleCount === MAX_STALE_RESPONSE_COUNT) {
        throw error;
      }
      return uploadLatestRoute(routeId, error.details.version, staleCount + 1);
    }
  }

  async function run({ id, local }, saveResult) {
    const result = await uploadLatestRoute(id);
    if (!result) return;
    await saveResult((route) =>
      route.local.ownerId === local.ownerId
        ? { ...route, ...mergeUploadResults(route, result) }
        : route
    );
  }

  return {
    kind: 'UPLOAD',
    dependencyAtoms: [timetableLinkAtom, incompleteRouteCountAtom],
    getInputKey,
    run,
    getRetryDelayMs,
    isRevivable: isTemporary,
  };
}
