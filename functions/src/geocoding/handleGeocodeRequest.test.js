import { handleGeocodeRequest } from './handleGeocodeRequest.js';
import { translatePoint } from '../../../core/geo/sphere.js';
import { createMemoryTileSource } from '../../../dev/roads/createMemoryTileSource.js';

const origin = { lat: 52.3, lon: -1.5 };
const createNode = (id, eastM, northM, tags) => ({
  type: 'node',
  id,
  tags,
  ...translatePoint(origin, eastM, northM),
});
const createWay = (id, refs, tags) => ({
  type: 'way',
  id,
  refs,
  tags: { highway: 'tertiary', ...tags },
});

const elements = [
  createNode(1, -1000, 0),
  createNode(2, 0, 0, { highway: 'traffic_signals' }),
  createNode(3, 2000, 0),
  createNode(4, 0, -500),
  createNode(5, 0, 500),
  createNode(6, 300, -100),
  createNode(7, 300, 100),
  createNode(8, 150, 500),
  createNode(9, 1500, 8, { highway: 'bus_stop', name: 'Old Mill' }),
  createNode(10, 800, 8, { highway: 'bus_stop' }),
  createWay(1, [1, 2], { name: 'West Road' }),
  createWay(2, [2, 3], { name: 'Mill Road' }),
  createWay(3, [4, 2, 5], { name: 'High Street' }),
  createWay(4, [6, 7], { ref: 'A46;E24', bridge: 'yes' }),
  createWay(5, [5, 8], { highway: 'service' }),
];

async function geocodePoint(eastM, northM, headingDeg) {
  const points = [{ ...translatePoint(origin, eastM, northM), headingDeg }];
  const { results } = await handleGeocodeRequest(
    { points },
    await createMemoryTileSource(elements)
  );
  return results[0];
}

test.each([
  ['within 60 m of a junction', 55, 3, null, 'Mill Road at High Street'],
  ['farther from a junction', 65, 3, null, 'Mill Road near High Street'],
  ['heading east, though nearer the cross street', 4, 9, 90, 'Mill Road at High Street'],
  ['under a bridge', 295, 0, 270, 'Mill Road near High Street'],
  ['on a road that has only a number', 300, 70, 0, 'A46'],
  ['with no junction in range', 1200, 0, 90, 'Mill Road'],
  ['on an unnamed road', 120, 500, 90, 'Near High Street'],
  ['away from every road', 9000, 9000, null, null],
])('names a point %s', async (_description, eastM, northM, headingDeg, expectedName) => {
  expect(await geocodePoint(eastM, northM, headingDeg)).toMatchObject({
    name: expectedName,
    mappedStopName: null,
  });
});

test('the heading selects the street at a junction', async () => {
  expect((await geocodePoint(9, 4, 0)).name).toMatch(/^High Street at /);
});

test('returns a mapped bus stop within 50 m', async () => {
  expect(await geocodePoint(1470, 0, 90)).toMatchObject({
    name: 'Mill Road',
    mappedStopName: 'Old Mill',
  });
});

test.each([
  ['an unnamed bus stop', 806, 90, 10, null],
  ['signals ahead', 60, 270, null, 60],
  ['signals behind', 60, 90, null, null],
  ['signals at the junction, whatever the heading', 15, null, null, 15],
])('measures %s', async (_, eastM, headingDeg, busStopDistanceM, trafficSignalsDistanceM) => {
  expect(await geocodePoint(eastM, 0, headingDeg)).toMatchObject({
    busStopDistanceM,
    trafficSignalsDistanceM,
  });
});
