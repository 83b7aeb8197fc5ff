import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

const FLUSH_INTERVAL_MS = 4000;
const MAX_UNWRITTEN_FIX_COUNT = 4;

const applyUpdates = (route, updates) =>
  updates.reduce((updatedRoute, update) => update(updatedRoute), route);

/**
 * Holds a recording's changes until they are stored. A failed write keeps them, sets the write
 * error and is retried. `writeTrack()` stores the waypoints; `onErrorChange()` reports the error.
 */
export function createWriteBuffer({ routes, clock }, { routeId, writeTrack, onErrorChange }) {
  const mutex = new Mutex();
  const routeUpdates = [];
  let writeError = null;
  let unwrittenFixCount = 0;
  let lastFlushTime = -Infinity;
  let cancelTimer = null;
  let isClosed = false;

  function setWriteError(error) {
    if (error === writeError) return;
    writeError = error;
    onErrorChange();
  }

  function scheduleFlush() {
    cancelTimer ??= clock.schedule(() => flush().catch(noop), FLUSH_INTERVAL_MS);
  }

  async function writeRouteUpdates() {
    const updates = [...routeUpdates];
    if (updates.length === 0) return;
    await routes.updateRoute(routeId, (route) => applyUpdates(route, updates));
    routeUpdates.splice(0, updates.length);
  }

  const runWrite = (write) =>
    mutex.runExclusive(async () => {
      if (isClosed) return;
      try {
        await write();
      } catch (error) {
        setWriteError(error);
        scheduleFlush();
        throw error;
      }
    });

  /** Stores everything that is pending. Rejects if the store refuses. */
  function flush() {
    cancelTimer?.();
    cancelTimer = null;
    unwrittenFixCount = 0;
    lastFlushTime = clock.now();
    return runWrite(async () => {
      await writeRouteUpdates();
      await writeTrack();
      setWriteError(null);
    });
  }

  return {
    flush,
    flushRouteUpdates: () => runWrite(writeRouteUpdates),
    getWriteError: () => writeError,
    queueRouteUpdate: (update) => routeUpdates.push(update),

    /** Returns the route as it will be once the pending updates are stored. */
    getPendingRoute: () => applyUpdates(routes.getRoute(routeId), routeUpdates),

    /** Counts delivered fixes and flushes if that is due, since background timers may not run. */
    async flushIfDue(fixCount) {
      unwrittenFixCount += fixCount;
      const isDue =
        unwrittenFixCount >= MAX_UNWRITTEN_FIX_COUNT ||
        clock.now() - lastFlushTime >= FLUSH_INTERVAL_MS ||
        (routeUpdates.length > 0 && !writeError);
      if (isDue) await flush().catch(noop);
      else scheduleFlush();
    },

    /** Drops pending changes, and resolves once no write is in progress. */
    close() {
      isClosed = true;
      cancelTimer?.();
      return mutex.waitForUnlock();
    },
  };
}
