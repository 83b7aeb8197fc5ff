import { noop, once } from 'es-toolkit';

/**
 * The app's direct use of Firestore: the change listener and the device documents. Routes travel
 * only through syncRoutes. `emulatorHost` is an optional 'host:port'.
 */
export function createCloudStore({ getApp, emulatorHost }) {
  const getFirestore = once((sdk, app) => {
    const firestore = sdk.getFirestore(app);
    if (emulatorHost) {
      const [host, port] = emulatorHost.split(':');
      sdk.connectFirestoreEmulator(firestore, host, Number(port));
    }
    return firestore;
  });

  // The SDK is large, so it is evaluated on first use and not at launch.
  async function connect() {
    const sdk = await import('firebase/firestore');
    return { sdk, firestore: getFirestore(sdk, await getApp()) };
  }

  /** Calls `onSnapshot` with server-confirmed snapshots only. Returns the unsubscribe function. */
  function watchReference(createReference, onSnapshot, onError) {
    let isCancelled = false;
    let unsubscribe = noop;
    connect()
      .then(({ sdk, firestore }) => {
        if (isCancelled) return;
        unsubscribe = sdk.onSnapshot(
          createReference(sdk, firestore),
          { includeMetadataChanges: true },
          (snapshot) => snapshot.metadata.fromCache || onSnapshot(snapshot),
          onError
        );
      })
      .catch((error) => isCancelled || onError(error));
    return () => {
      isCancelled = true;
      unsubscribe();
    };
  }

  return {
    watchChangeSequence: (userId, onChange, onError) =>
      watchReference(
        (sdk, firestore) => sdk.doc(firestore, 'users', userId, 'sync', 'state'),
        (snapshot) => onChange(snapshot.get('changeSequence') ?? 0),
        onError
      ),

    /** Reports [{ id, name, platform, lastSyncedAt }]. */
    watchDevices: (userId, onChange, onError) =>
      watchReference(
        (sdk, firestore) => sdk.collection(firestore, 'users', userId, 'devices'),
        (snapshot) => onChange(snapshot.docs.map((entry) => ({ ...entry.data(), id: entry.id }))),
        onError
      ),

    async saveDevice(userId, { id, ...fields }) {
      const { sdk, firestore } = await connect();
      await sdk.setDoc(sdk.doc(firestore, 'users', userId, 'devices', id), fields);
    },

    async removeDevice(userId, deviceId) {
      const { sdk, firestore } = await connect();
      await sdk.deleteDoc(sdk.doc(firestore, 'users', userId, 'devices', deviceId));
    },
  };
}
