// The steps of a schedule. Each takes (simulation, device, route); `route` is one that the device
// shows, for the actions that set `needsRoute`.
import { listTokens } from './createHistory.js';
import { computeContentHash } from '../../core/sync/computeContentHash.js';
import { DAY_MS } from '../../core/units.js';
import { accountAtom } from '../../src/state/atoms.js';
import { flushPromises } from '../testing/createFakeClock.js';

const STOP_COUNT = 2;

function recordChange({ history }, seenRoute, change) {
  const { id: routeId, rawTrackId } = seenRoute;
  history.changes.push({ routeId, rawTrackId, seenTokens: listTokens(seenRoute), ...change });
}

export async function addRoute({ history }, device) {
  const userId = device.services.store.get(accountAtom)?.userId;
  const route = await device.addRoute({ waypointCount: 4, stopCount: STOP_COUNT });
  if (userId) history.ownerIds.set(route.rawTrackId, userId);
}

/** Saves a form that was filled from `seenRoute`. */
async function editStop(simulation, device, seenRoute) {
  const { random, history } = simulation;
  const stopIndex = random.sampleIndex(STOP_COUNT);
  const { notes, lat, geocodedName } = seenRoute.stops[stopIndex];
  const token = history.createToken();
  const position = random.sampleBoolean(0.3)
    ? { lat: lat + 1e-5, geocodedName: null }
    : { lat, geocodedName };
  const changes = { notes: `${notes} ${token}`, ...position };
  const { revisionIds } = await device.updateStop(seenRoute.id, stopIndex, changes);
  recordChange(simulation, seenRoute, { token, revisionId: revisionIds[0] });
}

async function deleteRoute(simulation, device, route) {
  const { history } = simulation;
  await device.deleteRoute(route.id);
  recordChange(simulation, route, { token: history.createToken(), isDeletion: true });
  for (const token of listTokens(route)) history.discardedTokens.add(token);
}

function openEditor(_, device, route) {
  device.editor = { route, releaseLock: device.services.routes.acquireEditorLock() };
}

export async function saveEditor(simulation, device) {
  const { editor } = device;
  device.editor = null;
  if (editor) await editStop(simulation, device, editor.route).finally(editor.releaseLock);
}

function geocodeStop({ random }, device, route) {
  const stopIndex = random.sampleIndex(STOP_COUNT);
  const { geocodedName, lat } = route.stops[stopIndex];
  const changes = { geocodedName: geocodedName ?? `${lat} by ${device.name}` };
  return device.updateStop(route.id, stopIndex, changes);
}

const snapRoute = (_, device, route) =>
  !route.snappedTrackId && device.services.database.hasTracks(route) && device.snapRoute(route.id);

const uploadRoute = (_, device, route) =>
  device.updateRoute(route.id, {
    remoteId: `remote-${route.id}`,
    uploadedContentHash: computeContentHash(route),
  });

async function deliverMessages({ random, network }) {
  for (let eventCount = 1 + random.sampleIndex(6); eventCount > 0; eventCount--) {
    network.runEvent();
    await flushPromises();
  }
}

const deliverDuplicate = ({ network }) => network.deliverDuplicate();

function requestSync(_, device) {
  device.sync();
}

async function advanceClocks({ random, devices }) {
  const durationMs = random.sampleItem([0, 500, 5000]);
  for (const { services } of devices) await services.clock.advance(durationMs);
}

export function skewClock({ random }, { services: { clock } }) {
  clock.skewMs = Math.round(random.sampleRange([-DAY_MS, DAY_MS]));
}

const toggleNetwork = ({ random }, { services }) =>
  services.network.setValue(random.sampleBoolean(0.7));
const toggleForeground = ({ random }, { services }) =>
  services.appState.setValue(random.sampleBoolean(0.7));
const killBetweenWrites = ({ random }, device) => device.failWritesAfter(random.sampleIndex(5));
const signOut = ({ random }, device) => device.signOut(random.sampleBoolean(0.7));
const signIn = ({ random, userIds }, device) =>
  device.signIn(userIds[random.sampleBoolean(0.8) ? 0 : 1]);

async function killDuringSignOut(simulation, device) {
  killBetweenWrites(simulation, device);
  await device.signOut(true);
}

async function switchAccountDuringPush(simulation, device, route) {
  await editStop(simulation, device, route);
  device.isTokenDelayed = true;
  device.sync();
  await flushPromises();
  device.isTokenDelayed = false;
  await device.signIn(simulation.userIds.find((userId) => userId !== device.getSyncUserId()));
}

async function deleteAccount({ server, history, userIds, createAccount }) {
  const store = server.getStore(userIds[0]);
  for (const record of store.listRecords().filter(({ deletedAt }) => deletedAt === null)) {
    for (const token of listTokens(record)) history.discardedTokens.add(token);
  }
  history.deletedUserIds.add(store.userId);
  userIds[0] = createAccount();
  await store.deleteAccount();
}

// An open editor covers the screen, so it excludes the actions that set `needsScreen`.
const ACTIONS = [
  { run: deliverMessages, weight: 150 },
  { run: advanceClocks, weight: 80 },
  { run: requestSync, weight: 30 },
  { run: deliverDuplicate, weight: 12 },
  { run: addRoute, weight: 10, needsScreen: true },
  { run: editStop, weight: 45, needsScreen: true, needsRoute: true },
  { run: deleteRoute, weight: 9, needsScreen: true, needsRoute: true },
  { run: openEditor, weight: 12, needsScreen: true, needsRoute: true },
  { run: saveEditor, weight: 35 },
  { run: geocodeStop, weight: 12, needsRoute: true },
  { run: snapRoute, weight: 10, needsRoute: true },
  { run: uploadRoute, weight: 8, needsRoute: true },
  { run: skewClock, weight: 6 },
  { run: toggleNetwork, weight: 8 },
  { run: toggleForeground, weight: 5 },
  { run: killBetweenWrites, weight: 12 },
  { run: signOut, weight: 3, needsScreen: true },
  { run: killDuringSignOut, weight: 1, needsScreen: true },
  { run: signIn, weight: 14, needsScreen: true },
  { run: switchAccountDuringPush, weight: 2, needsScreen: true, needsRoute: true },
  { run: deleteAccount, weight: 1 },
];

/** Holds each action as many times as its weight, for uniform sampling. */
export const WEIGHTED_ACTIONS = ACTIONS.flatMap((action) => Array(action.weight).fill(action));
