import { useState } from 'react';

import DraftEditor from './DraftEditor.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';

const RideDialog = ({ draft: initialDraft, labels, onChange, onClose }) => {
  const [draft, setDraft] = useState(initialDraft);
  const { values } = validateRouteFields(draft.fields);
  function applyChanges() {
    if (draft !== initialDraft) onChange([{ ...draft, fields: values }]);
    onClose();
  }
  return (
    <ConfirmDialog
      title="Edit ride"
      message="To move it to another line, give it that line’s name."
      confirmLabel="Done"
      disabled={!values}
      onConfirm={applyChanges}
      onCancel={onClose}
      onDismiss={values ? applyChanges : undefined}>
      <DraftEditor draft={draft} labels={labels} onChange={setDraft} />
    </ConfirmDialog>
  );
};

export default RideDialog;
