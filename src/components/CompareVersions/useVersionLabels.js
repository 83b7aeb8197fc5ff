import { mapValues } from 'es-toolkit';

import { getDeviceName } from '../../../core/sync/protocol.js';
import { formatLocalTime } from '../../../core/text/formatTime.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useServices } from '../hooks/useServices.js';

/** Returns { original, copy }: where and when each was last edited, such as "Tablet · 16:52". */
export function useVersionLabels(original, copy) {
  const { clock, device } = useServices();
  const { formatShortTime } = useFormatters();
  const { utcOffsetMinutes } = device.getTimeZone();
  const formatDate = (time) => formatLocalTime(time, utcOffsetMinutes, 'd MMM yyyy');
  // Two devices of one model have the same name.
  const hasDistinctNames = original.updatedByDeviceName !== copy.updatedByDeviceName;
  return mapValues({ original, copy }, ({ updatedAt, updatedByDeviceName: name }) => {
    const deviceLabel = hasDistinctNames && name === getDeviceName(device) ? 'This device' : name;
    const date = formatDate(updatedAt);
    const datePrefix = date === formatDate(clock.now()) ? '' : `${date}, `;
    return `${deviceLabel} · ${datePrefix}${formatShortTime(updatedAt, utcOffsetMinutes)}`;
  });
}
