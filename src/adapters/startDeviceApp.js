import { registerRootComponent } from 'expo';

import SplashScreenController from './SplashScreenController.js';
import { createCredentialStore } from './createCredentialStore.js';
import { createDeviceAdapters } from './createDeviceAdapters.js';
import { defineLocationTask } from './location.js';
import { createBackend } from '../api/createBackend.js';
import { createServices } from '../services/createServices.js';

/**
 * Starts `App` on a phone. Entry points call it while the bundle loads, because the system can
 * run the location task without mounting any component. `backendOptions` go to createBackend.
 */
export function startDeviceApp(App, backendOptions) {
  const services = createServices({
    ...createDeviceAdapters(),
    ...createBackend({ ...backendOptions, credentialStore: createCredentialStore() }),
  });
  const startup = services.start();

  defineLocationTask(async (fixes) => {
    await startup;
    await services.recorder.receiveFixes(fixes);
  });

  registerRootComponent(function Root() {
    return (
      <>
        <App services={services} />
        <SplashScreenController store={services.store} />
      </>
    );
  });
}
