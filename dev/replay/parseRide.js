import * as v from 'valibot';

import { AppError } from '../../core/AppError.js';
import { RESOLUTIONS, routeFieldsSchema } from '../../core/route/routeFields.js';
import { createRangeSchema, utcOffsetSchema } from '../../core/schemas.js';

const receivedAt = createRangeSchema(0, Date.UTC(9999, 0));
const fixValue = v.nullish(v.number(), null);

const eventSchema = v.variant('type', [
  v.object({
    type: v.literal('fix'),
    receivedAt,
    fixTimestamp: fixValue,
    lat: fixValue,
    lon: fixValue,
    accuracyM: fixValue,
    speedMps: fixValue,
    headingDeg: fixValue,
    altitudeM: fixValue,
  }),
  v.object({
    type: v.literal('addStop'),
    receivedAt,
    name: v.nullish(v.string()),
    notes: v.nullish(v.string()),
  }),
  v.object({ type: v.picklist(['start', 'pause', 'resume', 'finish']), receivedAt }),
]);

const rideSchema = v.pipe(
  v.string(),
  // Also removes a byte order mark.
  v.trim(),
  v.parseJson(),
  v.object({
    name: routeFieldsSchema.entries.name,
    resolution: v.optional(v.picklist(RESOLUTIONS), 'MEDIUM'),
    utcOffsetMinutes: v.optional(utcOffsetSchema, 0),
    events: v.pipe(
      v.array(eventSchema),
      v.check(
        (events) => events.filter(({ type }) => type === 'start').length === 1,
        'Expected exactly one start event'
      )
    ),
  })
);

/** Returns the ride in the JSON `text`. One without a finish event finishes at its last event. */
export function parseRide(text) {
  const { output: ride, issues } = v.safeParse(rideSchema, text, { abortEarly: true });
  if (issues) {
    const reason = [v.getDotPath(issues[0]), issues[0].message].filter(Boolean).join(': ');
    throw new AppError('RIDE_INVALID', reason);
  }
  if (!ride.events.some(({ type }) => type === 'finish')) {
    ride.events.push({ type: 'finish', receivedAt: ride.events.at(-1).receivedAt });
  }
  return ride;
}
