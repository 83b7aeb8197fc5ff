import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units.js';
import { formatCount } from './formatQuantity.js';

const TIME_UNITS = [
  ['day', DAY_MS],
  ['hour', HOUR_MS],
  ['minute', MINUTE_MS],
];

/** Formats `time` as the wall-clock time at `utcOffsetMinutes`, with a date-fns `pattern`. */
export function formatLocalTime(time, utcOffsetMinutes, pattern) {
  return format(new UTCDateMini(time + utcOffsetMinutes * MINUTE_MS), pattern);
}

/** Returns functions of (time, utcOffsetMinutes) that give the time of day, with and without seconds. */
export function createTimeFormatters(uses24HourClock) {
  return {
    formatTime: (time, utcOffsetMinutes) =>
      formatLocalTime(time, utcOffsetMinutes, uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss aaa'),
    formatShortTime: (time, utcOffsetMinutes) =>
      formatLocalTime(time, utcOffsetMinutes, uses24HourClock ? 'HH:mm' : 'h:mm aaa'),
  };
}

/** Returns the local date of `time` as the epoch milliseconds of that date's UTC midnight. */
export const getLocalDate = (time, utcOffsetMinutes) =>
  Math.floor((time + utcOffsetMinutes * MINUTE_MS) / DAY_MS) * DAY_MS;

const padNumber = (value) => String(value).padStart(2, '0');

/** Returns "0:41", "20:47" or "1:05:09". */
export function formatDuration(durationS) {
  const minutes = Math.floor(durationS / 60);
  const seconds = padNumber(Math.floor(durationS % 60));
  if (minutes < 60) return `${minutes}:${seconds}`;
  return `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}:${seconds}`;
}

/** Returns "22 s", "21 min" or "1 h 5 min". */
export function formatRoundedDuration(durationS) {
  if (durationS < 59.5) return `${Math.round(durationS)} s`;
  const minutes = Math.round(durationS / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** Returns "just now", "5 minutes ago" or "2 days ago". */
export function formatTimeAgo(time, now) {
  const [unit, unitMs] = TIME_UNITS.find(([, durationMs]) => now - time >= durationMs) ?? [];
  return unit ? `${formatCount(Math.floor((now - time) / unitMs), unit)} ago` : 'just now';
}
