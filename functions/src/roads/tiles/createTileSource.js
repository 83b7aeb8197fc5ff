import { LRUCache } from 'lru-cache';

import { indexTile } from './indexTile.js';
import { MAX_ROAD_TILE_COUNT } from '../../../../core/limits.js';
import { HttpError } from '../../http/HttpError.js';

const CACHE_SIZE_BYTES = 128 * 1024 * 1024;
// A running instance serves newly imported roads after at most this time.
const CACHE_TTL_MS = 10 * 60 * 1000;

// The approximate memory of an indexed tile.
const TILE_BYTES = 2000;
const BYTES_PER_VERTEX = 75;
const BYTES_PER_OBJECT = 150;

const estimateSizeBytes = ({ nodeIds, roads, busStops }) =>
  TILE_BYTES +
  BYTES_PER_VERTEX * nodeIds.length +
  BYTES_PER_OBJECT * (roads.length + busStops.length);

/** Throws HttpError TOO_MANY_ROAD_TILES if the Set `tileIds` is too large for one call. */
export function assertTileCount(tileIds) {
  if (tileIds.size <= MAX_ROAD_TILE_COUNT) return;
  const message = `the request covers more than ${MAX_ROAD_TILE_COUNT} road tiles`;
  throw new HttpError(413, 'TOO_MANY_ROAD_TILES', message, { maxTileCount: MAX_ROAD_TILE_COUNT });
}

/**
 * Creates a cached source of indexed tiles. `readLayers(tileIds)` resolves to a Map from tileId to
 * the `layers` of indexTile, and omits tiles that have no data.
 */
export function createTileSource(readLayers, { cacheSizeBytes = CACHE_SIZE_BYTES } = {}) {
  const cache = new LRUCache({
    maxSize: cacheSizeBytes,
    sizeCalculation: estimateSizeBytes,
    ttl: CACHE_TTL_MS,
  });

  return {
    /**
     * Resolves to a Map from tileId to tile, for those of the Set `tileIds` that have data.
     * Absence is not cached, so that a retry succeeds as soon as an area has been imported.
     */
    async loadTiles(tileIds) {
      assertTileCount(tileIds);
      const tiles = new Map();
      const missingTileIds = [];
      for (const tileId of tileIds) {
        const tile = cache.get(tileId);
        if (tile) tiles.set(tileId, tile);
        else missingTileIds.push(tileId);
      }
      for (const [tileId, layers] of await readLayers(missingTileIds)) {
        const tile = indexTile(tileId, layers);
        tiles.set(tileId, tile);
        cache.set(tileId, tile);
      }
      return tiles;
    },
  };
}
