import * as v from 'valibot';

import {
  createListSchema,
  createTextSchema,
  idSchema,
  uniqueIdsCheck,
} from '../../../core/schemas.js';
import {
  MAX_PUSH_RECORD_COUNT,
  MAX_REQUEST_TRACK_COUNT,
  PROTOCOL_VERSION,
} from '../../../core/sync/protocol.js';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const currentRequestSchema = v.object({
  protocolVersion: countSchema,
  userId: v.string(),
  cursor: countSchema,
  historyId: v.nullable(createTextSchema(64)),
  // The handler validates each record separately, so that an invalid one blocks no other.
  records: v.pipe(
    createListSchema(v.looseObject({ id: idSchema }), MAX_PUSH_RECORD_COUNT),
    uniqueIdsCheck
  ),
  tracks: createListSchema(v.object({ id: idSchema, data: v.string() }), MAX_REQUEST_TRACK_COUNT),
  requestedTrackIds: createListSchema(idSchema, MAX_REQUEST_TRACK_COUNT),
});

/** A request of another protocol version passes, for the handler to refuse by its version. */
export const syncRequestSchema = v.lazy((body) =>
  body?.protocolVersion === PROTOCOL_VERSION
    ? currentRequestSchema
    : v.pick(currentRequestSchema, ['protocolVersion'])
);
