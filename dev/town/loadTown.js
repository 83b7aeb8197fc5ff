import { startCase } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createOSMStream } from 'osm-pbf-parser-node';

import { createRoadFeatures } from './createRoadFeatures.js';
import { createFeatureCollection } from './geoJson.js';

/** Returns the town in `directory` (roads.osm.pbf, routes.geojson) in createSampleTown's shape. */
export async function loadTown(directory) {
  const routes = JSON.parse(await readFile(path.join(directory, 'routes.geojson'), 'utf8'));
  const elements = [];
  for await (const element of createOSMStream(path.join(directory, 'roads.osm.pbf'))) {
    elements.push(element);
  }
  return {
    name: startCase(path.basename(path.resolve(directory))),
    attribution: '© OpenStreetMap contributors',
    lines: routes.features,
    basemap: createFeatureCollection(createRoadFeatures(elements)),
  };
}
