import { PROJECT_ID, getEmulatorOptions } from '../ports.js';

/** Points firebase-admin in this process at the emulators, and turns off its metadata probe. */
export function setEmulatorEnvironment() {
  const { emulatorHosts } = getEmulatorOptions();
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: emulatorHosts.auth,
    FIRESTORE_EMULATOR_HOST: emulatorHosts.firestore,
    METADATA_SERVER_DETECTION: 'none',
  });
}
