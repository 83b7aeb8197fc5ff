import { minBy } from 'es-toolkit';

import { RADIANS_PER_DEGREE, computeDistanceM } from '../../../core/geo/sphere.js';
import { RoadClass } from '../roads/tiles/osmTags.js';

const STREET_RADIUS_M = 60;
export const CROSS_STREET_RADIUS_M = 600;

// Each penalty is the extra distance at which another road is as likely to be the bus's.
const PERPENDICULAR_PENALTY_M = 40;
const WRONG_WAY_PENALTY_M = 15;
const UNNAMED_PENALTY_M = 10;
const CLASS_PENALTIES_M = {
  [RoadClass.MAIN]: 0,
  [RoadClass.LOCAL]: 5,
  [RoadClass.SERVICE]: 15,
  [RoadClass.RESTRICTED]: 30,
};

export const getStreetName = (edge) => edge.road.name ?? edge.road.ref?.split(';')[0] ?? null;

function computeHeadingPenaltyM(edge, headingDeg) {
  if (headingDeg === null) return 0;
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  const cosine = edge.unitX * Math.sin(headingRad) + edge.unitY * Math.cos(headingRad);
  return PERPENDICULAR_PENALTY_M * (1 - cosine) + (edge.isWrongWay ? WRONG_WAY_PENALTY_M : 0);
}

/** Returns the edge that a bus at `point`, { lat, lon, headingDeg }, is on, or undefined. */
export function findStreetEdge(network, point) {
  const computeCostM = ({ edge, distanceM }) =>
    distanceM +
    computeHeadingPenaltyM(edge, point.headingDeg) +
    CLASS_PENALTIES_M[edge.road.roadClass] +
    (getStreetName(edge) === null ? UNNAMED_PENALTY_M : 0);
  return minBy(network.findEdges(point, STREET_RADIUS_M), computeCostM)?.edge;
}

/**
 * Follows the street of `streetEdge` both ways, and returns the { name, distanceM } of its named
 * junction nearest to `point`, or undefined. A bridge over the street is no junction.
 */
export function findCrossStreet(network, point, streetEdge) {
  const streetName = getStreetName(streetEdge);
  const crossStreets = [];
  const nodes = new Set([streetEdge.from, streetEdge.to]);
  for (const node of nodes) {
    const distanceM = computeDistanceM(point, node);
    if (distanceM > CROSS_STREET_RADIUS_M) continue;
    const edges = network.getOutgoingEdges(node);
    const crossEdges = edges.filter((edge) => ![null, streetName].includes(getStreetName(edge)));
    if (edges.length > 2 && crossEdges.length > 0) {
      // The most perpendicular one, since the street may continue under another name.
      const crossEdge = minBy(crossEdges, ({ unitX, unitY }) =>
        Math.abs(unitX * streetEdge.unitX + unitY * streetEdge.unitY)
      );
      crossStreets.push({ name: getStreetName(crossEdge), distanceM });
    } else {
      for (const edge of edges) if (getStreetName(edge) === streetName) nodes.add(edge.to);
    }
  }
  return minBy(crossStreets, ({ distanceM }) => distanceM);
}
