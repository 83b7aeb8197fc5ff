import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmailField from './EmailField.js';
import ResetPasswordDialog from './ResetPasswordDialog.js';
import { MIN_PASSWORD_LENGTH } from '../../../../core/accounts/credentials.js';
import PasswordField from '../../common/PasswordField.js';
import TextButton from '../../common/TextButton.js';

const EmailFields = ({ form, canCreateAccount }) => {
  const { mode, fields, fieldErrors, setField, setMode, submitForm } = form;
  const passwordRef = useRef(null);
  const [isResetting, setIsResetting] = useState(false);
  const isNewAccount = mode === 'NEW_ACCOUNT';
  return (
    <>
      <EmailField
        value={fields.email}
        error={fieldErrors.email}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(email) => setField('email', email)}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        detail={isNewAccount && `at least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        value={fields.password}
        error={fieldErrors.password}
        onChangeText={(password) => setField('password', password)}
        onSubmitEditing={submitForm}
      />
      <View style={styles.links}>
        {isNewAccount ? (
          <TextButton label="I already have an account" onPress={() => setMode('PASSWORD')} />
        ) : (
          <TextButton label="Forgot password?" onPress={() => setIsResetting(true)} />
        )}
        {canCreateAccount && !isNewAccount && (
          <TextButton label="Create an account" onPress={() => setMode('NEW_ACCOUNT')} />
        )}
      </View>
      {isResetting && (
        <ResetPasswordDialog initialEmail={fields.email} onClose={() => setIsResetting(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

export default EmailFields;
