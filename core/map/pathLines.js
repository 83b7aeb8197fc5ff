import { range, sumBy } from 'es-toolkit';

import { computeLatitude, computeNorthing, computePointsPerDegree } from './camera.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { simplifyInChunks } from '../geo/simplifyInChunks.js';
import { wrapAngleDeg } from '../geo/sphere.js';

export const MAX_DRAWN_POINT_COUNT = 2000;
export const MAX_LINE_COUNT = 200;
const TOLERANCE_POINTS = 0.4;
// Consecutive waypoints share a bounding box, so that hidden stretches are skipped a block at a time.
const BLOCK_LENGTH = 128;
// More waypoints in view than this are sampled evenly before they are simplified.
const MAX_SAMPLE_COUNT = 10 * MAX_DRAWN_POINT_COUNT;

/** Returns the runs { startIndex, endIndex, isDashed } of equally styled, connected edges. */
function findRuns(waypoints, outages) {
  const getEdgeTime = (index) =>
    (waypoints[index].recordedAt + waypoints[index + 1].recordedAt) / 2;
  const edgeCount = waypoints.length - 1;
  const runs = [];
  let outageIndex = 0;
  for (let startIndex = 0; startIndex < edgeCount;) {
    const time = getEdgeTime(startIndex);
    while (outages[outageIndex]?.endTime <= time) outageIndex++;
    const { startTime = Infinity, endTime } = outages[outageIndex] ?? {};
    const isDashed = startTime < time;
    const { segmentIndex } = waypoints[startIndex];
    const isInRun = (index) =>
      waypoints[index + 1].segmentIndex === segmentIndex &&
      !(isDashed ? getEdgeTime(index) >= endTime : getEdgeTime(index) > startTime);
    const endIndex = findPartitionIndex(startIndex, edgeCount, isInRun);
    if (endIndex > startIndex) runs.push({ startIndex, endIndex, isDashed });
    startIndex = Math.max(endIndex, startIndex + 1);
  }
  return runs;
}

/** Projects `waypoints` once, for selectLines. `outages` are { startTime, endTime } in order. */
export function preparePath(waypoints, outages) {
  const originLon = waypoints[0]?.lon ?? 0;
  const eastings = new Float64Array(waypoints.length);
  const northings = new Float64Array(waypoints.length);
  for (let index = 0; index < waypoints.length; index++) {
    eastings[index] = wrapAngleDeg(waypoints[index].lon - originLon);
    northings[index] = computeNorthing(waypoints[index].lat);
  }
  const blocks = range(0, waypoints.length, BLOCK_LENGTH).map((startIndex) => {
    const blockEastings = eastings.subarray(startIndex, startIndex + BLOCK_LENGTH);
    const blockNorthings = northings.subarray(startIndex, startIndex + BLOCK_LENGTH);
    return {
      minX: Math.min.apply(null, blockEastings),
      minY: Math.min.apply(null, blockNorthings),
      maxX: Math.max.apply(null, blockEastings),
      maxY: Math.max.apply(null, blockNorthings),
    };
  });
  return { waypoints, originLon, eastings, northings, blocks, runs: findRuns(waypoints, outages) };
}

/** Returns points that have the same bounds as `path`, without reading its waypoints. */
export const listBoundingPoints = ({ originLon, blocks }) =>
  blocks.flatMap(({ minX, minY, maxX, maxY }) => [
    { lat: computeLatitude(minY), lon: originLon + minX },
    { lat: computeLatitude(maxY), lon: originLon + maxX },
  ]);

/**
 * Returns the Cohen–Sutherland outcodes of the waypoints and blocks: one bit per side of `region`
 * that they lie beyond. The waypoints of a hidden block take its outcode.
 */
function computeOutcodes({ originLon, eastings, northings, blocks }, region) {
  const scale = computePointsPerDegree(region.zoom);
  const centerX = wrapAngleDeg(region.lon - originLon);
  const centerY = computeNorthing(region.lat);
  const west = centerX - region.halfWidth / scale;
  const east = centerX + region.halfWidth / scale;
  const south = centerY - region.halfHeight / scale;
  const north = centerY + region.halfHeight / scale;
  const getOutcode = (x, y) =>
    (x < west ? 1 : x > east ? 2 : 0) | (y < south ? 4 : y > north ? 8 : 0);
  const outcodes = new Uint8Array(eastings.length);
  const blockOutcodes = blocks.map(
    ({ minX, minY, maxX, maxY }) => getOutcode(minX, minY) & getOutcode(maxX, maxY)
  );
  blockOutcodes.forEach((blockOutcode, blockIndex) => {
    const startIndex = blockIndex * BLOCK_LENGTH;
    const endIndex = Math.min(startIndex + BLOCK_LENGTH, outcodes.length);
    const { minX, minY, maxX, maxY } = blocks[blockIndex];
    if (blockOutcode !== 0 || (getOutcode(minX, minY) | getOutcode(maxX, maxY)) === 0) {
      outcodes.fill(blockOutcode, startIndex, endIndex);
      return;
    }
    for (let index = startIndex; index < endIndex; index++) {
      outcodes[index] = getOutcode(eastings[index], northings[index]);
    }
  });
  return { outcodes, blockOutcodes };
}

/**
 * Returns the vertices { x, y, index } of `run` that shape its visible part, at least `tolerance`
 * apart, or [] if none of it is visible. A stretch beyond one side collapses to one hidden edge.
 * Inside the region, it reads one waypoint in `stride`.
 */
function clipRun({ eastings, northings }, run, { outcodes, blockOutcodes }, tolerance, stride) {
  const { startIndex, endIndex } = run;
  const createVertex = (index) => ({ x: eastings[index], y: northings[index], index });
  let previous = createVertex(startIndex);
  const vertices = [previous];
  let sharedOutcode = outcodes[startIndex];
  for (let index = startIndex + 1; index < endIndex; index++) {
    sharedOutcode &= outcodes[index] & outcodes[index + 1];
    if (sharedOutcode !== 0) {
      const startsHiddenBlock = index % BLOCK_LENGTH === 0 && blockOutcodes[index / BLOCK_LENGTH];
      if (startsHiddenBlock) index += BLOCK_LENGTH - 2;
      continue;
    }
    if (
      stride > 1 &&
      index + stride <= endIndex &&
      outcodes[index] + outcodes[index + stride - 1] === 0
    ) {
      index += stride - 1;
    }
    const deltaX = eastings[index] - previous.x;
    const deltaY = northings[index] - previous.y;
    if (outcodes[index] === 0 && deltaX * deltaX + deltaY * deltaY < tolerance * tolerance) {
      continue;
    }
    previous = createVertex(index);
    vertices.push(previous);
    sharedOutcode = outcodes[index];
  }
  const isHidden = vertices.length === 1 && (sharedOutcode & outcodes[endIndex]) !== 0;
  return isHidden ? [] : [...vertices, createVertex(endIndex)];
}

const countVertices = (run) => run.vertices.length;

/**
 * Returns the lines { id, isDashed, points } that draw `path` inside `region`, with at most
 * MAX_DRAWN_POINT_COUNT points. Beyond MAX_LINE_COUNT visible lines, outages are drawn solid, and
 * then the smallest segments are omitted, until the region shrinks.
 */
export function selectLines(path, region) {
  const outcodes = computeOutcodes(path, region);
  let tolerance = TOLERANCE_POINTS / computePointsPerDegree(region.zoom);
  const visibleBlockCount = outcodes.blockOutcodes.filter((outcode) => outcode === 0).length;
  const stride = Math.ceil((visibleBlockCount * BLOCK_LENGTH) / MAX_SAMPLE_COUNT);
  const clipRuns = (runs) =>
    runs
      .map((run) => ({ ...run, vertices: clipRun(path, run, outcodes, tolerance, stride) }))
      .filter(countVertices);

  let runs = clipRuns(path.runs);
  if (runs.length > MAX_LINE_COUNT) {
    runs = clipRuns(findRuns(path.waypoints, []))
      .sort((first, second) => countVertices(second) - countVertices(first))
      .slice(0, MAX_LINE_COUNT);
  }
  do {
    for (const run of runs) run.vertices = simplifyInChunks(run.vertices, tolerance);
    tolerance *= 2;
  } while (sumBy(runs, countVertices) > MAX_DRAWN_POINT_COUNT);

  return runs.map(({ startIndex, isDashed, vertices }) => ({
    id: `line-${startIndex}`,
    isDashed,
    points: vertices.map(({ index }) => path.waypoints[index]),
  }));
}
