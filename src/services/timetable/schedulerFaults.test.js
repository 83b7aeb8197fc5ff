// A device, the uploadRoute handler and its HTTP client, against a service that each test answers.
import { once } from 'node:events';
import { createServer } from 'node:http';

import { describeUploadError } from '../../../core/accounts/describeAccountError.js';
import { DAY_MS, MINUTE_MS } from '../../../core/units.js';
import { createSignal } from '../../../dev/standIns/createSignal.js';
import { flushPromises } from '../../../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createUploadServer } from '../../../dev/testing/createUploadServer.js';
import { getDeviceUploadStatus } from '../../../dev/testing/getDeviceUploadStatus.js';
import { createTestCandidate } from '../../../dev/testing/signInTestDevice.js';
import { createSchedulerClient } from '../../../functions/src/timetable/createSchedulerClient.js';
import { storedLinkAtom, uploadJobsAtom } from '../../state/accountAtoms.js';

const ROUTE_ID = 'route-1';
const httpServer = createServer();

let device, uploadServer, calls;

beforeAll(() => once(httpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => httpServer.close().closeAllConnections());

function connectScheduler(options) {
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  uploadServer.scheduler = createSchedulerClient({ url, secret: 'secret', ...options });
}

beforeEach(async () => {
  calls = [];
  uploadServer = createUploadServer();
  connectScheduler();
  device = await createTestDevice({
    network: createSignal(true),
    callFunction(name, request) {
      // Naming and snapping never answer.
      if (name !== 'uploadRoute') return new Promise(() => {});
      calls.push(uploadServer.handleRequest(request.userId, request));
      return calls.at(-1);
    },
  });
  await device.routes.addRoutes([createFinishedRoute({ id: ROUTE_ID })]);
  await device.timetable.linkCandidate(createTestCandidate(device, 'operator'));
});

const getStatus = () => getDeviceUploadStatus(device, ROUTE_ID);
const getJob = () => device.store.get(uploadJobsAtom)[0];

async function waitForCalls() {
  await Promise.allSettled(calls);
  await flushPromises();
}

/** Waits until the service has a request, and returns `respond(status, body)`. */
async function waitForRequest(delayMs) {
  const [[, response]] = await Promise.all([
    once(httpServer, 'request'),
    device.clock.advance(delayMs),
  ]);
  return (status, body = { remoteId: 'TT-1' }) => {
    response.writeHead(status).end(JSON.stringify(body));
    return waitForCalls();
  };
}

test.each([400, 401, 403, 404, 409, 422])(
  'status %i fails at once, with its message',
  async (status) => {
    const respond = await waitForRequest();
    await respond(status, { message: 'Line 15 is locked.' });
    await device.clock.advance(DAY_MS);
    expect([getStatus(), calls.length]).toEqual(['FAILED', 1]);
    expect(describeUploadError(getJob().lastError)).toContain('Line 15 is locked.');
  }
);

test('a refused route is not sent again when another succeeds', async () => {
  await (
    await waitForRequest()
  )(409);
  await device.routes.addRoutes([createFinishedRoute()]);
  await (
    await waitForRequest()
  )(200);
  await device.clock.advance(DAY_MS);
  expect([getStatus(), calls.length]).toEqual(['FAILED', 2]);
});

test.each([408, 429])('status %i is retried after a minute', async (status) => {
  await (
    await waitForRequest()
  )(status);
  expect(getStatus()).toBe('PENDING');
  await (
    await waitForRequest(MINUTE_MS)
  )(200);
  expect(getStatus()).toBe('UPLOADED');
});

test.each([
  [200, 'UPLOADED'],
  [503, 'NOT_LINKED'],
])('after Unlink during a request, status %i leaves %s and no job', async (status, expected) => {
  const respond = await waitForRequest();
  await device.routes.addRoutes([createFinishedRoute()]);
  await device.timetable.unlinkAccount();
  await respond(status);
  device = await relaunchTestDevice(device);
  await device.clock.advance(DAY_MS);
  expect(device.store.get(storedLinkAtom)).toBeNull();
  expect([getStatus(), getJob(), calls.length]).toEqual([expected, undefined, 1]);
});

test('a service that hangs uses one attempt, and is asked again after a minute', async () => {
  connectScheduler({ timeoutMs: 100 });
  await device.clock.advance();
  await waitForCalls();
  expect(getJob()).toMatchObject({
    attemptCount: 1,
    nextAttemptAt: device.clock.now() + MINUTE_MS,
    lastError: { code: 'SCHEDULER_UNAVAILABLE' },
  });
  uploadServer.scheduler = uploadServer.timetable;
  await device.clock.advance(MINUTE_MS);
  expect(getStatus()).toBe('UPLOADED');
});
