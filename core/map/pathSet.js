import { computeBounds } from './camera.js';
import { MAX_DRAWN_POINT_COUNT, MAX_LINE_COUNT, preparePath, selectLines } from './pathLines.js';
import { memoizeWeakly } from '../memoizeWeakly.js';

const MAX_PATH_SET_POINT_COUNT = 4 * MAX_DRAWN_POINT_COUNT;

export const getPathBounds = memoizeWeakly(computeBounds);

const getPreparedPath = memoizeWeakly((waypoints) => preparePath(waypoints, []));

/**
 * Returns the lines that draw `paths` ({ id, waypoints }) inside `region`, each with its `pathIndex`
 * and the first path last, on top. Paths that exceed MAX_LINE_COUNT or MAX_PATH_SET_POINT_COUNT are
 * omitted until the region shrinks.
 */
export function selectPathSetLines(paths, region) {
  const lines = [];
  let pointCount = 0;
  for (const [pathIndex, { id, waypoints }] of paths.entries()) {
    for (const line of selectLines(getPreparedPath(waypoints), region)) {
      pointCount += line.points.length;
      if (lines.length === MAX_LINE_COUNT || pointCount > MAX_PATH_SET_POINT_COUNT) {
        return lines.reverse();
      }
      lines.push({ ...line, id: `${id} ${line.id}`, pathIndex });
    }
  }
  return lines.reverse();
}
