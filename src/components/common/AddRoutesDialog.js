import { useAtomValue } from 'jotai';

import AsyncConfirmDialog from './AsyncConfirmDialog.js';
import { describeAccountError } from '../../../core/accounts/describeAccountError.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { accountAtom } from '../../state/atoms.js';
import { useServices } from '../hooks/useServices.js';

/** Asks whether the unowned `routes` join the signed-in account. */
const AddRoutesDialog = ({ routes, onClose }) => {
  const { account } = useServices();
  const email = useAtomValue(accountAtom)?.email;
  if (!email) return null;
  const isSingle = routes.length === 1;
  return (
    <AsyncConfirmDialog
      title={`Add ${isSingle ? routes[0].name : formatCount(routes.length, 'route')} to your account?`}
      message={`${isSingle ? 'It' : 'They'} will belong to ${email} for good, and can then be synced and uploaded. A route that you leave out stays on this device only, for anyone who uses it.`}
      confirmLabel="Add"
      cancelLabel="Leave out"
      describeError={describeAccountError}
      onConfirm={() => account.addUnownedRoutes(routes.map(({ id }) => id)).then(onClose)}
      onCancel={onClose}
    />
  );
};

export default AddRoutesDialog;
