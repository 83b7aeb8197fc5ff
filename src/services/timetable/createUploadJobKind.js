import { atom } from 'jotai/vanilla';

import { isUploadable, isUploadCurrent } from '../../../core/accounts/uploadStatus.js';
import { computeContentHash } from '../../../core/sync/computeContentHash.js';
import { omitLocalFields } from '../../../core/sync/recordSchema.js';
import { MINUTE_MS } from '../../../core/units.js';
import { timetableLinkAtom, unconfirmedRouteIdsAtom } from '../../state/accountAtoms.js';
import { hasTracksAtom, routesAtom } from '../../state/selectors.js';

const BACKOFF_MINUTES = [1, 5, 30, 120];
const MAX_ATTEMPT_COUNT = 10;
const PERMANENT_ERROR_CODES = [
  'BACKEND_NOT_CONFIGURED',
  'INVALID_REQUEST',
  'OPERATOR_REQUIRED',
  'REQUEST_TOO_LARGE',
  'SCHEDULER_NOT_CONFIGURED',
  'UPLOAD_REFUSED',
];

function getRetryDelayMs(error, attempts) {
  if (attempts >= MAX_ATTEMPT_COUNT || PERMANENT_ERROR_CODES.includes(error.code)) return null;
  return BACKOFF_MINUTES[Math.min(attempts, BACKOFF_MINUTES.length) - 1] * MINUTE_MS;
}

/** The job kind that sends each finished route to the linked timetable account. */
export function createUploadJobKind({ store, database, routes, sync, timetable, callFunction }) {
  const incompleteRouteCountAtom = atom(
    (get) => get(routesAtom).filter((route) => !get(hasTracksAtom)(route)).length
  );

  function getInputKey(route) {
    const isLinked = route.local.ownerId === store.get(timetableLinkAtom)?.userId;
    if (!isLinked || !isUploadable(route) || !database.hasTracks(route)) {
      return null;
    }
    const isUnconfirmed = store.get(unconfirmedRouteIdsAtom).includes(route.id);
    if (isUploadCurrent(route) && !isUnconfirmed) return null;
    // An edit resets the attempts. Late names and snapping do not, and go with the next attempt.
    return route.revisionIds[0];
  }

  async function sendRoute(route, userId) {
    const encodedTrack = await database.runExclusive((transaction) =>
      transaction.readEncodedTrack(route.snappedTrackId ?? route.rawTrackId)
    );
    try {
      const record = omitLocalFields(route);
      return await callFunction('uploadRoute', { userId, record, encodedTrack });
    } catch (error) {
      if (error.code === 'ACCOUNT_DELETED') await sync.releaseDeletedAccount(userId);
      throw error;
    }
  }

  async function run(route) {
    const { userId } = store.get(timetableLinkAtom);
    if (route.remoteId !== null) await timetable.setUploadUnconfirmed(route.id, true);
    const { remoteId } = await sendRoute(route, userId);
    const uploadedContentHash = computeContentHash(route);
    await routes.updateRoute(route.id, (latestRoute) =>
      latestRoute.local.ownerId === userId
        ? {
            ...latestRoute,
            remoteId,
            uploadedContentHash,
            uploadedVersion: latestRoute.uploadedVersion + 1,
          }
        : latestRoute
    );
    await timetable.setUploadUnconfirmed(route.id, false);
  }

  return {
    kind: 'UPLOAD',
    dependencyAtoms: [timetableLinkAtom, unconfirmedRouteIdsAtom, incompleteRouteCountAtom],
    getInputKey,
    run,
    getRetryDelayMs,
  };
}
