import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { describeError } from '../../../core/text/describeError.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { unreadableRouteCountAtom } from '../../state/atoms.js';
import AsyncConfirmDialog from '../common/AsyncConfirmDialog.js';
import Notice from '../common/Notice.js';
import { useServices } from '../hooks/useServices.js';

/** Reports the records that could not be read at launch, and offers to remove them. */
const UnreadableNotice = () => {
  const { database } = useServices();
  const unreadableCount = useAtomValue(unreadableRouteCountAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  if (unreadableCount === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="database-alert-outline"
        title={`${formatCount(unreadableCount, 'saved route')} cannot be read`}
        message="Nothing has been deleted. Restart or update Stoptrace to try again. Cloud sync restores what it has."
        action={{
          label: 'Remove',
          accessibilityLabel: 'Remove what cannot be read',
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <AsyncConfirmDialog
          destructive
          title="Remove what cannot be read?"
          message="This frees its space on this device. Anything in it that has not synced is lost for good. Your other devices and the cloud keep their copies."
          confirmLabel="Remove"
          describeError={describeError}
          onConfirm={database.removeUnreadableRecords}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default UnreadableNotice;
