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
function selectFreeColor(name, usedColors) {
  const digits = getRouteNumber(name)?.replace(/\D/g, '');
  const hash = digits ? Number(digits) : sumBy([...name], (character) => character.codePointAt(0));
  const colors = LINE_PALETTE.map((_, index) => LINE_PALETTE[(hash + index) % LINE_PALETTE.length]);
  return colors.find((color) => !usedColors.has(color)) ?? colors[0];
}

/**
 * Returns the colour of a line that follows those of an assignLineColors result. `reservedColors`
 * ignores stored colours, so that storing one changes only a line that would share it.
 */
export function selectDefaultColor(name, { reservedColors, usedColors }) {
  const color = selectFreeColor(name, reservedColors);
  return usedColors.has(color) ? selectFreeColor(name, usedColors) : color;
}

/** Gives each line, in the order of their first runs, `adjustColor(line, storedOrDefaultColor)`. */
function assignColors(linesById, adjustColor = (_line, color) => color) {
  const result = { colorsByLineKey: new Map(), reservedColors: new Set(), usedColors: new Set() };
  const lines = sortBy([...linesById.values()], [({ runs }) => runs[0].route.startedAt, 'key']);
  for (const line of lines) {
    const color = adjustColor(line, line.fields.color ?? selectDefaultColor(line.name, result));
    result.colorsByLineKey.set(line.key, color);
    result.reservedColors.add(selectFreeColor(line.name, result.reservedColors));
    result.usedColors.add(color);
  }
  return result;
}

/** Returns { colorsByLineKey, reservedColors, usedColors } for a network's `linesById`. */
export const assignLineColors = memoizeWeakly((linesById) => assignColors(linesById));

export const getLineColor = ({ linesById }, line) =>
  assignLineColors(linesById).colorsByLineKey.get(line.key);

/** The first record decides, since the others may have come with a line that joined this one. */
export const hasStoredColor = ({ records }) => Boolean(records[0]?.color);

/**
 * Returns the [line, color] pairs to store so that each line of `network` has the colour that it had
 * in `previousNetwork`, and a new line has none of those colours while another is free.
 */
export function listColorPins(previousNetwork, network) {
  const previousLines = [...previousNetwork.linesById.values()];
  const usedColors = new Set(
    previousLines
      .filter(({ id }) => network.linesById.has(id))
      .map((line) => getLineColor(previousNetwork, line))
  );
  const pins = [];
  assignColors(network.linesById, (line, color) => {
    const previousLine = previousNetwork.linesById.get(line.id);
    if (hasStoredColor(line) || (previousLine && hasStoredColor(previousLine))) return color;
    const newColor = usedColors.has(color) ? selectFreeColor(line.name, usedColors) : color;
    const keptColor = previousLine ? getLineColor(previousNetwork, previousLine) : newColor;
    usedColors.add(keptColor);
    if (keptColor !== color) pins.push([line, keptColor]);
    return keptColor;
  });
  return pins;
}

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
