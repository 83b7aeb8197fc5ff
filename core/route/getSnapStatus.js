/** Returns NONE, PENDING, DONE or FAILED for `route` and its SNAP job, which may be absent. */
export function getSnapStatus(route, job) {
  if (route.snappedTrackId !== null) return 'DONE';
  if (!job || job.lastError?.code === 'NO_ROAD_DATA') return 'NONE';
  return job.nextAttemptAt === null ? 'FAILED' : 'PENDING';
}
