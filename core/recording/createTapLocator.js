import { computeDistanceM } from '../geo/sphere.js';

// How long after Resume a tap of an earlier segment can still be revised.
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

const hasCurrentFix = ({ time, segment, fix }) =>
  fix && !segment.isFixRejected(fix) && segment.getFixAgeMs(fix, time) <= MAX_FIX_AGE_MS;

const createFixPosition = ({ lat, lon, accuracyM }) => ({
  lat,
  lon,
  accuracyM,
  positionSource: 'FIX',
});

/**
 * Works out where on `liveTrack` each tap was made. A tap takes the fix of that moment, even if it
 * is delivered later. If there is none, or it turns out to be cached, frozen or a jump, the position
 * is estimated once a later fix arrives.
 */
export function createTapLocator(liveTrack) {
  let taps = [];

  /** Registers a tap at `time` and returns its position fields. */
  function addTap(stopId, time) {
    const segment = liveTrack.getSegment();
    const tap = { stopId, time, segment, fix: segment?.findFixAt(time) };
    tap.position = hasCurrentFix(tap) ? createFixPosition(tap.fix) : createEstimatedPosition(null);
    taps.push(tap);
    return tap.position;
  }

  function isRevisable({ time, segment, position }, now) {
    const openSegment = liveTrack.getSegment();
    if (position.lat === null) return true;
    return segment === openSegment
      ? !segment.isSettled(time)
      : now - openSegment.startedAt < REVISION_PERIOD_MS;
  }

  /** Returns { stopId, position } for each tap whose position fields have changed by `now`. */
  function reviseTaps(now) {
    const revisions = [];
    for (const tap of taps) {
      if (!hasCurrentFix(tap)) tap.fix = tap.segment?.findFixAt(tap.time);
      const position = hasCurrentFix(tap)
        ? createFixPosition(tap.fix)
        : createEstimatedPosition(liveTrack.estimatePosition(tap.time));
      if (isEqualPosition(tap.position, position)) continue;
      tap.position = position;
      revisions.push({ stopId: tap.stopId, position });
    }
    taps = taps.filter((tap) => isRevisable(tap, now));
    return revisions;
  }

  /** Dates the taps from `startTime` on `stepMs` earlier. */
  function removeClockStep(startTime, stepMs) {
    taps = taps.map((tap) =>
      tap.time < startTime ? tap : { ...tap, time: tap.time - stepMs, fix: null }
    );
  }

  return { addTap, reviseTaps, removeClockStep };
}
