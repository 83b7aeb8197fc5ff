import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { describeFileError } from '../../../../core/formats/describeFileError.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import ProgressButton from '../../common/ProgressButton.js';
import UnsavedChangesGuard from '../../common/UnsavedChangesGuard.js';
import { useProgressAction } from '../../hooks/useProgressAction.js';
import { useServices } from '../../hooks/useServices.js';

/** Stores `drafts` and leaves the screen. Its progress does not render the preview again. */
const ImportFooter = ({ drafts, labels, isBatch, hasChanges }) => {
  const navigation = useNavigation();
  const { importer, snackbar } = useServices();
  const [importedRoutes, setImportedRoutes] = useState(null);
  const save = useProgressAction(async (onProgress) =>
    setImportedRoutes(await importer.importDrafts({ drafts, labels }, { onProgress }))
  );
  // In a batch, the dialogs accept only valid fields.
  const hasFieldErrors = save.error?.code === 'ROUTE_FIELDS_INVALID';
  const isErrorResolved = hasFieldErrors && validateRouteFields(drafts[0].fields).values;

  useEffect(() => {
    if (!importedRoutes) return;
    snackbar.showMessage(`${formatCount(importedRoutes.length, 'route')} imported`);
    if (importedRoutes.length > 1) navigation.goBack();
    else navigation.replace('RouteReview', { routeId: importedRoutes[0].id });
  }, [importedRoutes, navigation, snackbar]);

  return (
    <>
      <ProgressButton
        cancellable
        label={isBatch ? `Import ${formatCount(drafts.length, 'route')}` : 'Import'}
        icon="tray-arrow-down"
        disabled={drafts.length === 0}
        action={save}
        progressLabel="Importing"
        errorMessage={save.error && !isErrorResolved && describeFileError(save.error)}
      />
      <UnsavedChangesGuard hasChanges={hasChanges && !importedRoutes} />
    </>
  );
};

export default ImportFooter;
