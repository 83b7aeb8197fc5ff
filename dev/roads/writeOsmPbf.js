// Writes generated OSM elements in the PBF format. The numbers are the field numbers of
// fileformat.proto and osmformat.proto.
import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

import { scaleCoordinate } from '../../functions/src/roads/tiles/tileCodec.js';

const BLOCK_LENGTH = 8000;

const encodeDeltas = (values) =>
  values.map((value, index) => (index ? value - values[index - 1] : value));

function encodeMessage(writeFields) {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeBlock(type, content) {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeDenseNodes(nodes, getStringIndex) {
  const encodeTags = ({ tags }) =>
    tags ? [...Object.entries(tags).flat().map(getStringIndex), 0] : 0;
  return encodeMessage((writer) => {
    writer.writePackedSVarint(1, encodeDeltas(nodes.map((node) => node.id)));
    writer.writePackedSVarint(8, encodeDeltas(nodes.map((node) => scaleCoordinate(node.lat))));
    writer.writePackedSVarint(9, encodeDeltas(nodes.map((node) => scaleCoordinate(node.lon))));
    writer.writePackedVarint(10, nodes.flatMap(encodeTags));
  });
}

/** Encodes a way, or a relation without members. */
function encodeElement({ id, tags = {}, refs = [] }, getStringIndex) {
  return encodeMessage((writer) => {
    writer.writeVarintField(1, id);
    writer.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    writer.writePackedVarint(3, Object.values(tags).map(getStringIndex));
    writer.writePackedSVarint(8, encodeDeltas(refs));
  });
}

function encodeDataBlock(elements) {
  const stringIndexes = new Map([['', 0]]);
  function getStringIndex(text) {
    if (!stringIndexes.has(text)) stringIndexes.set(text, stringIndexes.size);
    return stringIndexes.get(text);
  }
  const group = encodeMessage((writer) => {
    const { type } = elements[0];
    if (type === 'node') {
      return writer.writeBytesField(2, encodeDenseNodes(elements, getStringIndex));
    }
    for (const element of elements) {
      writer.writeBytesField(type === 'way' ? 3 : 4, encodeElement(element, getStringIndex));
    }
  });
  const stringTable = encodeMessage((writer) => {
    for (const text of stringIndexes.keys()) writer.writeStringField(1, text);
  });
  const content = encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
  return encodeBlock('OSMData', content);
}

function* encodeBlocks(elements) {
  const header = encodeMessage((writer) => {
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) writer.writeStringField(4, feature);
  });
  yield encodeBlock('OSMHeader', header);
  let block = [];
  for (const element of elements) {
    if (block.length === BLOCK_LENGTH || (block.length > 0 && block[0].type !== element.type)) {
      yield encodeDataBlock(block);
      block = [];
    }
    block.push(element);
  }
  if (block.length > 0) yield encodeDataBlock(block);
}

/** Streams the iterable `elements` (nodes, then ways, then relations) to the file at `path`. */
export const writeOsmPbf = (path, elements) => writeFile(path, encodeBlocks(elements));
