import axios from 'axios';
import { randomUUID } from 'node:crypto';

import { createBackend } from './createBackend.js';
import { getEmulatorOptions } from '../../dev/ports.js';
import { createFinishedRoute } from '../../dev/testing/createFinishedRoute.js';
import { createTestDevice } from '../../dev/testing/createTestDevice.js';
import {
  createEmulatorUser,
  getAdminServices,
  postFunction,
  waitUntilRevocable,
} from '../../dev/testing/emulators.js';
import { accountAtom } from '../state/atoms.js';

async function openDevice(user) {
  const { auth, callFunction } = createBackend({ ...getEmulatorOptions(), appName: randomUUID() });
  const device = await createTestDevice({ auth, callFunction });
  if (user) {
    await device.account.completeSignIn(await device.account.verifyCredentials('PASSWORD', user));
  }
  return device;
}

const getAuthUser = ({ auth }) => new Promise((resolve) => auth.subscribe(resolve));

test('verifying credentials changes neither the account nor the token', async () => {
  const user = await createEmulatorUser();
  const { account, routes, store, callFunction } = await openDevice(user);
  await routes.addRoutes([createFinishedRoute()]);
  const candidate = await account.verifyCredentials('PASSWORD', await createEmulatorUser());
  expect(candidate).toMatchObject({ joiningCount: 0, hiddenCount: 1, timetableLabel: null });
  expect(store.get(accountAtom).userId).toBe(user.userId);
  expect((await callFunction('getAccount')).userId).toBe(user.userId);
});

test('creating an account can be repeated with the same password only', async () => {
  const user = await createEmulatorUser();
  const { verifyCredentials } = (await openDevice()).account;
  expect((await verifyCredentials('NEW_ACCOUNT', user)).account.userId).toBe(user.userId);
  await expect(
    verifyCredentials('NEW_ACCOUNT', { ...user, password: 'another-password' })
  ).rejects.toMatchObject({ code: 'EMAIL_IN_USE' });
});

test('a deleted anonymous user is replaced without failing the call', async () => {
  const device = await openDevice();
  const getErrorCode = () =>
    device
      .callFunction('redeemLinkCode', { code: '000000000000', isPreview: true })
      .catch((error) => error.code);
  expect(await getErrorCode()).toBe('INVALID_LINK_CODE');
  const { userId } = await getAuthUser(device);
  await getAdminServices().auth.deleteUser(userId);
  expect(await getErrorCode()).toBe('INVALID_LINK_CODE');
  expect((await getAuthUser(device)).userId).not.toBe(userId);
});

test('signing out other devices preserves this one and its calls in flight', async () => {
  const user = await createEmulatorUser();
  const [phone, tablet] = [await openDevice(user), await openDevice(user)];
  await waitUntilRevocable();
  let isFinished = false;
  const revocation = phone.account.signOutOtherDevices(user.password).finally(() => {
    isFinished = true;
  });
  while (!isFinished) await phone.callFunction('getAccount');
  await revocation;
  await expect(tablet.callFunction('getAccount')).rejects.toMatchObject({
    code: 'UNAUTHENTICATED',
  });
  expect((await phone.callFunction('getAccount')).userId).toBe(user.userId);
  expect(phone.store.get(accountAtom).userId).toBe(user.userId);
  expect(tablet.store.get(accountAtom)).toBeNull();
});

test("a deleted account's routes join the next account, though the device missed the deletion", async () => {
  const user = await createEmulatorUser();
  const { account, auth, routes } = await openDevice(user);
  await routes.addRoutes([createFinishedRoute()]);
  await auth.signOut();
  await postFunction('deleteAccount', {}, user.idToken);
  const candidate = await account.verifyCredentials('PASSWORD', await createEmulatorUser());
  expect(candidate).toMatchObject({ joiningCount: 1, hiddenCount: 0 });
});

test('an account function is not called with an anonymous token', async () => {
  const { callFunction } = await openDevice();
  await callFunction('reverseGeocode', { points: [] });
  await expect(callFunction('getAccount')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('a late request to delete the guest user preserves the account that replaced it', async () => {
  const user = await createEmulatorUser();
  const { auth, callFunction } = await openDevice(user);
  await auth.deleteGuestUser();
  expect((await callFunction('getAccount')).userId).toBe(user.userId);
});

test.each([
  ['SERVER_ERROR', () => Promise.reject(Object.assign(new Error(), { response: { status: 401 } }))],
  ['NETWORK_UNAVAILABLE', async () => ({ status: 200, data: '<html></html>' })],
])("stays signed in after %s from a response that is not the function's", async (code, post) => {
  const user = await createEmulatorUser();
  const { store, callFunction } = await openDevice(user);
  jest.spyOn(axios, 'post').mockImplementationOnce(post);
  await expect(callFunction('getAccount')).rejects.toMatchObject({ code });
  expect((await callFunction('getAccount')).userId).toBe(user.userId);
  expect(store.get(accountAtom).userId).toBe(user.userId);
});
