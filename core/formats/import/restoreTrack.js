import { attempt, chunk, intersection } from 'es-toolkit';

import { MAX_SEGMENT_COUNT } from './convertTrack.js';
import { pickValidRouteFields } from './pickValidFields.js';
import { MAX_WAYPOINT_COUNT } from '../../limits.js';
import { decodeTrack } from '../../track/trackCodec.js';
import { findIndexAtTime } from '../../track/waypoints.js';
import { parseDecimal, parseTime } from '../gpx/parseValues.js';

const parseTimeList = (text = '') =>
  text
    .trim()
    .split(/[\s/]+/)
    .map(parseTime);

function parseSegments(text) {
  const times = parseTimeList(text);
  const isOrdered = times.every((time, index) => time !== null && !(time < times[index - 1]));
  if (!isOrdered || times.length % 2 === 1 || times.length > 2 * MAX_SEGMENT_COUNT) return [];
  return chunk(times, 2).map(([startedAt, endedAt]) => ({ startedAt, endedAt }));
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

/** Returns the trkpt elements as waypoints, with the accuracy and speed of `rawWaypoints`. */
function createWaypoints(gpxTrack, rawWaypoints) {
  return gpxTrack.segments.flatMap(({ extensions, fixes }) => {
    const segmentIndex = parseDecimal(extensions.segmentIndex);
    return fixes.map(({ lat, lon, fixTimestamp: recordedAt, altitudeM }) => {
      const { accuracyM, speedMps } =
        rawWaypoints[findIndexAtTime(rawWaypoints, recordedAt)] ?? rawWaypoints.at(-1);
      return { lat, lon, recordedAt, segmentIndex, accuracyM, speedMps, altitudeM };
    });
  });
}

/**
 * Returns { routeFields, tracks } for a `gpxTrack` that Stoptrace exported, without filtering or
 * thinning it again. Returns null if its extensions or its `recording` are absent or inconsistent.
 */
export function restoreTrack(gpxTrack, recording) {
  const { extensions } = gpxTrack;
  if (!recording || gpxTrack.segments.some(({ fixes }) => fixes.includes(null))) return null;
  const segments = parseSegments(extensions.segments);
  const [, rawTrack] = attempt(() => decodeTrack(recording.encodedTrack.trim()));
  if (!rawTrack || !isValidPath(rawTrack.waypoints, segments)) return null;
  const waypoints = createWaypoints(gpxTrack, rawTrack.waypoints);
  if (!isValidPath(waypoints, segments)) return null;

  return {
    routeFields: {
      segments,
      dismissedDwellTimes: intersection(
        rawTrack.dwells.map((dwell) => dwell.arrivalTime),
        parseTimeList(recording.dismissedDwellTimes)
      ),
      ...pickValidRouteFields({ resolution: extensions.resolution }),
    },
    // The trkpt elements take precedence over the recording, so that edits made in a GIS are kept.
    tracks:
      extensions.path === 'SNAPPED'
        ? { rawTrack, snappedTrack: { waypoints, dwells: [] } }
        : { rawTrack: { waypoints, dwells: rawTrack.dwells }, snappedTrack: null },
  };
}
