import { createUploadPayload } from './createUploadPayload.js';
import { isSuperseded, summarizeRevision } from './uploadOrder.js';
import { assertNotDeleted } from '../accounts/accountDeletion.js';
import { getUserReference } from '../accounts/userDocuments.js';

// Lower than every reserved version, so the scheduling service never prefers it.
const SUPERSEDED_VERSION = 0;

/**
 * Sends a route to the scheduling service, unless a newer revision is there, and returns its
 * remoteId. A version is reserved first, so that the service can order requests that overlap.
 */
export async function deliverRoute({ firestore, scheduler }, caller, { record, encodedTrack }) {
  const { userId, timetableAccountId } = caller;
  const payload = createUploadPayload(record, encodedTrack);
  const revision = summarizeRevision(record);
  const reference = getUserReference(firestore, userId).collection('uploads').doc(record.id);

  const reservation = await firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(firestore, transaction, userId);
    const upload = (await transaction.get(reference)).data();
    const remoteId = upload?.timetableAccountId === timetableAccountId ? upload.remoteId : null;
    if (upload && isSuperseded(revision, upload)) return { version: SUPERSEDED_VERSION, remoteId };
    const version = Math.max(Date.now(), (upload?.version ?? 0) + 1);
    transaction.set(reference, { ...revision, version, timetableAccountId, remoteId });
    return { version, remoteId };
  });

  const { version } = reservation;
  if (version === SUPERSEDED_VERSION && reservation.remoteId) return reservation.remoteId;
  const remoteId = await scheduler.putRoute(timetableAccountId, record.id, { version, ...payload });
  if (remoteId !== reservation.remoteId) await reference.update({ timetableAccountId, remoteId });
  return remoteId;
}
