import { range } from 'es-toolkit';

import { createDisplayPath, MAX_DISPLAY_WAYPOINT_COUNT } from './createDisplayPath.js';
import { getPlanarPoint } from '../../dev/testing/createPlanarRoute.js';
import { findOutages, getOffsetsM } from '../track/waypoints.js';

const waypoints = [...range(500), ...range(600, 10000)].map((index) => ({
  ...getPlanarPoint(10 * index, 300 * Math.sin(index / 50)),
  recordedAt: 1000 * index,
  segmentIndex: index < 1100 ? 0 : 1,
}));

test('stays bounded, and keeps the shape and the ends of outages and segments', () => {
  const { replaceTail, getSnapshot } = createDisplayPath();
  waypoints.forEach((waypoint, index) => replaceTail(index, [waypoint]));
  const { displayWaypoints, outages } = getSnapshot();
  expect(displayWaypoints.length).toBeLessThanOrEqual(MAX_DISPLAY_WAYPOINT_COUNT);
  for (const index of [0, 499, 500, 999, 1000, 9899]) {
    expect(displayWaypoints).toContain(waypoints[index]);
  }
  expect(outages).toEqual(findOutages(waypoints));
  expect(getOffsetsM(displayWaypoints).at(-1) / getOffsetsM(waypoints).at(-1)).toBeGreaterThan(
    0.99
  );
});

test('removes an outage that late fixes fill, and leaves earlier snapshots unchanged', () => {
  const { replaceTail, getSnapshot } = createDisplayPath();
  replaceTail(0, [waypoints[0], waypoints[60]]);
  const earlierSnapshot = getSnapshot();
  replaceTail(1, waypoints.slice(1, 61));
  expect(getSnapshot()).toEqual({ displayWaypoints: waypoints.slice(0, 61), outages: [] });
  expect(earlierSnapshot.displayWaypoints).toHaveLength(2);
  expect(earlierSnapshot.outages).toHaveLength(1);
});
