import { mapValues } from 'es-toolkit';
import { indexedDBLocalPersistence } from 'firebase/auth';

import { AppError } from '../../core/AppError.js';
import { createBackend } from '../../src/api/createBackend.js';
import { getEmulatorOptions, getPortsByWebPort } from '../ports.js';

/** Returns the real backend adapters on the emulators, behind the panel's offline switch. */
export function createBrowserBackend(deviceName, controls) {
  const { hostname, port } = window.location;
  const ports = getPortsByWebPort(port);
  const { auth, cloudStore, callFunction } = createBackend({
    ...getEmulatorOptions(hostname, ports),
    persistence: indexedDBLocalPersistence,
    appName: `device-${deviceName}`,
  });

  // Unseeded emulators would report no road data and deleted accounts, which the app does not retry.
  const requireSeededBackend = () =>
    fetch(`http://${hostname}:${ports.scheduler}/routes?accountId=none`, { mode: 'no-cors' }).catch(
      () => {
        throw new AppError('NETWORK_UNAVAILABLE', 'The emulators are not seeded yet');
      }
    );

  const requireNetwork =
    (operation) =>
    async (...parameters) => {
      if (controls.getValue().isOffline) {
        throw new AppError('NETWORK_UNAVAILABLE', 'isOffline is set');
      }
      await requireSeededBackend();
      return operation(...parameters);
    };

  const { subscribe, signOut, ...networkMethods } = auth;
  return {
    auth: { subscribe, signOut, ...mapValues(networkMethods, requireNetwork) },
    cloudStore,
    callFunction: requireNetwork(callFunction),
  };
}
