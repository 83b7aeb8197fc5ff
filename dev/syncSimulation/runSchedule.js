import { mapValues, sumBy } from 'es-toolkit';
import assert from 'node:assert';

import { signInAs } from './actions/accountActions.js';
import { backUpServer, skewClock } from './actions/faultActions.js';
import { WEIGHTED_ACTIONS } from './actions/index.js';
import { addRoute, submitForm } from './actions/routeActions.js';
import { INVALID_NAME } from './createSimulatedDevice.js';
import { createSimulation } from './createSimulation.js';
import { checkConvergence } from './invariants/convergence.js';
import { checkEdits, checkNewConflicts } from './invariants/edits.js';
import { checkAccountContents, checkVisibleRoutes } from './invariants/isolation.js';
import { checkUploadedRoutes, checkUploadProgress } from './invariants/uploads.js';
import { HOUR_MS } from '../../core/units.js';
import { flushPromises } from '../testing/createFakeClock.js';

const STEP_COUNT = 100;
const MAX_BACKOFF_MS = 2 * HOUR_MS;
const MAX_SETTLE_ROUND_COUNT = 15;
// The refusals that a user would see; the action then counts as not made.
const EXPECTED_ERROR_CODES = [
  'CLOUD_COPY_INCOMPLETE',
  'CONFLICT_RESOLVED',
  'EDIT_CONFLICT',
  'NETWORK_EDIT_REFUSED',
  'ORIGINAL_NOT_SYNCED',
  'PASSING_TIME_ORDER',
  'RECORD_EXISTS',
  'ROUTE_NOT_FOUND',
  'SIGN_IN_REQUIRED',
  'STOP_NOT_FOUND',
  'STORAGE_WRITE_FAILED',
  'TRACK_CORRUPT',
  'TRACK_MISSING',
  'TRIM_RANGE_EMPTY',
  'UNDO_CONFLICT',
];
const COUNTED_LINES = {
  uploads: /service arrives$/,
  'lost messages': /is lost$/,
  kills: /is killed$/,
  'read failures': /failRead|truncateRecord/,
  restores: /restoreServer/,
};

/** Checks what must hold after every step. */
function checkStep({ userIds, devices, journal, uncheckedRecords, listServerRecords }) {
  checkNewConflicts(journal, uncheckedRecords.splice(0));
  for (const userId of userIds) checkAccountContents(journal, userId, listServerRecords(userId));
  for (const device of devices) {
    checkVisibleRoutes(device);
    checkNewConflicts(journal, device.listRecords());
  }
}

async function runStep(simulation, device, { performAction, needsRoute, isBackground }) {
  const { random, log, devices } = simulation;
  const route = needsRoute ? random.sampleItem(device.listValidRoutes()) : null;
  if ((needsRoute && !route) || (device.submitForm && !isBackground)) return;
  log(`${device.name}: ${performAction.name} ${route?.id ?? ''}`);
  try {
    await performAction(simulation, device, route);
  } catch (error) {
    if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
    log(`  refused: ${error.code}`);
  }
  await flushPromises();
  for (const killedDevice of devices.filter(({ isKilled }) => isKilled)) {
    log(`${killedDevice.name} is killed`);
    await killedDevice.restartApp();
    await flushPromises();
  }
  checkStep(simulation);
}

/** Lets the devices' own triggers run until a whole backoff period passes without a call. */
async function waitUntilIdle(simulation) {
  const countRequests = () => sumBy(simulation.devices, ({ requests }) => requests.length);
  for (let roundIndex = 0; roundIndex < MAX_SETTLE_ROUND_COUNT; roundIndex++) {
    const requestCount = countRequests();
    for (const { services } of simulation.devices) await services.clock.advance(MAX_BACKOFF_MS);
    assert(!simulation.network.isOverloaded, 'Convergence: a device calls without end');
    if (countRequests() === requestCount) return checkStep(simulation);
  }
  assert.fail('Convergence: calls do not stop');
}

async function endFaults(simulation) {
  const { devices, network, journal } = simulation;
  for (const { services } of devices) services.keyValueStore.beforeWrite = null;
  for (const device of devices) {
    await runStep(simulation, device, { performAction: submitForm, isBackground: true });
  }
  network.recover();
  await flushPromises();
  for (const device of devices) {
    if (device.hasFailedRead) await device.restartApp();
    device.services.network.setValue(true);
    device.services.appState.setValue(true);
  }
  await waitUntilIdle(simulation);
  network.deliverDuplicates();
  await flushPromises();
  for (const { services } of devices) {
    for (const userId of journal.deletedUserIds) await services.sync.releaseDeletedAccount(userId);
  }
}

/** Signs every device in as `userId` and checks the account, before and after one of them links it. */
async function settleAccount(simulation, userId) {
  const { random, devices } = simulation;
  for (const device of devices) {
    const hasUnownedRecords = device.listRecords().some(({ local }) => local.ownerId === null);
    // A device that is left alone must have converged by its own triggers.
    if (device.getSyncUserId() === userId && !hasUnownedRecords) continue;
    await signInAs(simulation, device, userId, { addsRoutes: true });
  }
  await waitUntilIdle(simulation);
  checkConvergence(simulation, userId);
  for (const device of devices) checkUploadedRoutes(simulation, device);

  const linkedDevice = random.sampleItem(devices);
  await signInAs(simulation, linkedDevice, userId, { addsRoutes: true, isLinked: true });
  await waitUntilIdle(simulation);
  checkUploadProgress(simulation, linkedDevice);
  for (const device of devices) checkUploadedRoutes(simulation, device);
}

async function runSteps(simulation) {
  const { random, devices, userIds, listServerRecords } = simulation;
  if (random.sampleBoolean(0.2)) await devices[0].addRoute({ name: INVALID_NAME, stopCount: 0 });
  for (const device of devices) {
    skewClock(simulation, device);
    if (random.sampleBoolean(0.4)) {
      await signInAs(simulation, device, userIds[0], { isLinked: true });
    }
  }
  await addRoute(simulation, devices[0]);
  await waitUntilIdle(simulation);
  backUpServer(simulation);

  simulation.network.isFaulty = true;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await runStep(simulation, random.sampleItem(devices), random.sampleItem(WEIGHTED_ACTIONS));
  }
  await endFaults(simulation);

  const isUsed = (userId) =>
    listServerRecords(userId).length > 0 ||
    devices.some((device) => device.listRecords().some(({ local }) => local.ownerId === userId));
  await settleAccount(simulation, userIds[0]);
  if (isUsed(userIds[1])) await settleAccount(simulation, userIds[1]);
  checkEdits(simulation);
}

/**
 * Runs the random schedule of `seed` on three devices. Returns { violation, trace, counts }.
 * `violation` is null, or the first error; an assertion's message starts with its guarantee.
 */
export async function runSchedule(seed) {
  const simulation = await createSimulation(seed);
  const { devices, journal, trace } = simulation;
  const violation = await runSteps(simulation).then(
    () => null,
    (error) => error
  );
  for (const { services } of devices) services.stop();
  const countRevisions = (writes) => new Set(writes.map(({ revisionId }) => revisionId)).size;
  const counts = {
    calls: sumBy(devices, ({ requests }) => requests.length),
    edits: countRevisions(journal.writes.filter(({ isUndo }) => !isUndo)),
    undos: countRevisions(journal.writes.filter(({ isUndo }) => isUndo)),
    'conflict copies': journal.conflictCopies.size,
    alternatives: journal.alternativeKeys.size,
    ...mapValues(COUNTED_LINES, (pattern) => trace.filter((line) => pattern.test(line)).length),
  };
  return { violation, trace, counts };
}
