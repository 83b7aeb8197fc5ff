// Formats values as the text of XML 1.0 elements and attributes.

const ESCAPES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  // A parser would normalize a literal carriage return to a line feed.
  '\r': '&#13;',
  // XML forbids these two, but they separate words.
  '\v': ' ',
  '\f': ' ',
};
const UNSAFE_CHARACTER_PATTERN = /[&<>"]|[^\t\n -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Escapes markup in `text`, and removes the code points that XML cannot represent. */
export const escapeXml = (text) =>
  text.replace(UNSAFE_CHARACTER_PATTERN, (character) => ESCAPES[character] ?? '');

/** Returns an xsd:decimal. String(value) alone would use an exponent below 1e-6. */
export const formatDecimal = (value) =>
  Math.abs(value) < 1e-6 ? value.toFixed(15).replace(/\.?0+$/, '') : String(value);

/** Returns an xsd:dateTime in UTC, with milliseconds only if `time` has any. */
export const formatUtcTime = (time) => new Date(time).toISOString().replace('.000', '');
