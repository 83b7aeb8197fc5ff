import * as fc from 'fast-check';

import { findPasses } from './findPasses.js';
import {
  createPlanarRoute,
  getPlanarPoint,
  getPlanarTime,
} from '../../dev/testing/createPlanarRoute.js';
import { projectOntoEdge } from '../geo/sphere.js';

const createWaypoints = (corners) => createPlanarRoute({ corners }).tracks.rawTrack.waypoints;

test('a spur gives two passes, with their times and opposite bearings', () => {
  // prettier-ignore
  const waypoints = createWaypoints([[0, 0], [1000, 0], [1000, 10], [0, 10]]);
  const passes = findPasses(waypoints, getPlanarPoint(305, -4), { toleranceM: 30 });
  expect(passes.map(({ time }) => time)).toEqual([30.5, 170.5].map(getPlanarTime));
  expect(passes.map(({ bearingDeg }) => Math.round(bearingDeg))).toEqual([90, 270]);
  expect(passes.map(({ distanceM }) => Math.round(distanceM))).toEqual([4, 14]);
});

test('the nearest pass is as near as an exhaustive search finds', () => {
  const coordinateM = fc.integer({ min: -1000, max: 1000 });
  const corner = fc.tuple(coordinateM, coordinateM, fc.constantFrom({}, {}, { gap: 'PAUSE' }));
  const corners = fc.array(corner, { minLength: 1 });
  const property = fc.property(corners, coordinateM, coordinateM, (pathCorners, eastM, northM) => {
    const waypoints = createWaypoints(pathCorners);
    const point = getPlanarPoint(eastM, northM);
    const distancesM = waypoints.map((from, index) => {
      const to = waypoints[index + 1];
      return projectOntoEdge(point, from, to?.segmentIndex === from.segmentIndex ? to : from)
        .distanceM;
    });
    expect(findPasses(waypoints, point)[0].distanceM).toBeCloseTo(Math.min(...distancesM), 1);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
