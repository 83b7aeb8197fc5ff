// Restores a track that Stoptrace exported, without filtering or thinning it again. Its recording
// comes at the end of the file, so its trkpt elements wait for that in encoded form.
import { chunk, intersection } from 'es-toolkit';

import { MAX_SEGMENT_COUNT } from './splitTrack.js';
import { MAX_WAYPOINT_COUNT } from '../../../limits.js';
import {
  decodeTrackInSteps,
  encodeTrackInSteps,
  parseTrackInSteps,
} from '../../../track/trackCodec.js';
import { parseDecimal, parseTime } from '../../gpx/parseValues.js';
import { pickValidRouteFields } from '../pickValidFields.js';

const parseTimeList = (text = '') =>
  text
    .trim()
    .split(/[\s/]+/)
    .map(parseTime);

function parseSegments({ segments, interruptedSegments = '' }) {
  const times = parseTimeList(segments);
  const isOrdered = times.every((time, index) => time !== null && !(time < times[index - 1]));
  if (!isOrdered || times.length % 2 === 1 || times.length > 2 * MAX_SEGMENT_COUNT) return [];
  const interruptedIndexes = new Set(interruptedSegments.split(/\s+/).map(parseDecimal));
  return chunk(times, 2).map(([startedAt, endedAt], index) => ({
    startedAt,
    endedAt,
    ...(interruptedIndexes.has(index) && { isInterrupted: true }),
  }));
}

function isValidPath(waypoints, segments) {
  return (
    waypoints.length >= 2 &&
    waypoints.length <= MAX_WAYPOINT_COUNT &&
    waypoints.every(({ lat, lon, recordedAt, segmentIndex }, index) => {
      const previous = waypoints[index - 1];
      const isOutOfOrder =
        previous && (recordedAt < previous.recordedAt || segmentIndex < previous.segmentIndex);
      return lat !== null && lon !== null && recordedAt && segments[segmentIndex] && !isOutOfOrder;
    })
  );
}

/** Generates { segments, encodedPath }, or null unless `gpxTrack` has consistent own extensions. */
export function* packExportedTrack(gpxTrack) {
  const segments = parseSegments(gpxTrack.extensions);
  if (segments.length === 0 || gpxTrack.segments.some(({ fixes }) => fixes.includes(null))) {
    return null;
  }
  yield;
  const waypoints = gpxTrack.segments.flatMap(({ extensions, fixes }) => {
    const segmentIndex = parseDecimal(extensions.segmentIndex);
    return fixes.map(({ lat, lon, fixTimestamp: recordedAt, altitudeM }) => ({
      lat,
      lon,
      recordedAt,
      segmentIndex,
      accuracyM: null,
      speedMps: null,
      altitudeM,
    }));
  });
  if (!isValidPath(waypoints, segments)) return null;
  return { segments, encodedPath: yield* encodeTrackInSteps({ waypoints, dwells: [] }) };
}

/**
 * Generates { routeFields, tracks } for packExportedTrack's result and the trk's `extensions`.
 * Without a valid `recording`, the exported path is the raw track and has no dwells.
 */
export function* restoreTrack({ segments, encodedPath }, extensions, recording) {
  const routeFields = { segments, ...pickValidRouteFields({ resolution: extensions.resolution }) };
  const pathTrack = yield* decodeTrackInSteps(encodedPath);
  const rawTrack = yield* parseTrackInSteps(recording?.encodedTrack?.trim());
  if (!rawTrack || !isValidPath(rawTrack.waypoints, segments)) {
    return { routeFields, tracks: { rawTrack: pathTrack, snappedTrack: null } };
  }

  yield;
  let rawIndex = 0;
  const waypoints = pathTrack.waypoints.map((waypoint) => {
    while (rawTrack.waypoints[rawIndex]?.recordedAt < waypoint.recordedAt) rawIndex++;
    const { accuracyM, speedMps } = rawTrack.waypoints[rawIndex] ?? rawTrack.waypoints.at(-1);
    return { ...waypoint, accuracyM, speedMps };
  });
  return {
    routeFields: {
      ...routeFields,
      dismissedDwellTimes: intersection(
        rawTrack.dwells.map((dwell) => dwell.arrivalTime),
        parseTimeList(recording.dismissedDwellTimes)
      ),
    },
    // The trkpt elements take precedence over the recording, so that edits made in a GIS are kept.
    tracks:
      extensions.path === 'SNAPPED'
        ? { rawTrack, snappedTrack: { waypoints, dwells: [] } }
        : { rawTrack: { waypoints, dwells: rawTrack.dwells }, snappedTrack: null },
  };
}
