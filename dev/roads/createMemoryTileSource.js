import { readExtract } from '../../functions/src/roads/import/readExtract.js';
import { buildTiles } from '../../functions/src/roads/tiles/buildTiles.js';
import { createTileSource } from '../../functions/src/roads/tiles/createTileSource.js';

/** Returns a tile source over the `partsByTileId` of buildTiles. */
export function createPartsTileSource(partsByTileId) {
  async function readLayers(tileIds) {
    const storedTileIds = tileIds.filter((tileId) => partsByTileId.has(tileId));
    return new Map(storedTileIds.map((tileId) => [tileId, [partsByTileId.get(tileId)]]));
  }
  return createTileSource({ readLayers, readImportId: async () => '' });
}

/** Resolves to a tile source over `roads`: the path of a .osm.pbf file, or an array of OSM elements. */
export async function createMemoryTileSource(roads) {
  const tiles = await (Array.isArray(roads) ? buildTiles(() => [roads]) : readExtract(roads));
  return createPartsTileSource(tiles.partsByTileId);
}
