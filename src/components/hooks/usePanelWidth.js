import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

import { useIsWideLayout } from './useIsWideLayout.js';
import { sizes } from '../../styles/theme.js';

const MAX_WIDTH_FRACTION = 0.47;

/** Returns the width of a map screen's sheet. Beside the map, it grows with the text size. */
export function usePanelWidth() {
  const { width, fontScale } = useWindowDimensions();
  if (!useIsWideLayout()) return width;
  return Math.round(
    clamp(sizes.sidePanel * fontScale, sizes.sidePanel, MAX_WIDTH_FRACTION * width)
  );
}
