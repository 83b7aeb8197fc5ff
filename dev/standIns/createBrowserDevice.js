import Constants from 'expo-constants';

import { browserFiles } from './browserFiles.js';
import { createBrowserBackend } from './createBrowserBackend.js';
import { createIndexedDbStore } from './createIndexedDbStore.js';
import { createScaledClock } from './createScaledClock.js';
import { createSignal } from './createSignal.js';
import { createSimulatedBus } from './createSimulatedBus.js';
import { createSimulatedLocation } from './createSimulatedLocation.js';
import { createSimulatedNotifications } from './createSimulatedNotifications.js';
import { createServices } from '../../src/services/createServices.js';
import { unfinishedRouteAtom } from '../../src/state/selectors.js';
import { createBrowserMaps } from '../map/createBrowserMaps.js';
import { reverseLine } from '../simulation/reverseLine.js';
import { simulateRide } from '../simulation/simulateRide.js';

const DEFAULT_CONTROLS = {
  lineIndex: 0,
  isReversed: false,
  gpxRide: null,
  speedUp: 5,
  permission: 'ALWAYS',
  isHalted: false,
  isGpsCut: false,
  isOffline: false,
  isStorageFull: false,
  isLocked: false,
};
const RIDE_CONTROL_NAMES = ['lineIndex', 'isReversed', 'gpxRide'];

function createRide({ lines }, { lineIndex, isReversed, gpxRide }) {
  const line = lines[lineIndex] ?? lines[0];
  return gpxRide ?? simulateRide(isReversed ? reverseLine(line) : line);
}

function describeDevice(name) {
  const { hour12, timeZone } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  return {
    name,
    platform: 'web',
    appVersion: Constants.expoConfig.version,
    uses24HourClock: !hour12,
    usesMiles: new Intl.Locale(navigator.language).region === 'US',
    usesDecimalComma: (0.5).toLocaleString(navigator.language).includes(','),
    languageCode: new Intl.Locale(navigator.language).language,
    getTimeZone: (time = Date.now()) => ({
      timeZone,
      utcOffsetMinutes: 0 - new Date(time).getTimezoneOffset(),
    }),
  };
}

/**
 * Builds the app's services on stand-ins. The simulation's own state is kept in localStorage, so a
 * page reload acts as a kill of the app while the bus and the clock carry on.
 */
export function createBrowserDevice({ deviceName, town, initialControls }) {
  const stateKey = `stoptrace-simulation:${deviceName}`;
  const savedState = JSON.parse(localStorage.getItem(stateKey)) ?? { skewMs: 0, progressMs: 0 };
  const controls = createSignal({
    ...DEFAULT_CONTROLS,
    ...initialControls,
    ...savedState.controls,
  });
  const clock = createScaledClock(savedState.skewMs);
  const bus = createSimulatedBus({ clock, controls, initialProgressMs: savedState.progressMs });
  const notifications = createSimulatedNotifications(clock, savedState.notifications);
  window.addEventListener('pagehide', () => {
    const skewMs = clock.now() - Date.now();
    const state = {
      controls: controls.getValue(),
      skewMs,
      progressMs: bus.getProgress().progressMs,
      notifications: notifications.state.getValue(),
    };
    localStorage.setItem(stateKey, JSON.stringify(state));
  });

  const loadRide = () => bus.loadRide(createRide(town, controls.getValue()));

  function setControls(changes) {
    controls.setValue({ ...controls.getValue(), ...changes });
    if (RIDE_CONTROL_NAMES.some((name) => name in changes)) loadRide();
  }
  loadRide();

  const keyValueStore = createIndexedDbStore(deviceName);
  const services = createServices({
    ...createBrowserBackend(deviceName, controls),
    keyValueStore: {
      ...keyValueStore,
      async multiSet(entries) {
        if (controls.getValue().isStorageFull) throw new Error('isStorageFull is set');
        await keyValueStore.multiSet(entries);
      },
    },
    clock,
    createId: () => crypto.randomUUID(),
    device: describeDevice(deviceName),
    location: createSimulatedLocation({
      bus,
      controls,
      onFixes: (fixes) => services.recorder.receiveFixes(fixes),
      onOpenSettings: () =>
        services.snackbar.showMessage('In the browser, the dev panel sets the permission.'),
    }),
    network: {
      subscribe: (listener) => controls.subscribe(({ isOffline }) => listener(!isOffline)),
    },
    appState: {
      subscribe: (listener) => controls.subscribe(({ isLocked }) => listener(!isLocked)),
    },
    notifications,
    haptics: { confirmAction: () => navigator.userActivation.isActive && navigator.vibrate?.(40) },
    // A desktop screen needs no wake lock.
    keepAwake: { acquireLock: () => () => {} },
    files: browserFiles,
    maps: createBrowserMaps(town),
  });
  services.store.sub(unfinishedRouteAtom, () => {
    if (!services.store.get(unfinishedRouteAtom)) bus.returnToStart();
  });

  return { services, bus, controls, setControls, town };
}
