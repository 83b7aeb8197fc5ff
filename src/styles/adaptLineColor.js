import Color from 'color';

import { LINE_PALETTE } from '../../core/network/service/lineColors.js';

const MIN_CONTRAST = 4.5;
const MIX_STEP = 0.05;

/**
 * Returns a line's `color` as it is drawn in a theme: a palette colour's tint, or else the colour made
 * just dark or light enough to stand out on the theme's surfaces and to carry its onRoute text.
 */
export function adaptLineColor(color, { dark, colors }) {
  const tint = colors.routePalette[LINE_PALETTE.indexOf(color)];
  if (tint) return tint;
  const [surface, extreme] = [Color(colors.surface), Color(dark ? 'white' : 'black')];
  for (let weight = 0; ; weight += MIX_STEP) {
    const mixedColor = Color(color).mix(extreme, weight).hex();
    if (Color(mixedColor).contrast(surface) >= MIN_CONTRAST) return mixedColor;
  }
}
