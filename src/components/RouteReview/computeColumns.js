import { sizes, spacing } from '../../styles/theme.js';

const MIN_NAME_WIDTH = 120;
const MIN_SUGGESTION_WIDTH = 300;

/** Returns the column widths. If `isStacked`, the figures stand under the name instead of beside it. */
export function computeColumns({ tableWidth, fontScale, uses24HourClock }) {
  const timeWidth = (uses24HourClock ? 68 : 90) * fontScale;
  const distanceWidth = 60 * fontScale;
  const durationWidth = 46 * fontScale;
  const contentWidth = tableWidth - sizes.touchTarget - spacing.xs - spacing.lg;
  const remainingWidth = contentWidth - timeWidth - distanceWidth - durationWidth;
  const isStacked = remainingWidth < MIN_NAME_WIDTH * fontScale;
  const hasStackedActions = contentWidth < MIN_SUGGESTION_WIDTH * fontScale;
  return { isStacked, hasStackedActions, timeWidth, distanceWidth, durationWidth };
}
