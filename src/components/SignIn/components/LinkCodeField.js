import Notice from '../../common/Notice.js';
import TextField from '../../common/TextField.js';

const LinkCodeField = ({ form }) => (
  <>
    <TextField
      label="Link code"
      placeholder="XXXX-XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      value={form.fields.code}
      error={form.fieldErrors.code}
      onChangeText={(code) => form.setField('code', code)}
      onSubmitEditing={form.submitForm}
    />
    <Notice
      tone="info"
      icon="information-outline"
      message="A code gives this device access to all of the account’s routes. Get one on a signed-in device: Settings, Your account, Add a device."
    />
  </>
);

export default LinkCodeField;
