import { readSettings } from './settingsStorage.js';
import { createMemoryStore } from '../../dev/testing/createMemoryStore.js';

const readStoredText = (text) =>
  readSettings(createMemoryStore(new Map([['settings', text]])), { usesMiles: true });

test('an invalid setting takes its default, and the others are kept', async () => {
  const text = JSON.stringify({ defaultResolution: 'ULTRA', cloudSync: 'no', units: 'KM' });
  expect(await readStoredText(text)).toMatchObject({
    defaultResolution: 'MEDIUM',
    cloudSync: false,
    units: 'KM',
  });
});

test.each(['{"units":', 'null', '"text"', '[1]'])(
  'the value %s gives the defaults',
  async (text) => {
    expect(await readStoredText(text)).toEqual({ ...(await readStoredText('{}')), units: 'MI' });
  }
);
