import { computeDistanceM } from '../../geo/sphere.js';
import { getOffsetsM } from '../../track/waypoints.js';

// Distances are whole decimetres here, so that "strictly increasing" survives formatting.
const DECIMETERS_PER_METER = 10;
// A stop's offsetM is rounded to whole metres.
const OFFSET_TOLERANCE_M = 1;

/** Returns the strictly increasing values nearest to `distancesDm` that do not exceed `maxDm`. */
function separateDistances(distancesDm, maxDm) {
  let previousDm = -1;
  return distancesDm.map((distanceDm, index) => {
    const limitDm = maxDm - (distancesDm.length - 1 - index);
    previousDm = Math.max(previousDm + 1, Math.min(distanceDm, limitDm));
    return previousDm;
  });
}

/**
 * Returns { points: [{ lat, lon, distanceM }], stopDistancesM }, both strictly increasing.
 * A GTFS shape has no gaps, so unlike an offset its distance includes the line across each pause.
 */
export function createShape(waypoints, stops) {
  const offsetsM = getOffsetsM(waypoints);
  const points = [];
  const pauses = [];
  let bridgedM = 0;
  let lengthDm = -1;
  waypoints.forEach((waypoint, index) => {
    const previous = waypoints[index - 1];
    if (previous && previous.segmentIndex !== waypoint.segmentIndex) {
      bridgedM += computeDistanceM(previous, waypoint);
      const middleTime = (previous.recordedAt + waypoint.recordedAt) / 2;
      pauses.push({ offsetM: offsetsM[index], middleTime, bridgedM });
    }
    const distanceDm = Math.round((offsetsM[index] + bridgedM) * DECIMETERS_PER_METER);
    if (distanceDm === lengthDm) return;
    lengthDm = distanceDm;
    points.push({
      lat: waypoint.lat,
      lon: waypoint.lon,
      distanceM: distanceDm / DECIMETERS_PER_METER,
    });
  });

  const stopDistancesDm = stops.map(({ offsetM, passingTime }) => {
    const lastPause = pauses.findLast((pause) =>
      Math.abs(offsetM - pause.offsetM) > OFFSET_TOLERANCE_M
        ? offsetM > pause.offsetM
        : passingTime > pause.middleTime
    );
    return Math.round((offsetM + (lastPause?.bridgedM ?? 0)) * DECIMETERS_PER_METER);
  });
  const stopDistancesM = separateDistances(stopDistancesDm, lengthDm).map(
    (distanceDm) => distanceDm / DECIMETERS_PER_METER
  );
  return { points, stopDistancesM };
}
