import axios from 'axios';
import { isPlainObject } from 'es-toolkit';

import { AppError } from '../../core/AppError.js';

const TIMEOUT_MS = 30000;
const PLATFORM_ERROR_CODES = { 413: 'REQUEST_TOO_LARGE', 429: 'RATE_LIMITED', 504: 'TIMEOUT' };

/** The codes with which the functions refuse an ID token. Any other 401 is the platform's own. */
export const TOKEN_ERROR_CODES = ['UNAUTHENTICATED', 'TOKEN_REVOKED', 'ACCOUNT_DELETED'];

function convertResponseError({ status, data }) {
  const { code, message, details } = data?.error ?? {};
  const isRefusal = status === 401 ? TOKEN_ERROR_CODES.includes(code) : typeof code === 'string';
  if (isRefusal) return new AppError(code, message, { ...details, status });
  const platformCode = PLATFORM_ERROR_CODES[status] ?? 'SERVER_ERROR';
  return new AppError(platformCode, `Response has status ${status}`, { status });
}

/** Posts `body` to the function at `url` and returns its response body. Rejects with AppError. */
export async function postToFunction(url, idToken, body = {}) {
  // axios's own timeout measures only idle time on iOS.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const { data } = await axios.post(url, body, {
      headers: { Authorization: `Bearer ${idToken}` },
      signal: controller.signal,
    });
    // A captive portal answers 200 with a page of its own.
    if (!isPlainObject(data)) throw new TypeError('The response body is not a JSON object');
    return data;
  } catch (error) {
    if (controller.signal.aborted) {
      throw new AppError('TIMEOUT', `${url} did not respond within ${TIMEOUT_MS} ms`);
    }
    if (error.response?.status >= 400) throw convertResponseError(error.response);
    throw new AppError('NETWORK_UNAVAILABLE', `${url} is unreachable: ${error.message}`);
  } finally {
    clearTimeout(timer);
  }
}
