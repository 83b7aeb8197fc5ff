const BRAND_COLOR = '#0B5F58';
const APPLICATION_ID = process.env.STOPTRACE_APPLICATION_ID || 'app.stoptrace';
const ANDROID_MAP_KEY = process.env.GOOGLE_MAPS_API_KEY;
const BACKGROUND_LOCATION_USAGE =
  'Stoptrace keeps recording the route while your screen is locked, until you pause or finish.';

export default {
  name: 'Stoptrace',
  slug: 'stoptrace',
  scheme: 'stoptrace',
  version: '2.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager delivers fixes as persisted jobs, which crash without the first of these.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'],
  },
  extra: { hasAndroidMapKey: Boolean(ANDROID_MAP_KEY) },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Stoptrace uses your location to record the path of the bus and the position of each stop.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        // The library links Core Motion, so the key stays although no prompt is ever shown.
        motionUsagePermission: 'Stoptrace does not read your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    // The app is in English. A mirrored layout would displace the grid's markers and the slider.
    ['expo-localization', { supportsRTL: false }],
    // Without the scene life cycle, an app built with Xcode 27 crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withoutPushEntitlement.cjs',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAP_KEY }],
    ['./plugins/withAsyncStorageSize.cjs', { sizeMb: 1024 }],
  ],
};
