// The sizes of the table. Its rows are all equally high, so that its three panes stay aligned.
import { clamp, sum } from 'es-toolkit';

import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';

const LINE_HEIGHT = 20;
const MIN_ROW_HEIGHTS = {
  TABLE: 2 * LINE_HEIGHT + spacing.xxs,
  BOTH: 2 * LINE_HEIGHT,
  CHART: LINE_HEIGHT,
};
const MAX_ROW_HEIGHT = 2 * LINE_HEIGHT + spacing.sm;
const STOP_WIDTH_FRACTION = 0.4;
const STOP_WIDTH = 210;
const MAX_STOP_WIDTH = 340;
const MIN_CHART_WIDTH_FRACTION = 0.26;
// The figures are tabular, so a column's width follows from the length of its longest text.
const COLUMN_SIZES = {
  TYPICAL: { minWidth: 58, digitWidth: 8.5 },
  RANGE: { minWidth: 58, digitWidth: 6.5 },
  RUN: { minWidth: 74, digitWidth: 8 },
};

function measureColumn({ kind, cells, total }, fontScale) {
  const { minWidth, digitWidth } = COLUMN_SIZES[kind];
  const maxLength = Math.max(
    total.length,
    ...cells.map(({ text, hasPassed }) => text.length + (hasPassed ? 1 : 0))
  );
  return Math.ceil(fontScale * Math.max(minWidth, maxLength * digitWidth + spacing.md));
}

/**
 * `panes` is TABLE, CHART or BOTH: what stands beside the stops, in a card of `width` and `height`. A
 * chart alone has rows as low as needed to show all of it, down to one line of text.
 */
export function computeGrid({ width, height, fontScale, columns, panes }) {
  const pinnedScale = clamp(fontScale, 1, MAX_PINNED_FONT_SCALE);
  const headerHeight = Math.ceil(sizes.touchTarget * pinnedScale);
  const keyHeight = panes === 'CHART' ? 0 : LINE_HEIGHT * pinnedScale;
  const fittingRowHeight =
    (height - 2 * headerHeight - keyHeight - spacing.xs) / columns[0].cells.length;
  const rowHeight = Math.floor(
    clamp(fittingRowHeight, MIN_ROW_HEIGHTS[panes] * pinnedScale, MAX_ROW_HEIGHT * pinnedScale)
  );
  const columnWidths = columns.map((column) => measureColumn(column, fontScale));
  const contentWidth = sum(columnWidths) + spacing.sm;
  const minStopWidth = Math.min(STOP_WIDTH_FRACTION * width, STOP_WIDTH * pinnedScale);
  const unusedWidth = panes === 'TABLE' ? width - contentWidth : 0;
  const stopWidth = Math.floor(clamp(unusedWidth, minStopWidth, MAX_STOP_WIDTH * pinnedScale));
  const figuresWidth = {
    TABLE: width - stopWidth,
    CHART: 0,
    BOTH: clamp(contentWidth, 0, Math.floor((1 - MIN_CHART_WIDTH_FRACTION) * width) - stopWidth),
  }[panes];
  let left = 0;
  return {
    rowHeight,
    headerHeight,
    nameLineCount: rowHeight >= Math.floor(2 * LINE_HEIGHT * pinnedScale) ? 2 : 1,
    stopWidth,
    figuresWidth,
    chartWidth: width - stopWidth - figuresWidth,
    contentWidth,
    columns: columns.map((column, index) => {
      left += columnWidths[index];
      return { ...column, left: left - columnWidths[index], width: columnWidths[index] };
    }),
  };
}
