import { formatDay } from '../../../core/text/formatDay.js';
import { getLocalDate } from '../../../core/text/formatTime.js';

const getRouteDate = (route) => getLocalDate(route.startedAt, route.utcOffsetMinutes);

/** Returns the heading above `route`, or null if `previousRoute` has the same local date. */
export function formatDayHeading(route, previousRoute, currentDate) {
  const date = getRouteDate(route);
  if (previousRoute && getRouteDate(previousRoute) === date) return null;
  return formatDay(date, currentDate, 'EEEE d MMMM');
}
