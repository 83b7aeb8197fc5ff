import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';

import LinkCodeDialog from './components/LinkCodeDialog.js';
import { accountAtom } from '../../state/atoms.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import PasswordDialog from '../common/PasswordDialog.js';
import { useServices } from '../hooks/useServices.js';

/** Adds a device by link code, or signs the other devices out. Both need the password. */
const DeviceAccessActions = () => {
  const navigation = useNavigation();
  const { account, snackbar } = useServices();
  const signInMethod = useAtomValue(accountAtom)?.signInMethod;
  const [dialogName, setDialogName] = useState(null);
  const [linkCode, setLinkCode] = useState(null);
  const closeDialog = () => setDialogName(null);

  async function handleCreateCode(password) {
    setLinkCode(await account.createLinkCode(password));
    setDialogName('LINK_CODE');
  }

  async function handleSignOutOthers(password) {
    await account.signOutOtherDevices(password);
    closeDialog();
    snackbar.showMessage('Your other devices have been signed out');
  }

  if (!signInMethod) return null;
  if (signInMethod === 'LINK_CODE') {
    return (
      <Card>
        <ListRow
          icon="lock-outline"
          title="Sign in with the password"
          description="Needed to add a device, sign other devices out or delete the account"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon="cellphone-link"
        title="Add a device"
        description="Get a link code to sign it in"
        onPress={() => setDialogName('CREATE_CODE')}
      />
      <ListRow
        icon="cellphone-remove"
        title="Sign out other devices"
        description="If one is lost or has changed hands"
        onPress={() => setDialogName('SIGN_OUT_OTHERS')}
      />
      {dialogName === 'CREATE_CODE' && (
        <PasswordDialog
          title="Add a device"
          message="Enter your password to get a link code."
          confirmLabel="Get code"
          onSubmit={handleCreateCode}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'LINK_CODE' && <LinkCodeDialog {...linkCode} onClose={closeDialog} />}
      {dialogName === 'SIGN_OUT_OTHERS' && (
        <PasswordDialog
          destructive
          title="Sign out other devices?"
          message="They stop syncing and uploading, but keep the routes they have. Unused link codes stop working."
          confirmLabel="Sign them out"
          onSubmit={handleSignOutOthers}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
};

export default DeviceAccessActions;
