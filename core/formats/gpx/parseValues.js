// Parses the text of GPX elements and attributes. Absent or invalid text gives null.

import { MINUTE_MS } from '../../units.js';

// The pattern bounds the month and day, because Date.parse on Hermes does not.
const TIME_PATTERN =
  /^\s*(\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01]))[T ](\d\d):([0-5]\d)(?::([0-6]\d(?:[.,]\d+)?))? ?(?:Z|UTC|([+-])(\d\d):?([0-5]\d)?)?\s*$/i;
// Receivers without a date, and anonymized traces, write 1970 or year 1.
const MIN_TIME = Date.UTC(1980, 0);
const MAX_TIME = Date.UTC(2200, 0);
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Accepts a decimal comma, which some loggers write under a European locale. */
export function parseDecimal(text) {
  if (!text) return null;
  let value = Number(text);
  if (!value) value = text.trim() ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : null;
}

export function parseBoundedDecimal(text, min, max) {
  const value = parseDecimal(text);
  return value >= min && value <= max ? value : null;
}

function getOffsetMinutes(match) {
  const sign = match[5];
  if (!sign) return 0;
  const minutes = Number(match[6]) * 60 + Number(match[7] ?? 0);
  return sign === '-' ? -minutes : minutes;
}

/** Returns epoch milliseconds. A time without a zone is UTC, as GPX specifies. */
export function parseTime(text) {
  const match = text && TIME_PATTERN.exec(text);
  if (!match) return null;
  const offsetMinutes = getOffsetMinutes(match);
  if (match[2] > 24 || Math.abs(offsetMinutes) > MAX_UTC_OFFSET_MINUTES) return null;
  const minutes = match[2] * 60 + Number(match[3]) - offsetMinutes;
  const time =
    Date.parse(match[1]) + minutes * MINUTE_MS + Math.round(parseDecimal(match[4]) * 1000);
  return time >= MIN_TIME && time < MAX_TIME ? time : null;
}

/** Returns the UTC offset in a time such as 2027-01-07T08:42:00+01:00, or null if it is UTC. */
export function parseUtcOffsetMinutes(text) {
  return (parseTime(text) && getOffsetMinutes(TIME_PATTERN.exec(text))) || null;
}
