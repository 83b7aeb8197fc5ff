import { noop } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { flushPromises } from '../../../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createTestCandidate, signInTestDevice } from '../../../dev/testing/signInTestDevice.js';
import { createBackend } from '../../api/createBackend.js';
import { expiredAccountAtom, timetableLinkAtom } from '../../state/accountAtoms.js';
import { accountAtom, settingsAtom } from '../../state/atoms.js';
import { routesAtom } from '../../state/selectors.js';

async function createLinkedDevice(overrides) {
  const device = await createTestDevice(overrides);
  await device.timetable.linkCandidate(createTestCandidate(device, 'operator'));
  await device.routes.addRoutes([createFinishedRoute()]);
  return device;
}

test('launches signed in without waiting for Auth', async () => {
  const auth = { subscribe: () => noop };
  const { store } = await relaunchTestDevice(await createLinkedDevice(), { auth });
  expect(store.get(accountAtom)).toMatchObject({ userId: 'operator' });
  expect(store.get(timetableLinkAtom)).toMatchObject({ accountLabel: 'Sample Transit' });
});

test('clears credentials that survived an uninstall', async () => {
  const { auth } = await createLinkedDevice();
  const { store } = await createTestDevice({ auth });
  expect(auth.getUserId()).toBeNull();
  expect(store.get(accountAtom)).toBeNull();
});

test('saves routes in a build with no backend, and says why it cannot sign in', async () => {
  const { store, routes, account } = await createTestDevice(createBackend({ firebaseConfig: {} }));
  await routes.addRoutes([createFinishedRoute()]);
  expect(store.get(routesAtom)).toHaveLength(1);
  for (const mode of ['PASSWORD', 'LINK_CODE']) {
    await expect(account.verifyCredentials(mode, {})).rejects.toMatchObject({
      code: 'BACKEND_NOT_CONFIGURED',
    });
  }
});

test('keeps the routes when the session expires, and restores the link on sign-in', async () => {
  const device = await createLinkedDevice();
  await device.auth.signOut();
  await flushPromises();
  expect(device.store.get(expiredAccountAtom)).toMatchObject({ userId: 'operator' });
  expect(device.store.get(timetableLinkAtom)).toBeNull();
  expect(device.store.get(routesAtom)).toHaveLength(1);
  await signInTestDevice(device, 'operator');
  expect(device.store.get(timetableLinkAtom)).not.toBeNull();
});

test('signing out unlinks and turns cloud sync off', async () => {
  const device = await createLinkedDevice();
  await device.settings.updateSettings({ cloudSync: true });
  await device.account.signOut({ removeRoutes: false });
  await flushPromises();
  expect(device.store.get(settingsAtom).cloudSync).toBe(false);
  expect(device.store.get(expiredAccountAtom)).toBeNull();
  expect(device.store.get(routesAtom)).toHaveLength(1);
  await signInTestDevice(device, 'operator');
  expect(device.store.get(timetableLinkAtom)).toBeNull();
});

test('stays signed out if the account cannot be stored', async () => {
  const device = await createTestDevice();
  device.keyValueStore.beforeWrite = () => Promise.reject(new Error('Disk is full'));
  await expect(signInTestDevice(device, 'operator')).rejects.toMatchObject({
    code: 'STORAGE_WRITE_FAILED',
  });
  await flushPromises();
  expect([device.store.get(accountAtom), device.auth.getUserId()]).toEqual([null, null]);
});

test('completes a deletion whose response was lost', async () => {
  const device = await createLinkedDevice({
    callFunction: () => Promise.reject(new AppError('ACCOUNT_DELETED', 'deleted')),
  });
  device.auth.callWithPassword = () => Promise.reject(new AppError('TIMEOUT', 'no response'));
  await device.account.deleteAccount('password', { routeCount: 0, hasChanges: false });
  expect(device.store.get(accountAtom)).toBeNull();
  expect(device.store.get(routesAtom)).toMatchObject([{ local: { ownerId: null } }]);
});
