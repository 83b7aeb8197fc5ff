import simplify from 'simplify-js';

const CHUNK_SIZE = 200;

/** Simplifies { x, y } `points` in linear time; Douglas-Peucker is quadratic on a winding path. */
export function simplifyInChunks(points, tolerance) {
  const keptPoints = [points[0]];
  for (let index = 0; index < points.length - 1; index += CHUNK_SIZE) {
    keptPoints.push(...simplify(points.slice(index, index + CHUNK_SIZE + 1), tolerance).slice(1));
  }
  return keptPoints;
}
