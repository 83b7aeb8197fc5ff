import { range } from 'es-toolkit';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createFirestoreSyncStore } from './createFirestoreSyncStore.js';
import { handleSyncRequest } from './handleSyncRequest.js';
import { MAX_REQUEST_BYTES } from '../../../core/limits.js';
import { omitLocalFields } from '../../../core/sync/recordSchema.js';
import { decodeTrack } from '../../../core/track/trackCodec.js';
import { PROJECT_ID } from '../../../dev/ports.js';
import { createEmulatorSyncDevice } from '../../../dev/testing/createEmulatorSyncDevice.js';
import {
  createEmulatorUser,
  getAdminServices,
  postFunction,
  waitUntilRevocable,
} from '../../../dev/testing/emulators.js';
import { createPush, createSyncRequest } from '../../../dev/testing/syncRequests.js';
import { createMaximalPush } from '../../../dev/testing/testSyncStoreContract.js';
import { VERSION_1_DOCUMENTS } from '../../../dev/testing/version1Account.js';

const { auth, firestore } = getAdminServices();
const { record, tracks } = createPush();

afterAll(() => firestore.terminate());

const createPushRequest = ({ userId }, fields) =>
  createSyncRequest(userId, { records: [record], tracks, ...fields });

async function expectRefusal(
  user,
  { body = createPushRequest(user), idToken = user.idToken },
  status,
  code
) {
  const response = await postFunction('syncRoutes', body, idToken);
  expect([response.status, response.body.error?.code]).toEqual([status, code]);
  expect(await firestore.doc(`users/${user.userId}`).listCollections()).toEqual([]);
}

describe('tokens', () => {
  test('a missing, malformed or forged token is refused', async () => {
    const user = await createEmulatorUser();
    const [header, payload] = user.idToken.split('.');
    const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), aud: 'another-project' };
    const forgedToken = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
    for (const idToken of [null, 'not-a-token', forgedToken]) {
      await expectRefusal(user, { idToken }, 401, 'UNAUTHENTICATED');
    }
  });

  test('a revoked token is refused', async () => {
    const user = await createEmulatorUser();
    await waitUntilRevocable();
    await auth.revokeRefreshTokens(user.userId);
    await expectRefusal(user, {}, 401, 'TOKEN_REVOKED');
  });

  test('an anonymous user is refused', async () => {
    await expectRefusal(
      await createEmulatorUser({ isAnonymous: true }),
      {},
      403,
      'ACCOUNT_REQUIRED'
    );
  });

  test('a push after deleteAccount is refused, and no route or track remains', async () => {
    const user = await createEmulatorUser();
    expect((await postFunction('syncRoutes', createPushRequest(user), user.idToken)).status).toBe(
      200
    );
    expect((await postFunction('deleteAccount', {}, user.idToken)).status).toBe(200);
    await expectRefusal(user, {}, 401, 'ACCOUNT_DELETED');
  });
});

describe('ids of another user', () => {
  test('as userId are refused', async () => {
    const [owner, caller] = [await createEmulatorUser(), await createEmulatorUser()];
    for (const user of [owner, caller]) {
      await expectRefusal(
        user,
        { body: createPushRequest(owner), idToken: caller.idToken },
        403,
        'USER_MISMATCH'
      );
    }
  });

  test('as route and track ids reach nothing', async () => {
    const [owner, caller] = [await createEmulatorUser(), await createEmulatorUser()];
    await postFunction('syncRoutes', createPushRequest(owner), owner.idToken);
    const request = createPushRequest(caller, {
      tracks: [],
      requestedTrackIds: [record.rawTrackId],
    });
    const { body } = await postFunction('syncRoutes', request, caller.idToken);
    expect(body).toMatchObject({
      results: [{ status: 'TRACK_REQUIRED' }],
      records: [],
      tracks: [{ data: null }],
    });
  });
});

describe('bodies', () => {
  let user;

  beforeAll(async () => {
    user = await createEmulatorUser();
  });

  test.each([
    ['a route id with a slash', { records: [{ ...record, id: 'a/b/c' }] }],
    ['a reserved route id', { records: [{ ...record, id: '__name__' }] }],
    ['a track id with a slash', { tracks: [{ ...tracks[0], id: '../../other' }] }],
    ['a requested id with a slash', { requestedTrackIds: ['a/trackParts/0'] }],
    ['a repeated route id', { records: [record, record] }],
    ['51 records', { records: range(51).map((index) => ({ id: `route-${index}` })) }],
    ['a null record', { records: [null] }],
    ['a negative cursor', { cursor: -1 }],
    ['no protocolVersion', { protocolVersion: undefined }],
  ])('%s is refused', (_, fields) =>
    expectRefusal(user, { body: createPushRequest(user, fields) }, 400, 'INVALID_REQUEST')
  );

  test('malformed JSON is refused', () => expectRefusal(user, { body: '{"records":' }, 400));

  test('an oversized body is refused', () => {
    const body = createPushRequest(user, {
      tracks: [{ id: 'large', data: 'A'.repeat(MAX_REQUEST_BYTES) }],
    });
    return expectRefusal(user, { body }, 413, 'REQUEST_TOO_LARGE');
  });

  test.each([
    [1, 'APP_TOO_OLD'],
    [3, 'SERVER_TOO_OLD'],
  ])('protocolVersion %d gives %s, whatever the other fields', (protocolVersion, code) =>
    expectRefusal(user, { body: { protocolVersion } }, 400, code)
  );
});

test('a route at both limits syncs whole from one device to another', async () => {
  const user = await createEmulatorUser();
  const [sender, receiver] = [
    await createEmulatorSyncDevice(user),
    await createEmulatorSyncDevice(user),
  ];
  const push = createMaximalPush();
  const tracksById = Object.fromEntries(push.tracks.map(({ id, data }) => [id, decodeTrack(data)]));
  const [route] = await sender.services.routes.addRoutes([{ route: push.record, tracksById }]);
  await sender.services.sync.syncNow();
  await receiver.services.sync.syncNow();
  expect(omitLocalFields(receiver.getRoute(route.id))).toEqual(omitLocalFields(route));
  for (const { id, data } of push.tracks) {
    const storedData = await receiver.services.database.runExclusive((transaction) =>
      transaction.readEncodedTrack(id)
    );
    expect(storedData === data).toBe(true);
  }
});

test('three devices that sync at once lose nothing', async () => {
  const user = await createEmulatorUser();
  const devices = await Promise.all(range(3).map(() => createEmulatorSyncDevice(user)));
  const { id } = await devices[0].addRoute();
  for (const device of devices) await device.sync();
  await Promise.all(
    devices.map(async (device, deviceIndex) => {
      await device.updateStop(id, deviceIndex, { notes: `Note ${deviceIndex}` });
      for (const routeIndex of range(3)) {
        await device.addRoute({ name: `Route ${deviceIndex}.${routeIndex}` });
        await device.sync();
      }
    })
  );
  for (const device of [...devices, ...devices]) await device.services.sync.syncNow();
  const [routes, ...otherRouteLists] = devices.map((device) =>
    device.listRoutes().map(omitLocalFields)
  );
  expect(otherRouteLists).toEqual([routes, routes]);
  expect(routes).toHaveLength(10);
  const notes = routes.flatMap(({ stops }) => stops.map((stop) => stop.notes)).filter(Boolean);
  expect(notes.sort()).toEqual(['Note 0', 'Note 1', 'Note 2']);
});

// In this process, as in a deployed instance: the emulator would start a process per request.
test('50 users who push the same ids at once each keep their own route', async () => {
  const userIds = range(50).map(() => firestore.collection('users').doc().id);
  const sendRequests = (createRequest) =>
    Promise.all(
      userIds.map((userId) =>
        handleSyncRequest(createFirestoreSyncStore(firestore, userId), createRequest(userId))
      )
    );
  await sendRequests((userId) =>
    createPushRequest({ userId }, { records: [{ ...record, name: userId }] })
  );
  const pages = await sendRequests((userId) =>
    createSyncRequest(userId, { requestedTrackIds: [record.rawTrackId] })
  );
  expect(pages).toMatchObject(userIds.map((name) => ({ records: [{ name }], tracks })));
});

test('documents of format version 1 open whole, and reach every device after a restore', async () => {
  const user = await createEmulatorUser();
  async function restoreDocuments() {
    for (const name of ['routes', 'tracks']) {
      await firestore.recursiveDelete(firestore.collection(`users/${user.userId}/${name}`));
    }
    for (const [path, fields] of Object.entries(VERSION_1_DOCUMENTS)) {
      await firestore.doc(`users/${user.userId}/${path}`).set(fields);
    }
  }
  await restoreDocuments();
  const [phone, tablet] = await Promise.all(range(2).map(() => createEmulatorSyncDevice(user)));
  for (const device of [phone, tablet]) await device.services.sync.syncNow();
  expect(phone.listRoutes().filter(phone.services.database.hasTracks)).toHaveLength(7);
  await tablet.updateRoute('uploaded', { name: 'After the backup' });
  await tablet.services.sync.syncNow();

  await restoreDocuments();
  const parameters = ['functions/scripts/resetSyncHistory.js', '--project', PROJECT_ID];
  await promisify(execFile)(process.execPath, parameters, { env: process.env });
  // This change takes the number that the tablet's cursor already has.
  const { id } = await phone.addRoute();
  for (const device of [phone, tablet, phone]) await device.services.sync.syncNow();
  expect(tablet.getRoute(id).id).toBe(id);
  expect(phone.getRoute('uploaded').name).toBe('After the backup');
});
