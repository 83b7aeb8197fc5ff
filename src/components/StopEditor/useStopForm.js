import { clamp, mapValues, omit } from 'es-toolkit';
import { useState } from 'react';

import { describeInputError } from '../../../core/input/describeInputError.js';
import { parseStopDraft } from '../../../core/input/parseStopDraft.js';
import { MAX_PASSENGER_COUNT } from '../../../core/limits.js';
import { getPassingTimeRange } from '../../../core/route/stopEdits.js';
import { formatCoordinates } from '../../../core/text/formatQuantity.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useServices } from '../hooks/useServices.js';

/**
 * The state of the stop form. Only touched fields are held, so the others follow the stored stop
 * (a geocoded name may arrive meanwhile) and are never written back.
 */
export function useStopForm(route, stop, dwell) {
  const { clock } = useServices();
  const formatters = useFormatters();
  const [draft, setDraft] = useState({});
  // Errors appear on submit, and each disappears when its field is edited.
  const [submittedErrors, setSubmittedErrors] = useState({});
  const formatTime = (time) => formatters.formatTime(time, route.utcOffsetMinutes);
  const { changes, errors } = parseStopDraft(draft, { route, stop, dwell, now: clock.now() });
  const editedStop = { ...stop, ...changes };
  const storedTexts = {
    name: stop.name,
    passingTime: formatTime(stop.passingTime),
    position: stop.lat === null ? '' : formatCoordinates(stop),
    notes: stop.notes,
    boardingCount: String(stop.boardingCount ?? ''),
    alightingCount: String(stop.alightingCount ?? ''),
  };

  function setText(field, text) {
    const isStored = text === storedTexts[field];
    setDraft((texts) => (isStored ? omit(texts, [field]) : { ...texts, [field]: text }));
    setSubmittedErrors((fieldErrors) => omit(fieldErrors, [field]));
  }

  return {
    changes,
    editedStop,
    hasChanges: Object.keys(draft).length > 0,
    texts: { ...storedTexts, ...draft },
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
      setDraft({});
      setSubmittedErrors({});
    },
  };
}
