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

// Each maps the uid in a path to a caller's context.
const CALLERS = {
  owner: (userId) => environment.authenticatedContext(userId, createClaims('password')),
  'owner by link code': (userId) =>
    environment.authenticatedContext(userId, createClaims('custom')),
  'anonymous owner': (userId) =>
    environment.authenticatedContext(userId, createClaims('anonymous')),
  'another user': () =>
    environment.authenticatedContext('other', createClaims('password', { role: 'operator' })),
  'another anonymous user': () =>
    environment.authenticatedContext('guest', createClaims('anonymous')),
  nobody: () => environment.unauthenticatedContext(),
};

const READS = ['get', 'list'];
// Maps each path to the operations that its owner may perform.
const OWNER_OPERATIONS = {
  'users/UID': ['get'],
  'users/UID/devices/tablet': [...READS, 'update', 'delete', 'create'],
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

beforeEach(() => {
  userId = randomUUID();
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
  test.each(Object.entries(OWNER_OPERATIONS))(
    '%s allows only its listed operations',
    async (path, operations) => {
      const expectedOperations = operations.filter(
        (name) =>
          callerName.startsWith('owner') ||
          (callerName === 'anonymous owner' && READS.includes(name))
      );
      const reference = CALLERS[callerName](userId).firestore().doc(path.replace('UID', userId));
      expect(await listAllowedOperations(reference)).toEqual(expectedOperations);
    }
  );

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

test('a sign-in from before the last revocation has no access', async () => {
  await writeAsServer(`users/${userId}`, { revokedAtS: 2000 });
  const readState = (claims) =>
    environment
      .authenticatedContext(userId, createClaims('custom', claims))
      .firestore()
      .doc(`users/${userId}/sync/state`)
      .get();
  await assertFails(readState({ auth_time: 1999 }));
  await assertFails(readState({ auth_time: 2500, redeemedAtS: 1999 }));
  await assertSucceeds(readState({ auth_time: 2000 }));
});
