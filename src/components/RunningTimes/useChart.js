import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { planChart } from './planChart.js';
import { MAX_PINNED_FONT_SCALE } from '../../styles/theme.js';

const TICK_LABEL_WIDTH = 52;

/** Returns the plan of the chart, with its `width`, `labelWidth` and `getX(timeS)`; null if it has no width. */
export function useChart(times, width) {
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    if (width === 0) return null;
    const labelWidth = TICK_LABEL_WIDTH * Math.min(fontScale, MAX_PINNED_FONT_SCALE);
    const plotWidth = width - labelWidth;
    const plan = planChart(times, plotWidth / labelWidth);
    const getX = (timeS) => labelWidth / 2 + (plotWidth * timeS) / plan.endS;
    return { ...plan, width, labelWidth, getX };
  }, [times, width, fontScale]);
}
