import { flushPromises } from '../../dev/testing/createFakeClock.js';
import { createFakePhone } from '../../dev/testing/createFakePhone.js';

let phone;

beforeEach(() => {
  phone = createFakePhone();
  phone.startRuntime();
});

describe('location', () => {
  test('approximate access is granted but not precise', async () => {
    Object.assign(phone, { foregroundStatus: 'granted', isPrecise: false });
    expect(await require('./location.js').location.getAccess()).toEqual({
      isServiceEnabled: true,
      status: 'granted',
      isPrecise: false,
      isBackgroundGranted: false,
    });
  });

  test('updates start only once the app is in the foreground', async () => {
    phone.setAppState('background');
    const start = require('./location.js').location.startUpdates();
    await flushPromises();
    expect(phone.task).toBeNull();
    phone.setAppState('active');
    await start;
    expect(phone.task).not.toBeNull();
  });

  test('starting rejects while location is off, and stopping then does nothing', async () => {
    const { location } = require('./location.js');
    phone.isServiceEnabled = false;
    await expect(location.startUpdates()).rejects.toMatchObject({ code: 'LOCATION_UNAVAILABLE' });
    await expect(location.stopUpdates()).resolves.toBeUndefined();
  });

  test.each([
    [-1, null],
    [0, 0],
  ])('the unknown value %d becomes null, and the speed %p', async (unknown, expectedSpeedMps) => {
    const { defineLocationTask, location } = require('./location.js');
    const receiveFixes = jest.fn();
    defineLocationTask(receiveFixes);
    await location.startUpdates();
    const unknownValues = {
      accuracy: unknown,
      speed: unknown,
      heading: unknown,
      altitudeAccuracy: unknown,
    };
    const coords = { latitude: 1, longitude: 2, altitude: 0, ...unknownValues };
    await phone.runTask({ data: { locations: [{ timestamp: 1000.6, coords }] } });
    expect(receiveFixes).toHaveBeenCalledWith([
      {
        fixTimestamp: 1001,
        lat: 1,
        lon: 2,
        accuracyM: null,
        speedMps: expectedSpeedMps,
        headingDeg: null,
        altitudeM: null,
      },
    ]);
  });
});

describe('credential store', () => {
  const KEY = 'firebase:authUser:api-key:[DEFAULT]';
  const LONG_VALUE = `a${'🚌'.repeat(1500)}`;
  const createStore = () => require('./createCredentialStore.js').createCredentialStore();

  test('keeps a long value under a Firebase key, readable while locked', async () => {
    const store = createStore();
    await Promise.all([store.setItem(KEY, 'previous'), store.setItem(KEY, LONG_VALUE)]);
    expect(await store.getItem(KEY)).toBe(LONG_VALUE);
    const levels = new Set([...phone.keychain.values()].map((item) => item.keychainAccessible));
    expect([...levels]).toEqual(['AFTER_FIRST_UNLOCK']);
    await store.removeItem(KEY);
    expect(await store.getItem(KEY)).toBeNull();
    expect(phone.keychain.size).toBe(0);
  });

  test('an interrupted write leaves the previous value', async () => {
    const store = createStore();
    await store.setItem(KEY, 'previous');
    jest
      .spyOn(phone.keychain, 'set')
      .mockImplementationOnce(Map.prototype.set)
      .mockImplementationOnce(() => {
        throw new Error('errSecIO');
      });
    await expect(store.setItem(KEY, LONG_VALUE)).rejects.toThrow('errSecIO');
    expect(await store.getItem(KEY)).toBe('previous');
  });
});

test('the network state is read at once, on events and on return to the foreground', async () => {
  const listener = jest.fn();
  require('./network.js').network.subscribe(listener);
  await flushPromises();
  phone.emitEvent('ExpoNetwork', 'onNetworkStateChanged', { isConnected: true });
  phone.setAppState('active');
  await flushPromises();
  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});
