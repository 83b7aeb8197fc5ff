import { AppError } from '../../../core/AppError.js';
import { HOUR_MS } from '../../../core/units.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createTestCandidate } from '../../../dev/testing/signInTestDevice.js';
import { accountAtom } from '../../state/atoms.js';
import { routesAtom } from '../../state/selectors.js';
import { syncActivityAtom } from '../../state/syncAtoms.js';

const USER_ID = 'surveyor';

let device, callFunction;

// Cloud sync stays off.
beforeEach(async () => {
  callFunction = jest.fn(async (name) => {
    if (name === 'getAccount') return {};
    throw new AppError('NETWORK_UNAVAILABLE', `No handler is set for function ${name}`);
  });
  device = await createTestDevice({ callFunction });
  await device.account.completeSignIn(createTestCandidate(device, USER_ID));
  unlistDevice();
  device.network.setValue(true);
  await device.clock.advance(1000);
});

const listReportedTimes = () =>
  device.cloudStore.deviceWrites.map(([, , fields]) => fields.lastSyncedAt);
const unlistDevice = () => device.cloudStore.getOwnDevice(USER_ID).setValue(null);

function completeSync() {
  const lastSyncedAt = device.clock.now();
  device.store.set(syncActivityAtom, (activity) => ({ ...activity, lastSyncedAt }));
  return lastSyncedAt;
}

test('a device is listed from sign-in to sign-out, though it never syncs', async () => {
  const fields = { name: 'Test phone', platform: 'android', lastSyncedAt: null };
  const [[, deviceId]] = device.cloudStore.deviceWrites;
  const callDetached = jest.spyOn(device.auth, 'callDetached');
  await device.account.signOut({ removeRoutes: false });
  expect(callDetached).toHaveBeenLastCalledWith('removeDevice', { deviceId });
  unlistDevice();
  await device.clock.advance(HOUR_MS);
  expect(device.cloudStore.deviceWrites).toEqual([[USER_ID, deviceId, fields]]);
});

test('the sync time is written for the first sync, then once a minute while records change', async () => {
  const firstTime = completeSync();
  await device.clock.advance(HOUR_MS);
  completeSync();
  expect(listReportedTimes()).toEqual([null, firstTime]);
  for (const delayMs of [0, 1000]) {
    await device.clock.advance(delayMs);
    await device.routes.addRoutes([createFinishedRoute()]);
    completeSync();
  }
  expect(listReportedTimes()).toEqual([null, firstTime, firstTime + HOUR_MS]);
});

test('an unlisted device returns to the list only once the server accepts its sign-in', async () => {
  callFunction.mockRejectedValue(new AppError('TIMEOUT', 'No response'));
  unlistDevice();
  await device.clock.advance(0);
  expect(listReportedTimes()).toHaveLength(1);
  callFunction.mockResolvedValue({});
  await device.clock.advance(1000);
  expect(listReportedTimes()).toHaveLength(2);
});

test('an idle device learns that its account was deleted, and keeps the routes', async () => {
  await device.routes.addRoutes([createFinishedRoute()]);
  callFunction.mockRejectedValue(new AppError('ACCOUNT_DELETED', 'The account has been deleted'));
  unlistDevice();
  await device.clock.advance(0);
  expect(device.store.get(accountAtom)).toBeNull();
  expect(device.store.get(routesAtom)).toMatchObject([{ local: { ownerId: null } }]);
});
