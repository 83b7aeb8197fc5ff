import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import KeptRoutesCard from './KeptRoutesCard.js';
import { expiredAccountAtom, hasGuestUserAtom } from '../../../state/accountAtoms.js';
import BannerCard from '../../common/BannerCard.js';
import Card from '../../common/Card.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import ListRow from '../../common/ListRow.js';
import Notice from '../../common/Notice.js';
import { useServices } from '../../hooks/useServices.js';

const SignedOutSections = () => {
  const { account, auth, snackbar } = useServices();
  const { colors } = useTheme();
  const expiredAccount = useAtomValue(expiredAccountAtom);
  const hasGuestUser = useAtomValue(hasGuestUserAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  const dismissExpiredAccount = () =>
    snackbar.runWithRetry(() => account.signOut({ removeRoutes: false }));

  function handleDelete() {
    setIsConfirming(false);
    snackbar.runWithRetry(async () => {
      await auth.deleteGuestUser();
      snackbar.showMessage('Guest ID deleted');
    });
  }

  return (
    <>
      {expiredAccount && (
        <Notice
          tone="warning"
          title={`${expiredAccount.email} was signed out`}
          message="This happens when the password changes, another device signs this one out, or the account is deleted."
          action={{ label: 'Stay signed out', onPress: dismissExpiredAccount }}
        />
      )}
      <BannerCard
        icon="account-circle-outline"
        title="Not signed in"
        message="Recording, review and export need no account. Sign in for Cloud sync and timetable uploads."
      />
      <KeptRoutesCard />
      {hasGuestUser && (
        <Card>
          <ListRow
            icon="incognito"
            title="Guest ID"
            description="This device uses a random ID to name stops and snap paths. No routes or positions are kept with it."
          />
          <ListRow
            icon="delete-outline"
            color={colors.error}
            title="Delete guest ID"
            right={null}
            onPress={() => setIsConfirming(true)}
          />
        </Card>
      )}
      {isConfirming && (
        <ConfirmDialog
          destructive
          title="Delete the guest ID?"
          message="Your routes stay on this device. A new ID is made when a stop next needs a name."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default SignedOutSections;
