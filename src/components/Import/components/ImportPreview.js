import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';

import BatchPreview from './BatchPreview.js';
import DraftEditor from './DraftEditor.js';
import LabelList from './LabelList.js';
import PreviewHeader from './PreviewHeader.js';
import RideSummaryRow from './RideSummaryRow.js';
import { describeFileError } from '../../../../core/formats/describeFileError.js';
import { getLineKey } from '../../../../core/network/lineKey.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import Notice from '../../common/Notice.js';
import Page from '../../common/Page.js';
import ProgressButton from '../../common/ProgressButton.js';
import UnsavedChangesGuard from '../../common/UnsavedChangesGuard.js';
import { useProgressAction } from '../../hooks/useProgressAction.js';
import { useServices } from '../../hooks/useServices.js';

const ImportPreview = ({ preview }) => {
  const navigation = useNavigation();
  const { importer, snackbar } = useServices();
  const [drafts, setDrafts] = useState(preview.drafts);
  const [labels, setLabels] = useState(preview.labels);
  const [importedRoutes, setImportedRoutes] = useState(null);
  const onlyDraft = drafts.length === 1 ? drafts[0] : null;
  const selectedDrafts = onlyDraft ? drafts : drafts.filter((draft) => draft.isSelected);

  const replaceDrafts = useCallback((newDrafts) => {
    const draftsById = new Map(newDrafts.map((draft) => [draft.id, draft]));
    setDrafts((current) => current.map((draft) => draftsById.get(draft.id) ?? draft));
  }, []);
  const save = useProgressAction(async (onProgress) =>
    setImportedRoutes(
      await importer.importDrafts({ drafts: selectedDrafts, labels }, { onProgress })
    )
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

  const lines = Object.values(groupBy(drafts, ({ fields }) => getLineKey(fields)));
  const labelList = <LabelList labels={labels} onChange={setLabels} />;
  const hasChanges = drafts !== preview.drafts || labels !== preview.labels;
  return (
    <Page
      title="Import GPX"
      footer={
        <ProgressButton
          cancellable
          label={onlyDraft ? 'Import' : `Import ${formatCount(selectedDrafts.length, 'route')}`}
          icon="tray-arrow-down"
          disabled={selectedDrafts.length === 0}
          action={save}
          progressLabel="Importing"
          errorMessage={save.error && !isErrorResolved && describeFileError(save.error)}
        />
      }>
      <PreviewHeader preview={preview} lineCount={lines.length}>
        {onlyDraft && <RideSummaryRow draft={onlyDraft} labels={labels} />}
      </PreviewHeader>
      {onlyDraft?.duplicateOf && (
        <Notice
          tone="warning"
          icon="content-copy"
          message="This ride is already in your list. Importing adds a second copy."
        />
      )}
      {onlyDraft ? (
        <DraftEditor
          draft={onlyDraft}
          labels={labels}
          showsErrors={hasFieldErrors}
          onChange={(draft) => replaceDrafts([draft])}>
          {labelList}
        </DraftEditor>
      ) : (
        <>
          {labelList}
          <BatchPreview
            drafts={drafts}
            lines={lines}
            labels={labels}
            showsFileNames={preview.fileNames.length > 1}
            onChange={replaceDrafts}
          />
        </>
      )}
      <UnsavedChangesGuard hasChanges={hasChanges && !importedRoutes} />
    </Page>
  );
};

export default ImportPreview;
