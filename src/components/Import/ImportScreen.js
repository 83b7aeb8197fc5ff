import { useEffect, useEffectEvent, useState } from 'react';

import ImportPreview from './components/ImportPreview.js';
import { describeFileError } from '../../../core/formats/describeFileError.js';
import EmptyState from '../common/EmptyState.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import ProgressButton from '../common/ProgressButton.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useProgressAction } from '../hooks/useProgressAction.js';
import { useServices } from '../hooks/useServices.js';

const ImportScreen = () => {
  const { files, importer } = useServices();
  const [fileName, setFileName] = useState(null);
  const [preview, setPreview] = useState(null);
  const read = useProgressAction(async (onProgress, file) => {
    setFileName(file.name);
    setPreview({ ...(await importer.previewFile(file, { onProgress })), fileName: file.name });
  });
  const pick = useAsyncAction(async () => {
    const [file] = await files.pickFiles();
    if (file) await read.run(file);
  });
  const openPicker = useEffectEvent(pick.run);
  useEffect(() => {
    openPicker();
  }, []);

  if (preview) return <ImportPreview preview={preview} />;
  return (
    <Page
      title="Import GPX"
      footer={
        <ProgressButton
          label={read.error ? 'Choose another file' : 'Choose a file'}
          icon="folder-open-outline"
          action={read}
          progressLabel={`Reading ${fileName}`}
          errorMessage={pick.error && describeFileError(pick.error)}
          onPress={pick.run}
        />
      }>
      {read.error && (
        <Notice title={`Could not import ${fileName}`} message={describeFileError(read.error)} />
      )}
      <EmptyState
        icon="tray-arrow-down"
        message="Choose a GPX file: a Stoptrace backup, a colleague’s run or a ride recorded with another app. You see what it holds before anything is saved."
      />
    </Page>
  );
};

export default ImportScreen;
