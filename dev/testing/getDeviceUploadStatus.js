import { getUploadStatus } from '../../core/accounts/uploadStatus.js';
import { timetableLinkAtom } from '../../src/state/accountAtoms.js';
import { getJobId, jobsAtom } from '../../src/state/jobAtoms.js';

/** Returns the status that the upload badge of `routeId` shows on a test device. */
export function getDeviceUploadStatus({ store, routes }, routeId) {
  const job = store.get(jobsAtom).get(getJobId('UPLOAD', routeId));
  return getUploadStatus(routes.getRoute(routeId), job, store.get(timetableLinkAtom));
}
