import { createLandFeatures } from './createLandFeatures.js';
import { createLines } from './createLines.js';
import { createRoadFeatures } from './createRoadFeatures.js';
import { createStreets } from './createStreets.js';
import { createTownElements } from './createTownElements.js';
import { createFeatureCollection } from './geoJson.js';
import { TOWN_NAME } from './townPlan.js';

/** Returns { name, attribution, lines, basemap }: bus line features and the GeoJSON to draw. */
export function createSampleTown() {
  const streets = createStreets();
  return {
    name: TOWN_NAME,
    attribution: null,
    lines: createLines(streets),
    basemap: createFeatureCollection([
      ...createLandFeatures(streets),
      ...createRoadFeatures(createTownElements()),
    ]),
  };
}
