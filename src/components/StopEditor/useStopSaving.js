import { useState } from 'react';

import { checkStopPosition } from '../../../core/route/checkStopPosition.js';
import { getUntrimmedPath } from '../../../core/route/routePath.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useEditFeedback } from '../hooks/useEditFeedback.js';
import { useServices } from '../hooks/useServices.js';

/**
 * `submitForm(onSaved)` validates and stores `form`. An implausible position first sets `warning`, a
 * result of checkStopPosition, which `confirmPosition(point?)` or `dismissWarning()` answers.
 */
export function useStopSaving({ route, tracks, form, onInvalidField }) {
  const { editor } = useServices();
  const { announceEdit } = useEditFeedback();
  const [confirmation, setConfirmation] = useState(null);
  const { editedStop, changes } = form;

  const {
    runAction: storeChanges,
    isRunning,
    error,
  } = useAsyncAction(async (onSaved, point) => {
    setConfirmation(null);
    announceEdit(await editor.updateStop(route.id, editedStop.id, { ...changes, ...point }, route));
    form.resetFields();
    onSaved();
  });

  function checkPosition(onSaved) {
    const warning =
      'lat' in changes && checkStopPosition(editedStop, route.stops, getUntrimmedPath(tracks));
    return warning ? setConfirmation({ warning, onSaved }) : storeChanges(onSaved);
  }

  function submitForm(onSaved) {
    const [invalidField] = form.validateFields();
    if (invalidField) onInvalidField(invalidField);
    else form.draft.confirmSave(() => checkPosition(onSaved));
  }

  return {
    isRunning,
    error,
    submitForm,
    warning: confirmation?.warning,
    confirmPosition: (point) => storeChanges(confirmation.onSaved, point),
    dismissWarning: () => setConfirmation(null),
  };
}
