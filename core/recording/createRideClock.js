// A jump is a long interval between two readings of the phone's clock: idle time or a clock step.
import { clamp, maxBy } from 'es-toolkit';

import { createLatencyMonitor, LATENCY_TOLERANCE_MS } from './createLatencyMonitor.js';

const MIN_STEP_MS = 3000;
// The latency of batched deliveries varies by this much without any step.
const MIN_BATCHED_STEP_MS = 8000;
const MAX_INTERVAL_RATIO = 2;
const MAX_READING_INTERVAL_MS = 60000;
const REVERSAL_TOLERANCE_RATIO = 0.05;

/**
 * The clock of one ride: the phone's clock, `getPhoneTime()`, without the steps that it makes from
 * `minTime` on. A forward step is recognized only some seconds later. Then `onStep(time, stepMs)`
 * is called: every reading from `time` on was `stepMs` too late.
 */
export function createRideClock(getPhoneTime, minTime, onStep) {
  const latencyMonitor = createLatencyMonitor();
  let lastTime = minTime;
  let correctionMs = 0;
  /** { endTime, durationMs } of the jumps that may be steps. */
  let jumps = [];
  /** { time, latencyMs, intervalMs } of the last delivery whose latency was confirmed. */
  let reference = null;
  let lastFixTimestamp = NaN;
  let wasSetBack = false;
  /** { endTime, stepMs } of the last forward step, while it may prove to be a delay instead. */
  let forwardStep = null;

  function removeStep({ endTime }, stepMs) {
    jumps = [];
    lastTime -= stepMs;
    onStep(endTime, stepMs);
  }

  /** Handles a reading that is `deltaMs` before the last one. */
  function handleSetBack(deltaMs) {
    const toleranceMs = Math.max(MIN_STEP_MS, REVERSAL_TOLERANCE_RATIO * deltaMs);
    const reversedJump = jumps.findLast(
      ({ durationMs }) => deltaMs >= MIN_STEP_MS && Math.abs(durationMs - deltaMs) <= toleranceMs
    );
    forwardStep = null;
    if (reversedJump) {
      // Each of the two intervals also holds some real time.
      removeStep(
        reversedJump,
        Math.min(reversedJump.durationMs, Math.round((reversedJump.durationMs + deltaMs) / 2))
      );
    } else {
      wasSetBack = true;
    }
  }

  function readTime() {
    const phoneTime = Math.round(getPhoneTime());
    const intervalMs = phoneTime + correctionMs - lastTime;
    if (intervalMs < 0) handleSetBack(-intervalMs);
    correctionMs = Math.max(correctionMs, lastTime - phoneTime);
    lastTime = phoneTime + correctionMs;
    if (intervalMs >= MIN_STEP_MS) jumps.push({ endTime: lastTime, durationMs: intervalMs });
    return lastTime;
  }

  /** Returns the jump that explains why deliveries are `stepMs` later than the reference, if any. */
  function findStepJump(stepMs, intervalMs) {
    // A phone that starts to batch its fixes may also start to deliver them late.
    if (!(intervalMs <= MAX_INTERVAL_RATIO * reference.intervalMs)) return null;
    if (stepMs < clamp(intervalMs, MIN_STEP_MS, MIN_BATCHED_STEP_MS)) return null;
    const jump = maxBy(
      jumps.filter(({ endTime }) => endTime > reference.time),
      ({ durationMs }) => durationMs
    );
    return jump?.durationMs >= stepMs - LATENCY_TOLERANCE_MS ? jump : null;
  }

  /** Like readTime, but first checks the phone's clock against the `fixes` that have just arrived. */
  function readDeliveryTime(fixes) {
    readTime();
    const fixTimestamp = fixes.reduce(
      (max, fix) => (fix.fixTimestamp > max ? fix.fixTimestamp : max),
      -Infinity
    );
    if (!Number.isFinite(fixTimestamp)) return lastTime;
    const intervalMs = fixTimestamp - lastFixTimestamp;
    lastFixTimestamp = fixTimestamp;
    const excessMs = reference ? Math.round(lastTime - fixTimestamp - reference.latencyMs) : 0;
    if (wasSetBack && excessMs < 0 && excessMs >= -MAX_READING_INTERVAL_MS) {
      // Continuing from the last reading lost the time between that reading and the next.
      correctionMs -= excessMs;
      lastTime -= excessMs;
    }
    wasSetBack = false;
    if (Math.abs(excessMs + forwardStep?.stepMs) <= LATENCY_TOLERANCE_MS) {
      correctionMs += forwardStep.stepMs;
      removeStep(forwardStep, -forwardStep.stepMs);
      forwardStep = null;
    }
    if (!latencyMonitor.confirmLatency(lastTime - fixTimestamp, lastTime)) return lastTime;

    const jump = reference && findStepJump(excessMs, intervalMs);
    if (jump) {
      const stepMs = Math.min(excessMs, jump.durationMs);
      correctionMs -= stepMs;
      removeStep(jump, stepMs);
      forwardStep = { endTime: jump.endTime - stepMs, stepMs };
    }
    reference = { time: lastTime, latencyMs: lastTime - fixTimestamp, intervalMs };
    jumps = jumps.filter(({ endTime }) => lastTime - endTime <= MAX_READING_INTERVAL_MS);
    return lastTime;
  }

  return {
    readTime,
    readDeliveryTime,

    /** Makes the readings so far final, as when one has become the boundary of a segment. */
    commitReadings() {
      jumps = [];
      reference = null;
      forwardStep = null;
    },
  };
}
