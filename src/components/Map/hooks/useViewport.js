import { useState } from 'react';

import { FLY_OVER_CONTROLS_HEIGHT } from '../components/FlyOverControls.js';
import { BUTTON_COLUMN_WIDTH, SINGLE_COLUMN_MIN_HEIGHT } from '../components/MapButtons.js';

/** Returns the map's `viewport`, whose margins hold `insets` and its controls, and its `onLayout`. */
export function useViewport({ top = 0, bottom = 0 } = {}, { isFlyingOver, hasGridButton }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const hasSecondColumn = hasGridButton && size.height - top - bottom < SINGLE_COLUMN_MIN_HEIGHT;
  return {
    viewport: {
      ...size,
      top,
      right: hasSecondColumn && !isFlyingOver ? BUTTON_COLUMN_WIDTH : 0,
      bottom: bottom + (isFlyingOver ? FLY_OVER_CONTROLS_HEIGHT : 0),
      left: 0,
    },
    onLayout({ nativeEvent }) {
      const { width, height } = nativeEvent.layout;
      // A screen that another one covers may be laid out with no size.
      if (width > 0 && height > 0) setSize({ width, height });
    },
  };
}
