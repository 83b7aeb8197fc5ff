import { createFaultyNetwork } from './createFaultyNetwork.js';
import { createHistory } from './createHistory.js';
import { INVALID_NAME } from './invariants.js';
import { syncAccountAtom } from '../../src/state/syncAtoms.js';
import { createRandom } from '../simulation/createRandom.js';
import { createSyncDevice } from '../testing/createSyncDevice.js';
import { createSyncServer } from '../testing/createSyncServer.js';

/** Lets `clock.skewMs` shift the reported time, which moves no timer, and stops network jobs. */
function prepareServices({ clock, jobs }) {
  const { now } = clock;
  Object.assign(clock, { skewMs: 0, now: () => Math.round(now()) + clock.skewMs });
  jobs.stop();
}

/** Returns three online devices of one account, their server and a second account. */
export async function createSimulation(seed) {
  const random = createRandom(seed);
  const trace = [];
  const log = (line) => trace.push(line);
  const server = createSyncServer();
  const network = createFaultyNetwork(random, log);
  let idCount = 0;
  const createId = () => `id${++idCount}`;

  function createAccount() {
    const store = server.getStore(`user-${createId()}`);
    store.maxPageSize = random.sampleItem([1, 2, Infinity]);
    network.connectStore(store);
    return store.userId;
  }

  const userIds = [createAccount(), createAccount()];
  const devices = [];
  for (const name of ['A', 'B', 'C']) {
    const sampleJitter = () => random.sampleRange([0, 1]);
    const device = await createSyncDevice(server, { createId, sampleJitter });
    Object.assign(device, {
      name,
      editor: null,
      isTokenDelayed: false,
      getSyncUserId: () => device.services.store.get(syncAccountAtom)?.userId,
      listValidRoutes: () => device.listRoutes().filter((route) => route.name !== INVALID_NAME),
    });
    prepareServices(device.services);
    network.connectDevice(device);
    await device.signIn(userIds[0]);
    device.services.network.setValue(true);
    devices.push(device);
  }

  async function relaunchKilledDevices() {
    for (const device of devices.filter(({ isKilled }) => isKilled)) {
      log(`${device.name} is killed`);
      device.editor = null;
      await device.relaunch();
      prepareServices(device.services);
    }
  }

  const history = createHistory();
  return {
    random,
    trace,
    log,
    server,
    network,
    history,
    userIds,
    devices,
    createAccount,
    relaunchKilledDevices,
  };
}
