import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { OSMTransform } from 'osm-pbf-parser-node';

import { AppError } from '../../../../core/AppError.js';
import { buildTiles } from '../tiles/buildTiles.js';
import { NODE_TAG_KEYS } from '../tiles/osmTags.js';

const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 64;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

/** OSMTransform throws on a corrupt block, which would be an uncaught exception in a pipeline. */
class ExtractParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }
}

async function assertSignature(path) {
  const head = await buffer(createReadStream(path, { end: SIGNATURE_SEARCH_BYTES })).catch(
    (error) => {
      throw new AppError('EXTRACT_UNREADABLE', `${path} cannot be read (${error.code})`);
    }
  );
  if (!head.includes(SIGNATURE)) {
    throw new AppError('EXTRACT_INVALID', `${path} is not an OpenStreetMap PBF (.osm.pbf) file`);
  }
}

async function* readBatches(path, onBatch) {
  const file = createReadStream(path);
  const parser = new ExtractParser(
    { withTags: { node: NODE_TAG_KEYS, way: true, relation: false } },
    { readableHighWaterMark: 1 }
  );
  let parsedBytes = 0;
  pipeline(file, parser, () => {});
  // With a corrupt block length, the parser would buffer the rest of the file.
  file.on('data', () => {
    if (file.bytesRead - parsedBytes > MAX_BLOCK_BYTES) file.destroy(new Error('oversized block'));
  });
  try {
    for await (const elements of parser) {
      onBatch(elements, file.bytesRead - parsedBytes);
      parsedBytes = file.bytesRead;
      yield elements;
    }
  } catch (error) {
    const message = `${path} is truncated or corrupt (${error.message}); download it again`;
    throw new AppError('EXTRACT_CORRUPT', message);
  }
}

/**
 * Resolves to { partsByTileId, wayIds, hasRelations } for the .osm.pbf file at `path`.
 * `onProgress(fraction)` covers the two passes over the file.
 */
export async function readExtract(path, onProgress) {
  await assertSignature(path);
  const totalBytes = 2 * (await stat(path)).size;
  let readBytes = 0;
  let hasRelations = false;
  const tiles = await buildTiles(() =>
    readBatches(path, (elements, byteCount) => {
      hasRelations ||= elements.at(-1)?.type === 'relation';
      readBytes += byteCount;
      onProgress?.(readBytes / totalBytes);
    })
  );
  if (tiles.wayIds.length === 0) {
    const message = `${path} contains no roads; it is truncated or was filtered for other features`;
    throw new AppError('EXTRACT_EMPTY', message);
  }
  return { ...tiles, hasRelations };
}
