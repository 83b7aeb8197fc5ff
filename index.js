import App from './App.js';
import { startDeviceApp } from './src/adapters/startDeviceApp.js';

// Expo inlines these variables when it bundles; docs/phone-builds.md describes them.
startDeviceApp(App, {
  firebaseConfig: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  },
  functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});
