import { MINUTE_MS } from '../../../core/units.js';

const MAX_BACKOFF_MS = 120 * MINUTE_MS;

/** Returns the delay after `attemptCount` failed calls of a road function: 1, 2, 4… minutes. */
export const computeBackoffMs = (attemptCount) =>
  Math.min(MINUTE_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
