import { computeDistanceM } from '../geo/sphere.js';

// How long after the first later fix a tap's position can still be revised.
const REVISION_PERIOD_MS = 120000;
const MIN_REVISION_DISTANCE_M = 1;

function isEqualPosition(first, second) {
  if (!first || !second) return first === second;
  return computeDistanceM(first, second) < MIN_REVISION_DISTANCE_M;
}

/**
 * Works out where on `liveTrack` each tap was made. A tap keeps its fix unless that fix turns out
 * to be cached, late or a jump; then, like a tap without a fix, it gets an estimated position.
 */
export function createTapLocator(liveTrack) {
  let taps = [];

  /** Registers a tap at `time`. Returns the current fix, or null. */
  function addTap(stopId, time) {
    const segment = liveTrack.getSegment();
    const fix = segment?.getCurrentFix(time) ?? null;
    taps.push({ stopId, time, segment, fix, position: null, expiresAt: null });
    return fix;
  }

  /** Returns { stopId, position } for each tap whose estimated position is new at time `now`. */
  function reviseTaps(now) {
    const revisions = [];
    for (const tap of taps) {
      const position = liveTrack.estimatePosition(tap.time);
      if (position) tap.expiresAt ??= now + REVISION_PERIOD_MS;
      const isUnchanged = tap.fix
        ? tap.segment.getCurrentFix(tap.time, tap.fix) !== null
        : isEqualPosition(tap.position, position);
      if (isUnchanged) continue;
      Object.assign(tap, { fix: null, position, expiresAt: null });
      revisions.push({ stopId: tap.stopId, position });
    }
    taps = taps.filter(({ expiresAt }) => now < (expiresAt ?? Infinity));
    return revisions;
  }

  return { addTap, reviseTaps };
}
