// Access to the running emulators for tests and benchmarks.
import { delay } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { getAdminClients } from '../../functions/src/http/getAdminClients.js';
import { getEmulatorOptions } from '../ports.js';
import { setEmulatorEnvironment } from '../scripts/environment.js';

/** Returns the Admin SDK's { auth, firestore }. */
export function getAdminServices() {
  setEmulatorEnvironment();
  return getAdminClients();
}

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    // The emulator can close an idle connection while Jest's compiler blocks this process.
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, body: isJson ? JSON.parse(text) : text };
}

/** Calls an Auth REST `method`, such as signInWithPassword, and returns the response body. */
export async function callAuth(method, body) {
  const { emulatorHosts, firebaseConfig } = getEmulatorOptions();
  const baseUrl = `http://${emulatorHosts.auth}/identitytoolkit.googleapis.com/v1`;
  const url = `${baseUrl}/accounts:${method}?key=${firebaseConfig.apiKey}`;
  return (await postJson(url, { returnSecureToken: true, ...body })).body;
}

/** Creates a user and returns { userId, idToken, email, password }. */
export async function createEmulatorUser({ isAnonymous = false } = {}) {
  const credentials = isAnonymous
    ? {}
    : { email: `user-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  const { localId, idToken } = await callAuth('signUp', credentials);
  return { userId: localId, idToken, ...credentials };
}

/** Posts `body` (an object, or raw text) to the function `name` and returns { status, body }. */
export function postFunction(name, body, idToken) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return postJson(`${getEmulatorOptions().functionsUrl}/${name}`, body, headers);
}

/** Auth compares whole seconds, so a token can be revoked only once its second has passed. */
export const waitUntilRevocable = () => delay(1100);
