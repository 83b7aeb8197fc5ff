import { range } from 'es-toolkit';

import {
  callAuth,
  createEmulatorUser,
  getAdminServices,
  postFunction,
  waitUntilRevocable,
} from '../../../dev/testing/emulators.js';
import { createOperator } from '../../../dev/testing/timetable.js';

const { auth, firestore } = getAdminServices();
afterAll(() => firestore.terminate());

const DEVICE = { name: 'Tablet', platform: 'android' };

const createGuest = () => createEmulatorUser({ isAnonymous: true });
const getOutcome = ({ status, body }) => `${status} ${body.error?.code ?? 'OK'}`;
const callAs = async ({ idToken }, name, body = {}) =>
  getOutcome(await postFunction(name, body, idToken));
const createCode = async ({ idToken }) =>
  (await postFunction('createLinkCode', {}, idToken)).body.code;
const redeemCode = async (body, guest) =>
  postFunction(
    'redeemLinkCode',
    { isPreview: false, device: DEVICE, ...body },
    (guest ?? (await createGuest())).idToken
  );
const listCodes = async ({ userId }) =>
  (await firestore.collection('linkCodes').where('userId', '==', userId).get()).docs;
const createCustomToken = async (owner) =>
  (await redeemCode({ code: await createCode(owner) })).body.customToken;

const listDevices = async ({ userId }) =>
  (await firestore.collection(`users/${userId}/devices`).get()).docs.map((entry) => entry.data());

async function linkDevice(owner) {
  const { customToken, linkUserId } = (await redeemCode({ code: await createCode(owner) })).body;
  const { idToken } = await callAuth('signInWithCustomToken', { token: customToken });
  return { idToken, customToken, deviceId: linkUserId };
}

describe('link codes', () => {
  test('a code is stored hashed, survives a preview, and signs in once', async () => {
    const owner = await createOperator();
    const code = await createCode(owner);
    const [snapshot] = await listCodes(owner);
    expect(JSON.stringify([snapshot.id, snapshot.data()])).not.toMatch(
      new RegExp(code.replaceAll('-', '-?'), 'i')
    );
    expect(snapshot.get('expiresAt').toMillis() - snapshot.get('createdAt')).toBe(600000);

    const preview = await redeemCode({ code, isPreview: true });
    expect(preview.body).toEqual({
      userId: owner.userId,
      email: owner.email,
      timetableAccountId: expect.any(String),
      timetableLabel: 'Sample Transit',
      deletedUserIds: [],
    });
    const { body } = await redeemCode({ code: ` ${code.toLowerCase().replaceAll('0', 'o')} ` });
    const { idToken } = await callAuth('signInWithCustomToken', { token: body.customToken });
    expect((await postFunction('getAccount', {}, idToken)).body).toEqual(preview.body);
    expect(getOutcome(await redeemCode({ code }))).toBe('403 INVALID_LINK_CODE');
  });

  test('an expired code is refused', async () => {
    const owner = await createEmulatorUser();
    const code = await createCode(owner);
    await (await listCodes(owner))[0].ref.update({ expiresAt: new Date() });
    expect(getOutcome(await redeemCode({ code }))).toBe('403 INVALID_LINK_CODE');
  });

  test('a password change invalidates outstanding codes', async () => {
    const owner = await createEmulatorUser();
    const code = await createCode(owner);
    await waitUntilRevocable();
    await auth.updateUser(owner.userId, { password: 'another-password' });
    expect(getOutcome(await redeemCode({ code }))).toBe('403 INVALID_LINK_CODE');
  });

  test('of two simultaneous redemptions exactly one succeeds', async () => {
    const code = await createCode(await createEmulatorUser());
    const guests = await Promise.all(range(2).map(createGuest));
    const responses = await Promise.all(guests.map((guest) => redeemCode({ code }, guest)));
    expect(responses.map(getOutcome).sort()).toEqual(['200 OK', '403 INVALID_LINK_CODE']);
  });

  test('after five invalid codes a caller is refused even a valid one', async () => {
    const code = await createCode(await createEmulatorUser());
    const guest = await createGuest();
    for (const index of range(5)) {
      const body = { code: `0000-0000-000${index}`, isPreview: index % 2 === 0 };
      expect(getOutcome(await redeemCode(body, guest))).toBe('403 INVALID_LINK_CODE');
    }
    expect(getOutcome(await redeemCode({ code }, guest))).toBe('429 RATE_LIMITED');
    expect(getOutcome(await redeemCode({ code }))).toBe('200 OK');
  });

  test('an anonymous user cannot create a code', async () => {
    expect(await callAs(await createGuest(), 'createLinkCode')).toBe('403 ACCOUNT_REQUIRED');
  });
});

describe('a device signed in by code', () => {
  let owner, device;

  beforeEach(async () => {
    owner = await createEmulatorUser();
    device = await linkDevice(owner);
  });

  test('is listed before it makes any call', async () => {
    expect(await listDevices(owner)).toMatchObject([{ ...DEVICE, lastSyncedAt: null }]);
  });

  test('cannot manage the account or its other devices', async () => {
    const { deviceId } = await linkDevice(owner);
    for (const name of ['createLinkCode', 'deleteAccount', 'signOutOtherDevices', 'removeDevice']) {
      expect(await callAs(device, name, { deviceId })).toBe('403 PASSWORD_REQUIRED');
    }
  });

  test.each([
    ['update', () => ({ password: 'another-password' })],
    ['update', () => ({ email: `other-${owner.email}` })],
    ['delete', () => ({})],
  ])("leaves the account's sign-in as it is when it calls Auth's %s", async (method, getFields) => {
    expect(
      (await callAuth(method, { idToken: device.idToken, ...getFields() })).error
    ).toBeUndefined();
    const { email, password, userId } = owner;
    expect((await callAuth('signInWithPassword', { email, password })).localId).toBe(userId);
    expect(await callAs(owner, 'getAccount')).toBe('200 OK');
  });

  test.each(['owner', 'device'])('is signed out singly, and for good, by the %s', async (name) => {
    const otherDevice = await linkDevice(owner);
    const { deviceId, customToken: token } = device;
    expect(await callAs({ owner, device }[name], 'removeDevice', { deviceId })).toBe('200 OK');
    expect(await callAs(device, 'getAccount')).toBe('401 TOKEN_REVOKED');
    await expect(auth.getUser(deviceId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    const replayedSession = await callAuth('signInWithCustomToken', { token });
    expect(await callAs(replayedSession, 'getAccount')).toBe('401 TOKEN_REVOKED');
    expect(await callAs(otherDevice, 'getAccount')).toBe('200 OK');
    expect(await listDevices(owner)).toHaveLength(1);
  });

  test('is signed out by a password change, and unlisted at the next sign-in', async () => {
    const credentials = { email: owner.email, password: 'another-password' };
    await waitUntilRevocable();
    await auth.updateUser(owner.userId, { password: credentials.password });
    expect(await callAs(device, 'getAccount')).toBe('401 TOKEN_REVOKED');
    await callAs(await callAuth('signInWithPassword', credentials), 'getAccount');
    expect(await listDevices(owner)).toEqual([]);
  });

  test('has no access while the account is disabled', async () => {
    await auth.updateUser(owner.userId, { disabled: true });
    expect(await callAs(device, 'getAccount')).toBe('401 TOKEN_REVOKED');
  });

  test('is deleted with the account, and is told so', async () => {
    await callAs(owner, 'deleteAccount');
    expect(await callAs(device, 'getAccount')).toBe('401 ACCOUNT_DELETED');
    expect((await auth.getUsers([{ uid: device.deviceId }])).users).toEqual([]);
  });
});

test("a link session of version 1.0, which is the account's own user, is refused", async () => {
  const { userId } = await createEmulatorUser();
  const token = await auth.createCustomToken(userId, { redeemedAtS: Math.ceil(Date.now() / 1000) });
  const session = await callAuth('signInWithCustomToken', { token });
  expect(await callAs(session, 'getAccount')).toBe('401 TOKEN_REVOKED');
});

test('removing a device that the app listed deletes no user of that id', async () => {
  const [owner, otherUser] = await Promise.all(range(2).map(() => createEmulatorUser()));
  const deviceId = otherUser.userId;
  await firestore.doc(`users/${owner.userId}/devices/${deviceId}`).set(DEVICE);
  expect(await callAs(owner, 'removeDevice', { deviceId })).toBe('200 OK');
  expect(await listDevices(owner)).toEqual([]);
  expect(await callAs(otherUser, 'getAccount')).toBe('200 OK');
});

test('signOutOtherDevices revokes tokens, codes and custom tokens', async () => {
  const owner = await createEmulatorUser();
  const token = await createCustomToken(owner);
  const code = await createCode(owner);
  await waitUntilRevocable();
  expect(await callAs(owner, 'signOutOtherDevices')).toBe('200 OK');
  expect(await callAs(owner, 'getAccount')).toBe('401 TOKEN_REVOKED');
  expect(getOutcome(await redeemCode({ code }))).toBe('403 INVALID_LINK_CODE');
  const lateSession = await callAuth('signInWithCustomToken', { token });
  expect(await callAs(lateSession, 'getAccount')).toBe('401 TOKEN_REVOKED');
});

test("a guest can check an account's cloud copy, but only the account can list it", async () => {
  const [owner, guest] = [await createEmulatorUser(), await createGuest()];
  const { userId } = owner;
  const state = { changeSequence: 3, historyId: 'history-1' };
  await firestore.doc(`users/${userId}/sync/state`).set(state);
  await firestore.doc(`users/${userId}/tracks/track-1`).set({ routeIds: ['route-1'], length: 9 });
  const checkCopy = async (historyId, cursor) =>
    (await postFunction('checkCloudCopy', { userId, historyId, cursor }, guest.idToken)).body;
  expect(await checkCopy('history-1', 3)).toEqual({ isDeleted: false, isIntact: true });
  expect((await checkCopy('history-1', 4)).isIntact).toBe(false);
  expect((await checkCopy(null, 3)).isIntact).toBe(false);
  expect(await callAs(guest, 'listCloudContents', { userId })).toBe('403 ACCOUNT_REQUIRED');
  expect((await postFunction('listCloudContents', {}, owner.idToken)).body).toEqual({
    ...state,
    tracks: [{ id: 'track-1', routeIds: ['route-1'] }],
  });
  await callAs(owner, 'deleteAccount');
  expect(await checkCopy('history-1', 3)).toEqual({ isDeleted: true, isIntact: false });
});

describe('deleteAccount', () => {
  async function createUserWithData() {
    const user = await createOperator();
    const part = firestore.doc(`users/${user.userId}/tracks/track-1/parts/0`);
    await part.set({ text: 'path' });
    return { ...user, hasData: async () => (await part.get()).exists };
  }

  test("removes the caller's user, data and codes, and nobody else's", async () => {
    const [user, otherUser] = await Promise.all(range(2).map(createUserWithData));
    await createCode(user);
    await postFunction('deleteAccount', { userId: otherUser.userId }, user.idToken);
    expect([await user.hasData(), await otherUser.hasData()]).toEqual([false, true]);
    expect(await listCodes(user)).toHaveLength(0);
    expect(await callAs(user, 'getAccount')).toBe('401 ACCOUNT_DELETED');
    const ownerIds = [user.userId, otherUser.userId];
    const { body } = await postFunction('getAccount', { ownerIds }, otherUser.idToken);
    expect(body.deletedUserIds).toEqual([user.userId]);
  });

  test('an interrupted deletion is completed at the next sign-in', async () => {
    const user = await createUserWithData();
    await firestore.doc(`deletedUsers/${user.userId}`).set({});
    expect(await callAs(user, 'getAccount')).toBe('401 ACCOUNT_DELETED');
    expect(await user.hasData()).toBe(false);
  });

  test('an anonymous user can delete itself', async () => {
    const guest = await createGuest();
    expect(await callAs(guest, 'deleteAccount')).toBe('200 OK');
    await expect(auth.getUser(guest.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});
