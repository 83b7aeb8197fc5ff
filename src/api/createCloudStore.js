import { noop, once } from 'es-toolkit';

function parseDevice(snapshot) {
  const { redeemedAtS, ...fields } = snapshot.data();
  return { ...fields, id: snapshot.id, isLinked: redeemedAtS !== undefined };
}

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
  async function loadFirestore() {
    const sdk = await import('firebase/firestore');
    return { sdk, firestore: getFirestore(sdk, await getApp()) };
  }

  /** Calls `onSnapshot` with server-confirmed snapshots only. Returns the unsubscribe function. */
  function watchReference(createReference, onSnapshot, onError) {
    let isCancelled = false;
    let unsubscribe = noop;
    loadFirestore()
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

    /** Reports [{ id, name, platform, lastSyncedAt, isLinked }]. */
    watchDevices: (userId, onChange, onError) =>
      watchReference(
        (sdk, firestore) => sdk.collection(firestore, 'users', userId, 'devices'),
        (snapshot) => onChange(snapshot.docs.map(parseDevice)),
        onError
      ),

    /** Reports one device, or null while it is not listed. */
    watchDevice: (userId, deviceId, onChange, onError) =>
      watchReference(
        (sdk, firestore) => sdk.doc(firestore, 'users', userId, 'devices', deviceId),
        (snapshot) => onChange(snapshot.exists() ? parseDevice(snapshot) : null),
        onError
      ),

    async saveDevice(userId, { id, ...fields }) {
      const { sdk, firestore } = await loadFirestore();
      await sdk.setDoc(sdk.doc(firestore, 'users', userId, 'devices', id), fields, { merge: true });
    },
  };
}
