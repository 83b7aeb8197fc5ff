import { postToFunction } from '../../src/api/postToFunction.js';
import { getEmulatorOptions } from '../ports.js';

/** A `server` for createSyncDevice that calls the emulated syncRoutes with `idToken`. */
export function createEmulatorSyncServer({ idToken }) {
  const url = `${getEmulatorOptions().functionsUrl}/syncRoutes`;
  return { handleRequest: (_, request) => postToFunction(url, idToken, request) };
}
