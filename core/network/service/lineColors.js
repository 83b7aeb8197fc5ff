import { sumBy } from 'es-toolkit';

import { getRouteNumber } from '../../text/routeLabels.js';

/** The colours of lines, by name, as they appear on a light page and in files. */
export const LINE_COLORS = {
  Red: '#C62F4B',
  Blue: '#1F62C4',
  Green: '#1B7A4B',
  Purple: '#6B4BB3',
  Orange: '#B4530A',
};
export const LINE_PALETTE = Object.values(LINE_COLORS);

/** Returns the default colour of a route `name` as an index. A line number has one colour. */
function getPaletteIndex(name) {
  const digits = getRouteNumber(name)?.replace(/\D/g, '');
  const hash = digits ? Number(digits) : sumBy([...name], (character) => character.codePointAt(0));
  return hash % LINE_PALETTE.length;
}

export const getLineColor = ({ name, fields }) =>
  fields.color ?? LINE_PALETTE[getPaletteIndex(name)];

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
