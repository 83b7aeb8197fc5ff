import { range } from 'es-toolkit';

import { createTileSource } from './createTileSource.js';

const createReader = (storedTileIds) =>
  jest.fn(
    async (tileIds) =>
      new Map(tileIds.filter((id) => storedTileIds.includes(id)).map((id) => [id, []]))
  );

test('a stored tile is read once, and an absent tile on every call', async () => {
  const readLayers = createReader([1]);
  const tileSource = createTileSource(readLayers);
  await tileSource.loadTiles(new Set([1, 2]));
  const tiles = await tileSource.loadTiles(new Set([1, 2]));
  expect([...tiles.keys()]).toEqual([1]);
  expect(readLayers).toHaveBeenLastCalledWith([2]);
});

test('the cache evicts the oldest tiles, but a call still gets all of its own', async () => {
  const readLayers = createReader(range(100));
  const tileSource = createTileSource(readLayers, { cacheSizeBytes: 20000 });
  expect((await tileSource.loadTiles(new Set(range(100)))).size).toBe(100);
  await tileSource.loadTiles(new Set([0, 99]));
  expect(readLayers).toHaveBeenLastCalledWith([0]);
});
