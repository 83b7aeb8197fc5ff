import { buildTiles } from './buildTiles.js';
import { createFirestoreTileSource } from './firestoreTiles.js';
import { TILE_FORMAT_VERSION } from './tileCodec.js';
import { computeTileId } from './tileGrid.js';

const SIGNAL = { id: 2, lat: 52.301, lon: -1.5 };
const BUS_STOP = { id: 3, lat: 52.3005, lon: -1.5001 };
const TILE_ID = computeTileId(SIGNAL);
// Written by release 1.0.0.
const VERSION_1_PART = 'EhEFRGVwb3QBBpCx4/IDz5anDgofDglNaWxsIFJvYWQAAAAAAgKA4+LyA/+Gpw4CoJwBAA==';

/** Resolves to the tile that a `roadTiles` collection with one document gives. */
async function loadTile(formatVersion, data) {
  const part = { tileId: TILE_ID, extractId: 'extract', importedAt: 0, formatVersion, data };
  const query = { get: async () => ({ docs: [{ id: 'document', data: () => part }] }) };
  for (const method of ['collection', 'where', 'orderBy', 'limit', 'select']) {
    query[method] = () => query;
  }
  const entries = await createFirestoreTileSource(query).loadTiles(new Set([TILE_ID]));
  return entries.get(TILE_ID)?.getTile();
}

test('a tile of version 1 opens', async () => {
  const tile = await loadTile(1, Buffer.from(VERSION_1_PART, 'base64'));
  expect([...tile.lats]).toEqual([52.3, 52.301]);
  expect(tile).toMatchObject({
    roads: [{ wayId: 7, name: 'Mill Road' }],
    busStops: [{ ...BUS_STOP, name: 'Depot' }],
    trafficSignals: [],
  });
});

test('a tile holds traffic signals and unnamed bus stops', async () => {
  const { partsByTileId } = await buildTiles(() => [
    [
      { type: 'node', ...SIGNAL, tags: { highway: 'traffic_signals' } },
      { type: 'node', ...BUS_STOP, tags: { highway: 'bus_stop' } },
    ],
  ]);
  expect(await loadTile(TILE_FORMAT_VERSION, partsByTileId.get(TILE_ID)[0])).toMatchObject({
    busStops: [{ ...BUS_STOP, name: null }],
    trafficSignals: [SIGNAL],
  });
});

test('a tile of a later version is ignored', async () => {
  expect(await loadTile(TILE_FORMAT_VERSION + 1, Buffer.from([255]))).toBeUndefined();
});
