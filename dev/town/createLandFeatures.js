import { range } from 'es-toolkit';
import Flatbush from 'flatbush';

import { NODE_SPACING, sampleCorners } from './createStreets.js';
import { createFeature, getCoordinates } from './geoJson.js';
import { CENTER_POSITION, convertPosition, PARKS, RIVER } from './townPlan.js';

const PARK_MARGIN = 0.14;
const PARK_CORNER_RADIUS = 0.3;
const RIVER_BANK_WIDTH = 0.42;
const BUILT_COLUMNS = [-2, 30];
const BUILT_ROWS = [-2, 23];
const TOWN_CENTER_RADIUS = 7.5;
const MIN_SETBACK = 0.2;
const MAX_SETBACK = 0.3;

const convertPositions = (positions) => positions.map(convertPosition).map(getCoordinates);

const createPolygon = (positions, properties) =>
  createFeature('Polygon', [convertPositions([...positions, positions[0]])], properties);

const sampleInterval = ([min, max]) =>
  range((max - min) / NODE_SPACING + 1).map((index) => min + index * NODE_SPACING);

/** Returns a deterministic pseudo-random number in [0, 1). */
const hashPosition = ([column, row], salt) =>
  Math.abs(Math.sin(column * 127.1 + row * 311.7 + salt * 74.7) * 43758.5) % 1;

function createRiverFeatures() {
  const { name, column, halfWidth, rows } = RIVER;
  const sampleEdge = (offset) =>
    sampleInterval(rows).map((row) => [
      column + offset + 0.07 * Math.sin(row * 1.3 + offset * 3),
      row,
    ]);
  const sampleOutline = (offset) => [...sampleEdge(offset), ...sampleEdge(-offset).reverse()];
  return [
    createPolygon(sampleOutline(halfWidth + RIVER_BANK_WIDTH), { kind: 'park' }),
    createPolygon(sampleOutline(halfWidth), { kind: 'water' }),
    createFeature('LineString', convertPositions(sampleEdge(0)), { kind: 'waterLabel', name }),
  ];
}

function createParkFeatures([name, ...edges]) {
  const [west, south, east, north] = edges.map(
    (edge, index) => edge + (index < 2 ? PARK_MARGIN : -PARK_MARGIN)
  );
  const center = [(west + east) / 2, (south + north) / 2];
  const start = [center[0], south];
  const corners = [start, [east, south], [east, north], [west, north], [west, south], start];
  return [
    createPolygon(sampleCorners(corners, PARK_CORNER_RADIUS), { kind: 'park' }),
    createFeature('Point', convertPositions([center])[0], { kind: 'parkLabel', name }),
  ];
}

const isOpenSpace = ([column, row]) =>
  Math.abs(column - RIVER.column) < 1 ||
  PARKS.some(
    ([, west, south, east, north]) => column > west && column < east && row > south && row < north
  );

/** Returns a building at `position`; those in the town centre are wider and taller. */
function createBuilding(position) {
  const [column, row] = position;
  const centerDistance = Math.hypot(column - CENTER_POSITION[0], row - CENTER_POSITION[1]);
  const centrality = Math.max(0, 1 - centerDistance / TOWN_CENTER_RADIUS);
  const [halfWidth, halfDepth] = [1, 2].map(
    (salt) => (centrality > 0 ? 0.09 : 0.055) + 0.035 * hashPosition(position, salt)
  );
  const heightM = Math.round(6 + (4 + 40 * centrality) * hashPosition(position, 3) ** 2);
  const corners = [
    [column - halfWidth, row - halfDepth],
    [column + halfWidth, row - halfDepth],
    [column + halfWidth, row + halfDepth],
    [column - halfWidth, row + halfDepth],
  ];
  return createPolygon(corners, { kind: 'building', heightM });
}

function createBuildings(streets) {
  const streetPositions = streets.flatMap(({ positions }) => positions);
  const streetIndex = new Flatbush(streetPositions.length);
  streetPositions.forEach(([column, row]) => streetIndex.add(column, row));
  streetIndex.finish();
  const isNearStreet = ([column, row], maxDistance) =>
    streetIndex.neighbors(column, row, 1, maxDistance).length > 0;
  return sampleInterval(BUILT_COLUMNS)
    .flatMap((column) => sampleInterval(BUILT_ROWS).map((row) => [column, row]))
    .filter((position) => !isOpenSpace(position) && hashPosition(position, 0) > 0.1)
    .filter(
      (position) => isNearStreet(position, MAX_SETBACK) && !isNearStreet(position, MIN_SETBACK)
    )
    .map(createBuilding);
}

/** Returns the basemap features for the river, the parks and the buildings along `streets`. */
export const createLandFeatures = (streets) => [
  ...PARKS.flatMap(createParkFeatures),
  ...createRiverFeatures(),
  ...createBuildings(streets),
];
