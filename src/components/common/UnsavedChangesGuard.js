import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmDialog from './ConfirmDialog.js';

/** Asks before the screen is left while `hasChanges` is true. */
const UnsavedChangesGuard = ({ hasChanges }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      destructive
      title="Discard changes?"
      message="What you entered has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
};

export default UnsavedChangesGuard;
