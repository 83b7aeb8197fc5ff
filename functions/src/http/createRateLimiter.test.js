import { performance } from 'node:perf_hooks';

import { createRateLimiter } from './createRateLimiter.js';

let activeMs;
let runLimited;

beforeEach(() => {
  jest.useFakeTimers();
  activeMs = 0;
  jest.spyOn(performance, 'eventLoopUtilization').mockImplementation(() => ({ active: activeMs }));
  runLimited = createRateLimiter({ requestsPerMinute: 60, cpuMsPerMinute: 15000 });
});
afterEach(() => jest.useRealTimers().restoreAllMocks());

/** Resolves to the status of a request that takes `cpuMs`, and then fails if `error` is given. */
function sendRequest(authUserId, signInMethod, cpuMs, error) {
  function runTask() {
    activeMs += cpuMs;
    return error ? Promise.reject(error) : 200;
  }
  return runLimited({ authUserId, signInMethod }, runTask).catch(({ status }) => status);
}

test('new guests share half of a minute, and accounts keep the rest', async () => {
  for (const guestId of ['guest-1', 'guest-2', 'guest-3']) {
    expect(await sendRequest(guestId, 'ANONYMOUS', 10000)).toBe(200);
  }
  expect(await sendRequest('guest-4', 'ANONYMOUS', 1)).toBe(429);
  expect(await sendRequest('user-1', 'PASSWORD', 1)).toBe(200);
  jest.advanceTimersByTime(60000);
  expect(await sendRequest('guest-4', 'ANONYMOUS', 1)).toBe(200);
});

test('one guest cannot use the share of all guests, even with failing requests', async () => {
  expect(await sendRequest('guest-1', 'ANONYMOUS', 15000, { status: 400 })).toBe(400);
  expect(await sendRequest('guest-1', 'ANONYMOUS', 1)).toBe(429);
  expect(await sendRequest('guest-2', 'ANONYMOUS', 1)).toBe(200);
});
