import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, useTheme } from 'react-native-paper';

import { describeAccountError } from '../../../../core/accounts/describeAccountError.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import AppDialog from '../../common/AppDialog.js';
import Notice from '../../common/Notice.js';
import PasswordDialog from '../../common/PasswordDialog.js';
import TextButton from '../../common/TextButton.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import SyncProgressBar from '../../status/SyncProgressBar.js';

const TITLE = 'Delete your account?';

const describeLoss = ({ routeCount }) =>
  `The cloud has ${routeCount > 0 ? formatCount(routeCount, 'route') : 'changes'} that this device lacks`;

/** Warns of what only the cloud holds and offers to download it, then asks for the password. */
const DeleteAccountDialog = ({ onClose }) => {
  const { account, snackbar } = useServices();
  const { colors } = useTheme();
  const [loss, setLoss] = useState(null);
  const [isLossAccepted, setIsLossAccepted] = useState(false);
  const { isRunning, error, runAction } = useAsyncAction(async (prepareCheck) => {
    setLoss(null);
    setIsLossAccepted(false);
    await prepareCheck?.();
    setLoss(await account.findMissingContents());
  });
  const checkCloud = () => runAction();
  const handleOpen = useEffectEvent(checkCloud);
  useEffect(() => {
    handleOpen();
  }, []);

  async function handleDelete(password) {
    try {
      await account.deleteAccount(password, loss);
      snackbar.showMessage('Account deleted');
    } catch (deletionError) {
      if (deletionError.code !== 'CONTENTS_NOT_DOWNLOADED') throw deletionError;
      await checkCloud();
    }
  }

  if (loss && (!loss.hasChanges || isLossAccepted)) {
    const deviceText = loss.hasChanges
      ? `${describeLoss(loss)}.`
      : 'This device has everything that the cloud has.';
    return (
      <PasswordDialog
        destructive
        title={TITLE}
        message={`The account and its routes in the cloud are deleted for good. ${deviceText} Routes on your devices and in the timetable stay.`}
        confirmLabel="Delete account"
        onSubmit={handleDelete}
        onCancel={onClose}
      />
    );
  }
  return (
    <AppDialog
      title={TITLE}
      message={loss ? null : 'First, Stoptrace checks that this device has all of its routes.'}
      onDismiss={onClose}
      actions={
        <>
          <TextButton label="Cancel" onPress={onClose} />
          {error && <TextButton label="Retry" onPress={checkCloud} />}
          {loss && (
            <>
              <TextButton
                label="Delete anyway"
                color={colors.error}
                onPress={() => setIsLossAccepted(true)}
              />
              <TextButton
                label="Download first"
                onPress={() => runAction(account.downloadContents)}
              />
            </>
          )}
        </>
      }>
      {isRunning && <ActivityIndicator aria-label="Comparing with the cloud" />}
      <SyncProgressBar />
      {error && <Notice message={describeAccountError(error)} />}
      {loss && (
        <Notice
          tone="warning"
          icon="cloud-download-outline"
          title={describeLoss(loss)}
          message="What no other device holds is lost for good with the account."
        />
      )}
    </AppDialog>
  );
};

export default DeleteAccountDialog;
