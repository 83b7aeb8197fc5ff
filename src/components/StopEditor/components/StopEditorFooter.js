import { useState } from 'react';

import DeleteStopDialog from './DeleteStopDialog.js';
import { describeEditError } from '../../../../core/route/describeEditError.js';
import ActionButton from '../../common/ActionButton.js';
import SheetFooter from '../../layout/SheetFooter.js';

const StopEditorFooter = ({ route, stop, tracks, saving, disabled, onClose }) => {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <SheetFooter errorMessage={saving.error && describeEditError(saving.error)}>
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
