import { useFormatters } from './useFormatters.js';
import { joinLabels } from '../../../core/text/typography.js';

/** Returns formatStart(route), which tells one run of a line from the others: "Today · 07:42". */
export function useStartFormatter() {
  const { formatDate, formatShortTime } = useFormatters();
  return ({ startedAt, utcOffsetMinutes }) =>
    joinLabels(
      formatDate(startedAt, utcOffsetMinutes),
      formatShortTime(startedAt, utcOffsetMinutes)
    );
}
