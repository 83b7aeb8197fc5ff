import { sumBy } from 'es-toolkit';
import assert from 'node:assert';

import { addRoute, saveEditor, skewClock, WEIGHTED_ACTIONS } from './actions.js';
import { createSimulation } from './createSimulation.js';
import { checkChanges, checkConvergence, checkServer, INVALID_NAME } from './invariants.js';
import { flushPromises } from '../testing/createFakeClock.js';

const STEP_COUNT = 100;
const MAX_BACKOFF_MS = 300000;
const MAX_SETTLE_ROUND_COUNT = 10;
// The refusals that a user would see; the action then counts as not made.
const EXPECTED_ERROR_CODES = [
  'STORAGE_WRITE_FAILED',
  'TRACK_MISSING',
  'ROUTE_NOT_FOUND',
  'SIGN_IN_REQUIRED',
  'CLOUD_COPY_INCOMPLETE',
];

async function runStep(simulation, device, { run, needsRoute, needsScreen }) {
  const route = needsRoute ? simulation.random.sampleItem(device.listValidRoutes()) : null;
  if ((needsRoute && !route) || (needsScreen && device.editor)) return;
  simulation.log(`${device.name}: ${run.name} ${route?.id ?? ''}`);
  try {
    await run(simulation, device, route);
  } catch (error) {
    if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
  }
  await flushPromises();
  await simulation.relaunchKilledDevices();
  checkServer(simulation);
}

/** Lets the devices' own triggers run until a whole backoff period passes without a call. */
async function waitUntilIdle(simulation) {
  const countRequests = () => sumBy(simulation.devices, ({ requests }) => requests.length);
  for (let roundIndex = 0; roundIndex < MAX_SETTLE_ROUND_COUNT; roundIndex++) {
    const requestCount = countRequests();
    for (const { services } of simulation.devices) await services.clock.advance(MAX_BACKOFF_MS);
    assert(!simulation.network.isOverloaded, 'Convergence: a device calls without end');
    if (countRequests() === requestCount) return checkServer(simulation);
  }
  assert.fail('Convergence: calls do not stop');
}

async function settleAndCheck(simulation) {
  const { devices, network, history, userIds } = simulation;
  for (const { services } of devices) services.keyValueStore.beforeWrite = null;
  network.recover();
  for (const device of devices) {
    await runStep(simulation, device, { run: saveEditor });
    device.services.network.setValue(true);
    device.services.appState.setValue(true);
  }
  await waitUntilIdle(simulation);
  for (const { services } of devices) {
    for (const userId of history.deletedUserIds) await services.sync.releaseDeletedAccount(userId);
  }
  for (const userId of userIds) {
    for (const device of devices) {
      if (device.getSyncUserId() !== userId) await device.signIn(userId);
      else await device.services.account.addUnownedRoutes();
    }
    await waitUntilIdle(simulation);
    checkConvergence(simulation, userId);
  }
  checkChanges(simulation);
}

/**
 * Runs the random schedule of `seed` on three devices. Returns { violation, trace, counts };
 * `violation` is null, or the message of the first invariant that failed.
 */
export async function runSchedule(seed) {
  const simulation = await createSimulation(seed);
  const { random, devices, history, trace } = simulation;
  let violation = null;
  try {
    if (random.sampleBoolean(0.25)) await devices[0].addRoute({ name: INVALID_NAME });
    for (const device of devices) skewClock(simulation, device);
    await addRoute(simulation, devices[0]);
    await waitUntilIdle(simulation);
    simulation.network.isFaulty = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      await runStep(simulation, random.sampleItem(devices), random.sampleItem(WEIGHTED_ACTIONS));
    }
    await settleAndCheck(simulation);
  } catch (error) {
    if (!(error instanceof assert.AssertionError)) throw error;
    violation = error.message;
  }
  for (const { services } of devices) services.stop();
  const counts = {
    calls: sumBy(devices, ({ requests }) => requests.length),
    changes: history.changes.length,
    'conflict copies': history.conflictCopyIds.size,
    'lost messages': trace.filter((line) => line.endsWith('is lost')).length,
    kills: trace.filter((line) => line.endsWith('is killed')).length,
  };
  return { violation, trace, counts };
}
