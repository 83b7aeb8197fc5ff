import { range } from 'es-toolkit';

import { createCamera } from './camera.js';
import { MAX_DOT_COUNT, prepareDots, selectDotIndexes } from './dots.js';
import { computeDrawRegion } from './drawRegion.js';
import { translatePoint } from '../geo/sphere.js';

const ORIGIN = { lat: 52.3, lon: -1.5 };
const SPACING = 14;

const selectIndexes = (points, center, zoom) =>
  selectDotIndexes(
    prepareDots(points),
    computeDrawRegion(createCamera(center, zoom), { width: 390, height: 500 }),
    SPACING
  );

test('10,000 stops are thinned evenly when zoomed out, and all are drawn close up', () => {
  const points = range(10000).map((index) =>
    translatePoint(ORIGIN, (index % 100) * 200, Math.floor(index / 100) * 200)
  );
  const overviewIndexes = selectIndexes(points, points[5050], 11);
  const getBlockKey = (index) => `${Math.floor((index % 100) / 20)} ${Math.floor(index / 2000)}`;
  expect(overviewIndexes.length).toBeLessThanOrEqual(MAX_DOT_COUNT);
  expect(new Set(overviewIndexes.map(getBlockKey)).size).toBe(25);
  expect(selectIndexes(points, points[5050], 16)).toEqual(
    expect.arrayContaining([4950, 5049, 5050, 5051, 5150])
  );
});

test('of two overlapping dots, the earlier one is drawn', () => {
  const points = [translatePoint(ORIGIN, 12, 0), ORIGIN];
  expect(selectIndexes(points, ORIGIN, 15)).toEqual([0]);
  expect(selectIndexes(points, ORIGIN, 18)).toEqual([0, 1]);
});

test('dots on both sides of the antimeridian are drawn', () => {
  const points = [179.999, -179.999].map((lon) => ({ lat: -16.8, lon }));
  expect(selectIndexes(points, points[1], 15)).toEqual([0, 1]);
});
