import { once } from 'node:events';
import { createServer } from 'node:http';

import { createSchedulerClient } from './createSchedulerClient.js';

const handleRequest = jest.fn();
const server = createServer(handleRequest);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function putRoute(respond, options) {
  handleRequest.mockReset().mockImplementation((_request, response) => respond(response));
  const url = ` http://127.0.0.1:${server.address().port}/api/ `;
  const client = createSchedulerClient({ url, secret: 'shared-secret\n', ...options });
  return client.putRoute('north/depot', 'route-1', { version: 1 });
}

const createResponder = (status, body) => (response) =>
  response.writeHead(status, { Location: '/elsewhere' }).end(JSON.stringify(body));

test('puts the route under its account, with the secret', async () => {
  expect(await putRoute(createResponder(201, { remoteId: 'TT-1' }))).toBe('TT-1');
  const [{ method, url, headers }] = handleRequest.mock.calls[0];
  expect([method, url, headers.authorization]).toEqual([
    'PUT',
    '/api/accounts/north%2Fdepot/routes/route-1',
    'Bearer shared-secret',
  ]);
});

test.each([
  ...[408, 429, 500, 503].map((status) => [`status ${status}`, createResponder(status, {})]),
  ['a 200 without remoteId', (response) => response.end('<html>')],
  ['a lost reply', (response) => response.destroy()],
  ['a timeout', () => {}],
])('reports %s as temporary', async (_description, respond) => {
  await expect(putRoute(respond, { timeoutMs: 500 })).rejects.toMatchObject({
    status: 503,
    code: 'SCHEDULER_UNAVAILABLE',
  });
});

test('reports a refusal with its reason, truncated', async () => {
  await expect(putRoute(createResponder(409, { message: 'x'.repeat(999) }))).rejects.toMatchObject({
    code: 'UPLOAD_REFUSED',
    details: { reason: 'x'.repeat(300) },
  });
});

test('follows no redirect', async () => {
  await expect(putRoute(createResponder(307))).rejects.toMatchObject({ code: 'UPLOAD_REFUSED' });
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test.each([
  { url: '', secret: 'shared-secret' },
  { url: 'https://scheduler.example', secret: '' },
  { url: 'http://scheduler.example', secret: 'shared-secret' },
])('treats %j as not configured', (parameters) => {
  expect(() => createSchedulerClient(parameters)).toThrow(
    expect.objectContaining({ code: 'SCHEDULER_NOT_CONFIGURED' })
  );
});
