// A tile part is a Protocol Buffers message that decodes to { roads, busStops, trafficSignals }.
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

function readNodes(reader) {
  const nodes = [];
  let { id, lat, lon } = ORIGIN_NODE;
  for (let count = reader.readVarint(); count > 0; count--) {
    id += reader.readSVarint();
    lat += reader.readSVarint();
    lon += reader.readSVarint();
    nodes.push({ id, lat: lat / COORDINATE_SCALE, lon: lon / COORDINATE_SCALE });
  }
  return nodes;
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

function readField(field, { roads, busStops, trafficSignals }, reader) {
  reader.readVarint(); // The message length.
  if (field === ROAD_FIELD) roads.push({ ...readRoadAttributes(reader), nodes: readNodes(reader) });
  else if (field === TRAFFIC_SIGNAL_FIELD) trafficSignals.push(readNodes(reader)[0]);
  else busStops.push({ name: reader.readString() || null, ...readNodes(reader)[0] });
}

export function decodeTilePart(bytes) {
  return new PbfReader(bytes).readFields(readField, {
    roads: [],
    busStops: [],
    trafficSignals: [],
  });
}
