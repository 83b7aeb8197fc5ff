import { pick, uniq } from 'es-toolkit';
import assert from 'node:assert';

import { applySharedNames } from '../../../core/network/queries.js';
import { timetableLinkAtom, uploadJobsAtom } from '../../../src/state/accountAtoms.js';
import { getDeviceUploadStatus } from '../../testing/getDeviceUploadStatus.js';

const summarizeRoute = (route) => ({
  ...pick(route, ['name', 'serviceType', 'direction', 'session', 'distanceM', 'durationS']),
  stops: route.stops.map((stop) => ({
    ...pick(stop, ['id', 'name', 'sharedStopId', 'lat', 'lon', 'notes', 'distFromPrevM']),
    passingTime: new Date(stop.passingTime).getTime(),
  })),
});

/** Checks that the scheduling service holds each route that an idle `device` shows as Uploaded. */
export function checkUploadedRoutes({ uploadServer }, device) {
  const link = device.services.store.get(timetableLinkAtom);
  const routes = device
    .listRoutes()
    .filter(({ id }) => getDeviceUploadStatus(device.services, id) === 'UPLOADED');
  for (const route of routes) {
    const heldRoutes = uploadServer.timetable
      .listRoutes(link?.timetableAccountId ?? route.uploadedAccountId)
      .filter(({ remoteId }) => remoteId === route.remoteId);
    assert.deepStrictEqual(
      heldRoutes.map(summarizeRoute),
      [summarizeRoute(applySharedNames(device.getNetwork(), route))],
      `Upload: the service does not hold route ${route.id} as ${device.name} shows it`
    );
  }
  const remoteIds = uniq(routes.map(({ remoteId }) => remoteId));
  assert(
    remoteIds.length === routes.length,
    `Upload: two routes of ${device.name} share a remoteId`
  );
}

/** Checks that an idle, linked `device` has sent every valid route. */
export function checkUploadProgress({ hasLostData }, device) {
  const routeIds = device.listValidRoutes().map(({ id }) => id);
  for (const { routeId, lastError } of device.services.store.get(uploadJobsAtom)) {
    // The service may hold a revision that no device has any more; the next edit replaces it.
    const isExempt = hasLostData && lastError?.code === 'UPLOAD_SUPERSEDED';
    const message = `Upload: ${device.name} has not sent route ${routeId}: ${lastError?.code}`;
    assert(isExempt || !routeIds.includes(routeId), message);
  }
}
