import { AppError } from '../../../core/AppError.js';
import { describeUploadError } from '../../../core/accounts/describeAccountError.js';
import { countUploads } from '../../../core/accounts/uploadStatus.js';
import { encodeTrack } from '../../../core/track/trackCodec.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/units.js';
import { createSignal } from '../../../dev/standIns/createSignal.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createUploadServer } from '../../../dev/testing/createUploadServer.js';
import { getDeviceUploadStatus } from '../../../dev/testing/getDeviceUploadStatus.js';
import { createTestCandidate } from '../../../dev/testing/signInTestDevice.js';
import { timetableLinkAtom, uploadJobsAtom } from '../../state/accountAtoms.js';
import { accountAtom, recordsAtom } from '../../state/atoms.js';

const ROUTE_ID = 'route-1';
const UNAVAILABLE_ERROR = new AppError('SCHEDULER_UNAVAILABLE', 'status 503');

let device;
let server;
let uploadRoute;

const linkDevice = (userId = 'operator') =>
  device.timetable.linkCandidate(createTestCandidate(device, userId));
const updateRoute = (changes, tracksById) =>
  device.routes.updateRoute(ROUTE_ID, (route) => ({ ...route, ...changes }), tracksById);
const acceptUpload = (request) => server.handleRequest(request.userId, request);
const getJobs = () => device.store.get(uploadJobsAtom);
const listSentNames = () => uploadRoute.mock.calls.map(([{ record }]) => record.name);
const getStatus = (routeId = ROUTE_ID) => getDeviceUploadStatus(device, routeId);

async function linkAndUpload() {
  await linkDevice();
  await device.clock.advance();
}

beforeEach(async () => {
  server = createUploadServer();
  uploadRoute = jest.fn(acceptUpload);
  device = await createTestDevice({
    network: createSignal(true),
    // Naming and snapping never answer.
    callFunction: (name, body) =>
      name === 'uploadRoute' ? uploadRoute(body) : new Promise(() => {}),
  });
  await device.routes.addRoutes([createFinishedRoute({ id: ROUTE_ID, name: 'First' })]);
});

test('sends nothing until the device is linked, then sends earlier routes once', async () => {
  await device.clock.advance(DAY_MS);
  expect(getStatus()).toBe('NOT_LINKED');
  await linkDevice();
  expect(getStatus()).toBe('PENDING');
  await device.clock.advance(DAY_MS);
  expect(getStatus()).toBe('UPLOADED');
  expect(listSentNames()).toEqual(['First']);
  expect(device.routes.getRoute(ROUTE_ID).remoteId).toBe('TT-1001');
});

test('backs off 1, 5, 30, then 120 minutes, fails after 10 attempts, and can be retried', async () => {
  const attemptTimes = [];
  uploadRoute.mockImplementation(async () => {
    attemptTimes.push(device.clock.now());
    throw UNAVAILABLE_ERROR;
  });
  await linkDevice();
  await device.clock.advance(7 * DAY_MS);
  const delays = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / MINUTE_MS);
  expect(delays).toEqual([1, 5, 30, 120, 120, 120, 120, 120, 120]);
  expect(getStatus()).toBe('FAILED');

  uploadRoute.mockImplementation(acceptUpload);
  device.jobs.retryJob('UPLOAD', ROUTE_ID);
  await device.clock.advance();
  expect(getStatus()).toBe('UPLOADED');
});

test('sends a route that failed during 13 hours of outage again once another upload succeeds', async () => {
  uploadRoute.mockRejectedValue(UNAVAILABLE_ERROR);
  await linkDevice();
  await device.clock.advance(13 * HOUR_MS);
  expect(getStatus()).toBe('FAILED');
  uploadRoute.mockImplementation(acceptUpload);
  await device.routes.addRoutes([createFinishedRoute()]);
  await device.clock.advance(MINUTE_MS);
  expect(getStatus()).toBe('UPLOADED');
});

test('keeps the usual backoff after a failure while the clock was a year ahead', async () => {
  const correctTime = device.clock.now();
  device.clock.setTime(correctTime + 365 * DAY_MS);
  uploadRoute.mockRejectedValueOnce(UNAVAILABLE_ERROR);
  await linkAndUpload();
  device.clock.setTime(correctTime);
  device = await relaunchTestDevice(device);
  await device.clock.advance(MINUTE_MS);
  expect(getStatus()).toBe('UPLOADED');
});

describe('after an administrator moves the user to another timetable account', () => {
  const SOUTH_ACCOUNT = { id: 'south', label: 'South Buses' };

  beforeEach(async () => {
    await device.routes.addRoutes([createFinishedRoute()]);
    await linkAndUpload();
    server.timetableAccounts.set('operator', SOUTH_ACCOUNT);
  });

  test('linking again sends every route there', async () => {
    await device.timetable.unlinkAccount();
    expect(countUploads(device.store.get(recordsAtom), 'operator', 'south')).toBe(2);
    const candidate = { ...createTestCandidate(device, 'operator'), timetableAccountId: 'south' };
    await device.timetable.linkCandidate(candidate);
    expect(getStatus()).toBe('PENDING');
    await device.clock.advance(MINUTE_MS);
    expect(server.timetable.listRoutes('south')).toHaveLength(2);
  });

  test('the next upload moves the link, and every route follows', async () => {
    await updateRoute({ name: 'Second' });
    await device.clock.advance(MINUTE_MS);
    expect(device.store.get(timetableLinkAtom).accountLabel).toBe(SOUTH_ACCOUNT.label);
    expect(server.timetable.listRoutes('south')).toHaveLength(2);
  });
});

test('a link of format version 1 learns its timetable account from one upload', async () => {
  await linkDevice();
  const link = { userId: 'operator', accountLabel: 'Sample Transit', linkedAt: 1 };
  device.keyValueStore.entries.set('timetableLink', JSON.stringify(link));
  device = await relaunchTestDevice(device);
  await device.clock.advance(DAY_MS);
  expect(getStatus()).toBe('UPLOADED');
  expect(uploadRoute).toHaveBeenCalledTimes(1);
});

test('uses no attempt while offline or unreachable', async () => {
  uploadRoute.mockRejectedValue(new AppError('NETWORK_UNAVAILABLE', 'unreachable'));
  device.network.setValue(false);
  await linkDevice();
  await device.clock.advance(DAY_MS);
  expect(uploadRoute).not.toHaveBeenCalled();
  device.network.setValue(true);
  await device.clock.advance(10 * MINUTE_MS);
  expect(getJobs()).toMatchObject([{ attemptCount: 0 }]);
  expect(getStatus()).toBe('PENDING');
});

test.each([
  ['UPLOAD_REFUSED', 'Line 15 is locked.'],
  ['OPERATOR_REQUIRED', 'operator access'],
  ['SCHEDULER_NOT_CONFIGURED', 'No timetable service is set up'],
])('fails at once on %s, with the reason', async (code, expectedText) => {
  uploadRoute.mockRejectedValue(new AppError(code, 'refused', { reason: 'Line 15 is locked.' }));
  await linkDevice();
  await device.clock.advance(DAY_MS);
  expect(uploadRoute).toHaveBeenCalledTimes(1);
  expect(getStatus()).toBe('FAILED');
  expect(describeUploadError(getJobs()[0].lastError)).toContain(expectedText);
});

test('keeps the link and the backoff across a restart', async () => {
  uploadRoute.mockRejectedValueOnce(UNAVAILABLE_ERROR);
  await linkAndUpload();
  device = await relaunchTestDevice(device);
  await device.clock.advance(MINUTE_MS - 1);
  expect(getJobs()).toMatchObject([{ attemptCount: 1 }]);
  await device.clock.advance(1);
  expect(getStatus()).toBe('UPLOADED');
});

test.each([
  ['delete', () => device.routes.deleteRoute(ROUTE_ID)],
  ['unlink', () => device.timetable.unlinkAccount()],
  ['sign-out', () => device.account.signOut({ removeRoutes: false })],
])('ends the job on %s', async (_description, endJob) => {
  uploadRoute.mockRejectedValue(UNAVAILABLE_ERROR);
  await linkAndUpload();
  await endJob();
  expect(getJobs()).toEqual([]);
  device = await relaunchTestDevice(device);
  await device.clock.advance(DAY_MS);
  expect(uploadRoute).toHaveBeenCalledTimes(1);
});

test('sends a correction, late names and a snapped path again', async () => {
  await linkAndUpload();
  const [snappedTrack] = Object.values(createFinishedRoute({ waypointCount: 149 }).tracksById);
  const stops = device.routes
    .getRoute(ROUTE_ID)
    .stops.map((stop) => ({ ...stop, geocodedName: 'Mill Road' }));
  for (const update of [
    [{ name: 'Second' }],
    [{ stops }],
    [{ snappedTrackId: 'snapped' }, { snapped: snappedTrack }],
  ]) {
    await updateRoute(...update);
    expect(getStatus()).toBe('PENDING');
    await device.clock.advance();
    expect(getStatus()).toBe('UPLOADED');
  }
  expect(uploadRoute).toHaveBeenCalledTimes(4);
  expect(uploadRoute.mock.lastCall[0].encodedTrack).toBe(encodeTrack(snappedTrack));
});

test('sends an edit that was saved while an upload was in flight', async () => {
  uploadRoute.mockImplementationOnce(async (request) => {
    await updateRoute({ name: 'Second' });
    return acceptUpload(request);
  });
  await linkAndUpload();
  expect(listSentNames()).toEqual(['First', 'Second']);
  expect(getStatus()).toBe('UPLOADED');
});

test('sends the route again when a correction with a lost reply is undone', async () => {
  await linkAndUpload();
  uploadRoute.mockRejectedValueOnce(UNAVAILABLE_ERROR);
  await updateRoute({ name: 'Second' });
  await device.clock.advance();
  await updateRoute({ name: 'First' });
  device = await relaunchTestDevice(device);
  await device.clock.advance(DAY_MS);
  expect(listSentNames()).toEqual(['First', 'Second', 'First']);
});

test('sends neither an unfinished route nor an unresolved conflict copy', async () => {
  await device.routes.addRoutes([
    createFinishedRoute({ id: 'copy', name: 'Copy', conflictOfRouteId: ROUTE_ID }),
    createFinishedRoute({ name: 'Unfinished', state: 'PAUSED' }),
  ]);
  await linkAndUpload();
  expect(listSentNames()).toEqual(['First']);
  expect(getStatus('copy')).toBe('BLOCKED');
  await device.routes.updateRoute('copy', (route) => ({ ...route, conflictOfRouteId: null }));
  await device.clock.advance();
  expect(listSentNames()).toEqual(['First', 'Copy']);
});

test('waits for the track of a synced route', async () => {
  const { route, tracksById } = createFinishedRoute({ name: 'Synced' });
  await device.routes.addRoutes([{ route }]);
  await linkAndUpload();
  expect(listSentNames()).toEqual(['First']);
  await device.database.runExclusive((transaction) =>
    transaction.writeEncodedTrack(route.rawTrackId, encodeTrack(tracksById[route.rawTrackId]))
  );
  await device.clock.advance();
  expect(listSentNames()).toEqual(['First', 'Synced']);
});

test("never sends one account's route to the next account", async () => {
  uploadRoute.mockRejectedValueOnce(UNAVAILABLE_ERROR);
  await linkAndUpload();
  await linkDevice('second-operator');
  await device.clock.advance(DAY_MS);
  expect(uploadRoute.mock.calls.map(([{ userId }]) => userId)).toEqual(['operator']);
});

test('signs out when an upload shows that the account was deleted', async () => {
  uploadRoute.mockRejectedValue(new AppError('ACCOUNT_DELETED', 'deleted'));
  await linkAndUpload();
  await device.clock.advance(DAY_MS);
  expect(device.store.get(accountAtom)).toBeNull();
  expect(uploadRoute).toHaveBeenCalledTimes(1);
});
