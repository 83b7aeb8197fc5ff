// Each extract has its own tile documents, which the functions merge when they read a tile, and a
// manifest in `roadExtracts`:
// { region, importedAt, completedAt, hasRelations, wayIdSample, tileIdSample }.
import { chunk } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../../../core/AppError.js';
import { MANIFEST_COLLECTION, TILE_COLLECTION } from '../tiles/firestoreTiles.js';
import { TILE_FORMAT_VERSION } from '../tiles/tileCodec.js';

const SAMPLE_SIZE = 1000;
const MAX_BATCH_LENGTH = 400;
const BATCH_SIZE_BYTES = 3 * 1024 * 1024;
const MIN_FRACTION_IN_NEW_VERSION = 0.5;
const MIN_WAY_FRACTION_IN_SUPERSET = 0.9;

function sampleEvenly(values) {
  const step = Math.ceil(values.length / SAMPLE_SIZE);
  return values.filter((_, index) => index % step === 0);
}

function computeSharedFraction(sample, values) {
  const sampleSet = new Set(sample);
  return values.filter((value) => sampleSet.has(value)).length / sampleSet.size;
}

/**
 * Returns whether `extract` is a newer version of a stored one, or contains it. An equal region
 * name is not enough, since unrelated files are often all called roads.osm.pbf.
 */
function isReplacement(extract, region, manifest) {
  const wayFraction = computeSharedFraction(manifest.wayIdSample, extract.wayIds);
  const tileFraction = computeSharedFraction(manifest.tileIdSample, [
    ...extract.partsByTileId.keys(),
  ]);
  return region === manifest.region
    ? Math.min(wayFraction, tileFraction) >= MIN_FRACTION_IN_NEW_VERSION
    : wayFraction >= MIN_WAY_FRACTION_IN_SUPERSET && tileFraction === 1;
}

async function writeTiles(firestore, partsByTileId, sharedFields, onProgress) {
  let batch = firestore.batch();
  let length = 0;
  let sizeBytes = 0;
  let tileCount = 0;
  for (const [tileId, parts] of partsByTileId) {
    for (const data of parts) {
      if (length === MAX_BATCH_LENGTH || sizeBytes > BATCH_SIZE_BYTES) {
        await batch.commit();
        [batch, length, sizeBytes] = [firestore.batch(), 0, 0];
      }
      batch.set(firestore.collection(TILE_COLLECTION).doc(), { ...sharedFields, tileId, data });
      length++;
      sizeBytes += data.length;
    }
    onProgress?.(++tileCount / partsByTileId.size);
  }
  await batch.commit();
}

async function deleteExtract(firestore, manifestRef) {
  const query = firestore.collection(TILE_COLLECTION).where('extractId', '==', manifestRef.id);
  for (const documents of chunk((await query.select().get()).docs, MAX_BATCH_LENGTH)) {
    const batch = firestore.batch();
    for (const document of documents) batch.delete(document.ref);
    await batch.commit();
  }
  await manifestRef.delete();
}

/**
 * Stores the result of readExtract, then deletes the extracts that it replaces, so an interrupted
 * import loses no road and is cleaned up by the next. `onProgress` receives a fraction.
 * Resolves to the region names of the replaced extracts.
 */
export async function storeExtract(firestore, extract, { region, onProgress }) {
  const { partsByTileId, wayIds, hasRelations = false } = extract;
  const manifests = firestore.collection(MANIFEST_COLLECTION);
  const { docs } = await manifests.get();
  const replaced = docs.filter((manifest) => isReplacement(extract, region, manifest.data()));

  // The format has no end marker: a file that ends between two blocks parses without an error.
  const isPreviousVersion = (manifest) => manifest.get('region') === region;
  if (!hasRelations && replaced.find(isPreviousVersion)?.get('hasRelations')) {
    const message =
      `the file seems truncated: unlike the stored extract of "${region}", it ends before the ` +
      'relations. If they were filtered out, pass another --region';
    throw new AppError('EXTRACT_CORRUPT', message);
  }

  const importedAt = Date.now();
  const { id: extractId } = await manifests.add({
    region,
    importedAt,
    hasRelations,
    wayIdSample: sampleEvenly(wayIds),
    tileIdSample: sampleEvenly([...partsByTileId.keys()]),
  });
  const sharedFields = { extractId, importedAt, formatVersion: TILE_FORMAT_VERSION };
  await writeTiles(firestore, partsByTileId, sharedFields, onProgress);
  await manifests.doc(extractId).update({ completedAt: FieldValue.serverTimestamp() });
  for (const manifest of replaced) await deleteExtract(firestore, manifest.ref);
  return replaced.map((manifest) => manifest.get('region'));
}
