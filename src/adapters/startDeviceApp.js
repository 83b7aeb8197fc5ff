import { registerRootComponent } from 'expo';
import { useEffect } from 'react';

import SplashScreenController from './SplashScreenController.js';
import { createCredentialStore } from './createCredentialStore.js';
import { createDeviceAdapters } from './createDeviceAdapters.js';
import { defineLocationTask } from './location.js';
import App from '../../App.js';
import { createBackend } from '../api/createBackend.js';
import { createServices } from '../services/createServices.js';

/**
 * Starts the app on a phone. Entry points call it while the bundle loads, because the system can
 * run the location task without mounting any component. `backendOptions` go to createBackend.
 */
export function startDeviceApp(backendOptions) {
  const services = createServices({
    ...createDeviceAdapters(),
    ...createBackend({ ...backendOptions, credentialStore: createCredentialStore() }),
  });
  const startup = services.start();

  defineLocationTask(async (fixes) => {
    await startup;
    await services.recorder.receiveFixes(fixes);
  });

  let mountCount = 0;
  // Swiping the app away on Android stops the foreground service, but this runtime can survive.
  function handleMount() {
    if (++mountCount > 1) startup.then(services.recorder.recover);
  }

  registerRootComponent(function Root() {
    useEffect(handleMount, []);
    return (
      <>
        <App services={services} />
        <SplashScreenController store={services.store} />
      </>
    );
  });
}
