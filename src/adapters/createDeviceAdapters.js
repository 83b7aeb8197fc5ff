import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { appState } from './appState.js';
import { createNotificationsAdapter } from './createNotificationsAdapter.js';
import { describeDevice } from './describeDevice.js';
import { files } from './files.js';
import { location } from './location.js';
import { createMapsAdapter } from './maps/createMapsAdapter.js';
import { network } from './network.js';

const WAKE_LOCK_TAG = 'recording';

const keyValueStore = {
  ...AsyncStorage,
  // AsyncStorage throws on an empty list.
  multiSet: async (entries) => entries.length > 0 && AsyncStorage.multiSet(entries),
};

const clock = {
  now: () => Date.now(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const haptics = {
  confirmAction() {
    notificationAsync(NotificationFeedbackType.Success).catch(noop);
  },
};

const releaseWakeLock = () => deactivateKeepAwake(WAKE_LOCK_TAG).catch(noop);

const keepAwake = {
  acquireLock() {
    // On Android, a tag left over from a destroyed activity would make the activation a no-op.
    const activation = releaseWakeLock()
      .then(() => activateKeepAwakeAsync(WAKE_LOCK_TAG))
      .catch(noop);
    return () => {
      activation.then(releaseWakeLock);
    };
  },
};

/** Returns a phone's adapters for createServices, except those that createBackend returns. */
export function createDeviceAdapters() {
  return {
    createId: randomUUID,
    device: describeDevice(),
    maps: createMapsAdapter(),
    notifications: createNotificationsAdapter(),
    appState,
    clock,
    files,
    haptics,
    keepAwake,
    keyValueStore,
    location,
    network,
  };
}
