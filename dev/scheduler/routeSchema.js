// The request body of docs/scheduling-contract.md, as a vendor would check it.
import * as v from 'valibot';

import { routeFieldsSchema } from '../../core/route/routeFields.js';

const timeSchema = v.pipe(v.string(), v.isoTimestamp());
const lineSchema = v.pipe(v.array(v.strictTuple([v.number(), v.number()])), v.minLength(2));

export const routeSchema = v.strictObject({
  version: v.pipe(v.number(), v.safeInteger()),
  ...routeFieldsSchema.entries,
  timeZone: v.nullable(v.string()),
  utcOffsetMinutes: v.number(),
  startedAt: timeSchema,
  finishedAt: timeSchema,
  distanceM: v.number(),
  durationS: v.number(),
  snapped: v.boolean(),
  path: v.strictObject({ type: v.literal('MultiLineString'), coordinates: v.array(lineSchema) }),
  stops: v.array(
    v.strictObject({
      id: v.string(),
      seq: v.number(),
      name: v.string(),
      sharedStopId: v.nullable(v.string()),
      sharedStopName: v.nullable(v.string()),
      lat: v.number(),
      lon: v.number(),
      notes: v.string(),
      passingTime: timeSchema,
      arrivalTime: v.nullable(timeSchema),
      departureTime: v.nullable(timeSchema),
      distFromPrevM: v.number(),
      timeFromPrevS: v.number(),
      boardingCount: v.nullable(v.number()),
      alightingCount: v.nullable(v.number()),
    })
  ),
});
