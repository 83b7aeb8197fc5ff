import { useFormatters } from './useFormatters.js';
import { useServices } from './useServices.js';
import { getDeviceName } from '../../../core/sync/protocol.js';
import { formatLocalTime } from '../../../core/text/formatTime.js';

/**
 * Returns `formatAuthor({ deviceName, updatedAt }, otherAuthor)`, which says where and when one of
 * two conflicting values was written, such as "Tablet · 16:52".
 */
export function useAuthorLabel() {
  const { clock, device } = useServices();
  const { formatShortTime } = useFormatters();
  const { utcOffsetMinutes } = device.getTimeZone();
  const formatDate = (time) => formatLocalTime(time, utcOffsetMinutes, 'd MMM yyyy');

  return function formatAuthor({ deviceName, updatedAt }, otherAuthor) {
    // Two devices of one model have the same name.
    const isThisDevice =
      deviceName === getDeviceName(device) && deviceName !== otherAuthor.deviceName;
    const date = formatDate(updatedAt);
    const datePrefix = date === formatDate(clock.now()) ? '' : `${date}, `;
    const time = formatShortTime(updatedAt, utcOffsetMinutes);
    return `${isThisDevice ? 'This device' : deviceName} · ${datePrefix}${time}`;
  };
}
