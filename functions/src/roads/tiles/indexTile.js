import { sumBy, uniqBy } from 'es-toolkit';
import Flatbush from 'flatbush';

import { decodeTilePart } from './tileCodec.js';
import { computeTileId } from './tileGrid.js';

/**
 * Returns `newerRoads` plus the roads of an older extract that they do not replace. A way that the
 * newer extract cuts at its border does not replace the remainder of that way.
 */
function mergeRoads(newerRoads, olderRoads) {
  const wayIds = new Set(newerRoads.map((road) => road.wayId));
  const nodeIds = new Set(newerRoads.flatMap((road) => road.nodes.map((node) => node.id)));
  const isReplaced = ({ wayId, nodes }) =>
    wayIds.has(wayId) && nodeIds.has(nodes[0].id) && nodeIds.has(nodes.at(-1).id);
  return [...newerRoads, ...olderRoads.filter((road) => !isReplaced(road))];
}

/**
 * Returns the searchable form of a tile. `layers` holds one list of encoded parts per extract,
 * newest first.
 *
 * A vertex is one occurrence of a node in a road, and the vertices of a road are consecutive.
 * `nextVertices` links the vertices of one node in a cycle. Item i of `edgeIndex` is the bounding
 * box of the edge from vertex i to vertex i + 1, or a point for the last vertex of a road.
 * `borderVertices` maps node ids to vertices, for the edges that leave the tile.
 */
export function indexTile(tileId, layers) {
  const decodedLayers = layers.map((parts) => parts.map(decodeTilePart));
  const roads = decodedLayers
    .map((parts) => parts.flatMap((part) => part.roads))
    .reduce(mergeRoads, []);
  const mergeNodes = (field) =>
    uniqBy(
      decodedLayers.flat().flatMap((part) => part[field]),
      (node) => node.id
    );
  const vertexCount = sumBy(roads, (road) => road.nodes.length);
  const tile = {
    tileId,
    roads: roads.map(({ nodes, ...attributes }) => attributes),
    busStops: mergeNodes('busStops'),
    trafficSignals: mergeNodes('trafficSignals'),
    nodeIds: new Float64Array(vertexCount),
    lats: new Float64Array(vertexCount),
    lons: new Float64Array(vertexCount),
    homeTileIds: new Uint32Array(vertexCount),
    roadIndexes: new Uint32Array(vertexCount),
    nextVertices: new Uint32Array(vertexCount),
    borderVertices: new Map(),
    edgeIndex: vertexCount > 0 ? new Flatbush(vertexCount) : null,
  };

  const firstVertices = new Map();
  roads.forEach(({ nodes }, roadIndex) => {
    nodes.forEach(({ id, lat, lon }, index) => {
      const next = nodes[Math.min(index + 1, nodes.length - 1)];
      const vertex = tile.edgeIndex.add(
        Math.min(lon, next.lon),
        Math.min(lat, next.lat),
        Math.max(lon, next.lon),
        Math.max(lat, next.lat)
      );
      tile.nodeIds[vertex] = id;
      tile.lats[vertex] = lat;
      tile.lons[vertex] = lon;
      tile.homeTileIds[vertex] = computeTileId(nodes[index]);
      tile.roadIndexes[vertex] = roadIndex;

      if (!firstVertices.has(id)) firstVertices.set(id, vertex);
      const firstVertex = firstVertices.get(id);
      tile.nextVertices[vertex] = tile.nextVertices[firstVertex];
      tile.nextVertices[firstVertex] = vertex;

      if (index > 0 && tile.homeTileIds[vertex] !== tile.homeTileIds[vertex - 1]) {
        tile.borderVertices.set(id, vertex).set(nodes[index - 1].id, vertex - 1);
      }
    });
  });
  tile.edgeIndex?.finish();
  return tile;
}
