// The stop fields that a user enters. Every field is optional: an edit holds only what changed.
import * as v from 'valibot';

import { AppError } from '../AppError.js';
import { MAX_NOTES_LENGTH, MAX_PASSENGER_COUNT, MAX_STOP_NAME_LENGTH } from '../limits.js';
import { latSchema, lonSchema, passengerCountSchema } from '../schemas.js';
import { collapseWhitespace } from '../text/plainText.js';

export const createTypedTextSchema = (maxLength) =>
  v.pipe(v.string(), v.trim(), v.maxLength(maxLength, `Use ${maxLength} characters or fewer.`));

const countSchema = v.message(
  v.nullable(passengerCountSchema),
  `Enter a whole number from 0 to ${MAX_PASSENGER_COUNT}.`
);

export const stopChangesSchema = v.partial(
  v.strictObject({
    // An empty name restores the automatic one.
    manualName: v.nullable(
      v.pipe(
        createTypedTextSchema(MAX_STOP_NAME_LENGTH),
        v.transform((name) => collapseWhitespace(name) || null)
      )
    ),
    notes: createTypedTextSchema(MAX_NOTES_LENGTH),
    passingTime: v.pipe(v.number(), v.safeInteger()),
    lat: latSchema,
    lon: lonSchema,
    positionSource: v.picklist(['DWELL', 'MANUAL']),
    boardingCount: countSchema,
    alightingCount: countSchema,
  })
);

/** Returns `changes` normalized. Throws AppError STOP_FIELD_INVALID with the user's `reason`. */
export function parseStopChanges(changes, schema = stopChangesSchema) {
  const { success, output, issues } = v.safeParse(schema, changes);
  if (success) return output;
  const [issue] = issues;
  const message = `changes.${v.getDotPath(issue)} is invalid: received ${issue.received}`;
  throw new AppError('STOP_FIELD_INVALID', message, { reason: issue.message });
}
