import { timetableLinkAtom } from '../../src/state/accountAtoms.js';
import { accountAtom, recordsAtom } from '../../src/state/atoms.js';
import { networkAtom } from '../../src/state/networkAtoms.js';
import { syncAccountAtom } from '../../src/state/syncAtoms.js';
import { createMemoryStore } from '../testing/createMemoryStore.js';
import { createSyncDevice } from '../testing/createSyncDevice.js';

/** The server rejects a route with this name. */
export const INVALID_NAME = '';

/** Lets `clock.skewMs` shift the reported time, which moves no timer. */
function addClockSkew({ clock }) {
  const { now } = clock;
  Object.assign(clock, { skewMs: 0, now: () => Math.round(now()) + clock.skewMs });
}

/** Extends createSyncDevice, whose parameters follow `name`. */
export async function createSimulatedDevice(name, server, options) {
  const device = await createSyncDevice(server, options);
  device.services.device.name = name;
  addClockSkew(device.services);
  const getValue = (valueAtom) => device.services.store.get(valueAtom);

  return Object.assign(device, {
    name,
    /** The function that presses the main button of an open form, or null. */
    submitForm: null,
    /** Each is { edit, writes }. */
    undoableEdits: [],
    isTokenDelayed: false,
    hasFailedRead: false,

    getUserId: () => getValue(accountAtom)?.userId ?? null,
    getSyncUserId: () => getValue(syncAccountAtom)?.userId,
    isLinked: () => getValue(timetableLinkAtom) !== null,
    getNetwork: () => getValue(networkAtom),
    listRecords: () => getValue(recordsAtom),
    listValidRoutes: () => device.listRoutes().filter((route) => route.name !== INVALID_NAME),

    /** Kills the app and starts it again, after `prepareStore(keyValueStore)`. */
    async restartApp(prepareStore) {
      const keyValueStore = createMemoryStore(new Map(device.services.keyValueStore.entries));
      device.services.keyValueStore.beforeWrite = () => Promise.reject(new Error('Killed'));
      prepareStore?.(keyValueStore);
      Object.assign(device, { submitForm: null, undoableEdits: [], hasFailedRead: false });
      await device.relaunch({ keyValueStore });
      addClockSkew(device.services);
      // Network edits wait until these routes are recomputed, which a timer starts.
      const { database, clock } = device.services;
      const isStale = (route) => !route.local.computedVersion && database.hasTracks(route);
      if (
        device
          .listRecords()
          .filter(({ rawTrackId }) => rawTrackId)
          .some(isStale)
      ) {
        await clock.advance();
      }
    },
  });
}
