import { range } from 'es-toolkit';

import { Decoder } from './decoding.js';
import { createObservations } from './observations.js';
import { computeDistanceM } from '../../../../core/geo/sphere.js';
import { createMemoryTileSource } from '../../../../dev/roads/createMemoryTileSource.js';
import { createGridRoads, createRoadElements } from '../../../../dev/roads/planarRoads.js';
import {
  createPlanarRoute,
  getPlanarPoint,
  getPlanarTime,
} from '../../../../dev/testing/createPlanarRoute.js';
import { RoadNetwork } from '../RoadNetwork.js';
import { addTileIds } from '../tiles/tileGrid.js';

async function decodeWaypoints(waypoints, roads) {
  const tileSource = await createMemoryTileSource(createRoadElements(roads));
  const tiles = await tileSource.loadTiles(
    addTileIds(new Set(), waypoints[0], waypoints.at(-1), 6000)
  );
  const decoder = new Decoder(new RoadNetwork(tiles), waypoints.length);
  const sequence = decoder.decodeObservations(createObservations(waypoints).observations);
  return { sequence, evaluationCount: decoder.evaluationCount };
}

const createDrive = (corners) => createPlanarRoute({ corners }).tracks.rawTrack.waypoints;

test('the work grows no faster than the ride', async () => {
  async function countEvaluations(lengthM) {
    const roads = createGridRoads(lengthM, 200, 100);
    return (await decodeWaypoints(createDrive(roads[1].positions), roads)).evaluationCount;
  }
  expect(await countEvaluations(20000)).toBeLessThan(11 * (await countEvaluations(2000)));
});

test('a straight has few observations, and a corner keeps its own', () => {
  // prettier-ignore
  const waypoints = createDrive([[0, 0], [1000, 0], [1000, 1000]]);
  const { observations } = createObservations(waypoints);
  expect(observations.length).toBeLessThan(32);
  const distancesM = observations.map((point) => computeDistanceM(point, getPlanarPoint(1000, 0)));
  expect(Math.min(...distancesM)).toBeLessThan(1);
});

test('waypoints far apart in a dense grid take bounded work, and a drive after them is matched', async () => {
  const roads = createGridRoads(5000, 5000, 50);
  const distantWaypoints = range(50).map((index) => ({
    ...getPlanarPoint(25 + (index % 2) * 4900, 25 + ((index * 1700) % 4900)),
    recordedAt: getPlanarTime((index - 50) * 3600),
    segmentIndex: 0,
    accuracyM: 50,
  }));
  const { evaluationCount } = await decodeWaypoints(distantWaypoints, roads);
  expect(evaluationCount).toBeLessThanOrEqual(151000);

  const drive = createDrive(roads[20].positions);
  const { sequence } = await decodeWaypoints([...distantWaypoints, ...drive], roads);
  expect(new Set(sequence.slice(-40).map(({ step }) => step?.edge.road.wayId))).toEqual(
    new Set([21])
  );
});

test('a search by position counts against the work limit for each edge that it finds', async () => {
  const findEdges = jest.spyOn(RoadNetwork.prototype, 'findEdges');
  const waypoint = { ...getPlanarPoint(250, 250), recordedAt: 0, segmentIndex: 0, accuracyM: 50 };
  const { evaluationCount } = await decodeWaypoints([waypoint], createGridRoads(500, 500, 25));
  const edgeCount = findEdges.mock.results.flatMap(({ value }) => value).length;
  findEdges.mockRestore();
  expect(edgeCount).toBeGreaterThan(100);
  expect(evaluationCount).toBeGreaterThan(2 * edgeCount);
});
