import * as v from 'valibot';

import { HttpError } from '../http/HttpError.js';

// Below the app's 30 s, so that the app learns the cause.
const TIMEOUT_MS = 20000;
const MAX_REASON_LENGTH = 300;
const RETRYABLE_STATUSES = [408, 429];
// The secret must not cross a network unencrypted.
const BASE_URL_PATTERN = /^(https:\/\/\S+|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/\S*)?)$/;

const acceptanceSchema = v.object({ remoteId: v.pipe(v.string(), v.nonEmpty(), v.maxLength(256)) });

const createUnavailableError = (cause) =>
  new HttpError(503, 'SCHEDULER_UNAVAILABLE', `Scheduling service is unavailable: ${cause}`);

async function readRemoteId(response) {
  const { ok, status } = response;
  const body = await response.json().catch(() => null);
  if (ok && v.is(acceptanceSchema, body)) return body.remoteId;
  if (ok) throw createUnavailableError('response has no valid remoteId');
  if (status >= 500 || RETRYABLE_STATUSES.includes(status)) {
    throw createUnavailableError(`status ${status}`);
  }
  const reason =
    typeof body?.message === 'string' ? body.message.slice(0, MAX_REASON_LENGTH) : null;
  throw new HttpError(422, 'UPLOAD_REFUSED', `Scheduling service sent status ${status}`, {
    reason,
  });
}

/** The client side of docs/scheduling-contract.md. Throws HttpError 501 if it is not configured. */
export function createSchedulerClient({ url, secret, timeoutMs = TIMEOUT_MS }) {
  const baseUrl = url.trim().replace(/\/$/, '');
  if (!BASE_URL_PATTERN.test(baseUrl) || !secret.trim()) {
    const message = 'SCHEDULER_URL must be an https URL, and SCHEDULER_SECRET must be set';
    throw new HttpError(501, 'SCHEDULER_NOT_CONFIGURED', message);
  }
  return {
    /** Returns the route's remoteId. Throws HttpError 503 if a retry may succeed, otherwise 422. */
    async putRoute(accountId, routeId, payload) {
      const routeUrl = `${baseUrl}/accounts/${encodeURIComponent(accountId)}/routes/${routeId}`;
      const response = await fetch(routeUrl, {
        method: 'PUT',
        headers: { Authorization: `Bearer ${secret.trim()}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(payload),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      }).catch((error) => Promise.reject(createUnavailableError(error.name)));
      return readRemoteId(response);
    },
  };
}
