import { noop } from 'es-toolkit';
import { useState } from 'react';

import ConfirmDialog from './ConfirmDialog.js';
import PasswordField from './PasswordField.js';
import { describeAccountError } from '../../../core/accounts/describeAccountError.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';

const describePasswordError = (error) =>
  error.code === 'INVALID_CREDENTIALS'
    ? 'That password is not right. Try again.'
    : describeAccountError(error);

/** Asks for the password again, and shows why `onSubmit(password)` failed, if it did. */
const PasswordDialog = ({ confirmLabel, onSubmit, onCancel, ...dialogProps }) => {
  const [password, setPassword] = useState('');
  const { isRunning, error, runAction } = useAsyncAction(() => password && onSubmit(password));
  return (
    <ConfirmDialog
      confirmLabel={isRunning ? 'Working…' : confirmLabel}
      disabled={isRunning || !password}
      onConfirm={runAction}
      onCancel={isRunning ? noop : onCancel}
      {...dialogProps}>
      {/* Uncontrolled: a Portal renders one commit late, which would move the caret. */}
      <PasswordField
        error={error && describePasswordError(error)}
        onChangeText={setPassword}
        onSubmitEditing={runAction}
      />
    </ConfirmDialog>
  );
};

export default PasswordDialog;
