// The shape of a route record and its field classes. Times are epoch milliseconds.
import { isEqual, pick } from 'es-toolkit';

// The fields of each of these two groups are valid only in combination.
export const SERVICE_FIELDS = ['serviceType', 'direction', 'session'];
export const POSITION_FIELDS = ['lat', 'lon', 'accuracyM', 'positionSource'];

/** The stop fields that are derived from its position. */
export const DERIVED_STOP_FIELDS = ['geocodedName', 'mappedStopName'];

/** A change to one of these fields is a user edit and creates a revision. */
export const AUTHORED_ROUTE_FIELDS = [
  'name',
  ...SERVICE_FIELDS,
  'trimStartTime',
  'trimEndTime',
  'dismissedDwellTimes',
  'conflictOfRouteId',
  'deletedAt',
];
export const AUTHORED_STOP_FIELDS = [
  'id',
  ...POSITION_FIELDS,
  'passingTime',
  'arrivalTime',
  'departureTime',
  'manualName',
  'notes',
  'boardingCount',
  'alightingCount',
];

/** `fields` holds at least id, name, serviceType, resolution, startedAt and the time zone. */
export function createRoute(fields) {
  return {
    // Written while recording, constant once `state` is FINISHED.
    state: 'RECORDING',
    finishedAt: null,
    segments: [{ startedAt: fields.startedAt, endedAt: null }],
    rawTrackId: null,
    // Authored.
    direction: null,
    session: null,
    trimStartTime: null,
    trimEndTime: null,
    dismissedDwellTimes: [],
    conflictOfRouteId: null,
    deletedAt: null,
    stops: [],
    // Derived.
    snappedTrackId: null,
    remoteId: null,
    uploadedContentHash: null,
    // Computed.
    distanceM: 0,
    durationS: 0,
    thumbnail: '',
    ...fields,
  };
}

/** `fields` holds at least id and passingTime. lat and lon are null until a fix is known. */
export function createStop(fields) {
  return {
    // Authored.
    lat: null,
    lon: null,
    accuracyM: null,
    positionSource: 'ESTIMATED',
    arrivalTime: null,
    departureTime: null,
    manualName: null,
    notes: '',
    boardingCount: null,
    alightingCount: null,
    updatedAt: fields.passingTime,
    // Derived from the position, and reset to null when it changes.
    geocodedName: null,
    mappedStopName: null,
    // Computed.
    seq: 0,
    name: '',
    nameSource: 'FALLBACK',
    offsetM: 0,
    distFromPrevM: 0,
    timeFromPrevS: 0,
    legGap: null,
    headingDeg: null,
    dwellPosition: null,
    ...fields,
  };
}

/** Returns whether the stop's position comes from the recorder, and not from a user's edit. */
export const hasRecordedPosition = ({ positionSource }) =>
  positionSource === 'FIX' || positionSource === 'ESTIMATED';

/** Returns the authored content of a route record or tombstone. */
export function getAuthoredFields(route) {
  return {
    ...pick(route, AUTHORED_ROUTE_FIELDS),
    stops: (route.stops ?? []).map((stop) => pick(stop, AUTHORED_STOP_FIELDS)),
  };
}

const hasEqualFields = (first, second, fields) =>
  first === second || fields.every((field) => isEqual(first[field], second[field]));

export function hasEqualAuthoredFields(firstRoute, secondRoute) {
  const [firstStops, secondStops] = [firstRoute, secondRoute].map(({ stops }) => stops ?? []);
  return (
    hasEqualFields(firstRoute, secondRoute, AUTHORED_ROUTE_FIELDS) &&
    firstStops.length === secondStops.length &&
    firstStops.every((stop, index) =>
      hasEqualFields(stop, secondStops[index], AUTHORED_STOP_FIELDS)
    )
  );
}

/** Returns [startTime, endTime] of the trim range. An untrimmed boundary is infinite. */
export function getTrimRange({ trimStartTime, trimEndTime }) {
  return [trimStartTime ?? -Infinity, trimEndTime ?? Infinity];
}

/** Returns the ids of the tracks that a route record or tombstone references. */
export function getTrackIds(route) {
  return [route.rawTrackId, route.snappedTrackId].filter(Boolean);
}
