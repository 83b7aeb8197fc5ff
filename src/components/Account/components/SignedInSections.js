import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import SignOutDialog from './SignOutDialog.js';
import DeviceAccessActions from '../../Devices/DeviceAccessActions.js';
import BannerCard from '../../common/BannerCard.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import PasswordDialog from '../../common/PasswordDialog.js';
import { useServices } from '../../hooks/useServices.js';

const SignedInSections = ({ account: { userId, email, signInMethod } }) => {
  const { account, snackbar } = useServices();
  const { colors } = useTheme();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const hasPassword = signInMethod === 'PASSWORD';

  async function handleDelete(password) {
    await account.deleteAccount(password);
    snackbar.showMessage('Account deleted. Your routes are still on this device.');
  }

  return (
    <>
      <BannerCard
        icon="account-circle-outline"
        title="Signed in"
        message={hasPassword ? email : `${email}\nBy link code`}>
        <ListRow
          icon="logout"
          title="Sign out"
          right={null}
          onPress={() => setDialogName('SIGN_OUT')}
        />
      </BannerCard>
      <DeviceAccessActions />
      {hasPassword && (
        <Card>
          <ListRow
            icon="delete-outline"
            color={colors.error}
            title="Delete account"
            description="Removes the account and its routes from the cloud"
            right={null}
            onPress={() => setDialogName('DELETE')}
          />
        </Card>
      )}
      {dialogName === 'SIGN_OUT' && <SignOutDialog userId={userId} onClose={closeDialog} />}
      {dialogName === 'DELETE' && (
        <PasswordDialog
          destructive
          title="Delete your account?"
          message="The account and its routes in the cloud are deleted for good. Routes on your devices and in the timetable stay."
          confirmLabel="Delete account"
          onSubmit={handleDelete}
          onCancel={closeDialog}
        />
      )}
    </>
  );
};

export default SignedInSections;
