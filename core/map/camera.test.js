import * as fc from 'fast-check';

import {
  computeBounds,
  computeMetersPerPoint,
  createCamera,
  fitCamera,
  MAX_ZOOM,
  projectToScreen,
  unprojectFromScreen,
  zoomCamera,
} from './camera.js';
import { computeDrawRegion } from './drawRegion.js';
import { chooseGridScale } from './grid.js';
import { computeDistanceM, translatePoint } from '../geo/sphere.js';

const VIEWPORT = { width: 390, height: 500, top: 120, right: 70, bottom: 40, left: 20 };
const CAMERA = createCamera({ lat: 52.3, lon: -1.5 }, 16);
const createNumbers = (min, max) => fc.double({ min, max, noNaN: true });
const origins = fc.record({ lat: createNumbers(-70, 70), lon: createNumbers(-180, 180) });

test('screen distances match ground distances, with north up', () => {
  const { x, y } = projectToScreen(CAMERA, translatePoint(CAMERA, 100, 200));
  expect(x * computeMetersPerPoint(CAMERA)).toBeCloseTo(100, 1);
  expect(y * computeMetersPerPoint(CAMERA)).toBeCloseTo(-200, 1);
});

test('zooming keeps the anchor on the same ground point and stops at the limit', () => {
  const anchor = { x: 80, y: -120 };
  const zoomedCamera = zoomCamera(CAMERA, 9, anchor);
  const points = [CAMERA, zoomedCamera].map((camera) => unprojectFromScreen(camera, anchor));
  expect(zoomedCamera.zoom).toBe(MAX_ZOOM);
  expect(computeDistanceM(...points)).toBeLessThan(0.001);
});

test('a fitted camera shows every point inside the margins, also across the antimeridian', () => {
  const offsetM = createNumbers(-50000, 50000);
  const offsetLists = fc.array(fc.tuple(offsetM, offsetM), { minLength: 1 });
  fc.assert(
    fc.property(origins, offsetLists, (origin, offsets) => {
      const points = offsets.map((offset) => translatePoint(origin, ...offset));
      const camera = fitCamera(computeBounds(points), VIEWPORT);
      expect(camera.zoom).toBeGreaterThan(7);
      for (const { x, y } of points.map((point) => projectToScreen(camera, point))) {
        expect(Math.abs(x + 25)).toBeLessThan(150.01);
        expect(Math.abs(y - 40)).toBeLessThan(170.01);
      }
    }),
    { seed: 1 }
  );
});

test('bounds ignore stops that have no position yet', () => {
  const unlocatedStop = { lat: null, lon: null };
  const point = { lat: 52.3, lon: -1.5 };
  expect(computeBounds([unlocatedStop])).toEqual([]);
  expect(computeBounds([unlocatedStop, point])).toEqual([point, point]);
});

test('the draw region contains the view', () => {
  fc.assert(
    fc.property(origins, createNumbers(6, MAX_ZOOM), (origin, zoom) => {
      const camera = createCamera(origin, zoom);
      const region = computeDrawRegion(camera, VIEWPORT);
      for (const sign of [-1, 1]) {
        const corner = unprojectFromScreen(camera, { x: sign * 195, y: sign * 250 });
        const { x, y } = projectToScreen(region, corner);
        expect(Math.abs(x)).toBeLessThan(region.halfWidth);
        expect(Math.abs(y)).toBeLessThan(region.halfHeight);
      }
    }),
    { seed: 1 }
  );
});

test('a small camera movement leaves the draw region unchanged', () => {
  const region = computeDrawRegion(CAMERA, VIEWPORT);
  const movedCamera = createCamera(translatePoint(region, 50, -50), 16.1);
  expect(computeDrawRegion(movedCamera, VIEWPORT)).toEqual(region);
});

test.each([
  ['KM', 16, '100 m', 100],
  ['KM', 11, '5 km', 5000],
  ['MI', 16, '500 ft', 152.4],
  ['MI', 12, '1 mi', 1609.344],
])('a grid cell in %s at zoom %d is %s', (units, zoom, label, lengthM) => {
  const camera = { ...CAMERA, zoom };
  const cellSize = expect.closeTo(lengthM / computeMetersPerPoint(camera));
  expect(chooseGridScale(camera, units)).toEqual({ label, cellSize });
});
