import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { useServices } from './useServices.js';
import { formatDistance } from '../../../core/text/formatQuantity.js';
import { createTimeFormatters } from '../../../core/text/formatTime.js';
import { settingsAtom } from '../../state/atoms.js';

/** Returns formatters bound to the units setting and the device's 12 or 24 hour clock. */
export function useFormatters() {
  const { units } = useAtomValue(settingsAtom);
  const { uses24HourClock } = useServices().device;
  return useMemo(
    () => ({
      units,
      formatDistance: (distanceM) => formatDistance(distanceM, units),
      ...createTimeFormatters(uses24HourClock),
    }),
    [units, uses24HourClock]
  );
}
