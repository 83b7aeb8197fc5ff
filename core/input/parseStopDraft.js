import { normalizeNumericText } from './normalizeNumericText.js';
import { parseCoordinates } from './parseCoordinates.js';
import { parsePassingTime } from './parsePassingTime.js';
import { AppError } from '../AppError.js';
import { getDwellPosition } from '../route/dwellEdits.js';
import { getPassingTimeRange } from '../route/stopEdits.js';
import { parseStopChanges } from '../route/stopFields.js';
import { formatCoordinates } from '../text/formatQuantity.js';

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

/**
 * Converts `draft`, the text of each touched form field, to { changes, errors }: the stop changes
 * of the valid fields, and an AppError per invalid field. `context` is { route, stop, dwell, now }.
 */
export function parseStopDraft(draft, context) {
  const changes = {};
  const errors = {};
  for (const [field, text] of Object.entries(draft)) {
    try {
      Object.assign(changes, parseStopChanges(FIELD_PARSERS[field](text, context)));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      errors[field] = error;
    }
  }
  return { changes, errors };
}
