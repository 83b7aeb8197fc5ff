// A pass is one approach of the path to a point. Loops, spurs and crossings give several.
// Pass: the nearest point on it, { lat, lon, time, offsetM, distanceM, bearingDeg }, and the
// interval { startTime, endTime } in which the vehicle was on the edges near that point.
import { minBy, range } from 'es-toolkit';

import { findPartitionIndex } from '../findPartitionIndex.js';
import {
  computeBearingDeg,
  computeDistanceM,
  interpolatePoint,
  projectOntoEdge,
} from '../geo/sphere.js';
import { getOffsetsM } from '../track/waypoints.js';

// Two distance minima are separate passes if the path recedes to this multiple of the larger one,
// plus the margin, between them. Smaller excursions are GPS noise.
const SEPARATION_RATIO = 1.3;
const SEPARATION_MARGIN_M = 2;
// Passes this close together use the same street.
const STREET_WIDTH_M = 30;

/** Returns the index nearest to `point` among a sample of the waypoints in the index range. */
function findNearestSampleIndex(waypoints, point, startIndex, endIndex) {
  const stride = Math.ceil(Math.sqrt(endIndex - startIndex + 1));
  return minBy(range(startIndex, endIndex + 1, stride), (index) =>
    computeDistanceM(point, waypoints[index])
  );
}

/** Returns the point nearest to `point` on the edge that starts at waypoint `index`. */
function projectOntoPath(waypoints, offsetsM, index, point) {
  const from = waypoints[index];
  const toIndex = waypoints[index + 1]?.segmentIndex === from.segmentIndex ? index + 1 : index;
  const to = waypoints[toIndex];
  const { fraction } = projectOntoEdge(point, from, to);
  const position = interpolatePoint(from, to, fraction);
  return {
    position,
    from,
    to,
    distanceM: computeDistanceM(point, position),
    time: Math.round(from.recordedAt + (to.recordedAt - from.recordedAt) * fraction),
    offsetM: offsetsM[index] + (offsetsM[toIndex] - offsetsM[index]) * fraction,
  };
}

function createPass({ projection, startTime, endTime }) {
  const { position, from, to, time, offsetM, distanceM } = projection;
  const { lat, lon } = position;
  const bearingDeg = computeBearingDeg(from, to);
  return { lat, lon, time, offsetM, distanceM, bearingDeg, startTime, endTime };
}

/**
 * Returns, in time order, the passes of `point` that are at most `toleranceM` farther than the
 * nearest one. `startIndex` and `endIndex` restrict the search to a range of `waypoints`.
 * The result may be empty only if no pass is within `radiusM`.
 */
export function findPasses(
  waypoints,
  point,
  { toleranceM = 0, radiusM = Infinity, startIndex = 0, endIndex = waypoints.length - 1 } = {}
) {
  if (waypoints.length === 0) return [];
  const offsetsM = getOffsetsM(waypoints);
  const candidates = [];
  // The sample bounds the search from the start. It is never skipped, so there is always a result.
  const sampleIndex = findNearestSampleIndex(waypoints, point, startIndex, endIndex);
  let minDistanceM = Math.min(radiusM, computeDistanceM(point, waypoints[sampleIndex]));
  let candidate = null;
  let peakDistanceM = 0;
  let peakTime = 0;

  for (let index = startIndex; index <= endIndex; index++) {
    const from = waypoints[index];
    const vertexDistanceM = computeDistanceM(point, from);
    if (vertexDistanceM > peakDistanceM) {
      peakDistanceM = vertexDistanceM;
      peakTime = from.recordedAt;
    }

    const maxDistanceM = minDistanceM + toleranceM;
    const isEdgeOutOfRange =
      vertexDistanceM - (offsetsM[index + 1] - offsetsM[index]) > maxDistanceM;
    const projection = isEdgeOutOfRange ? null : projectOntoPath(waypoints, offsetsM, index, point);
    if (!projection || Math.min(projection.distanceM, vertexDistanceM) > maxDistanceM) {
      // By the triangle inequality, this segment stays out of range up to resumeOffsetM.
      const resumeOffsetM = offsetsM[index] + vertexDistanceM - maxDistanceM;
      const isOutOfRange = (otherIndex) =>
        offsetsM[otherIndex] < resumeOffsetM &&
        waypoints[otherIndex].segmentIndex === from.segmentIndex;
      const limitIndex = index < sampleIndex ? sampleIndex : endIndex;
      index = Math.max(index, findPartitionIndex(index, limitIndex + 1, isOutOfRange) - 2);
      continue;
    }

    const { to, distanceM } = projection;
    minDistanceM = Math.min(minDistanceM, distanceM);
    const fartherDistanceM = Math.max(distanceM, candidate?.projection.distanceM ?? 0);
    if (!candidate || peakDistanceM > fartherDistanceM * SEPARATION_RATIO + SEPARATION_MARGIN_M) {
      const isAdjacent = candidate !== null && candidate.endTime >= peakTime;
      if (isAdjacent) candidate.endTime = peakTime;
      candidate = { projection, startTime: isAdjacent ? peakTime : from.recordedAt, endTime: 0 };
      candidates.push(candidate);
    }
    candidate.endTime = to.recordedAt;
    if (candidate.projection === projection || distanceM < candidate.projection.distanceM) {
      candidate.projection = projection;
      peakDistanceM = 0;
    }
  }

  const nearestDistanceM = candidates.reduce(
    (distanceM, { projection }) => Math.min(distanceM, projection.distanceM),
    Infinity
  );
  return candidates
    .filter(({ projection }) => projection.distanceM <= nearestDistanceM + toleranceM)
    .map(createPass);
}

/** Returns every pass of the path point nearest to `point`, or [] if it is beyond `maxDistanceM`. */
export function findPassesNear(waypoints, point, maxDistanceM) {
  const [nearestPass] = findPasses(waypoints, point, { radiusM: maxDistanceM });
  if (!nearestPass || nearestPass.distanceM > maxDistanceM) return [];
  return findPasses(waypoints, nearestPass, { toleranceM: STREET_WIDTH_M });
}
