// The transferred form of a route record. The objects are strict, so a field that is missing here
// causes a rejection instead of being dropped on its way to other devices.
import { omit } from 'es-toolkit';
import * as v from 'valibot';

import {
  createRangeSchema,
  idSchema,
  latSchema,
  lonSchema,
  passengerCountSchema,
  utcOffsetSchema,
} from '../schemas.js';
import { MAX_DEVICE_NAME_LENGTH } from './protocol.js';
import {
  MAX_NOTES_LENGTH,
  MAX_ROUTE_NAME_LENGTH,
  MAX_STOP_COUNT,
  MAX_STOP_NAME_LENGTH,
  MAX_TIME,
} from '../limits.js';
import { RESOLUTIONS, routeFieldsSchema } from '../route/routeFields.js';

const createTextSchema = (maxLength) => v.pipe(v.string(), v.maxLength(maxLength));

export const uniqueIdsCheck = v.check(
  (items) => new Set(items.map(({ id }) => id)).size === items.length,
  'Each id must be unique'
);

const timeSchema = createRangeSchema(-MAX_TIME, MAX_TIME);
const measureSchema = v.pipe(v.number(), v.finite());
const stopNameSchema = v.pipe(createTextSchema(MAX_STOP_NAME_LENGTH), v.nonEmpty());

const stopSchema = v.strictObject({
  id: idSchema,
  lat: latSchema,
  lon: lonSchema,
  accuracyM: v.nullable(measureSchema),
  positionSource: v.picklist(['FIX', 'ESTIMATED', 'DWELL', 'MANUAL']),
  passingTime: timeSchema,
  arrivalTime: v.nullable(timeSchema),
  departureTime: v.nullable(timeSchema),
  manualName: v.nullable(stopNameSchema),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  boardingCount: v.nullable(passengerCountSchema),
  alightingCount: v.nullable(passengerCountSchema),
  updatedAt: timeSchema,
  geocodedName: v.nullable(stopNameSchema),
  mappedStopName: v.nullable(stopNameSchema),
  seq: measureSchema,
  name: createTextSchema(MAX_STOP_NAME_LENGTH),
  nameSource: v.picklist(['GEOCODED', 'MANUAL', 'FALLBACK']),
  offsetM: measureSchema,
  distFromPrevM: measureSchema,
  timeFromPrevS: measureSchema,
  legGap: v.nullable(createTextSchema(20)),
  headingDeg: v.nullish(measureSchema),
  dwellPosition: v.nullish(v.strictObject({ lat: latSchema, lon: lonSchema })),
});

const stopsSchema = v.pipe(
  v.array(stopSchema),
  v.maxLength(MAX_STOP_COUNT),
  uniqueIdsCheck,
  v.checkItems(
    (stop, index, stops) => index === 0 || stops[index - 1].passingTime <= stop.passingTime,
    'passingTime must not decrease'
  )
);

const revisionEntries = {
  id: idSchema,
  revisionIds: v.pipe(v.array(v.pipe(v.string(), v.regex(/^[\w-]{1,12}$/))), v.nonEmpty()),
  updatedAt: timeSchema,
};

/** A finished, undeleted route without its device-local fields. */
export const liveRecordSchema = v.pipe(
  v.strictObject({
    ...revisionEntries,
    ...routeFieldsSchema.entries,
    name: v.pipe(createTextSchema(MAX_ROUTE_NAME_LENGTH), v.regex(/\S/)),
    updatedByDeviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH),
    resolution: v.picklist(RESOLUTIONS),
    state: v.literal('FINISHED'),
    startedAt: timeSchema,
    finishedAt: timeSchema,
    timeZone: v.nullable(createTextSchema(100)),
    utcOffsetMinutes: utcOffsetSchema,
    segments: v.array(v.strictObject({ startedAt: timeSchema, endedAt: timeSchema })),
    rawTrackId: idSchema,
    trimStartTime: v.nullable(timeSchema),
    trimEndTime: v.nullable(timeSchema),
    dismissedDwellTimes: v.array(timeSchema),
    conflictOfRouteId: v.nullable(idSchema),
    deletedAt: v.null(),
    stops: stopsSchema,
    snappedTrackId: v.nullable(idSchema),
    remoteId: v.nullable(createTextSchema(256)),
    uploadedContentHash: v.nullable(createTextSchema(64)),
    distanceM: measureSchema,
    durationS: measureSchema,
    thumbnail: v.pipe(v.string(), v.regex(/^[ML\d ]*$/)),
  }),
  v.forward(
    v.check(
      (record) => v.is(routeFieldsSchema, record),
      'direction and session must match serviceType'
    ),
    ['serviceType']
  )
);

const tombstoneSchema = v.strictObject({ ...revisionEntries, deletedAt: timeSchema });

export const recordSchema = v.lazy((record) =>
  typeof record?.deletedAt === 'number' ? tombstoneSchema : liveRecordSchema
);

/** Returns a stored record as it is transferred. */
export const omitLocalFields = (record) => omit(record, ['local']);
