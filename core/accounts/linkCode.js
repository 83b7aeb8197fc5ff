import * as v from 'valibot';

import { MINUTE_MS } from '../units.js';

// Crockford's base 32, which omits I, L, O and U. Twelve characters hold 60 bits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LINK_CODE_LENGTH = 12;
export const LINK_CODE_TTL_MS = 10 * MINUTE_MS;

/** Returns the code for LINK_CODE_LENGTH `randomBytes`. */
export function encodeLinkCode(randomBytes) {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Returns `code` in groups: "7K2M-Q9XD-04TB". */
export function formatLinkCode(code) {
  return code.match(/.{4}/g).join('-');
}

function normalizeLinkCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200B-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const linkCodeSchema = v.pipe(
  v.string(),
  v.transform(normalizeLinkCode),
  v.length(LINK_CODE_LENGTH, `A link code has ${LINK_CODE_LENGTH} letters and digits.`)
);
