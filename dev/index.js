import { registerRootComponent } from 'expo';

import App from '../App.js';
import { createSignal } from './standIns/createSignal.js';
import { createMemoryStore } from './testing/createMemoryStore.js';
import { createServices } from '../src/services/createServices.js';

const services = createServices({
  keyValueStore: createMemoryStore(),
  device: {},
  network: createSignal(false),
  appState: createSignal(true),
});
services.start();
registerRootComponent(() => <App services={services} />);
