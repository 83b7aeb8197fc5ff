// Stands in for a phone's native modules under jest-expo. The libraries' JavaScript is the real one.
import { randomUUID } from 'node:crypto';

import { createFakeNotifications } from './createFakeNotifications.js';
import appConfig from '../../app.config.js';

const MAX_KEYCHAIN_VALUE_BYTES = 2048;
// jest-expo mocks iOS modules only, and poses as Expo Go.
const UNMOCKED_MODULES = {
  ExpoGo: null,
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
};
const TASK_EVENT_NAME = 'TaskManager.executeTask';

function createLocationModule(phone) {
  const getForegroundPermission = async () => ({
    status: phone.foregroundStatus,
    ...(process.env.EXPO_OS === 'ios'
      ? { ios: { accuracy: phone.isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: phone.isPrecise ? 'fine' : 'coarse' } }),
  });
  return {
    hasServicesEnabledAsync: async () => phone.isServiceEnabled,
    getForegroundPermissionsAsync: getForegroundPermission,
    getBackgroundPermissionsAsync: async () => ({ status: 'undetermined' }),
    async requestForegroundPermissionsAsync() {
      phone.prompts.push('foreground');
      phone.foregroundStatus = 'granted';
      return getForegroundPermission();
    },
    async requestBackgroundPermissionsAsync() {
      phone.prompts.push('background');
      return { status: 'denied' };
    },
    hasStartedLocationUpdatesAsync: async (taskName) => phone.task?.taskName === taskName,
    async startLocationUpdatesAsync(taskName, options) {
      phone.task = { taskName, options };
    },
    async stopLocationUpdatesAsync(taskName) {
      if (!phone.task) throw new Error(`Task ${taskName} is not registered`);
      phone.task = null;
    },
  };
}

const createSecureStoreModule = ({ keychain }) => ({
  AFTER_FIRST_UNLOCK: 'AFTER_FIRST_UNLOCK',
  getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  async setValueWithKeyAsync(value, key, options) {
    if (Buffer.byteLength(value) > MAX_KEYCHAIN_VALUE_BYTES) {
      throw new Error(`The value of ${key} exceeds ${MAX_KEYCHAIN_VALUE_BYTES} bytes`);
    }
    keychain.set(key, { value, ...options });
  },
});

const createStorageModule = ({ storage }) => ({
  getAllKeys: (callback) => callback(null, [...storage.keys()]),
  multiGet: (keys, callback) =>
    callback(
      null,
      keys.map((key) => [key, storage.get(key) ?? null])
    ),
  multiSet: (entries, callback) => callback(entries.forEach((entry) => storage.set(...entry))),
  multiRemove: (keys, callback) => callback(keys.forEach((key) => storage.delete(key))),
});

/** Returns the state of a phone. It outlives a JavaScript runtime, as a real phone's does. */
export function createFakePhone() {
  const nativeModules = {};
  let finishTask = null;
  const phone = {
    isServiceEnabled: true,
    foregroundStatus: 'undetermined',
    isPrecise: true,
    isSplashHeld: false,
    timeZone: 'Europe/Dublin',
    prompts: [],
    task: null,
    notifications: createFakeNotifications(
      (...parameters) => phone.emitEvent(...parameters),
      () => phone.prompts.push('notifications')
    ),
    storage: new Map(),
    keychain: new Map(),
    wakeLockTags: new Set(),
    vibrate: jest.fn(async () => {}),
    share: jest.fn(async () => {}),
    pickDocument: jest.fn(),
    getNetworkState: jest.fn(async () => ({ isConnected: false, isInternetReachable: false })),

    /** Empties the module registry, so that each later `require` belongs to a new runtime. */
    startRuntime() {
      jest.resetModules();
      require('react-native').NativeModules.RNCAsyncStorage = createStorageModule(phone);
      const core = require('expo-modules-core');
      for (const method of ['requireNativeModule', 'requireOptionalNativeModule']) {
        const requireDefaultMock = core[method];
        core[method] = (name) => {
          if (name in UNMOCKED_MODULES) return overrides[name] ?? UNMOCKED_MODULES[name];
          nativeModules[name] = requireDefaultMock(name);
          // The default mock shadows the event emitter's method with a no-op.
          delete nativeModules[name]?.addListener;
          return nativeModules[name] && Object.assign(nativeModules[name], overrides[name]);
        };
      }
    },

    setAppState(state) {
      const { AppState } = require('react-native');
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    },

    emitEvent: (moduleName, ...parameters) => nativeModules[moduleName].emit(...parameters),

    /** Sends { data, error } to the registered task, and resolves when the task has finished. */
    runTask: (body) =>
      new Promise((resolve) => {
        finishTask = resolve;
        const executionInfo = { eventId: randomUUID(), taskName: phone.task.taskName };
        phone.emitEvent('ExpoTaskManager', TASK_EVENT_NAME, { ...body, executionInfo });
      }),
  };
  const overrides = {
    ...phone.notifications.nativeModules,
    ExponentConstants: { manifest: appConfig },
    ExpoCrypto: { randomUUID },
    ExpoDocumentPicker: { getDocumentAsync: phone.pickDocument },
    ExpoHaptics: { notificationAsync: phone.vibrate },
    ExpoKeepAwake: {
      activate: async (tag) => phone.wakeLockTags.add(tag),
      deactivate: async (tag) => phone.wakeLockTags.delete(tag),
    },
    ExpoLocalization: {
      getLocales: () => [{ measurementSystem: 'metric' }],
      getCalendars: () => [{ uses24hourClock: true, timeZone: phone.timeZone }],
    },
    ExpoLocation: createLocationModule(phone),
    ExpoNetwork: { getNetworkStateAsync: phone.getNetworkState },
    ExpoSecureStore: createSecureStoreModule(phone),
    ExpoSharing: { shareAsync: phone.share },
    ExpoSplashScreen: {
      preventAutoHideAsync: async () => (phone.isSplashHeld = true),
      hide: () => (phone.isSplashHeld = false),
    },
    ExpoTaskManager: {
      __expo_module_name__: 'ExpoTaskManager',
      EVENT_NAME: TASK_EVENT_NAME,
      notifyTaskFinishedAsync: async () => finishTask(),
    },
  };
  return phone;
}
