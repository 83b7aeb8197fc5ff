import { Mutex } from 'async-mutex';

import { settingsAtom } from '../state/atoms.js';
import { readSettings, writeSettings } from '../storage/settingsStorage.js';

export function createSettingsService({ store, keyValueStore, device }) {
  const mutex = new Mutex();
  return {
    async load() {
      store.set(settingsAtom, await readSettings(keyValueStore, device));
    },

    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        const settings = { ...store.get(settingsAtom), ...changes };
        await writeSettings(keyValueStore, settings);
        store.set(settingsAtom, settings);
      }),
  };
}
