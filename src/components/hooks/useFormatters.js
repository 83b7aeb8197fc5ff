import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { useServices } from './useServices.js';
import { formatDay } from '../../../core/text/formatDay.js';
import { formatDistance } from '../../../core/text/formatQuantity.js';
import { createTimeFormatters, getLocalDate } from '../../../core/text/formatTime.js';
import { unitsAtom } from '../../state/atoms.js';

/** Returns formatters bound to the units setting and the device's 12 or 24 hour clock. */
export function useFormatters() {
  const units = useAtomValue(unitsAtom);
  const { clock, device } = useServices();
  const { uses24HourClock } = device;
  return useMemo(
    () => ({
      units,
      formatDistance: (distanceM) => formatDistance(distanceM, units),
      ...createTimeFormatters(uses24HourClock),
      formatDate(time, utcOffsetMinutes) {
        const currentDate = getLocalDate(clock.now(), device.getTimeZone().utcOffsetMinutes);
        return formatDay(getLocalDate(time, utcOffsetMinutes), currentDate, 'EEE d MMM');
      },
    }),
    [units, uses24HourClock, clock, device]
  );
}
