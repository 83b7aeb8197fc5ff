// Every other error is a failure, whether or not the job is retried.
const STATUS_BY_ERROR_CODE = {
  NETWORK_UNAVAILABLE: 'PENDING',
  TRACK_MISSING: 'PENDING',
  NO_ROAD_DATA: 'NONE',
};

/** Returns NONE, PENDING, DONE or FAILED for `route` and its SNAP job, which may be absent. */
export function getSnapStatus(route, job) {
  if (route.snappedTrackId !== null) return 'DONE';
  if (!job) return 'NONE';
  return job.lastError ? (STATUS_BY_ERROR_CODE[job.lastError.code] ?? 'FAILED') : 'PENDING';
}
