import { range, uniqBy } from 'es-toolkit';

import { decodeTileParts } from './tileCodec.js';

// 2^32 divided by the golden ratio, which spreads consecutive ids evenly.
const HASH_MULTIPLIER = 0x9e3779b1;

/**
 * Returns the indexes of the roads that a newer one of `layers` replaces. A way that a newer extract
 * cuts at its border does not replace the remainder of that way.
 */
function listReplacedRoads({ roads, roadStarts, nodeIds }, layers) {
  const countRoads = (layerCount) =>
    decodeTileParts(layers.slice(0, layerCount).flat()).roads.length;
  const layerStarts = range(1, layers.length).map(countRoads);
  return layerStarts.flatMap((start, startIndex) => {
    const newerWayIds = new Set(roads.slice(0, start).map((road) => road.wayId));
    const newerNodeIds = new Set(nodeIds.slice(0, roadStarts[start]));
    const isReplaced = (index) =>
      newerWayIds.has(roads[index].wayId) &&
      newerNodeIds.has(nodeIds[roadStarts[index]]) &&
      newerNodeIds.has(nodeIds[roadStarts[index + 1] - 1]);
    return range(start, layerStarts[startIndex + 1] ?? roads.length).filter(isReplaced);
  });
}

const overlapsRange = (values, vertex, min, max) =>
  Math.min(values[vertex], values[vertex + 1]) <= max &&
  Math.max(values[vertex], values[vertex + 1]) >= min;

/**
 * The searchable form of a tile, with the fields of decodeTileParts. `layers` holds one list of
 * encoded parts per extract, newest first. `roadIndexes` gives each vertex's road, and
 * `nextVertices` the next vertex of its node, or -1.
 */
export class RoadTile {
  constructor(layers) {
    const content = decodeTileParts(layers.flat());
    this.roads = content.roads;
    this.roadStarts = content.roadStarts;
    this.nodeIds = content.nodeIds;
    this.lats = content.lats;
    this.lons = content.lons;
    this.busStops = uniqBy(content.busStops, (node) => node.id);
    this.trafficSignals = uniqBy(content.trafficSignals, (node) => node.id);
    this.replacedRoads = new Set(listReplacedRoads(content, layers));
    this.roadBounds = null;

    const vertexCount = content.nodeIds.length;
    this.roadIndexes = new Int32Array(vertexCount);
    this.nextVertices = new Int32Array(vertexCount);
    // A hash table with open addressing. A Map of the ids would cost more than the whole decoding.
    this.hashShift = Math.clz32(vertexCount) - 1;
    this.firstVertices = new Int32Array(2 ** (32 - this.hashShift)).fill(-1);
    for (let roadIndex = this.roads.length - 1; roadIndex >= 0; roadIndex--) {
      if (!this.replacedRoads.has(roadIndex)) this.indexRoad(roadIndex);
    }
  }

  indexRoad(roadIndex) {
    const { roadStarts, firstVertices } = this;
    for (let vertex = roadStarts[roadIndex]; vertex < roadStarts[roadIndex + 1]; vertex++) {
      const slot = this.findSlot(this.nodeIds[vertex]);
      this.roadIndexes[vertex] = roadIndex;
      this.nextVertices[vertex] = firstVertices[slot];
      firstVertices[slot] = vertex;
    }
  }

  findSlot(nodeId) {
    const { firstVertices, nodeIds } = this;
    let slot = Math.imul(nodeId, HASH_MULTIPLIER) >>> this.hashShift;
    while (firstVertices[slot] >= 0 && nodeIds[firstVertices[slot]] !== nodeId) {
      slot = (slot + 1) & (firstVertices.length - 1);
    }
    return slot;
  }

  /** Returns the first vertex of the node `nodeId`, or -1 if the tile lacks it. */
  findVertex(nodeId) {
    return this.firstVertices[this.findSlot(nodeId)];
  }

  /** Returns minLon, minLat, maxLon and maxLat of each road in turn. */
  computeRoadBounds() {
    const { roads, roadStarts, lons, lats } = this;
    const bounds = new Float64Array(4 * roads.length);
    for (let roadIndex = 0; roadIndex < roads.length; roadIndex++) {
      const offset = 4 * roadIndex;
      const start = roadStarts[roadIndex];
      bounds[offset] = lons[start];
      bounds[offset + 1] = lats[start];
      bounds[offset + 2] = lons[start];
      bounds[offset + 3] = lats[start];
      for (let vertex = start + 1; vertex < roadStarts[roadIndex + 1]; vertex++) {
        if (lons[vertex] < bounds[offset]) bounds[offset] = lons[vertex];
        else if (lons[vertex] > bounds[offset + 2]) bounds[offset + 2] = lons[vertex];
        if (lats[vertex] < bounds[offset + 1]) bounds[offset + 1] = lats[vertex];
        else if (lats[vertex] > bounds[offset + 3]) bounds[offset + 3] = lats[vertex];
      }
    }
    return bounds;
  }

  /** Returns the first vertex of each edge whose bounding box intersects the given one. */
  searchEdges(minLon, minLat, maxLon, maxLat) {
    const { roadStarts, lons, lats } = this;
    // Most tiles of a ride are never searched, and the others too seldom to repay a tree.
    this.roadBounds ??= this.computeRoadBounds();
    const bounds = this.roadBounds;
    const vertices = [];
    for (let offset = 0; offset < bounds.length; offset += 4) {
      if (bounds[offset] > maxLon || bounds[offset + 2] < minLon) continue;
      if (bounds[offset + 1] > maxLat || bounds[offset + 3] < minLat) continue;
      const roadIndex = offset / 4;
      if (this.replacedRoads.has(roadIndex)) continue;
      for (let vertex = roadStarts[roadIndex]; vertex < roadStarts[roadIndex + 1] - 1; vertex++) {
        const isInside =
          overlapsRange(lons, vertex, minLon, maxLon) &&
          overlapsRange(lats, vertex, minLat, maxLat);
        if (isInside) vertices.push(vertex);
      }
    }
    return vertices;
  }
}
