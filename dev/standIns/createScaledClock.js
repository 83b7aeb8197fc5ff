/** A clock adapter that starts `initialSkewMs` ahead of real time and can run fast or jump. */
export function createScaledClock(initialSkewMs) {
  const timers = new Set();
  let rate = 1;
  let realAnchor = Date.now();
  let scaledAnchor = realAnchor + initialSkewMs;

  const now = () => Math.round(scaledAnchor + (Date.now() - realAnchor) * rate);

  function startTimer(timer) {
    clearTimeout(timer.handle);
    const remainingMs = timer.dueTime - now();
    if (remainingMs > 0 && rate === 0) return;
    const runTimer = () => {
      timers.delete(timer);
      timer.callback();
    };
    timer.handle = setTimeout(runTimer, remainingMs > 0 ? remainingMs / rate : 0);
  }

  function setAnchor(time, newRate) {
    realAnchor = Date.now();
    scaledAnchor = time;
    rate = newRate;
    timers.forEach(startTimer);
  }

  return {
    now,
    schedule(callback, delayMs) {
      const timer = { callback, dueTime: now() + delayMs };
      timers.add(timer);
      startTimer(timer);
      return () => {
        clearTimeout(timer.handle);
        timers.delete(timer);
      };
    },
    setRate: (newRate) => setAnchor(now(), newRate),
    advance: (durationMs) => setAnchor(now() + durationMs, rate),
  };
}
