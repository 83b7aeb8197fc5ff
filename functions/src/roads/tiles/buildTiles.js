import { PbfReader, PbfWriter } from 'pbf';

import { createNodeTable } from './createNodeTable.js';
import { isTrafficSignal, parseBusStop, parseRoad } from './osmTags.js';
import {
  readRoadAttributes,
  writeBusStop,
  writeRoad,
  writeRoadAttributes,
  writeTrafficSignal,
} from './tileCodec.js';
import { addTileIds, computeTileId } from './tileGrid.js';

// A Firestore document holds 1 MiB, and a part exceeds this size by at most one road.
const PART_SIZE_BYTES = 900000;

/** Returns the roads in encoded form, which takes a tenth of the memory of objects. */
async function spoolRoads(batches) {
  const writer = new PbfWriter();
  let nodeCount = 0;
  for await (const elements of batches) {
    for (const element of elements) {
      const road = element.type === 'way' && parseRoad(element);
      if (!road) continue;
      writeRoadAttributes(road, writer);
      writer.writeVarint(road.nodeIds.length);
      road.nodeIds.forEach((id, index, ids) =>
        writer.writeSVarint(index ? id - ids[index - 1] : id)
      );
      nodeCount += road.nodeIds.length;
    }
  }
  return { bytes: writer.finish(), nodeCount };
}

function* readSpooledRoads({ bytes }) {
  const reader = new PbfReader(bytes);
  while (reader.pos < reader.length) {
    const attributes = readRoadAttributes(reader);
    let id = 0;
    const nodeIds = Array.from({ length: reader.readVarint() }, () => (id += reader.readSVarint()));
    yield { attributes, nodeIds };
  }
}

function collectNodeIds(spool) {
  const allNodeIds = new Float64Array(spool.nodeCount);
  let count = 0;
  for (const { nodeIds } of readSpooledRoads(spool)) {
    allNodeIds.set(nodeIds, count);
    count += nodeIds.length;
  }
  return allNodeIds;
}

/** Returns [{ tileId, nodes }]: each run of edges that touch one tile. A null node ends a run. */
function splitByTile(nodes) {
  const runs = [];
  for (let index = 1; index < nodes.length; index++) {
    const from = nodes[index - 1];
    const to = nodes[index];
    if (!from || !to || from.id === to.id) continue;
    for (const tileId of addTileIds(new Set(), from, to, 0)) {
      const run = runs.findLast((candidate) => candidate.tileId === tileId);
      if (run?.nodes.at(-1) === from) run.nodes.push(to);
      else runs.push({ tileId, nodes: [from, to] });
    }
  }
  return runs;
}

/**
 * Builds road tiles from OSM elements, in two passes so that only road nodes are held in memory.
 * `readBatches()` returns a new iterable, or async iterable, of element arrays on each call.
 * Returns { partsByTileId: Map<tileId, Uint8Array[]>, wayIds }.
 */
export async function buildTiles(readBatches) {
  const writersByTileId = new Map();
  function getWriter(tileId) {
    if (!writersByTileId.has(tileId)) writersByTileId.set(tileId, [new PbfWriter()]);
    const writers = writersByTileId.get(tileId);
    if (writers.at(-1).pos > PART_SIZE_BYTES) writers.push(new PbfWriter());
    return writers.at(-1);
  }

  const spool = await spoolRoads(readBatches());
  const nodeTable = createNodeTable(collectNodeIds(spool));
  const busStopIds = new Set();
  for await (const elements of readBatches()) {
    for (const element of elements) {
      if (element.type !== 'node') continue;
      nodeTable.setNode(element);
      if (isTrafficSignal(element)) writeTrafficSignal(element, getWriter(computeTileId(element)));
      const busStop = parseBusStop(element);
      if (!busStop) continue;
      writeBusStop(busStop, getWriter(computeTileId(busStop)));
      busStopIds.add(busStop.id);
    }
  }

  const wayIds = [];
  for (const { attributes, nodeIds } of readSpooledRoads(spool)) {
    attributes.isBusRoad ||= nodeIds.some((id) => busStopIds.has(id));
    const runs = splitByTile(nodeIds.map(nodeTable.getNode));
    for (const { tileId, nodes } of runs) writeRoad({ ...attributes, nodes }, getWriter(tileId));
    if (runs.length > 0) wayIds.push(attributes.wayId);
  }

  const partsByTileId = new Map();
  for (const [tileId, writers] of writersByTileId) {
    const parts = writers.map((writer) => writer.finish());
    partsByTileId.set(tileId, parts);
  }
  return { partsByTileId, wayIds };
}
