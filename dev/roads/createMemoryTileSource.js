import { readExtract } from '../../functions/src/roads/import/readExtract.js';
import { buildTiles } from '../../functions/src/roads/tiles/buildTiles.js';
import { createTileSource } from '../../functions/src/roads/tiles/createTileSource.js';

/**
 * Resolves to a tile source over `roads`: the path of a .osm.pbf file, or an array of OSM elements.
 * The cache is filled with the first `preloadCount` tiles.
 */
export async function createMemoryTileSource(roads, { preloadCount = 500 } = {}) {
  const { partsByTileId } = await (Array.isArray(roads)
    ? buildTiles(() => [roads])
    : readExtract(roads));
  const tileSource = createTileSource(async (tileIds) => {
    const storedTileIds = tileIds.filter((tileId) => partsByTileId.has(tileId));
    return new Map(storedTileIds.map((tileId) => [tileId, [partsByTileId.get(tileId)]]));
  });
  await tileSource.loadTiles(new Set([...partsByTileId.keys()].slice(0, preloadCount)));
  return tileSource;
}
