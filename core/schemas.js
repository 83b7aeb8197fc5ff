// Schemas of single values, which forms, records and requests share.

import * as v from 'valibot';

import { MAX_PASSENGER_COUNT, MAX_TIME } from './limits.js';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const createRangeSchema = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const createTextSchema = (maxLength) => v.pipe(v.string(), v.maxLength(maxLength));
export const createListSchema = (itemSchema, maxLength) =>
  v.pipe(v.array(itemSchema), v.maxLength(maxLength));
export const createMapSchema = (keySchema, valueSchema, maxLength) =>
  v.pipe(v.record(keySchema, valueSchema), v.maxEntries(maxLength));

export const uniqueIdsCheck = v.check(
  (items) => new Set(items.map(({ id }) => id)).size === items.length,
  'Each id must be unique'
);

/** An id that is safe as a Firestore document id and inside a storage key. */
export const idSchema = v.pipe(v.string(), v.regex(/^[a-z\d][\w-]{0,127}$/i));
export const latSchema = createRangeSchema(-90, 90);
export const lonSchema = createRangeSchema(-180, 180);
export const positionSchema = v.strictObject({ lat: latSchema, lon: lonSchema });
export const headingSchema = createRangeSchema(0, 360);
export const timeSchema = createRangeSchema(-MAX_TIME, MAX_TIME);
export const utcOffsetSchema = createRangeSchema(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES);
export const passengerCountSchema = v.pipe(createRangeSchema(0, MAX_PASSENGER_COUNT), v.integer());
