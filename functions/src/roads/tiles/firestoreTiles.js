// A document of `roadTiles` is one part of one tile from one extract:
// { tileId, extractId, importedAt, formatVersion, data }.
import { chunk, groupBy, memoize, orderBy } from 'es-toolkit';

import { createTileSource } from './createTileSource.js';
import { TILE_FORMAT_VERSION } from './tileCodec.js';

export const TILE_COLLECTION = 'roadTiles';
export const MANIFEST_COLLECTION = 'roadExtracts';

const MAX_IN_FILTER_LENGTH = 30;

const groupByField = (rows, field) => Object.values(groupBy(rows, (row) => row[field]));

async function readLayers(firestore, tileIds) {
  const snapshots = await Promise.all(
    chunk(tileIds, MAX_IN_FILTER_LENGTH).map((ids) =>
      firestore.collection(TILE_COLLECTION).where('tileId', 'in', ids).get()
    )
  );
  const parts = snapshots
    .flatMap((snapshot) => snapshot.docs.map((document) => document.data()))
    .filter((part) => part.formatVersion <= TILE_FORMAT_VERSION);
  return new Map(
    groupByField(orderBy(parts, ['importedAt'], ['desc']), 'tileId').map((tileParts) => [
      tileParts[0].tileId,
      groupByField(tileParts, 'extractId').map((layer) => layer.map((part) => part.data)),
    ])
  );
}

/** Resolves to the id of the last completed import. Manifests of version 1 are not found. */
async function readImportId(firestore) {
  const query = firestore.collection(MANIFEST_COLLECTION).orderBy('completedAt', 'desc').limit(1);
  return (await query.select().get()).docs[0]?.id ?? '';
}

export function createFirestoreTileSource(firestore) {
  return createTileSource({
    readLayers: (tileIds) => readLayers(firestore, tileIds),
    readImportId: () => readImportId(firestore),
  });
}

/** Returns the tile source, and so the cache, that all requests on `firestore` share. */
export const getFirestoreTileSource = memoize(createFirestoreTileSource);
