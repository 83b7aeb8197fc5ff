import { SingleBar } from 'cli-progress';
import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { readExtract } from '../src/roads/import/readExtract.js';
import { storeExtract } from '../src/roads/import/storeExtract.js';
import { MANIFEST_COLLECTION } from '../src/roads/tiles/firestoreTiles.js';

const USAGE = 'Usage: npm run roads:import -- FILE.osm.pbf [--project ID] [--region NAME]';
const FILE_NAME_SUFFIX = /([-_](latest|\d{6,8}))?(\.osm)?\.pbf$/i;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, region: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const [path] = positionals;
  const projectId =
    values.project ?? process.env.GCLOUD_PROJECT ?? process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error(`--project or GCLOUD_PROJECT must name a project.\n${USAGE}`);
  return { path, projectId, region: values.region ?? basename(path).replace(FILE_NAME_SUFFIX, '') };
}

/** Resolves to the result of `task(onProgress)`, and shows the fractions that it reports. */
async function runWithProgress(label, task) {
  const format = `${label} [{bar}] {percentage}% {duration_formatted}`;
  const bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 10000, linewrap: true });
  bar.start(1, 0);
  try {
    return await task((fraction) => bar.update(fraction));
  } finally {
    bar.stop();
  }
}

async function checkAccess(firestore) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    await applicationDefault()
      .getAccessToken()
      .catch((error) => {
        throw new Error(`${error.message}\nRun "gcloud auth application-default login" first.`);
      });
  }
  await firestore.collection(MANIFEST_COLLECTION).limit(1).select().get();
}

async function importRoads({ path, projectId, region }) {
  const firestore = getFirestore(initializeApp({ projectId }));
  function rethrowWithProject(error) {
    throw new Error(`${path} was not imported into project ${projectId}: ${error.message}`);
  }
  // Reading a large extract takes minutes, so missing credentials or roles are reported first.
  await checkAccess(firestore).catch(rethrowWithProject);
  const extract = await runWithProgress('Reading', (onProgress) => readExtract(path, onProgress));
  const replacedRegions = await runWithProgress('Writing', (onProgress) =>
    storeExtract(firestore, extract, { region, onProgress })
  ).catch(rethrowWithProject);
  const counts = `${extract.wayIds.length} roads in ${extract.partsByTileId.size} tiles`;
  console.log(`Imported "${region}" into project ${projectId}: ${counts}`);
  for (const name of replacedRegions) console.log(`Removed the earlier extract of "${name}"`);
}

try {
  await importRoads(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
