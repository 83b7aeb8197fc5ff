import { partition } from 'es-toolkit';
import { Text } from 'react-native-paper';

import AsyncConfirmDialog from './AsyncConfirmDialog.js';
import Notice from './Notice.js';
import RemoveKeptRoutesDialog from './RemoveKeptRoutesDialog.js';
import SecondaryText from './SecondaryText.js';
import { describeError } from '../../../core/text/describeError.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { formatDirection } from '../../../core/text/routeLabels.js';
import { joinLabels } from '../../../core/text/typography.js';
import { useCanEdit } from '../hooks/useCanEdit.js';
import { useServices } from '../hooks/useServices.js';
import { useStartFormatter } from '../hooks/useStartFormatter.js';

/** Confirms and deletes finished `routes`. Calls `onDeleted` on success and `onClose` on cancel. */
const DeleteRouteDialog = ({ routes: selectedRoutes, onClose, onDeleted }) => {
  const formatStart = useStartFormatter();
  const { editor } = useServices();
  const [routes, keptRoutes] = partition(selectedRoutes, useCanEdit());
  if (routes.length === 0) {
    return <RemoveKeptRoutesDialog routes={keptRoutes} onClose={onClose} onRemoved={onDeleted} />;
  }

  async function deleteRoutes() {
    await editor.deleteRoutes(routes.map(({ id }) => id));
    onDeleted();
  }

  const isSingle = routes.length === 1;
  const subject = isSingle ? 'Its path and stops' : 'Their paths and stops';
  // With sync off, the deletion of an account's route is sent when sync is next turned on.
  const isSynced = routes.some((route) => route.local.ownerId);
  const scope = isSynced ? 'all your synced devices' : 'this device';
  return (
    <AsyncConfirmDialog
      destructive
      title={isSingle ? `Delete ${routes[0].name}?` : `Delete ${routes.length} routes?`}
      confirmLabel="Delete"
      describeError={describeError}
      onConfirm={deleteRoutes}
      onCancel={onClose}>
      {isSingle && (
        <Text variant="titleMedium">
          {joinLabels(
            formatDirection(routes[0]),
            formatStart(routes[0]),
            formatCount(routes[0].stops.length, 'stop')
          )}
        </Text>
      )}
      <SecondaryText variant="bodyLarge">
        {subject} will be deleted from {scope}. Any copy in your timetable account is not deleted.
      </SecondaryText>
      {keptRoutes.length > 0 && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={`${formatCount(keptRoutes.length, 'selected route')} of a signed-out account will stay.`}
        />
      )}
    </AsyncConfirmDialog>
  );
};

export default DeleteRouteDialog;
