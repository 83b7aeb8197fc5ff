import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

import { createRequestHandler } from './createRequestHandler.js';
import { MAX_REQUEST_BYTES } from '../../../core/limits.js';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const OPERATOR_PROFILE = { role: 'operator', timetableAccountId: 'depot' };

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

function createTestEndpoint({ provider = 'password', ageS = 0, profile, ...definition } = {}) {
  const verifyIdToken = jest.fn(async (uid) => ({
    uid,
    auth_time: Date.now() / 1000 - ageS,
    firebase: { sign_in_provider: provider },
  }));
  const userDocument = { get: async () => ({ data: () => profile }) };
  const firestore = { collection: () => ({ doc: () => userDocument }) };
  const handle = jest.fn(({ caller }) => caller);
  const handleRequest = createRequestHandler(
    {
      access: 'ANY',
      schema: v.object({ lat: v.number() }),
      requestsPerMinute: 3,
      handle,
      ...definition,
    },
    () => ({ auth: { verifyIdToken }, firestore })
  );

  async function sendRequest(request) {
    const result = { status: 200 };
    const response = {
      status: (status) => Object.assign(result, { status }) && response,
      json: (body) => Object.assign(result, body.error ?? body),
    };
    const headers = { authorization: 'Bearer user-1' };
    await handleRequest({ method: 'POST', headers, body: { lat: 52.3 }, ...request }, response);
    return result;
  }
  return { sendRequest, handle, verifyIdToken };
}

test('takes the user id from the token, which is checked for revocation', async () => {
  const { sendRequest, verifyIdToken } = createTestEndpoint();
  const result = await sendRequest({ body: { lat: 1, userId: 'user-2' } });
  expect(result).toMatchObject({ status: 200, userId: 'user-1' });
  expect(verifyIdToken).toHaveBeenCalledWith('user-1', true);
});

test.each([
  [405, 'METHOD_NOT_ALLOWED', { method: 'GET' }],
  [401, 'UNAUTHENTICATED', { headers: {} }],
  [401, 'UNAUTHENTICATED', { headers: { authorization: 'Basic user-1' } }],
  [413, 'REQUEST_TOO_LARGE', { rawBody: { length: MAX_REQUEST_BYTES + 1 } }],
  [400, 'INVALID_REQUEST', { body: undefined }],
  [400, 'INVALID_REQUEST', { body: [] }],
])('answers %i %s to %j without running the handler', async (status, code, request) => {
  const { sendRequest, handle } = createTestEndpoint();
  expect(await sendRequest(request)).toMatchObject({ status, code });
  expect(handle).not.toHaveBeenCalled();
});

test.each([
  ['auth/argument-error', 401, 'UNAUTHENTICATED'],
  ['auth/id-token-expired', 401, 'UNAUTHENTICATED'],
  ['auth/id-token-revoked', 401, 'TOKEN_REVOKED'],
  ['auth/user-disabled', 401, 'TOKEN_REVOKED'],
  ['auth/user-not-found', 401, 'ACCOUNT_DELETED'],
  ['app/network-error', 500, 'SERVER_ERROR'],
])('maps the verification error %s to %i %s', async (errorCode, status, code) => {
  const { sendRequest, verifyIdToken } = createTestEndpoint();
  verifyIdToken.mockRejectedValue(Object.assign(new Error('Refused'), { code: errorCode }));
  const headers = { authorization: `Bearer header.${btoa('{}')}.signature` };
  expect(await sendRequest({ headers })).toMatchObject({ status, code });
});

test.each([
  [200, { access: 'ANY', provider: 'anonymous' }],
  [403, { access: 'ACCOUNT', provider: 'anonymous' }],
  [200, { access: 'ACCOUNT' }],
  [401, { access: 'ACCOUNT', provider: 'custom' }],
  [403, { access: 'OPERATOR' }],
  [403, { access: 'OPERATOR', profile: { ...OPERATOR_PROFILE, role: null } }],
  [403, { access: 'OPERATOR', profile: OPERATOR_PROFILE, provider: 'anonymous' }],
  [200, { access: 'OPERATOR', profile: OPERATOR_PROFILE }],
  [200, { access: 'RECENT_PASSWORD', ageS: 299 }],
  [403, { access: 'RECENT_PASSWORD', ageS: 301 }],
  [200, { access: 'ANONYMOUS_OR_RECENT_PASSWORD', provider: 'anonymous', ageS: 301 }],
  [403, { access: 'ANONYMOUS_OR_RECENT_PASSWORD', ageS: 301 }],
])('answers %i under %j', async (status, options) => {
  expect(await createTestEndpoint(options).sendRequest()).toMatchObject({ status });
});

test('limits the rate per user until the minute has passed', async () => {
  const { sendRequest } = createTestEndpoint();
  const results = await Promise.all([1, 2, 3, 4].map(() => sendRequest()));
  expect(results.map(({ status }) => status)).toEqual([200, 200, 200, 429]);
  expect((await sendRequest({ headers: { authorization: 'Bearer user-2' } })).status).toBe(200);
  jest.advanceTimersByTime(60000);
  expect((await sendRequest()).status).toBe(200);
});

test('names an invalid field without echoing or logging its value', async () => {
  const result = await createTestEndpoint().sendRequest({ body: { lat: '52.312345' } });
  expect(result.details).toEqual({ field: 'lat' });
  expect(JSON.stringify(result)).not.toContain('52.312345');
  expect(logger.error).not.toHaveBeenCalled();
});

test.each([
  [7, '7 PERMISSION_DENIED: Missing or insufficient permissions.'],
  ['auth/insufficient-permission', "Permission 'iam.serviceAccounts.signBlob' denied"],
])(
  'logs the message of the configuration error %s, and keeps it from the caller',
  async (code, message) => {
    const handle = () => Promise.reject(Object.assign(new Error(message), { code }));
    const result = await createTestEndpoint({ handle }).sendRequest();
    expect(logger.error.mock.lastCall[1].errorMessage).toBe(message);
    expect(result).toMatchObject({ status: 500, message: 'The request failed unexpectedly' });
  }
);

test('logs the stack frames of an unexpected error, and nothing from the body', async () => {
  const handle = ({ body }) => Promise.reject(new RangeError(`Bad value\n    at ${body.lat}`));
  const result = await createTestEndpoint({ handle }).sendRequest({ body: { lat: 52.312345 } });
  expect(result).toMatchObject({ status: 500, code: 'SERVER_ERROR' });
  const output = JSON.stringify([result, logger.error.mock.calls]);
  expect(output).toMatch(/RangeError.*createRequestHandler\.test\.js/);
  expect(output).not.toContain('52.312345');
});
