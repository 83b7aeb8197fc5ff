import { LRUCache } from 'lru-cache';
import { performance } from 'node:perf_hooks';

import { HttpError } from './HttpError.js';

const WINDOW_MS = 60000;
const MAX_TRACKED_USER_COUNT = 50000;
// A new guest costs an attacker nothing, so all guests share one quota: half of the instance.
const GUEST_CPU_MS_PER_MINUTE = 30000;
const GUEST_KEY = 'guests';

/** Limits the usage of each key to `limit` a minute. `unit` names it in the error message. */
function createQuota(limit, unit) {
  const windows = new LRUCache({ max: MAX_TRACKED_USER_COUNT });
  function getWindow(key) {
    const now = Date.now();
    if (!(windows.get(key)?.endTime > now)) {
      windows.set(key, { endTime: now + WINDOW_MS, usage: 0 });
    }
    return windows.get(key);
  }
  return {
    addUsage(key, amount) {
      getWindow(key).usage += amount;
    },
    assertAvailable(key) {
      if (getWindow(key).usage < limit) return;
      throw new HttpError(429, 'RATE_LIMITED', `Limit is ${limit} ${unit} per minute`);
    },
  };
}

/**
 * Returns runLimited(caller, task), which resolves to the result of `task`. It rejects with
 * HttpError 429 once the caller, or all guests together, have used a quota of this instance.
 */
export function createRateLimiter({ requestsPerMinute, cpuMsPerMinute = Infinity }) {
  const requestQuota = createQuota(requestsPerMinute, 'requests');
  const cpuQuota = createQuota(cpuMsPerMinute, 'ms of CPU time');
  const guestCpuQuota = createQuota(GUEST_CPU_MS_PER_MINUTE, 'ms of CPU time for all guests');

  return async function runLimited({ authUserId, signInMethod }, task) {
    const isGuest = signInMethod === 'ANONYMOUS';
    requestQuota.assertAvailable(authUserId);
    cpuQuota.assertAvailable(authUserId);
    if (isGuest) guestCpuQuota.assertAvailable(GUEST_KEY);
    requestQuota.addUsage(authUserId, 1);

    const startMs = performance.eventLoopUtilization().active;
    try {
      return await task();
    } finally {
      // This excludes waiting, but includes the work of overlapping requests.
      const cpuMs = performance.eventLoopUtilization().active - startMs;
      cpuQuota.addUsage(authUserId, cpuMs);
      if (isGuest) guestCpuQuota.addUsage(GUEST_KEY, cpuMs);
    }
  };
}
