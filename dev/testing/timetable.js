// Access to operators and the running scheduling stand-in, for tests and benchmarks.
import { createEmulatorUser, getAdminServices } from './emulators.js';
import { encodeTrack } from '../../core/track/trackCodec.js';
import { setTimetableAccount } from '../../functions/src/users/timetableAccount.js';
import { getLocalUrl } from '../ports.js';

/** Creates an operator, like createEmulatorUser, whose timetable account id is its userId. */
export async function createOperator(label = 'Sample Transit') {
  const user = await createEmulatorUser();
  await setTimetableAccount(getAdminServices().firestore, user.userId, { id: user.userId, label });
  return user;
}

/** Returns a body for uploadRoute, without userId. */
export const createUploadRequest = (record, track) => ({
  record,
  sharedStopFields: record.stops.map(({ seq, name }) => ({
    name,
    sharedStopId: `S${seq}`,
    sharedStopName: name,
  })),
  contentHash: record.revisionIds[0],
  encodedTrack: encodeTrack(track),
});

export async function listTimetableRoutes({ userId }, baseUrl = getLocalUrl('scheduler')) {
  return (await fetch(`${baseUrl}/routes?accountId=${userId}`)).json();
}

/** Makes the stand-in answer the operator's uploads with `status`; 200 accepts them again. */
export function setSchedulerStatus({ userId }, status) {
  return fetch(`${getLocalUrl('scheduler')}/availability`, {
    method: 'POST',
    body: new URLSearchParams({ accountId: userId, status }),
    redirect: 'manual',
  });
}
