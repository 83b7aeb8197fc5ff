// The fields of a route and of its stops. Times are epoch milliseconds.
import { mapValues } from 'es-toolkit';
import * as v from 'valibot';

import { RESOLUTIONS, routeFieldsSchema } from './routeFields.js';
import {
  MAX_NOTES_LENGTH,
  MAX_ROUTE_NAME_LENGTH,
  MAX_STOP_COUNT,
  MAX_STOP_NAME_LENGTH,
  MAX_WAYPOINT_COUNT,
} from '../limits.js';
import { declareFields, declareNullable, MAX_MAP_KEY_LENGTH } from '../records/declareFields.js';
import { getAuthoredValues } from '../records/fieldPaths.js';
import {
  createListSchema,
  createTextSchema,
  headingSchema,
  idSchema,
  latSchema,
  lonSchema,
  passengerCountSchema,
  positionSchema,
  timeSchema,
  utcOffsetSchema,
} from '../schemas.js';
import { EMPTY_UPLOAD_RESULT, uploadResultEntries } from './uploadResult.js';

const MAX_DISMISSED_DWELL_COUNT = 10000;
const MAX_CONFLICT_PATH_COUNT = 10 * MAX_STOP_COUNT;
const MAX_THUMBNAIL_LENGTH = 4000;
const MAX_OUTLINE_LENGTH = 20000;
const OUTLINE_PATTERN = /^(-?\d{1,8} -?\d{1,8} \d{1,13}( [PO])?(,(?!$)|$))*$/;

const measureSchema = v.pipe(v.number(), v.finite());
const stopNameSchema = v.pipe(createTextSchema(MAX_STOP_NAME_LENGTH), v.nonEmpty());
const routeNameSchema = v.pipe(createTextSchema(MAX_ROUTE_NAME_LENGTH), v.regex(/\S/));
const positionSourceSchema = v.picklist(['FIX', 'ESTIMATED', 'DWELL', 'MANUAL', 'NETWORK']);
const segmentSchema = v.strictObject({
  startedAt: timeSchema,
  endedAt: timeSchema,
  isInterrupted: v.optional(v.boolean()),
});
const pathsSchema = createListSchema(createTextSchema(MAX_MAP_KEY_LENGTH), MAX_CONFLICT_PATH_COUNT);
const outlineSchema = v.pipe(createTextSchema(MAX_OUTLINE_LENGTH), v.regex(OUTLINE_PATTERN));
const thumbnailSchema = v.pipe(createTextSchema(MAX_THUMBNAIL_LENGTH), v.regex(/^[ML\d ]*$/));

// An estimated stop is located on the path by its time, so snapping moves it without an edit.
const isEstimated = (stop) => stop.positionSource === 'ESTIMATED';

export const STOP_FIELDS = declareFields({
  constant: { id: { schema: idSchema } },
  authored: {
    // Null only while recording, until a fix is known.
    lat: { schema: latSchema, default: null, group: 'position', isComputed: isEstimated },
    lon: { schema: lonSchema, default: null, group: 'position', isComputed: isEstimated },
    accuracyM: declareNullable(measureSchema, 'position'),
    positionSource: { schema: positionSourceSchema, default: 'ESTIMATED', group: 'position' },
    passingTime: { schema: timeSchema, group: 'times' },
    arrivalTime: declareNullable(timeSchema, 'times'),
    departureTime: declareNullable(timeSchema, 'times'),
    manualName: declareNullable(stopNameSchema),
    notes: { schema: createTextSchema(MAX_NOTES_LENGTH), default: '' },
    boardingCount: declareNullable(passengerCountSchema),
    alightingCount: declareNullable(passengerCountSchema),
    captureSource: { schema: v.picklist(['TAP', 'AUTOMATIC']), default: 'TAP' },
  },
  derived: {
    updatedAt: { schema: timeSchema },
    geocodedName: declareNullable(stopNameSchema),
    mappedStopName: declareNullable(stopNameSchema),
    geocodedPosition: declareNullable(positionSchema),
  },
  computed: {
    seq: { schema: measureSchema, default: 0 },
    name: { schema: createTextSchema(MAX_STOP_NAME_LENGTH), default: '' },
    nameSource: { schema: v.picklist(['GEOCODED', 'MANUAL', 'FALLBACK']), default: 'FALLBACK' },
    offsetM: { schema: measureSchema, default: 0 },
    distFromPrevM: { schema: measureSchema, default: 0 },
    timeFromPrevS: { schema: measureSchema, default: 0 },
    legGap: declareNullable(createTextSchema(20)),
    headingDeg: declareNullable(headingSchema),
    dwellPosition: declareNullable(positionSchema),
  },
});

export const ROUTE_FIELDS = declareFields({
  // Written while recording. The schemas describe a finished route.
  constant: {
    state: { schema: v.literal('FINISHED'), default: 'RECORDING' },
    resolution: { schema: v.picklist(RESOLUTIONS) },
    startedAt: { schema: timeSchema },
    finishedAt: { schema: timeSchema, default: null },
    segments: { schema: createListSchema(segmentSchema, MAX_WAYPOINT_COUNT) },
    rawTrackId: { schema: idSchema, default: null },
  },
  authored: {
    name: { schema: routeNameSchema },
    serviceType: { schema: routeFieldsSchema.entries.serviceType, group: 'service' },
    direction: { schema: routeFieldsSchema.entries.direction, default: null, group: 'service' },
    session: { schema: routeFieldsSchema.entries.session, default: null, group: 'service' },
    timeZone: declareNullable(createTextSchema(100), 'zone'),
    utcOffsetMinutes: { schema: utcOffsetSchema, group: 'zone' },
    // A user only turns a trim on; its time follows the stop. The wider range cuts off neither side's.
    trimStartTime: { ...declareNullable(timeSchema), selectValue: Math.min },
    trimEndTime: { ...declareNullable(timeSchema), selectValue: Math.max },
    conflictOfRouteId: { ...declareNullable(idSchema, 'conflict'), isAutomatic: true },
    conflictPaths: declareNullable(pathsSchema, 'conflict'),
    conflictName: declareNullable(routeNameSchema, 'conflict'),
    replacedRouteId: declareNullable(idSchema, 'conflict'),
    dismissedDwellTimes: { kind: 'SET', schema: timeSchema, maxLength: MAX_DISMISSED_DWELL_COUNT },
    stops: {
      kind: 'LIST',
      itemFields: STOP_FIELDS,
      maxLength: MAX_STOP_COUNT,
      sortField: 'passingTime',
    },
  },
  derived: {
    snappedTrackId: declareNullable(idSchema),
    ...mapValues(uploadResultEntries, (schema, name) => ({
      schema,
      default: EMPTY_UPLOAD_RESULT[name],
    })),
  },
  computed: {
    distanceM: { schema: measureSchema, default: 0 },
    durationS: { schema: measureSchema, default: 0 },
    thumbnail: { schema: thumbnailSchema, default: '' },
    outline: { schema: outlineSchema, default: '' },
  },
});

export const SERVICE_FIELDS = ROUTE_FIELDS.authoredGroups.service;

/** The stop fields that one lookup of its position writes. */
export const DERIVED_STOP_FIELDS = ['geocodedName', 'mappedStopName', 'geocodedPosition'];

/** `fields` holds at least id, name, serviceType, resolution, startedAt and utcOffsetMinutes. */
export function createRoute(fields) {
  const segments = [{ startedAt: fields.startedAt, endedAt: null }];
  return { type: 'ROUTE', deletedAt: null, ...ROUTE_FIELDS.defaults, segments, ...fields };
}

/** `fields` holds at least id and passingTime. */
export function createStop(fields) {
  return { ...STOP_FIELDS.defaults, updatedAt: fields.passingTime, ...fields };
}

/** Returns whether the stop's position comes from the recorder, and not from a user's edit. */
export const hasRecordedPosition = ({ positionSource }) =>
  positionSource === 'FIX' || positionSource === 'ESTIMATED';

export const getAuthoredFields = (route) => getAuthoredValues(ROUTE_FIELDS, route);

/** Returns [startTime, endTime] of the trim range. An untrimmed boundary is infinite. */
export function getTrimRange({ trimStartTime, trimEndTime }) {
  return [trimStartTime ?? -Infinity, trimEndTime ?? Infinity];
}

/** Returns the ids of the tracks that a route record or tombstone references. */
export function getTrackIds(route) {
  return [route.rawTrackId, route.snappedTrackId].filter(Boolean);
}
