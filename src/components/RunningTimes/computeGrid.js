// The sizes of the table. Its rows are all equally high, so that its three panes stay aligned.
import { clamp, sum } from 'es-toolkit';

import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';

const ROW_HEIGHT = 44;
const WIDE_ROW_HEIGHT = 40;
const STOP_WIDTH_FRACTION = 0.4;
const MAX_STOP_WIDTH = 210;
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

/** `panes` is TABLE, CHART or BOTH: what stands beside the stops in a table that is `width` wide. */
export function computeGrid({ width, fontScale, columns, panes }) {
  const pinnedScale = Math.min(fontScale, MAX_PINNED_FONT_SCALE);
  const stopWidth = Math.round(Math.min(STOP_WIDTH_FRACTION * width, MAX_STOP_WIDTH * pinnedScale));
  const columnWidths = columns.map((column) => measureColumn(column, fontScale));
  const contentWidth = sum(columnWidths) + spacing.sm;
  const figuresWidth = {
    TABLE: width - stopWidth,
    CHART: 0,
    BOTH: clamp(contentWidth, 0, Math.floor((1 - MIN_CHART_WIDTH_FRACTION) * width) - stopWidth),
  }[panes];
  let left = 0;
  return {
    rowHeight: Math.ceil(
      (panes === 'BOTH' ? WIDE_ROW_HEIGHT : ROW_HEIGHT) * Math.max(1, pinnedScale)
    ),
    headerHeight: Math.ceil(sizes.touchTarget * Math.max(1, pinnedScale)),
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
