// Roads and bus lines whose positions are [eastM, northM] from the origin of planar routes.
import { range } from 'es-toolkit';

import { getOffsetsM } from '../../core/track/waypoints.js';
import { getPlanarPoint } from '../testing/createPlanarRoute.js';
import { createFeature, getCoordinates } from '../town/geoJson.js';

/**
 * Returns the OSM elements of `roads`: [{ positions, tags }]. Roads are residential unless `tags`
 * says otherwise, and are connected where their positions are equal.
 */
export function createRoadElements(roads, getPoint = getPlanarPoint) {
  const nodes = new Map();
  function getNodeId(position) {
    const key = String(position);
    if (!nodes.has(key)) {
      nodes.set(key, { type: 'node', id: nodes.size + 1, ...getPoint(...position) });
    }
    return nodes.get(key).id;
  }
  const ways = roads.map(({ positions, tags }, index) => ({
    type: 'way',
    id: index + 1,
    refs: positions.map(getNodeId),
    tags: { highway: 'residential', ...tags },
  }));
  return [...nodes.values(), ...ways];
}

/** Returns the roads of a grid from [0, 0] to [widthM, heightM]. */
export function createGridRoads(widthM, heightM, spacingM) {
  const [eastsM, northsM] = [widthM, heightM].map((sizeM) => range(0, sizeM + 1, spacingM));
  return [
    ...northsM.map((northM) => ({ positions: eastsM.map((eastM) => [eastM, northM]) })),
    ...eastsM.map((eastM) => ({ positions: northsM.map((northM) => [eastM, northM]) })),
  ];
}

/** Returns a line for simulateRide along `positions`, with evenly spaced stops. */
export function createBusLine(positions, stopSpacingM, getPoint = getPlanarPoint) {
  const points = positions.map((position) => getPoint(...position));
  const lengthM = getOffsetsM(points).at(-1);
  const legCount = Math.ceil(lengthM / stopSpacingM);
  return createFeature('LineString', points.map(getCoordinates), {
    stops: range(legCount + 1).map((index) => ({ offsetM: (lengthM * index) / legCount })),
  });
}
