import { useState } from 'react';

import EmailField from './EmailField.js';
import { validateCredentials } from '../../../../core/accounts/credentials.js';
import { describeAccountError } from '../../../../core/accounts/describeAccountError.js';
import AppDialog from '../../common/AppDialog.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import TextButton from '../../common/TextButton.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';

const ResetPasswordDialog = ({ initialEmail, onClose }) => {
  const { auth } = useServices();
  const [email, setEmail] = useState(initialEmail);
  const [emailError, setEmailError] = useState();
  const [recipient, setRecipient] = useState(null);
  const { isRunning, error, runAction } = useAsyncAction(async () => {
    const { values, errors } = validateCredentials('PASSWORD_RESET', { email });
    setEmailError(errors.email);
    if (!values) return;
    await auth.sendPasswordReset(values.email);
    setRecipient(values.email);
  });

  if (recipient) {
    return (
      <AppDialog
        title="Check your email"
        message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
        actions={<TextButton label="Done" onPress={onClose} />}
        onDismiss={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title="Reset your password"
      message="We will email you a link to choose a new one."
      confirmLabel="Send link"
      disabled={isRunning}
      onConfirm={runAction}
      onCancel={onClose}>
      <EmailField
        defaultValue={initialEmail}
        error={emailError ?? (error && describeAccountError(error))}
        onChangeText={setEmail}
        onSubmitEditing={runAction}
      />
    </ConfirmDialog>
  );
};

export default ResetPasswordDialog;
