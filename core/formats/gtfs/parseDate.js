import { range, uniq } from 'es-toolkit';

import { AppError } from '../../AppError.js';
import { formatLocalTime } from '../../text/formatTime.js';

const MONTH_NAMES = range(12).map((index) =>
  formatLocalTime(Date.UTC(2000, index), 0, 'MMMM').toLowerCase()
);
const FILLER_PATTERN =
  /^(st|nd|rd|th|of|the|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)$/;

/** Returns `date`, the epoch milliseconds of a UTC midnight, as "7 Jan 2027". */
export const formatDate = (date) => formatLocalTime(date, 0, 'd MMM yyyy');

/** Returns null if the tokens name no day of this century. */
function createDate([yearToken, monthToken, dayToken]) {
  const year = Number(yearToken.length === 2 ? `20${yearToken}` : yearToken);
  const monthIndex = /^[a-z]{3}/.test(monthToken)
    ? MONTH_NAMES.findIndex((name) => name.startsWith(monthToken))
    : monthToken - 1;
  const date = new Date(Date.UTC(year, monthIndex, dayToken));
  const exists = date.getUTCMonth() === monthIndex && date.getUTCDate() === Number(dayToken);
  return exists && year >= 2000 && year < 2100 ? date.getTime() : null;
}

/** Returns each [year, month, day] order in which `tokens` may have been typed. */
function listInterpretations(tokens, text) {
  if (tokens.length === 1 && tokens[0].length === 8) {
    const yearFirst = /(....)(..)(..)/.exec(tokens[0]).slice(1);
    const yearLast = /(..)(..)(....)/.exec(tokens[0]).slice(1);
    return [yearFirst, ...listInterpretations(yearLast, text)];
  }
  if (tokens.length !== 3) return [];
  const [first, second, third] = tokens;
  if (/^\d{4}$/.test(first)) return [tokens];
  const dayFirst = [third, second, first];
  // Every convention that separates numbers with dots puts the day first.
  return /\d\. ?\d+\./.test(text) ? [dayFirst] : [dayFirst, [third, first, second]];
}

/**
 * Returns the typed date as the epoch milliseconds of its UTC midnight.
 * Throws AppError DATE_INVALID, or DATE_AMBIGUOUS with the possible `dates` in its details.
 */
export function parseDate(typedText) {
  const text = typedText.normalize('NFKC').toLowerCase();
  const tokens = (text.match(/\d+|[a-z]+/g) ?? []).filter((token) => !FILLER_PATTERN.test(token));
  const dates = uniq(listInterpretations(tokens, text).map(createDate).filter(Boolean));
  if (dates.length === 0) throw new AppError('DATE_INVALID', `"${typedText}" is not a date`);
  if (dates.length > 1) {
    throw new AppError('DATE_AMBIGUOUS', `"${typedText}" has two interpretations`, { dates });
  }
  return dates[0];
}
