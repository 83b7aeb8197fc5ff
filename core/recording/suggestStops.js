import { maxBy } from 'es-toolkit';

import { findStopDwell } from './assignDwells.js';
import { computeDistanceM } from '../geo/sphere.js';
import { locateTime } from '../track/waypoints.js';

const SAME_POSITION_RADIUS_M = 15;
const MAX_CREEP_SPEED_MPS = 2;
const MAX_QUEUE_LENGTH_M = 100;
const MAX_CREEP_DURATION_S = 120;
const MAX_ORIGIN_OFFSET_M = 100;

function continuesQueue(queue, dwell) {
  const distanceM = computeDistanceM(queue.at(-1), dwell);
  const durationS = (dwell.arrivalTime - queue.at(-1).departureTime) / 1000;
  return (
    durationS <= MAX_CREEP_DURATION_S &&
    distanceM <= Math.max(SAME_POSITION_RADIUS_M, MAX_CREEP_SPEED_MPS * durationS) &&
    computeDistanceM(queue[0], dwell) <= MAX_QUEUE_LENGTH_M
  );
}

/** Groups consecutive dwells between which the vehicle only crept forward. */
function groupQueues(dwells) {
  const queues = [];
  for (const dwell of dwells) {
    if (queues.length > 0 && continuesQueue(queues.at(-1), dwell)) queues.at(-1).push(dwell);
    else queues.push([dwell]);
  }
  return queues;
}

/**
 * Returns { lat, lon, arrivalTime, departureTime, passingTime } for the longest dwell of each
 * queue that has no stop, is not dismissed and is inside the trim range.
 * passingTime is the arrival, except at the origin, where it is the departure.
 */
export function suggestStops(route, { waypoints, dwells }) {
  const stopDwells = new Set(route.stops.map((stop) => findStopDwell(stop, dwells)));
  const dismissedTimes = new Set(route.dismissedDwellTimes);
  const isResolved = (dwell) => stopDwells.has(dwell) || dismissedTimes.has(dwell.arrivalTime);

  function createSuggestion(queue) {
    const dwell = maxBy(queue, ({ arrivalTime, departureTime }) => departureTime - arrivalTime);
    const isOrigin = locateTime(waypoints, queue[0].arrivalTime).offsetM <= MAX_ORIGIN_OFFSET_M;
    return { ...dwell, passingTime: isOrigin ? dwell.departureTime : dwell.arrivalTime };
  }

  return groupQueues(dwells)
    .filter((queue) => !queue.some(isResolved))
    .map(createSuggestion)
    .filter(
      ({ passingTime }) =>
        passingTime >= (route.trimStartTime ?? -Infinity) &&
        passingTime <= (route.trimEndTime ?? Infinity)
    );
}
