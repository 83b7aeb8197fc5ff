// A path part is { route, outline, startOffsetM, endOffsetM, shiftM }: a range of one run's own
// offsets, which shiftM converts to those of the course.
import { memoizeWeakly } from '../../memoizeWeakly.js';
import { convertOffset } from '../comparePaths.js';
import { findOutlinePasses, findPointAtOffset } from '../outlinePasses.js';

// A stop this near the path is on it, within GPS error and the length of a terminus.
const MAX_STOP_DISTANCE_M = 50;
const MAX_OFFSET_ERROR_M = 500;

export const createPathPart = ({ route, outline }, fields) => ({
  route,
  outline,
  startOffsetM: 0,
  endOffsetM: Infinity,
  shiftM: 0,
  ...fields,
});

function listPartPoints({ outline, startOffsetM, endOffsetM, shiftM }) {
  const points = outline.filter(({ offsetM }) => offsetM >= startOffsetM && offsetM < endOffsetM);
  if (endOffsetM < Infinity) {
    points.push({ ...findPointAtOffset(outline, endOffsetM), offsetM: endOffsetM });
  }
  return points.map(({ lat, lon, offsetM, followsGap = false }) => ({
    lat,
    lon,
    offsetM: offsetM + shiftM,
    segmentIndex: 0,
    followsGap,
  }));
}

/** Returns what `pathParts` hold between two offsets of the course. */
const clipParts = (pathParts, startOffsetM, endOffsetM) =>
  pathParts
    .map((part) => ({
      ...part,
      startOffsetM: Math.max(part.startOffsetM, startOffsetM - part.shiftM),
      endOffsetM: Math.min(part.endOffsetM, endOffsetM - part.shiftM),
    }))
    .filter((part) => part.startOffsetM < part.endOffsetM);

// Keyed by anchors, which stand for both outlines. An equal extension keeps the identity of its
// outline, under which the comparisons with the later runs are cached.
const getExtensionCache = memoizeWeakly(() => new Map());

/** Lets the path of `course` follow `run` to a first or last stop that it does not reach. */
export function extendCourse(course, run, anchors) {
  if (run.visits.length === 0 || anchors.length === 0) return;
  const [start, end] = [0, -1].map((index) => {
    const visit = run.visits.at(index);
    const { row, column } = anchors.at(index);
    const offsetM = convertOffset(anchors, visit.stop.offsetM);
    const isOnPath = () =>
      findOutlinePasses(course.outline, visit, MAX_STOP_DISTANCE_M).some(
        (pass) => Math.abs(pass.offsetM - offsetM) <= MAX_OFFSET_ERROR_M
      );
    return { offsetM, isOnPath, row, column, shiftM: column - row };
  });
  let { pathParts } = course;
  if (start.offsetM < Math.min(course.range[0], start.column) && !start.isOnPath()) {
    const part = createPathPart(run, { endOffsetM: start.row, shiftM: start.shiftM });
    pathParts = [part, ...clipParts(pathParts, start.column, Infinity)];
    course.range = [start.offsetM, course.range[1]];
  }
  if (end.offsetM > Math.max(course.range[1], end.column) && !end.isOnPath()) {
    const part = createPathPart(run, { startOffsetM: end.row, shiftM: end.shiftM });
    pathParts = [...clipParts(pathParts, -Infinity, end.column), part];
    course.range = [course.range[0], end.offsetM];
  }
  if (pathParts === course.pathParts) return;
  const [outlines, rangeKey] = [getExtensionCache(anchors), String(course.range)];
  if (!outlines.has(rangeKey)) outlines.set(rangeKey, pathParts.flatMap(listPartPoints));
  Object.assign(course, { pathParts, outline: outlines.get(rangeKey) });
}
