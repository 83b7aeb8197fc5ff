import { round, sumBy } from 'es-toolkit';

import { getRoutePath } from './routePath.js';
import { nameStops } from './stopNames.js';
import { createThumbnail } from './thumbnail.js';
import { getOffsetsM, locateTime } from '../track/waypoints.js';

/** Returns the recorded time inside the trim range. An open segment is measured up to `now`. */
export function computeDurationS({ segments, trimStartTime, trimEndTime }, now) {
  const durationMs = sumBy(segments, ({ startedAt, endedAt }) => {
    const startTime = Math.max(startedAt, trimStartTime ?? -Infinity);
    return Math.max(0, Math.min(endedAt ?? now, trimEndTime ?? Infinity) - startTime);
  });
  return Math.round(durationMs / 1000);
}

function computeLegs(stops, waypoints) {
  const offsetsM = stops.map((stop) => round(locateTime(waypoints, stop.passingTime).offsetM, 1));
  return stops.map((stop, index) => {
    const previousIndex = Math.max(0, index - 1);
    return {
      ...stop,
      offsetM: offsetsM[index],
      distFromPrevM: round(offsetsM[index] - offsetsM[previousIndex], 1),
      timeFromPrevS: Math.round((stop.passingTime - stops[previousIndex].passingTime) / 1000),
    };
  });
}

/**
 * Returns `route` with its computed fields updated from `tracks`: { rawTrack, snappedTrack }.
 * If `tracks` is null (unfinished route, or tracks not downloaded), only stops are renamed.
 */
export function computeRouteFields(route, tracks) {
  const stops = nameStops(route.stops);
  if (!tracks) return { ...route, stops };
  const waypoints = getRoutePath(route, tracks);
  return {
    ...route,
    stops: computeLegs(stops, waypoints),
    distanceM: round(getOffsetsM(waypoints).at(-1), 1),
    durationS: computeDurationS(route, route.finishedAt),
    thumbnail: createThumbnail(waypoints),
  };
}
