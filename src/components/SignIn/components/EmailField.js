import TextField from '../../common/TextField.js';

const EmailField = (fieldProps) => (
  <TextField
    label="Email"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default EmailField;
