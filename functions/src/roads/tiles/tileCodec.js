// A tile part is a Protocol Buffers message of roads, bus stops and traffic signals.
// Road: { wayId, name, ref, roadClass, isOneWay, isBusRoad, nodes: [{ id, lat, lon }] }, the
// consecutive nodes of one OSM way whose edges touch the tile. Roads connect at equal node ids.
// Bus stop: { id, name, lat, lon }. An absent name or ref is null.
// Traffic signal: { id, lat, lon }.
// Version 1 is the same encoding, without traffic signals and unnamed bus stops.
import { PbfReader } from 'pbf';

export const TILE_FORMAT_VERSION = 2;
export const COORDINATE_SCALE = 1e7;

const ROAD_FIELD = 1;
const BUS_STOP_FIELD = 2;
const TRAFFIC_SIGNAL_FIELD = 3;
const ORIGIN_NODE = { id: 0, lat: 0, lon: 0 };

export const scaleCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE);

function writeNodes(nodes, writer) {
  writer.writeVarint(nodes.length);
  let previous = ORIGIN_NODE;
  for (const node of nodes) {
    writer.writeSVarint(node.id - previous.id);
    writer.writeSVarint(scaleCoordinate(node.lat) - scaleCoordinate(previous.lat));
    writer.writeSVarint(scaleCoordinate(node.lon) - scaleCoordinate(previous.lon));
    previous = node;
  }
}

/** Reads a node list whose length is 1. */
function readNode(reader) {
  reader.readVarint();
  return {
    id: reader.readSVarint(),
    lat: reader.readSVarint() / COORDINATE_SCALE,
    lon: reader.readSVarint() / COORDINATE_SCALE,
  };
}

/** Writes every field of `road` except its nodes. */
export function writeRoadAttributes(road, writer) {
  writer.writeSVarint(road.wayId);
  writer.writeString(road.name ?? '');
  writer.writeString(road.ref ?? '');
  writer.writeVarint(road.roadClass);
  writer.writeBoolean(road.isOneWay);
  writer.writeBoolean(road.isBusRoad);
}

export function readRoadAttributes(reader) {
  return {
    wayId: reader.readSVarint(),
    name: reader.readString() || null,
    ref: reader.readString() || null,
    roadClass: reader.readVarint(),
    isOneWay: reader.readBoolean(),
    isBusRoad: reader.readBoolean(),
  };
}

export function writeRoad(road, writer) {
  writer.writeMessage(ROAD_FIELD, () => {
    writeRoadAttributes(road, writer);
    writeNodes(road.nodes, writer);
  });
}

export function writeBusStop(busStop, writer) {
  writer.writeMessage(BUS_STOP_FIELD, () => {
    writer.writeString(busStop.name ?? '');
    writeNodes([busStop], writer);
  });
}

export function writeTrafficSignal(node, writer) {
  writer.writeMessage(TRAFFIC_SIGNAL_FIELD, () => writeNodes([node], writer));
}

function readRoad(content, reader) {
  const { roads, roadStarts, nodeIds, lats, lons } = content;
  roads.push(readRoadAttributes(reader));
  const start = roadStarts[roads.length - 1];
  const end = start + reader.readVarint();
  roadStarts.push(end);
  let { id, lat, lon } = ORIGIN_NODE;
  for (let vertex = start; vertex < end; vertex++) {
    id += reader.readSVarint();
    nodeIds[vertex] = id;
    lats[vertex] = (lat += reader.readSVarint()) / COORDINATE_SCALE;
    lons[vertex] = (lon += reader.readSVarint()) / COORDINATE_SCALE;
  }
}

function readField(field, content, reader) {
  reader.readVarint(); // The message length.
  if (field === ROAD_FIELD) readRoad(content, reader);
  else if (field === TRAFFIC_SIGNAL_FIELD) content.trafficSignals.push(readNode(reader));
  else content.busStops.push({ name: reader.readString() || null, ...readNode(reader) });
}

/**
 * Returns { roads, roadStarts, nodeIds, lats, lons, busStops, trafficSignals } of encoded `parts`.
 * A vertex is one occurrence of a node in a road, and an index of the three arrays. Road i
 * has the vertices from roadStarts[i] to before roadStarts[i + 1], and no `nodes`.
 */
export function decodeTileParts(parts) {
  const content = {
    roads: [],
    roadStarts: [0],
    nodeIds: [],
    lats: [],
    lons: [],
    busStops: [],
    trafficSignals: [],
  };
  for (const part of parts) new PbfReader(part).readFields(readField, content);
  return content;
}
