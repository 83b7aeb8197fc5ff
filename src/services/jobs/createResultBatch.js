import { routesByIdAtom } from '../../state/selectors.js';

const ROUTES_PER_BATCHED_ATTEMPT = 50;
const MAX_FLUSH_DELAY_MS = 5000;

/**
 * Groups the attempts of one worker, and stores their results together. Publishing a change takes
 * time in proportion to the number of routes, so the batch size grows with that number, which keeps
 * the cost of a backlog linear. `onEnd(hasSuccess)` is called when a batch's attempts have ended.
 */
export function createResultBatch({ store, records, clock }, onEnd) {
  const attempts = [];
  const results = [];
  let cancelTimer = null;
  let isStopped = false;

  async function storeResults(entries) {
    try {
      const routes = await records.updateRecords(entries.map(({ edit }) => edit));
      entries.forEach(({ resolve }, index) => resolve(routes[index]));
    } catch (error) {
      // One failing result, such as that of a deleted route, must not fail the others.
      if (entries.length === 1) entries[0].reject(error);
      else for (const entry of entries) await storeResults([entry]);
    }
  }

  async function flushBatch() {
    cancelTimer?.();
    cancelTimer = null;
    if (results.length > 0) storeResults(results.splice(0));
    onEnd((await Promise.all(attempts.splice(0))).includes(true));
  }

  return {
    /** `attempt` is a promise of whether a job succeeds. */
    addAttempt: (attempt) => attempts.push(attempt),

    /** Queues an update of a route, and settles as routes.updateRoute does. */
    addResult: (id, update, tracksById) =>
      new Promise((resolve, reject) => {
        results.push({ edit: { type: 'ROUTE', id, update, tracksById }, resolve, reject });
        if (isStopped) flushBatch();
      }),

    /** Flushes now, unless the batch has room and the next attempt starts within its time limit. */
    scheduleFlush(nextAttemptDelayMs) {
      if (attempts.length + results.length === 0) return;
      const isFull = attempts.length * ROUTES_PER_BATCHED_ATTEMPT >= store.get(routesByIdAtom).size;
      if (isFull || nextAttemptDelayMs >= MAX_FLUSH_DELAY_MS) flushBatch();
      else cancelTimer ??= clock.schedule(flushBatch, MAX_FLUSH_DELAY_MS);
    },

    stop() {
      isStopped = true;
      flushBatch();
    },
  };
}
