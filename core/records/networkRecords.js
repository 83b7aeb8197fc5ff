// What users decide about the network. Ids are deterministic, so two devices can create one record.
import * as v from 'valibot';

import { MAX_NOTES_LENGTH, MAX_STOP_NAME_LENGTH } from '../limits.js';
import { declareFields, declareNullable, MAX_MAP_KEY_LENGTH } from './declareFields.js';
import { WEEKDAYS } from './serviceDays.js';
import {
  createListSchema,
  createRangeSchema,
  createTextSchema,
  headingSchema,
  idSchema,
  latSchema,
  lonSchema,
  positionSchema,
  timeSchema,
} from '../schemas.js';

export const AGENCY_ID = 'agency';
export const MAX_AGENCY_NAME_LENGTH = 100;
// After percent-encoding.
const MAX_AGENCY_URL_LENGTH = 10000;
export const MAX_STOP_CODE_LENGTH = 50;
const MAX_LINE_KEY_LENGTH = 2000;
export const MAX_SCHEDULE_COUNT = 7;
export const MAX_DEPARTURE_COUNT = 500;
const MAX_DEPARTURE_MINUTE = 72 * 60;
const MAX_MAP_LENGTH = 2000;

const nameSchema = v.pipe(createTextSchema(MAX_STOP_NAME_LENGTH), v.nonEmpty());
const serviceDaysSchema = createListSchema(v.picklist(WEEKDAYS), WEEKDAYS.length);

const createMinuteSchema = (min) =>
  v.pipe(createRangeSchema(min, MAX_DEPARTURE_MINUTE), v.integer());
const departureSchema = v.strictObject({
  startMinute: createMinuteSchema(0),
  endMinute: createMinuteSchema(0),
  intervalMinutes: v.nullable(createMinuteSchema(1)),
});
const scheduleSchema = v.strictObject({
  serviceDays: serviceDaysSchema,
  departures: createListSchema(departureSchema, MAX_DEPARTURE_COUNT),
});

const declareMap = (schema, options) => ({
  kind: 'MAP',
  schema,
  maxLength: MAX_MAP_LENGTH,
  ...options,
});

export const SHARED_STOP_FIELDS = declareFields({
  authored: {
    createdAt: { ...declareNullable(timeSchema, 'origin'), isAutomatic: true },
    // The visit from which the id is derived.
    originVisitKey: declareNullable(createTextSchema(MAX_MAP_KEY_LENGTH), 'origin'),
    lat: { ...declareNullable(latSchema, 'anchor'), isAutomatic: true },
    lon: declareNullable(lonSchema, 'anchor'),
    headingDeg: declareNullable(headingSchema, 'anchor'),
    clearanceM: declareNullable(v.pipe(v.number(), v.finite()), 'anchor'),
    manualName: declareNullable(nameSchema),
    manualPosition: declareNullable(positionSchema),
    code: { schema: createTextSchema(MAX_STOP_CODE_LENGTH), default: '' },
    notes: { schema: createTextSchema(MAX_NOTES_LENGTH), default: '' },
    forcedVisits: declareMap(v.literal(true), {
      remapKey: (visitKey, mapRouteId) =>
        visitKey.replace(/^[^:]+/, (routeId) => mapRouteId(routeId)),
    }),
    mergedIntoId: declareNullable(idSchema),
  },
});

export const LINE_FIELDS = declareFields({
  authored: {
    createdAt: { ...declareNullable(timeSchema), isAutomatic: true },
    // Not isAutomatic, so that a merge keeps the losing key for listLineKeys.
    lineKey: declareNullable(createTextSchema(MAX_LINE_KEY_LENGTH)),
    color: declareNullable(v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/))),
    headsigns: declareMap(nameSchema),
    services: declareMap(createListSchema(scheduleSchema, MAX_SCHEDULE_COUNT)),
    runOverrides: declareMap(v.picklist(['BRANCH', 'EXCLUDED']), {
      remapKey: (routeId, mapRouteId) => mapRouteId(routeId),
    }),
    removedStops: declareMap(v.literal(true)),
  },
});

/** Returns the keys of a LINE record. After a conflict, its runs can have the name of either side. */
export const listLineKeys = ({ lineKey, alternatives }) => [
  lineKey,
  ...alternatives.filter(({ path }) => path === 'lineKey').map(({ value }) => value),
];

export const AGENCY_FIELDS = declareFields({
  authored: {
    agencyName: { schema: createTextSchema(MAX_AGENCY_NAME_LENGTH), default: '' },
    agencyUrl: { schema: createTextSchema(MAX_AGENCY_URL_LENGTH), default: '' },
    serviceDays: { schema: serviceDaysSchema, default: [] },
    startDate: declareNullable(timeSchema, 'period'),
    endDate: declareNullable(timeSchema, 'period'),
  },
});
