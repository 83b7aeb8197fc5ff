import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

import { HttpError } from './HttpError.js';
import { ACCESS_POLICIES } from './accessPolicies.js';
import { authenticateCaller } from './authenticateCaller.js';
import { createRateLimiter } from './createRateLimiter.js';
import { MAX_REQUEST_BYTES } from '../../../core/limits.js';

// The message of such an error names the missing role, API, database or index, and no request data.
const CONFIGURATION_ERROR_CODES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.PERMISSION_DENIED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAUTHENTICATED,
  'app/invalid-credential',
  'auth/configuration-not-found',
  'auth/insufficient-permission',
  'auth/internal-error',
  'auth/invalid-credential',
  'auth/project-not-found',
];

function checkSize(rawBody) {
  if (rawBody?.length > MAX_REQUEST_BYTES) {
    const message = `Body has ${rawBody.length} bytes; the limit is ${MAX_REQUEST_BYTES}`;
    throw new HttpError(413, 'REQUEST_TOO_LARGE', message);
  }
}

function parseBody(schema, body) {
  const { success, output, issues } = v.safeParse(schema, body, { abortEarly: true });
  if (success) return output;
  const field = v.getDotPath(issues[0]) ?? 'body';
  const message = `${field} fails the ${issues[0].type} check`;
  throw new HttpError(400, 'INVALID_REQUEST', message, { field });
}

// Any other error's message may quote the request, which holds positions, so it is not logged.
function reportUnexpectedError(error) {
  const frames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm);
  const errorMessage = CONFIGURATION_ERROR_CODES.includes(error.code) ? error.message : undefined;
  logger.error('Request failed', {
    errorName: error.name,
    errorCode: error.code,
    errorMessage,
    frames,
  });
  return new HttpError(500, 'SERVER_ERROR', 'The request failed unexpectedly');
}

/**
 * Returns the (request, response) handler of a JSON POST endpoint.
 * - access: a key of ACCESS_POLICIES.
 * - schema: the valibot schema of the body.
 * - requestsPerMinute, and optionally cpuMsPerMinute: the limits per user and instance.
 * - handle({ body, caller, firestore, auth }): returns the response body or throws HttpError.
 */
export function createRequestHandler({ access, schema, handle, ...limits }, getClients) {
  const authorizeCaller = ACCESS_POLICIES[access];
  if (!authorizeCaller) {
    throw new TypeError(`access must be one of ${Object.keys(ACCESS_POLICIES)}, got ${access}`);
  }
  const runLimited = createRateLimiter(limits);

  async function processRequest({ method, headers, rawBody, body }) {
    if (method !== 'POST') {
      throw new HttpError(405, 'METHOD_NOT_ALLOWED', `method must be POST, got ${method}`);
    }
    const { auth, firestore } = getClients();
    const authenticatedCaller = await authenticateCaller(
      { auth, firestore },
      headers.authorization
    );
    const caller = await authorizeCaller(authenticatedCaller, firestore);
    checkSize(rawBody);
    return runLimited(caller, () =>
      handle({ body: parseBody(schema, body), caller, firestore, auth })
    );
  }

  return async function handleRequest(request, response) {
    try {
      response.json((await processRequest(request)) ?? {});
    } catch (error) {
      const { status, code, message, details } =
        error instanceof HttpError ? error : reportUnexpectedError(error);
      response.status(status).json({ error: { code, message, details } });
    }
  };
}
