import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { useServices } from './useServices.js';
import { formatDistance } from '../../../core/text/formatQuantity.js';
import { formatLocalTime } from '../../../core/text/formatTime.js';
import { settingsAtom } from '../../state/atoms.js';

/** Returns formatters bound to the units setting and the device's 12 or 24 hour clock. */
export function useFormatters() {
  const { units } = useAtomValue(settingsAtom);
  const { uses24HourClock } = useServices().device;
  return useMemo(
    () => ({
      units,
      formatDistance: (distanceM) => formatDistance(distanceM, units),
      formatTime: (time, utcOffsetMinutes) =>
        formatLocalTime(time, utcOffsetMinutes, uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss aaa'),
      formatShortTime: (time, utcOffsetMinutes) =>
        formatLocalTime(time, utcOffsetMinutes, uses24HourClock ? 'HH:mm' : 'h:mm aaa'),
    }),
    [units, uses24HourClock]
  );
}
