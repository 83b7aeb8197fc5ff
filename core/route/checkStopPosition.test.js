import { checkStopPosition } from './checkStopPosition.js';
import { createPlanarRoute, getPlanarPoint } from '../../dev/testing/createPlanarRoute.js';

// prettier-ignore
const { route, tracks } = createPlanarRoute({
  corners: [[0, 0], [3000, 0]],
  stops: [[500, 0, 50], [1000, 0, 100], [1500, 0, 150]],
});
const { lat, lon } = route.stops[1];
const checkPoint = (point) =>
  checkStopPosition({ ...route.stops[1], ...point }, route.stops, tracks.rawTrack.waypoints);

test('a position beside the path, between the neighbouring stops, needs no confirmation', () => {
  expect(checkPoint(getPlanarPoint(1400, 60))).toBeNull();
});

test.each([
  ['FAR_FROM_PATH', getPlanarPoint(1000, 400), { distanceM: expect.closeTo(400, 0) }],
  ['SWAPPED', { lat: lon, lon: lat }, { swappedPoint: { lat, lon } }],
  ['BEFORE_PREVIOUS', getPlanarPoint(400, 0), { neighbor: { id: 'stop1' } }],
  ['AFTER_NEXT', getPlanarPoint(2500, 0), { neighbor: { id: 'stop3' } }],
])('%s is reported', (code, point, expectedDetails) => {
  expect(checkPoint(point)).toMatchObject({ code, ...expectedDetails });
});
