// Another tool's GPX names no time zone, so a route gets the device's, or one for a chosen offset.
import { range } from 'es-toolkit';

import { MINUTE_MS } from '../units.js';

const FRACTIONAL_OFFSET_ZONES = new Map([
  [-570, 'Pacific/Marquesas'],
  [-210, 'America/St_Johns'],
  [-150, 'America/St_Johns'],
  [210, 'Asia/Tehran'],
  [270, 'Asia/Kabul'],
  [330, 'Asia/Kolkata'],
  [345, 'Asia/Kathmandu'],
  [390, 'Asia/Yangon'],
  [525, 'Australia/Eucla'],
  [570, 'Australia/Darwin'],
  [630, 'Australia/Adelaide'],
  [765, 'Pacific/Chatham'],
  [825, 'Pacific/Chatham'],
]);

/** Every UTC offset in use, ascending. */
export const UTC_OFFSETS_MINUTES = [
  ...range(-12 * 60, 15 * 60, 60),
  ...FRACTIONAL_OFFSET_ZONES.keys(),
].sort((first, second) => first - second);

/** Returns the offset that the IANA zone `timeZone` has at `time`. */
export function getUtcOffsetMinutes(timeZone, time) {
  // Hermes does not format timeZoneName reliably, so the offset is derived from the wall clock.
  const wallClockText = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }).format(time);
  const [month, day, year, hour, minute] = wallClockText.match(/\d+/g).map(Number);
  // With hour12 off, some engines write the first hour of a day as 24.
  const wallClockTime = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockTime / MINUTE_MS - Math.floor(time / MINUTE_MS);
}

/** Returns the name of an IANA zone that has `utcOffsetMinutes`, one of UTC_OFFSETS_MINUTES. */
export function getOffsetZoneName(utcOffsetMinutes) {
  if (utcOffsetMinutes === 0) return 'UTC';
  // The sign in an Etc zone name is the opposite of the offset's.
  const fixedZone = `Etc/GMT${utcOffsetMinutes > 0 ? '-' : '+'}${Math.abs(utcOffsetMinutes) / 60}`;
  return FRACTIONAL_OFFSET_ZONES.get(utcOffsetMinutes) ?? fixedZone;
}

/** Returns { timeZone, utcOffsetMinutes }: `deviceZone`, unless another valid offset is given. */
export function selectTimeZone(utcOffsetMinutes, deviceZone) {
  const isDeviceOffset = utcOffsetMinutes === deviceZone.utcOffsetMinutes;
  if (isDeviceOffset || !UTC_OFFSETS_MINUTES.includes(utcOffsetMinutes)) return deviceZone;
  return { timeZone: getOffsetZoneName(utcOffsetMinutes), utcOffsetMinutes };
}

/** Returns "UTC", "UTC+2" or "UTC−3:30". */
export function formatUtcOffset(utcOffsetMinutes) {
  if (utcOffsetMinutes === 0) return 'UTC';
  const minutes = Math.abs(utcOffsetMinutes);
  const sign = utcOffsetMinutes < 0 ? '−' : '+';
  return `UTC${sign}${Math.floor(minutes / 60)}${minutes % 60 ? `:${minutes % 60}` : ''}`;
}

/** Returns the zone of `route` for its user: a place, or else its offset, never an Etc name. */
export const formatTimeZone = ({ timeZone, utcOffsetMinutes }) =>
  timeZone && !timeZone.startsWith('Etc/')
    ? timeZone.replace(/_/g, ' ')
    : formatUtcOffset(utcOffsetMinutes);
