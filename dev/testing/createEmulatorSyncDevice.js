import { createSyncDevice } from './createSyncDevice.js';
import { postToFunction } from '../../src/api/postToFunction.js';
import { getEmulatorOptions } from '../ports.js';

/** Returns a sync device that is signed in as an emulator user and calls the emulated syncRoutes. */
export async function createEmulatorSyncDevice({ userId, idToken }) {
  const url = `${getEmulatorOptions().functionsUrl}/syncRoutes`;
  const device = await createSyncDevice({
    handleRequest: (_, request) => postToFunction(url, idToken, request),
  });
  await device.signIn(userId);
  return device;
}
