import { Mutex } from 'async-mutex';

import { settingsAtom } from '../state/atoms.js';
import { readJsonValue } from '../storage/readJsonEntries.js';
import { writeEntries } from '../storage/writeEntries.js';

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
        await writeEntries(keyValueStore, [[SETTINGS_KEY, JSON.stringify(settings)]]);
        store.set(settingsAtom, settings);
      }),
  };
}
