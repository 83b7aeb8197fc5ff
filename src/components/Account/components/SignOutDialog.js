import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { describeRemovalError } from '../../../../core/accounts/describeAccountError.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { uploadJobsAtom } from '../../../state/accountAtoms.js';
import { accountRecordCountsAtom } from '../../../state/ownershipAtoms.js';
import AsyncConfirmDialog from '../../common/AsyncConfirmDialog.js';
import DialogChoice from '../../common/DialogChoice.js';
import Notice from '../../common/Notice.js';
import UnsentWorkNotice from '../../common/UnsentWorkNotice.js';
import { useServices } from '../../hooks/useServices.js';

const SignOutDialog = ({ onClose }) => {
  const { account } = useServices();
  const uploadCount = useAtomValue(uploadJobsAtom).length;
  const counts = useAtomValue(accountRecordCountsAtom);
  const [removeRoutes, setRemoveRoutes] = useState(false);
  return (
    <AsyncConfirmDialog
      title="Sign out?"
      message="This device cannot sync, upload or change the account’s routes until you sign in again."
      confirmLabel="Sign out"
      describeError={describeRemovalError}
      onConfirm={() => account.signOut({ removeRoutes })}
      onCancel={onClose}>
      <UnsentWorkNotice counts={counts} />
      {uploadCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(uploadCount, 'waiting upload')} will not be sent.`}
        />
      )}
      {counts.syncedRouteCount > 0 && (
        <DialogChoice
          label="Synced routes"
          options={[
            {
              value: false,
              title: `Keep ${formatCount(counts.syncedRouteCount, 'synced route')}`,
              description: 'Open to view and export until another account signs in',
            },
            {
              value: true,
              title: 'Remove from this device',
              description: 'Synced routes return when you sign in',
            },
          ]}
          value={removeRoutes}
          onChange={setRemoveRoutes}
        />
      )}
    </AsyncConfirmDialog>
  );
};

export default SignOutDialog;
