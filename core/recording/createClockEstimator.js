import { createLatencyMonitor, MIN_DELIVERY_COUNT } from './createLatencyMonitor.js';

const MAX_LATENCY_MS = 60000;
const WARM_UP_MS = 10000;

/**
 * Relates the receiver's clock to the phone's during one segment that began at `startedAt`.
 * Receiver time is fixTimestamp with clock steps removed; adding getOffsetMs() gives phone time.
 * `fitsTrack(fix, receiverTime)` tells a late fix from a misdated one, or returns null.
 */
export function createClockEstimator(startedAt, fitsTrack) {
  let offsetMs = Infinity;
  // A lower offset would date a fix that is known not to be cached before startedAt.
  let minOffsetMs = -Infinity;
  let stepMs = 0;
  let warmUp = null;
  const latencyMonitor = createLatencyMonitor();

  function updateWarmUp(newestTime, receivedAt) {
    warmUp ??= { startTime: receivedAt, newestTime: -Infinity, deliveryCount: 0 };
    if (newestTime <= warmUp.newestTime) return;
    warmUp.newestTime = newestTime;
    warmUp.deliveryCount++;
    if (warmUp.deliveryCount >= MIN_DELIVERY_COUNT && receivedAt - warmUp.startTime >= WARM_UP_MS) {
      minOffsetMs = startedAt - newestTime;
    }
  }

  /**
   * Updates the offset from one non-empty delivery. Returns the receiver time of each of
   * `fixes`; the caller drops those whose phone time is outside [startedAt, receivedAt].
   */
  function convertTimestamps(fixes, receivedAt) {
    const times = fixes.map(({ fixTimestamp }) => Math.round(fixTimestamp) + stepMs);
    let newestTime = -Infinity;
    let newestPossibleTime = -Infinity;
    for (const time of times) {
      newestTime = Math.max(newestTime, time);
      if (receivedAt - time >= minOffsetMs) newestPossibleTime = Math.max(newestPossibleTime, time);
    }
    offsetMs = Math.min(offsetMs, receivedAt - newestPossibleTime);

    const isPlausible =
      fitsTrack(fixes[times.indexOf(newestTime)], newestTime) ??
      newestPossibleTime + offsetMs >= Math.max(startedAt, receivedAt - MAX_LATENCY_MS);
    if (isPlausible) {
      latencyMonitor.resetLatency();
      if (minOffsetMs === -Infinity) updateWarmUp(newestTime, receivedAt);
      return times;
    }
    const latencyMs = receivedAt - newestTime - offsetMs;
    if (!latencyMonitor.confirmLatency(latencyMs, receivedAt)) return times;
    stepMs += latencyMs;
    return times.map((time) => time + latencyMs);
  }

  return { convertTimestamps, getOffsetMs: () => offsetMs };
}
