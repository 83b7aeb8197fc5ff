// eslint-disable-next-line import/named -- Only the SDK's React Native build has this export.
import { getReactNativePersistence } from 'firebase/auth';

import { createAuthAdapter } from './createAuthAdapter.js';
import { createAuthInstances } from './createAuthInstances.js';
import { createCloudStore } from './createCloudStore.js';
import { createFunctionCaller } from './createFunctionCaller.js';
import { postToFunction } from './postToFunction.js';

/**
 * Returns the adapters { auth, cloudStore, callFunction }. Firebase is initialized on first use;
 * without `firebaseConfig.apiKey` and `functionsUrl`, calls reject with BACKEND_NOT_CONFIGURED.
 *
 * On a phone, credentials are kept in `credentialStore`: { getItem, setItem, removeItem }.
 * Elsewhere, pass a Firebase `persistence`. Backends with different `appName`s share no user.
 */
export function createBackend({
  firebaseConfig,
  functionsUrl,
  credentialStore,
  persistence = credentialStore && getReactNativePersistence(credentialStore),
  appName = 'stoptrace',
  emulatorHosts,
}) {
  const instances = createAuthInstances({
    firebaseConfig: firebaseConfig?.apiKey && functionsUrl ? firebaseConfig : null,
    appName,
    persistence,
    emulatorHost: emulatorHosts?.auth,
  });
  const postRequest = (name, idToken, body) =>
    postToFunction(`${functionsUrl.replace(/\/$/, '')}/${name}`, idToken, body);
  return {
    auth: createAuthAdapter(instances, postRequest),
    callFunction: createFunctionCaller(instances, postRequest),
    cloudStore: createCloudStore({
      getApp: () => instances.getPrimary().app,
      emulatorHost: emulatorHosts?.firestore,
    }),
  };
}
