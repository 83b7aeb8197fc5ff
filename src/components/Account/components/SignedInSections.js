import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import DeleteAccountDialog from './DeleteAccountDialog.js';
import FinishFirstDialog from './FinishFirstDialog.js';
import SignOutDialog from './SignOutDialog.js';
import { unfinishedRouteAtom } from '../../../state/selectors.js';
import DeviceAccessActions from '../../Devices/DeviceAccessActions.js';
import BannerCard from '../../common/BannerCard.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';

const SignedInSections = ({ account: { userId, email, signInMethod } }) => {
  const unfinishedRoute = useAtomValue(unfinishedRouteAtom);
  const { colors } = useTheme();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const hasPassword = signInMethod === 'PASSWORD';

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
      {dialogName === 'SIGN_OUT' &&
        (unfinishedRoute?.local.ownerId === userId ? (
          <FinishFirstDialog route={unfinishedRoute} onClose={closeDialog} />
        ) : (
          <SignOutDialog onClose={closeDialog} />
        ))}
      {dialogName === 'DELETE' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
};

export default SignedInSections;
