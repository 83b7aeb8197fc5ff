import { once, range } from 'es-toolkit';

// A spreadsheet reads dates in the language of its installation, which need not be the phone's.
const SPREADSHEET_LOCALES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pl', 'pt', 'sv', undefined];
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const CONSTANT_PATTERN =
  /^(true|false|wahr|falsch|vrai|faux|verdadero|verdadeiro|falso|vero|(on)?waar|#[a-z/\d]+[!?]|#n\/a)$/i;
// A spreadsheet shows such a number as it is written.
const PLAIN_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;
const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const NUMBER_LETTERS_PATTERN = /(\d)(\s*[ap]\.?m\b|\s+[ap]$|[et](?=[+-]?\d))/gi;

const listWords = (text) => text.toLowerCase().match(WORD_PATTERN) ?? [];

const getMonthWords = once(() => {
  const dates = range(12).map((month) => Date.UTC(2001, month, 15));
  const formats = SPREADSHEET_LOCALES.flatMap((locale) =>
    ['long', 'short'].map((month) => new Intl.DateTimeFormat(locale, { month }))
  );
  return new Set([
    'sept',
    ...formats.flatMap((format) => dates.flatMap((date) => listWords(format.format(date)))),
  ]);
});

/** Returns whether `text` reads as a number, date or time: 007, (12), 5%, 12/12, 1 May, 10 AM. */
const isValue = (text) =>
  /\d/.test(text) &&
  !PLAIN_INTEGER_PATTERN.test(text) &&
  listWords(text.replace(NUMBER_LETTERS_PATTERN, '$1')).every((word) => getMonthWords().has(word));

/** Puts an apostrophe before a user's text that a spreadsheet would evaluate or convert. */
export const escapeCellText = (text) =>
  text && (FORMULA_PATTERN.test(text) || CONSTANT_PATTERN.test(text) || isValue(text))
    ? `'${text}`
    : text;
