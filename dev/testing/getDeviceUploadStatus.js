import { getUploadStatus } from '../../core/accounts/uploadStatus.js';
import { timetableLinkAtom } from '../../src/state/accountAtoms.js';
import { getJobId, jobsAtom } from '../../src/state/jobAtoms.js';
import { sharedStopHashesAtom } from '../../src/state/uploadAtoms.js';

/** Returns the status that the upload badge of `routeId` shows on a test device. */
export function getDeviceUploadStatus({ store, routes }, routeId) {
  return getUploadStatus(routes.getRoute(routeId), {
    job: store.get(jobsAtom).get(getJobId('UPLOAD', routeId)),
    link: store.get(timetableLinkAtom),
    sharedStopHash: store.get(sharedStopHashesAtom).get(routeId),
  });
}
