import { range } from 'es-toolkit';
import simplify from 'simplify-js';

import { projectPoint } from '../geo/sphere.js';
import { isOutage } from '../track/waypoints.js';

export const MAX_DISPLAY_WAYPOINT_COUNT = 1500;
const SIMPLIFIED_COUNT = 700;
const UNSIMPLIFIED_TAIL_COUNT = 300;
const INITIAL_TOLERANCE_M = 1;

/** Returns at most SIMPLIFIED_COUNT of `entries`, keeping the ends of gaps if they are few. */
function simplifyEntries(entries) {
  // A restored track can be very long, and simplify is superlinear on a path that repeats itself.
  const stride = Math.ceil(entries.length / MAX_DISPLAY_WAYPOINT_COUNT);
  let points = range(0, entries.length, stride).map((index) => ({
    ...projectPoint(entries[0].waypoint, entries[index].waypoint),
    index,
  }));
  const gapIndexes = entries
    .flatMap(({ followsGap }, index) => (followsGap ? [index - 1, index] : []))
    .slice(-SIMPLIFIED_COUNT / 2);
  let toleranceM = INITIAL_TOLERANCE_M * stride;
  while (points.length + gapIndexes.length > SIMPLIFIED_COUNT) {
    points = simplify(points, toleranceM);
    toleranceM *= 2;
  }
  const keptIndexes = new Set([...gapIndexes, ...points.map(({ index }) => index)]);
  return entries.filter((_, index) => keptIndexes.has(index));
}

/** Maintains a growing track's outages, and its path in MAX_DISPLAY_WAYPOINT_COUNT waypoints. */
export function createDisplayPath() {
  let entries = [];
  let displayWaypoints = [];
  const outageEndIndexes = [];
  let outages = [];

  function appendWaypoint(waypoint, trackIndex, previous) {
    const followsOutage = previous !== undefined && isOutage(previous, waypoint);
    if (followsOutage) {
      outageEndIndexes.push(trackIndex);
      outages = [...outages, { startTime: previous.recordedAt, endTime: waypoint.recordedAt }];
    }
    const followsGap = followsOutage || previous?.segmentIndex !== waypoint.segmentIndex;
    entries.push({ waypoint, trackIndex, followsGap });
    displayWaypoints.push(waypoint);
  }

  /** Replaces the track's waypoints from `startIndex` on with `waypoints`. */
  function replaceTail(startIndex, waypoints) {
    if (waypoints.length === 0 && !(entries.at(-1)?.trackIndex >= startIndex)) return;
    while (entries.at(-1)?.trackIndex >= startIndex) entries.pop();
    while (outageEndIndexes.at(-1) >= startIndex) outageEndIndexes.pop();
    if (outages.length > outageEndIndexes.length) {
      outages = outages.slice(0, outageEndIndexes.length);
    }
    displayWaypoints = displayWaypoints.slice(0, entries.length);
    waypoints.forEach((waypoint, index) =>
      appendWaypoint(waypoint, startIndex + index, displayWaypoints.at(-1))
    );
    if (entries.length > MAX_DISPLAY_WAYPOINT_COUNT) {
      const tail = entries.splice(-UNSIMPLIFIED_TAIL_COUNT);
      entries = [...simplifyEntries(entries), ...tail];
      displayWaypoints = entries.map((entry) => entry.waypoint);
    }
  }

  return { replaceTail, getSnapshot: () => ({ displayWaypoints, outages }) };
}
