import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

const FLUSH_INTERVAL_MS = 4000;
const MAX_UNWRITTEN_FIX_COUNT = 4;

/**
 * Decides when `writeChanges()` stores what a recording holds only in memory. A failed write sets
 * the write error, calls `onErrorChange()` and is retried.
 */
export function createFlushScheduler(clock, { writeChanges, onErrorChange }) {
  const mutex = new Mutex();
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
    cancelTimer ??= clock.schedule(attemptFlush, FLUSH_INTERVAL_MS);
  }

  /** Stores everything that is pending. Rejects if the store refuses. */
  function flushChanges() {
    cancelTimer?.();
    cancelTimer = null;
    unwrittenFixCount = 0;
    lastFlushTime = clock.now();
    return mutex.runExclusive(async () => {
      if (isClosed) return;
      try {
        await writeChanges();
        setWriteError(null);
      } catch (error) {
        setWriteError(error);
        scheduleFlush();
        throw error;
      }
    });
  }

  const attemptFlush = () => flushChanges().catch(noop);

  return {
    flushChanges,
    attemptFlush,
    getWriteError: () => writeError,

    /** Counts delivered fixes and flushes if that is due, since background timers may not run. */
    async flushIfDue(fixCount) {
      unwrittenFixCount += fixCount;
      const isDue =
        unwrittenFixCount >= MAX_UNWRITTEN_FIX_COUNT ||
        clock.now() - lastFlushTime >= FLUSH_INTERVAL_MS;
      if (isDue) await attemptFlush();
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
