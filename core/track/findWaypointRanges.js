// A spatial index over blocks of consecutive waypoints, so that a search reads only a few of them.
import { range } from 'es-toolkit';
import Flatbush from 'flatbush';

import { findIndexAtTime } from './waypoints.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/sphere.js';
import { memoizeWeakly } from '../memoizeWeakly.js';

const BLOCK_SIZE = 16;
const MAX_BLOCK_COUNT = 6;
const FALLBACK_BLOCK_COUNT = 2;

const getLonScale = ({ lat }) => Math.cos(lat * RADIANS_PER_DEGREE);

/** A block includes the first waypoint of the next, so that every edge is in one block. */
function createBlockIndex(waypoints) {
  const lonScale = getLonScale(waypoints[0]);
  const blockIndex = new Flatbush(Math.ceil(waypoints.length / BLOCK_SIZE));
  for (const startIndex of range(0, waypoints.length, BLOCK_SIZE)) {
    const endIndex = Math.min(startIndex + BLOCK_SIZE, waypoints.length - 1);
    let { lat: minLat, lat: maxLat, lon: minLon, lon: maxLon } = waypoints[startIndex];
    for (let index = startIndex + 1; index <= endIndex; index++) {
      const { lat, lon } = waypoints[index];
      if (lat < minLat) minLat = lat;
      else if (lat > maxLat) maxLat = lat;
      if (lon < minLon) minLon = lon;
      else if (lon > maxLon) maxLon = lon;
    }
    blockIndex.add(minLon * lonScale, minLat, maxLon * lonScale, maxLat);
  }
  blockIndex.finish();
  return blockIndex;
}

const getBlockIndex = memoizeWeakly(createBlockIndex);

/**
 * Returns, in order, a bounded number of { startIndex, endIndex } ranges of `waypoints`: those that
 * may come within `radiusM` of `point` and are nearest to `time`, or else those nearest to `point`.
 */
export function findWaypointRanges(waypoints, point, radiusM, time) {
  const blockIndex = getBlockIndex(waypoints);
  const lonScale = getLonScale(waypoints[0]);
  const [x, y] = [point.lon * lonScale, point.lat];
  const marginY = radiusM / METERS_PER_DEGREE;
  const marginX = (marginY * lonScale) / getLonScale(point);
  const nearbyIds = Uint32Array.from(
    blockIndex.search(x - marginX, y - marginY, x + marginX, y + marginY)
  ).sort();
  const timeId = findIndexAtTime(waypoints, time) / BLOCK_SIZE;
  const firstIndex = findPartitionIndex(
    0,
    nearbyIds.length - MAX_BLOCK_COUNT,
    (index) => timeId - nearbyIds[index] > nearbyIds[index + MAX_BLOCK_COUNT] - timeId
  );
  const blockIds =
    nearbyIds.length > 0
      ? nearbyIds.subarray(firstIndex, firstIndex + MAX_BLOCK_COUNT)
      : Uint32Array.from(blockIndex.neighbors(x, y, FALLBACK_BLOCK_COUNT)).sort();

  const ranges = [];
  for (const blockId of blockIds) {
    const startIndex = blockId * BLOCK_SIZE;
    if (ranges.at(-1)?.endIndex !== startIndex) ranges.push({ startIndex });
    ranges.at(-1).endIndex = Math.min(startIndex + BLOCK_SIZE, waypoints.length - 1);
  }
  return ranges;
}
