import { useAtomValue } from 'jotai';
import { Text } from 'react-native-paper';

import { accountAtom } from '../../../state/atoms.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import { describeSignInEffects } from '../describeSignIn.js';

const ConfirmSignInDialog = ({ candidate, willSync, willLink, ...dialogProps }) => {
  const currentAccount = useAtomValue(accountAtom);
  const { email, userId } = candidate.account;
  const isSwitching = currentAccount && currentAccount.userId !== userId;
  return (
    <ConfirmDialog
      title={willLink ? `Link to ${candidate.timetableLabel}?` : 'Sign in to this account?'}
      message={`This device will be signed in as ${email}${isSwitching ? ` instead of ${currentAccount.email}` : ''}.`}
      {...dialogProps}>
      {describeSignInEffects(candidate, { willSync, willLink }).map((effect) => (
        <Text key={effect} variant="bodyLarge">
          {effect}
        </Text>
      ))}
    </ConfirmDialog>
  );
};

export default ConfirmSignInDialog;
