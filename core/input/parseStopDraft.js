import { parseCoordinates } from './parseCoordinates.js';
import { parseDraft } from './parseDraft.js';
import { parsePassingTime } from './parsePassingTime.js';
import { getDwellPosition } from '../route/dwellEdits.js';
import { getPassingTimeRange } from '../route/stopEdits.js';
import { parseStopChanges } from '../route/stopFields.js';
import { formatCoordinates } from '../text/formatQuantity.js';
import { normalizeNumericText } from '../text/normalizeNumericText.js';

/** Returns null for empty text, and NaN for anything but digits. */
function parseCount(text) {
  const digits = normalizeNumericText(text);
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

const FIELD_PARSERS = {
  name: (text) => ({ manualName: text }),
  passingTime: (text, { route, stop, now }) => ({
    passingTime: parsePassingTime(text, {
      range: getPassingTimeRange(route, stop.id, now),
      referenceTime: stop.passingTime,
      utcOffsetMinutes: route.utcOffsetMinutes,
    }),
  }),
  position: (text, { dwell }) =>
    dwell && text === formatCoordinates(dwell) ? getDwellPosition(dwell) : parseCoordinates(text),
  notes: (text) => ({ notes: text }),
  boardingCount: (text) => ({ boardingCount: parseCount(text) }),
  alightingCount: (text) => ({ alightingCount: parseCount(text) }),
};

/** Returns parseDraft's result for a route's stop. `context` is { route, stop, dwell, now }. */
export const parseStopDraft = (draft, context) =>
  parseDraft(draft, (field, text) => parseStopChanges(FIELD_PARSERS[field](text, context)));
