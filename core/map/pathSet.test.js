import { range } from 'es-toolkit';

import { createCamera } from './camera.js';
import { computeDrawRegion } from './drawRegion.js';
import { findPressedLine } from './findPressedLine.js';
import { MAX_LINE_COUNT } from './pathLines.js';
import { selectPathSetLines } from './pathSet.js';
import { translatePoint } from '../geo/sphere.js';

const ORIGIN = { lat: 52.3, lon: -1.5 };

/** Returns `count` parallel paths that run 1 km east, `spacingM` apart. */
const createPaths = (count, spacingM) =>
  range(count).map((id) => ({
    id,
    waypoints: [0, 1000].map((eastM) => translatePoint(ORIGIN, eastM, id * spacingM)),
  }));

const drawPaths = (paths, center, zoom) =>
  selectPathSetLines(
    paths,
    computeDrawRegion(createCamera(center, zoom), { width: 390, height: 500 })
  );

test('the first path is on top, and a path beyond the line limit appears close up', () => {
  const paths = createPaths(MAX_LINE_COUNT + 50, 100);
  const listIndexes = (...view) => drawPaths(paths, ...view).map(({ pathIndex }) => pathIndex);
  expect(listIndexes(ORIGIN, 8)).toEqual(range(MAX_LINE_COUNT).reverse());
  expect(listIndexes(paths.at(-1).waypoints[0], 15)).toContain(paths.length - 1);
});

test('a press hits the nearest line, also between its vertices', () => {
  const lines = drawPaths(createPaths(2, 100), ORIGIN, 15);
  const pressAt = (...offset) => findPressedLine(lines, translatePoint(ORIGIN, ...offset), 15);
  expect(pressAt(500, 40)).toMatchObject({ pathIndex: 0 });
  expect(pressAt(500, 60)).toMatchObject({ pathIndex: 1 });
  expect(pressAt(1200, 0)).toBeUndefined();
});
