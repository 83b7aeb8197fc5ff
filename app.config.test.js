import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import appConfig from './app.config.js';

const MAP_KEY_NAME = 'com.google.android.geo.API_KEY';

/** Returns `extra` and the native project files that the config plugins would write. */
function introspectConfig(mapKey) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        GOOGLE_MAPS_API_KEY: mapKey,
      },
    }
  );
  const { extra, _internal } = JSON.parse(output);
  return { extra, ..._internal.modResults };
}

const findMapKey = ({ android }) =>
  android.manifest.manifest.application[0]['meta-data'].find(
    ({ $ }) => $['android:name'] === MAP_KEY_NAME
  )?.$['android:value'];

let config;
beforeAll(() => {
  config = introspectConfig('');
});

test('Android declares exactly the permissions that recording needs', () => {
  const permissions = config.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('Android storage is not capped at its default of 6 MB', () => {
  expect(config.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('Android does not mirror the layout in a right-to-left locale', () => {
  const { string: strings } = config.android.strings.resources;
  expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
});

test('the app is told whether the Android manifest has a map key', () => {
  expect([findMapKey(config), config.extra.hasAndroidMapKey]).toEqual([undefined, false]);
  const keyedConfig = introspectConfig('test-key');
  expect([findMapKey(keyedConfig), keyedConfig.extra.hasAndroidMapKey]).toEqual(['test-key', true]);
});

test('iOS records in the background, and explains each permission in our own words', () => {
  const { infoPlist } = config.ios;
  expect(infoPlist.UIBackgroundModes).toContain('location');
  const usageKeys = Object.keys(infoPlist).filter((key) => /^NS(Location|Motion|FaceID)/.test(key));
  expect(usageKeys).toEqual(
    expect.arrayContaining([
      'NSLocationWhenInUseUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
    ])
  );
  for (const key of usageKeys) expect(infoPlist[key]).toMatch(/^Stoptrace /);
});

test('iOS backs routes up, and can write them while locked', () => {
  expect(config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(config.ios.entitlements['com.apple.developer.default-data-protection']).toBeUndefined();
});

test('iOS uses the scene life cycle', () => {
  expect(config.ios.infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
});

test('iOS has no push entitlement, since every notification is local', () => {
  expect(config.ios.entitlements).not.toHaveProperty('aps-environment');
});

test('every image that the config names exists', () => {
  const imagePaths = JSON.stringify(appConfig).match(/\.\/assets\/[^"]+/g);
  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});
