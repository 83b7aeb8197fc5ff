import { sortBy, sumBy } from 'es-toolkit';

import { memoizeWeakly } from '../../memoizeWeakly.js';
import { getRouteNumber } from '../../text/routeLabels.js';

/**
 * The colours of lines, by name, as they appear on a light page and in files. Their count is coprime
 * to 10, so numbers that end alike (7, 27, 107) start from different colours.
 */
export const LINE_COLORS = {
  Red: '#C62F4B',
  Blue: '#1F62C4',
  Green: '#1B7A4B',
  Magenta: '#BB1FAE',
  Orange: '#B4530A',
  Cyan: '#008099',
  Purple: '#743BB0',
  Olive: '#767600',
  Brown: '#5C3A2A',
};
export const LINE_PALETTE = Object.values(LINE_COLORS);

/**
 * Returns the colour that the number in `name`, or else its letters, select. If that is one of
 * `usedColors`, returns the next colour that is not, where there is one.
 */
export function selectDefaultColor(name, usedColors) {
  const digits = getRouteNumber(name)?.replace(/\D/g, '');
  const hash = digits ? Number(digits) : sumBy([...name], (character) => character.codePointAt(0));
  const colors = LINE_PALETTE.map((_, index) => LINE_PALETTE[(hash + index) % LINE_PALETTE.length]);
  return colors.find((color) => !usedColors.has(color)) ?? colors[0];
}

/**
 * Returns { colorsByLineKey, usedColors } for a network's `linesById`. Lines take their default colours
 * in the order of their first runs, so neither a new line nor a chosen colour changes another line's.
 */
export const assignLineColors = memoizeWeakly((linesById) => {
  const colorsByLineKey = new Map();
  const usedColors = new Set();
  const lines = sortBy([...linesById.values()], [({ runs }) => runs[0].route.startedAt, 'key']);
  for (const { key, name, fields } of lines) {
    const defaultColor = selectDefaultColor(name, usedColors);
    usedColors.add(defaultColor);
    colorsByLineKey.set(key, fields.color ?? defaultColor);
  }
  return { colorsByLineKey, usedColors };
});

export const getLineColor = ({ linesById }, line) =>
  assignLineColors(linesById).colorsByLineKey.get(line.key);

/** Returns a typed hexadecimal colour as "#RRGGBB", or null if it is none. */
export function parseColor(text) {
  const [, digits] =
    /^(?:#|0x)?([\da-f]{6}|[\da-f]{3})$/i.exec(text.normalize('NFKC').replace(/\s/g, '')) ?? [];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}

/** Returns black or white, whichever differs more in luma from the "#RRGGBB" `color`. */
export function getContrastColor(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => parseInt(digits, 16));
  return 0.299 * red + 0.587 * green + 0.114 * blue < 128 ? '#FFFFFF' : '#000000';
}
