import { compareVersions } from '../../../core/sync/compareVersions.js';
import { createNetworkError } from '../../../dev/testing/createSyncDevice.js';
import { createSyncScenario } from '../../../dev/testing/syncScenario.js';
import { snackbarAtom } from '../../state/atoms.js';
import { conflictCopyIdsAtom } from '../../state/syncAtoms.js';

const ROUTE_NAME = 'Line '.repeat(16).trim();

let deviceA, deviceB, routeId, copyId, expectConvergence;

function getVersions(device) {
  const currentCopyId = device.services.store.get(conflictCopyIdsAtom).get(routeId);
  return { original: device.getRoute(routeId), copy: device.getRoute(currentCopyId) };
}

function chooseCopy(device) {
  const versions = getVersions(device);
  const choices = Object.fromEntries(compareVersions(versions).map(({ path }) => [path, 'copy']));
  return device.services.sync.combineConflictCopy(versions.copy.id, choices, versions);
}

// Both devices write the notes of the first stop, and each makes one edit of its own.
beforeEach(async () => {
  ({ deviceA, deviceB, routeId, expectConvergence } = await createSyncScenario({
    name: ROUTE_NAME,
  }));
  deviceA.services.device.name = 'Phone';
  deviceB.services.device.name = 'Tablet';
  await deviceA.updateStop(routeId, 0, { notes: 'Pole missing' });
  await deviceA.services.editor.deleteStop(routeId, deviceA.getRoute(routeId).stops[2].id);
  deviceB.services.clock.setTime(deviceB.services.clock.now() + 60000);
  await deviceB.updateStop(routeId, 0, { notes: 'Shelter' });
  await deviceB.updateStop(routeId, 1, { manualName: 'Library' });
  copyId = (await expectConvergence()).copies[0].id;
});

const NOTES_DIFFERENCE = {
  group: 'notes',
  values: { original: { notes: 'Shelter' }, copy: { notes: 'Pole missing' } },
  authors: { original: { deviceName: 'Tablet' }, copy: { deviceName: 'Phone' } },
  defaultChoice: 'original',
};

describe('comparing', () => {
  test('lists only the field in conflict, with its devices, also after later edits', async () => {
    await deviceA.updateStop(routeId, 1, { boardingCount: 4 });
    await deviceA.updateRoute(routeId, { name: 'Renamed' });
    expect(compareVersions(getVersions(deviceA))).toMatchObject([NOTES_DIFFERENCE]);
  });

  test('also lists what was edited in the copy, which Combine would otherwise lose', async () => {
    await deviceA.updateStop(copyId, 1, { boardingCount: 4 });
    expect(compareVersions(getVersions(deviceA))).toMatchObject([
      NOTES_DIFFERENCE,
      { group: 'boardingCount', defaultChoice: 'copy' },
    ]);
  });
});

describe('Combine', () => {
  test('on both devices keeps the other edits of both, and removes the copy', async () => {
    for (const { services } of [deviceA, deviceB]) {
      await services.sync.combineConflictCopy(copyId, {});
    }
    expect(await expectConvergence()).toMatchObject({
      routes: [{ name: ROUTE_NAME, stops: [{ notes: 'Shelter' }, { name: 'Library' }] }],
      copies: [],
    });
  });

  test('can be undone after it has synced, which reopens the conflict everywhere', async () => {
    const edit = await chooseCopy(deviceA);
    expect((await expectConvergence()).routes[0].stops[0].notes).toBe('Pole missing');
    await deviceA.services.editor.undoEdit(edit);
    expect((await expectConvergence()).copies).toHaveLength(1);
    expect(compareVersions(getVersions(deviceB))).toMatchObject([NOTES_DIFFERENCE]);
  });

  test('stores nothing if storage is full', async () => {
    deviceA.failWritesAfter(0);
    await expect(chooseCopy(deviceA)).rejects.toMatchObject({ code: 'STORAGE_WRITE_FAILED' });
    expect(compareVersions(getVersions(deviceA))).toMatchObject([NOTES_DIFFERENCE]);
  });

  test('waits for an original that lacks the merge which made the copy', async () => {
    await deviceA.deleteRoute(copyId);
    await deviceB.updateStop(routeId, 1, { notes: 'Bench' });
    await deviceB.sync();
    await deviceA.updateStop(routeId, 1, { notes: 'Bin' });
    deviceA.interceptOnce(async (deliverRequest) => {
      await deviceA.updateRoute(routeId, { name: 'Renamed during the call' });
      deviceA.interceptOnce(() => Promise.reject(createNetworkError()));
      return deliverRequest();
    });
    await deviceA.sync();
    await expect(chooseCopy(deviceA)).rejects.toMatchObject({ code: 'ORIGINAL_NOT_SYNCED' });
    await deviceA.sync();
    await chooseCopy(deviceA);
    expect((await expectConvergence()).routes[0].stops[1].notes).toBe('Bin');
  });

  test('is refused if the copy has changed since the user chose', async () => {
    const versions = getVersions(deviceA);
    await deviceB.updateStop(copyId, 1, { boardingCount: 4 });
    await expectConvergence();
    await expect(
      deviceA.services.sync.combineConflictCopy(copyId, {}, versions)
    ).rejects.toMatchObject({ code: 'EDIT_CONFLICT' });
  });
});

describe('Keep both', () => {
  test('on both devices leaves two ordinary routes', async () => {
    for (const { services } of [deviceA, deviceB]) await services.sync.keepConflictCopy(copyId);
    expect((await expectConvergence()).routes).toHaveLength(2);
    expect(deviceB.services.store.get(conflictCopyIdsAtom).size).toBe(0);
    expect(deviceB.services.store.get(snackbarAtom)).toBeNull();
  });

  test('is refused once the Combine of another device has arrived', async () => {
    await chooseCopy(deviceA);
    await expectConvergence();
    await expect(deviceB.services.sync.keepConflictCopy(copyId)).rejects.toMatchObject({
      code: 'CONFLICT_RESOLVED',
    });
  });

  test('yields to the Combine of another device that had not arrived, and says so', async () => {
    await chooseCopy(deviceA);
    await deviceB.services.sync.keepConflictCopy(copyId);
    expect(await expectConvergence()).toMatchObject({ routes: [{ id: routeId }], copies: [] });
    expect(deviceB.services.store.get(snackbarAtom).message).toContain('already resolved');
  });

  test('followed by an edit keeps that edit, under one suffix', async () => {
    await chooseCopy(deviceA);
    await deviceB.services.sync.keepConflictCopy(copyId);
    await deviceB.updateRoute(copyId, { name: 'Short (conflict copy)' });
    expect((await expectConvergence()).copies).toMatchObject([{ name: 'Short (conflict copy)' }]);
  });
});

test('a copy that is kept after its original is deleted takes the full name', async () => {
  await deviceA.deleteRoute(routeId);
  await deviceA.services.sync.keepConflictCopy(copyId);
  expect((await expectConvergence()).routes).toMatchObject([
    { id: copyId, name: ROUTE_NAME, replacedRouteId: routeId },
  ]);
});
