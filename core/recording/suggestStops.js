import { maxBy } from 'es-toolkit';

import { computeDistanceM } from '../geo/sphere.js';
import { findStopDwells } from '../route/assignDwells.js';
import { getTrimRange } from '../route/routeRecord.js';
import { locateTime } from '../track/waypoints.js';

const SAME_POSITION_RADIUS_M = 15;
const MAX_CREEP_SPEED_MPS = 2;
const MAX_QUEUE_LENGTH_M = 100;
const MAX_CREEP_DURATION_S = 120;
const MAX_ORIGIN_OFFSET_M = 100;

function continuesQueue(queue, dwell, offsetM) {
  const durationS = (dwell.arrivalTime - queue.dwells.at(-1).departureTime) / 1000;
  const maxCreepM = Math.max(SAME_POSITION_RADIUS_M, MAX_CREEP_SPEED_MPS * durationS);
  return (
    durationS <= MAX_CREEP_DURATION_S &&
    offsetM - queue.endOffsetM <= maxCreepM &&
    offsetM - queue.startOffsetM <= MAX_QUEUE_LENGTH_M &&
    // Offsets do not advance during a pause.
    computeDistanceM(queue.dwells.at(-1), dwell) <= Math.min(maxCreepM, MAX_QUEUE_LENGTH_M)
  );
}

/** Groups consecutive dwells between which the vehicle only crept forward along the track. */
function groupQueues({ waypoints, dwells }) {
  const queues = [];
  for (const dwell of dwells) {
    const { offsetM } = locateTime(waypoints, dwell.arrivalTime);
    if (queues.length === 0 || !continuesQueue(queues.at(-1), dwell, offsetM)) {
      queues.push({ dwells: [], startOffsetM: offsetM });
    }
    queues.at(-1).dwells.push(dwell);
    queues.at(-1).endOffsetM = offsetM;
  }
  return queues;
}

function createSuggestion({ dwells, startOffsetM }, queueIndex) {
  const dwell = maxBy(dwells, ({ arrivalTime, departureTime }) => departureTime - arrivalTime);
  const isOrigin = queueIndex === 0 && startOffsetM <= MAX_ORIGIN_OFFSET_M;
  return { ...dwell, isOrigin, passingTime: isOrigin ? dwell.departureTime : dwell.arrivalTime };
}

/**
 * Returns { lat, lon, arrivalTime, departureTime, passingTime, isOrigin } for the longest dwell of
 * each queue that has no stop, is not dismissed and is inside the trim range.
 * passingTime is the arrival, except at the origin, where it is the departure.
 */
export function suggestStops(route, track) {
  const stopDwells = new Set(findStopDwells(route.stops, track));
  const dismissedTimes = new Set(route.dismissedDwellTimes);
  const [startTime, endTime] = getTrimRange(route);
  const isResolved = (dwell) => stopDwells.has(dwell) || dismissedTimes.has(dwell.arrivalTime);

  return groupQueues(track)
    .filter((queue) => !queue.dwells.some(isResolved))
    .map(createSuggestion)
    .filter(({ passingTime }) => passingTime >= startTime && passingTime <= endTime);
}
