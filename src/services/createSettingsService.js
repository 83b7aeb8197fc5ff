import { Mutex } from 'async-mutex';

import { settingsAtom } from '../state/atoms.js';
import { readJsonValue, writeJsonValue } from '../storage/entries.js';

const SETTINGS_KEY = 'settings';

export function createSettingsService({ store, keyValueStore, device }) {
  const mutex = new Mutex();
  return {
    async load() {
      store.set(settingsAtom, {
        defaultResolution: 'MEDIUM',
        snapEnabled: true,
        cloudSync: false,
        units: device.usesMiles ? 'MI' : 'KM',
        safetyAccepted: false,
        ...(await readJsonValue(keyValueStore, SETTINGS_KEY)),
      });
    },

    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        const settings = { ...store.get(settingsAtom), ...changes };
        await writeJsonValue(keyValueStore, SETTINGS_KEY, settings);
        store.set(settingsAtom, settings);
      }),
  };
}
