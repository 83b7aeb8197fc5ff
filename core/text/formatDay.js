import { DAY_MS } from '../units.js';
import { formatLocalTime } from './formatTime.js';

/**
 * Returns "Today", "Yesterday", or `date` in a date-fns `pattern`, with its year unless that is the
 * year of `currentDate`. Both dates are results of getLocalDate.
 */
export function formatDay(date, currentDate, pattern) {
  if (date === currentDate) return 'Today';
  if (date === currentDate - DAY_MS) return 'Yesterday';
  const isCurrentYear = formatLocalTime(date, 0, 'y') === formatLocalTime(currentDate, 0, 'y');
  return formatLocalTime(date, 0, isCurrentYear ? pattern : `${pattern} y`);
}
