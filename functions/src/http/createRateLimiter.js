import { LRUCache } from 'lru-cache';

import { HttpError } from './HttpError.js';

const WINDOW_MS = 60000;
const MAX_TRACKED_USER_COUNT = 50000;

/** Returns countRequest(userId), which throws HttpError 429 above `requestsPerMinute`. */
export function createRateLimiter(requestsPerMinute) {
  const windows = new LRUCache({ max: MAX_TRACKED_USER_COUNT });
  return function countRequest(userId) {
    const now = Date.now();
    if (!(windows.get(userId)?.endTime > now)) {
      windows.set(userId, { endTime: now + WINDOW_MS, requestCount: 0 });
    }
    if (++windows.get(userId).requestCount > requestsPerMinute) {
      throw new HttpError(429, 'RATE_LIMITED', `Limit is ${requestsPerMinute} requests per minute`);
    }
  };
}
