// Departures are a list of { startMinute, endMinute, intervalMinutes }, in minutes after the
// midnight that starts the service day. A single departure has equal ends and a null interval.
import { range, uniq } from 'es-toolkit';

import { AppError } from '../../AppError.js';
import { MAX_DEPARTURE_COUNT } from '../../records/networkRecords.js';
import { formatCount } from '../../text/formatQuantity.js';
import { normalizeNumericText } from '../../text/normalizeNumericText.js';

export const DAY_MINUTES = 24 * 60;
const MAX_TEXT_LENGTH = 10000;
// In "23:30, 00:15", the second bus leaves after the first.
const EVENING_START_MINUTE = 18 * 60;
const NIGHT_END_MINUTE = 4 * 60;

const TIME = String.raw`\d{1,2}(?:[:.h]?\d\d(?::00)?|h)?(?!\d)(?: ?[ap]\.?m\.?)?`;
const INTERVAL = String.raw`(?:every|each|/) *(\d+)? *(minutes?|mins?\.?|m\b|'|hours?|hrs?|h\b)?`;
const ITEM_PATTERN = new RegExp(
  String.raw`^(?:from +)?(${TIME})(?: *(?:to|until|till|-) *(${TIME})(?:[ ,]*${INTERVAL})?)?(?:[\s,;|]+(?:and +|then +)?|\.?$)`
);

function throwError(reason, text) {
  throw new AppError('DEPARTURES_INVALID', `Invalid departures at "${text}"`, { reason });
}

function parseMinute(text) {
  const [, hourText, minuteText = 0, period] =
    /^(\d{1,2}?)(?:[:.h]?(\d\d))?(?!\d).*?(?:([ap])\.?m\.?)?$/.exec(text);
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || hour > (period ? 12 : 29)) throwError(`There is no time ${text}.`, text);
  return 60 * (period ? (hour % 12) + (period === 'p' ? 12 : 0) : hour) + minute;
}

function parseItem([text, startText, endText, countText, unit], previousMinute) {
  let startMinute = parseMinute(startText);
  if (previousMinute >= EVENING_START_MINUTE && startMinute < NIGHT_END_MINUTE) {
    startMinute += DAY_MINUTES;
  }
  if (!endText) return { startMinute, endMinute: startMinute, intervalMinutes: null };

  const intervalMinutes = unit?.startsWith('h') ? 60 * (countText ?? 1) : Number(countText);
  if (!(intervalMinutes >= 1 && intervalMinutes <= DAY_MINUTES)) {
    throwError(`Say how often, such as ${startText} to ${endText} every 15 min.`, text);
  }
  let endMinute = parseMinute(endText);
  if (endMinute < startMinute) {
    // "9 to 5" could end at 17:00 or at 05:00.
    if (startMinute < 13 * 60 && !/^0|m/.test(endText)) {
      throwError(`${endText} is before ${startText}. Use 24-hour times, or add am or pm.`, text);
    }
    endMinute += DAY_MINUTES;
  }
  if (endMinute < startMinute) throwError(`${endText} is before ${startText}.`, text);
  return { startMinute, endMinute, intervalMinutes };
}

/** Returns the distinct minutes at which a bus leaves. */
export const listDepartureMinutes = (departures) =>
  uniq(
    departures.flatMap(({ startMinute, endMinute, intervalMinutes }) =>
      range(startMinute, endMinute + 1, intervalMinutes ?? 1)
    )
  );

/** Reads "06:10, 07:00 to 20:00 every 15 min". Throws AppError DEPARTURES_INVALID with a `reason`. */
export function parseDepartures(typedText) {
  const limitReason = `Enter ${MAX_DEPARTURE_COUNT} departures or fewer.`;
  if (typedText.length > MAX_TEXT_LENGTH) throwError(limitReason, `offset ${MAX_TEXT_LENGTH}`);
  let text = normalizeNumericText(typedText);
  const departures = [];
  while (text) {
    const match = ITEM_PATTERN.exec(text);
    if (!match) {
      const [word] = /^[^,;\n]{0,20}/.exec(text);
      throwError(`“${word}” is not a time. Write 06:30, or 06:00 to 20:00 every 15 min.`, word);
    }
    departures.push(parseItem(match, departures.at(-1)?.endMinute));
    text = text.slice(match[0].length);
  }
  if (departures.length === 0) throwError('Enter at least one departure.', typedText);
  if (
    listDepartureMinutes(departures).length > MAX_DEPARTURE_COUNT ||
    departures.length > MAX_DEPARTURE_COUNT
  ) {
    throwError(limitReason, typedText);
  }
  return departures;
}

/** Returns "06:05", or "24:30" on the next calendar day. */
export const formatMinute = (minute) =>
  [Math.floor(minute / 60), minute % 60].map((value) => String(value).padStart(2, '0')).join(':');

/** The inverse of parseDepartures. */
export const formatDepartures = (departures) =>
  departures
    .map(({ startMinute, endMinute, intervalMinutes }) =>
      intervalMinutes === null
        ? formatMinute(startMinute)
        : `${formatMinute(startMinute)} to ${formatMinute(endMinute % DAY_MINUTES)} every ${intervalMinutes} min`
    )
    .join(', ');

/** Returns "57 departures, 06:00 to 20:00". */
export function describeDepartures(departures) {
  const minutes = listDepartureMinutes(departures);
  const times = uniq([Math.min(...minutes), Math.max(...minutes)]).map(formatMinute);
  return `${formatCount(minutes.length, 'departure')}, ${times.join(' to ')}`;
}
