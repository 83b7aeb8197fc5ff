import { onRequest } from 'firebase-functions/https';

import { createRequestHandler } from './createRequestHandler.js';
import { getAdminClients } from './getAdminClients.js';

const DEFAULT_OPTIONS = { cors: true, invoker: 'public', maxInstances: 10, memory: '512MiB' };

/**
 * Returns an HTTPS function. `options` are onRequest's; createRequestHandler documents the rest.
 */
export function createEndpoint({ options, ...definition }) {
  return onRequest(
    { ...DEFAULT_OPTIONS, ...options },
    createRequestHandler(definition, getAdminClients)
  );
}
