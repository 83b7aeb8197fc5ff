import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

import { MAX_PINNED_FONT_SCALE } from '../../styles/theme.js';

const UNSCALED_ROW_WIDTH = 300;

/** Returns the largest font scale at which a row of live figures fits on one line. */
export function useMaxFigureScale() {
  return clamp(useWindowDimensions().width / UNSCALED_ROW_WIDTH, 1, MAX_PINNED_FONT_SCALE);
}
