// Locates points on an outline, which core/route/outline.js describes.
import { memoize, minBy } from 'es-toolkit';

import { computeBearingDeg, projectPoint } from '../geo/sphere.js';

/** Two paths this near each other use one road: a dual carriageway, plus GPS and outline error. */
export const ROAD_TOLERANCE_M = 60;
const MAX_LOCATION_DISTANCE_M = 150;
// An expected offset is less exact than a position, so an error in it counts for less.
const OFFSET_ERROR_WEIGHT = 0.25;
const MAX_OFFSET_ERROR_M = 500;

function createEdges(outline) {
  const points = outline.map((point) => projectPoint(outline[0], point));
  return points.slice(1).map((end, index) => {
    const start = points[index];
    return {
      from: outline[index],
      to: outline[index + 1],
      start,
      deltaX: end.x - start.x,
      deltaY: end.y - start.y,
      minX: Math.min(start.x, end.x),
      maxX: Math.max(start.x, end.x),
      minY: Math.min(start.y, end.y),
      maxY: Math.max(start.y, end.y),
      bearingDeg: computeBearingDeg(outline[index], outline[index + 1]),
    };
  });
}

const getEdges = memoize(createEdges, { cache: new WeakMap() });

/** Returns { offsetM, distanceM, bearingDeg } on each edge within `maxDistanceM` of `point`. */
export function findOutlinePasses(outline, point, maxDistanceM = ROAD_TOLERANCE_M) {
  const passes = [];
  if (outline.length === 0) return passes;
  const edges = getEdges(outline);
  const { x, y } = projectPoint(outline[0], point);
  const west = x - maxDistanceM;
  const east = x + maxDistanceM;
  const south = y - maxDistanceM;
  const north = y + maxDistanceM;
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    if (edge.maxX < west || edge.minX > east || edge.maxY < south || edge.minY > north) continue;
    const { from, to, start, deltaX, deltaY, bearingDeg } = edge;
    const dotProduct = (x - start.x) * deltaX + (y - start.y) * deltaY;
    const fraction = Math.max(0, Math.min(1, dotProduct / (deltaX ** 2 + deltaY ** 2 || 1)));
    const distanceM = Math.hypot(start.x + deltaX * fraction - x, start.y + deltaY * fraction - y);
    const offsetM = from.offsetM + (to.offsetM - from.offsetM) * fraction;
    if (distanceM <= maxDistanceM) passes.push({ offsetM, distanceM, bearingDeg });
  }
  return passes;
}

/** Returns the offset of `point` on the pass near `expectedOffsetM`, or that offset if none is. */
export function locateOnOutline(outline, point, expectedOffsetM) {
  const measureErrorM = ({ offsetM }) => Math.abs(offsetM - expectedOffsetM);
  const pass = minBy(
    findOutlinePasses(outline, point, MAX_LOCATION_DISTANCE_M),
    (candidate) => candidate.distanceM + OFFSET_ERROR_WEIGHT * measureErrorM(candidate)
  );
  return pass && measureErrorM(pass) <= MAX_OFFSET_ERROR_M ? pass.offsetM : expectedOffsetM;
}
