import { useAtomValue } from 'jotai';
import { useState } from 'react';

import AppDialog from './AppDialog.js';
import AsyncConfirmDialog from './AsyncConfirmDialog.js';
import TextButton from './TextButton.js';
import UnsentWorkNotice from './UnsentWorkNotice.js';
import { describeRemovalError } from '../../../core/accounts/describeAccountError.js';
import { countRecordsBySyncState } from '../../../core/accounts/ownedRecords.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { keptOwnerLabelAtom, keptRecordsAtom } from '../../state/ownershipAtoms.js';
import { useServices } from '../hooks/useServices.js';

/** Removes `routes` of a signed-out account from this device or, without them, all that it kept. */
const RemoveKeptRoutesDialog = ({ routes, onClose, onRemoved = onClose }) => {
  const { account } = useServices();
  const keptRecords = useAtomValue(keptRecordsAtom);
  const ownerLabel = useAtomValue(keptOwnerLabelAtom);
  // The dialog must not change while the removal closes it.
  const [counts] = useState(() => countRecordsBySyncState(routes ?? keptRecords));
  const { syncedRouteCount, syncedOtherCount } = counts;
  if (syncedRouteCount + syncedOtherCount === 0) {
    return (
      <AppDialog
        title="Sign in first"
        message={`This belongs to ${ownerLabel}, and cannot be removed until it has synced.`}
        actions={<TextButton label="OK" onPress={onClose} />}
        onDismiss={onClose}>
        <UnsentWorkNotice counts={counts} />
      </AppDialog>
    );
  }
  const subject =
    syncedRouteCount > 0 ? formatCount(syncedRouteCount, 'route') : 'line, stop and agency details';
  return (
    <AsyncConfirmDialog
      destructive
      title={`Remove ${subject} from this device?`}
      message={`Nothing is deleted from the cloud. Everything returns when ${ownerLabel} signs in here again.`}
      confirmLabel="Remove"
      describeError={describeRemovalError}
      onConfirm={() => account.removeKeptRecords(routes?.map(({ id }) => id)).then(onRemoved)}
      onCancel={onClose}>
      <UnsentWorkNotice counts={counts} />
    </AsyncConfirmDialog>
  );
};

export default RemoveKeptRoutesDialog;
