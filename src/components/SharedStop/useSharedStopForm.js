import { mapValues } from 'es-toolkit';
import { useState } from 'react';

import { describeInputError } from '../../../core/input/describeInputError.js';
import { parseSharedStopDraft } from '../../../core/input/parseSharedStopDraft.js';
import { estimatePosition } from '../../../core/network/estimatePosition.js';
import { checkPathDistance } from '../../../core/route/checkStopPosition.js';
import { getRouteOutline } from '../../../core/route/outline.js';
import { formatCoordinates } from '../../../core/text/formatQuantity.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useEditFeedback } from '../hooks/useEditFeedback.js';
import { useFormDraft } from '../hooks/useFormDraft.js';
import { useServices } from '../hooks/useServices.js';

/** The state of a shared stop's form. Saving stores only the fields that the user changed. */
export function useSharedStopForm({ network, stop, onInvalidField, onSaved }) {
  const { updateStop } = useServices().transitNetwork;
  const { announceEdit } = useEditFeedback();
  const { manualName, manualPosition, code, notes } = stop;
  const draft = useFormDraft(
    {
      name: manualName ?? stop.automaticName ?? '',
      position: formatCoordinates(stop),
      code,
      notes,
    },
    { name: manualName, position: manualPosition, code, notes }
  );
  const { changes, errors } = parseSharedStopDraft(draft.changes);
  const [showsErrors, setShowsErrors] = useState(false);
  const [warning, setWarning] = useState(null);
  const saving = useAsyncAction(async (savedChanges) => {
    if (draft.hasChanges) announceEdit(await updateStop(stop.id, savedChanges));
    onSaved();
  });

  function checkPositionAndSave() {
    const outline = getRouteOutline(network.runsByRouteId.get(stop.visits[0].routeId).route);
    const newWarning = changes.manualPosition && checkPathDistance(changes.manualPosition, outline);
    if (newWarning) setWarning(newWarning);
    else saving.runAction(changes);
  }

  const typedPosition = 'manualPosition' in changes ? changes.manualPosition : manualPosition;
  return {
    draft,
    saving,
    warning,
    errorMessages: showsErrors ? mapValues(errors, (error) => describeInputError(error)) : {},
    hasTypedPosition: typedPosition !== null,
    /** The typed position, else the measured one with its spreadM and positionCount. */
    position: typedPosition ?? (manualPosition ? estimatePosition(stop.visits) : stop),
    setPosition: (point) => draft.setValue('position', formatCoordinates(point)),
    resetPosition: () => draft.setValue('position', manualPosition ? '' : formatCoordinates(stop)),

    submitForm() {
      const [invalidField] = Object.keys(errors);
      setShowsErrors(true);
      if (invalidField) onInvalidField(invalidField);
      else draft.confirmSave(checkPositionAndSave);
    },

    confirmPosition(swappedPoint) {
      setWarning(null);
      saving.runAction({ ...changes, manualPosition: swappedPoint ?? changes.manualPosition });
    },

    dismissWarning: () => setWarning(null),
  };
}
