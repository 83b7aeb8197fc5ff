import { sortBy, uniq } from 'es-toolkit';

import { createNetworkError, createSyncDevice } from './createSyncDevice.js';
import { createSyncServer } from './createSyncServer.js';
import { isLiveRoute } from '../../core/accounts/ownedRecords.js';
import { getTrackIds } from '../../core/route/routeRecord.js';
import { omitLocalFields } from '../../core/sync/recordSchema.js';

export const USER_ID = 'surveyor';
export const OTHER_USER_ID = 'planner';

export async function loseResponse(deliverRequest) {
  await deliverRequest();
  throw createNetworkError();
}

/** Returns two devices of USER_ID that share one synced route. */
export async function createSyncScenario(routeOptions) {
  const server = createSyncServer();
  const store = server.getStore(USER_ID);
  const devices = [await createSyncDevice(server), await createSyncDevice(server)];
  const [deviceA, deviceB] = devices;
  for (const device of devices) await device.signIn(USER_ID);
  const { id: routeId } = await deviceA.addRoute(routeOptions);

  /**
   * Syncs both devices, and expects them and the server to hold the same routes and tracks, with
   * nothing left to transfer. Returns { routes, copies }, where `routes` excludes conflict copies.
   */
  async function expectConvergence(userId = USER_ID) {
    for (const device of [deviceA, deviceB, deviceA]) await device.sync();
    const serverStore = server.getStore(userId);
    const liveRecords = serverStore.listRecords().filter(isLiveRoute);
    const trackIds = uniq(liveRecords.flatMap(getTrackIds)).sort();
    const listHeads = (records) => records.map(({ id, revisionIds }) => [id, revisionIds[0]]);
    const records = deviceA.listRoutes().map(omitLocalFields);
    expect(deviceB.listRoutes().map(omitLocalFields)).toEqual(records);
    expect(listHeads(sortBy(liveRecords, ['id']))).toEqual(listHeads(records));
    expect([...serverStore.trackData.keys()].sort()).toEqual(trackIds);
    for (const device of devices) {
      expect(device.listTrackIds()).toEqual(trackIds);
      const requestCount = device.requests.length;
      await device.sync();
      expect(device.getActivity().error).toBeNull();
      expect(device.requests.slice(requestCount)).toMatchObject([
        { records: [], tracks: [], requestedTrackIds: [] },
      ]);
    }
    return {
      routes: records.filter((record) => record.conflictOfRouteId === null),
      copies: records.filter((record) => record.conflictOfRouteId !== null),
    };
  }

  await expectConvergence();
  return { server, store, deviceA, deviceB, routeId, expectConvergence };
}

/** Runs a sync in which only the first call succeeds, so new records arrive without tracks. */
export async function pullWithoutTracks(device) {
  device.interceptOnce((deliverRequest) => {
    device.interceptOnce(() => Promise.reject(createNetworkError()));
    return deliverRequest();
  });
  await device.sync();
}
