import { useState } from 'react';

import { applyLineFields } from '../../../../core/formats/import/lines/lineFields.js';
import { listTerminusNames } from '../../../../core/formats/import/stops/listStops.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import RouteFieldsForm from '../../common/RouteFieldsForm.js';
import SecondaryText from '../../common/SecondaryText.js';

/** Edits the fields of a line's first ride; its other `drafts` follow. */
const LineDialog = ({ drafts, labels, onChange, onClose }) => {
  const [fields, setFields] = useState(drafts[0].fields);
  const { values, errors } = validateRouteFields(fields);
  function applyChanges() {
    if (fields !== drafts[0].fields) onChange(applyLineFields(drafts, values));
    onClose();
  }
  const termini = listTerminusNames(drafts[0], labels);
  const hints = [
    termini.length > 0 &&
      `The ${drafts.length > 1 ? 'first ' : ''}ride runs from ${termini.join(' to ')}.`,
    drafts.length > 1 &&
      fields.serviceType === 'REGULAR' &&
      'Reversing the first ride reverses them all.',
  ].filter(Boolean);
  return (
    <ConfirmDialog
      title="Edit line"
      confirmLabel="Done"
      disabled={!values}
      onConfirm={applyChanges}
      onCancel={onClose}
      onDismiss={values ? applyChanges : undefined}>
      <RouteFieldsForm fields={fields} errors={errors} onChange={setFields} />
      {hints.length > 0 && <SecondaryText>{hints.join(' ')}</SecondaryText>}
    </ConfirmDialog>
  );
};

export default LineDialog;
