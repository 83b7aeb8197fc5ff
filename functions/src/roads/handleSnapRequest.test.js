import { range } from 'es-toolkit';

import { handleSnapRequest } from './handleSnapRequest.js';
import { MAX_REQUEST_BYTES, MAX_WAYPOINT_COUNT } from '../../../core/limits.js';
import { decodeTrack, encodeTrack } from '../../../core/track/trackCodec.js';
import { getOffsetsM } from '../../../core/track/waypoints.js';
import { createMemoryTileSource } from '../../../dev/roads/createMemoryTileSource.js';
import { createRoadElements } from '../../../dev/roads/planarRoads.js';
import { getPlanarPoint, getPlanarTime } from '../../../dev/testing/createPlanarRoute.js';

const SPACING_M = 4;

const createWaypoint = (eastM, fields) => ({
  ...getPlanarPoint(eastM, 3),
  recordedAt: getPlanarTime(eastM / 4),
  segmentIndex: 0,
  accuracyM: 5,
  speedMps: 4,
  ...fields,
});

const createBody = (waypoints) => ({ track: encodeTrack({ waypoints, dwells: [] }) });

test('the longest track fits in a request, and its snapped track in the waypoint limit', async () => {
  const lengthM = (MAX_WAYPOINT_COUNT - 1) * SPACING_M;
  const positions = range(-49, lengthM + 100, 50).map((eastM) => [eastM, 0]);
  const tileSource = await createMemoryTileSource(createRoadElements([{ positions }]));
  const body = createBody(
    range(MAX_WAYPOINT_COUNT).map((index) => createWaypoint(index * SPACING_M))
  );
  expect(JSON.stringify(body).length).toBeLessThan(MAX_REQUEST_BYTES);

  const { waypoints } = decodeTrack((await handleSnapRequest(body, tileSource)).track);
  expect(waypoints).toHaveLength(MAX_WAYPOINT_COUNT);
  expect(waypoints.every(({ lat }) => lat === getPlanarPoint(0, 0).lat)).toBe(true);
  expect(getOffsetsM(waypoints).at(-1)).toBeCloseTo(lengthM, -1);
});

test('a ride without road data gives a null track', async () => {
  const body = createBody([createWaypoint(0), createWaypoint(50)]);
  expect(await handleSnapRequest(body, await createMemoryTileSource([]))).toEqual({ track: null });
});

test.each([
  ['text that is no track', { track: 'not a track' }],
  ['one waypoint', createBody([createWaypoint(0)])],
  ['a latitude out of range', createBody([createWaypoint(0), createWaypoint(9, { lat: 91 })])],
  ['decreasing times', createBody([createWaypoint(9), createWaypoint(0)])],
])('a request with %s is refused', async (_, body) => {
  await expect(handleSnapRequest(body, null)).rejects.toMatchObject({
    status: 400,
    code: 'INVALID_REQUEST',
  });
});

test.each([
  [3000, 2500],
  [20, 25000],
])('%i waypoints %i m apart are refused before any tile is read', async (count, spacingM) => {
  const tileSource = { loadTiles: jest.fn() };
  const body = createBody(range(count).map((index) => createWaypoint(index * spacingM)));
  await expect(handleSnapRequest(body, tileSource)).rejects.toMatchObject({
    status: 413,
    code: 'TOO_MANY_ROAD_TILES',
  });
  expect(tileSource.loadTiles).not.toHaveBeenCalled();
});
