import { noop, omit, range } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { AGENCY_ID } from '../../../core/records/networkRecords.js';
import { omitLocalFields } from '../../../core/sync/recordSchema.js';
import { createBackup, createBackupFile, restoreBackup } from '../../../dev/testing/backupFiles.js';
import { flushPromises } from '../../../dev/testing/createFakeClock.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import {
  createSyncScenario,
  OTHER_USER_ID,
  pullWithoutTracks,
  USER_ID,
} from '../../../dev/testing/syncScenario.js';
import { dirtyRecordsAtom, settingsAtom, unreadableKeysAtom } from '../../state/atoms.js';
import { backupRecordsAtom } from '../../state/backupAtoms.js';
import { lineRecordsAtom } from '../../state/selectors.js';

let server, store, deviceA, deviceB, routeId, expectConvergence;

beforeEach(async () => {
  ({ server, store, deviceA, deviceB, routeId, expectConvergence } = await createSyncScenario());
});

const backUp = async (device) => (await createBackup(device.services)).bytes;
const restoreOn = (device, bytes, options) => restoreBackup(device.services, bytes, options);
const listRecords = ({ services }) => services.store.get(backupRecordsAtom).map(omitLocalFields);
const editRecord = (device, type, id, changes) =>
  device.services.records.updateRecord(type, id, (record) => ({ ...record, ...changes }));
const excludeRun = (device) =>
  editRecord(device, 'LINE', 'line-1', { runOverrides: { [routeId]: 'EXCLUDED' } });

test('a new device gets every record type, whole tracks and the portable settings', async () => {
  const { stops } = await deviceA.snapRoute(routeId);
  await deviceA.updateRoute(routeId, { trimStartTime: stops[0].passingTime });
  await excludeRun(deviceA);
  await editRecord(deviceA, 'SHARED_STOP', 'stop-1', { manualName: 'Bahnhof Süd 🚌' });
  await editRecord(deviceA, 'AGENCY', AGENCY_ID, { agencyName: 'Town Buses' });
  await deviceA.services.settings.updateSettings({ units: 'MI', safetyAccepted: true });
  const bytes = await backUp(deviceA);

  const device = await createSyncDevice(server);
  expect(await restoreOn(device, bytes)).toEqual({ ADDED: 1, DETAILS: 3 });
  expect(device.services.store.get(settingsAtom).units).toBe('KM');
  expect(await restoreOn(device, bytes, { restoresSettings: true })).toEqual({ UNCHANGED: 1 });
  await device.relaunch();
  expect(listRecords(device)).toHaveLength(4);
  expect(listRecords(device)).toEqual(listRecords(deviceA));
  const loadTracks = ({ services, getRoute }) => services.database.loadTracks(getRoute(routeId));
  expect(await loadTracks(device)).toEqual(await loadTracks(deviceA));
  expect(device.services.store.get(settingsAtom)).toMatchObject({
    units: 'MI',
    cloudSync: false,
    safetyAccepted: false,
  });
});

test('restored settings can turn the sending of positions off, but not on', async () => {
  await deviceA.services.settings.updateSettings({ snapEnabled: false, lookupEnabled: true });
  const device = await createSyncDevice(server);
  await device.services.settings.updateSettings({ snapEnabled: true, lookupEnabled: false });
  await restoreOn(device, await backUp(deviceA), { restoresSettings: true });
  expect(device.services.store.get(settingsAtom)).toMatchObject({
    snapEnabled: false,
    lookupEnabled: false,
  });
});

test("holds nothing of another account's hidden records", async () => {
  await editRecord(deviceA, 'AGENCY', AGENCY_ID, { agencyName: 'Town Buses' });
  const { name, rawTrackId } = deviceA.getRoute(routeId);
  await deviceA.signIn(OTHER_USER_ID);
  await deviceA.addRoute({ name: '77 Broadway' });
  const signedInText = String(await backUp(deviceA));
  await deviceA.signOut(false);
  for (const text of [signedInText, String(await backUp(deviceA))]) {
    expect(text).toContain('77 Broadway');
    expect(text).not.toMatch(
      new RegExp([routeId, name, rawTrackId, 'Town Buses', USER_ID].join('|'))
    );
  }
});

test('leaves out and reports a route whose path is damaged, but not one that can be snapped again', async () => {
  const { snappedTrackId } = await deviceA.snapRoute(routeId);
  const { rawTrackId } = await deviceA.addRoute({ name: 'Damaged' });
  const { entries } = deviceA.services.keyValueStore;
  for (const trackId of [snappedTrackId, rawTrackId]) entries.set(`track:${trackId}:0:1`, 'AAAA');
  const { bytes, ...result } = await createBackup(deviceA.services);
  expect(result).toMatchObject({ routeCount: 1, omittedRoutes: [{ name: 'Damaged' }] });
  const device = await createSyncDevice(server);
  const { routeIds } = await device.services.backup.openBackup(createBackupFile(bytes));
  expect(routeIds).toEqual([routeId]);
  await restoreOn(device, bytes);
  expect(device.listRoutes()).toMatchObject([{ id: routeId, snappedTrackId: null }]);
});

test('an invalid record is counted, and the others are restored', async () => {
  await deviceA.updateStop(routeId, 0, { notes: 'x'.repeat(501) });
  await deviceA.addRoute();
  const device = await createSyncDevice(server);
  expect(await restoreOn(device, await backUp(deviceA))).toEqual({ ADDED: 1, INVALID: 1 });
});

test('a route that is deleted while the file is written is not reported as left out', async () => {
  const onProgress = () => deviceA.deleteRoute(routeId);
  const result = await createBackup(deviceA.services, { onProgress });
  expect(result).toMatchObject({ routeCount: 0, omittedRoutes: [] });
});

test('a restore replaces a stored record that is corrupt', async () => {
  const bytes = await backUp(deviceA);
  deviceA.services.keyValueStore.entries.set(deviceA.getRoute(routeId).local.storageKey, '{"id"');
  await deviceA.relaunch();
  expect(await restoreOn(deviceA, bytes)).toEqual({ ADDED: 1 });
  expect(deviceA.services.store.get(unreadableKeysAtom)).toEqual([]);
});

describe('merging', () => {
  test('an older backup reverts nothing, and sends nothing', async () => {
    const bytes = await backUp(deviceA);
    await deviceA.updateRoute(routeId, { name: 'Later' });
    await deviceA.sync();
    expect(await restoreOn(deviceA, bytes)).toEqual({ UNCHANGED: 1 });
    expect(deviceA.listRoutes()).toMatchObject([{ name: 'Later' }]);
    expect(deviceA.services.store.get(dirtyRecordsAtom)).toEqual([]);
  });

  test('edits to different fields are both kept', async () => {
    await deviceA.updateRoute(routeId, { name: 'A' });
    await deviceB.updateStop(routeId, 1, { notes: 'B' });
    expect(await restoreOn(deviceB, await backUp(deviceA))).toEqual({ MERGED: 1 });
    expect(deviceB.listRoutes()).toMatchObject([{ name: 'A', stops: [{}, { notes: 'B' }, {}] }]);
    expect((await expectConvergence()).copies).toEqual([]);
  });

  test('edits to one field give one conflict copy, which stays resolved', async () => {
    await deviceA.updateRoute(routeId, { name: 'A' });
    await deviceB.services.clock.advance(1000);
    await deviceB.updateRoute(routeId, { name: 'B' });
    expect(await restoreOn(deviceB, await backUp(deviceA))).toEqual({ CONFLICT: 1 });
    const { copies } = await expectConvergence();
    expect(copies).toMatchObject([{ name: 'A (conflict copy)' }]);
    const bytes = await backUp(deviceB);
    await deviceB.deleteRoute(copies[0].id);
    await restoreOn(deviceB, bytes);
    expect(deviceB.listRoutes()).toMatchObject([{ name: 'B' }]);
  });

  test('a route that is waiting for its path gets it', async () => {
    const { id } = await deviceA.addRoute();
    await deviceA.sync();
    await pullWithoutTracks(deviceB);
    await restoreOn(deviceB, await backUp(deviceA));
    expect(deviceB.getRoute(id).local.isAwaitingTracks).toBe(false);
  });

  test("a signed-out account's route is neither changed nor doubled", async () => {
    await deviceB.updateRoute(routeId, { name: 'B' });
    await deviceA.signOut(false);
    expect(await restoreOn(deviceA, await backUp(deviceB))).toEqual({ LOCKED: 1 });
    expect(deviceA.listRoutes()).toMatchObject([{ name: '15 Belmont' }]);
  });

  test('a route is recognised after the deletion of its account changed its id', async () => {
    const bytes = await backUp(deviceA);
    await store.deleteAccount();
    await deviceA.sync();
    await flushPromises();
    expect(await restoreOn(deviceA, bytes)).toEqual({ UNCHANGED: 1 });
    expect(deviceA.listRoutes()).toHaveLength(1);
  });
});

describe('a deleted route', () => {
  let bytes, originalRoute;

  beforeEach(async () => {
    await excludeRun(deviceA);
    [originalRoute] = listRecords(deviceA);
    bytes = await backUp(deviceA);
    await deviceA.deleteRoute(routeId);
  });

  async function expectOneRoute() {
    const { routes, copies } = await expectConvergence();
    expect([routes, copies]).toMatchObject([[omit(originalRoute, ['id', 'replacedRouteId'])], []]);
    const { runOverrides } = deviceB.services.store.get(lineRecordsAtom).get('line-1');
    expect(runOverrides[routes[0].id]).toBe('EXCLUDED');
    return routes[0];
  }

  test('returns once, restored twice before the deletion has synced', async () => {
    expect(await restoreOn(deviceA, bytes)).toEqual({ REVIVED: 1 });
    expect(await restoreOn(deviceA, bytes)).toEqual({ UNCHANGED: 1 });
    expect((await expectOneRoute()).replacedRouteId).toBe(routeId);
  });

  test('returns once, restored on two devices', async () => {
    await expectConvergence();
    for (const device of [deviceA, deviceB]) await restoreOn(device, bytes);
    await expectOneRoute();
  });

  test('can be deleted for good, and restored again', async () => {
    await restoreOn(deviceA, bytes);
    await deviceB.deleteRoute((await expectOneRoute()).id);
    expect((await expectConvergence()).routes).toEqual([]);
    await restoreOn(deviceB, bytes);
    await expectOneRoute();
  });

  test.each(['before', 'after'])(
    'returns on a new device that restores %s it signs in',
    async (order) => {
      await expectConvergence();
      const device = await createSyncDevice(server);
      if (order === 'after') await device.signIn(USER_ID);
      await restoreOn(device, bytes);
      await device.updateRoute(routeId, { name: 'Renamed' });
      await device.signIn(USER_ID);
      await device.sync();
      originalRoute = { name: 'Renamed', rawTrackId: originalRoute.rawTrackId };
      expect(device.listRoutes()).toMatchObject([{ id: (await expectOneRoute()).id }]);
    }
  );
});

describe('an interrupted restore', () => {
  let bytes, device;

  beforeEach(async () => {
    for (const index of range(3)) await deviceA.addRoute({ name: `Run ${index}` });
    bytes = await backUp(deviceA);
    device = await createSyncDevice(server);
  });

  async function expectCompletion() {
    await device.relaunch();
    expect(device.listTrackIds()).toHaveLength(device.listRoutes().length);
    await restoreOn(device, bytes);
    expect(device.listRoutes().map(omitLocalFields)).toEqual(
      deviceA.listRoutes().map(omitLocalFields)
    );
  }

  test('keeps what it restored before Cancel', async () => {
    function onProgress(fraction) {
      if (fraction > 0.6) throw new AppError('CANCELLED', 'cancel was called');
    }
    await expect(restoreOn(device, bytes, { onProgress })).rejects.toMatchObject({
      code: 'CANCELLED',
    });
    expect(device.listRoutes()).toHaveLength(2);
    await expectCompletion();
  });

  test.each([0, 1, 2, 5])('is completed after storage fills at write %d', async (writeCount) => {
    device.failWritesAfter(writeCount);
    await restoreOn(device, bytes).catch(noop);
    await expectCompletion();
  });
});
