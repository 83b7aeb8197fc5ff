// Reads GPX 1.0 and 1.1. A `wpt` element is called a marker here, since a waypoint is a track point.
import { identity, noop } from 'es-toolkit';

import { checkLimit, EXPORT_LIMITS, FOREIGN_LIMITS } from './gpxLimits.js';
import {
  parseBoundedDecimal,
  parseDecimal,
  parseTime,
  parseUtcOffsetMinutes,
} from './parseValues.js';
import { readXml } from './readXml.js';
import { AppError } from '../../AppError.js';
import { wrapAngleDeg } from '../../geo/sphere.js';
import { truncateText } from '../../text/plainText.js';

const CHUNK_BYTES = 32768;
const MAX_FIELD_LENGTH = 4000;
const MAX_ACCURACY_M = 1e7;
const MAX_ALTITUDE_M = 100000;
const NETWORK_SOURCE_PATTERN = /^\s*(network|cell|wifi)\s*$/i;
const CHILD_TYPES = {
  gpx: ['metadata', 'wpt', 'rte', 'trk'],
  trk: ['trkseg'],
  trkseg: ['trkpt'],
};

/** `fields` holds the text of child elements, and `extensions` that of extension elements. */
const createNode = (type, depth, attributes, parent) => ({
  type,
  depth,
  attributes,
  parent,
  fields: {},
  extensions: {},
});

/** Returns the fix of a trkpt or wpt node, or null if its position is invalid. */
function parseFix({ attributes, fields, extensions }) {
  const lat = parseBoundedDecimal(attributes.lat, -90, 90);
  // Some tools count on across the antimeridian, or from 0 to 360.
  const lon = parseBoundedDecimal(attributes.lon, -360, 360);
  if (lat === null || lon === null) return null;
  const accuracyText = extensions.hAcc ?? extensions.accuracy ?? extensions.accuracy_horizontal;
  const headingText = fields.course ?? extensions.course ?? extensions.bearing;
  return {
    fixTimestamp: parseTime(fields.time),
    lat,
    lon: wrapAngleDeg(lon),
    accuracyM: parseBoundedDecimal(accuracyText, 0, MAX_ACCURACY_M) || null,
    speedMps: parseDecimal(fields.speed ?? extensions.speed),
    headingDeg: parseDecimal(headingText),
    altitudeM: parseBoundedDecimal(fields.ele, -MAX_ALTITUDE_M, MAX_ALTITUDE_M),
    hdop: parseBoundedDecimal(fields.hdop, 0, MAX_ACCURACY_M) || null,
    isSatelliteFix:
      fields.fix?.trim() !== 'none' && !(fields.src && NETWORK_SOURCE_PATTERN.test(fields.src)),
  };
}

const createTrack = () => ({ segments: [], namedPoints: [], pointCount: 0, firstTimeText: null });

/** Returns readXml's handlers, which fill `gpx` and append each complete track to `newTracks`. */
function createGpxBuilder() {
  const gpx = {
    limits: FOREIGN_LIMITS,
    markers: [],
    plannedRouteCount: 0,
    recordingsByRouteId: new Map(),
  };
  const newTracks = [];
  let node = null;
  let isInExtensions = false;
  let recordingAttributes;
  let track = createTrack();
  let fixes = [];
  let trackCount = 0;
  let emptySegmentCount = 0;

  function addPoint({ fields, extensions }) {
    checkLimit(gpx.limits, 'pointCount', ++track.pointCount);
    const fix = parseFix(node);
    fixes.push(fix);
    track.firstTimeText ||= fields.time?.trim();
    if (fix && fields.name?.trim()) track.namedPoints.push({ fields, extensions, fix });
  }

  function closeNode() {
    const { type, fields, extensions, parent } = node;
    if (type === 'trkpt') {
      addPoint(node);
    } else if (type === 'trkseg') {
      if (fixes.length > 0) track.segments.push({ extensions, fixes });
      else checkLimit(gpx.limits, 'emptySegmentCount', ++emptySegmentCount);
      fixes = [];
    } else if (type === 'trk') {
      checkLimit(gpx.limits, 'trackCount', ++trackCount);
      const utcOffsetMinutes = parseUtcOffsetMinutes(track.firstTimeText);
      const { creator = '' } = parent.attributes;
      newTracks.push({ ...track, fields, extensions, utcOffsetMinutes, creator });
      track = createTrack();
    } else if (type === 'wpt') {
      gpx.markers.push({ fields, extensions, fix: parseFix(node) });
      checkLimit(gpx.limits, 'markerCount', gpx.markers.length);
    } else if (type === 'rte') {
      gpx.plannedRouteCount++;
    } else {
      gpx.name ??= fields.name;
    }
    node = parent;
  }

  function onOpen(localName, depth, attributes) {
    if (depth === 0) {
      if (localName !== 'gpx') throw new AppError('FILE_NOT_GPX', `Root element is ${localName}`);
      if (attributes.creator === 'Stoptrace') gpx.limits = EXPORT_LIMITS;
      node = createNode(localName, depth, attributes, null);
    } else if (depth === node.depth + 1) {
      isInExtensions = localName === 'extensions';
      if (CHILD_TYPES[node.type]?.includes(localName)) {
        node = createNode(localName, depth, attributes, node);
      }
    } else if (localName === 'recording') {
      recordingAttributes = attributes;
    }
  }

  function onClose(localName, depth, textContent) {
    if (depth === node.depth) {
      closeNode();
    } else if (depth === node.depth + 1) {
      node.fields[localName] = truncateText(textContent, MAX_FIELD_LENGTH);
    } else if (localName === 'recording') {
      const recording = { ...recordingAttributes, encodedTrack: textContent };
      gpx.recordingsByRouteId.set(recording.routeId, recording);
    } else if (isInExtensions) {
      node.extensions[localName] = textContent;
    }
  }

  /** Completes the elements that a truncated file left open, except for a partial point. */
  function closeOpenNodes() {
    if (node?.type === 'trkpt' || node?.type === 'wpt') node = node.parent;
    while (node) closeNode();
  }

  return { gpx, newTracks, onOpen, onClose, closeOpenNodes };
}

/**
 * Reads a picked `file` and returns { name, tracks, markers, plannedRouteCount,
 * recordingsByRouteId, isTruncated, undecodableCount }. `tracks` holds the result of
 * `await convertTrack(track)`, which is called as each track ends, so that its fixes can be freed.
 * Track: { fields, extensions, creator, utcOffsetMinutes, firstTimeText, pointCount,
 * segments: [{ extensions, fixes }], namedPoints }.
 * Marker, named point: { fields, extensions, fix }. A fix is null if its position is invalid.
 */
export async function parseGpx(file, { convertTrack = identity, onProgress = noop } = {}) {
  const builder = createGpxBuilder();
  const { gpx, newTracks } = builder;
  const tracks = [];
  async function convertNewTracks() {
    for (const track of newTracks.splice(0)) tracks.push(await convertTrack(track));
  }

  async function* readChunks() {
    let byteCount = 0;
    for await (const bytes of file.readChunks()) {
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
        yield chunk;
        byteCount += chunk.length;
        // Some document providers report no size.
        const sizeBytes = Math.max(file.sizeBytes ?? 0, byteCount);
        checkLimit(gpx.limits, 'sizeBytes', sizeBytes);
        await onProgress(byteCount / sizeBytes);
        await convertNewTracks();
      }
    }
  }

  const xmlResult = await readXml(readChunks(), builder);
  builder.closeOpenNodes();
  await convertNewTracks();
  return { ...gpx, ...xmlResult, tracks };
}
