import { range, uniqBy } from 'es-toolkit';
import Flatbush from 'flatbush';

import { decodeTileParts } from './tileCodec.js';

// 2^32 divided by the golden ratio, which spreads consecutive ids evenly.
const HASH_MULTIPLIER = 0x9e3779b1;

/**
 * Returns the indexes of the roads that no newer layer replaces. `layerEnds` holds the number of
 * roads up to the end of each layer. A way that a newer extract cuts at its border does not replace
 * the remainder of that way.
 */
function selectRoadIndexes({ roads, roadStarts, nodeIds }, layerEnds) {
  return layerEnds.flatMap((end, layerIndex) => {
    const start = layerEnds[layerIndex - 1] ?? 0;
    if (start === 0) return range(end);
    const newerWayIds = new Set(roads.slice(0, start).map((road) => road.wayId));
    const newerNodeIds = new Set(nodeIds.subarray(0, roadStarts[start]));
    const isReplaced = (index) =>
      newerWayIds.has(roads[index].wayId) &&
      newerNodeIds.has(nodeIds[roadStarts[index]]) &&
      newerNodeIds.has(nodeIds[roadStarts[index + 1] - 1]);
    return range(start, end).filter((index) => !isReplaced(index));
  });
}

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
    const countRoads = (layerCount) =>
      decodeTileParts(layers.slice(0, layerCount).flat()).roads.length;
    const layerEnds = [...range(1, layers.length).map(countRoads), content.roads.length];
    this.currentRoadIndexes = selectRoadIndexes(content, layerEnds);
    this.spatialIndex = null;

    const vertexCount = content.nodeIds.length;
    this.roadIndexes = new Int32Array(vertexCount);
    this.nextVertices = new Int32Array(vertexCount);
    // A hash table with open addressing. A Map of the ids would cost more than the whole decoding.
    this.hashShift = Math.clz32(vertexCount) - 1;
    this.firstVertices = new Int32Array(2 ** (32 - this.hashShift)).fill(-1);
    for (const roadIndex of this.currentRoadIndexes.toReversed()) this.indexRoad(roadIndex);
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

  createSpatialIndex() {
    const { roadStarts } = this;
    const index = new Flatbush(this.currentRoadIndexes.length);
    for (const roadIndex of this.currentRoadIndexes) {
      index.add(...this.computeBounds(roadStarts[roadIndex], roadStarts[roadIndex + 1]));
    }
    index.finish();
    return index;
  }

  /** Returns [minLon, minLat, maxLon, maxLat] of the vertices from `start` to before `end`. */
  computeBounds(start, end) {
    const bounds = [Infinity, Infinity, -Infinity, -Infinity];
    for (let vertex = start; vertex < end; vertex++) {
      bounds[0] = Math.min(bounds[0], this.lons[vertex]);
      bounds[1] = Math.min(bounds[1], this.lats[vertex]);
      bounds[2] = Math.max(bounds[2], this.lons[vertex]);
      bounds[3] = Math.max(bounds[3], this.lats[vertex]);
    }
    return bounds;
  }

  /** Returns the first vertex of each edge whose bounding box intersects the given one. */
  searchEdges(minLon, minLat, maxLon, maxLat) {
    const { roadStarts, currentRoadIndexes } = this;
    if (currentRoadIndexes.length === 0) return [];
    // Most tiles of a ride are only walked through, and never searched.
    this.spatialIndex ??= this.createSpatialIndex();
    const vertices = [];
    for (const item of this.spatialIndex.search(minLon, minLat, maxLon, maxLat)) {
      const roadIndex = currentRoadIndexes[item];
      for (let vertex = roadStarts[roadIndex]; vertex < roadStarts[roadIndex + 1] - 1; vertex++) {
        const bounds = this.computeBounds(vertex, vertex + 2);
        if (
          bounds[0] <= maxLon &&
          bounds[1] <= maxLat &&
          bounds[2] >= minLon &&
          bounds[3] >= minLat
        ) {
          vertices.push(vertex);
        }
      }
    }
    return vertices;
  }
}
