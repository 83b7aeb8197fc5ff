import { useState } from 'react';

import DeleteStopDialog from './DeleteStopDialog.js';
import { describeEditError } from '../../../../core/route/describeEditError.js';
import ActionButton from '../../common/ActionButton.js';
import SheetFooter from '../../layout/SheetFooter.js';

const StopEditorFooter = ({ route, stop, tracks, saving, deletedItem, onClose }) => {
  const [isDeleting, setIsDeleting] = useState(false);
  const disabled = !tracks || Boolean(deletedItem);
  const errorMessage = deletedItem
    ? `This ${deletedItem} has been deleted, so your changes cannot be saved.`
    : saving.error && describeEditError(saving.error);
  return (
    <SheetFooter errorMessage={errorMessage}>
      <ActionButton
        fill
        variant="destructive"
        label="Delete stop"
        disabled={disabled}
        onPress={() => setIsDeleting(true)}
      />
      <ActionButton
        fill
        label="Save"
        loading={saving.isRunning}
        disabled={disabled}
        onPress={() => saving.submitForm(onClose)}
      />
      {isDeleting && (
        <DeleteStopDialog
          route={route}
          stop={stop}
          tracks={tracks}
          onCancel={() => setIsDeleting(false)}
          onDeleted={onClose}
        />
      )}
    </SheetFooter>
  );
};

export default StopEditorFooter;
