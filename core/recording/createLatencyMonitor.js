export const MIN_DELIVERY_COUNT = 3;
export const LATENCY_TOLERANCE_MS = 1500;
const CONFIRMATION_MS = 4000;

/**
 * Tells a clock step from a late delivery. A step changes the latency of every later delivery
 * equally, whereas the latency of late deliveries varies.
 */
export function createLatencyMonitor() {
  let candidate = null;
  return {
    /** Returns whether enough consecutive deliveries, over enough time, have had `latencyMs`. */
    confirmLatency(latencyMs, receivedAt) {
      if (!candidate || Math.abs(latencyMs - candidate.latencyMs) > LATENCY_TOLERANCE_MS) {
        candidate = { latencyMs, startTime: receivedAt, deliveryCount: 0 };
      }
      return (
        ++candidate.deliveryCount >= MIN_DELIVERY_COUNT &&
        receivedAt - candidate.startTime >= CONFIRMATION_MS
      );
    },

    resetLatency() {
      candidate = null;
    },
  };
}
