import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { accountAtom } from '../../state/atoms.js';
import AddRoutesDialog from '../common/AddRoutesDialog.js';
import Notice from '../common/Notice.js';
import ViewOnlyNotice from '../common/ViewOnlyNotice.js';
import { useCanEdit } from '../hooks/useCanEdit.js';

/** Says so if `route` belongs to a signed-out account, or was left out of the signed-in one. */
const OwnershipNotice = ({ route }) => {
  const canEdit = useCanEdit();
  const isSignedIn = useAtomValue(accountAtom) !== null;
  const [isAdding, setIsAdding] = useState(false);
  if (!canEdit(route)) return <ViewOnlyNotice />;
  if (!isSignedIn || route.local.ownerId !== null) return null;
  return (
    <>
      <Notice
        tone="neutral"
        icon="account-off-outline"
        message="Not in your account, so not synced or uploaded."
        action={{ label: 'Add', onPress: () => setIsAdding(true) }}
      />
      {isAdding && <AddRoutesDialog routes={[route]} onClose={() => setIsAdding(false)} />}
    </>
  );
};

export default OwnershipNotice;
