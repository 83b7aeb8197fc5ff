// Track: { waypoints, dwells }. Dwell: { lat, lon, arrivalTime, departureTime }.
// Encoded form: base64 of a version and two tables, each stored by column as varint deltas.
import { fromUint8Array, toUint8Array } from 'js-base64';
import { PbfReader, PbfWriter } from 'pbf';

import { AppError } from '../AppError.js';
import { MAX_WAYPOINT_COUNT } from '../limits.js';

const CODEC_VERSION = 1;
const WAYPOINT_SCALES = {
  lat: 1e6,
  lon: 1e6,
  recordedAt: 1,
  segmentIndex: 1,
  accuracyM: 10,
  speedMps: 10,
  altitudeM: 10,
};
const DWELL_SCALES = { lat: 1e6, lon: 1e6, arrivalTime: 1, departureTime: 1 };

// A delta of 0 encodes null, so non-negative deltas are stored incremented by one.
function writeTable(writer, rows, scales) {
  writer.writeVarint(rows.length);
  for (const [field, scale] of Object.entries(scales)) {
    let previous = 0;
    for (const row of rows) {
      if (row[field] == null) {
        writer.writeSVarint(0);
        continue;
      }
      const delta = Math.round(row[field] * scale) - previous;
      writer.writeSVarint(delta < 0 ? delta : delta + 1);
      previous += delta;
    }
  }
}

function readTable(reader, scales) {
  const rowCount = reader.readVarint();
  if (rowCount > MAX_WAYPOINT_COUNT) {
    throw new AppError('TRACK_CORRUPT', `rowCount ${rowCount} exceeds ${MAX_WAYPOINT_COUNT}`);
  }
  const rows = Array.from({ length: rowCount }, () => ({}));
  for (const [field, scale] of Object.entries(scales)) {
    let previous = 0;
    for (const row of rows) {
      const code = reader.readSVarint();
      previous += code > 0 ? code - 1 : code;
      row[field] = code === 0 ? null : previous / scale;
    }
  }
  return rows;
}

export function encodeTrack({ waypoints, dwells }) {
  const writer = new PbfWriter();
  writer.writeVarint(CODEC_VERSION);
  writeTable(writer, waypoints, WAYPOINT_SCALES);
  writeTable(writer, dwells, DWELL_SCALES);
  return fromUint8Array(writer.finish());
}

/** Throws AppError TRACK_CORRUPT if `encodedTrack` is not an output of encodeTrack. */
export function decodeTrack(encodedTrack) {
  const reader = new PbfReader(toUint8Array(encodedTrack));
  const version = reader.readVarint();
  if (version !== CODEC_VERSION) {
    throw new AppError('TRACK_CORRUPT', `version must be ${CODEC_VERSION}, got ${version}`);
  }
  return { waypoints: readTable(reader, WAYPOINT_SCALES), dwells: readTable(reader, DWELL_SCALES) };
}
