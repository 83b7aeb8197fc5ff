import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, initializeAuth } from 'firebase/auth';

import { convertAuthError } from './convertAuthError.js';
import { AppError } from '../../core/AppError.js';

/**
 * Creates two Firebase Auth instances on first use. The primary one holds the device's user. The
 * staging one, in memory, checks credentials without changing who is signed in.
 */
export function createAuthInstances({ firebaseConfig, appName, persistence, emulatorHost }) {
  const mutex = new Mutex();

  function createInstance(name, instancePersistence) {
    if (!firebaseConfig) {
      throw new AppError('BACKEND_NOT_CONFIGURED', 'firebaseConfig or functionsUrl is not set');
    }
    const app = initializeApp(firebaseConfig, name);
    const auth = initializeAuth(app, { persistence: instancePersistence });
    if (emulatorHost) {
      connectAuthEmulator(auth, `http://${emulatorHost}`, { disableWarnings: true });
    }
    return auth;
  }

  const getPrimary = memoize(() => createInstance(appName, persistence));
  const getStaging = memoize(() => createInstance(`${appName}-staging`, inMemoryPersistence));

  async function runOperation(getInstance, operation) {
    try {
      await getInstance().authStateReady();
      return await operation(getInstance());
    } catch (error) {
      throw convertAuthError(error);
    }
  }

  return {
    isConfigured: Boolean(firebaseConfig),
    getPrimary,
    /** Runs `operation(auth)` alone, so that no token is read while the user is being replaced. */
    runOnPrimary: (operation) => mutex.runExclusive(() => runOperation(getPrimary, operation)),
    runOnStaging: (operation) => runOperation(getStaging, operation),
  };
}
