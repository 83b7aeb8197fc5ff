import { groupBy } from 'es-toolkit';
import { useCallback, useState } from 'react';

import BatchPreview from './BatchPreview.js';
import DraftEditor from './DraftEditor.js';
import ImportFooter from './ImportFooter.js';
import LabelList from './LabelList.js';
import PreviewHeader from './PreviewHeader.js';
import RideSummaryRow from './RideSummaryRow.js';
import { getLineKey } from '../../../../core/network/lineKey.js';
import Notice from '../../common/Notice.js';
import Page from '../../common/Page.js';

const ImportPreview = ({ preview }) => {
  const [drafts, setDrafts] = useState(preview.drafts);
  const [labels, setLabels] = useState(preview.labels);
  const onlyDraft = drafts.length === 1 ? drafts[0] : null;
  const selectedDrafts = onlyDraft ? drafts : drafts.filter((draft) => draft.isSelected);

  const replaceDrafts = useCallback((newDrafts) => {
    const draftsById = new Map(newDrafts.map((draft) => [draft.id, draft]));
    setDrafts((current) => current.map((draft) => draftsById.get(draft.id) ?? draft));
  }, []);

  const lines = Object.values(groupBy(drafts, ({ fields }) => getLineKey(fields)));
  const labelList = <LabelList labels={labels} onChange={setLabels} />;
  const hasChanges = drafts !== preview.drafts || labels !== preview.labels;
  return (
    <Page
      title="Import GPX"
      footer={
        <ImportFooter
          drafts={selectedDrafts}
          labels={labels}
          isBatch={!onlyDraft}
          hasChanges={hasChanges}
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
    </Page>
  );
};

export default ImportPreview;
