import * as v from 'valibot';

import { createUploadPayload } from './createUploadPayload.js';
import { reserveVersion } from './reserveVersion.js';
import { liveRecordSchema } from '../../../core/sync/recordSchema.js';
import { uploadResultEntries } from '../../../core/timetable/uploadResult.js';
import { HttpError } from '../http/HttpError.js';

export const uploadRequestSchema = v.object({
  userId: v.string(),
  record: liveRecordSchema,
  contentHash: v.unwrap(uploadResultEntries.uploadedContentHash),
  encodedTrack: v.string(),
});

/**
 * Sends a route to the caller's timetable account. Returns { remoteId, version, timetableAccount }:
 * the scheduling service holds the request's content, or that of a greater version.
 */
export async function handleUploadRequest({ uploadStore, scheduler, getTime }, caller, body) {
  const { userId, record, contentHash, encodedTrack } = body;
  const { timetableAccount } = caller;
  // The device may have switched accounts after it built the request.
  if (userId !== caller.userId) {
    throw new HttpError(403, 'USER_MISMATCH', 'userId must equal the uid of the ID token');
  }
  const payload = createUploadPayload(record, encodedTrack);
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
