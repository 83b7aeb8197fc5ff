import { useState } from 'react';

import { describeAccountError } from '../../../../core/accounts/describeAccountError.js';
import AsyncConfirmDialog from '../../common/AsyncConfirmDialog.js';
import IconAction from '../../common/IconAction.js';
import { useServices } from '../../hooks/useServices.js';

const describeAction = ({ name, isLinked }) =>
  isLinked
    ? {
        icon: 'logout',
        label: `Sign out ${name}`,
        message:
          'It stops syncing and uploading, and needs a new link code to come back. The routes that it already has stay on it.',
        confirmLabel: 'Sign out',
      }
    : {
        icon: 'close',
        label: `Remove ${name} from the list`,
        message:
          'It signed in with your password, so only Sign out other devices signs it out. If it is still in use, it comes back to the list.',
        confirmLabel: 'Remove',
      };

/** Signs out a `device` that came by link code, or unlists one that has the password. */
const RemoveDeviceAction = ({ device }) => {
  const { devices } = useServices().account;
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, label, ...dialogProps } = describeAction(device);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <IconAction icon={icon} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <AsyncConfirmDialog
          destructive={device.isLinked}
          title={`${label}?`}
          describeError={describeAccountError}
          onConfirm={() => devices.removeDevice(device.id).then(closeDialog)}
          onCancel={closeDialog}
          {...dialogProps}
        />
      )}
    </>
  );
};

export default RemoveDeviceAction;
