import { attempt, pick } from 'es-toolkit';

import { roundCoordinate } from '../../../core/geo/roundCoordinate.js';
import { getRoutePath } from '../../../core/route/routePath.js';
import { getStopTimes } from '../../../core/route/stopTimes.js';
import { decodeTrack } from '../../../core/track/trackCodec.js';
import { splitSegments } from '../../../core/track/waypoints.js';
import { HttpError } from '../http/HttpError.js';

const ROUTE_FIELDS = [
  'name',
  'serviceType',
  'direction',
  'session',
  'timeZone',
  'utcOffsetMinutes',
  'distanceM',
  'durationS',
];
const STOP_FIELDS = [
  'id',
  'seq',
  'lat',
  'lon',
  'notes',
  'distFromPrevM',
  'timeFromPrevS',
  'boardingCount',
  'alightingCount',
];

const formatTime = (time) => new Date(time).toISOString();

function formatStop(stop) {
  const { passingTime, dwell } = getStopTimes(stop);
  return {
    ...pick(stop, STOP_FIELDS),
    passingTime: formatTime(passingTime),
    arrivalTime: dwell && formatTime(dwell.arrivalTime),
    departureTime: dwell && formatTime(dwell.departureTime),
  };
}

function createPath(record, encodedTrack) {
  const [, track] = attempt(() => decodeTrack(encodedTrack));
  if (!track) {
    const details = { field: 'encodedTrack' };
    throw new HttpError(400, 'INVALID_REQUEST', 'encodedTrack is not a valid track', details);
  }
  const coordinates = splitSegments(getRoutePath(record, { rawTrack: track, snappedTrack: null }))
    .filter((segment) => segment.length > 1)
    .map((segment) => segment.map(({ lat, lon }) => [roundCoordinate(lon), roundCoordinate(lat)]));
  return { type: 'MultiLineString', coordinates };
}

/**
 * Returns the route as docs/scheduling-contract.md defines it, without `version`.
 * `encodedTrack` is the snapped track if `record` has one, otherwise the raw track.
 * `sharedStopFields` is the result of listSharedStopFields.
 */
export function createUploadPayload({ record, encodedTrack, sharedStopFields }) {
  return {
    ...pick(record, ROUTE_FIELDS),
    startedAt: formatTime(record.trimStartTime ?? record.startedAt),
    finishedAt: formatTime(record.trimEndTime ?? record.finishedAt),
    snapped: record.snappedTrackId !== null,
    path: createPath(record, encodedTrack),
    stops: record.stops.map((stop, index) => ({ ...formatStop(stop), ...sharedStopFields[index] })),
  };
}
