import { compact } from 'es-toolkit';

import { formatCount } from '../text/formatQuantity.js';

/** Returns the uploadedContentHash for a computeContentHash and a computeSharedStopHash. */
export const joinUploadHashes = (contentHash, sharedStopHash) => `${contentHash}-${sharedStopHash}`;

/**
 * Returns whether the timetable account `timetableAccountId` holds `route` as it is now.
 * `sharedStopHash` is undefined until the network is built; the shared stops then count as unchanged.
 */
export function isUploadCurrent(route, timetableAccountId, sharedStopHash) {
  const { uploadedContentHash: hash, uploadedAccountId, local } = route;
  if (hash === null || uploadedAccountId !== timetableAccountId) return false;
  return sharedStopHash === undefined
    ? hash.startsWith(joinUploadHashes(local.contentHash, ''))
    : hash === joinUploadHashes(local.contentHash, sharedStopHash);
}

/** Unfinished routes, tombstones and unresolved conflict copies are never sent. */
export const isUploadable = (record) =>
  record.state === 'FINISHED' && record.conflictOfRouteId === null;

/**
 * Returns how many of `records` would be sent if the account `userId` were linked. Without
 * `timetableAccountId`, each is assumed to go where it went before.
 */
export function countUploads(records, userId, timetableAccountId) {
  return records.filter(
    (record) =>
      record.local.ownerId === userId &&
      isUploadable(record) &&
      !isUploadCurrent(record, timetableAccountId ?? record.uploadedAccountId)
  ).length;
}

/** Returns "No uploads pending", or for example "2 uploads pending · 1 upload failed". */
export function summarizeUploadJobs(jobs) {
  const failedCount = jobs.filter((job) => job.nextAttemptAt === null).length;
  const pendingCount = jobs.length - failedCount;
  const parts = compact([
    pendingCount && `${formatCount(pendingCount, 'upload')} pending`,
    failedCount && `${formatCount(failedCount, 'upload')} failed`,
  ]);
  return parts.join(' · ') || 'No uploads pending';
}

/**
 * Returns NOT_LINKED, PENDING, UPLOADED or FAILED, or BLOCKED for an unresolved conflict copy.
 * `job` is the route's outstanding upload job and `link` the timetable link; each may be null.
 */
export function getUploadStatus(route, { job, link, sharedStopHash }) {
  if (job) return job.nextAttemptAt === null ? 'FAILED' : 'PENDING';
  const isLinked = route.local.ownerId === link?.userId;
  const timetableAccountId = isLinked ? link.timetableAccountId : route.uploadedAccountId;
  if (isUploadCurrent(route, timetableAccountId, sharedStopHash)) return 'UPLOADED';
  if (!isLinked) return 'NOT_LINKED';
  return route.conflictOfRouteId === null ? 'PENDING' : 'BLOCKED';
}
