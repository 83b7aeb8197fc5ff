import { range } from 'es-toolkit';

import { createTileSource } from './createTileSource.js';
import * as tileCodec from './tileCodec.js';

const createReader = (storedTileIds) =>
  jest.fn(
    async (tileIds) =>
      new Map(tileIds.filter((id) => storedTileIds.includes(id)).map((id) => [id, []]))
  );

const readImportId = async () => 'first';

test('stored and absent tiles are read once', async () => {
  const readLayers = createReader([1]);
  const tileSource = createTileSource({ readLayers, readImportId });
  await tileSource.loadTiles(new Set([1, 2]));
  const tiles = await tileSource.loadTiles(new Set([1, 2, 3]));
  expect([...tiles.keys()]).toEqual([1]);
  expect(readLayers).toHaveBeenLastCalledWith([3]);
});

test('an absent tile is found at once after an import', async () => {
  const storedTileIds = [];
  const tileSource = createTileSource({
    readLayers: createReader(storedTileIds),
    readImportId: async () => storedTileIds.join(),
  });
  expect((await tileSource.loadTiles(new Set([1]))).size).toBe(0);
  storedTileIds.push(1);
  expect((await tileSource.loadTiles(new Set([1]))).size).toBe(1);
});

test('the cache evicts the oldest tiles, but a call still gets all of its own', async () => {
  const readLayers = createReader(range(100));
  const tileSource = createTileSource({ readLayers, readImportId, cacheSizeBytes: 20000 });
  expect((await tileSource.loadTiles(new Set(range(100)))).size).toBe(100);
  await tileSource.loadTiles(new Set([0, 99]));
  expect(readLayers).toHaveBeenLastCalledWith([0]);
});

test('a tile is decoded at its first use, and only once', async () => {
  const readLayers = async () => new Map([[1, []]]);
  const decode = jest.spyOn(tileCodec, 'decodeTileParts');
  const tiles = await createTileSource({ readLayers, readImportId }).loadTiles(new Set([1]));
  expect(decode).not.toHaveBeenCalled();
  expect(tiles.get(1).getTile()).toBe(tiles.get(1).getTile());
  expect(decode).toHaveBeenCalledTimes(1);
});
