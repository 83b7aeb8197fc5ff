import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import DraftItem from './DraftItem.js';
import PreviewHeader from './PreviewHeader.js';
import { describeFileError } from '../../../../core/formats/describeFileError.js';
import { validateRouteFields } from '../../../../core/route/routeFields.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import Page from '../../common/Page.js';
import PagedList from '../../common/PagedList.js';
import ProgressButton from '../../common/ProgressButton.js';
import UnsavedChangesGuard from '../../common/UnsavedChangesGuard.js';
import { useProgressAction } from '../../hooks/useProgressAction.js';
import { useServices } from '../../hooks/useServices.js';

const isIncomplete = ({ isSelected, fields }) => isSelected && !validateRouteFields(fields).values;

const ImportPreview = ({ preview }) => {
  const navigation = useNavigation();
  const { importer, snackbar } = useServices();
  const isOnly = preview.drafts.length === 1;
  const [initialDrafts] = useState(() =>
    preview.drafts.map((draft) => ({ ...draft, isSelected: isOnly || !draft.isDuplicate }))
  );
  const [drafts, setDrafts] = useState(initialDrafts);
  const [expandedIndex, setExpandedIndex] = useState(-1);
  const [importedRoutes, setImportedRoutes] = useState(null);
  const selectedDrafts = drafts.filter((draft) => draft.isSelected);

  const updateDraft = useCallback(
    (draftIndex, changes) =>
      setDrafts((current) =>
        current.map((draft, index) => (index === draftIndex ? { ...draft, ...changes } : draft))
      ),
    []
  );
  const save = useProgressAction(async (onProgress) => {
    setExpandedIndex(drafts.findIndex(isIncomplete));
    setImportedRoutes(await importer.importDrafts(selectedDrafts, { onProgress }));
  });
  const hasFieldErrors = save.error?.code === 'ROUTE_FIELDS_INVALID';
  const isErrorResolved = hasFieldErrors && !isIncomplete(drafts[expandedIndex] ?? {});

  useEffect(() => {
    if (!importedRoutes) return;
    snackbar.showMessage(`${formatCount(importedRoutes.length, 'route')} imported`);
    if (importedRoutes.length > 1) navigation.goBack();
    else navigation.replace('RouteReview', { routeId: importedRoutes[0].id });
  }, [importedRoutes, navigation, snackbar]);

  const renderDraft = (draft, index) => (
    <DraftItem
      key={index}
      draft={draft}
      index={index}
      isOnly={isOnly}
      isExpanded={index === expandedIndex}
      showsErrors={hasFieldErrors}
      onChange={updateDraft}
      onExpand={setExpandedIndex}
    />
  );
  return (
    <Page
      title="Import GPX"
      footer={
        <ProgressButton
          label={selectedDrafts.length > 1 ? `Import ${selectedDrafts.length} routes` : 'Import'}
          icon="tray-arrow-down"
          disabled={selectedDrafts.length === 0}
          action={save}
          progressLabel="Importing"
          errorMessage={save.error && !isErrorResolved && describeFileError(save.error)}
        />
      }>
      <PreviewHeader
        preview={preview}
        isAllSelected={selectedDrafts.length === drafts.length}
        onSelectAll={(isSelected) => setDrafts(drafts.map((draft) => ({ ...draft, isSelected })))}
      />
      <PagedList items={drafts} requiredIndex={expandedIndex} renderItem={renderDraft} />
      <UnsavedChangesGuard hasChanges={drafts !== initialDrafts && !importedRoutes} />
    </Page>
  );
};

export default ImportPreview;
