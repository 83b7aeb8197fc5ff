import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getPorts, LOOPBACK_HOST, PROJECT_ID } from './dev/ports.js';

const DEVICE = { name: 'Tablet', platform: 'android', lastSyncedAt: 1799307720000 };
const createClaims = (provider, claims) => ({
  firebase: { sign_in_provider: provider },
  auth_time: 1000,
  ...claims,
});

const LINK_USER_ID = 'link-phone';
const LINKED_DEVICE = { ...DEVICE, lastSyncedAt: null, redeemedAtS: 1000 };
const createLinkContext = (linkUserId, accountId, claims) =>
  environment.authenticatedContext(
    linkUserId,
    createClaims('custom', { accountId, redeemedAtS: 1000, ...claims })
  );

// Each maps the uid in a path to a caller's context.
const CALLERS = {
  owner: (userId) => environment.authenticatedContext(userId, createClaims('password')),
  'linked device': (userId) => createLinkContext(LINK_USER_ID, userId),
  'signed-out linked device': (userId) => createLinkContext('link-unlisted', userId),
  "another account's linked device": () => createLinkContext(LINK_USER_ID, 'other'),
  'link session of version 1.0': (userId) =>
    environment.authenticatedContext(userId, createClaims('custom', { redeemedAtS: 1000 })),
  'anonymous owner': (userId) =>
    environment.authenticatedContext(userId, createClaims('anonymous')),
  'another user': () =>
    environment.authenticatedContext('other', createClaims('password', { role: 'operator' })),
  'another anonymous user': () =>
    environment.authenticatedContext('guest', createClaims('anonymous')),
  unauthenticated: () => environment.unauthenticatedContext(),
};

const READS = ['get', 'list'];
// Maps each path to the operations that its owner may perform.
const OWNER_OPERATIONS = {
  'users/UID': ['get'],
  'users/UID/devices/tablet': [...READS, 'update', 'create'],
  'users/UID/sync/state': ['get'],
  'users/UID/uploads/route': READS,
  'users/UID/routes/route': READS,
  'users/UID/tracks/track': READS,
  'users/UID/tracks/track/trackParts/0': READS,
  'users/UID/devices/tablet/nested/document': [],
  'users/UID/entitlements/premium': [],
  'deletedUsers/marker-UID': [],
  'linkCodes/UID': [],
  'linkCodeAttempts/UID': [],
  'roadTiles/UID': [],
  'roadExtracts/UID': [],
  'unknown/UID': [],
};

const LINKED_DEVICE_OPERATIONS = {
  'users/UID/devices/tablet': READS,
  'users/UID/sync/state': ['get'],
};

function listExpectedOperations(callerName, path) {
  const operationsByCaller = {
    owner: OWNER_OPERATIONS[path],
    'anonymous owner': OWNER_OPERATIONS[path].filter((name) => READS.includes(name)),
    'linked device': LINKED_DEVICE_OPERATIONS[path],
  };
  return operationsByCaller[callerName] ?? [];
}

let environment;
let userId;

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({
    // A project of its own, so that these documents are invisible to the functions.
    projectId: `${PROJECT_ID}-rules`,
    firestore: { host: LOOPBACK_HOST, port: getPorts().firestore, rules },
  });
});

beforeEach(async () => {
  userId = randomUUID();
  await writeAsServer(`users/${userId}/devices/${LINK_USER_ID}`, LINKED_DEVICE);
});

afterAll(() => environment.cleanup());

const runAsServer = (path, operation) =>
  environment.withSecurityRulesDisabled((context) => operation(context.firestore().doc(path)));
const writeAsServer = (path, fields) => runAsServer(path, (reference) => reference.set(fields));
const getOwnerReference = (subpath = '') =>
  CALLERS.owner(userId).firestore().doc(`users/${userId}${subpath}`);

async function listAllowedOperations(reference) {
  const operations = {
    get: () => reference.get(),
    list: () => reference.parent.get(),
    update: () => reference.update({ name: 'Renamed' }),
    delete: () => reference.delete(),
    create: () =>
      runAsServer(reference.path, (stored) => stored.delete()).then(() => reference.set(DEVICE)),
  };
  await writeAsServer(reference.path, DEVICE);
  const allowedOperations = [];
  for (const [name, operation] of Object.entries(operations)) {
    await operation().then(
      () => allowedOperations.push(name),
      (error) => expect(error.code).toBe('permission-denied')
    );
  }
  return allowedOperations;
}

describe.each(Object.keys(CALLERS))('as %s', (callerName) => {
  test.each(Object.keys(OWNER_OPERATIONS))('%s allows only its listed operations', async (path) => {
    const reference = CALLERS[callerName](userId).firestore().doc(path.replace('UID', userId));
    expect(await listAllowedOperations(reference)).toEqual(
      listExpectedOperations(callerName, path)
    );
  });

  test('no query spans users', async () => {
    const firestore = CALLERS[callerName](userId).firestore();
    for (const name of ['devices', 'routes', 'trackParts']) {
      await assertFails(firestore.collectionGroup(name).get());
    }
  });
});

test.each([
  { role: 'operator' },
  { timetableAccountId: 'other' },
  { plan: 'premium' },
  { revokedAtS: 0 },
  { redeemedAtS: 1000 },
])('the owner cannot write %j', async (fields) => {
  await assertFails(getOwnerReference().set(fields));
  await writeAsServer(`users/${userId}`, { role: null });
  await assertFails(getOwnerReference().update(fields));
  await assertFails(getOwnerReference('/devices/tablet').set({ ...DEVICE, ...fields }));
});

test.each([
  { name: 'x'.repeat(101) },
  { name: '' },
  { name: 7 },
  { platform: 'x'.repeat(21) },
  { lastSyncedAt: 'today' },
])('a device document with %j is refused', (fields) =>
  assertFails(getOwnerReference('/devices/tablet').set({ ...DEVICE, ...fields }))
);

test('a device document needs every field, and takes a name of 100 multi-byte characters', async () => {
  await assertFails(getOwnerReference('/devices/tablet').set({ name: 'Tablet' }));
  await assertSucceeds(
    getOwnerReference('/devices/tablet').set({ ...DEVICE, name: '駅'.repeat(100) })
  );
});

test('a deleted user can neither write a device document nor reach the marker', async () => {
  await writeAsServer(`deletedUsers/${userId}`, {});
  await assertFails(getOwnerReference('/devices/tablet').set(DEVICE));
  expect(
    await listAllowedOperations(CALLERS.owner(userId).firestore().doc(`deletedUsers/${userId}`))
  ).toEqual([]);
});

test('a linked device alone updates its document, and can neither unlist nor renew itself', async () => {
  const path = `users/${userId}/devices/${LINK_USER_ID}`;
  const reference = CALLERS['linked device'](userId).firestore().doc(path);
  await assertSucceeds(reference.set(DEVICE, { merge: true }));
  await assertFails(reference.set(DEVICE));
  await assertFails(reference.update({ redeemedAtS: 3000 }));
  await assertFails(reference.delete());
  await assertFails(CALLERS.owner(userId).firestore().doc(path).update({ name: 'Renamed' }));
  await runAsServer(path, (stored) => stored.delete());
  await assertFails(reference.set(DEVICE));
});

test('a sign-in from before the last revocation has no access', async () => {
  await writeAsServer(`users/${userId}`, { revokedAtS: 2000 });
  const readState = (context) => context.firestore().doc(`users/${userId}/sync/state`).get();
  const readAsOwner = (claims) =>
    readState(environment.authenticatedContext(userId, createClaims('password', claims)));
  const readAsLinkUser = (claims) => readState(createLinkContext(LINK_USER_ID, userId, claims));
  await assertFails(readAsOwner({ auth_time: 1999 }));
  await assertSucceeds(readAsOwner({ auth_time: 2000 }));
  await assertFails(readAsLinkUser({ auth_time: 2500, redeemedAtS: 1999 }));
  await assertSucceeds(readAsLinkUser({ redeemedAtS: 2000 }));
});
