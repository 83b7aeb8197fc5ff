import { compact } from 'es-toolkit';

import { formatCount } from '../text/formatQuantity.js';

export const isUploadCurrent = (route) =>
  route.uploadedContentHash !== null && route.uploadedContentHash === route.local.contentHash;

/** Unfinished routes, tombstones and unresolved conflict copies are never sent. */
export const isUploadable = (record) =>
  record.state === 'FINISHED' && record.conflictOfRouteId === null;

/** Returns how many of `records` would be sent if the account `userId` were linked. */
export function countUploads(records, userId) {
  return records.filter(
    (record) => record.local.ownerId === userId && isUploadable(record) && !isUploadCurrent(record)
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
 * `job` is the route's outstanding upload job, or null.
 */
export function getUploadStatus(route, job, isLinked) {
  if (job) return job.nextAttemptAt === null ? 'FAILED' : 'PENDING';
  if (isUploadCurrent(route)) return 'UPLOADED';
  if (!isLinked) return 'NOT_LINKED';
  return route.conflictOfRouteId === null ? 'PENDING' : 'BLOCKED';
}
