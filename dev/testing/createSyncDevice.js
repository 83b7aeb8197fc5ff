import { noop, sortBy, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { createFakeAuth } from './createFakeAuth.js';
import { createFakeCloudStore } from './createFakeCloudStore.js';
import { createFinishedRoute } from './createFinishedRoute.js';
import { createTestDevice, relaunchTestDevice } from './createTestDevice.js';
import { createTestCandidate, signInTestDevice } from './signInTestDevice.js';
import { AppError } from '../../core/AppError.js';
import { checkCloudState } from '../../functions/src/accounts/cloudCopy.js';
import { routesAtom } from '../../src/state/selectors.js';
import { syncActivityAtom } from '../../src/state/syncAtoms.js';

export const createNetworkError = () => new AppError('NETWORK_UNAVAILABLE', 'The message was lost');

/**
 * Starts a test device whose syncRoutes calls reach `server`. It reports no network, so it syncs
 * only when `sync` is called. Assign `intercept(deliverRequest, request, name)` to delay, drop or repeat
 * calls. `handlers` maps the names of further functions to `(tokenUserId, request) => response`.
 */
export async function createSyncDevice(
  server,
  { createId = randomUUID, sampleJitter, handlers = {} } = {}
) {
  const auth = createFakeAuth();
  const sharedAdapters = {
    createId,
    sampleJitter,
    cloudStore: createFakeCloudStore(server.getStore),
  };

  async function callFunction(name, request) {
    if (name === 'checkCloudCopy') return checkCloudState(server.getStore(request.userId), request);
    const handleRequest = name === 'syncRoutes' ? server.handleRequest : handlers[name];
    if (!handleRequest) throw createNetworkError();
    device.requests.push(request);
    const deliverRequest = (tokenUserId = auth.getUserId()) => handleRequest(tokenUserId, request);
    return device.intercept ? device.intercept(deliverRequest, request, name) : deliverRequest();
  }

  const device = {
    services: await createTestDevice({ ...sharedAdapters, auth, callFunction }),
    requests: [],
    intercept: null,
    isKilled: false,

    interceptOnce(intercept) {
      device.intercept = (deliverRequest, request) => {
        device.intercept = null;
        return intercept(deliverRequest, request);
      };
    },

    async relaunch(overrides) {
      device.services = await relaunchTestDevice(device.services, {
        ...sharedAdapters,
        ...overrides,
      });
      device.isKilled = false;
    },

    /** Resolves after a failure too, which getActivity reports. */
    sync: () => device.services.sync.syncNow().catch(noop),
    signIn: (userId, choices) => signInTestDevice(device.services, userId, choices),
    linkAccount: (userId, choices) =>
      device.services.timetable.linkCandidate({
        ...createTestCandidate(device.services, userId),
        ...choices,
      }),
    signOut: (removeRoutes) => device.services.account.signOut({ removeRoutes }),
    getActivity: () => device.services.store.get(syncActivityAtom),
    getRoute: (routeId) => device.services.routes.getRoute(routeId),
    listRoutes: () => sortBy(device.services.store.get(routesAtom), ['id']),

    listTrackIds() {
      const keys = [...device.services.keyValueStore.entries.keys()];
      const trackKeys = keys.filter((key) => key.startsWith('track:'));
      return uniq(trackKeys.map((key) => key.split(':')[1])).sort();
    },

    async addRoute(options) {
      const entry = createFinishedRoute({ waypointCount: 10, createId, ...options });
      return (await device.services.routes.addRoutes([entry]))[0];
    },

    updateRoute: (routeId, changes, tracksById) =>
      device.services.routes.updateRoute(
        routeId,
        (route) => ({ ...route, ...changes }),
        tracksById
      ),

    updateStop: (routeId, stopIndex, changes) =>
      device.services.routes.updateRoute(routeId, (route) => ({
        ...route,
        stops: route.stops.with(stopIndex, { ...route.stops[stopIndex], ...changes }),
      })),

    /** Stores a snapped track that is the first half of the raw one. */
    async snapRoute(routeId) {
      const { rawTrack } = await device.services.database.loadTracks(device.getRoute(routeId));
      const waypoints = rawTrack.waypoints.slice(0, Math.ceil(rawTrack.waypoints.length / 2));
      const snappedTrackId = createId();
      const tracksById = { [snappedTrackId]: { waypoints, dwells: [] } };
      return device.updateRoute(routeId, { snappedTrackId }, tracksById);
    },

    deleteRoute: (routeId) => device.services.routes.deleteRoute(routeId),

    /** Lets `writeCount` storage writes succeed and fails all later ones, as after a kill. */
    failWritesAfter(writeCount) {
      let remainingCount = writeCount;
      device.services.keyValueStore.beforeWrite = () => {
        if (remainingCount-- > 0) return;
        device.isKilled = true;
        throw new AppError('STORAGE_WRITE_FAILED', 'Process was killed');
      };
    },
  };
  return device;
}
