// Row heights are computed, not measured, so that the virtualised table can jump to any row.
import { sumBy } from 'es-toolkit';

import { sizes, spacing } from '../../styles/theme.js';

// Metrics of the bodyMedium and bodySmall fonts, rounded up.
const LINE_HEIGHT = 20;
const DETAIL_LINE_HEIGHT = 18;
const NARROW_CHARACTER_WIDTH = 7.2;
const CAPITAL_WIDTH = 10;
const FULL_WIDTH = 14.5;
const FIRST_FULL_WIDTH_CODE_POINT = 0x1100;
const MIN_NAME_WIDTH = 120;
const MIN_SUGGESTION_WIDTH = 300;

const LEG_GAP_DETAILS = {
  PAUSE: { icon: 'pause-circle-outline', text: 'Paused since the previous stop', isWarning: true },
  OUTAGE: { icon: 'crosshairs-off', text: 'GPS lost since the previous stop', isWarning: true },
};
const ESTIMATED_DETAIL = {
  icon: 'map-marker-question-outline',
  text: 'Estimated position',
  isWarning: true,
};

/** Returns the lines shown under a stop's name: { icon, text, isWarning }. */
export function listStopDetails({ legGap, positionSource, boardingCount, alightingCount, notes }) {
  const countText = [
    boardingCount !== null && `${boardingCount} on`,
    alightingCount !== null && `${alightingCount} off`,
  ]
    .filter(Boolean)
    .join(' · ');
  return [
    LEG_GAP_DETAILS[legGap],
    positionSource === 'ESTIMATED' && ESTIMATED_DETAIL,
    countText && { icon: 'account-multiple-outline', text: countText },
    notes && { icon: 'note-text-outline', text: notes },
  ].filter(Boolean);
}

/** Returns the column widths. If `isStacked`, the figures stand under the name instead of beside it. */
export function computeColumns({ tableWidth, fontScale, uses24HourClock }) {
  const timeWidth = (uses24HourClock ? 68 : 90) * fontScale;
  const distanceWidth = 60 * fontScale;
  const durationWidth = 46 * fontScale;
  const contentWidth = tableWidth - sizes.touchTarget - spacing.xs - spacing.lg;
  const remainingWidth = contentWidth - timeWidth - distanceWidth - durationWidth;
  const isStacked = remainingWidth < MIN_NAME_WIDTH * fontScale;
  const nameWidth = isStacked ? contentWidth : remainingWidth;
  const hasStackedActions = contentWidth < MIN_SUGGESTION_WIDTH * fontScale;
  return {
    isStacked,
    hasStackedActions,
    fontScale,
    contentWidth,
    nameWidth,
    timeWidth,
    distanceWidth,
    durationWidth,
  };
}

function estimateCharacterWidth(character) {
  if (character.codePointAt(0) >= FIRST_FULL_WIDTH_CODE_POINT) return FULL_WIDTH;
  return /[a-ln-vx-z.,'()-]/.test(character) ? NARROW_CHARACTER_WIDTH : CAPITAL_WIDTH;
}

/** Returns how many lines `text` needs when it wraps at spaces to `lineWidth`. */
function estimateLineCount(text, lineWidth) {
  let lineCount = 0;
  let freeWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = sumBy([...word], estimateCharacterWidth);
    if (wordWidth > freeWidth) {
      const addedLineCount = Math.ceil(wordWidth / lineWidth);
      lineCount += addedLineCount;
      freeWidth = addedLineCount * lineWidth;
    }
    freeWidth -= wordWidth + spacing.xs;
  }
  return Math.max(1, lineCount);
}

function measureRow({ stop }, columns) {
  const { isStacked, fontScale, contentWidth, nameWidth, timeWidth, distanceWidth, durationWidth } =
    columns;
  if (!stop) {
    const textHeight = (LINE_HEIGHT + DETAIL_LINE_HEIGHT) * fontScale + spacing.md;
    return { length: Math.ceil(textHeight + (columns.hasStackedActions ? sizes.touchTarget : 0)) };
  }
  const nameLineCount = estimateLineCount(stop.name, nameWidth / fontScale);
  const figureLineCount = isStacked
    ? Math.ceil((timeWidth + distanceWidth + durationWidth) / contentWidth)
    : 0;
  const textHeight =
    (nameLineCount + figureLineCount) * LINE_HEIGHT +
    listStopDetails(stop).length * DETAIL_LINE_HEIGHT;
  return {
    nameLineCount,
    length: Math.max(sizes.touchTarget, Math.ceil(textHeight * fontScale) + spacing.md),
  };
}

/** Returns `rows` with their vertical `offset` and `length`, and a stop's `nameLineCount`. */
export function layOutRows(rows, columns) {
  let offset = 0;
  return rows.map((row) => {
    const layout = { ...row, ...measureRow(row, columns), offset };
    offset += layout.length;
    return layout;
  });
}
