import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { Text } from 'react-native-paper';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { accountAtom } from '../../../state/atoms.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import DialogChoice from '../../common/DialogChoice.js';
import { describeSignInEffects } from '../describeSignIn.js';

/** Calls `onConfirm({ addsRoutes })`. */
const ConfirmSignInDialog = ({ candidate, willLink, onConfirm, ...dialogProps }) => {
  const currentAccount = useAtomValue(accountAtom);
  const { account, joiningCount, isSharedDevice, timetableLabel } = candidate;
  // On a shared device, the unowned routes may be another person's.
  const [addsRoutes, setAddsRoutes] = useState(joiningCount > 0 && !isSharedDevice);
  const isSwitching = currentAccount && currentAccount.userId !== account.userId;
  const pronoun = joiningCount === 1 ? 'it' : 'them';
  return (
    <ConfirmDialog
      title={willLink ? `Link to ${timetableLabel}?` : 'Sign in to this account?'}
      message={`This device will be signed in as ${account.email}${isSwitching ? ` instead of ${currentAccount.email}` : ''}.`}
      onConfirm={() => onConfirm({ addsRoutes })}
      {...dialogProps}>
      {joiningCount > 0 && (
        <>
          <Text variant="bodyLarge">
            {`This device has ${formatCount(joiningCount, 'route')} in no account.`}
          </Text>
          <DialogChoice
            label="Routes in no account"
            options={[
              { value: true, title: `Add ${pronoun} to this account` },
              {
                value: false,
                title: `Leave ${pronoun} out`,
                description: 'On this device only, for anyone who uses it',
              },
            ]}
            value={addsRoutes}
            onChange={setAddsRoutes}
          />
        </>
      )}
      {describeSignInEffects(candidate, { willLink, addsRoutes }).map((effect) => (
        <Text key={effect} variant="bodyLarge">
          {effect}
        </Text>
      ))}
    </ConfirmDialog>
  );
};

export default ConfirmSignInDialog;
