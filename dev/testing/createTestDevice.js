import { asyncNoop, noop } from 'es-toolkit';

import { createFakeAuth } from './createFakeAuth.js';
import { createFakeClock } from './createFakeClock.js';
import { createFakeCloudStore } from './createFakeCloudStore.js';
import { createMemoryStore } from './createMemoryStore.js';
import { AppError } from '../../core/AppError.js';
import { createServices } from '../../src/services/createServices.js';
import { launchAtom } from '../../src/state/atoms.js';
import { createSignal } from '../standIns/createSignal.js';
import { createSimulatedNotifications } from '../standIns/createSimulatedNotifications.js';

/** Starts the real services on in-memory adapters, offline. `overrides` replace adapters. */
export async function createTestDevice({ clock = createFakeClock(), ...overrides } = {}) {
  const services = createServices({
    keyValueStore: createMemoryStore(),
    clock,
    notifications: createSimulatedNotifications(clock),
    createId: () => crypto.randomUUID(),
    device: {
      name: 'Test phone',
      platform: 'android',
      uses24HourClock: true,
      usesMiles: false,
      usesDecimalComma: false,
      languageCode: 'en',
      getTimeZone: () => ({ timeZone: 'UTC', utcOffsetMinutes: 0 }),
    },
    location: { startUpdates: asyncNoop, stopUpdates: asyncNoop },
    haptics: { confirmAction: noop },
    network: createSignal(false),
    appState: createSignal(true),
    auth: createFakeAuth(),
    cloudStore: createFakeCloudStore(),
    async callFunction(name) {
      throw new AppError('NETWORK_UNAVAILABLE', `No handler is set for function ${name}`);
    },
    ...overrides,
  });
  await services.start();
  const { error } = services.store.get(launchAtom);
  if (error) throw error;
  return services;
}

/** Simulates a kill: starts new services on a snapshot of what `services` had stored. */
export function relaunchTestDevice(services, overrides = {}) {
  services.stop();
  return createTestDevice({
    keyValueStore: createMemoryStore(new Map(services.keyValueStore.entries)),
    clock: createFakeClock(services.clock.now()),
    network: createSignal(services.network.getValue()),
    device: services.device,
    auth: services.auth,
    callFunction: services.callFunction,
    ...overrides,
  });
}
