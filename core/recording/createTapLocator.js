import { computeDistanceM } from '../geo/sphere.js';

// How long after the first later fix a tap's position can still be revised.
const REVISION_PERIOD_MS = 120000;
const MIN_REVISION_DISTANCE_M = 1;
const MAX_FIX_AGE_MS = 3000;

/** Returns the position fields of a stop at `point`, which is null while it is unknown. */
export function createEstimatedPosition(point) {
  return {
    lat: point?.lat ?? null,
    lon: point?.lon ?? null,
    accuracyM: null,
    positionSource: 'ESTIMATED',
  };
}

function isEqualPosition(first, second) {
  if (first.positionSource !== second.positionSource) return false;
  if (first.lat === null || second.lat === null) return first.lat === second.lat;
  return computeDistanceM(first, second) < MIN_REVISION_DISTANCE_M;
}

function locateTap({ time, segment, fix }, estimate) {
  const isCurrent =
    fix && !segment.isFixRejected(fix) && segment.getFixAgeMs(fix, time) <= MAX_FIX_AGE_MS;
  return isCurrent
    ? { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, positionSource: 'FIX' }
    : createEstimatedPosition(estimate);
}

/**
 * Works out where on `liveTrack` each tap was made. A tap takes the current fix. If there is none,
 * or it turns out to be cached, late or a jump, the position is estimated once a later fix arrives.
 */
export function createTapLocator(liveTrack) {
  let taps = [];

  /** Registers a tap at `time` and returns its position fields. */
  function addTap(stopId, time) {
    const segment = liveTrack.getSegment();
    const tap = { stopId, time, segment, fix: segment?.getNewestFix(), expiresAt: null };
    tap.position = locateTap(tap, null);
    taps.push(tap);
    return tap.position;
  }

  /** Returns { stopId, position } for each tap whose position fields have changed by `now`. */
  function reviseTaps(now) {
    const revisions = [];
    for (const tap of taps) {
      const estimate = liveTrack.estimatePosition(tap.time);
      tap.expiresAt = estimate && (tap.expiresAt ?? now + REVISION_PERIOD_MS);
      const position = locateTap(tap, estimate);
      if (isEqualPosition(tap.position, position)) continue;
      tap.position = position;
      revisions.push({ stopId: tap.stopId, position });
    }
    taps = taps.filter(({ expiresAt }) => now < (expiresAt ?? Infinity));
    return revisions;
  }

  return { addTap, reviseTaps };
}
