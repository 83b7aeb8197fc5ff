import { getStopTimes } from '../../route/stopTimes.js';
import { getLocalDate } from '../../text/formatTime.js';
import { MINUTE_MS } from '../../units.js';

function formatServiceTime(elapsedMs) {
  const elapsedS = elapsedMs / 1000;
  return [elapsedS / 3600, (elapsedS / 60) % 60, elapsedS % 60]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
}

/**
 * Returns [arrival_time, departure_time] for each stop of `route`. Times count from the local
 * midnight before the run starts, so they pass 24:00:00, and they never decrease.
 */
export function formatStopTimes({ stops, startedAt, trimStartTime, utcOffsetMinutes }) {
  const intervals = stops
    .map(getStopTimes)
    .map((times) => [times.arrivalTime, times.departureTime]);
  let latestTime = Math.min(trimStartTime ?? startedAt, intervals[0][0]);
  const midnightTime = getLocalDate(latestTime, utcOffsetMinutes) - utcOffsetMinutes * MINUTE_MS;
  return intervals.map((interval) =>
    interval.map((time) => {
      latestTime = Math.max(latestTime, time);
      return formatServiceTime(latestTime - midnightTime);
    })
  );
}
