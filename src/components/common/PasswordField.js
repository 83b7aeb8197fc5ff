import { useState } from 'react';

import IconAction from './IconAction.js';
import TextField from './TextField.js';

const PasswordField = (fieldProps) => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      right={
        <IconAction
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;
