import { range } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { HOUR_MS } from '../../../core/units.js';
import { flushPromises } from '../../../dev/testing/createFakeClock.js';
import { createSyncScenario, USER_ID } from '../../../dev/testing/syncScenario.js';
import { waitingChangeCountAtom } from '../../state/syncAtoms.js';

let server, deviceA, deviceB, routeId;

async function advanceClocks(durationMs = 1000) {
  for (const { services } of [deviceA, deviceB]) await services.clock.advance(durationMs);
}

async function renameOnA(name = 'A') {
  await deviceA.updateRoute(routeId, { name });
  await advanceClocks();
}

beforeEach(async () => {
  ({ server, deviceA, deviceB, routeId } = await createSyncScenario());
  for (const { services } of [deviceA, deviceB]) services.network.setValue(true);
  await advanceClocks();
  for (const { requests } of [deviceA, deviceB]) requests.length = 0;
});

test('a burst of edits reaches the other device with one call each, and calls stop', async () => {
  for (const index of range(5)) await deviceA.updateRoute(routeId, { name: `A ${index}` });
  await advanceClocks(HOUR_MS);
  expect(deviceB.getRoute(routeId).name).toBe('A 4');
  expect([deviceA.requests.length, deviceB.requests.length]).toEqual([1, 1]);
});

test.each([
  ['reconnects', ({ network }, value) => network.setValue(value)],
  ['returns to the foreground', ({ appState }, value) => appState.setValue(value)],
  ['turns cloud sync on', ({ settings }, cloudSync) => settings.updateSettings({ cloudSync })],
])('a device pulls when it %s, and not before', async (_, setCondition) => {
  await setCondition(deviceB.services, false);
  await renameOnA();
  expect(deviceB.requests).toEqual([]);
  await setCondition(deviceB.services, true);
  await advanceClocks();
  expect(deviceB.getRoute(routeId).name).toBe('A');
});

test('a device pushes at launch what it had not sent, and remembers its last sync', async () => {
  const { lastSyncedAt } = deviceA.getActivity();
  await deviceA.updateRoute(routeId, { name: 'A' });
  await deviceA.relaunch();
  await flushPromises();
  expect(deviceA.getActivity().lastSyncedAt).toBe(lastSyncedAt);
  await advanceClocks();
  expect(deviceB.getRoute(routeId).name).toBe('A');
});

test('a synced track that is found corrupt is downloaded again, once', async () => {
  const [[trackId]] = server.getStore(USER_ID).trackData;
  server.getStore(USER_ID).trackData.set(trackId, 'AAAA');
  deviceB.services.keyValueStore.entries.set(`track:${trackId}:0:1`, 'AAAA');
  await deviceB.relaunch();
  await advanceClocks();
  for (const expectedCount of [1, 1]) {
    const pendingTracks = deviceB.services.database.loadTracks({ rawTrackId: trackId });
    await expect(pendingTracks).rejects.toMatchObject({ code: 'TRACK_CORRUPT' });
    await advanceClocks();
    expect(deviceB.requests.flatMap(({ requestedTrackIds }) => requestedTrackIds)).toHaveLength(
      expectedCount
    );
  }
});

test('with cloud sync off, neither an edit nor syncNow makes a call', async () => {
  await deviceA.services.settings.updateSettings({ cloudSync: false });
  await renameOnA();
  await deviceA.sync();
  expect(deviceA.requests).toEqual([]);
});

test('one call is in flight at a time, and an edit made during it follows', async () => {
  let resumeCall;
  deviceA.interceptOnce((deliverRequest) =>
    new Promise((resolve) => (resumeCall = resolve)).then(deliverRequest)
  );
  await renameOnA('First');
  await renameOnA('Second');
  const pendingSync = deviceA.sync();
  await advanceClocks();
  expect(deviceA.requests).toHaveLength(1);
  resumeCall();
  await pendingSync;
  await advanceClocks();
  expect(deviceB.listRoutes()).toMatchObject([{ name: 'Second' }]);
});

test('failures back off up to 5 minutes, whatever is edited, and sync then recovers', async () => {
  const callTimes = [];
  deviceA.intercept = async () => {
    callTimes.push(deviceA.services.clock.now());
    throw new AppError('SERVER_ERROR', 'Status 503');
  };
  await renameOnA();
  await deviceA.addRoute();
  await advanceClocks(HOUR_MS);
  expect(callTimes.length).toBeGreaterThan(12);
  callTimes.slice(1).forEach((time, index) => {
    const ceilingMs = Math.min(300000, 2000 * 2 ** index);
    expect(time - callTimes[index]).toBeGreaterThanOrEqual(ceilingMs / 2);
    expect(time - callTimes[index]).toBeLessThanOrEqual(ceilingMs);
  });
  expect(deviceA.services.store.get(waitingChangeCountAtom)).toBe(2);
  deviceA.intercept = null;
  await advanceClocks(300000);
  expect(deviceB.listRoutes()).toHaveLength(2);
  expect(deviceA.getActivity().error).toBeNull();
});

test('an app that is too old for the server keeps its data and stops calling', async () => {
  deviceA.intercept = (_, request) =>
    server.handleRequest(USER_ID, { ...request, protocolVersion: 0 });
  await renameOnA();
  await deviceA.addRoute();
  await advanceClocks(HOUR_MS);
  expect(deviceA.getActivity().error.code).toBe('APP_TOO_OLD');
  expect(deviceA.requests).toHaveLength(1);
  expect(deviceA.getRoute(routeId)).toMatchObject({ name: 'A', local: { isDirty: true } });
});
