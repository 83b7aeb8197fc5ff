import * as v from 'valibot';

import { createUploadPayload } from './createUploadPayload.js';
import { reserveVersion } from './reserveVersion.js';
import { MAX_STOP_COUNT, MAX_STOP_NAME_LENGTH } from '../../../core/limits.js';
import { uploadResultEntries } from '../../../core/route/uploadResult.js';
import { createListSchema, createTextSchema, idSchema } from '../../../core/schemas.js';
import { liveRecordSchema } from '../../../core/sync/recordSchema.js';
import { HttpError } from '../http/HttpError.js';

const stopNameSchema = createTextSchema(MAX_STOP_NAME_LENGTH);
const sharedStopFieldsSchema = v.object({
  name: stopNameSchema,
  sharedStopId: v.nullable(idSchema),
  sharedStopName: v.nullable(stopNameSchema),
});

export const uploadRequestSchema = v.pipe(
  v.object({
    userId: v.string(),
    record: liveRecordSchema,
    sharedStopFields: createListSchema(sharedStopFieldsSchema, MAX_STOP_COUNT),
    contentHash: v.unwrap(uploadResultEntries.uploadedContentHash),
    encodedTrack: v.string(),
  }),
  v.check(
    ({ record, sharedStopFields }) => sharedStopFields.length === record.stops.length,
    'sharedStopFields must have one item per stop'
  )
);

/**
 * Sends a route to the caller's timetable account. Returns { remoteId, version, timetableAccount }:
 * the scheduling service holds the request's content, or that of a greater version.
 */
export async function handleUploadRequest({ uploadStore, scheduler, getTime }, caller, body) {
  const { userId, record, contentHash } = body;
  const { timetableAccount } = caller;
  // The device may have switched accounts after it built the request.
  if (userId !== caller.userId) {
    throw new HttpError(403, 'USER_MISMATCH', 'userId must equal the uid of the ID token');
  }
  const payload = createUploadPayload(body);
  const request = { record, contentHash, timetableAccountId: timetableAccount.id };
  const { timetableRouteId, version } = await uploadStore.runTransaction((transaction) =>
    reserveVersion(transaction, request, getTime())
  );
  const remoteId = await scheduler.putRoute(timetableAccount.id, timetableRouteId, {
    version,
    ...payload,
  });
  return { remoteId, version, timetableAccount };
}
