import { previewSignIn } from './previewSignIn.js';
import { AppError } from '../../../core/AppError.js';
import { describeUnsentWork } from '../../../core/accounts/describeUnsentWork.js';
import { AGENCY_ID } from '../../../core/records/networkRecords.js';
import { flushPromises } from '../../../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncScenario, OTHER_USER_ID, USER_ID } from '../../../dev/testing/syncScenario.js';
import { accountAtom, settingsAtom } from '../../state/atoms.js';
import { accountRecordCountsAtom, keptOwnerLabelAtom } from '../../state/ownershipAtoms.js';
import { unfinishedRouteAtom, visibleRecordsAtoms } from '../../state/selectors.js';

let server, store, deviceA, deviceB, routeId, expectConvergence;

beforeEach(async () => {
  ({ server, store, deviceA, deviceB, routeId, expectConvergence } = await createSyncScenario());
});

const readAtom = (targetAtom) => deviceA.services.store.get(targetAtom);
const listRouteIds = () => deviceA.listRoutes().map(({ id }) => id);
const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });
const previewAs = (userId, fields) =>
  previewSignIn(deviceA.services, {
    userId,
    email: `${userId}@example.com`,
    deletedUserIds: [],
    ...fields,
  });

async function expireSignIn() {
  await deviceA.services.auth.signOut();
  await flushPromises();
}

describe.each([
  ['ROUTE', null, 'name'],
  ['SHARED_STOP', 'stop-1', 'notes'],
  ['LINE', 'line-1', 'lineKey'],
  ['AGENCY', AGENCY_ID, 'agencyName'],
])("an account's %s record", (type, fixedId, field) => {
  const getId = () => fixedId ?? routeId;
  const readValue = () => readAtom(visibleRecordsAtoms[type]).get(getId())?.[field];
  const writeValue = (value) =>
    deviceA.services.records.updateRecord(type, getId(), (record) => ({
      ...record,
      [field]: value,
    }));

  beforeEach(async () => {
    await writeValue('First');
    await deviceA.signOut(false);
  });

  test('can be viewed but not edited after it signs out', async () => {
    await deviceA.relaunch();
    await expectRefusal(writeValue('Second'), 'SIGN_IN_REQUIRED');
    expect(readValue()).toBe('First');
    expect(readAtom(keptOwnerLabelAtom)).toBe(`${USER_ID}@example.com`);
  });

  test('is hidden from when another account signs in until it returns', async () => {
    await deviceA.signIn(OTHER_USER_ID);
    await deviceA.sync();
    expect(readValue()).toBeUndefined();
    await deviceA.signOut(false);
    await deviceA.relaunch();
    expect(readValue()).toBeUndefined();
    await deviceA.services.account.removeKeptRecords();
    await deviceA.signIn(USER_ID);
    await deviceA.sync();
    expect(readValue()).toBe('First');
    expect(store.listRecords()).toContainEqual(expect.objectContaining({ [field]: 'First' }));
    expect(server.getStore(OTHER_USER_ID).listRecords()).toEqual([]);
  });
});

test('a route is deleted only under its own sign-in', async () => {
  await deviceA.signOut(false);
  await expectRefusal(deviceA.deleteRoute(routeId), 'SIGN_IN_REQUIRED');
  await deviceA.signIn(OTHER_USER_ID);
  await deviceA.signOut(false);
  await expectRefusal(deviceA.deleteRoute(routeId), 'ROUTE_NOT_FOUND');
  await deviceA.signIn(USER_ID);
  expect((await expectConvergence()).routes).toHaveLength(1);
});

describe('an unowned route', () => {
  let unownedRoute;
  const listPushedTypes = () =>
    server
      .getStore(OTHER_USER_ID)
      .listRecords()
      .map(({ type }) => type)
      .sort();

  beforeEach(async () => {
    await deviceA.signOut(false);
    unownedRoute = await deviceA.addRoute();
    const addNotes = (stop) => ({ ...stop, notes: 'Shelter' });
    await deviceA.services.records.updateRecord('SHARED_STOP', 'stop-1', addNotes);
  });

  test('is counted for the question, apart from the routes that become hidden', () => {
    expect(previewAs(OTHER_USER_ID)).toMatchObject({
      joiningCount: 1,
      joiningUploadCount: 1,
      uploadCount: 0,
      hiddenCount: 1,
      isSharedDevice: true,
    });
    expect(previewAs(USER_ID)).toMatchObject({ hiddenCount: 0, isSharedDevice: false });
  });

  test('stays out of the account, with its shared stops, until the user adds it', async () => {
    await deviceA.signIn(OTHER_USER_ID, { addsRoutes: false });
    await deviceA.updateRoute(unownedRoute.id, { name: 'Edited' });
    await deviceA.relaunch();
    await deviceA.sync();
    expect(listPushedTypes()).toEqual([]);
    await deviceA.services.account.addUnownedRoutes([unownedRoute.id]);
    await deviceA.sync();
    expect(listPushedTypes()).toEqual(['ROUTE', 'SHARED_STOP']);
  });
});

test("deleting an unowned copy of a route does not delete the account's", async () => {
  const entry = createFinishedRoute();
  await deviceA.services.routes.addRoutes([entry]);
  await deviceA.sync();
  const guestDevice = await createSyncDevice(server);
  await guestDevice.services.routes.addRoutes([entry]);
  await guestDevice.deleteRoute(entry.route.id);
  await guestDevice.signIn(USER_ID);
  await guestDevice.sync();
  expect(await expectConvergence()).toMatchObject({ routes: [{}, {}], copies: [] });
});

describe('an unfinished route', () => {
  const FIELDS = { name: '9', serviceType: 'REGULAR', direction: 'LOOP', resolution: 'LOW' };

  beforeEach(() => deviceA.services.recorder.start(FIELDS));

  test('must be finished before its account signs out or is replaced', async () => {
    await expectRefusal(deviceA.signOut(false), 'ROUTE_UNFINISHED');
    await expectRefusal(deviceA.signIn(OTHER_USER_ID), 'ROUTE_UNFINISHED');
    expect(readAtom(accountAtom).userId).toBe(USER_ID);
  });

  test('goes on recording when the sign-in expires, for that account only', async () => {
    await expireSignIn();
    await deviceA.services.recorder.addStop();
    await expectRefusal(deviceA.signIn(OTHER_USER_ID), 'ROUTE_UNFINISHED');
    await deviceA.signIn(USER_ID);
    expect(readAtom(unfinishedRouteAtom)).toMatchObject({
      state: 'RECORDING',
      stops: [{}],
      local: { ownerId: USER_ID },
    });
  });
});

describe('cloud sync', () => {
  test("is not turned on by the previous account's setting", async () => {
    await expireSignIn();
    await deviceA.signIn(OTHER_USER_ID, { enablesSync: false });
    expect(readAtom(settingsAtom).cloudSync).toBe(false);
    await deviceA.signIn(USER_ID, { enablesSync: false });
    expect(readAtom(settingsAtom).cloudSync).toBe(true);
  });

  test.each([true, false])(
    'returns removed routes at any sign-in, if it was %s',
    async (cloudSync) => {
      await deviceA.services.settings.updateSettings({ cloudSync });
      await deviceA.signOut(true);
      expect(listRouteIds()).toEqual([]);
      await deviceA.relaunch();
      await deviceA.signIn(USER_ID, { enablesSync: false });
      await deviceA.sync();
      expect(listRouteIds()).toEqual([routeId]);
    }
  );
});

test('unsent work includes deletions and records of every type', async () => {
  await deviceA.deleteRoute(routeId);
  expect(describeUnsentWork(readAtom(accountRecordCountsAtom))).toBe('1 deletion');
  await deviceA.addRoute();
  const renameAgency = (agency) => ({ ...agency, agencyName: 'Town Buses' });
  await deviceA.services.records.updateRecord('AGENCY', AGENCY_ID, renameAgency);
  expect(describeUnsentWork(readAtom(accountRecordCountsAtom))).toBe(
    '1 new or changed route, 1 deletion and 1 change to lines, stops or the agency'
  );
  await deviceA.signOut(true);
  await deviceA.signIn(USER_ID);
  await deviceA.sync();
  await deviceB.sync();
  expect(describeUnsentWork(readAtom(accountRecordCountsAtom))).toBeNull();
  expect(deviceB.listRoutes().map(({ id }) => id)).not.toContain(routeId);
});

describe.each([
  ['at sign-out', async () => {}, () => deviceA.signOut(true)],
  [
    'after sign-out',
    () => deviceA.signOut(false),
    () => deviceA.services.account.removeKeptRecords(),
  ],
])('removing routes %s', (_name, prepareDevice, removeRoutes) => {
  test('leaves those with unsent work', async () => {
    await deviceA.addRoute();
    await deviceA.sync();
    await deviceA.updateRoute(routeId, { name: 'Edited' });
    await prepareDevice();
    await removeRoutes();
    expect(listRouteIds()).toEqual([routeId]);
  });

  test('keeps them, unowned, if the account was deleted elsewhere', async () => {
    await prepareDevice();
    await store.deleteAccount();
    await removeRoutes();
    expect(deviceA.listRoutes()).toMatchObject([{ local: { ownerId: null } }]);
    expect(deviceA.listTrackIds()).toHaveLength(1);
    expect(readAtom(accountAtom)).toBeNull();
  });

  test.each([true, false])(
    'is refused after a server restore, history reset: %s',
    async (isHistoryReset) => {
      const backup = store.createBackup();
      await deviceA.addRoute();
      await deviceA.sync();
      await prepareDevice();
      await store.restoreBackup(backup, { isHistoryReset });
      await expectRefusal(removeRoutes(), 'CLOUD_COPY_INCOMPLETE');
      expect(listRouteIds()).toHaveLength(2);
    }
  );

  test('is refused while the server cannot be asked', async () => {
    await prepareDevice();
    const account = readAtom(accountAtom);
    store.afterCall = () => Promise.reject(new AppError('NETWORK_UNAVAILABLE', 'Offline'));
    await expectRefusal(removeRoutes(), 'NETWORK_UNAVAILABLE');
    expect([listRouteIds(), readAtom(accountAtom)]).toEqual([[routeId], account]);
  });
});

describe("a deleted account's routes", () => {
  test('become editable when its token expires without a reason', async () => {
    await store.deleteAccount();
    await expireSignIn();
    expect(deviceA.listRoutes()).toMatchObject([{ local: { ownerId: null } }]);
  });

  test('are offered, once hidden, only to a new account with its email address', async () => {
    await deviceA.signIn(OTHER_USER_ID);
    await deviceA.signOut(false);
    const deletedUserIds = [USER_ID];
    const email = `${USER_ID}@example.com`;
    expect(previewAs('new-user', { deletedUserIds }).joiningCount).toBe(0);
    expect(previewAs('new-user', { deletedUserIds, email }).joiningCount).toBe(1);
  });
});
