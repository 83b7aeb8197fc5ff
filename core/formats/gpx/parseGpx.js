// Reads GPX 1.0 and 1.1. A `wpt` element is called a marker here, since a waypoint is a track point.
import {
  parseBoundedDecimal,
  parseDecimal,
  parseTime,
  parseUtcOffsetMinutes,
} from './parseValues.js';
import { readXml } from './readXml.js';
import { AppError } from '../../AppError.js';

export const MAX_TRACK_COUNT = 1000;
const MAX_ACCURACY_M = 1e7;
const MAX_ALTITUDE_M = 100000;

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
  const lon = parseBoundedDecimal(attributes.lon, -180, 180);
  if (lat === null || lon === null) return null;
  const accuracyText = extensions.hAcc ?? extensions.accuracy ?? extensions.accuracy_horizontal;
  const headingText = fields.course ?? extensions.course ?? extensions.bearing;
  return {
    fixTimestamp: parseTime(fields.time),
    lat,
    lon,
    accuracyM: parseBoundedDecimal(accuracyText, 0, MAX_ACCURACY_M) || null,
    speedMps: parseDecimal(fields.speed ?? extensions.speed),
    headingDeg: parseDecimal(headingText),
    altitudeM: parseBoundedDecimal(fields.ele, -MAX_ALTITUDE_M, MAX_ALTITUDE_M),
  };
}

const CHILD_TYPES = {
  gpx: ['metadata', 'wpt', 'rte', 'trk'],
  trk: ['trkseg'],
  trkseg: ['trkpt'],
};

/**
 * Returns { name, tracks, markers, plannedRouteCount, recordingsByRouteId }.
 * Track: { fields, extensions, utcOffsetMinutes, segments: [{ extensions, fixes }] }.
 * Marker: { fields, extensions, fix }. A fix is null if its position is invalid.
 */
export async function parseGpx(text, onProgress) {
  const gpx = { tracks: [], markers: [], plannedRouteCount: 0, recordingsByRouteId: new Map() };
  let node = null;
  let isInExtensions = false;
  let recordingAttributes;
  let segments = [];
  let fixes = [];
  let firstTimeText;

  function addNode({ type, fields, extensions }) {
    if (type === 'trkpt') {
      fixes.push(parseFix(node));
      firstTimeText ??= fields.time;
    } else if (type === 'trkseg') {
      segments.push({ extensions, fixes });
      fixes = [];
    } else if (type === 'trk') {
      const utcOffsetMinutes = parseUtcOffsetMinutes(firstTimeText);
      gpx.tracks.push({ fields, extensions, utcOffsetMinutes, segments });
      if (gpx.tracks.length > MAX_TRACK_COUNT) {
        throw new AppError('TOO_MANY_TRACKS', `Track count exceeds ${MAX_TRACK_COUNT}`);
      }
      segments = [];
      firstTimeText = undefined;
    } else if (type === 'wpt') {
      gpx.markers.push({ fields, extensions, fix: parseFix(node) });
    } else if (type === 'rte') {
      gpx.plannedRouteCount++;
    } else {
      gpx.name ??= fields.name;
    }
  }

  function onOpen(localName, depth, attributes) {
    if (depth === 0) {
      if (localName !== 'gpx') throw new AppError('FILE_NOT_GPX', `Root element is ${localName}`);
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
      addNode(node);
      node = node.parent;
    } else if (depth === node.depth + 1) {
      node.fields[localName] = textContent;
    } else if (localName === 'recording') {
      const recording = { ...recordingAttributes, encodedTrack: textContent };
      gpx.recordingsByRouteId.set(recording.routeId, recording);
    } else if (isInExtensions) {
      node.extensions[localName] = textContent;
    }
  }

  await readXml(text, { onOpen, onClose }, onProgress);
  return gpx;
}
