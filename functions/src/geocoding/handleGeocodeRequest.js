import { abbreviateStreetNames } from './abbreviateStreetNames.js';
import { findMappedFeatures } from './findMappedFeatures.js';
import {
  CROSS_STREET_RADIUS_M,
  findCrossStreet,
  findStreetEdge,
  getStreetName,
} from './findStreet.js';
import { MAX_STOP_NAME_LENGTH } from '../../../core/limits.js';
import { RoadNetwork } from '../roads/RoadNetwork.js';
import { addTileIds } from '../roads/tiles/tileGrid.js';

const JUNCTION_RADIUS_M = 60;
const NEARBY_STREET_RADIUS_M = 200;

function describeLocation(network, point) {
  const streetEdge = findStreetEdge(network, point);
  const streetName = streetEdge && getStreetName(streetEdge);
  if (!streetName) {
    const matches = network.findEdges(point, NEARBY_STREET_RADIUS_M);
    const nearbyName = matches.map(({ edge }) => getStreetName(edge)).find(Boolean);
    return nearbyName && `Near ${abbreviateStreetNames([nearbyName])[0]}`;
  }
  const crossStreet = findCrossStreet(network, point, streetEdge);
  if (!crossStreet) return abbreviateStreetNames([streetName])[0];
  const preposition = crossStreet.distanceM <= JUNCTION_RADIUS_M ? 'at' : 'near';
  return abbreviateStreetNames([streetName, crossStreet.name]).join(` ${preposition} `);
}

const normalizeName = (name) => name?.slice(0, MAX_STOP_NAME_LENGTH).toWellFormed().trim() || null;

/**
 * Resolves to { results }: a { name, mappedStopName, busStopDistanceM, trafficSignalsDistanceM } per
 * point, each null if nothing is near.
 */
export async function handleGeocodeRequest({ points }, tileSource) {
  const tileIds = new Set();
  for (const point of points) addTileIds(tileIds, point, point, CROSS_STREET_RADIUS_M);
  const network = new RoadNetwork(await tileSource.loadTiles(tileIds));
  const results = points.map((point) => {
    const { busStopName, ...distances } = findMappedFeatures(network, point);
    const mappedStopName = normalizeName(busStopName);
    return {
      name: normalizeName(describeLocation(network, point)) ?? mappedStopName,
      mappedStopName,
      ...distances,
    };
  });
  return { results };
}
