import { once, sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { RoadTile } from './RoadTile.js';
import { MAX_ROAD_TILE_COUNT } from '../../../../core/limits.js';
import { HttpError } from '../../http/HttpError.js';

const CACHE_SIZE_BYTES = 128 * 1024 * 1024;
// A running instance serves changed roads after at most this time.
const CACHE_TTL_MS = 10 * 60 * 1000;
const MAX_ABSENT_TILE_COUNT = 100000;

// The approximate memory of an indexed tile.
const TILE_BYTES = 2000;
const BYTES_PER_ENCODED_BYTE = 12;

/** A ride's corridor holds many tiles that no search reaches, so decoding waits for the first use. */
function createTileEntry(layers) {
  const encodedBytes = sumBy(layers.flat(), (part) => part.length);
  return {
    sizeBytes: TILE_BYTES + BYTES_PER_ENCODED_BYTE * encodedBytes,
    getTile: once(() => new RoadTile(layers)),
  };
}

/** Throws HttpError TOO_MANY_ROAD_TILES if the Set `tileIds` exceeds `maxTileCount`. */
export function assertTileCount(tileIds, maxTileCount) {
  if (tileIds.size <= maxTileCount) return;
  const message = `the request covers more than ${maxTileCount} road tiles`;
  throw new HttpError(413, 'TOO_MANY_ROAD_TILES', message, { maxTileCount });
}

/**
 * Creates a cached source of indexed tiles. `readLayers(tileIds)` resolves to a Map from tileId to
 * the `layers` of a RoadTile, and omits tiles that have no data. `readImportId()` resolves to a
 * string that changes with each import.
 */
export function createTileSource({ readLayers, readImportId, cacheSizeBytes = CACHE_SIZE_BYTES }) {
  const cache = new LRUCache({
    maxSize: cacheSizeBytes,
    sizeCalculation: (entry) => entry.sizeBytes,
    ttl: CACHE_TTL_MS,
  });
  // Absence holds until the next import, so a retry succeeds as soon as an area has been imported.
  const importIdsByAbsentTileId = new LRUCache({
    // The option `max` would allocate every slot during an instance's first request.
    maxSize: MAX_ABSENT_TILE_COUNT,
    sizeCalculation: () => 1,
  });

  async function readTiles(tileIds, tiles) {
    const importId = await readImportId();
    const unknownTileIds = tileIds.filter((id) => importIdsByAbsentTileId.get(id) !== importId);
    const layersByTileId = await readLayers(unknownTileIds);
    for (const tileId of unknownTileIds) {
      if (layersByTileId.has(tileId)) {
        tiles.set(tileId, createTileEntry(layersByTileId.get(tileId)));
        cache.set(tileId, tiles.get(tileId));
      } else {
        importIdsByAbsentTileId.set(tileId, importId);
      }
    }
  }

  return {
    /** Resolves to a Map from tileId to { getTile }, for those of the Set `tileIds` with data. */
    async loadTiles(tileIds) {
      assertTileCount(tileIds, MAX_ROAD_TILE_COUNT);
      const tiles = new Map();
      const uncachedTileIds = [];
      for (const tileId of tileIds) {
        const tile = cache.get(tileId);
        if (tile) tiles.set(tileId, tile);
        else uncachedTileIds.push(tileId);
      }
      if (uncachedTileIds.length > 0) await readTiles(uncachedTileIds, tiles);
      return tiles;
    },
  };
}
