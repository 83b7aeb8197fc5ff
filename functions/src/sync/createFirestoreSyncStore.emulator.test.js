import { randomUUID } from 'node:crypto';

import { createFirestoreSyncStore } from './createFirestoreSyncStore.js';
import { getAdminServices } from '../../../dev/testing/emulators.js';
import { testSyncStoreContract } from '../../../dev/testing/testSyncStoreContract.js';

const { firestore } = getAdminServices();

afterAll(() => firestore.terminate());

testSyncStoreContract(() => {
  const store = createFirestoreSyncStore(firestore, randomUUID());
  return { store, markDeleted: () => firestore.doc(`deletedUsers/${store.userId}`).set({}) };
});
