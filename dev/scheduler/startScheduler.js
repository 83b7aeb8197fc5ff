// A stand-in for the scheduling service. It implements docs/scheduling-contract.md in memory.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import * as v from 'valibot';

import { LOOPBACK_HOST } from '../ports.js';
import { createTimetable } from './createTimetable.js';
import { renderPage } from './renderPage.js';
import { issueOperatorLinkCode } from '../accounts/seedAccounts.js';

const ROUTE_PATH_PATTERN = /^\/api\/accounts\/([^/]+)\/routes\/([^/]+)$/;

const createJsonReply = (status, body) => ({
  status,
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(body),
});

/**
 * Starts the stand-in on the loopback interface and returns its http server. Besides the contract
 * under /api it serves its page at /, GET /routes and POST /availability. Each takes an optional
 * accountId.
 */
export async function startScheduler({ port, secret }) {
  const timetable = createTimetable();
  /** Maps an account to the status that it is answered with; the empty string stands for all. */
  const statusByAccountId = new Map();
  const getStatus = (accountId) => statusByAccountId.get(accountId) ?? 200;

  async function putRoute(request, [, encodedAccountId, routeId]) {
    const accountId = decodeURIComponent(encodedAccountId);
    const body = await json(request);
    if (request.headers.authorization !== `Bearer ${secret}`) {
      return createJsonReply(401, { message: 'The shared secret is wrong.' });
    }
    const status = Math.max(getStatus(''), getStatus(accountId));
    if (status >= 500) return createJsonReply(status, { message: 'Down for maintenance.' });
    if (status >= 400) return createJsonReply(status, { message: 'The timetable is locked.' });
    return createJsonReply(200, { remoteId: timetable.putRoute(accountId, routeId, body) });
  }

  async function setAvailability(request) {
    const form = new URLSearchParams(await text(request));
    statusByAccountId.set(form.get('accountId') ?? '', Number(form.get('status')));
    return { status: 303, headers: { Location: '/' } };
  }

  async function getPage(accountId) {
    const body = renderPage({
      routes: timetable.listRoutes(accountId).reverse(),
      isAvailable: getStatus('') === 200,
      linkCode: await issueOperatorLinkCode(),
    });
    return { status: 200, headers: { 'Content-Type': 'text/html; charset=utf-8' }, body };
  }

  async function routeRequest(request) {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const routeMatch = request.method === 'PUT' && ROUTE_PATH_PATTERN.exec(pathname);
    if (routeMatch) return putRoute(request, routeMatch);
    switch (`${request.method} ${pathname}`) {
      case 'GET /':
        return getPage(searchParams.get('accountId'));
      case 'GET /routes':
        return createJsonReply(200, timetable.listRoutes(searchParams.get('accountId')));
      case 'POST /availability':
        return setAvailability(request);
      default:
        return createJsonReply(404, { message: 'There is nothing at this address.' });
    }
  }

  const server = createServer(async (request, response) => {
    const { status, headers, body } = await routeRequest(request).catch((error) => {
      const isInvalidBody = v.isValiError(error) || error.name === 'SyntaxError';
      return createJsonReply(isInvalidBody ? 422 : 500, { message: error.message });
    });
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}
