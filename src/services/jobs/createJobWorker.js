import { noop } from 'es-toolkit';

import { createJobTable } from './createJobTable.js';
import { createResultBatch } from './createResultBatch.js';
import { isOnlineAtom } from '../../state/atoms.js';
import { routesByIdAtom } from '../../state/selectors.js';

const UNREACHABLE_RETRY_DELAY_MS = 15000;
const RATE_LIMIT_DELAY_MS = 60000;

/** Runs the jobs of `jobKind`, one request at a time. `onChange` is called when jobs have changed. */
export function createJobWorker({ store, keyValueStore, records, clock }, jobKind, onChange) {
  const table = createJobTable(keyValueStore, jobKind.kind);
  const batch = createResultBatch({ store, records, clock }, handleBatchEnd);
  let cancelTimer = noop;
  let isStopped = false;
  let isBusy = false;
  let resumeTime = 0;
  let lastScheduleTime = Infinity;

  const getRetryDelayMs = (error, attemptCount) =>
    error.code === 'NETWORK_UNAVAILABLE'
      ? UNREACHABLE_RETRY_DELAY_MS
      : jobKind.getRetryDelayMs(error, attemptCount);

  function recordFailure(job, error) {
    // The limit would refuse every other job of this kind too, and is no failure of this one.
    if (error.code === 'RATE_LIMITED') {
      resumeTime = clock.now() + RATE_LIMIT_DELAY_MS;
      return;
    }
    const code = store.get(isOnlineAtom) ? (error.code ?? 'UNKNOWN') : 'NETWORK_UNAVAILABLE';
    const lastError = { code, details: error.details ?? {} };
    const attemptCount = job.attemptCount + (code === 'NETWORK_UNAVAILABLE' ? 0 : 1);
    const delayMs = getRetryDelayMs(lastError, attemptCount);
    const nextAttemptAt = delayMs === null ? null : clock.now() + delayMs;
    table.updateJob(job, { attemptCount, nextAttemptAt, lastError });
  }

  /** Resolves to whether `job` succeeded. Calls `onRequestEnd` once only storing is left. */
  async function attemptJob(job, onRequestEnd) {
    function saveResult(update, tracksById) {
      onRequestEnd();
      return batch.addResult(job.routeId, update, tracksById);
    }

    table.activateJob(job);
    try {
      await jobKind.runJob(store.get(routesByIdAtom).get(job.routeId), saveResult);
      return true;
    } catch (error) {
      if (!isStopped) recordFailure(job, error);
      return false;
    } finally {
      table.deactivateJob(job);
      onRequestEnd();
    }
  }

  async function runJob(job) {
    let attempt;
    isBusy = true;
    await new Promise((resolve) => (attempt = attemptJob(job, resolve)));
    isBusy = false;
    batch.addAttempt(attempt);
    scheduleJob();
  }

  function handleBatchEnd(hasSuccess) {
    if (isStopped) return;
    if (hasSuccess && jobKind.isRevivable) {
      for (const job of table.listJobs()) {
        if (job.nextAttemptAt === null && jobKind.isRevivable(job.lastError)) table.resetJob(job);
      }
    }
    onChange();
    scheduleJob();
  }

  /** Ends each wait at most one backoff from now, whatever the clock read when it began. */
  function limitDelays() {
    resumeTime = Math.min(resumeTime, clock.now() + RATE_LIMIT_DELAY_MS);
    for (const job of table.listJobs()) {
      const delayMs = job.lastError && getRetryDelayMs(job.lastError, job.attemptCount);
      if (delayMs !== null && (job.nextAttemptAt ?? Infinity) > clock.now() + delayMs) {
        table.updateJob(job, { nextAttemptAt: clock.now() + delayMs });
      }
    }
    onChange();
  }

  function scheduleJob() {
    cancelTimer();
    if (isStopped) return;
    const isClockSetBack = clock.now() < lastScheduleTime;
    lastScheduleTime = clock.now();
    if (isClockSetBack) limitDelays();
    if (isBusy) return;

    const job = store.get(isOnlineAtom) ? table.peekJob() : undefined;
    const delayMs = job ? Math.max(job.nextAttemptAt, resumeTime) - clock.now() : Infinity;
    if (job) cancelTimer = clock.schedule(() => runJob(job), Math.max(0, delayMs));
    batch.scheduleFlush(delayMs);
  }

  return {
    scheduleJob,
    listJobs: table.listJobs,
    restoreJob: table.insertJob,

    /** Makes the jobs of `routeIds` match the routes; returns whether any job changed. */
    reconcileJobs(routeIds) {
      const routesById = store.get(routesByIdAtom);
      let hasChanged = false;
      for (const routeId of routeIds) {
        const route = routesById.get(routeId);
        if (table.setInputKey(routeId, route ? jobKind.getInputKey(route) : null)) {
          hasChanged = true;
        }
      }
      return hasChanged;
    },

    resetJobs(routeIds) {
      for (const job of routeIds.map(table.getJob)) if (job) table.resetJob(job);
    },

    /** Ends the backoff of the jobs that could not reach the server. */
    resumeUnreachableJobs() {
      for (const job of table.listJobs()) {
        if (job.lastError?.code === 'NETWORK_UNAVAILABLE') {
          table.updateJob(job, { nextAttemptAt: 0 });
        }
      }
    },

    stop() {
      isStopped = true;
      cancelTimer();
      batch.stop();
    },
  };
}
