// The Web Mercator grid at zoom 14. A tileId is `row * GRID_SIZE + column`.
import { clamp } from 'es-toolkit';

import {
  computeDistanceM,
  interpolatePoint,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapAngleDeg,
} from '../../../../core/geo/sphere.js';

const GRID_SIZE = 2 ** 14;
const MAX_LAT = 85.05;
const MAX_STEP_M = 2000;

const computeColumn = (lon) => Math.floor((lon / 360 + 0.5) * GRID_SIZE);

function computeRow(lat) {
  const mercatorY = Math.asinh(Math.tan(clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE));
  return Math.floor((0.5 - mercatorY / (2 * Math.PI)) * GRID_SIZE);
}

export function computeTileId({ lat, lon }) {
  return computeRow(lat) * GRID_SIZE + (computeColumn(lon) % GRID_SIZE);
}

function addBoxTileIds(tileIds, from, to, marginM) {
  const latMargin = marginM / METERS_PER_DEGREE;
  const lonMargin = latMargin / Math.cos(clamp(from.lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE);
  const toLon = from.lon + wrapAngleDeg(to.lon - from.lon);
  const minColumn = computeColumn(Math.min(from.lon, toLon) - lonMargin);
  const maxColumn = computeColumn(Math.max(from.lon, toLon) + lonMargin);
  const maxRow = computeRow(Math.min(from.lat, to.lat) - latMargin);
  for (let row = computeRow(Math.max(from.lat, to.lat) + latMargin); row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++) {
      tileIds.add(row * GRID_SIZE + ((column + GRID_SIZE) % GRID_SIZE));
    }
  }
}

/** Adds to the Set `tileIds` every tile within `marginM` of the line `from`–`to`; returns it. */
export function addTileIds(tileIds, from, to, marginM) {
  const stepCount = Math.ceil(computeDistanceM(from, to) / MAX_STEP_M);
  let stepStart = from;
  for (let step = 1; step < stepCount; step++) {
    const stepEnd = interpolatePoint(from, to, step / stepCount);
    addBoxTileIds(tileIds, stepStart, stepEnd, marginM);
    stepStart = stepEnd;
  }
  addBoxTileIds(tileIds, stepStart, to, marginM);
  return tileIds;
}
