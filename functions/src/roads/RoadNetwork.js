import { addTileIds, computeTileId } from './tiles/tileGrid.js';
import { projectOntoEdge, projectPoint, translatePoint } from '../../../core/geo/sphere.js';

const MIN_EDGE_LENGTH_M = 0.01;

/**
 * The road graph over the result of a tile source's loadTiles, for one request. Nodes and edges are created when
 * they are first reached, so the cost depends on the ride's length, not on tile density.
 *
 * Node: { id, lat, lon }.
 * Edge: { from, to, road, isWrongWay, lengthM, unitX, unitY }, a straight line between two nodes
 * in one direction of travel. Each edge has a reverse, on one-way roads too. Its `searchId` is
 * the visited mark of route searches.
 */
export class RoadNetwork {
  constructor(tiles) {
    this.tiles = tiles;
    this.nodes = new Map();
  }

  /** Returns the edges that start at `node`. A junction has more than two. */
  getOutgoingEdges(node) {
    return (node.edges ??= this.createEdges(node));
  }

  /** Returns [{ edge, fraction, distanceM }] for the edges within `radiusM`, nearest first. */
  findEdges(point, radiusM) {
    const min = translatePoint(point, -radiusM, -radiusM);
    const max = translatePoint(point, radiusM, radiusM);
    const [minLon, maxLon] = min.lon < max.lon ? [min.lon, max.lon] : [-180, 180];
    const nodes = new Set();
    for (const tile of this.findTiles(point, radiusM)) {
      for (const vertex of tile.searchEdges(minLon, min.lat, maxLon, max.lat)) {
        nodes.add(this.getNode(tile, vertex)).add(this.getNode(tile, vertex + 1));
      }
    }
    const matches = [];
    for (const node of nodes) {
      for (const edge of this.getOutgoingEdges(node)) {
        const { fraction, distanceM } = projectOntoEdge(point, node, edge.to);
        if (distanceM <= radiusM) matches.push({ edge, fraction, distanceM });
      }
    }
    return matches.sort((first, second) => first.distanceM - second.distanceM);
  }

  /** Returns the loaded tiles within `radiusM` of `point`. */
  findTiles(point, radiusM) {
    const tileIds = addTileIds(new Set(), point, point, radiusM);
    return [...tileIds].flatMap((tileId) => this.tiles.get(tileId)?.getTile() ?? []);
  }

  getNode(tile, vertex) {
    const id = tile.nodeIds[vertex];
    let node = this.nodes.get(id);
    if (!node) {
      node = { id, lat: tile.lats[vertex], lon: tile.lons[vertex], tile, edges: null };
      this.nodes.set(id, node);
    }
    return node;
  }

  createEdges(from) {
    // Only the tile that contains a node is certain to hold all of its edges.
    const homeTile = this.tiles.get(computeTileId(from))?.getTile();
    const tile = homeTile?.findVertex(from.id) >= 0 ? homeTile : from.tile;
    const edges = [];
    for (let vertex = tile.findVertex(from.id); vertex >= 0; vertex = tile.nextVertices[vertex]) {
      const road = tile.roads[tile.roadIndexes[vertex]];
      for (let step = -1; step <= 1; step += 2) {
        if (!isSameRoad(tile, vertex, vertex + step)) continue;
        const to = this.getNode(tile, vertex + step);
        edges.push(createEdge(from, to, road, road.isOneWay && step < 0));
      }
    }
    return edges;
  }
}

function isSameRoad({ roadIndexes }, vertex, otherVertex) {
  const isInRange = otherVertex >= 0 && otherVertex < roadIndexes.length;
  return isInRange && roadIndexes[vertex] === roadIndexes[otherVertex];
}

function createEdge(from, to, road, isWrongWay) {
  const { x, y } = projectPoint(from, to);
  const lengthM = Math.max(Math.sqrt(x * x + y * y), MIN_EDGE_LENGTH_M);
  return {
    from,
    to,
    road,
    isWrongWay,
    lengthM,
    unitX: x / lengthM,
    unitY: y / lengthM,
    searchId: 0,
  };
}
