import { minBy } from 'es-toolkit';

import { locateStop } from './locateStop.js';
import { createTap, matchTaps } from './matchTaps.js';
import { hasRecordedPosition } from './routeRecord.js';
import { getStopTimes, MAX_TAP_ERROR_MS, measureDwellGapMs } from './stopTimes.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { computeDistanceM } from '../geo/sphere.js';
import { memoizeWeakly } from '../memoizeWeakly.js';
import { locateTime } from '../track/waypoints.js';

// A position that the user gave is exact, so it matches only a dwell this near.
const MAX_DWELL_DISTANCE_M = 30;
// The fix of a tap lies this near to the track at the tap's time, given its age and error.
const MAX_TAP_DISTANCE_M = 80;

/** Returns the dwells on either side of `time`, or around it, that a tap at `time` could mean. */
function listNearbyDwells(dwells, time) {
  const endIndex = findPartitionIndex(
    0,
    dwells.length,
    (index) => dwells[index].departureTime < time
  );
  return dwells
    .slice(Math.max(0, endIndex - 1), endIndex + 1)
    .filter((dwell) => measureDwellGapMs(time, dwell) <= MAX_TAP_ERROR_MS);
}

const findDwellAt = (dwells, time) =>
  listNearbyDwells(dwells, time).find((dwell) => measureDwellGapMs(time, dwell) === 0);

/** Returns whether the stop's time and position describe one moment, as those of a tap do. */
const isOnTrack = (stop, waypoints) =>
  stop.positionSource === 'ESTIMATED' ||
  computeDistanceM(stop, locateTime(waypoints, stop.passingTime)) <= MAX_TAP_DISTANCE_M;

/** Returns the first argument of createTap for `stop`. */
function describeTap(stop, { waypoints, dwells }) {
  const { passingTime, arrivalTime, departureTime, dwell } = getStopTimes(stop);
  const point = stop.lat === null ? locateTime(waypoints, passingTime) : stop;
  const storedDwell = dwell && findDwellAt(dwells, (arrivalTime + departureTime) / 2);
  if (storedDwell) return { time: passingTime, point, candidates: [storedDwell] };

  const time = isOnTrack(stop, waypoints) ? passingTime : locateStop(waypoints, stop).time;
  const nearbyDwells = listNearbyDwells(dwells, time);
  const enclosingDwell = findDwellAt(dwells, time);
  if (hasRecordedPosition(stop)) {
    return { time, point, candidates: enclosingDwell ? nearbyDwells : [...nearbyDwells, null] };
  }
  const getDistanceM = (other) => computeDistanceM(stop, other);
  const adjacentDwells = nearbyDwells.filter(
    (other) => getDistanceM(other) <= MAX_DWELL_DISTANCE_M
  );
  return {
    time,
    point,
    candidates: [enclosingDwell ?? minBy(adjacentDwells, getDistanceM) ?? null],
  };
}

/** An edit keeps the identity of the other stops, so only the edited one is examined again. */
const getTapFactory = memoizeWeakly((rawTrack) =>
  memoizeWeakly((stop) => createTap(describeTap(stop, rawTrack), rawTrack.waypoints))
);

const hasDwells = ({ dwells, waypoints }) => dwells.length > 0 && waypoints.length > 0;

/** Does the part of findStopDwells that concerns each of `stops` alone, and memoizes it. */
export function cacheTaps(stops, rawTrack) {
  if (hasDwells(rawTrack)) stops.forEach(getTapFactory(rawTrack));
}

/**
 * Returns, for each of `stops`, which are in time order, its dwell of `rawTrack` or null. A stop
 * keeps the dwell that gave it its times, and one with a typed time keeps that at its position.
 */
export function findStopDwells(stops, rawTrack) {
  if (!hasDwells(rawTrack)) return stops.map(() => null);
  return matchTaps(stops.map(getTapFactory(rawTrack)));
}

/**
 * Like findStopDwells, but a tap without a dwell gets the nearest free one that it could mean.
 * The evidence is against such a match, so it is only offered to the user.
 */
export function findPossibleDwells(stops, rawTrack) {
  const stopDwells = findStopDwells(stops, rawTrack);
  const assignedDwells = new Set(stopDwells);
  return stops.map((stop, index) => {
    if (stopDwells[index] || !hasRecordedPosition(stop)) return stopDwells[index];
    const freeDwells = listNearbyDwells(rawTrack.dwells, stop.passingTime).filter(
      (dwell) => !assignedDwells.has(dwell)
    );
    return minBy(freeDwells, (dwell) => measureDwellGapMs(stop.passingTime, dwell)) ?? null;
  });
}

/** Returns `stops` with the arrivalTime and departureTime of their dwells, unless a typed time overrides them. */
export function assignDwells(stops, rawTrack) {
  return findStopDwells(stops, rawTrack).map((dwell, stopIndex) => {
    const stop = stops[stopIndex];
    const takesTimes =
      dwell &&
      (measureDwellGapMs(stop.passingTime, dwell) === 0 ||
        getStopTimes(stop).dwell !== null ||
        (stop.positionSource !== 'DWELL' && isOnTrack(stop, rawTrack.waypoints)));
    const { arrivalTime = null, departureTime = null } = takesTimes ? dwell : {};
    const isUnchanged = stop.arrivalTime === arrivalTime && stop.departureTime === departureTime;
    return isUnchanged ? stop : { ...stop, arrivalTime, departureTime };
  });
}
