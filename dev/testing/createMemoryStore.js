/**
 * An in-memory key-value store with AsyncStorage's interface. `entries` is its backing Map.
 * Assign `beforeWrite(entries)` to observe or fail writes; a removal is [key, null].
 */
export function createMemoryStore(entries = new Map()) {
  const memoryStore = {
    entries,
    beforeWrite: null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(newEntries) {
      await memoryStore.beforeWrite?.(newEntries);
      for (const [key, value] of newEntries) entries.set(key, value);
    },
    async multiRemove(keys) {
      await memoryStore.beforeWrite?.(keys.map((key) => [key, null]));
      for (const key of keys) entries.delete(key);
    },
  };
  return memoryStore;
}
