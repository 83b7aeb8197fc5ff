// Decides whether a fix is physically possible after those before it.
// A run is a sequence of mutually consistent fixes with no gap. A jump is an accepted edge that is
// much longer than the run's recent speed explains. An excursion is the fixes between a jump and
// the jump that reverses it, as a reflected signal causes. A freeze is a receiver repeating its
// last position with fresh times while the vehicle moves on.
import { computeAngleDifferenceDeg, computeBearingDeg, computeDistanceM } from '../geo/sphere.js';

export const MAX_SPEED_MPS = 60;
const MAX_ACCELERATION_MPS2 = 2;
const JUMP_MARGIN_M = 10;
const MAX_SPEED_GAIN_MPS = 10;
// Without a reported speed, a suspect run does not get the benefit of MAX_SPEED_MPS.
const ASSUMED_SPEEDS_MPS = { COLD_START: 15, FREEZE: 15 };
const MAX_SHORT_RUN_COUNT = 30;
const MIN_FROZEN_SPEED_MPS = 2;
const MAX_FROZEN_TRAVEL_M = 30;
const MIN_FAULT_DISTANCE_M = 100;
const MAX_FREEZE_SPEED_MPS = 30;
const MIN_GAP_MS = 5000;
const GAP_INTERVAL_RATIO = 3;
const MAX_EXCURSION_MS = 15000;
const MIN_RETURN_ANGLE_DEG = 90;

export const INITIAL_RUNS = { acceptedRun: null, rejectedRun: null, isAccepted: false };

function computeMaxTravelM(speedMps, intervalMs) {
  const intervalS = intervalMs / 1000;
  return Math.min(speedMps + (MAX_ACCELERATION_MPS2 * intervalS) / 2, MAX_SPEED_MPS) * intervalS;
}

function isReachable(from, to, unknownSpeedMps = MAX_SPEED_MPS) {
  const speedMps = Math.max(from.speedMps ?? 0, to.speedMps ?? 0) || unknownSpeedMps;
  const travelM = computeMaxTravelM(speedMps, to.recordedAt - from.recordedAt);
  return computeDistanceM(from, to) <= travelM + from.accuracyM + to.accuracyM + JUMP_MARGIN_M;
}

const repeatsPosition = ({ lastFix }, fix) => fix.lat === lastFix.lat && fix.lon === lastFix.lon;

const followsGap = (run, fix) =>
  fix.recordedAt - run.lastFix.recordedAt >
  Math.max(MIN_GAP_MS, GAP_INTERVAL_RATIO * run.intervalMs);

/** Returns whether `fix` still repeats a position that its own speed has left behind. */
const isFrozen = (run, fix) =>
  repeatsPosition(run, fix) &&
  fix.speedMps > MIN_FROZEN_SPEED_MPS &&
  (fix.speedMps * (fix.recordedAt - run.positionTime)) / 1000 > MAX_FROZEN_TRAVEL_M;

/** Returns whether `fix` is where the vehicle can have driven while `run` repeated its position. */
function endsFreeze(run, fix) {
  const maxDistanceM = (MAX_FREEZE_SPEED_MPS * (fix.recordedAt - run.positionTime)) / 1000;
  return (
    run.positionTime < run.lastFix.recordedAt && computeDistanceM(run.lastFix, fix) <= maxDistanceM
  );
}

/**
 * Returns why `run`, and not `fix`, may be wrong if the two conflict, or null:
 * - COLD_START: it is the first few fixes, and a gap follows them.
 * - FREEZE: it ends in repeats of one position.
 * - SHORT_RUN: it is a few fixes after a gap.
 */
function findSuspectedFault(run, fix) {
  if (computeDistanceM(run.lastFix, fix) < MIN_FAULT_DISTANCE_M) return null;
  const isShort = run.fixCount <= MAX_SHORT_RUN_COUNT;
  const intervalMs = fix.recordedAt - run.lastFix.recordedAt;
  const isAfterGap = run.fixCount === 1 ? intervalMs > MIN_GAP_MS : followsGap(run, fix);
  if (isShort && run.isFirst && isAfterGap) return 'COLD_START';
  if (endsFreeze(run, fix)) return 'FREEZE';
  return isShort ? 'SHORT_RUN' : null;
}

const createRun = (fix, fields) => ({
  startTime: fix.recordedAt,
  // When the position of lastFix was first reported.
  positionTime: fix.recordedAt,
  isFirst: false,
  suspectedFault: null,
  fixCount: 1,
  lastFix: fix,
  intervalMs: Infinity,
  speedMps: null,
  jump: null,
  excursionTime: null,
  ...fields,
});

/** Returns `run` with `fix` appended. If `fix` ends an excursion, excursionTime is its start. */
function extendRun(run, fix) {
  const intervalMs = fix.recordedAt - run.lastFix.recordedAt;
  const isContinued = !followsGap(run, fix);
  const distanceM = computeDistanceM(run.lastFix, fix);
  const recentSpeedMps = run.speedMps ?? (1000 * distanceM) / intervalMs;
  const marginM = JUMP_MARGIN_M + Math.min(fix.accuracyM, run.lastFix.accuracyM) / 2;
  const maxDistanceM =
    Math.min(
      computeMaxTravelM(recentSpeedMps, intervalMs),
      ((recentSpeedMps + MAX_SPEED_GAIN_MPS) * intervalMs) / 1000
    ) + marginM;
  const followsJump =
    fix.recordedAt - run.jump?.time <= MAX_EXCURSION_MS ||
    (isContinued && run.jump?.time === run.lastFix.recordedAt);
  const jump =
    distanceM > maxDistanceM
      ? { time: fix.recordedAt, bearingDeg: computeBearingDeg(run.lastFix, fix), followsJump }
      : null;
  // A receiver that repeats each position jumps all the time, and reverses at every U-turn.
  const isReturn =
    jump &&
    followsJump &&
    !run.jump.followsJump &&
    computeAngleDifferenceDeg(jump.bearingDeg, run.jump.bearingDeg) > MIN_RETURN_ANGLE_DEG;
  return {
    startTime: isContinued ? run.startTime : fix.recordedAt,
    positionTime: repeatsPosition(run, fix) ? run.positionTime : fix.recordedAt,
    isFirst: run.isFirst && isContinued,
    suspectedFault: run.suspectedFault,
    fixCount: isContinued ? run.fixCount + 1 : 1,
    lastFix: fix,
    intervalMs,
    speedMps: (recentSpeedMps + (1000 * Math.min(distanceM, maxDistanceM)) / intervalMs) / 2,
    jump: jump ?? run.jump,
    excursionTime: isReturn ? run.jump.time : null,
  };
}

/** A fix that fits both runs joins the longer one, or the nearer one if the accepted run is suspect. */
function prefersRejectedRun({ acceptedRun, rejectedRun }, fix) {
  return (
    rejectedRun.fixCount >= acceptedRun.fixCount ||
    (rejectedRun.suspectedFault !== null &&
      computeDistanceM(rejectedRun.lastFix, fix) < computeDistanceM(acceptedRun.lastFix, fix))
  );
}

/** Returns { acceptedRun, rejectedRun, isAccepted } after `fix`, given those before it. */
export function classifyFix(runs, fix, isTrusted) {
  const { acceptedRun, rejectedRun } = runs;
  if (!acceptedRun) {
    return { acceptedRun: createRun(fix, { isFirst: true }), rejectedRun: null, isAccepted: true };
  }
  if (isFrozen(acceptedRun, fix)) return { acceptedRun, rejectedRun: null, isAccepted: false };

  const fitsRejectedRun = rejectedRun && isReachable(rejectedRun.lastFix, fix);
  const suspectedFault = findSuspectedFault(acceptedRun, fix);
  const isAccepted =
    isTrusted ||
    (!(fitsRejectedRun && prefersRejectedRun(runs, fix)) &&
      isReachable(acceptedRun.lastFix, fix, ASSUMED_SPEEDS_MPS[suspectedFault]));
  if (isAccepted) {
    return { acceptedRun: extendRun(acceptedRun, fix), rejectedRun: null, isAccepted };
  }
  return {
    acceptedRun,
    rejectedRun: fitsRejectedRun ? extendRun(rejectedRun, fix) : createRun(fix, { suspectedFault }),
    isAccepted,
  };
}
