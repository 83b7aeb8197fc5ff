import simplify from 'simplify-js';

import { projectPoint } from '../geo/sphere.js';
import { splitSegments } from '../track/waypoints.js';

export const THUMBNAIL_SIZE = 99;
const MAX_SAMPLE_COUNT = 300;
const TOLERANCE = 1.5;

const findExtent = (values) => [Math.min(...values), Math.max(...values)];

/** Returns SVG path data that draws `waypoints` centred in a square of THUMBNAIL_SIZE. */
export function createThumbnail(waypoints) {
  if (waypoints.length < 2) return '';
  const stride = Math.ceil(waypoints.length / MAX_SAMPLE_COUNT);
  const points = [];
  for (let index = 0; index < waypoints.length - 1 + stride; index += stride) {
    const waypoint = waypoints[Math.min(index, waypoints.length - 1)];
    points.push({ ...projectPoint(waypoints[0], waypoint), segmentIndex: waypoint.segmentIndex });
  }
  const [minX, maxX] = findExtent(points.map(({ x }) => x));
  const [minY, maxY] = findExtent(points.map(({ y }) => y));
  const scale = THUMBNAIL_SIZE / Math.max(maxX - minX, maxY - minY, 1);
  const formatPoint = ({ x, y }) =>
    [x - (minX + maxX) / 2, (minY + maxY) / 2 - y]
      .map((deltaM) => Math.round(THUMBNAIL_SIZE / 2 + deltaM * scale))
      .join(' ');
  return splitSegments(points)
    .map((segment) => simplify(segment, TOLERANCE / scale))
    .map((segment) => `M${segment.map(formatPoint).join('L')}`)
    .join('');
}
