// Arabic-Indic, Persian, Devanagari, Bengali and Thai digits.
const LOCAL_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

function convertDigit(digit) {
  const codePoint = digit.codePointAt(0);
  return codePoint - ZERO_CODE_POINTS.findLast((zeroCodePoint) => zeroCodePoint <= codePoint);
}

/** Returns `text` in lower case, with the ASCII form of what keyboards and pasting substitute. */
export function normalizeNumericText(text) {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .normalize('NFKC')
    .replace(LOCAL_DIGIT_PATTERN, convertDigit)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u060c\u3001]/g, ',')
    .replace(/\u066b/g, '.')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
