import { findPartitionIndex } from '../findPartitionIndex.js';
import { locateStop } from './locateStop.js';
import { findPathGaps, listPauses } from './pathGaps.js';
import { getOutages } from '../track/waypoints.js';

/**
 * Returns non-decreasing offsets, in whole metres so that legs sum exactly. Where stops lie out of
 * order, the one whose position agrees less with its time is clamped to the other.
 */
function computeStopOffsetsM(stops, waypoints) {
  if (waypoints.length === 0) return stops.map(() => 0);
  const locations = stops.map((stop) => locateStop(waypoints, stop));
  const offsetsM = locations.map(({ offsetM }) => Math.round(offsetM));
  locations.forEach(({ timeErrorMs }, index) => {
    let startIndex = index;
    while (
      offsetsM[startIndex - 1] > offsetsM[index] &&
      locations[startIndex - 1].timeErrorMs > timeErrorMs
    ) {
      startIndex--;
    }
    offsetsM.fill(Math.max(offsetsM[index], offsetsM[startIndex - 1] ?? 0), startIndex, index + 1);
  });
  return offsetsM;
}

/** Returns whether one of the time-ordered `intervals` overlaps (startTime, endTime). */
function hasOverlap(intervals, startTime, endTime) {
  const hasEnded = (index) => intervals[index].endTime <= startTime;
  return intervals[findPartitionIndex(0, intervals.length, hasEnded)]?.startTime < endTime;
}

/** Returns { offsetM, distFromPrevM, timeFromPrevS, legGap } for each of the route's stops. */
export function computeLegs(route, waypoints, rawWaypoints) {
  const { stops } = route;
  const offsetsM = computeStopOffsetsM(stops, waypoints);
  const pauses = listPauses(route);
  const outageLists = [getOutages(rawWaypoints), findPathGaps(route, rawWaypoints)];

  function findLegGap(startTime, endTime) {
    const isOverlapping = (intervals) => hasOverlap(intervals, startTime, endTime);
    if (isOverlapping(pauses)) return 'PAUSE';
    return outageLists.some(isOverlapping) ? 'OUTAGE' : null;
  }

  return stops.map((stop, index) => {
    const previousIndex = Math.max(0, index - 1);
    const previousTime = stops[previousIndex].passingTime;
    // Times are truncated as they are displayed, so that the table's columns agree.
    const durationS = Math.floor(stop.passingTime / 1000) - Math.floor(previousTime / 1000);
    return {
      offsetM: offsetsM[index],
      distFromPrevM: offsetsM[index] - offsetsM[previousIndex],
      timeFromPrevS: Math.max(0, durationS),
      legGap: index === 0 ? null : findLegGap(previousTime, stop.passingTime),
    };
  });
}
