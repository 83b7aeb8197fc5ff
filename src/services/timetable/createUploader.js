import { compact } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { joinUploadHashes } from '../../../core/accounts/uploadStatus.js';
import { computeContentHash } from '../../../core/sync/computeContentHash.js';
import { omitLocalFields } from '../../../core/sync/recordSchema.js';
import {
  computeSharedStopHash,
  listSharedStopFields,
} from '../../../core/timetable/sharedStopFields.js';
import { syncActivityAtom } from '../../state/syncAtoms.js';
import { createStepRunner } from '../createStepRunner.js';

const MAX_REQUEST_COUNT = 3;
const MAX_EQUAL_UPLOAD_COUNT = 4;

function* hashUpload(network, route) {
  return joinUploadHashes(yield* computeContentHash(route), computeSharedStopHash(network, route));
}

/** Returns `route` with an upload result that vouches for no content at `version` or before. */
function withdrawResult(route, version) {
  if (route.uploadedContentHash === null && version <= route.uploadedVersion) return route;
  const uploadedVersion = Math.max(version, route.uploadedVersion);
  return { ...route, uploadedVersion, uploadedContentHash: null };
}

/** During a pull the network lacks runs, and would give other ids and names than it will after. */
function waitForIdleSync(store) {
  return new Promise((resolve) => {
    const unsubscribe = store.sub(syncActivityAtom, checkActivity);
    function checkActivity() {
      if (store.get(syncActivityAtom).isSyncing) return;
      unsubscribe();
      resolve();
    }
    checkActivity();
  });
}

/**
 * Returns `uploadRoute(routeId)`, which resolves to the upload result, or to null once `isDue(route)`
 * is false. docs/uploads.md explains the protocol.
 */
export function createUploader(services, isDue) {
  const { store, database, routes, sync, timetable, transitNetwork, callFunction } = services;
  const runSteps = createStepRunner(services);
  /** Maps a route id to { contentHash, count } of its last accepted uploads since launch. */
  const lastUploads = new Map();

  function countEqualUploads(routeId, contentHash) {
    const lastUpload = lastUploads.get(routeId);
    return lastUpload?.contentHash === contentHash ? lastUpload.count : 0;
  }

  /** Devices with different runs can disagree on a shared stop for good, so one must give up. */
  async function checkUncontested(routeId) {
    const contentHash = await runSteps(
      hashUpload(await transitNetwork.getNetwork(), routes.getRoute(routeId))
    );
    if (countEqualUploads(routeId, contentHash) < MAX_EQUAL_UPLOAD_COUNT) return;
    lastUploads.delete(routeId);
    throw new AppError('UPLOAD_CONTESTED', `Another device keeps replacing route ${routeId}`);
  }

  async function pinSharedStops(routeId) {
    const fields = listSharedStopFields(
      await transitNetwork.getNetwork(),
      routes.getRoute(routeId)
    );
    await transitNetwork.pinIds({ stopIds: compact(fields.map((stop) => stop.sharedStopId)) });
  }

  async function createRequest(storedRoute) {
    // After a failed read or a kill, the stored distances can be those of an earlier version.
    await database.requireTracks(storedRoute);
    const route = await database.computeRecord(storedRoute);
    const network = await transitNetwork.getNetwork();
    return {
      userId: route.local.ownerId,
      record: omitLocalFields(route),
      sharedStopFields: listSharedStopFields(network, route),
      contentHash: await runSteps(hashUpload(network, route)),
      encodedTrack: await database.runExclusive((transaction) =>
        transaction.readEncodedTrack(route.snappedTrackId ?? route.rawTrackId)
      ),
    };
  }

  async function sendRequest(request) {
    const { userId, record, contentHash } = request;
    const { remoteId, version, timetableAccount } = await callFunction('uploadRoute', request);
    lastUploads.set(record.id, {
      contentHash,
      count: countEqualUploads(record.id, contentHash) + 1,
    });
    await timetable.updateTimetableAccount(userId, timetableAccount);
    return {
      remoteId,
      uploadedAccountId: timetableAccount.id,
      uploadedVersion: version,
      uploadedContentHash: contentHash,
    };
  }

  return async function uploadRoute(routeId) {
    await waitForIdleSync(store);
    if (!isDue(routes.getRoute(routeId))) return null;
    await pinSharedStops(routeId);
    await checkUncontested(routeId);
    let seenVersion = 0;
    for (let requestCount = 1; ; requestCount++) {
      // The request may replace the last result's content and then lose its reply.
      const route = await routes.updateRoute(routeId, (latestRoute) =>
        isDue(latestRoute) ? withdrawResult(latestRoute, seenVersion) : latestRoute
      );
      if (!isDue(route) || route.uploadedContentHash !== null) return null;
      try {
        return await sendRequest(await createRequest(route));
      } catch (error) {
        if (error.code === 'ACCOUNT_DELETED') await sync.releaseDeletedAccount(route.local.ownerId);
        if (error.code !== 'UPLOAD_VERSION_STALE' || requestCount === MAX_REQUEST_COUNT) {
          throw error;
        }
        seenVersion = error.details.version;
      }
    }
  };
}
