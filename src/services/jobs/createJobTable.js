import { noop } from 'es-toolkit';
import FlatQueue from 'flatqueue';

import { getJobId } from '../../state/jobAtoms.js';
import { removeJob, writeJob } from '../../storage/jobStorage.js';

const INITIAL_HISTORY = { attemptCount: 0, nextAttemptAt: 0, lastError: null };

/** Holds the outstanding jobs of one `kind` in the order of execution, and stores their failures. */
export function createJobTable(keyValueStore, kind) {
  const jobsByRouteId = new Map();
  // An entry stays in the heap after its job is replaced, and is dropped when it reaches the top.
  const heap = new FlatQueue();
  const activeRouteIds = new Set();
  let insertionCount = 0;

  function insertJob(job) {
    jobsByRouteId.set(job.routeId, job);
    if (job.nextAttemptAt === null) return;
    // Among jobs without a backoff the newest runs first, so a backlog delays no recording.
    heap.push(job, job.nextAttemptAt === 0 ? -++insertionCount : job.nextAttemptAt);
  }

  /** Does nothing if the input of `job` has changed. A failed write only loses the backoff. */
  function updateJob(job, changes) {
    if (jobsByRouteId.get(job.routeId)?.inputKey !== job.inputKey) return;
    const updatedJob = { ...job, ...changes };
    insertJob(updatedJob);
    (updatedJob.lastError ? writeJob : removeJob)(keyValueStore, updatedJob).catch(noop);
  }

  const isWaiting = (job) =>
    jobsByRouteId.get(job.routeId) === job && !activeRouteIds.has(job.routeId);

  return {
    insertJob,
    updateJob,
    resetJob: (job) => updateJob(job, INITIAL_HISTORY),
    getJob: (routeId) => jobsByRouteId.get(routeId),
    listJobs: () => [...jobsByRouteId.values()],

    /** Creates, replaces or, for a null `inputKey`, ends a route's job. Returns whether it did. */
    setInputKey(routeId, inputKey) {
      const previousJob = jobsByRouteId.get(routeId);
      if (inputKey === (previousJob?.inputKey ?? null)) return false;
      if (previousJob?.lastError) removeJob(keyValueStore, previousJob).catch(noop);
      if (inputKey === null) jobsByRouteId.delete(routeId);
      else insertJob({ id: getJobId(kind, routeId), kind, routeId, inputKey, ...INITIAL_HISTORY });
      return true;
    },

    /** Returns the job that is due first, of the routes that have no active job. */
    peekJob() {
      while (heap.length > 0 && !isWaiting(heap.peek())) heap.pop();
      return heap.peek();
    },

    activateJob: ({ routeId }) => activeRouteIds.add(routeId),

    deactivateJob({ routeId }) {
      activeRouteIds.delete(routeId);
      if (jobsByRouteId.has(routeId)) insertJob(jobsByRouteId.get(routeId));
    },
  };
}
