import { compact, countBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { describeSyncError } from '../../../../core/sync/syncText.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { unusedRecordsAtom } from '../../../state/networkAtoms.js';
import { syncAccountAtom } from '../../../state/syncAtoms.js';
import AsyncConfirmDialog from '../../common/AsyncConfirmDialog.js';
import ListRow from '../../common/ListRow.js';
import { useServices } from '../../hooks/useServices.js';

/** Offers to erase what is stored about the lines and stops whose routes are all deleted. */
const EraseDetailsRow = () => {
  const { snackbar, sync, transitNetwork } = useServices();
  const records = useAtomValue(unusedRecordsAtom);
  const syncAccount = useAtomValue(syncAccountAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  if (records.length === 0) return null;

  const { LINE: lineCount, SHARED_STOP: stopCount } = countBy(records, ({ type }) => type);
  const countText = compact([
    lineCount && formatCount(lineCount, 'line'),
    stopCount && formatCount(stopCount, 'stop'),
  ]).join(' and ');
  const isSynced = records.some(({ local }) => local.ownerId);
  const scope = isSynced ? 'the cloud and all your synced devices' : 'this device';

  async function eraseDetails() {
    // A run that has yet to arrive may use them.
    if (syncAccount) await sync.syncNow();
    await transitNetwork.eraseUnusedRecords();
    setIsConfirming(false);
    snackbar.showMessage('Unused details erased');
  }

  return (
    <>
      <ListRow
        icon="eraser"
        title="Erase unused details"
        description={`${countText} with no route left`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <AsyncConfirmDialog
          destructive
          title={`Erase the details of ${countText}?`}
          message={`No route on this device uses them. Names, positions, notes and timetables are erased from ${scope}. Only a backup brings them back.`}
          confirmLabel="Erase"
          describeError={describeSyncError}
          onConfirm={eraseDetails}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default EraseDetailsRow;
