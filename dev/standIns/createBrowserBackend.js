import { mapValues } from 'es-toolkit';
import { indexedDBLocalPersistence } from 'firebase/auth';

import { AppError } from '../../core/AppError.js';
import { createBackend } from '../../src/api/createBackend.js';
import { BASE_PORT, getEmulatorOptions, getPorts } from '../ports.js';

/** Returns the real backend adapters on the emulators, behind the panel's offline switch. */
export function createBrowserBackend(deviceName, controls) {
  const { hostname, port } = window.location;
  const { auth, cloudStore, callFunction } = createBackend({
    ...getEmulatorOptions(hostname, getPorts(port - BASE_PORT)),
    persistence: indexedDBLocalPersistence,
    appName: `device-${deviceName}`,
  });

  const requireNetwork =
    (operation) =>
    async (...parameters) => {
      if (controls.getValue().isOffline)
        throw new AppError('NETWORK_UNAVAILABLE', 'isOffline is set');
      return operation(...parameters);
    };

  const { subscribe, signOut, ...networkMethods } = auth;
  return {
    auth: { subscribe, signOut, ...mapValues(networkMethods, requireNetwork) },
    cloudStore,
    callFunction: requireNetwork(callFunction),
  };
}
