// Locates points on an outline, which core/route/outline.js describes.
import { chunk, minBy } from 'es-toolkit';

import { findPartitionIndex } from '../findPartitionIndex.js';
import { computeBearingDeg, interpolatePoint, projectPoint } from '../geo/sphere.js';
import { memoizeWeakly } from '../memoizeWeakly.js';

/** Two paths this near each other use one road: a dual carriageway, plus GPS and outline error. */
export const ROAD_TOLERANCE_M = 60;
const MAX_LOCATION_DISTANCE_M = 150;
// An expected offset is less exact than a position, so an error in it counts for less.
const OFFSET_ERROR_WEIGHT = 0.25;
const MAX_OFFSET_ERROR_M = 500;
const EDGES_PER_BLOCK = 20;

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

/** Returns runs of consecutive edges with their bounding box, so that a search skips most of them. */
const createBlocks = (outline) =>
  chunk(createEdges(outline), EDGES_PER_BLOCK).map((edges) => ({
    edges,
    minX: Math.min(...edges.map(({ minX }) => minX)),
    maxX: Math.max(...edges.map(({ maxX }) => maxX)),
    minY: Math.min(...edges.map(({ minY }) => minY)),
    maxY: Math.max(...edges.map(({ maxY }) => maxY)),
  }));

const getBlocks = memoizeWeakly(createBlocks);

/** Returns the edges whose bounding box is within `marginM` of the projected point. */
function listNearEdges(outline, { x, y }, marginM) {
  const west = x - marginM;
  const east = x + marginM;
  const south = y - marginM;
  const north = y + marginM;
  const isNear = (box) =>
    box.maxX >= west && box.minX <= east && box.maxY >= south && box.minY <= north;
  const edges = [];
  for (const block of getBlocks(outline)) {
    if (isNear(block)) edges.push(...block.edges.filter(isNear));
  }
  return edges;
}

/** Returns { offsetM, distanceM, bearingDeg } on each edge within `maxDistanceM` of `point`. */
export function findOutlinePasses(outline, point, maxDistanceM = ROAD_TOLERANCE_M) {
  const passes = [];
  if (outline.length === 0) return passes;
  const { x, y } = projectPoint(outline[0], point);
  for (const edge of listNearEdges(outline, { x, y }, maxDistanceM)) {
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

export function findPointAtOffset(outline, offsetM) {
  const isBefore = (index) => outline[index].offsetM < offsetM;
  const toIndex = findPartitionIndex(1, outline.length - 1, isBefore);
  const [from, to] = [outline[toIndex - 1], outline[toIndex]];
  return interpolatePoint(from, to, (offsetM - from.offsetM) / (to.offsetM - from.offsetM || 1));
}
