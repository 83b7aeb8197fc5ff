import { clamp, mapValues, omit } from 'es-toolkit';
import { useState } from 'react';

import { describeInputError } from '../../../core/input/describeInputError.js';
import { parseStopDraft } from '../../../core/input/parseStopDraft.js';
import { MAX_PASSENGER_COUNT } from '../../../core/limits.js';
import { resolveStopTimes } from '../../../core/route/dwellEdits.js';
import { getPassingTimeRange } from '../../../core/route/stopEdits.js';
import { formatCoordinates } from '../../../core/text/formatQuantity.js';
import { useFormDraft } from '../hooks/useFormDraft.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useServices } from '../hooks/useServices.js';

/** The state of the stop form: a draft of texts, and the stop changes that they stand for. */
export function useStopForm(route, stop, dwell) {
  const { clock } = useServices();
  const formatters = useFormatters();
  // Errors appear on submit, and each disappears when its field is edited.
  const [submittedErrors, setSubmittedErrors] = useState({});
  const formatTime = (time) => formatters.formatTime(time, route.utcOffsetMinutes);
  const storedTexts = {
    // Null for an automatic name, so that typing the same text makes it the user's own.
    name: stop.manualName,
    passingTime: formatTime(stop.passingTime),
    position: stop.lat === null ? '' : formatCoordinates(stop),
    notes: stop.notes,
    boardingCount: String(stop.boardingCount ?? ''),
    alightingCount: String(stop.alightingCount ?? ''),
  };
  const draft = useFormDraft(storedTexts);
  const context = { route, stop, dwell, now: clock.now() };
  const { changes, errors } = parseStopDraft(draft.changes, context);
  const editedStop = { ...stop, ...changes, ...resolveStopTimes(changes, context) };

  function setText(field, text) {
    draft.setValue(field, text);
    setSubmittedErrors((fieldErrors) => omit(fieldErrors, [field]));
  }

  return {
    changes,
    editedStop,
    draft,
    hasChanges: draft.hasChanges,
    texts: {
      ...storedTexts,
      name: stop.name,
      passingTime: formatTime(editedStop.passingTime),
      ...draft.changes,
    },
    errorMessages: mapValues(submittedErrors, (error) => describeInputError(error, formatTime)),
    setText,
    setPosition: (point) => setText('position', formatCoordinates(point)),

    stepPassingTime(deltaMs) {
      const { minTime, maxTime } = getPassingTimeRange(route, stop.id, clock.now());
      setText('passingTime', formatTime(clamp(editedStop.passingTime + deltaMs, minTime, maxTime)));
    },

    stepCount(field, delta) {
      setText(field, String(clamp((editedStop[field] ?? 0) + delta, 0, MAX_PASSENGER_COUNT)));
    },

    /** Shows the errors, and returns the names of the invalid fields. */
    validateFields() {
      setSubmittedErrors(errors);
      return Object.keys(storedTexts).filter((field) => field in errors);
    },

    resetFields() {
      draft.resetValues();
      setSubmittedErrors({});
    },
  };
}
