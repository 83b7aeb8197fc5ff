import { createMemorySyncStore } from './createMemorySyncStore.js';
import { testSyncStoreContract } from './testSyncStoreContract.js';

testSyncStoreContract(() => {
  const store = createMemorySyncStore('surveyor');
  return { store, markDeleted: store.deleteAccount };
});
