import { clamp, minBy } from 'es-toolkit';

import { AppError } from '../AppError.js';
import { createPassingTimeOrderError } from '../route/stopEdits.js';
import { normalizeNumericText } from '../text/normalizeNumericText.js';
import { DAY_MS } from '../units.js';

const MERIDIEM_PATTERN = / ?([ap])\.?(?: ?m\.?)?$/;
const UNIT_PATTERN = / ?(?:h|hrs?|uhr|m|min|s)?[.:]?$/;
const TIME_PATTERNS = [
  /^(\d{1,2}?)(\d\d)(\d\d)?$/,
  /^(\d{1,2})(?: ?[:;.,h -] ?(\d{1,2})(?: ?(?:[:;.,m -]|min) ?(\d{1,2}))?)?$/,
];

/** Returns { hourOptions, minutes, seconds }. "7:05" has two hour options; "07:05" has one. */
function parseClockTime(text) {
  const createError = (code) =>
    new AppError(code, `text is not a clock time: ${text.slice(0, 40)}`);
  const normalizedText = normalizeNumericText(text);
  const meridiem = MERIDIEM_PATTERN.exec(normalizedText)?.[1];
  const digits = normalizedText.replace(meridiem ? MERIDIEM_PATTERN : UNIT_PATTERN, '');
  const match = TIME_PATTERNS.map((pattern) => pattern.exec(digits)).find(Boolean);
  if (!match) throw createError('TIME_UNREADABLE');

  const [, hourText, minuteText = meridiem && '00', secondText = '00'] = match;
  if (minuteText?.length !== 2 || secondText.length !== 2) throw createError('TIME_INCOMPLETE');
  const [hours, minutes, seconds] = [hourText, minuteText, secondText].map(Number);
  if (hours > 24) throw createError('HOURS_OUT_OF_RANGE');
  if (minutes > 59 || seconds > 59) throw createError('MINUTES_OUT_OF_RANGE');
  if ((meridiem === 'a' && hours > 12) || (meridiem === 'p' && hours % 24 === 0)) {
    throw createError('MERIDIEM_CONFLICT');
  }

  let hourOptions = [hours % 12, (hours % 12) + 12];
  if (meridiem) hourOptions = [hourOptions[meridiem === 'a' ? 0 : 1]];
  else if (hours > 12 || hourText.startsWith('0')) hourOptions = [hours];
  return { hourOptions, minutes, seconds };
}

/**
 * Returns the epoch time that the wall-clock `text` denotes within `range`, a result of
 * getPassingTimeRange, on the day nearest to `referenceTime`. Throws AppError naming the cause.
 */
export function parsePassingTime(text, { range, referenceTime, utcOffsetMinutes }) {
  const { hourOptions, minutes, seconds } = parseClockTime(text);
  // Bounds are displayed in whole seconds, so the displayed lower bound must be accepted.
  const isInRange = (time) => time > range.minTime - 1000 && time <= range.maxTime;
  const times = hourOptions.flatMap((hours) => {
    const timeOfDayMs = ((hours * 60 + minutes - utcOffsetMinutes) * 60 + seconds) * 1000;
    const dayIndex = Math.floor((referenceTime - timeOfDayMs) / DAY_MS);
    const candidates = [dayIndex, dayIndex + 1].map((index) => index * DAY_MS + timeOfDayMs);
    return minBy(candidates.filter(isInRange), (time) => Math.abs(time - referenceTime)) ?? [];
  });
  if (times.length === 0) throw createPassingTimeOrderError(text, range);
  if (times.length > 1) throw new AppError('TIME_AMBIGUOUS', `text ${text} matches times ${times}`);
  return clamp(times[0], range.minTime, range.maxTime);
}
