import { range, sumBy, windowed } from 'es-toolkit';
import * as fc from 'fast-check';

import { computeBounds, computeMetersPerPoint, createCamera, projectToScreen } from './camera.js';
import { computeDrawRegion } from './drawRegion.js';
import {
  listBoundingPoints,
  MAX_DRAWN_POINT_COUNT,
  MAX_LINE_COUNT,
  preparePath,
  selectLines,
} from './pathLines.js';
import {
  computeDistanceM,
  interpolatePoint,
  projectOntoEdge,
  translatePoint,
} from '../geo/sphere.js';
import { MAX_WAYPOINT_COUNT } from '../limits.js';

const ORIGIN = { lat: 52.3, lon: -1.5 };
const SIZE = { width: 390, height: 500 };

/** Returns waypoints one second apart from [eastM, northM, segmentIndex] tuples. */
const createWaypoints = (tuples) =>
  tuples.map(([eastM, northM, segmentIndex = 0], index) => ({
    ...translatePoint(ORIGIN, eastM, northM),
    segmentIndex,
    recordedAt: index * 1000,
  }));

const drawLines = (waypoints, { outages = [], camera = createCamera(ORIGIN, 15) } = {}) =>
  selectLines(preparePath(waypoints, outages), computeDrawRegion(camera, SIZE));

const subdivideEdges = (points, stepCount) =>
  windowed(points, 2).flatMap((edge) =>
    range(stepCount + 1).map((step) => interpolatePoint(...edge, step / stepCount))
  );

const listTimesS = ({ points }) => points.map(({ recordedAt }) => recordedAt / 1000);

test('fewer than two waypoints draw no line', () => {
  expect(drawLines([])).toEqual([]);
  expect(drawLines(createWaypoints([[0, 0]]))).toEqual([]);
});

test('no line crosses a pause', () => {
  const waypoints = createWaypoints(range(6).map((index) => [index * 100, 0, index < 3 ? 0 : 1]));
  expect(drawLines(waypoints).map(listTimesS).map(String)).toEqual(['0,2', '3,5']);
});

test('every edge inside an outage is dashed, and joins the solid lines around it', () => {
  const waypoints = createWaypoints(range(7).map((index) => [index * 100, 0]));
  const lines = drawLines(waypoints, { outages: [{ startTime: 2000, endTime: 5000 }] });
  expect(lines.map(listTimesS).map(String)).toEqual(['0,2', '2,5', '5,6']);
  expect(lines.map(({ isDashed }) => isDashed)).toEqual([false, true, false]);
});

describe('the longest permitted track', () => {
  const waypoints = createWaypoints(
    range(MAX_WAYPOINT_COUNT).map((index) => [
      index * 4,
      3000 * Math.sin(index / 600) + (index % 2) * 9,
    ])
  );

  test.each([6, 10, 13, 15, 19])('draws a bounded number of points at zoom %d', (zoom) => {
    const lines = drawLines(waypoints, { camera: createCamera(waypoints[50000], zoom) });
    expect(lines).toHaveLength(1);
    expect(lines[0].points.length).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT);
  });

  test('has the bounds of its bounding points, and is drawn within one point in an overview', () => {
    const bounds = computeBounds(listBoundingPoints(preparePath(waypoints, [])));
    computeBounds(waypoints).forEach((corner, index) => {
      expect(computeDistanceM(corner, bounds[index])).toBeLessThan(0.01);
    });
    const camera = createCamera(waypoints[50000], 6);
    const edges = windowed(drawLines(waypoints, { camera })[0].points, 2);
    const deviationsM = range(0, waypoints.length, 97).map((index) =>
      Math.min(...edges.map((edge) => projectOntoEdge(waypoints[index], ...edge).distanceM))
    );
    expect(Math.max(...deviationsM)).toBeLessThan(computeMetersPerPoint(camera));
  });

  test('draws every waypoint in view when zoomed in', () => {
    const [{ points }] = drawLines(waypoints, { camera: createCamera(waypoints[50000], 18) });
    expect(points).toEqual(expect.arrayContaining(waypoints.slice(49985, 50015)));
  });
});

test('a self-crossing track with thousands of pauses draws a bounded number of lines and points', () => {
  const waypoints = createWaypoints(
    range(40000).map((index) => [500 * Math.sin(index), 500 * Math.cos(index * 1.3), index >> 4])
  );
  const lines = drawLines(waypoints);
  expect(lines).toHaveLength(MAX_LINE_COUNT);
  expect(sumBy(lines, ({ points }) => points.length)).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT);
});

test('a track with hundreds of outages is still drawn from end to end', () => {
  const waypoints = createWaypoints(range(1001).map((index) => [index / 2, 0]));
  const outages = range(0, 1e6, 2000).map((time) => ({ startTime: time, endTime: time + 1000 }));
  const timeLists = drawLines(waypoints, { outages }).map(listTimesS);
  expect(timeLists.map((timesS) => [timesS[0], timesS.at(-1)])).toEqual([[0, 1000]]);
});

test('inside the view, the drawn line and the track are within one point of each other', () => {
  const camera = createCamera(ORIGIN, 16);
  const isInView = ({ x, y }) => Math.abs(x) < SIZE.width / 2 && Math.abs(y) < SIZE.height / 2;
  const measureDeviationM = (points, otherPoints) => {
    const samples = subdivideEdges(points, 20).filter((sample) =>
      isInView(projectToScreen(camera, sample))
    );
    const measureDistanceM = (sample) =>
      Math.min(
        ...windowed(otherPoints, 2).map((edge) => projectOntoEdge(sample, ...edge).distanceM)
      );
    return Math.max(0, ...samples.map(measureDistanceM));
  };
  const offsetM = fc.integer({ min: -1500, max: 1500 });
  fc.assert(
    fc.property(fc.array(fc.tuple(offsetM, offsetM), { minLength: 20 }), (tuples) => {
      const waypoints = createWaypoints(tuples);
      const denseWaypoints = subdivideEdges(waypoints, 100);
      const drawnPoints = drawLines(denseWaypoints, { camera })[0]?.points ?? [];
      expect(measureDeviationM(waypoints, drawnPoints)).toBeLessThan(computeMetersPerPoint(camera));
      expect(measureDeviationM(drawnPoints, waypoints)).toBeLessThan(computeMetersPerPoint(camera));
    }),
    { seed: 1 }
  );
});
