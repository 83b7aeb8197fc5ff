// The stop fields that a user enters. Every field is optional: an edit holds only what changed.
import * as v from 'valibot';

import { AppError } from '../AppError.js';
import { MAX_NOTES_LENGTH, MAX_PASSENGER_COUNT, MAX_STOP_NAME_LENGTH } from '../limits.js';

const createTextSchema = (maxLength) =>
  v.pipe(v.string(), v.trim(), v.maxLength(maxLength, `Use ${maxLength} characters or fewer.`));
const createAngleSchema = (maxDeg) => v.pipe(v.number(), v.minValue(-maxDeg), v.maxValue(maxDeg));
const countSchema = v.message(
  v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PASSENGER_COUNT))),
  `Enter a whole number from 0 to ${MAX_PASSENGER_COUNT}.`
);

const stopChangesSchema = v.partial(
  v.strictObject({
    // An empty name restores the automatic one.
    manualName: v.nullable(
      v.pipe(
        createTextSchema(MAX_STOP_NAME_LENGTH),
        v.transform((name) => name.replace(/\s+/g, ' ') || null)
      )
    ),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    passingTime: v.pipe(v.number(), v.safeInteger()),
    lat: createAngleSchema(90),
    lon: createAngleSchema(180),
    positionSource: v.picklist(['DWELL', 'MANUAL']),
    boardingCount: countSchema,
    alightingCount: countSchema,
  })
);

/** Returns `changes` normalized. Throws AppError STOP_FIELD_INVALID with the user's `reason`. */
export function parseStopChanges(changes) {
  const { success, output, issues } = v.safeParse(stopChangesSchema, changes);
  if (success) return output;
  const [issue] = issues;
  const message = `changes.${v.getDotPath(issue)} is invalid: received ${issue.received}`;
  throw new AppError('STOP_FIELD_INVALID', message, { reason: issue.message });
}
