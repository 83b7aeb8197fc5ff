import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

/** Stands in for AsyncStorage, with one database per `deviceName`. */
export function createIndexedDbStore(deviceName) {
  const database = createStore(`stoptrace:${deviceName}`, 'entries');
  return {
    getAllKeys: () => keys(database),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, database);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, database),
    multiRemove: (removedKeys) => delMany(removedKeys, database),
  };
}
