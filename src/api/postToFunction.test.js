import axios from 'axios';

import { postToFunction } from './postToFunction.js';

jest.mock('axios', () => ({ post: jest.fn() }));
afterEach(() => jest.useRealTimers());

const getRejection = () => postToFunction('/uploadRoute', 'token').catch((error) => error);

test.each([
  ['UPLOAD_REFUSED', { status: 422, data: { error: { code: 'UPLOAD_REFUSED' } } }],
  ['SERVER_ERROR', { status: 502, data: '<html>Bad gateway</html>' }],
  ['SERVER_ERROR', { status: 403, data: { error: { code: 403 } } }],
  ['TOKEN_REVOKED', { status: 401, data: { error: { code: 'TOKEN_REVOKED' } } }],
  ['SERVER_ERROR', { status: 401, data: '<html>401 Unauthorized</html>' }],
  ['SERVER_ERROR', { status: 401, data: { error: { code: 'unauthorized' } } }],
  ['RATE_LIMITED', { status: 429, data: 'Rate exceeded.' }],
  ['NETWORK_UNAVAILABLE', undefined],
])('rejects with %s for the response %j', async (code, response) => {
  axios.post.mockRejectedValue({ response });
  expect(await getRejection()).toMatchObject({ name: 'AppError', code });
});

test.each(['<html>Accept our terms</html>', '', null])('rejects the 200 body %j', async (data) => {
  axios.post.mockResolvedValue({ status: 200, data });
  expect(await getRejection()).toMatchObject({ name: 'AppError', code: 'NETWORK_UNAVAILABLE' });
});

test('aborts after 30 seconds', async () => {
  jest.useFakeTimers();
  axios.post.mockImplementation(
    (_url, _body, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
  );
  const rejection = getRejection();
  jest.advanceTimersByTime(29999);
  expect(axios.post.mock.lastCall[2].signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(await rejection).toMatchObject({ code: 'TIMEOUT' });
});
