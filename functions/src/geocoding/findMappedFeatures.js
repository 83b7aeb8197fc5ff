import { sortBy } from 'es-toolkit';

import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeDistanceM,
} from '../../../core/geo/sphere.js';

const BUS_STOP_RADIUS_M = 50;
// Signals hold a bus that is at their junction, or in the queue on the way to it.
const JUNCTION_RADIUS_M = 25;
const QUEUE_LENGTH_M = 80;
const MAX_QUEUE_ANGLE_DEG = 45;

/** Returns { feature, distanceM } for the tiles' `listName` within `radiusM`, nearest first. */
function findFeatures(network, listName, point, radiusM) {
  const matches = network
    .findTiles(point, radiusM)
    .flatMap((tile) => tile[listName])
    .map((feature) => ({ feature, distanceM: computeDistanceM(point, feature) }))
    .filter(({ distanceM }) => distanceM <= radiusM);
  return sortBy(matches, ['distanceM']);
}

/** Returns { busStopName, busStopDistanceM, trafficSignalsDistanceM }, each null if none is near. */
export function findMappedFeatures(network, point) {
  const busStops = findFeatures(network, 'busStops', point, BUS_STOP_RADIUS_M);
  const isAhead = (feature) =>
    point.headingDeg !== null &&
    computeAngleDifferenceDeg(point.headingDeg, computeBearingDeg(point, feature)) <=
      MAX_QUEUE_ANGLE_DEG;
  const signals = findFeatures(network, 'trafficSignals', point, QUEUE_LENGTH_M).find(
    ({ feature, distanceM }) => distanceM <= JUNCTION_RADIUS_M || isAhead(feature)
  );
  const getDistanceM = (match) => (match ? Math.round(match.distanceM) : null);
  return {
    busStopName: busStops.find(({ feature }) => feature.name !== null)?.feature.name ?? null,
    busStopDistanceM: getDistanceM(busStops[0]),
    trafficSignalsDistanceM: getDistanceM(signals),
  };
}
