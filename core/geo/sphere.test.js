import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeDistanceM,
  interpolatePoint,
  projectOntoEdge,
  translatePoint,
} from './sphere.js';

const origin = { lat: 45, lon: 7 };

test('one degree of latitude measures 111.195 km', () => {
  expect(computeDistanceM(origin, { lat: 46, lon: 7 })).toBeCloseTo(111195, 0);
});

test('a translated point has the expected distance and bearing', () => {
  const point = translatePoint(origin, 300, 400);
  expect(computeDistanceM(origin, point)).toBeCloseTo(500, 1);
  expect(computeBearingDeg(origin, point)).toBeCloseTo(36.87, 2);
});

test('angles and interpolation take the short way across the antimeridian', () => {
  expect(computeAngleDifferenceDeg(350, 10)).toBe(20);
  const point = interpolatePoint({ lat: -16, lon: 179.9 }, { lat: -16, lon: -179.9 }, 0.75);
  expect(point.lon).toBeCloseTo(-179.95, 6);
});

test('projection onto an edge is clamped to its ends', () => {
  const end = translatePoint(origin, 100, 0);
  const inside = projectOntoEdge(translatePoint(origin, 25, 10), origin, end);
  expect(inside.fraction).toBeCloseTo(0.25, 3);
  expect(inside.distanceM).toBeCloseTo(10, 3);
  expect(projectOntoEdge(translatePoint(origin, 130, 0), origin, end).fraction).toBe(1);
});
