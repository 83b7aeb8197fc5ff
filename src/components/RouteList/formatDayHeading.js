import { formatLocalTime, getLocalDate } from '../../../core/text/formatTime.js';
import { DAY_MS } from '../../../core/units.js';

/** Returns the number of days from the epoch to the local date of `time`. */
export const getDayNumber = (time, utcOffsetMinutes) =>
  getLocalDate(time, utcOffsetMinutes) / DAY_MS;

const getRouteDayNumber = (route) => getDayNumber(route.startedAt, route.utcOffsetMinutes);
const formatDay = (dayNumber, pattern) => formatLocalTime(dayNumber * DAY_MS, 0, pattern);

/** Returns the heading above `route`, or null if `previousRoute` has the same local date. */
export function formatDayHeading(route, previousRoute, currentDayNumber) {
  const dayNumber = getRouteDayNumber(route);
  if (previousRoute && getRouteDayNumber(previousRoute) === dayNumber) return null;
  if (dayNumber === currentDayNumber) return 'Today';
  if (dayNumber === currentDayNumber - 1) return 'Yesterday';
  const isCurrentYear = formatDay(dayNumber, 'y') === formatDay(currentDayNumber, 'y');
  return formatDay(dayNumber, isCurrentYear ? 'EEEE d MMMM' : 'EEEE d MMMM y');
}
