import { minBy } from 'es-toolkit';

export const DEFAULT_START_TIME = Date.UTC(2027, 0, 7, 7, 42);

/** Resolves once every promise chain that does no real I/O has settled. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** A clock adapter that moves only when `advance` or `setTime` is called. */
export function createFakeClock(startTime = DEFAULT_START_TIME) {
  const timers = new Set();
  let time = startTime;
  return {
    now: () => time,

    schedule(callback, delayMs) {
      const timer = { callback, dueTime: time + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Sets the time without running timers. */
    setTime(newTime) {
      time = newTime;
    },

    /** Moves forward by `durationMs`, running due timers in order. */
    async advance(durationMs = 0) {
      const endTime = time + durationMs;
      for (;;) {
        await flushPromises();
        const timer = minBy([...timers], ({ dueTime }) => dueTime);
        if (!timer || timer.dueTime > endTime) break;
        timers.delete(timer);
        time = Math.max(time, timer.dueTime);
        timer.callback();
      }
      time = endTime;
    },
  };
}
