import { useMemo } from 'react';

import { listIncludedStops } from '../../../core/formats/import/stops/listStops.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { formatLocalTime, formatRoundedDuration } from '../../../core/text/formatTime.js';
import { joinLabels } from '../../../core/text/typography.js';
import { useFormatters } from '../hooks/useFormatters.js';

/** Returns the `startText` and the `totalsText` of a draft. */
export function useRideSummary(draft, labels) {
  const { formatDistance, formatShortTime } = useFormatters();
  const stopCount = useMemo(() => listIncludedStops(draft, labels).length, [draft, labels]);
  const { startedAt, utcOffsetMinutes, distanceM, durationS } = draft.route;
  return {
    startText: joinLabels(
      formatLocalTime(startedAt, utcOffsetMinutes, 'd MMM yyyy'),
      formatShortTime(startedAt, utcOffsetMinutes)
    ),
    totalsText: joinLabels(
      formatDistance(distanceM),
      formatRoundedDuration(durationS),
      formatCount(stopCount, 'stop')
    ),
  };
}
