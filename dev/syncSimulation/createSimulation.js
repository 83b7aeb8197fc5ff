import { createFaultyNetwork } from './createFaultyNetwork.js';
import { createJournal } from './createJournal.js';
import { createSimulatedDevice } from './createSimulatedDevice.js';
import { memoizeWeakly } from '../../core/memoizeWeakly.js';
import { decodeTrack, encodeTrack } from '../../core/track/trackCodec.js';
import { createRecordDecoder } from '../../functions/src/sync/recordCodec.js';
import { createRandom } from '../simulation/createRandom.js';
import { createSyncServer } from '../testing/createSyncServer.js';
import { createUploadServer } from '../testing/createUploadServer.js';

const decodeChange = memoizeWeakly(({ data }) => createRecordDecoder(data)().record);

/** Stands in for the road functions. No two answers are equal, so that devices must agree on one. */
function createRoadHandlers(random) {
  return {
    reverseGeocode: async (_userId, { points }) => ({
      results: points.map(({ lon }) => ({
        name: `${lon} ${random.sampleIndex(1000)}`,
        mappedStopName: null,
      })),
    }),

    async snapRoute(_userId, { track }) {
      const shiftPoint = (point) => ({ ...point, lon: point.lon + random.sampleRange([0, 5e-5]) });
      return {
        track: encodeTrack({ waypoints: decodeTrack(track).waypoints.map(shiftPoint), dwells: [] }),
      };
    },
  };
}

/** Returns three online devices of one account, their servers and a second account. */
export async function createSimulation(seed) {
  const random = createRandom(seed);
  const trace = [];
  const log = (line) => trace.push(line);
  const server = createSyncServer();
  const uploadServer = createUploadServer();
  const network = createFaultyNetwork(random, log);
  network.connectScheduler(uploadServer);
  let idCount = 0;
  const createId = () => `id${++idCount}`;

  // One step can merge a record several times, and a conflict is judged by its first version.
  const uncheckedRecords = [];

  function listServerRecords(userId) {
    const { changes } = server.getStore(userId).createBackup();
    return changes.map(([, change]) => decodeChange(change));
  }

  function createAccount() {
    const store = server.getStore(`user-${createId()}`);
    store.maxPageSize = random.sampleItem([2, Infinity, Infinity]);
    uploadServer.timetableAccounts.set(store.userId, {
      id: `${store.userId}-south`,
      label: 'South',
    });
    store.afterCall = (methodName) => {
      if (methodName === 'runTransaction') {
        uncheckedRecords.push(...listServerRecords(store.userId));
      }
      return network.pauseServer();
    };
    return store.userId;
  }

  const userIds = [createAccount(), createAccount()];
  const options = {
    createId,
    sampleJitter: () => random.sampleRange([0, 1]),
    handlers: { ...createRoadHandlers(random), uploadRoute: uploadServer.handleRequest },
  };
  const devices = [];
  for (const name of ['A', 'B', 'C']) {
    const device = await createSimulatedDevice(name, server, options);
    network.connectDevice(device);
    await device.signIn(userIds[0]);
    device.services.network.setValue(true);
    devices.push(device);
  }

  return {
    random,
    trace,
    log,
    server,
    uploadServer,
    network,
    userIds,
    devices,
    createId,
    createAccount,
    journal: createJournal(log),
    /** The last backup of the server's database, or null. */
    backup: null,
    /** Whether a fault may have destroyed the only copy of a revision. */
    hasLostData: false,
    uncheckedRecords,
    listServerRecords,
  };
}
