import { clamp } from 'es-toolkit';

/** No tap is this far from its dwell. A stored passing time that is, was typed and overrides it. */
export const MAX_TAP_ERROR_MS = 60000;

/** Returns how long before or after `dwell` the `time` is; 0 inside it. */
export const measureDwellGapMs = (time, { arrivalTime, departureTime }) =>
  Math.max(0, arrivalTime - time, time - departureTime);

/**
 * Returns the times of `stop` that every screen, file and upload shows:
 * - passingTime: tapped or typed. An early or late tap lies outside the dwell until it is moved.
 * - dwell: { arrivalTime, departureTime, durationS }, or null if the stop has none.
 * - arrivalTime, departureTime: those of the dwell, otherwise both equal passingTime.
 * - visitTime: when the vehicle was at the stop's position.
 */
export function getStopTimes(stop) {
  const { passingTime } = stop;
  const hasDwell =
    stop.arrivalTime !== null && measureDwellGapMs(passingTime, stop) <= MAX_TAP_ERROR_MS;
  const arrivalTime = hasDwell ? stop.arrivalTime : passingTime;
  const departureTime = hasDwell ? stop.departureTime : passingTime;
  const durationS = (departureTime - arrivalTime) / 1000;
  const isAtDwell = stop.positionSource === 'DWELL';
  return {
    passingTime,
    arrivalTime,
    departureTime,
    dwell: hasDwell ? { arrivalTime, departureTime, durationS } : null,
    visitTime: isAtDwell ? clamp(passingTime, arrivalTime, departureTime) : passingTime,
  };
}
