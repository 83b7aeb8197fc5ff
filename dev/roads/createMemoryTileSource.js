import { readExtract } from '../../functions/src/roads/import/readExtract.js';
import { buildTiles } from '../../functions/src/roads/tiles/buildTiles.js';
import { createTileSource } from '../../functions/src/roads/tiles/createTileSource.js';

const PRELOAD_TILE_COUNT = 500;

/**
 * Resolves to a tile source over `roads`: the path of a .osm.pbf file, or an array of OSM elements.
 * By default, the tiles of a city-sized input are decoded in advance, as in a running function.
 */
export async function createMemoryTileSource(
  roads,
  { preloadTileCount = PRELOAD_TILE_COUNT } = {}
) {
  const { partsByTileId } = await (Array.isArray(roads)
    ? buildTiles(() => [roads])
    : readExtract(roads));
  async function readLayers(tileIds) {
    const storedTileIds = tileIds.filter((tileId) => partsByTileId.has(tileId));
    return new Map(storedTileIds.map((tileId) => [tileId, [partsByTileId.get(tileId)]]));
  }
  const tileSource = createTileSource({ readLayers, readImportId: async () => '' });
  await tileSource.loadTiles(new Set([...partsByTileId.keys()].slice(0, preloadTileCount)));
  return tileSource;
}
