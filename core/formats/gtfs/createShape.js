import { chunk, minBy } from 'es-toolkit';

import { findPartitionIndex } from '../../findPartitionIndex.js';
import { roundCoordinate } from '../../geo/roundCoordinate.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { locateOnOutline } from '../../network/outlinePasses.js';
import { getOffsetsInSteps } from '../../track/waypoints.js';

// Distances are whole decimetres here, so that "strictly increasing" survives formatting.
const DECIMETERS_PER_METER = 10;
// A stop's offsetM is rounded to whole metres.
const OFFSET_TOLERANCE_M = 2;
const SEARCH_RADIUS_M = 500;
const POINTS_PER_STEP = 5000;
const STOPS_PER_STEP = 50;

/** Returns the strictly increasing values nearest to `distancesDm` that do not exceed `maxDm`. */
function separateDistances(distancesDm, maxDm) {
  let previousDm = -1;
  return distancesDm.map((distanceDm, index) => {
    const limitDm = maxDm - (distancesDm.length - 1 - index);
    previousDm = Math.max(previousDm + 1, Math.min(distanceDm, limitDm));
    return previousDm;
  });
}

/** A GTFS shape has no gaps, so unlike pathOffsetM, its offsetM includes the line across a pause. */
function* createPoints(waypoints) {
  const pathOffsetsM = yield* getOffsetsInSteps(waypoints);
  const points = [];
  let lengthDm = 0;
  for (let index = 0; index < waypoints.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield;
    const waypoint = waypoints[index];
    const position = { lat: roundCoordinate(waypoint.lat), lon: roundCoordinate(waypoint.lon) };
    const stepDm = Math.round(
      computeDistanceM(points.at(-1) ?? position, position) * DECIMETERS_PER_METER
    );
    if (stepDm === 0 && index > 0) continue;
    lengthDm += stepDm;
    const { lat, lon } = position;
    points.push({
      lat,
      lon,
      offsetM: lengthDm / DECIMETERS_PER_METER,
      pathOffsetM: pathOffsetsM[index],
    });
  }
  return points;
}

/**
 * A generator of { points: [{ lat, lon, offsetM }], stopDistancesM }, both strictly increasing. The
 * offsets of `stops` are along a path of `distanceM`, of which `waypoints` can be the raw version.
 */
export function* createShape(waypoints, stops, distanceM) {
  const points = yield* createPoints(waypoints);
  const findIndex = (pathOffsetM) =>
    findPartitionIndex(0, points.length - 1, (index) => points[index].pathOffsetM < pathOffsetM);
  function computeStopDistanceDm(stop) {
    const pathOffsetM = (stop.offsetM * points.at(-1).pathOffsetM) / (distanceM || 1);
    // Both ends of a pause have one offset on the path.
    const [before, after] = [-1, 1].map((sign) =>
      findIndex(pathOffsetM + sign * OFFSET_TOLERANCE_M)
    );
    const point = minBy(points.slice(before, after + 1), (other) => computeDistanceM(other, stop));
    const [startIndex, endIndex] = [-1, 1].map((sign) =>
      findIndex(pathOffsetM + sign * SEARCH_RADIUS_M)
    );
    const section = points.slice(Math.max(0, startIndex - 1), endIndex + 1);
    const expectedOffsetM = point.offsetM + pathOffsetM - point.pathOffsetM;
    return Math.round(locateOnOutline(section, stop, expectedOffsetM) * DECIMETERS_PER_METER);
  }
  const stopDistancesDm = [];
  for (const batch of chunk(stops, STOPS_PER_STEP)) {
    yield;
    stopDistancesDm.push(...batch.map(computeStopDistanceDm));
  }
  const lengthDm = Math.round(points.at(-1).offsetM * DECIMETERS_PER_METER);
  const stopDistancesM = separateDistances(stopDistancesDm, lengthDm).map(
    (distanceDm) => distanceDm / DECIMETERS_PER_METER
  );
  return { points, stopDistancesM };
}
