import { range } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createGridRoads, createRoadElements } from '../../dev/roads/planarRoads.js';
import { writeOsmPbf } from '../../dev/roads/writeOsmPbf.js';
import { setEmulatorEnvironment } from '../../dev/scripts/environment.js';
import { getPlanarPoint } from '../../dev/testing/createPlanarRoute.js';
import { RoadNetwork } from '../src/roads/RoadNetwork.js';
import { createFirestoreTileSource, TILE_COLLECTION } from '../src/roads/tiles/firestoreTiles.js';
import { addTileIds } from '../src/roads/tiles/tileGrid.js';

const ORIGIN = getPlanarPoint(0, 0);
const RELATION = { type: 'relation', id: 1, tags: { type: 'route' } };

let app;
let directory;

beforeEach(async () => {
  setEmulatorEnvironment();
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  app = initializeApp({ projectId }, projectId);
  directory = await mkdtemp(join(tmpdir(), 'stoptrace-'));
});

afterEach(() => Promise.all([deleteApp(app), rm(directory, { recursive: true })]));

/** Returns a chain of 100 m streets from west to east, without those whose name is null. */
function createStreets(names) {
  const roads = names.map((name, index) => ({
    positions: [index, index + 1].map((step) => [step * 100, 0]),
    tags: { name },
  }));
  return createRoadElements(roads).filter((element) => element.tags?.name !== null);
}

function runImport(fileName, env = process.env) {
  const parameters = [
    'functions/scripts/importRoads.js',
    join(directory, fileName),
    '--project',
    app.name,
  ];
  return spawnSync(process.execPath, parameters, { encoding: 'utf8', env });
}

async function importElements(fileName, elements) {
  await writeOsmPbf(join(directory, fileName), elements);
  return runImport(fileName);
}

async function loadEdges() {
  const tileIds = addTileIds(new Set(), ORIGIN, ORIGIN, 1000);
  const network = new RoadNetwork(
    await createFirestoreTileSource(getFirestore(app)).loadTiles(tileIds)
  );
  return network.findEdges(ORIGIN, 1000).map(({ edge }) => edge);
}

const loadStreetNames = async () =>
  (await loadEdges()).filter((edge) => edge.unitX > 0).map((edge) => edge.road.name);

const listTileDocumentIds = async () =>
  (await getFirestore(app).collection(TILE_COLLECTION).select().get()).docs.map(({ id }) => id);

test('missing credentials are reported before the extract is opened', () => {
  const { status, stderr } = runImport('absent.osm.pbf', {
    GOOGLE_APPLICATION_CREDENTIALS: join(directory, 'absent.json'),
    METADATA_SERVER_DETECTION: 'none',
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining('application-default login')]);
});

test('a running function finds roads in an area that it had found empty', async () => {
  const tileSource = createFirestoreTileSource(getFirestore(app));
  const tileIds = addTileIds(new Set(), ORIGIN, ORIGIN, 0);
  expect((await tileSource.loadTiles(tileIds)).size).toBe(0);
  await importElements('town.osm.pbf', createStreets(['A']));
  expect((await tileSource.loadTiles(tileIds)).size).toBe(1);
});

test('a newer version of a region renames, adds and removes roads', async () => {
  await importElements('town-260101.osm.pbf', createStreets(['A', 'B', 'C']));
  const { status, stdout, stderr } = await importElements(
    'town-latest.osm.pbf',
    createStreets(['A', 'Renamed', null, 'D'])
  );
  expect(status).toBe(0);
  expect(stderr).toMatch(/Reading .* 100%[^]*Writing .* 100%/);
  expect(stdout).toMatch(/Imported "town" .* 3 roads[^]*Removed the earlier extract of "town"/);
  expect(await loadStreetNames()).toEqual(['A', 'Renamed', 'D']);
});

test.each(['east.osm.pbf', 'roads.osm.pbf'])(
  'a neighbouring extract called %s keeps the roads of the shared tile',
  async (fileName) => {
    await importElements('roads.osm.pbf', createStreets(['A', 'B', 'Old border']));
    await importElements(fileName, createStreets([null, null, 'Border', 'D', 'E']));
    expect(await loadStreetNames()).toEqual(['A', 'B', 'Border', 'D', 'E']);
  }
);

test('a way that two extracts cut at their border is complete', async () => {
  const elements = createRoadElements([
    { positions: range(5).map((index) => [index * 100, 0]), tags: { name: 'A' } },
  ]);
  const keepNodes = (ids) => elements.filter(({ type, id }) => type === 'way' || ids.includes(id));
  const sideRoad = { type: 'way', id: 2, refs: [1, 2], tags: { highway: 'service', name: 'B' } };
  await importElements('west.osm.pbf', [...keepNodes([1, 2, 3]), sideRoad]);
  await importElements('east.osm.pbf', keepNodes([3, 4, 5]));
  expect((await loadStreetNames()).sort()).toEqual(['A', 'A', 'A', 'A', 'B']);
});

test('a tile that exceeds the document size is stored in parts', async () => {
  const tags = { name: 'Long name '.repeat(25) };
  const roads = createGridRoads(400, 400, 5).flatMap(({ positions }) =>
    positions.slice(1).map((position, index) => ({ positions: [positions[index], position], tags }))
  );
  await importElements('dense.osm.pbf', createRoadElements(roads));
  expect((await listTileDocumentIds()).length).toBeGreaterThan(3);
  expect((await loadEdges()).length).toBe(2 * roads.length);
});

test('an unusable file gets an error that names the cause, and changes no tile', async () => {
  const elements = createStreets(['A', 'B', 'C']);
  const path = join(directory, 'town.osm.pbf');
  await importElements('town.osm.pbf', [...elements, RELATION]);
  const documentIds = await listTileDocumentIds();
  const bytes = await readFile(path);
  const cases = [
    [() => writeFile(path, bytes.subarray(0, -20)), 'is truncated or corrupt'],
    [() => writeFile(path, Buffer.from(bytes).fill(255, 100, 120)), 'is truncated or corrupt'],
    [() => writeOsmPbf(path, elements.slice(0, -1)), 'seems truncated'],
    [() => writeOsmPbf(path, elements.slice(0, 2)), 'contains no roads'],
    [() => writeFile(path, '<?xml version="1.0"?><osm/>'), 'is not an OpenStreetMap PBF'],
    [() => writeFile(path, ''), 'is not an OpenStreetMap PBF'],
    [() => rm(path), 'cannot be read (ENOENT)'],
  ];
  for (const [damageFile, message] of cases) {
    await damageFile();
    expect(runImport('town.osm.pbf')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
  }
  expect(await listTileDocumentIds()).toEqual(documentIds);
});
